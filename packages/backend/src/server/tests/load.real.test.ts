import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, formatInstant } from "@sorosoro/contract";
import { afterAll, beforeAll, expect, it } from "vitest";
import { readCases, realDataPath } from "../../../test/realData";
import { keepSearching, searchClient, searchesPerSecond } from "../../../test/searchLoad";
import { buildElsewhere, startServerProcess } from "../../../test/serverProcess";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";

const searches = readCases("journeys-tokyo.jsonl").map(({ request }) => request);

let built;
let store;
let server;

const load = (feed) => importFeed(store.database, realDataPath("data/gtfs", `${feed}.zip`));

async function heldMegabytes() {
  const { heapUsed, external } = await server.memory();
  return Math.round((heapUsed + external) / 1e5) / 10;
}

beforeAll(async () => {
  [built, store] = await Promise.all([buildElsewhere(), createTestDatabase()]);
  await load("tokyo-toei-bus");
  server = await startServerProcess(built.folder, {
    DATABASE_URL: store.url,
    RATE_LIMIT_PER_MIN: "1000000000",
    METRICS_PORT: "0",
  });
});
afterAll(async () => {
  await server.stop();
  await Promise.all([built.remove(), store.drop()]);
});

it("fails no search while Tokyo's trains are imported and loaded", async ({ annotate }) => {
  let reloading = true;
  const riders = keepSearching(
    server.url,
    8,
    (index) => reloading && searches[index % searches.length],
  );
  try {
    await load("tokyo-toei-train");
    await expect
      .poll(() => server.output().includes('"editions":2'), { timeout: 60_000 })
      .toBe(true);
  } finally {
    reloading = false;
  }
  const outcomes = await riders;
  await annotate(`${outcomes[200]} searches`);
  expect(Object.keys(outcomes)).toEqual(["200"]);
});

it.each(["br", "gzip"])("sends the densest rush-hour replies in 20 KB of %s", async (coding) => {
  const hubs = [
    { lat: 35.65905, lon: 139.70028 },
    { lat: 35.6812, lon: 139.7671 },
    { lat: 35.6549, lon: 139.7962 },
    { lat: 35.6966, lon: 139.8143 },
    { lat: 35.6973, lon: 139.8266 },
  ];
  const replies = [];
  for (const origin of hubs) {
    for (const destination of hubs) {
      const search = { origin, destination, departAt: "2026-12-03T07:30:00+09:00" };
      const reply = await postJson(`${server.url}/routes`, search, { "Accept-Encoding": coding });
      replies.push({ bytes: Number(reply.headers.get("Content-Length")), ...(await reply.json()) });
    }
  }
  expect(Math.max(...replies.map(({ options }) => options.length))).toBeGreaterThan(40);
  expect(Math.max(...replies.map(({ bytes }) => bytes))).toBeLessThanOrEqual(20_000);
});

it("holds its memory flat over 100,000 searches across a year of dates", async ({ annotate }) => {
  const held = [];
  for (let round = 0; round < 10; round++) {
    const outcomes = await keepSearching(server.url, 8, (index) => {
      const search = searches[index % searches.length];
      // Days differ in size, so the last round has the first one's dates, to compare like with like.
      const days = (round % 9) * 40 + Math.floor(index / 250);
      const departAt = formatInstant(Date.parse(search.departAt) + days * DAY_MS);
      const origin = { ...search.origin, lat: search.origin.lat + (round * 10_000 + index) / 1e8 };
      return index < 10_000 && { ...search, origin, departAt };
    });
    expect(outcomes).toEqual({ 200: 10_000 });
    held.push(await heldMegabytes());
  }
  await annotate(`MB after each 10,000: ${held.join(", ")}`);
  expect(held.at(-1)).toBeLessThan(held[0] + 5);
  expect(Math.max(...held)).toBeLessThan(held[0] * 1.25);
});

// Last, so that its capacity is that of a warm server.
it("stays up at five times its capacity, and recovers", async ({ annotate }) => {
  const capacity = await searchesPerSecond(server.url, searches, 2);
  const before = await heldMegabytes();
  const client = searchClient(server.url, 2000);
  const sent = [];
  // Riders don't wait for each other, so searches are sent by the clock and not as replies come.
  for (const start = performance.now(); sent.length < 5 * capacity * 3; await sleep(10)) {
    const due = (5 * capacity * Math.min(performance.now() - start, 3000)) / 1000;
    while (sent.length < due) sent.push(client.search(searches[sent.length % searches.length]));
  }
  const calm = performance.now();
  const outcomes = await Promise.all(sent);
  const backlogSeconds = (performance.now() - calm) / 1000;
  client.close();

  const answered = outcomes.filter((outcome) => outcome === "200").length;
  await annotate(
    `${answered} of ${sent.length} answered, the last ${backlogSeconds.toFixed(1)} s after the rush`,
  );
  expect(outcomes.filter((outcome) => /^[45]\d\d$/.test(outcome))).toEqual([]);
  expect(await keepSearching(server.url, 8, (index) => searches[index])).toEqual({
    200: searches.length,
  });
  expect(await heldMegabytes()).toBeLessThan(before + 20);
});
