import { readFileSync } from "node:fs";
import { formatInstant, MINUTE_MS, straightMetres } from "@sorosoro/contract";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import bindings from "gtfs-realtime-bindings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startPublisher } from "../../../test/publisher";
import { realDataPath } from "../../../test/realData";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";
import { loadEditions } from "../../feeds/loadEditions";
import { tripId } from "../../feeds/tripDetails";
import { saveFeedSource } from "../../sources/repository";
import { findTrip } from "../findTrip";
import { liveCalls } from "../liveCalls";
import { decodeLiveMessage } from "../liveMessage";
import { at } from "./liveFixture";

const ZIP = realDataPath("data/realtime/ryobi-2024-11.zip");
const recorded = (name) => readFileSync(realDataPath(`data/realtime/ryobi-${name}.bin`));
const raw = bindings.transit_realtime.FeedMessage.decode(recorded("trip-updates"));
const updates = raw.entity.map(({ tripUpdate }) => tripUpdate);
const NOW = Number(raw.header.timestamp) * 1000;

const tables = unzipSync(readFileSync(ZIP));
const rows = (name) => parse(Buffer.from(tables[name]), { columns: true, bom: true });
const stops = new Map(
  rows("stops.txt").map((stop) => [
    stop.stop_id,
    { lat: Number(stop.stop_lat), lon: Number(stop.stop_lon) },
  ]),
);
const stopTimes = rows("stop_times.txt");

const { database, drop } = await createTestDatabase();
const publisher = await startPublisher();
let server;

beforeAll(async () => {
  await importFeed(database, ZIP, { feedId: "ryobi" });
  const names = ["trip-updates", "vehicle-positions"];
  for (const name of names) publisher.files.set(`/${name}`, recorded(name));
  await saveFeedSource(database, "ryobi", {
    ownLiveUrls: names.map((name) => `${publisher.url}/${name}`),
  });
  server = await startTestServer(database, { now: () => NOW });
});

afterAll(async () => {
  await server?.stop();
  await Promise.all([publisher.stop(), drop()]);
});

const post = async (path, body) => (await postJson(server.url + path, body)).json();

/** A trip's calls, from the raw tables and the raw message alone. */
function rawCalls({ trip, stopTimeUpdate }) {
  return stopTimes
    .filter((row) => row.trip_id === trip.tripId)
    .map((row) => ({
      point: stops.get(row.stop_id),
      arrives: at(row.arrival_time, "2024-11-19"),
      departs: at(row.departure_time, "2024-11-19"),
      ...stopTimeUpdate.find(({ stopSequence }) => stopSequence === Number(row.stop_sequence)),
    }));
}

/** The leg of this trip that a search from its first stop to its furthest offers. */
async function offeredLeg(update) {
  const [first, ...others] = rawCalls(update);
  const away = ({ point }) => straightMetres(first.point, point);
  const [furthest] = others.toSorted((a, b) => away(b) - away(a));
  const departAt = formatInstant(first.departs - 10 * MINUTE_MS);
  const { options } = await post("/routes", {
    origin: first.point,
    destination: furthest.point,
    departAt,
  });
  return options
    .flatMap(({ legs }) => legs)
    .find(({ rideId }) => rideId?.includes(update.trip.tripId));
}

test("all 30 trip updates match, and every delay is the message's own", async () => {
  const [loaded] = await loadEditions(database);
  const matched = decodeLiveMessage(recorded("trip-updates")).tripUpdates.map((update) => {
    const run = findTrip(loaded, update.trip, NOW);
    return [tripId(run.pattern, run.trip), liveCalls(run, update)];
  });
  expect(matched).toHaveLength(30);
  expect(matched).toEqual(
    updates.map((update) => [
      update.trip.tripId,
      rawCalls(update).map(({ arrival, departure }) => ({
        arrivalDelay: arrival.delay,
        departureDelay: departure.delay,
      })),
    ]),
  );
});

test("searches and tracked trips show them, but for one bus that had been silent for 217 s", async () => {
  await expect.poll(() => offeredLeg(updates[0]), { timeout: 20_000 }).toHaveProperty("live");
  const silences = [];
  for (const update of updates) {
    const leg = await offeredLeg(update);
    expect(leg, update.trip.tripId).toBeDefined();
    const { rideId, depart, arrive, live } = leg;
    const { rides } = await post("/trip-status", { rideIds: [rideId] });
    expect(rides).toEqual([{ rideId, status: "running", depart, arrive, live }]);
    if (!live) {
      silences.push(NOW / 1000 - Number(update.timestamp));
      continue;
    }
    const callAt = (end, field, time) =>
      rawCalls(update).find(
        (call) => straightMetres(call.point, end) < 1 && call[field] === Date.parse(time),
      );
    const board = callAt(leg.from, "departs", live.scheduledDepart);
    const alight = callAt(leg.to, "arrives", live.scheduledArrive);
    expect([live.depart, depart, arrive]).toEqual(
      [
        board.departs + board.departure.delay * 1000,
        board.departs + Math.min(board.departure.delay, 0) * 1000,
        alight.arrives + Math.max(alight.arrival.delay, 0) * 1000,
      ].map(formatInstant),
    );
  }
  expect(silences).toEqual([217]);
});
