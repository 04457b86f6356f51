import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { gtfsDataZipPath, listAtGtfsData } from "../../../test/catalogueReplies";
import { openDatabase } from "../../core/database";
import { readDataRevision } from "../../core/dataRevision";
import { loadEditions } from "../../feeds/loadEditions";
import { removeFeed } from "../../feeds/removeFeed";
import { gtfsDataJp } from "../../integrations/gtfsDataJp";
import { readLiveUrls, saveFeedSource } from "../repository";
import { syncCatalogues } from "../sync/syncCatalogues";
import { syncFixture, zipNamed } from "./syncFixture";

vi.mock("node:timers/promises", { spy: true });

const { database, databaseUrl, files, requests, url, publish, sync, loaded } = await syncFixture();
const [A, B] = ["gtfs-data/town/a", "gtfs-data/town/b"];
const [CURRENT, NEXT] = [gtfsDataZipPath("a"), gtfsDataZipPath("a", "next")];

function announce(last_updated_at, more = {}) {
  listAtGtfsData(files, [{ feed_id: "a", last_updated_at, ...more }]);
}

async function departures() {
  return (await loadEditions(database)).map(({ edition }) => edition.patterns[0].starts[0] / 3600);
}

test("a sync of unchanged feeds downloads and imports none, and wakes no server", async () => {
  const names = Array.from({ length: 12 }, (_, index) => `f${index}`);
  publish(...names);
  expect(Object.values(await sync())).toEqual(names.map(() => "added"));
  const revision = await readDataRevision(database);

  expect(Object.values(await sync())).toEqual(names.map(() => "unchanged"));
  expect(requests.map(({ path }) => path)).toEqual(["/v2/feeds", "/v2/files"]);
  expect(await readDataRevision(database)).toBe(revision);
});

test("only the feed that changed is fetched", async () => {
  publish("a", "b");
  await sync();
  listAtGtfsData(files, [{ feed_id: "a", file_uid: "second" }, { feed_id: "b" }]);
  files.set(CURRENT, zipNamed("a", { from: "20260601" }));

  expect(await sync()).toEqual({ [A]: "updated", [B]: "unchanged" });
  expect(requests.slice(2).map(({ path }) => path)).toEqual([CURRENT, NEXT]);
});

test("the next edition is kept beside the current, and becomes it without an import", async () => {
  publish("a");
  files.set(NEXT, zipNamed("a", { from: "20261001" }));
  await sync();
  expect(await loaded()).toEqual({ [A]: ["2026-04-01", "2026-10-01"] });

  files.set(CURRENT, files.get(NEXT)).delete(NEXT);
  announce("2026-03-20", { file_uid: "second" });
  expect(await sync({ today: "2026-10-01" })).toEqual({ [A]: "unchanged" });
  // Last night's trips past 24:00 are still the old edition's.
  expect(await loaded()).toEqual({ [A]: ["2026-04-01", "2026-10-01"] });
});

test.each([
  ["put off", zipNamed("a", { from: "20261005" }), ["2026-04-01", "2026-10-05"]],
  ["taken back", 404, ["2026-04-01"]],
  ["refused", 403, ["2026-04-01", "2026-10-01"]],
  ["out of reach", 503, ["2026-04-01", "2026-10-01"]],
])("a next edition that is %s", async (_, next, editions) => {
  publish("a");
  files.set(NEXT, zipNamed("a", { from: "20261001" }));
  await sync();
  files.set(NEXT, next);
  announce("2026-06-01", { latest_feed_start_date: "2026-10-01" });
  await sync();
  expect(await loaded()).toEqual({ [A]: editions });
});

test("a publisher's return to an earlier edition takes the later one out", async () => {
  publish("a");
  files.set(CURRENT, zipNamed("a", { from: "20260601" }));
  await sync();
  files.set(CURRENT, zipNamed("a"));
  announce("2026-06-10");
  expect(await sync()).toEqual({ [A]: "updated: an edition was withdrawn" });
  expect(await loaded()).toEqual({ [A]: ["2026-04-01"] });
});

test("a current file that begins before every stored edition brings none of them back", async () => {
  for (const from of ["20260401", "20380401", "20260101"]) {
    listAtGtfsData(files, [{ feed_id: "a", file_uid: from }]);
    files.set(CURRENT, zipNamed("a", { from }));
    await sync();
  }
  expect(await loaded()).toEqual({ [A]: ["2026-01-01"] });
});

test("a next file with the current one's dates waits until it is made current", async () => {
  publish("a");
  files.set(NEXT, zipNamed("a", { leaves: "07:00" }));
  await sync();
  expect(await departures()).toEqual([8]);

  files.set(CURRENT, files.get(NEXT)).delete(NEXT);
  announce("2026-03-20", { file_uid: "second" });
  await sync();
  expect(await departures()).toEqual([7]);
});

test("a second upload on one day is noticed, though the catalogue's dates stay the same", async () => {
  publish("a");
  announce("2026-06-18");
  files.set(NEXT, zipNamed("a", { from: "20261001", leaves: "06:00" }));
  await sync();
  files.set(NEXT, zipNamed("a", { from: "20261001", leaves: "07:00" }));
  await sync({ today: "2026-06-25" });
  expect(await departures()).toEqual([8, 7]);
});

const NEWER = zipNamed("a", { leaves: "07:00" });

test.each([
  ["missing", 404, /answered 404/],
  ["refused", 500, /answered 500/],
  ["empty", "", /zip|empty/],
  ["a web page", "<html>Under maintenance</html>", /zip/],
  ["half a zip", NEWER.subarray(0, 400), /zip/],
  [
    "cut short",
    (request, response) => {
      response.writeHead(200, { "content-length": NEWER.length });
      response.write(NEWER.subarray(0, 400), () => request.socket.destroy());
    },
    /connection failed/,
  ],
  ["never sent", () => {}, /silent/],
])(
  "a file that is %s leaves the old edition, stops no other, and is tried again",
  async (how, file, reason) => {
    publish("a");
    await sync();
    publish("a", "b");
    listAtGtfsData(files, [{ feed_id: "a", file_uid: "second" }, { feed_id: "b" }]);
    files.set(CURRENT, file);

    const timeoutMs = how === "never sent" ? 3000 : undefined;
    const outcomes = await sync({ download: { retries: 0, timeoutMs } });
    expect(outcomes).toEqual({ [A]: expect.stringMatching(/^failed/), [B]: "added" });
    expect(outcomes[A]).toMatch(reason);
    expect(await departures()).toEqual([8, 8]);

    files.set(CURRENT, NEWER);
    expect(await sync()).toEqual({ [A]: "updated", [B]: "unchanged" });
  },
);

test("a busy server is asked again, no sooner than its Retry-After", async () => {
  publish("a");
  files.set(CURRENT, (_, response) => {
    files.set(CURRENT, zipNamed("a"));
    response.writeHead(429, { "retry-after": "1" }).end();
  });
  expect(await sync()).toEqual({ [A]: "added" });
  expect(sleep).toHaveBeenLastCalledWith(1000);
});

test("no more than four files are fetched at a time", async () => {
  const names = [..."abcdefgh"];
  publish(...names);
  let [open, most] = [0, 0];
  const waiting = [];
  for (const name of names) {
    files.set(gtfsDataZipPath(name), (_, response) => {
      most = Math.max(most, ++open);
      waiting.push(() => response.end(zipNamed(name)));
      if (most >= 4) for (const answer of waiting.splice(0)) answer();
    });
    // A feed's last request.
    files.set(gtfsDataZipPath(name, "next"), (_, response) => {
      open--;
      response.writeHead(404).end();
    });
  }
  expect(Object.keys(await sync())).toHaveLength(8);
  expect(most).toBe(4);
});

test("of two syncs at once, one does the work and the other finds it done", async () => {
  publish("a", "b");
  const other = openDatabase(databaseUrl);
  const runs = await Promise.all(
    [database, other].map((each) => syncCatalogues(each, [gtfsDataJp(`${url}/v2`)])),
  ).finally(() => other.close());
  const outcomes = runs.map(([{ feeds }]) => feeds.map(({ outcome }) => outcome).join());
  expect(outcomes.toSorted()).toEqual(["added,added", "unchanged,unchanged"]);
});

test("a feed that has gone from the database is loaded again, unless it is skipped", async () => {
  publish("a");
  await sync();
  await removeFeed(database, A);
  expect(await sync({ skip: [A] })).toEqual({});
  expect(await sync()).toEqual({ [A]: "added" });
});

test("a feed that has only a next edition is loaded", async () => {
  announce("2026-06-01", { file_uid: undefined, latest_feed_start_date: "2026-10-01" });
  files.set(NEXT, zipNamed("a", { from: "20261001" }));
  expect(await sync()).toEqual({ [A]: "added" });
});

test("a feed without an open licence is never fetched", async () => {
  publish("a");
  announce("2026-03-20", { feed_license: "CC BY-NC 4.0" });
  expect(await sync()).toEqual({ [A]: expect.stringMatching(/^skipped/) });
  expect(requests).toHaveLength(2);
});

test("live addresses follow the catalogue, and the operator's own outlast a sync", async () => {
  publish("a");
  const real_time = {
    trip_update_url: `${url}/trips`,
    vehicle_position_url: `${url}/vehicles`,
    alert_url: "",
  };
  announce("2026-03-20", { real_time });
  await sync();
  expect(await readLiveUrls(database)).toEqual(new Map([[A, [`${url}/trips`]]]));

  await saveFeedSource(database, A, { ownLiveUrls: [] });
  await sync();
  expect(await readLiveUrls(database)).toEqual(new Map());
});
