import { describe, expect, test } from "vitest";
import { lineName } from "../gtfs/lineName";
import { editionOf } from "./editionText";

const TRIP = "1: A 08:00, B 08:10";
const STANDARD = "table_name,field_name,language,translation,record_id,record_sub_id,field_value";
const translations = (...lines) => ({ "translations.txt": lines.join("\n") });

describe("translations.txt", () => {
  test("in the standard layout, a record's own row beats one for its text", async () => {
    const { poles, operators, lines } = await editionOf({
      stops: { A: { stop_name: "日本橋" }, B: { stop_name: "日本橋" } },
      lines: { 1: { route_short_name: "", route_long_name: "本線" } },
      trips: [TRIP],
      files: translations(
        STANDARD,
        "stops,stop_name,ja-Hrkt,にほんばし,,,日本橋",
        "stops,stop_name,en,Nihombashi,NULL,NULL,日本橋",
        "stops,stop_name,ko,니혼바시,,,日本橋",
        "stops,stop_name,ja-HrKt,ﾆｯﾎﾟﾝﾊﾞｼ,B,,",
        "stops,stop_name,en-US,Nippombashi,B,,",
        "agency,agency_name,vi,Xe buýt thử,operator,,",
        "routes,route_long_name,en,Main　Line,1,,",
      ),
    });
    expect(poles.map(({ names }) => names)).toEqual([
      { ja: "日本橋", kana: "にほんばし", en: "Nihombashi" },
      { ja: "日本橋", kana: "にっぽんばし", en: "Nippombashi" },
    ]);
    expect(operators[0].names).toEqual({ ja: "試験バス", vi: "Xe buýt thử" });
    expect(lines[0].names).toEqual({ ja: "本線", en: "Main Line" });
  });

  test("in the older layout a name may be only a key, and a reading stands in for English", async () => {
    const { poles } = await editionOf({
      trips: [TRIP],
      files: translations(
        "trans_id,lang,translation",
        "A,ja,新橋",
        "A,ja-Hrkt,シンバシ",
        "B,ja,センター",
        "B,ja-Hrkt,センター",
        "B,en,Center",
      ),
    });
    expect(poles.map(({ names }) => names)).toEqual([
      { ja: "新橋", kana: "しんばし", en: "Shimbashi" },
      { ja: "センター", kana: "せんたー", en: "Center" },
    ]);
  });

  test("English is spaced as English", async () => {
    const files = translations("trans_id,lang,translation", "A,en,Central　 Station（East）Gate");
    const { poles } = await editionOf({ trips: [TRIP], files });
    expect(poles[0].names.en).toBe("Central Station (East) Gate");
  });

  test("published English is borrowed before a reading is romanised", async () => {
    const { poles, headsigns } = await editionOf({
      stops: {
        S: { stop_name: "イオン", location_type: 1 },
        B: { stop_name: "イオン", parent_station: "S" },
      },
      trips: ["1 trip_headsign=イオン: A 08:00, B 08:10"],
      files: translations(
        STANDARD,
        "stops,stop_name,en,Aeon,S,,",
        "stops,stop_name,ja-Hrkt,いおん,B,,",
      ),
    });
    expect([poles[1].names.en, headsigns[0].en]).toEqual(["Aeon", "Aeon"]);
  });

  test("a name in kana needs no row, and a reading with kanji in it gives no English", async () => {
    const { poles } = await editionOf({
      trips: ["1: ゆめタウン 08:00, 港 08:10"],
      files: translations("trans_id,lang,translation", "港,ja-Hrkt,港"),
    });
    expect(poles.map(({ names }) => names.en)).toEqual(["Yumetaun", undefined]);
  });
});

describe("a pole under a station", () => {
  test.each([
    ["1", "", "中央駅", "1"],
    ["Ｂのりば", "", "中央駅", "B"],
    ["中央駅２番のりば", "", "中央駅", "2"],
    ["中央駅（⑩のりば）", "", "中央駅", "10"],
    ["中央駅", "西口５番乗り場", "中央駅", "西口5"],
    ["中央駅", "降車専用", "中央駅", undefined],
    ["中央駅", "空港方面", "中央駅", undefined],
    ["中央駅東口", "3", "中央駅東口", "3"],
  ])(
    "named %s with platform code '%s' is %s, bay %s",
    async (stop_name, platform_code, name, bay) => {
      const { poles } = await editionOf({
        stops: {
          A: { stop_name, platform_code, parent_station: "S" },
          S: { stop_name: "中央駅", location_type: 1 },
        },
        trips: [TRIP],
        files: translations(STANDARD, "stops,stop_name,en,Central,S,,"),
      });
      const names = { ja: name, en: name === "中央駅" ? "Central" : undefined };
      expect(poles[0]).toEqual({ id: "A", parentId: "S", lat: 35, lon: 135, names, bay });
    },
  );
});

describe("headsigns", () => {
  async function headsignsOf(trip, ...rows) {
    const { patterns, headsigns } = await editionOf({
      stops: { C: { stop_name: "中央駅前" } },
      trips: [trip],
      files: translations(STANDARD, "stops,stop_name,en,Central Sta.,C,,", ...rows),
    });
    return [...patterns[0].headsigns].map((index) => headsigns[index]);
  }

  test("stop_headsign overrides trip_headsign at its own call only", async () => {
    const signs = await headsignsOf(
      "1 trip_headsign=循環: A 08:00, B 08:10 stop_headsign=病院, C 08:20",
      "stop_times,stop_headsign,en,Hospital,t1,2,",
    );
    expect(signs).toEqual([{ ja: "循環" }, { ja: "病院", en: "Hospital" }, { ja: "循環" }]);
  });

  test("with neither, the last stop is shown", async () => {
    const [sign] = await headsignsOf("1: A 08:00, C 08:20");
    expect(sign).toEqual({ ja: "中央駅前", en: "Central Sta." });
  });

  test.each(["中央駅前", "中央駅", "中央駅行き", "中央駅前（病院経由）"])(
    "%s takes the English of the stop that it names",
    async (ja) => {
      const [sign] = await headsignsOf(`1 trip_headsign=${ja}: A 08:00, C 08:20`);
      expect(sign).toEqual({ ja, en: "Central Sta." });
    },
  );
});

describe("a line's name", () => {
  test.each([
    ["都０１", "", "", "都01"],
    ["都０１（Ｔ０１）", "", "", "都01"],
    ["港０５－２", "中央駅〜港", "", "港05-2"],
    ["", "O2-0：中央駅→本町→中央駅", "環状線", "O2-0"],
    ["", "K1-2/M3-4：中央駅→港", "", "K1-2/M3-4"],
    ["", "特急：中央駅→港", "", "特急"],
    ["", "12 大学線", "", "12"],
    ["E11_中央駅→本町・病院→港", "港線", "", "E11"],
    ["", "南ルート　中央駅→港", "", "南ルート"],
    ["中央駅→本町→港", "港線", "", "港線"],
    ["", "-：中央駅→病院", "病院シャトル", "病院シャトル"],
    ["", "中央駅→本町～病院→港", "15", "中央駅→港"],
    ["", "中央駅→右回り→中央駅", "", "中央駅→右回り→中央駅"],
    ["", "西部線Ａコース（中央駅－本町－港）", "", "西部線Aコース"],
    ["", "港線２　復（本町経由）", "", "港線2"],
    ["", "循環線（右回り）", "", "循環線(右回り)"],
    ["", "市民バス（北ルート）", "", "市民バス(北ルート)"],
    ["", "市民バス　北ルート", "", "市民バス 北ルート"],
    ["", "100円バス", "", "100円バス"],
    ["", "通学便7:30", "", "通学便7:30"],
  ])("from '%s', '%s' and '%s' is %s", (short, long, parent, expected) => {
    expect(lineName({ ja: short }, { ja: long }, { ja: parent })).toEqual({ ja: expected });
  });

  test("is not given the translation of a longer one", () => {
    const nameOf = (long) => lineName({ ja: "" }, long, { ja: "" });
    expect(nameOf({ ja: "12 大学線", en: "12 College Line" })).toEqual({ ja: "12" });
    expect(nameOf({ ja: "港線（本町経由）", en: "Port Line (via Hommachi)" })).toEqual({
      ja: "港線",
      en: "Port Line",
    });
  });
});
