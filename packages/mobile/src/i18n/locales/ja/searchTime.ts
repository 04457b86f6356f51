export const searchTime = {
  title: "日時の指定",
  now: "現在時刻",
  choose: "日時指定",
  lastBus: "終バス",
  leaveAt: "出発",
  arriveBy: "到着",
  chosen: { leaveAt: "{{time}} 出発", arriveBy: "{{time}} 到着" },
  date: "日付",
  time: "時刻",
  search: "検索",
};
