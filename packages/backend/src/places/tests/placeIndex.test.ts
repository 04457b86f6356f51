import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { writeFeed, writeFiles } from "../../../test/feedFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { importFeed } from "../../feeds/importFeed";
import { removeFeed } from "../../feeds/removeFeed";
import { indexLandmarks, removeLandmarks } from "../indexLandmarks";
import { importAddresses } from "../lists/importAddresses";
import { importStations } from "../lists/importStations";
import { loadStations } from "../loadStations";
import {
  emptyPlaces,
  houseCsvs,
  inBrief,
  searchOf,
  stationCsvs,
  stopTranslations,
  townsCsv,
  writeList,
} from "./placeLists";

let database, drop, search;

beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
  search = searchOf(database);
});
beforeEach(() => emptyPlaces(database));
afterAll(() => drop());

const pole = (stop_name, stop_lat, stop_lon) => ({ stop_name, stop_lat, stop_lon });
const castle = {
  id: "w1",
  names: { ja: "熊本城" },
  otherNames: [],
  category: "sight",
  lat: 32.806,
  lon: 130.706,
};
const addLandmarks = (landmarks) =>
  database.transaction((transaction) => indexLandmarks(database, transaction, landmarks));

function addBuses(feedId, operator, stops, more = {}) {
  const calls = Object.keys(stops).map((id, index) => `${id} ${10 + index}:00`);
  return importFeed(
    database,
    writeFeed({ operator, stops, trips: [`${feedId}: ${calls.join(", ")}`], ...more }),
    { feedId },
  );
}

const addRailway = () =>
  addBuses(
    "rail",
    "試験鉄道",
    {
      k1: pole("上熊本駅", 32.821, 130.7),
      k2: pole("上熊本駅", 32.8211, 130.7),
      i: pole("池田", 32.827, 130.707),
    },
    {
      lines: { rail: { route_type: 2 } },
      files: {
        "translations.txt": stopTranslations({
          上熊本駅: ["かみくまもとえき", "Upper Kumamoto Sta."],
        }),
      },
    },
  );

it("gives one stop for the poles of every operator and edition, and another for a namesake far off", async () => {
  const stops = {
    a: pole("市役所前", 32.803, 130.708),
    b: pole("市役所前", 32.804, 130.708),
    c: pole("市役所前", 32.69, 130.6),
  };
  await addBuses("east", "東バス", stops, { runs: ["20260401", "20270331"] });
  await addBuses("east", "東バス", stops, { runs: ["20270401", "20280331"] });
  await addBuses(
    "west",
    "西バス",
    { a: pole("市役所 前", 32.8035, 130.709), z: pole("車庫", 32.85, 130.7) },
    {
      files: {
        "translations.txt": stopTranslations({ "市役所 前": ["しやくしょまえ", "Town Office"] }),
      },
    },
  );

  const describe = ({ municipality, operators, names }) => [
    municipality,
    operators.map(({ ja }) => ja),
    names.en,
  ];
  const shared = [undefined, ["東バス", "西バス"], "Town Office"];
  expect((await search("市役所前")).map(describe)).toEqual([
    shared,
    [undefined, ["東バス"], undefined],
  ]);
  expect(await search("しやくしょまえ")).toEqual((await search("市役所前")).slice(0, 1));
});

it("gives one station for the list's entries and a feed's platforms, here and in loadStations", async () => {
  await addRailway();
  expect((await search("池田")).map(({ kind, name }) => [kind, name])).toEqual([
    ["station", "池田駅"],
  ]);
  await importStations(database, writeFiles(stationCsvs(), "stations"));
  await importAddresses(database, writeList(townsCsv()));

  const [found, ...others] = await search("上熊本");
  expect(others).toEqual([]);
  expect(found).toMatchObject({
    lat: 32.817,
    lon: 130.699,
    names: { ja: "上熊本駅", en: "Upper Kumamoto Station" },
  });
  const stations = await database.transaction((transaction) => loadStations(database, transaction));
  const { id, names, lat, lon, municipality } = found;
  expect(stations.filter((one) => one.names.ja === "上熊本駅")).toEqual([
    { id, names, lat, lon, municipality, lineCount: 2 },
  ]);
  expect(stations.map((one) => one.names.ja)).toContain("池田駅");
});

it("counts a place as served for as long as a feed that comes near it is loaded", async () => {
  await importStations(database, writeFiles(stationCsvs(), "stations"));
  const first = async () => (await search("住吉"))[0].lat;
  expect(await first()).toBe(35.689);
  await addBuses("uto", "宇土バス", { 漁港: [32.705, 130.6], 役場: [32.68, 130.66] });
  expect(await first()).toBe(32.702);
  await removeFeed(database, "uto");
  expect(await first()).toBe(35.689);
  expect(await search("漁港")).toEqual([]);
});

it("replaces a landmark by its id, and removes it", async () => {
  await addLandmarks([{ ...castle, names: { ja: "隈本古城" } }]);
  await addLandmarks([castle]);
  expect(await search("隈本古城")).toEqual([]);
  expect((await search("熊本城")).map(inBrief)).toEqual(["熊本城"]);
  await database.transaction((transaction) => removeLandmarks(database, transaction, ["w1"]));
  expect(await search("熊本城")).toEqual([]);
});

it("files a name of any length and any characters", async () => {
  const long = Array.from({ length: 3000 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index * 5),
  ).join("");
  await addLandmarks([
    { ...castle, id: "long", names: { ja: long } },
    { ...castle, id: "marks", names: { ja: "★" } },
    { ...castle, id: "quoted", names: { ja: '喫茶 "𠮷,\\N"\n' } },
  ]);
  expect((await search("喫茶吉")).map(inBrief)).toEqual(['喫茶 "𠮷,\\N"\n']);
});

it("gives the same answers whether sources load in order, in reverse or all at once", async () => {
  const loads = [
    ...[townsCsv(), ...Object.values(houseCsvs())].map(
      (list) => () => importAddresses(database, writeList(list)),
    ),
    ...Object.values(stationCsvs()).map((list) => () => importStations(database, writeList(list))),
    () => addBuses("uto", "宇土バス", { 住吉漁港: [32.705, 130.6], 熊本城前: [32.803, 130.706] }),
    addRailway,
    () => addLandmarks([castle]),
  ];
  const answers = () =>
    Promise.all(
      ["住吉漁港 宇土市", "熊本城 中央区", "上熊本", "住吉駅", "春日1-16-21", "しんじ"].map(
        (query) => search(query),
      ),
    );

  for (const load of loads) await load();
  const expected = await answers();
  expect(expected.map(([first]) => first.name)).toEqual([
    "住吉漁港",
    "熊本城",
    "上熊本駅",
    "住吉駅",
    "春日一丁目16-21",
    "新宿駅",
  ]);
  expect(expected.flat().filter(({ municipality }) => !municipality)).toEqual([]);

  await emptyPlaces(database);
  for (const load of loads.toReversed()) await load();
  expect(await answers()).toEqual(expected);

  await emptyPlaces(database);
  await Promise.all(
    loads
      .toReversed()
      .concat(loads)
      .map((load) => load()),
  );
  expect(await answers()).toEqual(expected);
});
