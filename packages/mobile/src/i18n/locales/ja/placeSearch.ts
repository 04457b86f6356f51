export const placeSearch = {
  origin: { name: "出発地", question: "どこから？" },
  destination: { name: "目的地", question: "どこまで？" },
  field: "駅・バス停・住所",
  clear: "入力を消去",
  hint: "漢字・かな・ローマ字で検索できます。住所の貼り付けもできます。",
  tooShort: "{{min}}文字以上入力してください。",
  tooLong: "{{max}}文字以内で入力してください。",
  recent: "最近使った場所",
  searching: "場所を検索中…",
  found_other: "{{count}}件見つかりました",
  none: {
    title: "該当する場所がありません",
    hint: "入力内容を確認するか、近くの駅名や町名でお試しください。",
  },
};
