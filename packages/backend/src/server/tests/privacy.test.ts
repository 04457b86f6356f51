import { QueryTypes } from "sequelize";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { startDatabaseProxy } from "../../../test/databaseProxy";
import { postJson, startTestServer } from "../../../test/testServer";
import { openDatabase } from "../../core/database";
import { createLogger } from "../logger";
import { postHead, rawRequest } from "./rawRequest";
import { createTownDatabase, NOW, SEARCH } from "./town";

const QUERY = "xqzmarked";
const MARKED = {
  ...SEARCH,
  origin: { lat: 35.00173, lon: 135.00219, name: QUERY },
  destination: { lat: 35.04137, lon: 135.00291 },
};
const CALLER = "198.51.100.73";
const marks = [/35\.00173|135\.00219|35\.04137|135\.00291|198\.51\.100\.73/, /xqz/i];

let town;
let proxy;
let database;
let server;
let clock = () => NOW;
let log = "";
const printed = ["log", "info", "warn", "error"].map((method) => vi.spyOn(console, method));
const statuses = new Set();
const errors = [];

async function keep(pending) {
  const reply = await pending;
  statuses.add(reply.status);
  const text = await reply.text();
  if (!reply.ok) errors.push(JSON.stringify([...reply.headers]) + text);
  return text;
}

const forwarded = { "X-Forwarded-For": CALLER, "User-Agent": QUERY };
const get = (path) => keep(fetch(server.url + path, { headers: forwarded }));
const post = (path, body, headers) =>
  keep(postJson(server.url + path, body, { ...forwarded, ...headers }));

async function useAsARider() {
  await get(`/places?q=${QUERY}`);
  const { options } = JSON.parse(await post("/routes", MARKED));
  const { rideId } = options[0].legs.find(({ mode }) => mode === "bus");
  marks.push(JSON.stringify(rideId).slice(1, -1));
  for (const path of ["/rides", "/trip-status", "/stop-timetable"]) {
    await post(path, { rideId, rideIds: [rideId] });
    await post(path, { rideId: QUERY, rideIds: [QUERY] });
    await post(path, { rideId: [rideId], rideIds: rideId });
  }
}

async function makeEveryMistake() {
  const body = JSON.stringify(MARKED);
  await post("/routes", { ...MARKED, origin: { lat: "35.00173", lon: 135.00219 } });
  await post("/routes", { ...MARKED, origin: { lat: 135.00219, lon: 35.00173 } });
  await post("/routes", { ...MARKED, language: QUERY, [QUERY]: 1 });
  await post("/routes", { ...MARKED, padding: QUERY.repeat(2000) });
  await post("/routes", body);
  await post("/routes", MARKED, { "Content-Type": `application/json; charset=${QUERY}` });
  await post("/routes", MARKED, { "Content-Encoding": QUERY });
  await get("/routes?origin=35.00173,135.00219");
  await get("/routes/35.00173/135.00219");
  await get(`/places?q=${QUERY.repeat(20)}`);
  await get(`/places?q=${QUERY}&language=${QUERY}`);
  errors.push(await rawRequest(server.url, `GET /places?q=${QUERY} x HTTP/1.1\r\n\r\n`).reply);

  const abandoned = rawRequest(server.url, postHead("/routes", body.length + 1) + body);
  abandoned.socket.end();
  errors.push(await abandoned.reply);
}

async function meetEveryFault() {
  clock = () => {
    const quoted = `${JSON.stringify(MARKED)}\n    at ${QUERY}`;
    throw Object.assign(new TypeError(quoted, { cause: MARKED }), { body: MARKED });
  };
  await post("/routes", MARKED);
  clock = () => NOW;

  await town.database.query("ALTER SCHEMA public RENAME TO elsewhere");
  await get(`/places?q=${QUERY}`);
  await town.database.query("ALTER SCHEMA elsewhere RENAME TO public");

  proxy.cut();
  await get(`/places?q=${QUERY}`);
  proxy.restore();

  for (let sent = 0; sent < 40; sent++) await post("/routes", MARKED);
  await get(`/places?q=${QUERY}`);
}

beforeAll(async () => {
  town = await createTownDatabase();
  proxy = await startDatabaseProxy(town.url);
  database = openDatabase(proxy.url);
  server = await startTestServer(database, {
    now: () => clock(),
    logger: createLogger("trace", { write: (line) => (log += line) }),
    environment: { METRICS_PORT: "0", RATE_LIMIT_PER_MIN: "40", TRUST_PROXY: "1" },
  });
  await useAsARider();
  await makeEveryMistake();
  await meetEveryFault();
});
afterAll(async () => {
  await server.stop();
  await database.close();
  await proxy.stop();
  await town.drop();
});

function expectUnmarked(text, { yetHolding }) {
  expect(text).toContain(yetHolding);
  for (const mark of marks) expect(text).not.toMatch(mark);
}

it("has sent the marks through success and every failure", () => {
  expect([...statuses].sort()).toEqual([200, 400, 404, 405, 413, 415, 429, 500, 503]);
});

it("logs none of them, yet says where a fault arose", () => {
  expectUnmarked(log, { yetHolding: "privacy.test.ts" });
  expect(log).toContain('"type":"SequelizeDatabaseError","code":"42');
  for (const print of printed) expect(print).not.toHaveBeenCalled();
});

it("puts none in a metric", async () => {
  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();
  expectUnmarked(metrics, { yetHolding: 'path="other",status="404"' });
});

it("repeats none in an error", () => {
  expectUnmarked(errors.join("\n"), { yetHolding: "origin.lat" });
});

it("puts none in a statement, which PostgreSQL would log if it failed", () => {
  const statements = proxy.messages().filter(({ type }) => type !== "B");
  expectUnmarked(JSON.stringify(statements), { yetHolding: "SELECT" });
});

it("sends PostgreSQL no position, even as a parameter", () => {
  expect(JSON.stringify(proxy.messages())).not.toMatch(marks[0]);
});

it("stores none", async () => {
  const tables = await town.database.getQueryInterface().showAllTables();
  const select = (table) =>
    town.database.query(`SELECT * FROM "${table}"`, { type: QueryTypes.SELECT });
  expectUnmarked(JSON.stringify(await Promise.all(tables.map(select))), { yetHolding: "Harbour" });
});
