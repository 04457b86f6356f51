export const map = {
  title: "地図",
  picture: "下の一覧の地点を示す地図",
  wholeWay: "ルート全体",
  nearStart: "出発地周辺",
  north: "北",
  board: "{{time}}発 {{line}}に乗車",
  alight: "{{time}}着 降車",
  nearbyStops: "近くのバス停",
  streetCredit: "徒歩ルート © OpenStreetMap contributors",
};
