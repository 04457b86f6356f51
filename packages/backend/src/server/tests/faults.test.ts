import { afterEach, beforeEach, expect, it } from "vitest";
import { startDatabaseProxy } from "../../../test/databaseProxy";
import { postJson, startTestServer } from "../../../test/testServer";
import { openDatabase } from "../../core/database";
import { readSettings } from "../../core/settings";
import { importFeed } from "../../feeds/importFeed";
import { createLogger } from "../logger";
import { startServer } from "../startServer";
import { createTownDatabase, SEARCH, townFeed } from "./town";

const SOON = { timeout: 20_000 };
const logger = createLogger("silent", process.stderr);

let town;
let proxy;
let database;
let server;

beforeEach(async () => {
  town = await createTownDatabase();
  proxy = await startDatabaseProxy(town.url);
  database = openDatabase(proxy.url);
});
afterEach(async () => {
  await proxy.stop();
  await server.stop();
  await database.close();
  await town.drop();
});

const statusOf = async (path) => (await fetch(server.url + path)).status;
const renameLine = (line) => importFeed(town.database, townFeed(line), { feedId: "town" });

/** The line of each option, or the error's code. */
async function linesOffered() {
  const { options, error } = await (await postJson(`${server.url}/routes`, SEARCH)).json();
  return (
    error?.code ?? options.map(({ legs }) => legs.find((leg) => leg.lineName).lineName).join("")
  );
}

it("is up but not ready until the timetable is loaded", async () => {
  proxy.cut();
  server = await startServer({ database, logger, settings: readSettings({ PORT: "0" }) });
  expect([await statusOf("/healthz"), await statusOf("/readyz")]).toEqual([200, 503]);
  expect(await linesOffered()).toBe("not_ready");

  proxy.restore();
  await server.ready;
  expect(await statusOf("/readyz")).toBe(200);
  expect(await linesOffered()).toBe("111111");
});

it("goes on searching while PostgreSQL is away, and then takes up the import that it missed", async () => {
  server = await startTestServer(database, { logger, environment: { METRICS_PORT: "0" } });
  expect(await statusOf("/places?q=Castle")).toBe(200);

  proxy.cut();
  await renameLine("2");
  await expect
    .poll(async () => (await fetch(`${server.metricsUrl}/metrics`)).text(), SOON)
    .toMatch(/failures_total\{task="timetable"\} [1-9]/);
  expect(await linesOffered()).toBe("111111");
  expect(await statusOf("/readyz")).toBe(200);
  expect(await statusOf("/sources")).toBe(503);
  const places = await fetch(`${server.url}/places?q=Castle`);
  expect([places.status, places.headers.get("Retry-After")]).toEqual([503, "5"]);
  expect((await places.json()).error.code).toBe("database_unavailable");

  proxy.restore();
  await expect.poll(linesOffered, SOON).toBe("222222");
  expect(await statusOf("/places?q=Castle")).toBe(200);
});

it("doesn't keep a rider waiting on a PostgreSQL that has gone silent", async () => {
  server = await startTestServer(database, { logger });
  proxy.silence();
  expect(await statusOf("/places?q=Castle")).toBe(503);
  expect(await linesOffered()).toBe("111111");

  proxy.restore();
  await expect.poll(() => statusOf("/places?q=Castle"), SOON).toBe(200);
});

it("fails no search and mixes no editions through imports and reloads under load", async () => {
  server = await startTestServer(database);
  const answers = new Set();
  const placeStatuses = new Set();
  let done = false;
  const riders = Array.from({ length: 4 }, async () => {
    while (!done) {
      answers.add(await linesOffered());
      placeStatuses.add(await statusOf("/places?q=Castle"));
    }
  });

  try {
    for (const line of ["2", "3"]) {
      await renameLine(line);
      await expect.poll(() => answers, SOON).toContain(line.repeat(6));
    }
  } finally {
    done = true;
    await Promise.all(riders);
  }
  expect([...answers]).toEqual(["111111", "222222", "333333"]);
  expect([...placeStatuses]).toEqual([200]);
});
