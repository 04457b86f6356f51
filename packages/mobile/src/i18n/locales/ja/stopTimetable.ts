export const stopTimetable = {
  title: "時刻表",
  loading: "時刻表を読み込み中…",
  failed: "時刻表を読み込めませんでした",
  onlyMyWay: "{{stop}}に停まる便のみ",
  next: "次の便",
  own: "乗る便",
  elsewhere: "{{stop}}には停まりません",
  afterMidnight: "深夜（翌日）",
};
