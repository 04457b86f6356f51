import { readdirSync } from "node:fs";
import { estimatedWalkMetres, straightMetres } from "@sorosoro/contract";
import { afterAll, beforeAll, expect, it } from "vitest";
import { readCases, realDataPath } from "../../../test/realData";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";
import { loadTimetable } from "../../timetable/loadTimetable";
import { importStreets } from "../importStreets";
import { lengthOf } from "./streetsDatabase";

const WALKS = readCases("walks-kumamoto.jsonl");
const { database, drop } = await createTestDatabase();
let timetable;
let server;

beforeAll(async () => {
  await importStreets(database, realDataPath("data/streets/kumamoto.osm.pbf"));
  for (const file of readdirSync(realDataPath("data/gtfs"))) {
    if (/^(kumamoto|toyama)-/.test(file))
      await importFeed(database, realDataPath("data/gtfs", file));
  }
  await importStreets(database, realDataPath("data/streets/toyama-station.osm.pbf"));
  timetable = await loadTimetable(database);
  server = await startTestServer(database);
});

afterAll(async () => {
  await server?.stop();
  await drop();
});

async function walkLegs(search) {
  const { options } = await (await postJson(`${server.url}/routes`, search)).json();
  return options.flatMap(({ legs }) => legs).filter(({ mode }) => mode === "walk");
}

it("measures nine in ten of Kumamoto's walks to within 10% and 30 m", () => {
  const close = WALKS.filter(({ from, to, streetM }) => {
    const { metres, alongStreets } = timetable.walking.between(from, to, 10_000);
    expect(alongStreets).toBe(true);
    return Math.abs(metres - streetM) <= 0.1 * streetM + 30;
  });
  expect(close.length).toBeGreaterThanOrEqual(0.9 * WALKS.length);
});

it("finds each of those poles nearby just when that walk is 800 m or less", () => {
  const { walking, poles } = timetable;
  for (const { from, to } of WALKS) {
    const found = walking
      .polesNear(from, 800)
      .walks.find(({ pole }) => straightMetres(poles[pole], to) < 0.1);
    expect(found?.metres, to.name).toBe(walking.between(from, to, 800)?.metres);
  }
});

it("gives a change the same length both ways", () => {
  const { walking, poles } = timetable;
  const changes = poles.map((_, pole) => walking.polesNearPole(pole, 500));
  const oneWay = changes.flatMap((walks, from) =>
    walks.filter(
      ({ pole, metres }) => changes[pole].find((back) => back.pole === from)?.metres !== metres,
    ),
  );
  expect(oneWay).toEqual([]);
});

it("gives Kumamoto's journeys walks that are as long as their paths", async () => {
  const legs = [];
  for (const { request } of readCases("journeys-kumamoto.jsonl"))
    legs.push(...(await walkLegs(request)));
  for (const { from, to, distanceM, alongStreets, path } of legs) {
    const expected = alongStreets ? lengthOf(path) : estimatedWalkMetres(from, to);
    expect(Math.abs(distanceM - expected)).toBeLessThan(0.02 * expected + 3);
    expect(distanceM).toBeLessThanOrEqual(800);
  }
  expect(legs.filter((leg) => leg.alongStreets).length).toBeGreaterThan(0.98 * legs.length);
});

it("follows the streets of an unfiltered extract that was added later", async () => {
  const legs = await walkLegs({
    origin: { lat: 36.7, lon: 137.213 },
    destination: { lat: 36.684, lon: 137.222 },
    departAt: "2026-01-15T10:00:00+09:00",
  });
  expect(new Set(legs.map(({ alongStreets }) => alongStreets))).toEqual(new Set([true]));
});

it.each([
  ["熊本赤十字病院", { lat: 32.8055, lon: 130.7627 }],
  ["熊本市役所", { lat: 32.8031, lon: 130.7079 }],
  ["Kumamoto Castle", { lat: 32.8062, lon: 130.7058 }],
  ["熊本空港", { lat: 32.8347, lon: 130.8596 }],
  ["富山県美術館", { lat: 36.7107, lon: 137.2101 }],
])("finds the landmark %s", async (query, point) => {
  const { places } = await (await fetch(`${server.url}/places?q=${query}`)).json();
  const landmarks = places.slice(0, 5).filter(({ kind }) => kind === "address");
  expect(Math.min(...landmarks.map((place) => straightMetres(place, point)))).toBeLessThan(300);
});
