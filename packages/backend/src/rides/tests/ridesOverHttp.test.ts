import { ridesReplySchema, stopTimetableSchema, tripStatusReplySchema } from "@sorosoro/contract";
import { afterAll, beforeAll, expect, test } from "vitest";
import { writeFeed } from "../../../test/feedFiles";
import { along, at, clock, poleAt, ridesOf } from "../../../test/sketchedTown";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { decodePolyline } from "../../core/polyline";
import { importFeed } from "../../feeds/importFeed";

let store;
let server;
let rideIds;
const post = async (path, body) => (await postJson(`${server.url}${path}`, body)).json();

beforeAll(async () => {
  store = await createTestDatabase();
  const stops = {
    ...along({ A: 0, B: 3000, C: 6000, Y: -4000 }),
    across: poleAt(20, { stop_name: "A" }),
  };
  const trips = [
    "1: A 08:10, B 08:20, C 08:30",
    "1: A 08:20, B 08:40, C 08:59",
    "2: A 08:15, B 08:25",
    "1: A 24:05, B 24:15, C 24:25",
    "1 service_id=sunday: A 09:00, B 09:10, C 09:20",
    "3: across 08:12, Y 08:30",
  ];
  await importFeed(store.database, writeFeed({ stops, trips }));
  await importFeed(
    store.database,
    writeFeed({ operator: "急行バス", stops, trips: ["X: A 08:30, C 08:45"] }),
  );
  server = await startTestServer(store.database, {
    now: () => Date.parse("2026-06-18T08:00+09:00"),
  });

  const ends = { origin: { lat: at(0)[0], lon: 135 }, destination: { lat: at(6000)[0], lon: 135 } };
  const firstRideOf = ({ options }) => ridesOf(options[0])[0].rideId;
  rideIds = [
    firstRideOf(await post("/routes", ends)),
    firstRideOf(await post("/routes", { ...ends, lastBus: true })),
  ];
});

afterAll(async () => {
  await server.stop();
  await store.drop();
});

test("POST /rides gives a ride's stops and shape, and what to take if it is missed", async () => {
  const { rides } = ridesReplySchema.parse(await post("/rides", { rideIds: [...rideIds, "gone"] }));
  const [morning, last] = rides;
  expect(rides).toHaveLength(2);
  expect(morning.stops.map(({ names, time }) => `${names.ja} ${clock(time)}`)).toEqual([
    "A 08:10",
    "B 08:20",
    "C 08:30",
  ]);
  expect(decodePolyline(morning.shape).at(-1).lat).toBeCloseTo(at(6000)[0], 4);
  expect(morning.next).toMatchObject({
    lineNames: { ja: "X" },
    depart: "2026-06-18T08:30:00+09:00",
  });
  expect(last.next).toBeUndefined();
});

test("POST /trip-status answers for each ride in turn", async () => {
  const reply = await post("/trip-status", { rideIds: [rideIds[0], "[1]"] });
  expect(tripStatusReplySchema.parse(reply)).toMatchObject({
    serverTime: "2026-06-18T08:00:00+09:00",
    rides: [{ status: "running", depart: "2026-06-18T08:10:00+09:00" }, { status: "unknown" }],
  });
});

test("POST /stop-timetable gives the service day at that pole, for every operator that shares it", async () => {
  const { date, names, lines, departures } = stopTimetableSchema.parse(
    await post("/stop-timetable", { rideId: rideIds[1] }),
  );
  expect([date, names.ja]).toEqual(["2026-06-18", "A"]);
  expect(
    departures.map(({ depart, line, goesThere }) => [
      clock(depart),
      lines[line].lineNames.ja,
      goesThere,
    ]),
  ).toEqual([
    ["08:10", "1", true],
    ["08:15", "2", false],
    ["08:20", "1", true],
    ["08:30", "X", true],
    ["00:05", "1", true],
  ]);
});

test("POST /stop-timetable is a 404 for a ride that is not timetabled", async () => {
  const response = await postJson(`${server.url}/stop-timetable`, { rideId: "gone" });
  expect([response.status, (await response.json()).error.code]).toEqual([404, "unknown_ride"]);
});
