import type { Landmark } from "@sorosoro/backend/places/indexLandmarks";
import type { Row } from "./feed";
import { type Spot, spot } from "./stops";

interface Ward {
  code: number;
  names: [ja: string, kana: string, romaji: string];
  towns: Spot[];
}

/** Spelt as in the national list of towns. A stop takes its ward from the nearest of them. */
const WARDS: Ward[] = [
  {
    code: 13101,
    names: ["千代田区", "チヨダク", "CHIYODA KU"],
    towns: [
      spot("丸の内一丁目", "マルノウチ 1", "MARUNOUCHI 1", 35.682, 139.766),
      spot("有楽町一丁目", "ユウラクチョウ 1", "YURAKUCHO 1", 35.675, 139.761),
      spot("外神田一丁目", "ソトカンダ 1", "SOTOKANDA 1", 35.699, 139.771),
    ],
  },
  {
    code: 13102,
    names: ["中央区", "チュウオウク", "CHUO KU"],
    towns: [
      spot("銀座四丁目", "ギンザ 4", "GINZA 4", 35.671, 139.766),
      spot("勝どき二丁目", "カチドキ 2", "KACHIDOKI 2", 35.659, 139.778),
    ],
  },
  {
    code: 13103,
    names: ["港区", "ミナトク", "MINATO KU"],
    towns: [
      spot("六本木六丁目", "ロッポンギ 6", "ROPPONGI 6", 35.66, 139.73),
      spot("南青山五丁目", "ミナミアオヤマ 5", "MINAMIAOYAMA 5", 35.663, 139.714),
      spot("赤坂三丁目", "アカサカ 3", "AKASAKA 3", 35.675, 139.737),
      spot("新橋二丁目", "シンバシ 2", "SHIMBASHI 2", 35.667, 139.757),
      spot("高輪三丁目", "タカナワ 3", "TAKANAWA 3", 35.632, 139.736),
    ],
  },
  {
    code: 13104,
    names: ["新宿区", "シンジュクク", "SHINJUKU KU"],
    towns: [
      spot("西新宿一丁目", "ニシシンジュク 1", "NISHISHINJUKU 1", 35.69, 139.698),
      spot("四谷一丁目", "ヨツヤ 1", "YOTSUYA 1", 35.686, 139.728),
      spot("高田馬場一丁目", "タカダノババ 1", "TAKADANOBABA 1", 35.711, 139.706),
    ],
  },
  {
    code: 13106,
    names: ["台東区", "タイトウク", "TAITO KU"],
    towns: [
      spot("上野七丁目", "ウエノ 7", "UENO 7", 35.714, 139.778),
      spot("浅草一丁目", "アサクサ 1", "ASAKUSA 1", 35.712, 139.795),
    ],
  },
  {
    code: 13107,
    names: ["墨田区", "スミダク", "SUMIDA KU"],
    towns: [spot("押上一丁目", "オシアゲ 1", "OSHIAGE 1", 35.71, 139.813)],
  },
  {
    code: 13108,
    names: ["江東区", "コウトウク", "KOTO KU"],
    towns: [spot("豊洲二丁目", "トヨス 2", "TOYOSU 2", 35.656, 139.793)],
  },
  {
    code: 13109,
    names: ["品川区", "シナガワク", "SHINAGAWA KU"],
    towns: [spot("西五反田一丁目", "ニシゴタンダ 1", "NISHIGOTANDA 1", 35.625, 139.723)],
  },
  {
    code: 13113,
    names: ["渋谷区", "シブヤク", "SHIBUYA KU"],
    towns: [
      spot("道玄坂二丁目", "ドウゲンザカ 2", "DOGENZAKA 2", 35.659, 139.697),
      spot("恵比寿一丁目", "エビス 1", "EBISU 1", 35.647, 139.713),
      spot("千駄ヶ谷四丁目", "センダガヤ 4", "SENDAGAYA 4", 35.68, 139.706),
    ],
  },
  {
    code: 13114,
    names: ["中野区", "ナカノク", "NAKANO KU"],
    towns: [spot("中野五丁目", "ナカノ 5", "NAKANO 5", 35.708, 139.668)],
  },
  {
    code: 13116,
    names: ["豊島区", "トシマク", "TOSHIMA KU"],
    towns: [
      spot("南池袋一丁目", "ミナミイケブクロ 1", "MINAMIIKEBUKURO 1", 35.727, 139.711),
      spot("巣鴨一丁目", "スガモ 1", "SUGAMO 1", 35.733, 139.74),
    ],
  },
];

/** Stations that the sample's railway doesn't serve. Nothing in the sample reaches Nakano. */
const OTHER_STATIONS = [
  spot("渋谷", "しぶや", "Shibuya", 35.658, 139.7016),
  spot("六本木", "ろっぽんぎ", "Roppongi", 35.6628, 139.7312),
  spot("原宿", "はらじゅく", "Harajuku", 35.6702, 139.7027),
  spot("恵比寿", "えびす", "Ebisu", 35.6467, 139.7101),
  spot("目黒", "めぐろ", "Meguro", 35.6339, 139.7158),
  spot("豊洲", "とよす", "Toyosu", 35.6552, 139.7961),
  spot("中野", "なかの", "Nakano", 35.7058, 139.6657),
];

function landmark(category: Landmark["category"], place: Spot): Landmark {
  return { ...place, id: place.names.en, category, otherNames: [] };
}

export const LANDMARKS: Landmark[] = [
  landmark("sight", spot("東京タワー", "とうきょうたわー", "Tokyo Tower", 35.6586, 139.7454)),
  landmark("sight", spot("浅草寺", "せんそうじ", "Senso-ji", 35.7148, 139.7967)),
  landmark("shop", spot("六本木ヒルズ", "ろっぽんぎひるず", "Roppongi Hills", 35.6605, 139.7292)),
  landmark("hospital", spot("広尾病院", "ひろおびょういん", "Hiroo Hospital", 35.6469, 139.722)),
  landmark("school", spot("上智大学", "じょうちだいがく", "Sophia University", 35.6837, 139.7327)),
  landmark("townHall", spot("港区役所", "みなとくやくしょ", "Minato City Hall", 35.6581, 139.7516)),
];

export const TOWN_ROWS: Row[] = WARDS.flatMap(({ code, names: [ja, kana, romaji], towns }) =>
  towns.map(({ names, lat, lon }) => ({
    都道府県名カナ: "トウキョウト",
    市区町村コード: code,
    市区町村名: ja,
    市区町村名カナ: kana,
    市区町村名ローマ字: romaji,
    大字町丁目名: names.ja,
    大字町丁目名カナ: names.kana,
    大字町丁目名ローマ字: names.en,
    "小字・通称名": "",
    緯度: lat,
    経度: lon,
  })),
);

export const STATION_ROWS: Row[] = OTHER_STATIONS.map(({ names, lat, lon }, index) => ({
  code: index + 1,
  name: names.ja,
  original_name: names.ja,
  name_kana: names.kana,
  lat,
  lng: lon,
  address: "",
  closed: 0,
}));
