export const searchTime = {
  title: "Thời gian đi",
  now: "Bây giờ",
  choose: "Chọn giờ",
  lastBus: "Chuyến cuối",
  leaveAt: "Đi lúc",
  arriveBy: "Đến trước",
  chosen: { leaveAt: "Đi lúc {{time}}", arriveBy: "Đến trước {{time}}" },
  date: "Ngày",
  time: "Giờ",
  search: "Tìm kiếm",
};
