export const placeSearch = {
  origin: { name: "Điểm đi", question: "Đi từ đâu?" },
  destination: { name: "Điểm đến", question: "Đi đến đâu?" },
  field: "Ga, trạm xe buýt, địa chỉ",
  clear: "Xóa nội dung",
  hint: "Nhập bằng chữ La-tinh hoặc tiếng Nhật, hay dán địa chỉ vào đây.",
  tooShort: "Hãy nhập ít nhất {{min}} ký tự.",
  tooLong: "Nội dung quá dài. Hãy nhập tối đa {{max}} ký tự.",
  recent: "Đã tìm gần đây",
  searching: "Đang tìm địa điểm…",
  found_other: "Tìm thấy {{count}} địa điểm",
  none: {
    title: "Không tìm thấy địa điểm",
    hint: "Hãy kiểm tra chính tả, hoặc thử tên ga hay khu phố gần đó.",
  },
};
