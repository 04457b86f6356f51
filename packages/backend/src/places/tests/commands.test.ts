import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { writeFiles, zipOf } from "../../../test/feedFiles";
import { startPublisher } from "../../../test/publisher";
import { runData } from "../../../test/runData";
import { createTestDatabase } from "../../../test/testDatabase";
import {
  emptyPlaces,
  houseCsvs,
  inBrief,
  searchOf,
  stationCsvs,
  STATIONS,
  townsCsv,
  writeList,
} from "./placeLists";

let database, drop, publisher;

beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
  publisher = await startPublisher();
  vi.stubEnv("TOWNS_URL", `${publisher.url}/latest.csv`);
  vi.stubEnv("ADDRESS_REGISTRY_URL", `${publisher.url}/`);
  vi.stubEnv("STATION_DATABASE_URL", `${publisher.url}/out/main`);
});
beforeEach(async () => {
  await emptyPlaces(database);
  publisher.files.clear();
  publisher.requests.length = 0;
});
afterAll(() => Promise.all([drop(), publisher.stop()]));

const addresses = (...words) => runData(database, "addresses", ...words);
const stations = (...words) => runData(database, "stations", ...words);
const found = async (query) => (await searchOf(database)(query)).map(inBrief);
const zipped = (list) => zipOf({ "list.csv": list, "__MACOSX/._list.csv": "" });

it("loads a folder of gzipped, zipped and plain lists, each command its own, and credits them", async () => {
  const { "numbers.csv": numbers, "positions.csv": positions } = houseCsvs();
  const folder = writeFiles(
    {
      "towns.csv.gz": gzipSync(townsCsv()),
      "abr/a.csv.zip": zipped(positions),
      "abr/b.csv.zip": zipped(numbers),
      ...stationCsvs(),
    },
    "places",
  );
  const runs = [await addresses(folder), await stations(folder)];

  expect(runs[0].output).toContain(
    "✓ towns.csv.gz: 21 towns, counting chōme and hamlets; left out 1 row with no position",
  );
  expect(runs[1].output).toContain("✓ station.csv: 29 open stations");
  expect(runs.map(({ failed }) => failed)).toEqual([false, false]);
  expect(await found("春日1-16-21")).toEqual(["春日一丁目16-21"]);
  const [credits] = await database.query("SELECT licence FROM map_sources ORDER BY id");
  expect(credits.map(({ licence }) => licence)).toEqual(["PDL 1.0", "CC BY 4.0", "CC BY-SA 4.0"]);
});

describe("with no argument", () => {
  it("downloads the publishers' current files", async () => {
    const houses = houseCsvs();
    publisher.files
      .set("/latest.csv", townsCsv())
      .set("/mt_rsdtdsp_rsdt/pref/mt_rsdtdsp_rsdt_pref13.csv.zip", zipped(houses["numbers.csv"]))
      .set(
        "/mt_rsdtdsp_rsdt_pos/pref/mt_rsdtdsp_rsdt_pos_pref13.csv.zip",
        zipped(houses["positions.csv"]),
      );
    for (const [name, list] of Object.entries(stationCsvs()))
      publisher.files.set(`/out/main/${name}`, list);

    await addresses("--prefecture", "Tokyo");
    await stations();
    expect(publisher.requests.map(({ status }) => status)).toEqual(Array(6).fill(200));
    expect(await found("春日1-2-3")).toEqual(["春日一丁目2-3"]);
    expect(await found("八丁堀")).toEqual(["八丁堀駅"]);
  });

  it("asks for every prefecture's houses, unless the towns can't be had", async () => {
    await expect(addresses()).rejects.toThrow("were not tried");
    expect(publisher.requests).toHaveLength(1);

    publisher.files.set("/latest.csv", townsCsv());
    await addresses();
    expect(publisher.requests).toHaveLength(2 + 2 * 47);
  });
});

describe("loading again", () => {
  it("replaces the towns of the file's prefectures, and keeps the others", async () => {
    await addresses(
      writeList(townsCsv()),
      writeList(townsCsv(["43101,桜町,サクラマチ,SAKURAMACHI,,32.8,130.704"])),
    );
    expect(await found("手取本町")).toEqual([]);
    expect(await found("宇土市")).toEqual([]);
    expect(await found("熊本市桜町")).toEqual(["桜町"]);
    expect(await found("元城町")).toEqual(["元城町"]);
  });

  it("replaces houses and stations", async () => {
    await addresses(
      writeList(townsCsv()),
      writeFiles(houseCsvs(), "old"),
      writeFiles(houseCsvs([[5, 6, 35.7, 139.75]]), "new"),
    );
    expect(await found("春日1-5-6")).toEqual(["春日一丁目5-6"]);
    expect(await found("春日1-16-21")).toEqual(["about 春日一丁目"]);
    await stations(
      writeFiles(stationCsvs(), "old"),
      writeFiles(stationCsvs(STATIONS.slice(0, 1)), "new"),
    );
    expect(await found("渋谷駅")).toEqual(["渋谷駅"]);
    expect(await found("八丁堀")).toEqual([]);
  });
});

it("takes a list as a spreadsheet saves it", async () => {
  const saved = townsCsv().replaceAll(",0", ",").replaceAll("\n", "\r\n");
  await addresses(writeList(`\ufeff${saved},,,,,,,,,,\r\n`));
  expect(await found("札幌市中央区北1条西2丁目")).toEqual(["北一条西二丁目"]);
});

describe("a bad file", () => {
  const changed = townsCsv().replace("元城町", "新城町");
  it.each([
    [
      "line 5: 緯度 must be a number from 20 to 46",
      changed.replace("40.616,141.2", "141.2,40.616"),
    ],
    ["line 3: 市区町村コード must be", changed.replace("02202", "青森")],
    ["line 23: 10 values for 11 columns", changed.replace(/,[\d.]+\n$/, "")],
    ["line 2: a quote", changed.replace("北一条", '"北一条')],
    ["line 1: no column 経度", changed.replace("経度", "x")],
    ["line 1: these are not the columns of any of latest.csv", "<html>\n"],
    ["line 3: rep_lat must be a number", houseCsvs()["positions.csv"].replace("35.7071", "")],
    ["is not UTF-8", Buffer.from(changed, "utf16le")],
    ["the file has no rows", changed.split("\n")[0]],
    ["the file is empty", ""],
    ["unexpected end of file", gzipSync(changed).subarray(0, -20), "list.csv.gz"],
    ["damaged or cut short", zipped(changed).subarray(0, -20), "list.csv.zip"],
  ])("is refused with %j, and changes nothing", async (message, content, name) => {
    const { output, failed } = await addresses(
      writeList(townsCsv()),
      writeList(content, name),
      writeFiles(houseCsvs(), "houses"),
    );
    expect(output).toContain(message);
    expect(failed).toBe(true);
    expect(await found("元城町")).toEqual(["元城町"]);
    expect(await found("春日1-2-3")).toEqual(["春日一丁目2-3"]);
  });

  it("is named within its folder, whose other files load", async () => {
    const lists = stationCsvs();
    const { output } = await stations(
      writeFiles({ ...lists, "line.csv": lists["line.csv"].replace("\n2,", "\nB,") }, "lists"),
      "nowhere.csv",
    );
    expect(output).toContain("✗ line.csv: line 3: code must be a whole number");
    expect(output).toContain("✗ nowhere.csv: there is no such file or folder");
    expect(await found("八丁堀")).toEqual(["八丁堀駅"]);
  });
});
