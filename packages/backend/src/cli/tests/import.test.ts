import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { feedFiles, writeFeed, zipOf } from "../../../test/feedFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { listFeeds } from "../../feeds/listFeeds";

const { url, database, drop } = await createTestDatabase();
afterAll(drop);

function data(folder, ...words) {
  const script = fileURLToPath(new URL("../data.ts", import.meta.url));
  const env = { ...process.env, DATABASE_URL: url, INIT_CWD: folder };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ["--import", "tsx", script, ...words],
      { env },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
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
  const server = createServer((_, response) => response.end(served)).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  const address = `http://127.0.0.1:${server.address().port}/village.zip`;

  const { status, stdout, stderr } = await data(
    dirname(zip),
    "import",
    "town.zip",
    broken,
    folder,
    `${address}?key=secret`,
  );

  expect(stdout.split("\n")).toEqual([
    "✓ town.zip: loaded as town, 2020-01-01 to 2039-12-31",
    "  試験バス: 1 line, 2 stops, 2 trips",
    "  Skipped 1 bad row, which cost 1 trip:",
    '    stop_times.txt line 7: arrival_time "late" is not a time such as 08:05:00',
    `✓ ${folder}: loaded as copy, 2020-01-01 to 2039-12-31`,
    "  試験バス: 1 line, 2 stops, 2 trips",
    "  The same timetable as town: each day uses only the newest.",
    `✓ ${address}: loaded as village, 2020-04-01 to 2021-03-31 (it has run out)`,
    "  別バス: 1 line, 2 stops, 1 trip",
    "",
  ]);
  expect(stderr).toContain(`✗ ${broken}: stops.txt line 1: the header has no stop_name column\n`);
  expect(status).toBe(1);
  expect((await listFeeds(database)).map(({ id }) => id)).toEqual(["copy", "town", "village"]);
});

test("--feed names the feed", async () => {
  const folder = writeFeed({ trips: ["3: E 08:00, F 08:10"] }, "unzipped");
  const { status, stdout } = await data(folder, "import", ".", "--feed", "valley");
  expect(stdout).toContain("loaded as valley");
  expect(status).toBe(0);
});
