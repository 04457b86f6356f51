import { DAY_MS, formatDay, parseDay } from "@sorosoro/contract";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { writeFeed, writeFiles } from "../../../test/feedFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { readDataRevision } from "../../core/dataRevision";
import { feedNameOf } from "../feedId";
import { importFeed } from "../importFeed";
import { listFeeds } from "../listFeeds";
import { loadEditions } from "../loadEditions";
import { readFeed } from "../readFeed";
import { removeEdition, removeFeed } from "../removeFeed";
import { storeEdition } from "../storeEdition";
import { tripsOn } from "./editionText";
import { FULL_FEED } from "./fullFeed";

const { database, drop } = await createTestDatabase();
afterAll(drop);
beforeEach(() => database.query("DELETE FROM feeds"));

const OLD = "1: A 08:00, B 08:10";
const NEW = "1: A 08:05, B 08:15";
const OTHER = "2: A 09:00, B 09:10";
const CURRENT = { runs: ["20260401", "20270930"], trips: [OLD] };
const NEXT = { runs: ["20270401", "20270630"], trips: [NEW] };

const load = (sketch, name?, feedId?) => importFeed(database, writeFeed(sketch, name), { feedId });
const feedIds = async () => (await listFeeds(database)).map(({ id }) => id);
const runningOn = async (date = "2026-06-01") => tripsOn(await loadEditions(database), date);
const inBothOrders = (first, second) => [
  [first, second],
  [second, first],
];

describe("storing", () => {
  test("what is loaded is what was read", async () => {
    const path = writeFiles(FULL_FEED, "town.zip");
    const report = await importFeed(database, path);
    const [{ feedId, edition }] = await loadEditions(database);
    expect(feedId).toBe("town");
    expect(edition).toEqual((await readFeed(path)).edition);
    expect(report.summary).toEqual({
      publisher: { name: "試験市", url: "https://bus.example/" },
      attributions: [{ name: "試験協議会" }],
      operators: [{ ja: "試験バス" }],
      poleCount: 3,
      lineCount: 2,
      tripCount: 7,
      centre: { lat: 35.04, lon: 135 },
    });
  });

  test("the same content again changes nothing", async () => {
    const first = await load(CURRENT);
    const revision = await readDataRevision(database);
    expect(await load(CURRENT, "gtfs")).toMatchObject({ outcome: "unchanged", id: first.id });
    expect(await readDataRevision(database)).toBe(revision);
  });

  test("a failure, in reading or at the last write, changes nothing", async () => {
    await load(CURRENT);
    await expect(load({ ...CURRENT, trips: ["1: A 08:05, B noon"] })).rejects.toThrow("line 3");
    await database.query("ALTER TABLE data_revision ADD CONSTRAINT stuck CHECK (false) NOT VALID");
    await expect(load({ ...CURRENT, trips: [NEW] })).rejects.toThrow("stuck");
    await database.query("ALTER TABLE data_revision DROP CONSTRAINT stuck");
    expect(await runningOn()).toEqual([OLD]);
  });

  test("a second load reads only what is new, and sees its effect on the rest", async () => {
    await load(CURRENT);
    const before = await loadEditions(database);
    await load(NEXT);
    const after = await loadEditions(database, undefined, before);
    expect(after[0].edition).toBe(before[0].edition);
    expect(tripsOn(before, "2027-04-01")).toEqual([OLD]);
    expect(tripsOn(after, "2027-04-01")).toEqual([NEW]);
  });

  test("imports at the same time come out as they would in turn", async () => {
    const reports = await Promise.all([
      load(CURRENT),
      load(CURRENT),
      load(NEXT),
      load(CURRENT, "copy.zip"),
      load({ operator: "別バス", trips: [OTHER] }),
    ]);
    expect(reports.filter(({ outcome }) => outcome === "unchanged")).toHaveLength(1);
    expect(await feedIds()).toEqual(["copy", "gtfs", "gtfs-2"]);
    expect(await runningOn()).toEqual([OLD, OTHER]);
    expect(await runningOn("2027-04-01")).toEqual([NEW, OTHER]);
  });

  test("a feed of ferries is stored once, with nothing to plan", async () => {
    const ferries = { ...CURRENT, lines: { 1: { route_type: 4 } } };
    expect(await load(ferries)).toMatchObject({ leftOutTrips: 1, summary: { tripCount: 0 } });
    expect(await load(ferries)).toMatchObject({ outcome: "unchanged" });
    expect(await runningOn()).toEqual([]);
  });

  test("a format from a later release is refused, not misread", async () => {
    await load(CURRENT);
    await database.query("UPDATE edition_contents SET format = 2");
    await expect(loadEditions(database)).rejects.toThrow("format 2, which needs a later release");
  });
});

describe("editions of one feed", () => {
  test.each(inBothOrders(CURRENT, NEXT))(
    "each day uses its own, in import order %$",
    async (first, second) => {
      await load(first);
      await load(second);
      expect(await feedIds()).toEqual(["gtfs"]);
      expect(await runningOn("2026-03-31")).toEqual([]);
      expect(await runningOn("2027-03-31")).toEqual([OLD]);
      expect(await runningOn("2027-04-01")).toEqual([NEW]);
      expect(await runningOn("2027-07-01")).toEqual([]);
    },
  );

  test("the regular one resumes after a short one", async () => {
    await load(CURRENT);
    await load({ runs: ["20261229", "20270103"], trips: [NEW] });
    expect(await runningOn("2027-01-03")).toEqual([NEW]);
    expect(await runningOn("2027-01-04")).toEqual([OLD]);
  });

  test("a correction replaces its edition and leaves the next", async () => {
    const corrected = "1: A 08:01, B 08:11";
    await load(CURRENT);
    await load(NEXT);
    expect(await load({ ...CURRENT, trips: [corrected] })).toMatchObject({
      outcome: "replaced",
      yieldsOn: parseDay("2027-04-01"),
    });
    expect(await loadEditions(database)).toHaveLength(2);
    expect(await runningOn()).toEqual([corrected]);
    expect(await runningOn("2027-04-01")).toEqual([NEW]);
  });

  test("a named feed takes whatever it is given", async () => {
    await load(CURRENT, "a.zip", "catalogue/town");
    await load({ ...CURRENT, operator: "別バス", trips: [OTHER] }, "b.zip", "catalogue/town");
    expect(await runningOn()).toEqual([OTHER]);
    await expect(load(CURRENT, "a.zip", "two words")).rejects.toThrow("can't be a feed's id");
  });

  test("one is pruned a month after it was both superseded and imported", async () => {
    const now = Date.parse("2028-04-10");
    const store = async (year, at) => {
      const content = await readFeed(
        writeFeed({ runs: [`${year}0401`, "20391231"], trips: [OLD] }),
      );
      await storeEdition(database, content, { feedId: "town" }, at);
      const [{ editions }] = await listFeeds(database);
      return editions.map(({ firstDay }) => Number(formatDay(firstDay).slice(0, 4)));
    };
    await store(2025, now - 40 * DAY_MS);
    await store(2026, now - DAY_MS);
    await store(2027, now - 40 * DAY_MS);
    expect(await store(2028, now)).toEqual([2026, 2027, 2028]);
  });

  test("removing the next brings back the current, and a feed goes with its last", async () => {
    const current = await load(CURRENT);
    const next = await load(NEXT);
    expect(await removeEdition(database, next.id)).toBe(true);
    expect(await runningOn("2027-04-01")).toEqual([OLD]);
    await removeEdition(database, current.id);
    expect(await database.query("SELECT * FROM feeds", { type: "SELECT" })).toEqual([]);
    expect(await removeFeed(database, "gtfs")).toBe(false);
  });
});

describe("one timetable under two names runs once", () => {
  const LONGER = { runs: ["20260401", "20271231"], trips: [NEW] };

  test.each(inBothOrders(CURRENT, LONGER))(
    "the later edition is used, in import order %$",
    async (first, second) => {
      await load(first, "first.zip");
      expect(await load(second, "second.zip")).toMatchObject({ sameTimetable: ["first"] });
      expect(await runningOn()).toEqual([NEW]);
      const loaded = await loadEditions(database);
      expect(loaded.map(({ sameTimetable }) => sameTimetable.join())).toEqual([
        "first,second",
        "second,first",
      ]);
    },
  );

  test("the other takes over when one is removed", async () => {
    await load(CURRENT, "first.zip");
    await load(LONGER, "second.zip");
    const revision = await readDataRevision(database);
    expect(await removeFeed(database, "second")).toBe(true);
    expect(await readDataRevision(database)).toBe(revision + 1);
    expect(await runningOn()).toEqual([OLD]);
  });

  test("although another publisher gives it another operator and other ids", async () => {
    await load(CURRENT, "operator.zip");
    const stops = { x: { stop_name: "A" }, y: { stop_name: "Ｂ", stop_lat: 35.0201 } };
    const lines = { r: { route_short_name: "1" } };
    await load(
      { ...CURRENT, operator: "試験市", stops, lines, trips: ["r: x 08:00, y 08:10"] },
      "city.zip",
    );
    expect(await runningOn()).toHaveLength(1);
  });

  test("although every line of a large network is renamed and retimed", async () => {
    const through = (line, hour) =>
      `${line}: ${Array.from({ length: 50 }, (_, stop) => `s${stop} ${hour}:${10 + stop}`).join(", ")}`;
    await load({ ...CURRENT, trips: [through("1", 10)] }, "before.zip");
    await load({ ...NEXT, trips: [through("A1", 11)] }, "after.zip");
    expect(await runningOn("2027-04-01")).toEqual([through("A1", 11)]);
  });

  test("a line that is also in a larger feed runs once, and the rest of that feed runs on", async () => {
    const rest = ["2: B 09:00, C 09:10", "3: C 10:00, D 10:10"];
    await load({ trips: [OLD, ...rest] }, "region.zip");
    await load({ trips: [OLD.replace(":", " service_id=weekday:")] }, "town.zip");
    expect(await runningOn("2026-06-05")).toEqual([OLD, ...rest]);
    expect(await runningOn("2026-06-06")).toEqual([OLD, ...rest]);
  });
});

describe("two files called gtfs.zip", () => {
  test.each([
    ["two operators at the same poles, with the same ids", { operator: "別バス", trips: [NEW] }],
    [
      "two operators whose lines leave together",
      { operator: "別バス", trips: ["2: A 08:00, B 08:10"] },
    ],
    ["one operator's feeds that share a terminal", { trips: ["2: A 09:00, C 09:10"] }],
    ["one operator's buses and trains", { lines: { 1: { route_type: 2 } }, trips: [NEW] }],
    ["like names in another town", { stops: { A: [35.1, 135], B: [35.12, 135] }, trips: [OLD] }],
  ])("both run if they are %s", async (_, sketch) => {
    await load(CURRENT);
    await load({ ...CURRENT, ...sketch });
    expect(await feedIds()).toEqual(["gtfs", "gtfs-2"]);
    expect(await runningOn()).toEqual([OLD, ...sketch.trips]);
  });

  test.each([
    ["new times", [NEW]],
    ["a renamed line", [OTHER]],
    ["many new lines", [NEW, "2: B 09:00, C 09:10", "3: C 10:00, D 10:10"]],
  ])("an edition with %s joins its own feed", async (_, trips) => {
    const elsewhere = "9: X 07:00, Y 07:10";
    await load({ operator: "別バス", trips: [elsewhere] });
    await load(CURRENT);
    expect(await load({ ...NEXT, trips })).toMatchObject({ feedId: "gtfs-2" });
    expect(await runningOn("2027-04-01")).toEqual([...trips, elsewhere]);
  });
});

test("an operator's day and night feeds both run, on the very same stops", async () => {
  await load({ trips: [OLD] }, "day.zip");
  await load({ trips: [OTHER] }, "night.zip");
  expect(await runningOn()).toEqual([OLD, OTHER]);
});

test("a line that two towns publish runs once, and hides none of their others", async () => {
  const own = "2: B 09:00, C 09:10";
  await load({ operator: "北町", trips: [OLD, own] });
  await load({ operator: "南町", trips: [OLD] });
  expect(await feedIds()).toEqual(["gtfs", "gtfs-2"]);
  expect(await runningOn()).toEqual([OLD, own]);
});

test("a line's weekday and Sunday feeds both run", async () => {
  await load({ trips: [OLD.replace(":", " service_id=weekday:")] }, "weekday.zip");
  await load({ trips: [NEW.replace(":", " service_id=sunday:")] }, "sunday.zip");
  expect([await runningOn("2026-06-05"), await runningOn("2026-06-07")]).toEqual([[OLD], [NEW]]);
});

test.each([
  ["/data/toei-bus.zip", "toei-bus"],
  ["/data/市バス (1).ZIP", "市バス-1"],
  ["/data/unzipped/", "unzipped"],
  ["https://bus.example/%E5%B8%82.zip?key=secret", "市"],
  ["/data/---.zip", "feed"],
])("%s is named %s", (input, name) => {
  expect(feedNameOf(input)).toBe(name);
});
