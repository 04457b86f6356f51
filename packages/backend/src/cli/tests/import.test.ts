import { dirname, join } from "node:path";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { feedFiles, writeFeed, writeFiles, zipOf } from "../../../test/feedFiles";
import { startPublisher } from "../../../test/publisher";
import { runData } from "../../../test/runData";
import { createTestDatabase } from "../../../test/testDatabase";
import { listFeeds } from "../../feeds/listFeeds";

const { database, drop } = await createTestDatabase();
afterAll(drop);

function data(folder, ...words) {
  vi.stubEnv("INIT_CWD", folder);
  return runData(database, ...words);
}

test("loads a zip, a folder and an address into a new database, past one that fails", async () => {
  await database.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  const trips = ["1: A 08:00, B 08:10", "1: A 09:00, B 09:10"];
  const zip = writeFeed({ trips: [...trips, "1: A 10:00, B late"] }, "town.zip");
  const broken = writeFeed({ trips, files: { "stops.txt": "stop_id\nA" } }, "broken.zip");
  const folder = writeFeed({ trips }, "copy");
  const served = zipOf(
    feedFiles({
      operator: "別バス",
      runs: ["20200401", "20210331"],
      trips: ["2: C 08:00, D 08:10"],
    }),
  );
  const { url, files, stop } = await startPublisher();
  onTestFinished(stop);
  files.set("/village.zip?key=secret", served);
  const address = `${url}/village.zip`;

  const { failed, output, errors } = await data(
    dirname(zip),
    "import",
    "town.zip",
    broken,
    folder,
    `${address}?key=secret`,
  );

  expect(output.split("\n").filter((line) => !errors.includes(line))).toEqual([
    "✓ town.zip: loaded as town, 2020-01-01 to 2039-12-31",
    "  試験バス: 1 line, 2 stops, 2 trips",
    "  Skipped 1 bad row, which cost 1 trip:",
    '    stop_times.txt line 7: arrival_time "late" is not a time such as 08:05:00',
    `✓ ${folder}: loaded as copy, 2020-01-01 to 2039-12-31`,
    "  試験バス: 1 line, 2 stops, 2 trips",
    "  The same timetable as town: each day uses only the newest.",
    `✓ ${address}: loaded as village, 2020-04-01 to 2021-03-31 (it has run out)`,
    "  別バス: 1 line, 2 stops, 1 trip",
  ]);
  expect(errors).toEqual([`✗ ${broken}: stops.txt line 1: the header has no stop_name column`]);
  expect(failed).toBe(true);
  expect((await listFeeds(database)).map(({ id }) => id)).toEqual(["copy", "town", "village"]);
});

test("--feed names the feed", async () => {
  const folder = writeFeed({ trips: ["3: E 08:00, F 08:10"] }, "unzipped");
  const { failed, output } = await data(folder, "import", ".", "--feed", "valley");
  expect(output).toContain("loaded as valley");
  expect(failed).toBe(false);
});

test("a folder of zips stands for each of them, unless it is itself a feed", async () => {
  const feed = (name) => feedFiles({ operator: name, trips: [`4: ${name} 08:00, H 08:10`] });
  const zips = writeFiles(
    {
      "east.zip": zipOf(feed("east")),
      "WEST.ZIP": zipOf(feed("west")),
      "._east.zip": "",
      "notes.txt": "",
    },
    "zips",
  );
  const unzipped = writeFiles({ ...feed("north"), "old.zip": "" }, "north");
  const { output, failed } = await data(dirname(zips), "import", "zips", unzipped);
  expect(output.match(/(?<=✓ ).*(?=: loaded)/g)).toEqual([
    join("zips", "WEST.ZIP"),
    join("zips", "east.zip"),
    unzipped,
  ]);
  expect(failed).toBe(false);
});
