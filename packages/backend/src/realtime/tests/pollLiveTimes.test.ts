import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { startDatabaseProxy } from "../../../test/databaseProxy";
import { startPublisher } from "../../../test/publisher";
import { createTestDatabase } from "../../../test/testDatabase";
import { openDatabase } from "../../core/database";
import { saveFeedSource } from "../../sources/repository";
import { pollLiveTimes } from "../pollLiveTimes";
import { at, describeTrips, encodeMessage, loadedEdition } from "./liveFixture";

vi.mock("node:timers/promises", { spy: true });

const { database, url: databaseUrl, drop } = await createTestDatabase();
const { url, files, requests, stop } = await startPublisher();
afterAll(() => Promise.all([drop(), stop()]));

const bus = await loadedEdition({ trips: ["1 trip_id=bus: A 08:00, B 08:10"] });
const tram = await loadedEdition({ trips: ["1 trip_id=tram: A 08:00, B 08:10"] }, "tram");
const START = at("08:00");
const eventually = (read) => expect.poll(read, { timeout: 20_000, interval: 10 });
const message = (tripId, delay, createdAt = START, timestamp = undefined) =>
  encodeMessage(createdAt, [{ tripUpdate: { trip: { tripId }, delay, timestamp } }]);

let now, editions, failures, poll;
const news = () => describeTrips(poll.current());
const requestsFor = (wanted) => requests.filter(({ path }) => path === wanted);

function start(schedule = {}, through = database) {
  poll = pollLiveTimes({
    database: through,
    editions: () => editions,
    now: () => now,
    onFailure: (error, feedId) => failures.push(`${feedId}: ${error.message}`),
    schedule: { addressesMs: 20, pollMs: 20, timeoutMs: 10_000, ...schedule },
  });
}

async function serve(feedId, path, file) {
  files.set(path, file);
  await saveFeedSource(database, feedId, { ownLiveUrls: [url + path] });
}

beforeEach(async () => {
  [now, editions, failures, requests.length] = [START, [bus, tram], [], 0];
  await database.query("DELETE FROM feed_sources");
  await serve("bus", "/bus", message("bus", 60));
});
afterEach(() => poll.stop());

test("it follows each source's news, and the addresses as they are changed", async () => {
  start();
  await eventually(news).toEqual(["bus 06-18: 60 60"]);
  files.set("/bus", message("bus", 90, START + 1000));
  await serve("tram", "/tram", message("tram", 5));
  await eventually(news).toEqual(["bus 06-18: 90 90", "tram 06-18: 5 5"]);

  await saveFeedSource(database, "bus", { ownLiveUrls: [] });
  await eventually(news).toEqual(["tram 06-18: 5 5"]);
  expect(failures).toEqual([]);
});

test("asking for the live times fetches nothing, and gives the same object until there is news", async () => {
  start({ pollMs: 600_000 });
  await eventually(news).toHaveLength(1);
  const before = poll.current();
  now += 179_000;
  expect(poll.current()).toBe(before);

  await serve("tram", "/tram", message("tram", 5, now));
  await eventually(news).toHaveLength(2);
  const [pattern] = bus.edition.patterns;
  expect(poll.current().trips.get(pattern)).toBe(before.trips.get(pattern));
  expect(requestsFor("/bus")).toHaveLength(1);
});

test("a message, or one vehicle's part of it, lapses at three minutes with no poll", async () => {
  await serve("tram", "/tram", message("tram", 5, START, START / 1000 - 100));
  start({ pollMs: 600_000 });
  await eventually(news).toHaveLength(2);
  const counts = [80_000, 80_001, 180_000, 180_001].map((age) => {
    now = START + age;
    return news().length;
  });
  expect(counts).toEqual([2, 1, 1, 0]);
});

test("news is matched to a new timetable at once, also when that arrives as another feed", async () => {
  start({ pollMs: 600_000 });
  await eventually(news).toHaveLength(1);
  const revised = await loadedEdition(
    { trips: ["1 trip_id=bus: A 08:00, B 08:10, C 08:20"] },
    "twin",
  );
  editions = [
    { ...bus, servicesOn: () => undefined },
    { ...revised, sameTimetable: ["twin", "bus"] },
  ];
  expect(news()).toEqual(["bus 06-18: 60 60 60"]);
});

test("an older message doesn't replace a newer one", async () => {
  start();
  await eventually(news).toHaveLength(1);
  files.set("/bus", message("bus", 1, START - 30_000));
  await eventually(() => requests.length).toBeGreaterThan(requests.length + 2);
  expect(news()).toEqual(["bus 06-18: 60 60"]);
});

function endless(_, response) {
  const write = () => response.write(Buffer.alloc(2 ** 20), (error) => error || write());
  write();
}

test.each([
  ["refuses", 503, "the server answered 503"],
  ["never answers", () => {}, "no answer in 2 s"],
  ["never ends", endless, "it is larger than 8 MB"],
  ["hangs up", (request) => request.socket.destroy(), "other side closed"],
  ["sends a web page", "<html>Under maintenance</html>", "it is not a GTFS-Realtime message"],
  ["has stopped", message("tram", 5, START - 181_000), "its message is 181 s old"],
  ["is nine hours ahead", message("tram", 5, at("17:00")), "its clock is 32400 s ahead"],
  [
    "gives no time",
    encodeMessage(START, [], { timestamp: undefined }),
    "its header has no timestamp",
  ],
  [
    "sends only differences",
    encodeMessage(START, [], { incrementality: 1 }),
    "it is a DIFFERENTIAL feed",
  ],
])(
  "a source that %s is reported without its key, and costs the others nothing",
  async (how, file, reason) => {
    await serve("tram", "/tram?key=secret", file);
    start({ pollMs: 600_000, timeoutMs: how === "never answers" ? 2000 : 10_000 });
    await eventually(() => failures).toEqual([
      expect.stringContaining(`tram: ${url}/tram: ${reason}`),
    ]);
    await eventually(news).toEqual(["bus 06-18: 60 60"]);
  },
);

test("a failing source is asked less often, and what it last said lasts while it is fresh", async () => {
  sleep.mockClear();
  start();
  await eventually(news).toHaveLength(1);
  files.set("/bus", 500);
  await eventually(() => failures.length).toBeGreaterThanOrEqual(4);
  const waits = sleep.mock.calls.map(([ms]) => ms).filter((ms) => ms > 20);
  expect(waits.slice(0, 3)).toEqual([40, 80, 80]);
  expect(news()).toHaveLength(1);
});

test("six sources are read at a time, and stopping waits for none", async () => {
  const paths = Array.from({ length: 10 }, (_, index) => `/slow${index}`);
  const waiting = [];
  for (const path of paths) files.set(path, (_, response) => waiting.push(response));
  await saveFeedSource(database, "bus", { ownLiveUrls: paths.map((path) => url + path) });
  start({ pollMs: 600_000, timeoutMs: 600_000 });
  await eventually(() => waiting).toHaveLength(6);
  waiting[0].end(message("bus", 60));
  await eventually(() => [news().length, waiting.length]).toEqual([1, 7]);

  await poll.stop();
  await eventually(() => waiting.every(({ closed }) => closed)).toBe(true);
  expect([waiting.length, failures]).toEqual([7, []]);
});

test("polling goes on while PostgreSQL is away", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const distant = openDatabase(proxy.url);
  start({}, distant);
  await eventually(news).toHaveLength(1);
  proxy.cut();
  await eventually(() => failures[0]).toMatch(/^undefined: /);
  files.set("/bus", message("bus", 90, START + 1000));
  await eventually(news).toEqual(["bus 06-18: 90 90"]);

  await serve("tram", "/tram", message("tram", 5));
  proxy.restore();
  await eventually(news).toHaveLength(2);
  await poll.stop();
  await distant.close();
  await proxy.stop();
});
