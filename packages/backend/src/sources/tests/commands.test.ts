import { formatDay, japanDay } from "@sorosoro/contract";
import { afterAll, expect, test, vi } from "vitest";
import { gtfsDataZipPath, NO_CATALOGUES } from "../../../test/catalogueReplies";
import { writeFeed } from "../../../test/feedFiles";
import { runData } from "../../../test/runData";
import { postJson, startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";
import { at, encodeMessage } from "../../realtime/tests/liveFixture";
import { listSources } from "../listSources";
import { syncFixture } from "./syncFixture";

const { database, files, url, publish, loaded } = await syncFixture();
for (const setting of Object.entries({ ...NO_CATALOGUES, GTFS_DATA_URL: `${url}/v2` }))
  vi.stubEnv(...setting);
afterAll(() => vi.unstubAllEnvs());

const run = (...words) => runData(database, ...words);

function importByHand(runs) {
  return importFeed(database, writeFeed({ runs, trips: ["1: A 08:10, B 08:20"] }), {
    feedId: "mine",
  });
}

test("sync closes with a table, and fails if any feed did; status then says which", async () => {
  publish("a", "b");
  files.delete(gtfsDataZipPath("b"));
  expect(await run("sync")).toMatchObject({
    failed: true,
    output: [
      "✓ gtfs-data/town/a aバス: added, 2026-04-01 to 2039-12-31",
      "",
      "catalogue  added  updated  unchanged  removed  skipped  unavailable  failed",
      "gtfs-data  1      0        0          0        0        0            1",
      "✗ gtfs-data/town/b bバス: failed, the server answered 404",
    ].join("\n"),
  });
  expect((await run("status")).output.split("\n")).toEqual([
    "feed              from        until       trips  prefecture  licence    live  name",
    "gtfs-data/town/a  2026-04-01  2039-12-31  1      28 Hyogo    CC BY 4.0  -     aバス",
    "",
    "! gtfs-data/town/b: not loaded: the server answered 404",
    "",
    "1 feed loaded, 1 flagged.",
  ]);

  publish("a", "b");
  expect(await run("sync", "--prefecture", "28")).toMatchObject({ failed: false });
  await expect(run("sync", "--prefecture", "48")).rejects.toThrow(/1 \(Hokkaido\) to 47/);
});

test("status flags a feed that runs out soon, and one with no licence until it is credited", async () => {
  await importByHand(["20200101", formatDay(japanDay(Date.now()) + 10)]);
  expect((await run("status")).output).toMatch(/! mine: runs out in \d+ days; no licence/);

  await run("credit", "mine", "--licence", "cc-by-4.0", "--prefecture", "Osaka");
  await run("credit", "mine", "--publisher", "試験町");
  expect((await run("status")).output).not.toContain("no licence");
  expect(await listSources(database, "ja")).toMatchObject([
    {
      licenceUrl: "https://creativecommons.org/licenses/by/4.0/",
      publisher: "試験町",
      prefecture: 27,
    },
  ]);
});

test("remove takes out the feeds that it knows, and fails for one that it doesn't", async () => {
  await importByHand();
  expect(await run("remove", "yours", "mine")).toMatchObject({
    failed: true,
    output: expect.stringMatching(/^✗ yours: no feed has this id.*\n✓ mine: removed$/),
  });
  expect(await loaded()).toEqual({});
});

test.each([
  ["live", ["yours", "https://bus.example/trips"], /no feed has this id/],
  ["live", ["mine", "trips.bin"], /http or https/],
  ["live", ["mine", "--off", "--reset"], /only one/],
  ["credit", ["mine", "--url", "javascript:alert(1)"], /http or https/],
  ["credit", ["mine"], /Say what to record/],
])("a mistake is named: %#", async (command, words, message) => {
  await importByHand();
  await expect(run(command, ...words)).rejects.toThrow(message);
});

test("a running server takes up the addresses that live sets, and drops them again", async ({
  onTestFinished,
}) => {
  await importByHand();
  const server = await startTestServer(database, { now: () => at("08:00") });
  onTestFinished(() => server.stop());
  async function ride() {
    const search = { origin: { lat: 35, lon: 135 }, destination: { lat: 35.02, lon: 135 } };
    const { options } = await (await postJson(`${server.url}/routes`, search)).json();
    const { arrive, alerts } = options[0].legs.find(({ mode }) => mode === "bus");
    return [arrive.slice(11, 16), alerts];
  }
  files.set(
    "/news?key=secret",
    encodeMessage(at("08:00"), [
      { tripUpdate: { trip: { tripId: "t1" }, delay: 180 } },
      {
        alert: {
          informedEntity: [{ stopId: "A" }],
          headerText: { translation: [{ text: "渋滞" }] },
        },
      },
    ]),
  );

  expect((await run("live", "mine", `${url}/news?key=secret`)).output).toBe(
    `mine: live times from\n  ${url}/news`,
  );
  await expect
    .poll(ride, { timeout: 20_000, interval: 200 })
    .toEqual(["08:23", [{ title: { ja: "渋滞" } }]]);
  await run("live", "mine", "--off");
  await expect.poll(ride, { timeout: 20_000, interval: 200 }).toEqual(["08:20", undefined]);
});
