import { formatDay } from "@sorosoro/contract";
import { describe, expect, test } from "vitest";
import { feedFiles, writeFeed, writeFiles } from "../../../test/feedFiles";
import { Call } from "../edition";
import { readFeed } from "../readFeed";
import { publishedTripId, tripIds, tripNote } from "../tripDetails";
import { editionOf, tripsOf } from "./editionText";

const TRIP = "1: A 08:00, B 08:10";
const { boards, alights, booked, signalDriver, estimated } = Call;
const periodOf = ({ firstDay, lastDay }) => [firstDay, lastDay].map(formatDay);

describe("times", () => {
  test.each([
    ["seconds and waits", "1: A 08:00:30, B 08:10:15-08:12, C 08:20"],
    ["times past midnight", "1: A 24:20, B 25:05"],
    ["a stop that is called at twice", "1: A 08:00, B 08:05, C 08:10, B 08:15, A 08:20"],
  ])("keeps %s exactly", async (_, trip) => {
    expect(tripsOf(await editionOf({ trips: [trip] }))).toEqual([trip]);
  });

  test("an express and the local that it overtakes share a pattern, each with its own times", async () => {
    const trips = ["1: A 09:00, B 09:40", "1: A 08:00, B 08:40", "1: A 08:10, B 08:25"];
    const edition = await editionOf({ trips });
    const [pattern, ...others] = edition.patterns;
    expect(others).toEqual([]);
    expect(tripsOf(edition)).toEqual(trips.toSorted());
    expect(tripIds(pattern)).toEqual(["t2", "t3", "t1"]);
    expect([...pattern.timings]).toEqual([0, 1, 0]);
  });

  test("a trip whose clock passes midnight goes on into the next day", async () => {
    const edition = await editionOf({ trips: ["1: A 23:50, B 23:59-00:01, C 00:10"] });
    expect(tripsOf(edition)).toEqual(["1: A 23:50, B 23:59-24:01, C 24:10"]);
  });

  test("blank times are estimated by distance, and marked", async () => {
    const edition = await editionOf({
      stops: { A: [35, 135], B: [35.01, 135], C: [35.03, 135], D: [35.04, 135] },
      trips: ["1: A 08:00, B, C, D 08:20"],
    });
    expect(tripsOf(edition)).toEqual(["1: A 08:00, B 08:05, C 08:15, D 08:20"]);
    expect([...edition.patterns[0].calls].map((call) => call & estimated)).toEqual([
      0,
      estimated,
      estimated,
      0,
    ]);
  });

  test("a time that is no timepoint is marked too", async () => {
    const { patterns } = await editionOf({
      trips: ["1: A 08:00 timepoint=1, B 08:05 timepoint=0, C 08:10"],
    });
    expect([...patterns[0].calls].map((call) => call & estimated)).toEqual([0, estimated, 0]);
  });

  test("one of a call's two times stands for both", async () => {
    const edition = await editionOf({ trips: ["1: A -08:00, B 08:10-"] });
    expect(tripsOf(edition)).toEqual([TRIP]);
  });
});

test("pickup and drop-off types say where riders get on and off", async () => {
  const { patterns } = await editionOf({
    trips: [
      "1: A 08:00, B 08:01 pickup_type=1, C 08:02 pickup_type=2 drop_off_type=2, D 08:03 pickup_type=3 drop_off_type=3, E 08:04 pickup_type=0 drop_off_type=1, F 08:05 pickup_type=3",
    ],
  });
  expect([...patterns[0].calls]).toEqual([
    boards,
    alights,
    booked | alights,
    boards | signalDriver | alights,
    boards,
    alights,
  ]);
});

test("trips of one block share a number, across lines too", async () => {
  const { patterns } = await editionOf({
    trips: [
      "1 block_id=x: A 08:00, B 08:10",
      "1 block_id=y: A 09:00, B 09:10",
      "1: A 10:00, B 10:10",
      "2 block_id=y: B 09:10, A 09:20",
      "3: B 09:10, A 09:20",
    ],
  });
  expect(patterns.map(({ blocks }) => blocks && [...blocks])).toEqual([[0, 1, -1], [1], undefined]);
});

test("a trip keeps its operator's note", async () => {
  const edition = await editionOf({ trips: [TRIP, "1 jp_trip_desc=学休日運休: A 09:00, B 09:10"] });
  const notes = [0, 1].map((trip) => tripNote(edition, edition.patterns[0], trip));
  expect(notes).toEqual([undefined, "学休日運休"]);
});

describe("frequencies.txt", () => {
  const every = (start_time, end_time, headway_secs, exact_times) => ({
    trip_id: "t1",
    start_time,
    end_time,
    headway_secs,
    exact_times,
  });

  test("repeats a trip until just before each end time, under ids of its own", async () => {
    const edition = await editionOf({
      trips: ["1: A 00:00, B 00:10"],
      files: {
        "frequencies.txt": [
          every("08:00:00", "09:00:00", 1800, 1),
          every("09:00:00", "09:30:00", 1200, 1),
        ],
      },
    });
    expect(tripsOf(edition)).toEqual([
      TRIP,
      "1: A 08:30, B 08:40",
      "1: A 09:00, B 09:10",
      "1: A 09:20, B 09:30",
    ]);
    const ids = tripIds(edition.patterns[0]);
    expect(new Set(ids).size).toBe(4);
    expect(ids.map(publishedTripId)).toEqual(["t1", "t1", "t1", "t1"]);
    expect([...edition.patterns[0].calls]).toEqual([boards, alights]);
  });

  test("marks the times as estimates where only the interval is kept to", async () => {
    const { patterns } = await editionOf({
      trips: [TRIP],
      files: { "frequencies.txt": [every("08:00:00", "09:00:00", 600)] },
    });
    expect([...patterns[0].calls]).toEqual([boards | estimated, alights | estimated]);
  });
});

describe("route types", () => {
  test("buses and trains are told apart, and all else is left out", async () => {
    const buses = [3, 11, 200, 700, 715, 800, 1501];
    const trains = [0, 1, 2, 5, 7, 12, 101, 401, 405, 900, 1400];
    const others = [4, 6, 1000, 1100, 1200, 1300, 1500, 1700];
    const types = [...buses, ...trains, ...others];
    const { edition, omissions } = await readFeed(
      writeFeed({
        lines: Object.fromEntries(types.map((type) => [type, { route_type: type }])),
        trips: types.map((type) => `${type}: A 08:00, B 08:10`),
      }),
    );
    const typesOf = (mode) =>
      edition.lines.filter((line) => line.mode === mode).map((line) => line.routeType);
    expect(new Set(typesOf("bus"))).toEqual(new Set(buses));
    expect(new Set(typesOf("train"))).toEqual(new Set(trains));
    expect(edition.patterns).toHaveLength(buses.length + trains.length);
    expect(omissions).toMatchObject({ leftOutTrips: others.length, lostTrips: 0 });
  });

  test("a trip with windows of time in place of a timetable is left out, as no fault", async () => {
    const window = "start_pickup_drop_off_window=08:00:00";
    const { edition, omissions } = await readFeed(
      writeFeed({ trips: [TRIP, `2: A ${window}, B ${window}`] }),
    );
    expect(tripsOf(edition)).toEqual([TRIP]);
    expect(omissions).toEqual({
      leftOutTrips: 1,
      lostTrips: 0,
      badRows: { count: 0, examples: [] },
    });
  });
});

test("ids in Japanese, with spaces, or differing in leading zeros are kept apart", async () => {
  const ids = ["1", "01", "001", "1.0", "駅 前", "駅前", "__proto__"];
  const edition = await editionOf({
    stops: Object.fromEntries([...ids, "end"].map((id) => [id, {}])),
    lines: Object.fromEntries(ids.map((id) => [id, {}])),
    trips: [],
    files: {
      "trips.txt": ids.map((id) => ({ trip_id: id, route_id: id, service_id: "daily" })),
      "stop_times.txt": ids.flatMap((id) => [
        { trip_id: id, stop_id: id, stop_sequence: 9, departure_time: "08:00:00" },
        { trip_id: id, stop_id: "end", stop_sequence: 10, departure_time: "08:10:00" },
      ]),
    },
  });
  expect(tripsOf(edition)).toEqual(ids.map((id) => `${id}: ${id} 08:00, end 08:10`).sort());
});

describe("loads a feed with", () => {
  test("no calendar.txt and no feed_info.txt", async () => {
    const { edition, publisher } = await readFeed(
      writeFeed({
        trips: [TRIP],
        files: {
          "calendar.txt": undefined,
          "calendar_dates.txt":
            "service_id,date,exception_type\ndaily,20260403,1\ndaily,20260401,1",
        },
      }),
    );
    expect(periodOf(edition)).toEqual(["2026-04-01", "2026-04-03"]);
    expect(publisher).toEqual({ name: "試験バス", url: "https://bus.example/" });
  });

  test("a route and a stop with no trips, a header-only file and an empty one", async () => {
    const edition = await editionOf({
      stops: { unused: {} },
      lines: { unused: {} },
      trips: [TRIP],
      files: { "calendar_dates.txt": "service_id,date,exception_type", "shapes.txt": "" },
    });
    expect(tripsOf(edition)).toEqual([TRIP]);
    expect([...edition.lines, ...edition.poles].map(({ id }) => id)).toEqual(["1", "A", "B"]);
  });

  test.each(["gtfs.zip", "unzipped"])(
    "byte-order marks, in a subfolder beside __MACOSX: %s",
    async (name) => {
      const files = Object.entries(feedFiles({ trips: [TRIP] })).flatMap(([file, text]) => [
        [`__MACOSX/時刻表/._${file}`, Buffer.from([0, 5, 22, 7])],
        [`時刻表/${file}`, `\ufeff${text}`],
      ]);
      const { edition } = await readFeed(writeFiles(Object.fromEntries(files), name));
      expect(tripsOf(edition)).toEqual([TRIP]);
    },
  );
});

test("feed_info.txt narrows the calendar's period, and with attributions.txt says whom to credit", async () => {
  const content = await readFeed(
    writeFeed({
      runs: ["20260401", "20270331"],
      trips: [TRIP],
      files: {
        "feed_info.txt": [
          {
            feed_publisher_name: "試験市",
            feed_publisher_url: "https://city.example/",
            feed_start_date: 20260320,
            feed_end_date: 20260930,
          },
        ],
        "attributions.txt": [{ organization_name: "試験協議会" }],
      },
    }),
  );
  expect(periodOf(content.edition)).toEqual(["2026-04-01", "2026-09-30"]);
  expect(content.publisher).toEqual({ name: "試験市", url: "https://city.example/" });
  expect(content.attributions).toEqual([{ name: "試験協議会" }]);
});
