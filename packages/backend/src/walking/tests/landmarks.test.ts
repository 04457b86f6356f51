import { expect, it } from "vitest";
import { at, writeExtract } from "../../../test/osmFiles";
import { readExtract } from "../extracts/readExtract";

const landmarksOf = async (sketch) =>
  (await readExtract(writeExtract({ ways: [], ...sketch }))).landmarks;

function near(east, north) {
  const { lat, lon } = at(east, north);
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

it.each([
  ["amenity=hospital", "hospital"],
  ["healthcare=clinic", "hospital"],
  ["amenity=university", "school"],
  ["amenity=townhall", "townHall"],
  ["aeroway=aerodrome", "airport"],
  ["shop=supermarket", "shop"],
  ["historic=castle", "sight"],
  ["amenity=place_of_worship", "sight"],
  ["amenity=library", "other"],
  ["shop=vacant", undefined],
  ["amenity=vending_machine", undefined],
  ["highway=bus_stop", undefined],
  ["railway=station", undefined],
])("takes %s as %s", async (tag, category) => {
  const [landmark] = await landmarksOf({ nodes: [`${tag}, name=名所: 0,0`] });
  expect(landmark?.category).toBe(category);
});

it.each([
  [
    "name=熊本城, name:ja-Hira=くまもとじょう, name:en=Kumamoto Castle, name:vi=Thành Kumamoto, name:ko=구마모토성, alt_name=銀杏城;隈本城, name:ja-Latn=Kumamoto-jō",
    { ja: "熊本城", kana: "くまもとじょう", en: "Kumamoto Castle", vi: "Thành Kumamoto" },
    ["銀杏城", "隈本城", "Kumamoto-jō"],
  ],
  [
    "name=本妙寺, name:ja_kana=ホンミョウジ",
    { ja: "本妙寺", kana: "ほんみょうじ", en: "Hommyoji" },
    ["ホンミョウジ"],
  ],
  ["name=関西国際空港, iata=KIX", { ja: "関西国際空港" }, ["KIX"]],
  ["name=鶴屋, name:ja_rm=Tsuruya", { ja: "鶴屋", en: "Tsuruya" }, []],
  ["name=熊本城 (Kumamoto Castle)", { ja: "熊本城", en: "Kumamoto Castle" }, []],
  ["name=熊本大学 (薬学部)", { ja: "熊本大学 (薬学部)" }, []],
  [
    "name=LAWSON, name:ja=ローソン, name:ja-Hira=ろーそん, branch=駅前店, name:en=Lawson, branch:en=Ekimae",
    { ja: "ローソン 駅前店", en: "Lawson Ekimae" },
    ["LAWSON", "ろーそん"],
  ],
  ["name=ゆめタウン光の森, branch=光の森", { ja: "ゆめタウン光の森" }, []],
  ["name=つなぎ温泉;四季彩\0", { ja: "つなぎ温泉 四季彩" }, ["つなぎ温泉", "四季彩"]],
])("names %j", async (tags, names, otherNames) => {
  const [landmark] = await landmarksOf({ nodes: [`tourism=attraction, ${tags}: 0,0`] });
  expect([landmark.names, landmark.otherNames]).toEqual([names, otherNames]);
});

it("leaves out what has no name, or lies wholly outside the extract", async () => {
  const ways = ["amenity=school, name=遠い学校: 900,900 950,900 950,950 900,900"];
  const nodes = ["amenity=hospital: 0,0", "amenity=hospital, name=　: 10,0"];
  expect(await landmarksOf({ ways, nodes, bounds: "-100,-100 100,100" })).toEqual([]);
});

it("puts an area at its middle, its main entrance or, for an airport, its largest terminal", async () => {
  const landmarks = await landmarksOf({
    ways: [
      "source=survey: 0,0 400,0 400,200",
      "source=survey: 400,200 0,200 0,0",
      "amenity=school, name=第一小学校: 0,1000 10,1000 20,1000 100,1000 100,1100 0,1100 0,1000",
      "amenity=hospital, name=市民病院: 0,2000 50,2000 100,2000 100,2100 0,2100 0,2000",
      "aeroway=aerodrome, name=市営空港: 0,3000 3000,3000 3000,3900 0,3900 0,3000",
      "aeroway=terminal: 900,3100 920,3100 920,3120 900,3100",
      "aeroway=terminal: 100,3100 300,3100 300,3200 100,3100",
    ],
    nodes: ["entrance=main: 50,2000"],
    relations: ["type=multipolygon, leisure=park, name=中央公園: 0 1"],
  });
  expect(landmarks).toMatchObject([
    { id: "osm-r1", names: { ja: "中央公園" }, ...near(200, 100) },
    { names: { ja: "第一小学校" }, ...near(50, 1050) },
    { names: { ja: "市民病院" }, ...near(50, 2000) },
    { names: { ja: "市営空港" }, ...near(200, 3150) },
  ]);
});

it("gives a place that is mapped twice once, with all its names, but keeps namesakes apart", async () => {
  const landmarks = await landmarksOf({
    ways: ["amenity=hospital, name=中央病院, name:en=Central Hospital: 0,0 100,0 100,100 0,0"],
    nodes: ["amenity=hospital, name=中央病院: 20,20", "amenity=hospital, name=中央病院: 5000,30"],
  });
  expect(landmarks.map(({ names }) => names)).toEqual([
    { ja: "中央病院", en: "Central Hospital" },
    { ja: "中央病院" },
  ]);
});
