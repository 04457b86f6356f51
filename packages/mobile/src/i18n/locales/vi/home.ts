export const home = {
  origin: "Điểm đi",
  destination: "Điểm đến",
  swap: "Đổi chiều điểm đi và điểm đến",
  search: "Tìm đường",
  edit: "Sửa",
  editSavedPlaces: "Sửa địa điểm đã lưu",
  recent: "Tìm kiếm gần đây",
  searchesHint: "Tìm các chuyến xe buýt sắp tới",
  empty: {
    title: "Bạn muốn đi đâu?",
    hint: "Nhập tên ga hoặc địa chỉ để xem những chuyến xe buýt bạn kịp đón mà không phải vội.",
  },
};
