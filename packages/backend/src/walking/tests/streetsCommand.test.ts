import { dirname } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { writeFeed } from "../../../test/feedFiles";
import { at, writeExtract, writeOsmFile } from "../../../test/osmFiles";
import { runData } from "../../../test/runData";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { decodePolyline } from "../../core/polyline";
import { importFeed } from "../../feeds/importFeed";
import { grid } from "./streetsDatabase";

const stopAt = (east, north) => [at(east, north).lat, at(east, north).lon];

/** The rider lives on the south bank, 100 m from a stop on the north one and 900 m from the bridge. */
const FEED = {
  stops: {
    NorthBank: stopAt(0, 100),
    SouthBank: stopAt(400, 0),
    Market: stopAt(0, 5000),
    Hall: stopAt(100, 5100),
    Clinic: stopAt(0, 10_000),
  },
  trips: [
    "1: NorthBank 08:10, Clinic 08:25",
    "2: SouthBank 08:10, Market 08:20",
    "3: Hall 08:30, Clinic 08:40",
  ],
};
const WAYS = [
  "0,0 900,0 900,100 0,100",
  ...grid(0, 5000, 200, 5200),
  ...grid(0, 10_000, 200, 10_200),
];
const SEARCH = {
  origin: at(0, -10),
  destination: at(200, 10_100),
  departAt: "2026-06-18T08:00:00+09:00",
};

async function setUp() {
  const { database, drop } = await createTestDatabase();
  const server = await startTestServer(database);
  onTestFinished(() => server.stop().then(drop));
  return {
    loadFeed: () => importFeed(database, writeFeed(FEED)),
    streets: (...files) => runData(database, "streets", ...files),
    get: async (path) => (await fetch(server.url + path)).json(),
    async firstLegs() {
      const { options } = await (await postJson(`${server.url}/routes`, SEARCH)).json();
      return options[0]?.legs ?? [];
    },
  };
}

const inWords = (legs) =>
  legs
    .map((leg) => leg.lineName ?? `${leg.alongStreets ? "" : "about "}${leg.distanceM} m`)
    .join(", ");
const soon = (read) => expect.poll(read, { timeout: 20_000 });

it("moves a running server's first walk, change and last walk onto the streets", async () => {
  const { loadFeed, streets, firstLegs } = await setUp();
  await loadFeed();
  await soon(() => firstLegs().then(inWords)).toBe("about 143 m, 1, about 290 m");

  await streets(writeExtract({ ways: WAYS }));
  await soon(() => firstLegs().then(inWords)).toBe("410 m, 2, 200 m, 3, 300 m");
  for (const { from, to, path } of (await firstLegs()).filter(({ mode }) => mode === "walk")) {
    const line = decodePolyline(path);
    const ends = [from, to].map(({ lat, lon }) => ({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    }));
    expect([line[0], line.at(-1)]).toEqual(ends);
  }
});

it("gives the same walks when the streets are loaded before the feed", async () => {
  const { loadFeed, streets, firstLegs } = await setUp();
  await streets(writeExtract({ ways: WAYS }));
  await loadFeed();
  await soon(() => firstLegs().then(inWords)).toBe("410 m, 2, 200 m, 3, 300 m");
});

it("loads the good files among bad ones, keeps landmarks current and credits OpenStreetMap", async () => {
  const { streets, get } = await setUp();
  const found = async (query) =>
    (await get(`/places?q=${query}`)).places.map(({ kind, name }) => `${kind} ${name}`);
  const older = writeExtract(
    { ways: WAYS, nodes: ["amenity=hospital, name=川南病院, name:en=Riverside Hospital: 50,-20"] },
    "old.osm.pbf",
  );
  const newer = writeExtract({
    ways: WAYS,
    nodes: ["amenity=school, name=山手小学校: 50,120"],
    date: "2026-01-10",
  });
  const bad = writeOsmFile("");

  const first = await streets(bad, older);
  expect(first.failed).toBe(true);
  expect(await found("Riverside Hospital")).toEqual(["address 川南病院"]);

  const second = await streets(dirname(newer));
  expect([await found("川南病院"), await found("山手小学校")]).toEqual([
    [],
    ["address 山手小学校"],
  ]);
  expect([...first.output.split("\n"), second.output]).toEqual([
    `✗ ${bad}: the file is cut short: download it again`,
    `✓ ${older}: 13 streets, 1 landmark`,
    `✓ ${newer}: 13 streets, 1 landmark, as of 2026-01-10, in place of the earlier old.osm.pbf`,
  ]);
  expect((await get("/sources")).sources).toMatchObject([
    {
      kind: "streets",
      publisher: "© OpenStreetMap contributors",
      licence: "ODbL 1.0",
      dataDate: "2026-01-10",
    },
  ]);
});
