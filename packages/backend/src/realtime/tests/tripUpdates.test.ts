import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { editionNews, freshTrips } from "../editionNews";
import { decodeLiveMessage } from "../liveMessage";
import { at, describeTrips, encodeMessage, loadedEdition } from "./liveFixture";

const [SKIPPED, NO_DATA] = [1, 2];
const [ADDED, UNSCHEDULED, CANCELED, REPLACEMENT, DUPLICATED, DELETED, NEW] = [1, 2, 3, 5, 6, 7, 8];

const loaded = await loadedEdition({
  trips: [
    "1 trip_id=t1 direction_id=0: A 08:00, B 08:10, C 08:20-08:22, D 08:30, E 08:40",
    "1 trip_id=back direction_id=1: E 08:00, A 08:40",
    "2 trip_id=loop: A 08:00 stop_sequence=0, B 08:10 stop_sequence=10, A 08:20 stop_sequence=20",
    "3 trip_id=night: A 24:20, B 24:40",
    "3 trip_id=dawn: A 00:10, B 00:30",
    "3 trip_id=evening: A 21:55-22:00, B 22:30",
    "3 trip_id=sunday service_id=sunday: A 08:00, B 08:30",
    "4 trip_id=shuttle: A 00:00, B 00:05",
    "5 trip_id=twin1 direction_id=0: A 08:00, B 08:10",
    "5 trip_id=twin2 direction_id=0: A 08:00, C 08:10",
  ],
  files: {
    "frequencies.txt": [
      { trip_id: "shuttle", start_time: "08:00:00", end_time: "09:00:00", headway_secs: 1200 },
    ],
  },
});

function newsOf(tripUpdate, now = at("08:05")) {
  const message = decodeLiveMessage(encodeMessage(now, [{ tripUpdate }]));
  return describeTrips(freshTrips(editionNews(loaded, [message]), now));
}

const late = (delay, where) => ({ ...where, arrival: { delay }, departure: { delay } });
const time = (clock) => ({ time: at(clock) / 1000 });

describe("the calls of a trip", () => {
  test.each([
    [
      "a delay holds down the trip, and says nothing of earlier stops",
      [late(300, { stopSequence: 2 }), late(60, { stopSequence: 4 })],
      "? 300 300 60 60",
    ],
    ["a delay of zero is on time", [late(0, { stopId: "C" })], "? ? 0 0 0"],
    [
      "a time needs no delay",
      [{ stopId: "C", arrival: time("08:23"), departure: time("08:23:30") }],
      "? ? 180/90 90 90",
    ],
    [
      "a time counts over a delay",
      [{ stopId: "D", arrival: { ...time("08:29"), delay: 500 } }],
      "? ? ? -60 -60",
    ],
    [
      "a time of zero is no time",
      [{ stopId: "D", departure: { time: 0, delay: 30 } }],
      "? ? ? 30 30",
    ],
    [
      "an event with neither is unknown",
      [late(60, { stopId: "A" }), { stopId: "C", arrival: { uncertainty: 0 } }],
      "60 60 ? ? ?",
    ],
    [
      "a delay passes over a skipped stop",
      [late(60, { stopId: "B" }), { stopId: "C", scheduleRelationship: SKIPPED }],
      "? 60 x 60 60",
    ],
    [
      "NO_DATA holds until there is news",
      [
        late(60, { stopId: "A" }),
        late(0, { stopId: "B", scheduleRelationship: NO_DATA }),
        late(30, { stopId: "E" }),
      ],
      "60 ? ? ? 30",
    ],
    [
      "the stop counts over a sequence that isn't its own",
      [late(60, { stopSequence: 2, stopId: "D" })],
      "? ? ? 60 60",
    ],
    [
      "a change of bay goes by its sequence",
      [late(60, { stopSequence: 4, stopId: "D2", stopTimeProperties: { assignedStopId: "D2" } })],
      "? ? ? 60 60",
    ],
    [
      "a stop that the trip lacks is passed over",
      [late(60, { stopId: "D" }), late(900, { stopId: "Z" })],
      "? ? ? 60 60",
    ],
    [
      "Japan time sent as UTC is not a nine-hour delay",
      [late(60, { stopId: "A" }), { stopId: "B", arrival: time("17:10") }],
      "60 ? ? ? ?",
    ],
  ])("%s", (_, stopTimeUpdate, calls) => {
    expect(newsOf({ trip: { tripId: "t1" }, stopTimeUpdate })).toEqual([`t1 06-18: ${calls}`]);
  });

  test("an update that says nothing doesn't make a trip on time", () => {
    expect(newsOf({ trip: { tripId: "t1" } })).toEqual([]);
    expect(newsOf({ trip: { tripId: "loop" }, stopTimeUpdate: [late(60, {})] })).toEqual([]);
  });

  test("the trip's own delay holds until a stop has one", () => {
    const update = {
      trip: { tripId: "t1" },
      delay: 120,
      stopTimeUpdate: [late(30, { stopId: "D" })],
    };
    expect(newsOf(update)).toEqual(["t1 06-18: 120 120 120 30 30"]);
  });

  test("a loop's two calls at one stop are told apart by sequence, or by order", () => {
    const trip = { tripId: "loop" };
    expect(newsOf({ trip, stopTimeUpdate: [late(9, { stopSequence: 0 })] })).toEqual([
      "loop 06-18: 9 9 9",
    ]);
    expect(newsOf({ trip, stopTimeUpdate: [late(9, { stopSequence: 20, stopId: "A" })] })).toEqual([
      "loop 06-18: ? ? 9",
    ]);
    expect(
      newsOf({ trip, stopTimeUpdate: [late(5, { stopId: "B" }), late(9, { stopId: "A" })] }),
    ).toEqual(["loop 06-18: ? 5 9"]);
  });
});

describe("a trip's relationship to the timetable", () => {
  const stopTimeUpdate = [late(60, { stopId: "B" }), late(60, { stopId: "E" })];

  test.each([
    [CANCELED, ["t1 06-18: cancelled"]],
    [DELETED, ["t1 06-18: cancelled"]],
    [REPLACEMENT, ["t1 06-18: x 60 x x 60"]],
    [ADDED, []],
    [DUPLICATED, []],
    [NEW, []],
  ])("%i gives %j", (scheduleRelationship, news) => {
    expect(newsOf({ trip: { tripId: "t1", scheduleRelationship }, stopTimeUpdate })).toEqual(news);
  });

  test("a vehicle silent for over three minutes loses its delays, but not its skips or cancellation", () => {
    const timestamp = at("08:01:59") / 1000;
    const trip = { tripId: "t1" };
    const skipping = [stopTimeUpdate[0], { stopId: "C", scheduleRelationship: SKIPPED }];
    expect(newsOf({ trip, stopTimeUpdate, timestamp: timestamp + 1 })).toHaveLength(1);
    expect(newsOf({ trip, stopTimeUpdate, timestamp })).toEqual([]);
    expect(newsOf({ trip, stopTimeUpdate: skipping, timestamp })).toEqual(["t1 06-18: ? ? x ? ?"]);
    expect(newsOf({ trip: { ...trip, scheduleRelationship: CANCELED }, timestamp })).toEqual([
      "t1 06-18: cancelled",
    ]);
  });
});

describe("which run an update is of", () => {
  test.each([
    ["the date that it gives", { tripId: "t1", startDate: "20260625" }, "08:05", "t1 06-25"],
    ["no run on that date", { tripId: "sunday", startDate: "20260620" }, "08:05", undefined],
    ["a date that is none", { tripId: "t1", startDate: "20261340" }, "08:05", undefined],
    [
      "empty fields",
      { tripId: "t1", routeId: "", startDate: "", startTime: "" },
      "08:05",
      "t1 06-18",
    ],
    ["an unknown trip", { tripId: "nonesuch" }, "08:05", undefined],
    ["another route's trip of that id", { tripId: "t1", routeId: "2" }, "08:05", undefined],
    [
      "another start's trip of that id",
      { tripId: "t1", startTime: "08:30:00" },
      "08:05",
      undefined,
    ],
    [
      "a start that is its first arrival",
      { tripId: "evening", startTime: "21:55:00" },
      "21:50",
      "evening 06-18",
    ],
    [
      "a start by the clock, with no date",
      { tripId: "night", startTime: "00:20:00" },
      "00:25",
      "night 06-17",
    ],
    [
      "a frequency trip, by no start of its own",
      { tripId: "shuttle", startTime: "08:15:00" },
      "08:05",
      undefined,
    ],
    ["yesterday's, past midnight", { tripId: "night" }, "00:25", "night 06-17"],
    [
      "the same by its service day",
      { tripId: "night", startDate: "20260617", startTime: "24:20:00" },
      "00:25",
      "night 06-17",
    ],
    [
      "the same by the calendar",
      { tripId: "night", startDate: "20260618", startTime: "00:20:00" },
      "00:25",
      "night 06-17",
    ],
    ["tomorrow's, just before midnight", { tripId: "dawn" }, "23:55", "dawn 06-19"],
    ["tonight's, though last night's is nearer", { tripId: "evening" }, "06:00", "evening 06-18"],
    ["this morning's, though tomorrow's is nearer", { tripId: "t1" }, "22:00", "t1 06-18"],
    [
      "a frequency trip, by its start",
      { tripId: "shuttle", startTime: "8:20:00", startDate: "20260618" },
      "08:05",
      "30000 shuttle 06-18",
    ],
    [
      "a frequency trip with no start",
      { tripId: "shuttle", startDate: "20260618" },
      "08:02",
      undefined,
    ],
    ["a frequency trip with no start or date", { tripId: "shuttle" }, "08:02", undefined],
    [
      "the nearest, for one that keeps only an interval",
      { tripId: "shuttle", startTime: "08:23:10", scheduleRelationship: UNSCHEDULED },
      "08:05",
      "30000 shuttle 06-18",
    ],
    [
      "no id, but route, direction and start",
      { routeId: "1", directionId: 1, startTime: "08:00:00", startDate: "20260618" },
      "08:05",
      "back 06-18",
    ],
    [
      "no id, and an absent direction",
      { routeId: "1", startTime: "08:00:00", startDate: "20260618" },
      "08:05",
      undefined,
    ],
    [
      "no id, and two trips that fit",
      { routeId: "5", directionId: 0, startTime: "08:00:00", startDate: "20260618" },
      "08:05",
      undefined,
    ],
  ])("%s", (_, trip, now, run) => {
    expect(newsOf({ trip, delay: 60 }, at(now))[0]?.split(":")[0]).toBe(run);
  });
});

test("of two messages on one trip, the newer is believed", () => {
  const messages = [at("08:04"), at("08:05"), at("08:03")].map((createdAt, delay) =>
    decodeLiveMessage(
      encodeMessage(createdAt, [{ tripUpdate: { trip: { tripId: "back" }, delay } }]),
    ),
  );
  expect(describeTrips(freshTrips(editionNews(loaded, messages), at("08:05")))).toEqual([
    "back 06-18: 1 1",
  ]);
});

test("a damaged message is refused or gives sound news, and never breaks a search", () => {
  const now = at("08:05");
  const trip = { tripId: "t1", routeId: "1", startDate: "20260618", startTime: "08:00:00" };
  const sound = encodeMessage(now, [
    {
      tripUpdate: {
        trip,
        timestamp: now / 1000,
        stopTimeUpdate: [late(60, { stopSequence: 2 }), { stopId: "D", arrival: time("08:33") }],
      },
    },
    {
      alert: {
        informedEntity: [{ trip }],
        activePeriod: [{ start: 1 }],
        headerText: { translation: [{ text: "運休", language: "ja" }] },
      },
    },
  ]);
  const [pattern] = loaded.edition.patterns;
  const ride = {
    edition: loaded.edition,
    pattern,
    trip: 0,
    serviceDay: 0,
    board: 0,
    alight: 1,
    depart: now,
    arrive: now,
  };
  const damage = fc.array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), { maxLength: 4 });
  const property = fc.property(damage, (changes) => {
    const bytes = Buffer.from(sound);
    for (const [index, byte] of changes) bytes[index] = byte;
    let message;
    try {
      message = decodeLiveMessage(bytes);
    } catch {
      fc.pre(false);
    }
    const news = editionNews(loaded, [message]);
    expect(news.alertsFor(ride).length).toBeLessThan(2);
    for (const line of describeTrips(freshTrips(news, now)))
      expect(line).toMatch(/: (cancelled|[-\d/?x ]+)$/);
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});
