import type { Place } from "@sorosoro/contract";

const KOTO = { ja: "東京都江東区", kana: "とうきょうとこうとうく", en: "Koto, Tokyo" };

export const ROPPONGI: Place = {
  id: "station:roppongi",
  kind: "station",
  name: "Roppongi",
  names: { ja: "六本木", kana: "ろっぽんぎ", en: "Roppongi" },
  municipality: { ja: "東京都港区", en: "Minato, Tokyo" },
  lat: 35.66277,
  lon: 139.73118,
};

export const TSUKIJI: Place = {
  id: "station:tsukiji",
  kind: "station",
  name: "Tsukiji Market",
  names: { ja: "築地市場", kana: "つきじしじょう", en: "Tsukiji Market" },
  municipality: { ja: "東京都中央区", en: "Chuo, Tokyo" },
  lat: 35.66489,
  lon: 139.76691,
};

export const SUMIYOSHI_STATION: Place = {
  id: "station:sumiyoshi",
  kind: "station",
  name: "Sumiyoshi",
  names: { ja: "住吉", kana: "すみよし", en: "Sumiyoshi" },
  municipality: KOTO,
  lat: 35.68907,
  lon: 139.81568,
};

export const SUMIYOSHI_STOP: Place = {
  id: "stop:sumiyoshi",
  kind: "stop",
  name: "Sumiyoshi Sta.",
  names: { ja: "住吉駅前", kana: "すみよしえきまえ", en: "Sumiyoshi Sta." },
  municipality: KOTO,
  operators: [{ ja: "サンプルバス", en: "Sample Bus" }],
  stopId: "sumiyoshi",
  lat: 35.6893,
  lon: 139.8159,
};

export const SUMIYOSHI_TOWN: Place = {
  id: "address:sumiyoshi-1",
  kind: "address",
  name: "Sumiyoshi 1-chome",
  names: { ja: "住吉一丁目", kana: "すみよしいっちょうめ", en: "Sumiyoshi 1-chome" },
  municipality: KOTO,
  approximate: true,
  lat: 35.68864,
  lon: 139.81098,
};

/** Has only the fields that every server must send. */
export const SHIBUYA: Place = {
  id: "s_1024",
  kind: "stop",
  name: "Shibuya Station",
  lat: 35.659051234,
  lon: 139.700281234,
};

export const PLACES = [
  ROPPONGI,
  TSUKIJI,
  SUMIYOSHI_STATION,
  SUMIYOSHI_STOP,
  SUMIYOSHI_TOWN,
  SHIBUYA,
];
