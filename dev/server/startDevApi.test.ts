import { importFeed } from "@sorosoro/backend/feeds/importFeed";
import { removeFeed } from "@sorosoro/backend/feeds/removeFeed";
import { writeFeed } from "@sorosoro/backend/test/feedFiles";
import { createTestDatabase } from "@sorosoro/backend/test/testDatabase";
import { postJson, startTestServer } from "@sorosoro/backend/test/testServer";
import { MINUTE_MS } from "@sorosoro/contract";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { LANDMARKS } from "../sample/places";
import { openDevDatabase } from "./databases";
import { startDevApi } from "./startDevApi";

const NEAR_SHIBUYA = { lat: 35.65905, lon: 139.70028 };
const ROPPONGI = { lat: 35.66277, lon: 139.73118 };
const MORNING = Date.parse("2026-12-03T08:00:00+09:00");
const SOON = { timeout: 20_000 };

let store;
let api;

beforeAll(async () => {
  store = await createTestDatabase();
  api = await startDevApi(store.url, { host: "127.0.0.1", port: 0 });
});
afterAll(async () => {
  await api.stop();
  await store.drop();
});

async function placesFor(query, { url } = api) {
  return (await (await fetch(`${url}/places?q=${query}&language=en`)).json()).places;
}

async function routesTo(destination, now = MORNING, { url } = api) {
  const search = { origin: NEAR_SHIBUYA, destination, language: "en" };
  return (await postJson(`${url}/routes`, search, { "X-Dev-Now": now })).json();
}

const ridesOf = ({ legs }) => legs.filter(({ mode }) => mode !== "walk");

describe("the sample", () => {
  it.each(["2026-12-03T08:00:20", "2027-01-01T23:55:00", "2040-05-06T03:10:59"])(
    "shows a tight option, a direct bus, a change and a train in each minute from %s",
    async (time) => {
      const [tokyoStation] = await placesFor("Tokyo Station");
      for (let minute = 0; minute < 10; minute++) {
        const { options } = await routesTo(
          tokyoStation,
          Date.parse(`${time}+09:00`) + minute * MINUTE_MS,
        );
        const ways = options.map((option) =>
          ridesOf(option)
            .map(({ mode }) => mode)
            .join(),
        );
        expect(new Set(ways)).toEqual(new Set(["bus", "bus,bus", "bus,train"]));
        expect(options.some(({ isTight }) => isTight)).toBe(true);
      }
    },
  );

  it("has bays, fares and names in both scripts, and is plainly fictional", async () => {
    const { options, serverTime } = await routesTo(ROPPONGI);
    expect(serverTime).toBe("2026-12-03T08:00:00+09:00");
    expect(ridesOf(options[0])).toMatchObject([
      {
        operatorName: "Sample Bus (fictional)",
        lineName: "Sample 1",
        headsign: "Shimbashi Station",
        fareYen: 210,
        from: {
          bay: "1",
          names: { ja: "渋谷駅前", kana: "しぶやえきまえ", en: "Shibuya Station" },
        },
      },
    ]);
  });

  it("has every kind of place", async () => {
    const places = await placesFor("Roppongi");
    expect(
      places.map(({ kind, names, municipality }) => [kind, names.ja, municipality.ja]).sort(),
    ).toEqual([
      ["address", "六本木", "東京都港区"],
      ["address", "六本木ヒルズ", "東京都港区"],
      ["address", "六本木六丁目", "東京都港区"],
      ["station", "六本木駅", "東京都港区"],
      ["stop", "六本木駅前", "東京都港区"],
    ]);
  });

  it("reaches every landmark", async () => {
    for (const landmark of LANDMARKS) {
      expect((await routesTo(landmark)).options, landmark.id).not.toHaveLength(0);
    }
  });

  it("is credited to no real publisher", async () => {
    const { sources } = await (await fetch(`${api.url}/sources`)).json();
    expect(sources.map(({ publisher }) => publisher)).toEqual(["Sorosoro sample (fictional)"]);
  });

  it("can't be seen by a real server on the same database", async () => {
    const server = await startTestServer(store.database);
    onTestFinished(server.stop);
    expect((await routesTo(ROPPONGI, MORNING, server)).reason).toBe("no_stops");
    expect(await placesFor("Roppongi", server)).toEqual([]);
  });

  it("gives way wholly to a real timetable, and comes back when that is removed", async () => {
    async function operators() {
      const { options } = await routesTo(ROPPONGI);
      return [...new Set(options.flatMap(ridesOf).map(({ operatorName }) => operatorName))];
    }
    const stops = { A: [35.659, 139.7], B: [35.6628, 139.7312] };
    const feed = writeFeed({ operator: "Real Bus", stops, trips: ["1: A 08:10, B 08:20"] });
    await importFeed(store.database, feed, { feedId: "real" });
    await expect.poll(operators, SOON).toEqual(["Real Bus"]);
    expect(await placesFor("Roppongi")).toEqual([]);

    await removeFeed(store.database, "real");
    await expect.poll(operators, SOON).toEqual(["Sample Bus (fictional)"]);
  });
});

it("lets a browser on any origin send the dev clock", async () => {
  const { headers } = await fetch(`${api.url}/routes`, {
    method: "OPTIONS",
    headers: { Origin: "http://localhost:8081", "Access-Control-Request-Headers": "x-dev-now" },
  });
  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Access-Control-Allow-Headers")).toBe("x-dev-now");
});

it("creates and migrates a database that doesn't exist yet", async () => {
  const url = new URL(store.url);
  url.pathname += "_new";
  const database = await openDevDatabase(url.href);
  onTestFinished(async () => {
    await database.close();
    await store.database.getQueryInterface().dropDatabase(database.getDatabaseName());
  });
  expect(await database.getQueryInterface().showAllTables()).toContain("editions");
});
