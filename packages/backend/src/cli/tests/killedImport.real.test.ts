import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { realDataPath } from "../../../test/realData";
import { buildElsewhere } from "../../../test/serverProcess";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { listFeeds } from "../../feeds/listFeeds";
import { readFeed } from "../../feeds/readFeed";
import { storeEdition } from "../../feeds/storeEdition";

// They begin on the same day, so importing one deletes the other.
const OLD = realDataPath("data", "gtfs", "kumamoto-kumabus.zip");
const NEW = realDataPath("data", "gtfs", "kumabus-later-edition.zip");
const SEARCH = {
  origin: { lat: 32.8007, lon: 130.7038 },
  destination: { lat: 32.7365, lon: 130.7435 },
  departAt: "2026-06-18T09:00:00+09:00",
};

const { url, database, drop } = await createTestDatabase();
const build = await buildElsewhere();
afterAll(() => Promise.all([drop(), build.remove()]));

const contents = { [OLD]: await readFeed(OLD), [NEW]: await readFeed(NEW) };
const load = (path) => storeEdition(database, contents[path], { feedId: "kumabus" });

/** From a server started afresh, so that the answers are the database's and not its memory's. */
async function answers() {
  const server = await startTestServer(database);
  const routes = await (await postJson(`${server.url}/routes`, SEARCH)).json();
  const { places } = await (await fetch(`${server.url}/places?q=通潤山荘`)).json();
  await server.stop();
  return { arrivals: routes.options.map(({ arrive }) => arrive), place: places[0]?.name };
}

async function isStoring() {
  const [locks] = await database.query(
    `SELECT FROM pg_locks JOIN pg_database ON database = pg_database.oid
     WHERE datname = current_database() AND objid = hashtext('sorosoro editions')::oid`,
  );
  return locks.length > 0;
}

function startImport() {
  const child = spawn(process.execPath, ["data.js", "import", NEW, "--feed", "kumabus"], {
    cwd: build.folder,
    env: { DATABASE_URL: url },
    stdio: "ignore",
  });
  const until = async (storing) => {
    while (child.exitCode === null && (await isStoring()) !== storing) await sleep(2);
    return performance.now();
  };
  return { child, ended: once(child, "exit"), until };
}

test("after kill -9 at any moment of an import, the old edition answers and the next run succeeds", async () => {
  const old = await load(OLD);
  const expected = await answers();
  expect(expected.arrivals.length).toBeGreaterThan(0);
  expect(expected.place).toBe("通潤山荘");

  const began = performance.now();
  const rehearsal = startImport();
  const storingFrom = await rehearsal.until(true);
  const storedAt = await rehearsal.until(false);
  expect(await rehearsal.ended).toEqual([0, null]);

  const moments = fc.sample(fc.noBias(fc.nat(1000)), { seed: 9, numRuns: 200 }).values();
  for (let kills = 0; kills < 20;) {
    await load(OLD);
    const { child, ended, until } = startImport();
    // The transaction is a small part of the run, so every other kill is aimed at it.
    const aimed = kills % 2 === 1;
    if (aimed) await until(true);
    await sleep(((storedAt - (aimed ? storingFrom : began)) * moments.next().value) / 1000);
    child.kill("SIGKILL");
    await ended;
    await expect.poll(isStoring, { timeout: 30_000 }).toBe(false);

    const [{ editions }] = await listFeeds(database);
    expect(editions).toHaveLength(1);
    expect(await answers()).toEqual(expected);
    const interrupted = editions[0].digest === old.digest;
    expect((await load(NEW)).outcome).toBe(interrupted ? "replaced" : "unchanged");
    if (interrupted) kills++;
  }

  await load(OLD);
  expect(await startImport().ended).toEqual([0, null]);
  expect((await load(NEW)).outcome).toBe("unchanged");
});
