export const trip = {
  title: "Chuyến đang theo dõi",
  track: "Theo dõi trên màn hình khóa",
  replaces: "Chuyến này sẽ thay cho chuyến bạn đang theo dõi.",
  stop: "Dừng theo dõi",
  done: "Xong",
  open: "Mở chuyến đang theo dõi",
  searchAgain: "Tìm cách đi khác",
  settings: "Cài đặt",

  setOffIn: "Nên đi sau {{duration}}",
  setOffAt: "Nên đi lúc {{time}}",
  setOffNow: "Đến giờ đi rồi",
  leaveNow: "Đi ngay",
  departed: "Xe đã rời trạm",
  arrive: "Đến nơi lúc {{time}}",
  underAMinute: "chưa đầy 1 phút",
  leaveBy: "Đi muộn nhất {{time}}",
  busIn: "Xe chạy sau {{duration}}",
  rideAt: "{{line}} lúc {{time}}",
  rideExpected: "{{line}} dự kiến {{time}}",
  boardAt: "Lên tại {{stop}}",
  getOff: "Xuống tại {{stop}}",
  dueAt: "Tới đó lúc {{time}}",
  mayCatchUp: "Xe có thể đến sớm hơn",
  walkOn: "Đi bộ đoạn còn lại",
  over: "Đã kết thúc theo dõi",
  staleLive: "Giờ thực tế được cập nhật lúc {{time}} và có thể đã thay đổi.",

  disruption: {
    cancelled: {
      title: "Chuyến {{line}} bị hủy",
      body: "Chuyến {{time}} từ {{stop}} sẽ không chạy.",
    },
    stop_skipped: {
      title: "{{line}} không dừng ở trạm của bạn",
      body: "Chuyến {{time}} không thể đưa bạn từ {{stop}} đến {{to}}.",
    },
    change_at_risk: {
      title: "Có thể lỡ chuyến nối tiếp",
      body: "Theo giờ thực tế, bạn không đủ thời gian để đổi sang {{line}} lúc {{time}} tại {{stop}}.",
    },
    unknown: {
      title: "Lịch chạy đã thay đổi",
      body: "{{line}} lúc {{time}} từ {{stop}} không còn trong lịch chạy.",
    },
  },

  display: {
    refused: "Máy đang chặn đếm ngược trên màn hình khóa.",
    refusedWithAlert: "Máy đang chặn đếm ngược trên màn hình khóa và lời nhắc xuất phát.",
    tooEarly: "Còn quá sớm để hiện trên màn hình khóa. Hãy mở lại Sorosoro sau {{time}}.",
    noLockScreen: "Ở đây không có màn hình khóa, nên đếm ngược chỉ hiện trong ứng dụng.",
    failed: "Không hiện được trên màn hình khóa. Đếm ngược vẫn chạy tại đây.",
  },

  card: {
    setOff: "Nên đi {{time}}",
    japanTime: "{{time}} giờ Nhật",
    leaveBy: "Đi muộn nhất",
    scheduled: "Xe theo lịch",
    expected: "Xe dự kiến",
    wait: "Chuẩn bị",
    timer: "Xe chạy sau",
    spoken: "Nên đi lúc {{setOff}}, muộn nhất là {{leaveBy}}",
  },

  alert: {
    setting: "Nhắc giờ xuất phát",
    settingDetail: "Thông báo một lần khi đến giờ ra trạm cho chuyến đang theo dõi.",
    body: "Muộn nhất phải đi lúc {{time}}",
    refused: "Máy đang chặn lời nhắc xuất phát.",
    failed: "Không đặt được lời nhắc xuất phát.",
    mayBeLate:
      "Lời nhắc xuất phát có thể đến muộn. Hãy cho phép “Chuông báo và lời nhắc” để nhận đúng giờ.",
  },
  scheduledSentence: "Theo lịch, {{line}} rời {{stop}} lúc {{time}}.",
  expectedSentence: "{{line}} dự kiến rời {{stop}} lúc {{time}}.",
};
