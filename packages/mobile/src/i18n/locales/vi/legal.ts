export const legal = {
  privacy: {
    title: "Quyền riêng tư",
    promise: "Sorosoro không bao giờ lưu vị trí của bạn",
    summary:
      "Không tài khoản, không quảng cáo, không phân tích sử dụng, không mã định danh thiết bị.",
    location: {
      title: "Vị trí của bạn",
      body: "Ứng dụng chỉ lấy vị trí khi bạn tìm đường với “Vị trí hiện tại” và không bao giờ lấy khi chạy nền. Bạn có thể từ chối và chọn điểm đi theo tên.",
    },
    searches: {
      title: "Thông tin gửi đi khi tìm kiếm",
      body: "Tọa độ điểm đi và điểm đến được gửi tới máy chủ của Sorosoro cùng với giờ đi, tốc độ đi bộ, thời gian dự phòng và ngôn ngữ, không kèm tên hay tên gợi nhớ. Nội dung bạn nhập được gửi để tìm địa điểm. Tất cả đều được mã hóa khi truyền, chỉ dùng để trả kết quả, không được lưu hay ghi vào nhật ký. Để chống lạm dụng, máy chủ đếm số yêu cầu theo địa chỉ IP và xóa địa chỉ đó sau vài phút.",
    },
    trip: {
      title: "Chuyến xe bạn chọn",
      body: "Để hiện các trạm dừng và tình trạng trễ, ứng dụng cho máy chủ biết chặng xe bạn chọn nhưng không gửi vị trí của bạn. Thông tin này cũng không được lưu. Tuyến, trạm và giờ của chuyến đang theo dõi hiện trên Màn hình khóa nên người khác có thể nhìn thấy.",
    },
    phone: {
      title: "Thông tin lưu trên máy này",
      body: "Địa điểm đã lưu, 10 lượt tìm kiếm gần nhất, cài đặt và chuyến đang theo dõi. Lịch sử chỉ ghi “Vị trí hiện tại”, không ghi đó là đâu. Bạn có thể xóa lịch sử trong Cài đặt; gỡ ứng dụng sẽ xóa tất cả.",
    },
    maps: {
      title: "Bản đồ và liên kết",
      body: "Khi bạn mở bản đồ do Google cung cấp, Google sẽ biết khu vực đang hiển thị. Khi bạn mở ứng dụng bản đồ, ứng dụng đó sẽ nhận điểm đi và điểm đến. Lúc này chính sách quyền riêng tư của họ được áp dụng.",
    },
  },
  licences: {
    title: "Giấy phép nguồn mở",
    thanks: "Sorosoro được xây dựng bằng các thư viện sau. Xin cảm ơn các tác giả.",
  },
};
