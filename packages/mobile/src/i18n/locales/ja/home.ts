export const home = {
  origin: "出発地",
  destination: "目的地",
  swap: "出発地と目的地を入れ替える",
  search: "検索",
  edit: "編集",
  editSavedPlaces: "登録地点を編集",
  recent: "検索履歴",
  searchesHint: "次のバスを検索します",
  empty: {
    title: "どちらへお出かけですか？",
    hint: "駅名や住所を入力すると、急がずに乗れるバスをご案内します。",
  },
};
