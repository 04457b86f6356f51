import { readdirSync } from "node:fs";
import { formatInstant, MINUTE_MS, parseDay, startOfDay, straightMetres } from "@sorosoro/contract";
import { afterAll, beforeAll, expect, test } from "vitest";
import { realDataPath } from "../../../test/realData";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { Call } from "../../feeds/edition";
import { importFeed } from "../../feeds/importFeed";
import { loadEditions } from "../../feeds/loadEditions";
import { servicesOf } from "../../feeds/serviceDays";

/** A weekday on which each feed runs, and its prefecture. */
const FEEDS = {
  akita: ["2026-02-05", 5],
  "fukui-keifuku": ["2026-06-18", 18],
  "kanazawa-flatbus": ["2026-06-18", 17],
  "kumabus-later-edition": ["2026-09-10", 43],
  "kumamoto-dentetsubus": ["2026-06-18", 43],
  "kumamoto-kumabus": ["2026-06-18", 43],
  "kumamoto-railway": ["2026-06-18", 43],
  "kumamoto-sankobus": ["2026-06-18", 43],
  "kumamoto-toshibus": ["2026-06-18", 43],
  "kumamoto-tram": ["2026-06-18", 43],
  "muroran-donanbus": ["2020-06-18", 1],
  nakatsugawa: ["2021-02-04", 21],
  shimada: ["2016-01-21", 22],
  "tokyo-toei-bus": ["2026-12-03", 13],
  "tokyo-toei-train": ["2026-12-03", 13],
  "toyama-maidohaya": ["2026-02-05", 16],
  "toyota-oiden": ["2021-02-04", 23],
};

const { database, drop } = await createTestDatabase();
let editions, server;

beforeAll(async () => {
  const folder = realDataPath("data/gtfs");
  for (const file of readdirSync(folder)) await importFeed(database, `${folder}/${file}`);
  editions = new Map(
    (await loadEditions(database)).map(({ feedId, edition }) => [feedId, edition]),
  );
  server = await startTestServer(database);
});

afterAll(async () => {
  await server?.stop();
  await drop();
});

/** For each pattern that runs in the daytime, a search from its first stop to its furthest. */
function searchesAlong(edition, date) {
  const day = parseDay(date);
  const { running } = servicesOf(edition, day);
  return edition.patterns.flatMap((pattern) => {
    const start = pattern.starts.find(
      (seconds, trip) => running[pattern.services[trip]] && seconds > 8 * 3600,
    );
    const [origin, ...others] = Array.from(pattern.poles, (pole) => edition.poles[pole]);
    const [destination] = others.toSorted(
      (a, b) => straightMetres(origin, b) - straightMetres(origin, a),
    );
    if (!start || !(pattern.calls[0] & Call.boards)) return [];
    return {
      origin,
      destination,
      departAt: formatInstant(startOfDay(day) + start * 1000 - 10 * MINUTE_MS),
    };
  });
}

async function optionsOf({ origin, destination, departAt }) {
  const point = ({ lat, lon }) => ({ lat, lon });
  const response = await postJson(`${server.url}/routes`, {
    origin: point(origin),
    destination: point(destination),
    departAt,
  });
  expect(response.status).toBe(200);
  return (await response.json()).options.map(({ legs }) =>
    legs.filter(({ mode }) => mode !== "walk"),
  );
}

const feedOf = ({ rideId }) => Object.keys(FEEDS).find((feedId) => rideId.includes(`"${feedId}"`));

test("/sources credits every feed, under its prefecture", async () => {
  const { sources } = await (await fetch(`${server.url}/sources`)).json();
  expect(
    Object.fromEntries(sources.map(({ id, prefecture }) => [id, [expect.any(String), prefecture]])),
  ).toEqual(FEEDS);
});

test.each(Object.keys(FEEDS))("%s answers a search on one of its own dates", async (feedId) => {
  // The later edition covers every day of the earlier one, and answers for it.
  const inUse = feedId === "kumamoto-kumabus" ? "kumabus-later-edition" : feedId;
  const ridden = new Set();
  for (const search of searchesAlong(editions.get(feedId), FEEDS[feedId][0])) {
    for (const ride of (await optionsOf(search)).flat()) ridden.add(feedOf(ride));
    if (ridden.has(inUse)) break;
  }
  expect(ridden).toContain(inUse);
});

test("two editions of Kumamoto Bus under two names give no double rows", async () => {
  const searches = searchesAlong(editions.get("kumamoto-kumabus"), "2026-06-18");
  const ridden = new Set();
  for (const search of searches) {
    const options = await optionsOf(search);
    const rows = options.map((rides) =>
      rides
        .map((ride) => [
          ride.operatorName,
          ride.lineName,
          ride.headsign,
          ride.fromName,
          ride.depart,
          ride.arrive,
        ])
        .join(),
    );
    expect(rows).toEqual([...new Set(rows)]);
    for (const ride of options.flat()) ridden.add(feedOf(ride));
  }
  expect(searches.length).toBeGreaterThan(50);
  expect([...ridden].filter((feedId) => feedId.includes("kumabus"))).toHaveLength(1);
});
