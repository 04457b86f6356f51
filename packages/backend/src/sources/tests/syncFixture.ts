import { formatDay, parseDay } from "@sorosoro/contract";
import { afterAll, beforeEach } from "vitest";
import { gtfsDataZipPath, listAtGtfsData, NO_CATALOGUES } from "../../../test/catalogueReplies";
import { feedFiles, zipOf } from "../../../test/feedFiles";
import { startPublisher } from "../../../test/publisher";
import { createTestDatabase } from "../../../test/testDatabase";
import { listFeeds } from "../../feeds/listFeeds";
import { readCatalogues } from "../../integrations/readCatalogues";
import { syncCatalogues } from "../sync/syncCatalogues";

/** One trip on a line of its own, so that feeds with different names are different timetables. */
export function zipNamed(name, { from = "20260401", leaves = "08:00", ...sketch } = {}) {
  const trips = [`${name}: ${name}1 ${leaves}, ${name}2 09:00`];
  return zipOf(feedFiles({ operator: name, runs: [from, "20391231"], trips, ...sketch }));
}

/** A database and a publisher, both empty at the start of each test. */
export async function syncFixture() {
  const { database, url: databaseUrl, drop } = await createTestDatabase();
  const publisher = await startPublisher();
  const { files, requests, url } = publisher;
  afterAll(() => Promise.all([drop(), publisher.stop()]));
  beforeEach(async () => {
    await database.query("DELETE FROM feeds; DELETE FROM feed_sources; DELETE FROM map_sources");
    files.clear();
  });

  return {
    database,
    databaseUrl,
    files,
    requests,
    url,
    /** Lists these feeds at gtfs-data.jp, each with a current file. */
    publish(...names) {
      listAtGtfsData(
        files,
        names.map((feed_id) => ({ feed_id })),
      );
      for (const name of names) files.set(gtfsDataZipPath(name), zipNamed(name));
    },
    /** Gives each feed's outcome, and each failed catalogue's reason, by id. */
    async sync({ lists = [], environment, today = "2026-06-18", ...options } = {}) {
      requests.length = 0;
      environment ??= lists.length > 0 ? {} : { GTFS_DATA_URL: `${url}/v2` };
      const reports = await syncCatalogues(
        database,
        readCatalogues(lists, { ...NO_CATALOGUES, ...environment }),
        { today: parseDay(today), download: { backOffMs: 1 }, ...options },
      );
      return Object.fromEntries(
        reports.flatMap(({ catalogue, failure, feeds }) => [
          ...(failure ? [[catalogue, failure]] : []),
          ...feeds.map(({ feedId, outcome, reason }) => [
            feedId,
            reason ? `${outcome}: ${reason}` : outcome,
          ]),
        ]),
      );
    },
    /** Each loaded feed's editions, by their first days. */
    async loaded() {
      const feeds = await listFeeds(database);
      return Object.fromEntries(
        feeds.map(({ id, editions }) => [id, editions.map(({ firstDay }) => formatDay(firstDay))]),
      );
    },
  };
}
