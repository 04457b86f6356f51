import { placesReplySchema } from "@sorosoro/contract";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { writeFeed, writeFiles } from "../../../test/feedFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";
import { indexLandmarks } from "../indexLandmarks";
import { importAddresses } from "../lists/importAddresses";
import { importStations } from "../lists/importStations";
import { anyQuery } from "./anyQuery";
import {
  houseCsvs,
  inBrief,
  searchOf,
  stationCsvs,
  stopTranslations,
  TOWNS,
  townsCsv,
} from "./placeLists";

const BUSES = {
  stops: {
    渋谷駅前: [35.659, 139.702],
    神南一丁目: [35.663, 139.701],
    東京ビッグサイト: [35.63, 139.793],
    桜町バスターミナル: [32.8, 130.704],
    県立劇場前: [32.802, 130.727],
    日赤病院前: [32.807, 130.762],
    住吉駅前: [32.702, 130.599],
  },
  trips: [
    "1: 渋谷駅前 08:00, 神南一丁目 08:03, 東京ビッグサイト 08:50",
    "2: 住吉駅前 08:00, 桜町バスターミナル 08:50, 県立劇場前 09:00, 日赤病院前 09:15",
  ],
  files: {
    "translations.txt": stopTranslations({
      渋谷駅前: ["しぶやえきまえ", "Shibuya Sta.", "Trước ga Shibuya"],
      神南一丁目: ["じんなんいっちょうめ"],
      東京ビッグサイト: ["とうきょうびっぐさいと", "Tokyo Big Sight"],
      桜町バスターミナル: ["サクラマチバスターミナル", "Sakuramachi Bus Terminal"],
      県立劇場前: ["ケンリツゲキジョウマエ"],
    }),
  },
};

const LANDMARKS = [
  ["熊本城", "sight", 32.806, 130.706, ["銀杏城"]],
  ["熊本赤十字病院", "hospital", 32.807, 130.763, []],
  ["熊本空港", "airport", 32.837, 130.855, []],
  ["宇土市役所", "townHall", 32.687, 130.6, []],
  ["熊本大学", "school", 32.814, 130.728, []],
].map(([ja, category, lat, lon, otherNames]) => ({
  id: ja,
  names: { ja },
  category,
  lat,
  lon,
  otherNames,
}));

const HAMLETS_CALLED_SHIN = ["02202", "02206", "22131", "26104", "28223"].map(
  (code) => `${code},新,シン,SHIN,,36,138`,
);

let testDatabase, server, search;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const towns = townsCsv([...TOWNS, ...HAMLETS_CALLED_SHIN]);
  const folder = writeFiles({ "latest.csv": towns, ...houseCsvs(), ...stationCsvs() }, "places");
  await importAddresses(database, folder);
  await importStations(database, folder);
  await importFeed(database, writeFeed(BUSES));
  await database.transaction((transaction) => indexLandmarks(database, transaction, LANDMARKS));
  server = await startTestServer(database);
  search = searchOf(database);
});

afterAll(async () => {
  await server?.stop();
  await testDatabase.drop();
});

function itFindsFirst(table) {
  const cases = Object.entries<string>(table).flatMap(([place, queries]) =>
    queries.split(" | ").map((query) => [query, place]),
  );
  it.each(cases)("%s finds %s first", async (query, place) => {
    expect((await search(query)).map(inBrief)[0]).toBe(place);
  });
}

describe("a station", () => {
  itFindsFirst({
    渋谷駅:
      "渋谷 | 渋谷駅 | 澁谷 | しぶや | シブヤ | ｼﾌﾞﾔ | しぶやえき | Shibuya | ＳＨＩＢＵＹＡ | sibuya | shibuyaeki | " +
      "Shibuya Station | Shibuya Sta. | shibuya st | Ga Shibuya | nhà ga Shibuya | JR渋谷駅 | 山手線 渋谷 | shibu",
    東京駅: "tokyo | Tōkyō | Tôkyô | toukyou eki | Tohkyoh | tookyoo | とうき",
    新橋駅: "shimbashi | shinbashi | sinbasi | shinnbashi | shimb",
    八丁堀駅: "Hatchobori | hacchoubori | hattyoubori | hat",
    麹町駅: "麴町",
    御茶ノ水駅: "お茶の水 | 御茶の水",
    霞ケ関駅: "霞が関 | 霞ヶ関 | 霞ｹ関",
    四ツ谷駅: "四谷 | 四ッ谷 | yotuya",
    新宿三丁目駅: "新宿3丁目 | 新宿３丁目駅 | Shinjuku-sanchome | Shinjuku 3-chome",
    "押上駅（スカイツリー前）": "押上 | 押上駅 | スカイツリー前",
    とうきょうスカイツリー駅: "Tokyo Skytree",
    羽田空港第３ターミナル駅: "Haneda Airport | Haneda Airport Terminal 3 | sân bay Haneda",
    上熊本駅: "Kami-Kumamoto | kami kumamoto",
    熊本駅: "JR熊本駅 | Kumamoto Station | Ga JR Kumamoto",
    津駅: "津駅 | Tsu",
    江ノ島駅: "江の島",
    富士山駅: "Mt. Fuji | núi Fuji",
    新宿駅:
      "新宿駅前 | しんじゅくえきまえ | the Shinjuku station | cửa tây ga Shinjuku | bến xe Shinjuku",
  });

  it("follows the stop that is named after its front", async () => {
    expect((await search("渋谷駅前")).map(inBrief)).toEqual(["stop 渋谷駅前", "渋谷駅"]);
  });
});

describe("a stop", () => {
  itFindsFirst({
    "stop 渋谷駅前": "渋谷駅前 | truoc ga shibuya",
    "stop 神南一丁目": "神南1丁目 | jinnan itchome | Jinnan 1-chome",
    "stop 東京ビッグサイト": "Tokyo Big Sight | big sight | ビッグサイト",
    "stop 桜町バスターミナル": "sakuramachi bus | trạm xe buýt Sakuramachi | ben xe Sakuramachi",
    "stop 県立劇場前":
      "けんりつげきじょう | 県立劇場前バス停 | Kenritsu Gekijo-mae bus stop | 熊本市 県立劇場",
  });
});

describe("a landmark that has only a Japanese name", () => {
  itFindsFirst({
    熊本城: "熊本城 | 銀杏城 | Kumamoto Castle | lâu đài Kumamoto",
    熊本赤十字病院:
      "赤十字病院 | 熊本 赤十字 | Kumamoto Hospital | bệnh viện Kumamoto | benh vien | hospital",
    熊本空港: "Kumamoto Airport | sân bay Kumamoto | san bay kumamoto | くまもとくうこう",
    宇土市役所: "Uto City Hall | tòa thị chính Uto | toa thi chinh uto | Uto town hall",
    熊本大学: "Kumamoto University | đại học Kumamoto | trường Kumamoto | Kumamoto school",
  });
});

describe("an address", () => {
  itFindsFirst({
    "春日一丁目16-21":
      "文京区春日1-16-21 | 春日１－１６－２１ | 春日1ー16ー21 | 東京都文京区春日一丁目十六番二十一号 | 春日1丁目16番21号 | " +
      "〒112-8555 東京都文京区春日1-16-21 文京シビックセンター12階 | 文京区春日1-16-21-1203 | 春日1の16の21 | " +
      "日本、〒1128555 東京都文京区春日１丁目１６−２１ | Civic Center 12F, 1-16-21 Kasuga, Bunkyo-ku, Tokyo | " +
      "1 Chome-16-21 Kasuga, Bunkyo City, Tokyo 112-8555, Japan | 16-21 Kasuga 1-chome, Bunkyo | " +
      "Kasuga 1-16-21, quận Bunkyo | Japan, 〒112-8555 Tokyo, Bunkyo City, Kasuga, 1 Chome−16−21 区役所",
    春日一丁目16: "春日1-16",
    "about 春日一丁目": "文京区春日1-16-99 | 春日1-99",
    "about 春日": "文京区春日3丁目1-1 | 文京区春日3-1-1",
    春日一丁目: "春日1丁目 | かすが1ちょうめ",
    神南一丁目: "東京都渋谷区神南１丁目 | Jinnan 1-chome, Shibuya-ku",
    "about 神南二丁目": "2-2-1 Jinnan, Shibuya",
    "about 西新宿二丁目": "2-8-1 Nishi-Shinjuku, Shinjuku-ku, Tokyo",
    "about 麻布十番一丁目": "港区麻布十番1-2-3",
    "about 手取本町":
      "熊本市中央区手取本町1-1 | 熊本市手取本町1番1号 | 1-1 Tetorihoncho, Chuo Ward, Kumamoto",
    手取本町: "くまもとしちゅうおうくてとりほんちょう",
    西十一番町: "十和田市西11番町 | 西十一番町 | Nishi 11-bancho",
    "about 西十一番町": "十和田市西11番町3-5",
    北一条西二丁目: "札幌市中央区北1条西2丁目 | 札幌市北1西2 | Kita 1 Jo Nishi 2 Chome, Sapporo",
    "about 上本能寺前町": "京都市中京区寺町通御池上る上本能寺前町488",
    "about 材木町東二丁": "堺市堺区材木町東2丁1-1",
    "about 元城町": "浜松市中央区元城町103-2",
    "about 小沢大開": "弘前市大字小沢字大開12",
    "about 小谷": "上益城郡益城町小谷1802-2 | 益城町大字小谷字上石岸原1番地",
    氷上町成松: "丹波市成松 | Narimatsu",
    青山一丁目: "弘前市青山1 | Aoyama 1-chome, Hirosaki",
    宇土市: "宇土市 | Uto City | thành phố Uto",
    中央区: "熊本市中央区",
    "about 宇土市": "熊本県宇土市新開町12",
  });
});

describe("a slip", () => {
  itFindsFirst({
    渋谷駅:
      "shibuia | shbuya | shibuyta | sihbuya | dhibuya | shibuia station | しふや | 渋谷駅ハチ公口 | shibuya staton",
    熊本赤十字病院: "熊本赤十時病院",
    "stop 東京ビッグサイト": "tokyo big sihgt",
    "about 西新宿二丁目": "2-8-1 Nishi-Shinjiku, Shinjuku-ku",
    麹町駅: "麹町 新宿区",
  });

  it("doesn't hide the station that begins the query", async () => {
    expect((await search("大通公園")).map(inBrief)).toEqual(["大宮公園駅", "大通駅"]);
  });

  it("never gives another town's hall for one that isn't known", async () => {
    expect((await search("tòa thị chính Mashiki")).map(inBrief)).toEqual(["益城町"]);
  });

  it.each(["qqqqqq", "鰯鰹鯖", "%%", "__", "'; --", "\0\0", "\ud800\ud800"])(
    "%j finds nothing",
    async (query) => {
      expect(await search(query)).toEqual([]);
    },
  );
});

describe("the order", () => {
  const municipalities = async (query) =>
    (await search(query))
      .filter(({ kind }) => kind === "station")
      .map(({ municipality }) => municipality.ja);

  it("is exact before prefix", async () => {
    expect((await search("熊本")).map(inBrief).slice(0, 3)).toEqual(["熊本駅", "熊本市", "熊本城"]);
  });

  it("is big stations before small, counting only open lines", async () => {
    const stations = (await search("sh")).filter(({ kind }) => kind === "station").map(inBrief);
    expect(stations.slice(1, 5)).toEqual(["新宿駅", "新橋駅", "新宿三丁目駅", "渋沢駅"]);
  });

  it("is served before unserved", async () => {
    expect(await municipalities("住吉")).toEqual(["熊本県宇土市", "東京都江東区"]);
  });

  it.each([
    "住吉　東京",
    "江東区 住吉",
    "住吉(東京)",
    "Sumiyoshi, Koto-ku",
    "Tokyo Sumiyoshi Station",
  ])("keeps to the area in %s", async (query) =>
    expect(await municipalities(query)).toEqual(["東京都江東区"]),
  );

  it("doesn't bury a hub under hamlets whose whole name is its first syllable", async () => {
    expect((await search("しん")).map(inBrief).slice(0, 5)).toEqual([
      "新",
      "新",
      "新",
      "新宿駅",
      "新橋駅",
    ]);
  });
});

it("leaves out closed stations", async () => {
  expect(await search("万世橋")).toEqual([]);
});

it("tells apart two stations of one name a few streets from each other", async () => {
  expect((await search("早稲田")).map(inBrief)).toEqual([
    "早稲田駅（東京メトロ）",
    "早稲田駅（東京都交通局）",
  ]);
});

describe("GET /places", () => {
  const get = (parameters) => fetch(`${server.url}/places?${new URLSearchParams(parameters)}`);

  it("gives each place's names, municipality and operators, and is never stored", async () => {
    const response = await get({ q: "渋谷駅", language: "vi" });
    expect(response.headers.get("cache-control")).toBe("no-store");
    const municipality = { ja: "東京都渋谷区", kana: "とうきょうとしぶやく", en: "Shibuya, Tokyo" };
    expect((await response.json()).places).toEqual([
      {
        id: "station:0",
        kind: "station",
        name: "Ga Shibuya",
        lat: 35.659,
        lon: 139.701,
        names: { ja: "渋谷駅", kana: "しぶやえき", en: "Shibuya Station", vi: "Ga Shibuya" },
        municipality,
      },
      {
        id: expect.stringMatching(/^stop:.+:渋谷駅前$/),
        kind: "stop",
        name: "Trước ga Shibuya",
        lat: 35.659,
        lon: 139.702,
        names: {
          ja: "渋谷駅前",
          kana: "しぶやえきまえ",
          en: "Shibuya Sta.",
          vi: "Trước ga Shibuya",
        },
        municipality,
        stopId: expect.stringMatching(/:渋谷駅前$/),
        operators: [{ ja: "試験バス" }],
      },
    ]);
  });

  it.each([
    ["春日1-16-21", "Kasuga 1-chome 16-21", "かすがいっちょうめ16-21", "Bunkyo, Tokyo"],
    [
      "北1条西2丁目",
      "Kita 1-jo Nishi 2-chome",
      "きたいちじょうにしにちょうめ",
      "Chuo-ku, Sapporo, Hokkaido",
    ],
    ["西新宿", "Nishi-Shinjuku Station", "にししんじゅくえき", "Shinjuku, Tokyo"],
    ["熊本駅前", "Kumamoto-ekimae Tram Stop", "くまもとえきまえでんてい", "Chuo-ku, Kumamoto"],
    ["新橋", "Shimbashi Station", "しんばしえき", "Minato, Tokyo"],
    ["熊本空港", "熊本空港", undefined, "Mashiki, Kumamoto"],
  ])("shows %s in English as %s", async (q, name, kana, municipality) => {
    const [place] = (await (await get({ q, language: "en" })).json()).places;
    expect([place.name, place.names.kana, place.municipality.en]).toEqual([
      name,
      kana,
      municipality,
    ]);
  });

  it.each([{}, { q: "渋" }, { q: "𠮷" }, { q: "あ".repeat(101) }, { q: "渋谷", language: "fr" }])(
    "refuses %j",
    async (parameters) => expect((await get(parameters)).status).toBe(400),
  );

  it("answers any text with at most 20 distinct places", async () => {
    await fc.assert(
      fc.asyncProperty(anyQuery, async (q) => {
        const response = await get({ q });
        expect(response.status).toBe(200);
        const { places } = placesReplySchema.parse(await response.json());
        expect(places.length).toBeLessThanOrEqual(20);
        expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
