import { truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { feedFiles, writeFeed, writeFiles, zipOf } from "../../../test/feedFiles";
import { readFeed } from "../readFeed";
import { tripsOf } from "./editionText";

const SOUND = ["1: A 08:00, B 08:10", "1: A 09:00, B 09:10"];
const FILES = feedFiles({ trips: SOUND });

describe("a bad row costs only its own trip", () => {
  test.each([
    [
      "1: A 8時, B 10:10",
      {},
      'stop_times.txt line 6: arrival_time "8時" is not a time such as 08:05:00',
    ],
    ["1: A 10:00, B 09:50", {}, "stop_times.txt line 7: the trip's times go backwards"],
    ["1: A 10:00, B", {}, "stop_times.txt line 7: a trip's last stop needs a time"],
    [
      "1: A 10:00, Z 10:10",
      { files: { "stops.txt": FILES["stops.txt"] } },
      'stop_times.txt line 7: stop_id "Z" is not in stops.txt',
    ],
    [
      "1: A 10:00, B 10:10 stop_sequence=1",
      {},
      "stop_times.txt line 7: stop_sequence 1 is used twice in its trip",
    ],
    [
      "1: A 10:00 pickup_type=9, B 10:10",
      {},
      'stop_times.txt line 6: pickup_type "9" is not a whole number from 0 to 3',
    ],
    ["1: A 10:00", {}, 'trips.txt line 4: trip "t3" has fewer than two rows in stop_times.txt'],
    [
      "1 service_id=never: A 10:00, B 10:10",
      {},
      'trips.txt line 4: service_id "never" is not in calendar.txt',
    ],
    [
      "2: A 10:00, B 10:10",
      { lines: { 2: { route_type: 99 } } },
      "routes.txt line 2: route_type 99 is not a known kind of transport",
    ],
    [
      "1: A 10:00, C 10:10",
      { stops: { C: [135, 35] } },
      'stops.txt line 2: stop_lat "135" is not a latitude',
    ],
    [
      "1: A 10:00, C 10:10",
      { stops: { C: [0, 0] } },
      "stops.txt line 2: stop_lat and stop_lon are both 0",
    ],
  ])("%s %j", async (trip, sketch, example) => {
    const { edition, omissions } = await readFeed(
      writeFeed({ ...sketch, trips: [...SOUND, trip] }),
    );
    expect(tripsOf(edition)).toEqual(SOUND);
    expect(omissions).toEqual({
      badRows: { count: 1, examples: [example] },
      lostTrips: 1,
      leftOutTrips: 0,
    });
  });

  test.each([
    ["C,Hall,East,35,135", "stops.txt line 5: the row has more fields than the header"],
    ["C,Elsewhere,36,136", 'stops.txt line 5: stop_id "C" is used twice'],
  ])("%s", async (row, example) => {
    const files = feedFiles({ trips: [...SOUND, "1: A 10:00, C 10:10"] });
    const { edition, omissions } = await readFeed(
      writeFiles({ ...files, "stops.txt": files["stops.txt"] + row }),
    );
    expect(tripsOf(edition)).toEqual(SOUND);
    expect(omissions.badRows.examples).toEqual([expect.stringContaining(example)]);
  });
});

test("dates for a misspelt service are counted, since a holiday would pass unnoticed", async () => {
  const files = { "calendar_dates.txt": "service_id,date,exception_type\nDaily,20260504,2" };
  const { omissions } = await readFeed(writeFeed({ trips: SOUND, files }));
  expect(omissions.badRows.examples).toEqual([
    'calendar_dates.txt line 2: service_id "Daily" is not in calendar.txt, and no trip has it',
  ]);
});

describe("a bad file is refused with its name, line and cause", () => {
  const edited = (name, from, to) => ({ [name]: FILES[name].replaceAll(from, to) });

  test.each([
    [{ "stops.txt": undefined }, "stops.txt is missing"],
    [{ "stop_times.txt": undefined }, "stop_times.txt is missing"],
    [{ "calendar.txt": undefined }, "calendar.txt and calendar_dates.txt are both missing"],
    [{ "routes.txt": "" }, "routes.txt is empty"],
    [{ "trips.txt": "route_id,service_id,trip_id\n" }, "trips.txt has no trips"],
    [{ "stops.txt": Buffer.from([0x8f, 0x61]) }, "stops.txt is not UTF-8 text"],
    [edited("stops.txt", "stop_lat", "lat"), "stops.txt line 1: the header has no stop_lat column"],
    [edited("stops.txt", "stop_lon", "stop_lat"), 'stops.txt line 1: two columns are "stop_lat"'],
    [edited("stops.txt", ",", ";"), "with commas between them"],
    [
      { "feed_info.txt": "提供情報\nfeed_publisher_name\n市" },
      "the first row must name the columns",
    ],
    [edited("stops.txt", "B,B", 'B,"B'), "stops.txt line 3: a quote is never closed"],
    [
      edited("agency.txt", "Asia/Tokyo", "Asia/Hanoi"),
      'agency.txt line 2: agency_timezone is "Asia/Hanoi"',
    ],
    [
      edited("calendar.txt", "20200101", "4/1/2026"),
      'calendar.txt line 2: start_date "4/1/2026" is not a date such as 20260401 (bad rows spoil 2 of 2 trips)',
    ],
    [
      { "calendar_dates.txt": "service_id,date,exception_type\ndaily,20260230,2" },
      'calendar_dates.txt line 2: date "20260230" is not a date',
    ],
    [
      { "feed_info.txt": "feed_publisher_name,feed_end_date\n市,soon" },
      'feed_info.txt line 2: feed_end_date "soon"',
    ],
    [
      { "feed_info.txt": "feed_publisher_name,feed_end_date\n市,20190331" },
      "feed_info.txt leave out every day",
    ],
  ])("case %$", async (files, message) => {
    await expect(readFeed(writeFiles({ ...FILES, ...files }))).rejects.toThrow(message);
  });

  test("stop_times.txt that lacks the end of a long timetable", async () => {
    const files = feedFiles({ trips: Array(40).fill(SOUND[0]) });
    const cut = files["stop_times.txt"].split("\n").slice(0, 61).join("\n");
    await expect(readFeed(writeFiles({ ...files, "stop_times.txt": cut }))).rejects.toThrow(
      'trips.txt line 32: trip "t31" has fewer than two rows in stop_times.txt (bad rows spoil 10 of 40 trips)',
    );
  });
});

describe("a bad zip is refused", () => {
  const stored = Object.entries(FILES).map(([name, text]) => [name, Buffer.from(text)]);
  const altered = Buffer.from(zipSync(Object.fromEntries(stored), { level: 0 }));
  altered.write("09:11:00,09:11", altered.indexOf("09:10"));
  const inFolder = (folder) => stored.map(([name, bytes]) => [`${folder}/${name}`, bytes]);

  test.each([
    ["empty", "", "this is not a zip file"],
    ["a web page", "<html>Not found</html>", "this is not a zip file"],
    ["cut short", zipOf(FILES).subarray(0, 500), "damaged or cut short"],
    ["with a digit changed", altered, `"stop_times.txt" can't be unzipped: its checksum is wrong`],
    [
      "with two feeds",
      zipOf(Object.fromEntries([...inFolder("a"), ...inFolder("b")])),
      'feeds in both "a" and "b"',
    ],
  ])("%s", async (_, bytes, message) => {
    const path = writeFiles({});
    writeFileSync(path, bytes);
    await expect(readFeed(path)).rejects.toThrow(message);
  });
});

describe("a feed past a limit is refused", () => {
  test("by its size, before any of it is read", async () => {
    const folder = writeFiles(FILES, "huge");
    truncateSync(join(folder, "stop_times.txt"), 2 ** 30 + 1);
    await expect(readFeed(folder)).rejects.toThrow("past the limit of 1,024 MB of text");
  });

  test("by its rows", async () => {
    const folder = writeFiles({ ...FILES, "stops.txt": Buffer.alloc(10_000_002, "\n") }, "long");
    await expect(readFeed(folder)).rejects.toThrow(
      "stops.txt is past the limit of 10,000,000 rows",
    );
  });

  test("by a trip's stops", async () => {
    const trips = [`1: ${Array(1001).fill("A 08:00").join(", ")}`];
    await expect(readFeed(writeFeed({ trips }))).rejects.toThrow(
      "limit of 1,000 stops in one trip",
    );
  });

  test("by what frequencies.txt multiplies out to", async () => {
    const everySecond = { trip_id: "t1", start_time: "0:00", end_time: "70:00", headway_secs: 1 };
    const files = { "frequencies.txt": Array(4).fill(everySecond) };
    await expect(readFeed(writeFeed({ trips: SOUND, files }))).rejects.toThrow(
      "limit of 1,000,000 trips",
    );
  });
});
