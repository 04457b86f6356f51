import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Database } from "@sorosoro/backend/core/database";
import { importFeed } from "@sorosoro/backend/feeds/importFeed";
import { indexLandmarks } from "@sorosoro/backend/places/indexLandmarks";
import { importAddresses } from "@sorosoro/backend/places/lists/importAddresses";
import { importStations } from "@sorosoro/backend/places/lists/importStations";
import { sourceModels } from "@sorosoro/backend/sources/models";
import { type Row, sampleFeed } from "./feed";
import { LANDMARKS, STATION_ROWS, TOWN_ROWS } from "./places";

/** No value in the sample needs quoting. */
function csvOf(rows: Row[]): string {
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join("\n");
}

/** Writes the sample in the publishers' formats, and loads it through the real importers. */
export async function loadSample(database: Database): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), "sorosoro-sample-"));
  const files = { ...sampleFeed(), "towns.csv": TOWN_ROWS, "stations.csv": STATION_ROWS };
  try {
    for (const [name, rows] of Object.entries(files)) {
      await writeFile(join(folder, name), csvOf(rows));
    }
    await importAddresses(database, join(folder, "towns.csv"));
    await importStations(database, join(folder, "stations.csv"));
    await importFeed(database, folder, { feedId: "sample" });
  } finally {
    await rm(folder, { recursive: true });
  }
  await database.transaction((transaction) => indexLandmarks(database, transaction, LANDMARKS));
  // The importers credit the publisher of each format, who had no hand in these rows.
  await sourceModels(database).mapSources.truncate();
}
