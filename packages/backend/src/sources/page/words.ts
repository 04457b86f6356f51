import type { Language } from "@sorosoro/contract";

export interface Words {
  languageName: string;
  languages: string;
  dates: Intl.DateTimeFormat;
  title: string;
  introduction: string;
  caution: string;
  timetables: string;
  noTimetables: string;
  elsewhere: string;
  /** Follows a number of timetables. */
  counter: string;
  streetsAndPlaces: string;
  streets: string;
  addresses: string;
  stations: string;
  publisher: string;
  period: string;
  dataDate: string;
  loadedOn: string;
  licence: string;
  unknownLicence: string;
  website: string;
  liveTimes: string;
  ended: string;
  notBegun: string;
  /** Stands between two dates. */
  until: string;
}

export const WORDS: Record<Language, Words> = {
  ja: {
    languageName: "日本語",
    languages: "言語",
    dates: new Intl.DateTimeFormat("ja-JP", { dateStyle: "long", timeZone: "UTC" }),
    title: "データの出典",
    introduction:
      "Sorosoro は、交通事業者や自治体などが公開している以下のオープンデータを加工して利用しています。",
    caution:
      "実際の運行とは異なる場合があります。各提供元は表示内容を保証していません。このアプリについて、提供元へのお問い合わせはご遠慮ください。",
    timetables: "時刻表",
    noTimetables: "時刻表はまだ登録されていません。",
    elsewhere: "その他",
    counter: "件",
    streetsAndPlaces: "道路・住所・駅",
    streets: "道路・施設",
    addresses: "住所",
    stations: "駅",
    publisher: "提供",
    period: "有効期間",
    dataDate: "基準日",
    loadedOn: "取得日",
    licence: "ライセンス",
    unknownLicence: "提供元の利用条件をご確認ください",
    website: "出典を見る",
    liveTimes: "リアルタイム対応",
    ended: "期限切れ",
    notBegun: "開始前",
    until: "～",
  },
  en: {
    languageName: "English",
    languages: "Language",
    dates: new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" }),
    title: "Data sources",
    introduction:
      "Sorosoro runs on open data from the operators, local governments and projects below, adapted for journey planning.",
    caution:
      "Actual services may differ. The publishers don’t endorse this app or vouch for what it shows, so please don’t contact them about it.",
    timetables: "Timetables",
    noTimetables: "No timetables have been loaded yet.",
    elsewhere: "Other areas",
    counter: "",
    streetsAndPlaces: "Streets and places",
    streets: "Streets and landmarks",
    addresses: "Addresses",
    stations: "Stations",
    publisher: "Publisher",
    period: "Valid",
    dataDate: "As of",
    loadedOn: "Retrieved",
    licence: "Licence",
    unknownLicence: "See the publisher’s terms",
    website: "View source",
    liveTimes: "Live times",
    ended: "Expired",
    notBegun: "Not yet in effect",
    until: "–",
  },
  vi: {
    languageName: "Tiếng Việt",
    languages: "Ngôn ngữ",
    dates: new Intl.DateTimeFormat("vi-VN", { timeZone: "UTC" }),
    title: "Nguồn dữ liệu",
    introduction:
      "Sorosoro dùng dữ liệu mở của các hãng vận tải, chính quyền địa phương và dự án dưới đây, đã được xử lý lại để tìm lộ trình.",
    caution:
      "Giờ chạy thực tế có thể khác. Các đơn vị cung cấp không bảo đảm nội dung hiển thị, vì vậy vui lòng không liên hệ với họ về ứng dụng này.",
    timetables: "Lịch chạy",
    noTimetables: "Chưa có lịch chạy nào.",
    elsewhere: "Khu vực khác",
    counter: "",
    streetsAndPlaces: "Đường phố và địa điểm",
    streets: "Đường phố và địa danh",
    addresses: "Địa chỉ",
    stations: "Nhà ga",
    publisher: "Cung cấp",
    period: "Hiệu lực",
    dataDate: "Tính đến",
    loadedOn: "Ngày tải",
    licence: "Giấy phép",
    unknownLicence: "Xem điều khoản của đơn vị cung cấp",
    website: "Xem nguồn",
    liveTimes: "Giờ thực tế",
    ended: "Hết hiệu lực",
    notBegun: "Chưa áp dụng",
    until: "–",
  },
};
