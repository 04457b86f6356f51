import { csv, writeFiles } from "../../../test/feedFiles";
import { createPlaceSearch } from "../placeSearch";

// Small lists in the publishers' layouts. The names are real and the positions rough.

const MUNICIPALITIES = {
  "01101": "ホッカイドウ 札幌市中央区 サッポロシチュウオウク SAPPORO SHI CHUO KU",
  "02202": "アオモリケン 弘前市 ヒロサキシ HIROSAKI SHI",
  "02206": "アオモリケン 十和田市 トワダシ TOWADA SHI",
  13101: "トウキョウト 千代田区 チヨダク CHIYODA KU",
  13103: "トウキョウト 港区 ミナトク MINATO KU",
  13104: "トウキョウト 新宿区 シンジュクク SHINJUKU KU",
  13105: "トウキョウト 文京区 ブンキョウク BUNKYO KU",
  13108: "トウキョウト 江東区 コウトウク KOTO KU",
  13113: "トウキョウト 渋谷区 シブヤク SHIBUYA KU",
  22131: "シズオカケン 浜松市中区 ハママツシナカク HAMAMATSU SHI NAKA KU",
  26104: "キョウトフ 京都市中京区 キョウトシナカギョウク KYOTO SHI NAKAGYO KU",
  27141: "オオサカフ 堺市堺区 サカイシサカイク SAKAI SHI SAKAI KU",
  28223: "ヒョウゴケン 丹波市 タンバシ TAMBA SHI",
  43101: "クマモトケン 熊本市中央区 クマモトシチュウオウク KUMAMOTO SHI CHUO KU",
  43211: "クマモトケン 宇土市 ウトシ UTO SHI",
  43443: "クマモトケン 上益城郡益城町 カミマシキグンマシキマチ KAMIMASHIKI GUN MASHIKI MACHI",
};

/** Municipality, town, reading, romaji, hamlet, latitude, longitude. */
export const TOWNS = [
  "01101,北一条西二丁目,キタ1ジョウニシ 2,KITA1-JONISHI 2,,43.062,141.354",
  "02202,大字青山一丁目, 1, 1,,40.62,140.48",
  "02202,大字小沢,,,大開,40.57,140.45",
  "02206,西十一番町,ニシ11バンチョウ,NISHI11-BANCHO,,40.616,141.2",
  "13101,丸の内一丁目,マルノウチ 1,MARUNOUCHI 1,,35.681,139.767",
  "13101,霞が関二丁目,カスミガセキ 2,KASUMIGASEKI 2,,35.675,139.75",
  "13103,麻布十番一丁目,アザブジュウバン 1,AZABUJUBAN 1,,35.656,139.735",
  "13104,西新宿二丁目,ニシシンジュク 2,NISHISHINJUKU 2,,35.689,139.692",
  "13105,春日一丁目,カスガ 1,KASUGA 1,,35.708,139.749",
  "13105,春日二丁目,カスガ 2,KASUGA 2,,35.711,139.743",
  "13105,春日三丁目,カスガ 3,KASUGA 3,,,",
  "13108,住吉二丁目,スミヨシ 2,SUMIYOSHI 2,,35.689,139.816",
  "13113,神南一丁目,ジンナン 1,JINNAN 1,,35.663,139.7",
  "13113,神南二丁目,ジンナン 2,JINNAN 2,,35.667,139.697",
  "22131,元城町,モトシロチョウ,MOTOSHIROCHO,,34.711,137.726",
  "26104,上本能寺前町,カミホンノウジマエチョウ,KAMIHONNOJIMAECHO,,35.012,135.768",
  "27141,材木町東二丁,ザイモクチョウヒガシ 2,ZAIMOKUCHOHIGASHI 2,,34.583,135.481",
  "28223,氷上町成松,ヒカミチョウナリマツ,HIKAMICHO NARIMATSU,,35.175,135.032",
  "28223,青山,アオヤマ,AOYAMA,,35.19,135.05",
  "43101,手取本町,テトリホンチョウ,TETORIHONCHO,,32.803,130.709",
  "43211,住吉町,スミヨシマチ,SUMIYOSHIMACHI,,32.701,130.595",
  "43443,大字小谷,,,,32.83,130.86",
];

export function townsCsv(towns = TOWNS) {
  return csv(
    towns.map((town) => {
      const [code, name, kana, romaji, hamlet, lat, lon] = town.split(",");
      const [prefecture, municipality, reading, ...spelling] = MUNICIPALITIES[code].split(" ");
      return {
        都道府県名カナ: prefecture,
        市区町村コード: code,
        市区町村名: municipality,
        市区町村名カナ: reading,
        市区町村名ローマ字: spelling.join(" "),
        大字町丁目名: name,
        大字町丁目名カナ: kana,
        大字町丁目名ローマ字: romaji,
        "小字・通称名": hamlet,
        緯度: lat,
        経度: lon,
      };
    }),
  );
}

/** Name, reading, latitude, longitude, open lines, closed lines, address. */
export const STATIONS = [
  "渋谷,しぶや,35.659,139.701,9,0,渋谷区道玄坂",
  "渋沢,しぶさわ,35.374,139.185,1,9,秦野市",
  "東京,とうきょう,35.681,139.766,12,0,千代田区丸の内",
  "新宿,しんじゅく,35.69,139.7,11,0,新宿区新宿",
  "新宿三丁目,しんじゅくさんちょうめ,35.691,139.705,3,0,新宿区新宿",
  "西新宿,にししんじゅく,35.694,139.693,1,0,新宿区西新宿",
  "新橋,しんばし,35.666,139.759,6,0,港区新橋",
  "八丁堀,はっちょうぼり,35.675,139.777,2,0,中央区",
  "麹町,こうじまち,35.684,139.738,1,0,千代田区麹町",
  "御茶ノ水,おちゃのみず,35.7,139.765,3,0,千代田区",
  "霞ケ関,かすみがせき,35.674,139.751,3,0,千代田区",
  "四ツ谷(四ッ谷),よつや,35.686,139.73,4,0,新宿区",
  "押上（スカイツリー前）,おしあげ,35.711,139.813,4,0,墨田区",
  "とうきょうスカイツリー,とうきょうすかいつりー,35.71,139.809,1,0,墨田区",
  "羽田空港第３ターミナル,はねだくうこうだいさんたーみなる,35.545,139.768,2,0,大田区",
  "早稲田/東京メトロ,わせだ,35.706,139.721,1,0,新宿区",
  "早稲田/東京都交通局,わせだ,35.712,139.719,1,0,新宿区",
  "住吉/東京,すみよし,35.689,139.816,1,0,江東区住吉",
  "住吉/熊本,すみよし,32.702,130.598,1,0,宇土市住吉町",
  "津,つ,34.734,136.51,3,0,津市",
  "熊本,くまもと,32.79,130.689,3,0,熊本市春日",
  "熊本駅前,くまもとえきまえ,32.79,130.69,1,0,熊本市春日",
  "上熊本/JR,かみくまもと,32.817,130.699,2,0,熊本市",
  "上熊本/熊本市交通局,かみくまもと,32.817,130.6993,1,0,熊本市",
  "江島,えじま,34.86,137.44,1,0,豊川市",
  "江ノ島,えのしま,35.311,139.487,1,0,藤沢市",
  "富士山,ふじさん,35.484,138.795,1,0,富士吉田市",
  "大通,おおどおり,43.06,141.352,3,0,札幌市中央区",
  "大宮公園,おおみやこうえん,35.924,139.633,1,0,さいたま市",
  "万世橋,まんせいばし,35.697,139.77,0,1,千代田区",
];

/** Lines from 100 up are closed, as is a station with no open line. */
export function stationCsvs(stations = STATIONS) {
  const rows = stations.map((station) => station.split(","));
  const lineCodes = (first, count) => Array.from({ length: count }, (_, index) => first + index);
  return {
    "station.csv": csv(
      rows.map(([written, name_kana, lat, lng, open, , address], code) => {
        const [original_name, railway] = written.split("/");
        const name = railway ? `${original_name}(${railway})` : original_name;
        return { code, name, original_name, name_kana, lat, lng, address, closed: +(open === "0") };
      }),
    ),
    "line.csv": csv(
      [...lineCodes(1, 12), ...lineCodes(100, 9)].map((code) => ({
        code,
        name: "線",
        name_kana: "せん",
        station_size: 1,
        closed: +(code >= 100),
      })),
    ),
    "register.csv": csv(
      rows.flatMap(([, , , , open, closed], station_code) =>
        [...lineCodes(1, open), ...lineCodes(100, closed)].map((line_code) => ({
          station_code,
          line_code,
        })),
      ),
    ),
  };
}

/** Houses of 春日一丁目: block, house, latitude, longitude. */
export function houseCsvs(
  houses = [
    [16, 21, 35.7083, 139.7524],
    [2, 3, 35.7071, 139.7511],
  ],
) {
  const ids = ([block, house]) => ({
    lg_code: "131059",
    machiaza_id: "0006001",
    blk_id: String(block).padStart(3, "0"),
    rsdt_id: String(house).padStart(3, "0"),
    rsdt2_id: "",
  });
  const town = { oaza_cho: "春日", chome: "１丁目", koaza: "" };
  return {
    "numbers.csv": csv(
      houses.map((one) => ({
        ...ids(one),
        ...town,
        blk_num: one[0],
        rsdt_num: one[1],
        rsdt_num2: "",
      })),
    ),
    "positions.csv": csv(houses.map((one) => ({ ...ids(one), rep_lat: one[2], rep_lon: one[3] }))),
  };
}

export function writeList(content, name = "list.csv") {
  return `${writeFiles({ [name]: content }, "lists")}/${name}`;
}

/** `translations.txt` from `{ 渋谷駅前: ["しぶやえきまえ", "Shibuya Sta."] }`. */
export function stopTranslations(byName) {
  return Object.entries<string[]>(byName).flatMap(([field_value, translations]) =>
    translations.map((translation, index) => ({
      table_name: "stops",
      field_name: "stop_name",
      language: ["ja-Hrkt", "en", "vi"][index],
      translation,
      field_value,
    })),
  );
}

export function searchOf(database) {
  const search = createPlaceSearch(database);
  return (q, language = "ja") => search({ q, language });
}

/** `春日一丁目`, or `about 春日一丁目` where it stands for an unknown house; `stop 渋谷駅前`. */
export function inBrief({ kind, name, approximate }) {
  return `${kind === "stop" ? "stop " : ""}${approximate ? "about " : ""}${name}`;
}

export function emptyPlaces(database) {
  const tables =
    "feeds places place_keys municipalities listed_stations listed_lines listed_station_lines house_numbers house_positions map_sources";
  return database.query(tables.replace(/\w+/g, "DELETE FROM $&;"));
}
