import { type Day, japanDay } from "@sorosoro/contract";
import pLimit from "p-limit";
import type { Database } from "../../core/database";
import type { DownloadOptions } from "../../core/download";
import type { OnProgress } from "../../core/progress";
import { listFeeds } from "../../feeds/listFeeds";
import type { Catalogue, ListedFeed } from "../../integrations/catalogue";
import { readFeedSources } from "../repository";
import { retireFeeds } from "./retireFeeds";
import { type FeedToSync, syncFeed } from "./syncFeed";
import type { CatalogueReport, FeedReport } from "./syncReport";

const DOWNLOADS_AT_A_TIME = 4;
const MAX_CATALOGUE_BYTES = 64 * 2 ** 20;

export interface SyncOptions {
  /** Only this prefecture's feeds are loaded or removed. */
  prefecture?: number;
  /** The ids of feeds to leave as they are. */
  skip?: string[];
  /** Removes what is no longer listed, however much that is. */
  prune?: boolean;
  today?: Day;
  download?: DownloadOptions;
  onProgress?: OnProgress;
}

async function syncFeeds(
  database: Database,
  feeds: FeedToSync[],
  { prefecture, download, onProgress }: SyncOptions,
): Promise<FeedReport[]> {
  const context = { database, prefecture, download, inTurn: pLimit(1) };
  const downloads = pLimit(DOWNLOADS_AT_A_TIME);
  let done = 0;
  const reports = await downloads
    .map(feeds, async (feed) => {
      const report = await syncFeed(context, feed);
      done++;
      onProgress?.({
        step: `${feed.catalogue}, ${done} of ${feeds.length} feeds`,
        done,
        total: feeds.length,
      });
      return report;
    })
    // Only the loss of the database gets this far, and then there is no use in downloading more.
    .finally(downloads.clearQueue);
  return reports.filter((report) => report !== undefined);
}

async function syncListed(
  database: Database,
  catalogue: string,
  listing: ListedFeed[],
  options: SyncOptions,
): Promise<CatalogueReport> {
  const { prefecture, skip = [] } = options;
  const sources = await readFeedSources(database);
  const loaded = new Map((await listFeeds(database)).map(({ id, editions }) => [id, editions]));
  const listed = new Map(listing.map((feed) => [feed.id, feed]));
  const running = [...listed.values()].filter(
    (feed) =>
      !feed.discontinued &&
      !skip.includes(feed.id) &&
      (!prefecture || (feed.prefecture ?? prefecture) === prefecture),
  );
  const open = running
    .filter(({ credit }) => credit.licence)
    .map((feed) => ({
      catalogue,
      listed: feed,
      source: sources.get(feed.id),
      editions: loaded.get(feed.id) ?? [],
    }));
  const skipped = running
    .filter(({ id, credit }) => !credit.licence && !loaded.has(id))
    .map(({ id, credit }): FeedReport => ({
      feedId: id,
      title: credit.title.ja,
      outcome: "skipped",
      reason: "it names no open licence, such as CC BY 4.0",
    }));

  const synced = await syncFeeds(database, open, options);
  // Afterwards, so that a feed that has moved to another id is never missing.
  const own = [...sources.values()].filter(
    (row) => row.catalogue === catalogue && !skip.includes(row.feedId),
  );
  const { failure, feeds } = await retireFeeds(
    database,
    own,
    listed,
    new Set(loaded.keys()),
    options,
  );
  return { catalogue, failure, feeds: [...synced, ...skipped, ...feeds] };
}

async function syncCatalogue(
  database: Database,
  { id, list }: Catalogue,
  options: SyncOptions,
): Promise<CatalogueReport> {
  const { today = japanDay(Date.now()), download, onProgress } = options;
  onProgress?.({ step: `${id}, reading the catalogue` });
  let listing: ListedFeed[];
  try {
    listing = await list(today, { ...download, maxBytes: MAX_CATALOGUE_BYTES });
  } catch (error) {
    return { catalogue: id, failure: (error as Error).message, feeds: [] };
  }
  if (listing.length === 0) return { catalogue: id, failure: "it lists no feeds", feeds: [] };
  return syncListed(database, id, listing, options);
}

/** Brings the database up to date with each catalogue. A second sync waits for the first to end. */
export function syncCatalogues(
  database: Database,
  catalogues: Catalogue[],
  options: SyncOptions = {},
): Promise<CatalogueReport[]> {
  // This transaction only holds the lock, which PostgreSQL frees if the process dies.
  return database.transaction(async (transaction) => {
    options.onProgress?.({ step: "waiting for any other sync to finish" });
    await database.query(
      `SET LOCAL idle_in_transaction_session_timeout = 0;
       SELECT pg_advisory_xact_lock(hashtext('sorosoro sync'))`,
      { transaction },
    );
    const reports: CatalogueReport[] = [];
    for (const catalogue of catalogues)
      reports.push(await syncCatalogue(database, catalogue, options));
    return reports;
  });
}
