export const stopTimetable = {
  title: "Lịch chạy",
  loading: "Đang tải lịch chạy…",
  failed: "Không tải được lịch chạy",
  onlyMyWay: "Chỉ các chuyến dừng ở {{stop}}",
  next: "Sắp tới",
  own: "Chuyến của bạn",
  elsewhere: "Không dừng ở {{stop}}",
  afterMidnight: "Sau nửa đêm",
};
