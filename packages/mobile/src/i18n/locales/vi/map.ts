export const map = {
  title: "Bản đồ",
  picture: "Bản đồ các địa điểm trong danh sách bên dưới",
  wholeWay: "Toàn lộ trình",
  nearStart: "Quanh điểm đi",
  north: "B",
  board: "Lên tuyến {{line}} lúc {{time}}",
  alight: "Xuống lúc {{time}}",
  nearbyStops: "Trạm gần đây",
  streetCredit: "Đường đi bộ © những người đóng góp OpenStreetMap",
};
