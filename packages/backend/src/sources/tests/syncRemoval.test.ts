import { expect, test } from "vitest";
import { listAtGtfsData } from "../../../test/catalogueReplies";
import { writeFeed } from "../../../test/feedFiles";
import { importFeed } from "../../feeds/importFeed";
import { readFeedSources, saveFeedSource } from "../repository";
import { syncFixture } from "./syncFixture";

const { database, files, publish, sync, loaded } = await syncFixture();
const [A, B] = ["gtfs-data/town/a", "gtfs-data/town/b"];
const loadedIds = async () => Object.keys(await loaded());

test.each([
  ["discontinued", [{ feed_id: "b", feed_is_discontinued: true }]],
  ["no longer listed", []],
  ["no longer under an open licence", [{ feed_id: "b", feed_license: "独自規約" }]],
])("a feed that is %s is taken out", async (reason, listed) => {
  publish("a", "b");
  await sync();
  listAtGtfsData(files, [{ feed_id: "a" }, ...listed]);
  expect(await sync()).toEqual({ [A]: "unchanged", [B]: `removed: ${reason}` });
  expect(await loadedIds()).toEqual([A]);
  expect([...(await readFeedSources(database)).keys()]).toEqual([A]);
});

test("a feed that is to be discontinued runs to the end of its last day", async () => {
  publish("a");
  listAtGtfsData(files, [
    { feed_id: "a", feed_is_discontinued: true, feed_discontinued_date: "2026-09-30" },
  ]);
  expect(await sync({ today: "2026-09-30" })).toEqual({ [A]: "added" });
  expect(await sync({ today: "2026-10-01" })).toEqual({ [A]: "removed: discontinued" });
});

test.each([
  ["empty", { body: [] }, /lists no feeds/],
  ["refused", 503, /answered 503/],
  ["a web page", "<html></html>", /JSON/],
  ["cut short", '{"body":[{"feed_id":', /JSON/],
  ["of another shape", { body: [{ id: "a" }] }, /not as documented, at body\.0\./],
])("a catalogue reply that is %s removes nothing", async (_, reply, reason) => {
  publish("a");
  await sync();
  files.set("/v2/feeds", reply);
  expect(await sync({ prune: true })).toEqual({ "gtfs-data": expect.stringMatching(reason) });
  expect(await loadedIds()).toEqual([A]);
});

test("a catalogue that has shrunk implausibly removes nothing, until told to", async () => {
  publish("a", "b", "c", "d");
  await sync();
  publish("a", "e");
  expect(await sync()).toEqual({
    "gtfs-data": expect.stringMatching(/drops 3 of its 4 feeds/),
    [A]: "unchanged",
    "gtfs-data/town/e": "added",
  });
  expect(await loadedIds()).toHaveLength(5);

  await sync({ prune: true });
  expect(await loadedIds()).toEqual([A, "gtfs-data/town/e"]);
});

test("a narrowed sync loads and removes in one prefecture, and leaves the others alone", async () => {
  publish("a", "b");
  listAtGtfsData(files, [{ feed_id: "a", feed_pref_id: 43 }, { feed_id: "b" }]);
  expect(await sync({ prefecture: 43 })).toEqual({ [A]: "added" });
  await sync();

  listAtGtfsData(files, [{ feed_id: "a", feed_pref_id: 43, feed_is_discontinued: true }]);
  expect(await sync({ prefecture: 43 })).toEqual({ [A]: "removed: discontinued" });
  expect(await loadedIds()).toEqual([B]);
});

test("feeds imported by hand, skipped, or of a catalogue that wasn't asked, are left alone", async () => {
  const byHand = writeFeed({ trips: ["1: A 08:00, B 08:10"] });
  await importFeed(database, byHand, { feedId: "gtfs-data/town/mine" });
  await importFeed(database, byHand, { feedId: "credited" });
  await saveFeedSource(database, "credited", { credit: { licence: { name: "CC0 1.0" } } });
  await importFeed(database, byHand, { feedId: "odpt/x/y" });
  await saveFeedSource(database, "odpt/x/y", { catalogue: "odpt" });
  publish("a", "b");
  await sync();

  publish("a");
  expect(await sync({ prune: true, skip: [B] })).toEqual({ [A]: "unchanged" });
  expect(await loadedIds()).toEqual(["credited", A, B, "gtfs-data/town/mine", "odpt/x/y"]);
});
