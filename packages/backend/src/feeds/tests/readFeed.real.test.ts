import { readFileSync } from "node:fs";
import { parseDay, straightMetres } from "@sorosoro/contract";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { realDataPath } from "../../../test/realData";
import { remember } from "../../core/remember";
import { readFeed } from "../readFeed";
import { rideFare } from "../rideFare";
import { rideShape } from "../rideShape";
import { servicesOf } from "../serviceDays";
import { tripIds } from "../tripDetails";

const pathOf = (feed) => realDataPath("data", "gtfs", `${feed}.zip`);
const contents = new Map();
const contentOf = (feed) => remember(contents, feed, () => readFeed(pathOf(feed)));

function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) remember(groups, keyOf(row), () => []).push(row);
  return groups;
}

/** A feed's trips and fares straight from its rows, with none of the importer's reading. */
function readRaw(feed) {
  const files = unzipSync(readFileSync(pathOf(feed)));
  const table = (name) => parse(Buffer.from(files[`${name}.txt`]), { bom: true, columns: true });
  const stops = new Map(table("stops").map((stop) => [stop.stop_id, stop]));
  const prices = new Map(
    table("fare_attributes").map((fare) => [fare.fare_id, Number(fare.price)]),
  );
  const rules = groupBy(table("fare_rules"), (rule) => rule.route_id);
  const calls = groupBy(table("stop_times"), (call) => call.trip_id);
  return {
    stops,
    trips: table("trips").map((trip) => ({
      ...trip,
      calls: calls.get(trip.trip_id).sort((a, b) => a.stop_sequence - b.stop_sequence),
    })),
    fare(trip, board, alight) {
      const [origin, destination] = [board, alight].map(
        (call) => stops.get(trip.calls[call].stop_id).zone_id,
      );
      const fitting = [...(rules.get(trip.route_id) ?? []), ...(rules.get("") ?? [])]
        .filter((rule) => ["", origin].includes(rule.origin_id))
        .filter((rule) => ["", destination].includes(rule.destination_id));
      const [price, ...others] = new Set(fitting.map((rule) => prices.get(rule.fare_id)));
      return others.length === 0 ? price : undefined;
    },
  };
}

const seconds = (time) => time && time.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);

test.each([
  ["tokyo-toei-bus", 1],
  ["tokyo-toei-train", 0.99],
  ["kumamoto-sankobus", 0.95],
  ["kumamoto-toshibus", 0.9],
  ["kumamoto-dentetsubus", 1],
  ["kumamoto-kumabus", 1],
  ["kumamoto-railway", 1],
  ["kumamoto-tram", 1],
])(
  "%s agrees with its raw tables on every call, and on the fares of 1,000 rides",
  async (feed, pricedShare) => {
    const { edition, omissions } = await contentOf(feed);
    expect(omissions.badRows.count).toBe(0);
    const raw = readRaw(feed);
    const found = new Map(
      edition.patterns.flatMap((pattern) =>
        tripIds(pattern).map((id, index) => [id, { pattern, index }]),
      ),
    );
    expect(found.size).toBe(raw.trips.length);

    const misread = raw.trips.filter(({ trip_id, calls }) => {
      const { pattern, index } = found.get(trip_id);
      const timeAt = (times, call) =>
        pattern.starts[index] + times[pattern.timings[index] * calls.length + call];
      return calls.some(({ stop_id, arrival_time, departure_time }, call) => {
        const { lat, lon } = edition.poles[pattern.poles[call]];
        const stop = raw.stops.get(stop_id);
        if (lat !== Number(stop.stop_lat) || lon !== Number(stop.stop_lon)) return true;
        if (!arrival_time) return false;
        if (call > 0 && timeAt(pattern.arrivals, call) !== seconds(arrival_time)) return true;
        return (
          call < calls.length - 1 && timeAt(pattern.departures, call) !== seconds(departure_time)
        );
      });
    });
    expect(misread.map(({ trip_id }) => trip_id)).toEqual([]);

    // By route first, or Tokyo's few lines that charge by distance would hardly be drawn.
    const routes = [...groupBy(raw.trips, (trip) => trip.route_id).values()];
    const dice = fc.noBias(fc.array(fc.nat(), { minLength: 4, maxLength: 4 }));
    const fares = fc.sample(dice, { seed: 8, numRuns: 1000 }).map(([route, nth, from, hops]) => {
      const trips = routes[route % routes.length];
      const trip = trips[nth % trips.length];
      const board = from % (trip.calls.length - 1);
      const alight = board + 1 + (hops % (trip.calls.length - 1 - board));
      const fare = rideFare(edition, found.get(trip.trip_id).pattern, board, alight);
      expect(fare, `${trip.trip_id} from ${board} to ${alight}`).toBe(
        raw.fare(trip, board, alight),
      );
      return fare;
    });
    expect(fares.filter(Boolean).length).toBeGreaterThanOrEqual(pricedShare * fares.length);
  },
);

describe("Toei Bus", () => {
  test("runs Sunday's service, unconfirmed, on a holiday that it doesn't list yet", async () => {
    const { edition } = await contentOf("tokyo-toei-bus");
    const on = (date) => servicesOf(edition, parseDay(date));
    expect(on("2027-02-11")).toEqual({ ...on("2027-02-14"), holidayUnconfirmed: true });
    expect(on("2027-02-11").running).not.toEqual(on("2027-02-04").running);
    expect(on("2027-01-11").holidayUnconfirmed).toBe(false);
  });

  test("has a shape for nearly every hop that is not much longer than the straight line", async () => {
    const { edition } = await contentOf("tokyo-toei-bus");
    const isPlausible = edition.patterns.flatMap((pattern) =>
      Array.from(pattern.poles.subarray(1), (_, call) => {
        const path = rideShape(edition, pattern, call, call + 1);
        const metres = path
          .slice(1)
          .reduce((sum, point, at) => sum + straightMetres(path[at], point), 0);
        return path.length > 2 && metres < 2 * straightMetres(path[0], path.at(-1)) + 500;
      }),
    );
    expect(isPlausible.filter(Boolean).length / isPlausible.length).toBeGreaterThan(0.97);
  });
});

test.each([
  ["tokyo-toei-bus", "都01"],
  ["kumamoto-toshibus", "O2-0"],
])("%s has a line named %s, and none with a long name", async (feed, name) => {
  const names = (await contentOf(feed)).edition.lines.map((line) => line.names.ja);
  expect(names).toContain(name);
  expect(names.filter(({ length }) => length > 10)).toEqual([]);
});
