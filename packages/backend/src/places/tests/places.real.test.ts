import { readFileSync } from "node:fs";
import { straightMetres } from "@sorosoro/contract";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, expect, it } from "vitest";
import { realDataPath } from "../../../test/realData";
import { importCityFeeds, samplePlaces } from "../../../test/realPlaces";
import { createTestDatabase } from "../../../test/testDatabase";
import { startTestServer } from "../../../test/testServer";
import { importStreets } from "../../walking/importStreets";
import { importAddresses } from "../lists/importAddresses";
import { importStations } from "../lists/importStations";

const CASES = parse(readFileSync(realDataPath("cases", "places.tsv")), {
  columns: true,
  delimiter: "\t",
});

let database, drop, server, sample;

beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
  await importCityFeeds(database, realDataPath("data"));
  await importStreets(database, realDataPath("data", "streets", "kumamoto.osm.pbf"));
  await importStations(database, realDataPath("data", "places"));
  await importAddresses(database, realDataPath("data", "places"));
  sample = await samplePlaces(database, realDataPath("data"), 1000, 6);
  server = await startTestServer(database);
});

afterAll(async () => {
  await server?.stop();
  await drop();
});

async function search(q) {
  const response = await fetch(`${server.url}/places?${new URLSearchParams({ q })}`);
  return (await response.json()).places;
}

it.each(CASES)(
  "finds $query among the first $in_top",
  async ({ query, kind, lat, lon, within_m, in_top }) => {
    const first = (await search(query)).slice(0, Number(in_top));
    const metres = first
      .filter((place) => kind === "any" || place.kind === kind)
      .map((place) => straightMetres(place, { lat: Number(lat), lon: Number(lon) }));
    expect(Math.min(...metres)).toBeLessThanOrEqual(Number(within_m));
    expect(first.filter(({ municipality }) => !municipality?.en)).toEqual([]);
  },
);

it.each(["name", "reading", "romaji"])(
  "has 99 in 100 stations, stops and towns in the top five by %s",
  async (way) => {
    const missed = [];
    for (const [index, place] of sample.entries()) {
      const words = place.queries[way];
      const query = (index % 2 === 0 ? words : words.toReversed()).join(" ");
      const first = (await search(query)).slice(0, 5);
      const reach = place.kind === "address" ? 1 : 400;
      if (!first.some((one) => one.kind === place.kind && straightMetres(one, place) <= reach))
        missed.push(query);
    }
    expect(sample).toHaveLength(1000);
    expect(missed.length, missed.join("\n")).toBeLessThanOrEqual(10);
  },
);
