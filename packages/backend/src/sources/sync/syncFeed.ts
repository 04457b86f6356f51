import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import type { Day } from "@sorosoro/contract";
import type { LimitFunction } from "p-limit";
import type { Database } from "../../core/database";
import { DownloadError, downloadIfChanged, type DownloadOptions } from "../../core/download";
import { prefectureAt } from "../../core/prefectures";
import type { StoredEdition } from "../../feeds/editionRepository";
import { summaryOf } from "../../feeds/editionSummary";
import { MAX_FEED_BYTES } from "../../feeds/gtfs/limits";
import type { ImportReport } from "../../feeds/importFeed";
import { readFeed } from "../../feeds/readFeed";
import { removeEdition } from "../../feeds/removeFeed";
import { storeEdition } from "../../feeds/storeEdition";
import type { ListedFeed, ListedFile } from "../../integrations/catalogue";
import type { FeedSourceRow, FetchedFile } from "../models";
import { saveFeedSource } from "../repository";
import type { FeedReport } from "./syncReport";

/** What all the feeds of one sync share. */
export interface SyncContext {
  database: Database;
  prefecture?: number;
  download?: DownloadOptions;
  /** Files are read one at a time, which bounds the memory that a sync needs. */
  inTurn: LimitFunction;
}

/** A listed feed, with what the database held of it when the sync began. */
export interface FeedToSync {
  catalogue: string;
  listed: ListedFeed;
  source?: FeedSourceRow;
  editions: StoredEdition[];
}

interface FeedProgress {
  feedId: string;
  prefecture?: number;
  /** The first day of each stored edition, by its id. */
  firstDays: Map<number | undefined, Day>;
  files: FetchedFile[];
  imports: ImportReport[];
}

/** Some servers say so with a refusal, which is believed unless the catalogue announces a file. */
function saysNoNextEdition(error: unknown, { isNext, version, doubtful }: ListedFile): boolean {
  const isAnnounced = version !== undefined && !doubtful;
  const statuses = isAnnounced ? [404, 410] : [204, 400, 403, 404, 410];
  return isNext && error instanceof DownloadError && statuses.includes(error.status ?? 0);
}

function isElsewhere(context: SyncContext, { prefecture }: FeedProgress): boolean {
  return !!context.prefecture && !!prefecture && prefecture !== context.prefecture;
}

function firstDaysOf({ firstDays }: FeedProgress, files: FetchedFile[]): Day[] {
  return files.flatMap(({ editionId }) => firstDays.get(editionId) ?? []);
}

async function sha256Of(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("base64url");
}

/** Gives the id of the edition that the file is stored as, if it is. */
async function importFile(
  context: SyncContext,
  feed: FeedProgress,
  path: string,
): Promise<number | undefined> {
  const content = await readFeed(path);
  const { centre } = summaryOf(content);
  feed.prefecture ??= centre && prefectureAt(centre);
  if (isElsewhere(context, feed)) return undefined;

  // A next file that begins no later than the current one can't be told from it by date. It is
  // loaded once its publisher makes it the current one.
  const { firstDay } = content.edition;
  if (firstDaysOf(feed, feed.files).some((day) => day >= firstDay)) return undefined;

  const stored = await storeEdition(context.database, content, { feedId: feed.feedId });
  if (stored.outcome !== "unchanged") feed.imports.push({ ...stored, ...content.omissions });
  feed.firstDays.set(stored.id, firstDay);
  return stored.id;
}

async function fetchFile(
  context: SyncContext,
  feed: FeedProgress,
  { url, version, doubtful }: ListedFile,
  known?: FetchedFile,
): Promise<FetchedFile | undefined> {
  if (version !== undefined && version === known?.version) return known;
  const options = { ...context.download, maxBytes: MAX_FEED_BYTES };
  if (doubtful && !known?.editionId) options.retries = 0;
  // A new version may be an older file, as when the next edition becomes the current one.
  const validators = version === undefined ? known?.validators : undefined;
  const download = await downloadIfChanged(url, validators ?? {}, options);
  if (!download) return known;
  try {
    const sha256 = await sha256Of(download.path);
    const editionId =
      sha256 === known?.sha256
        ? known.editionId
        : await context.inTurn(() => importFile(context, feed, download.path));
    return { url, version, validators: download.validators, sha256, editionId };
  } finally {
    await download.discard();
  }
}

interface Failure {
  reason: string;
  /** The catalogue expected no file there, and there never was one. */
  expected: boolean;
}

/** Adds what is now known of one address to `feed.files`. A failure leaves that as it was. */
async function syncFile(
  context: SyncContext,
  feed: FeedProgress,
  file: ListedFile,
  known?: FetchedFile,
): Promise<Failure | undefined> {
  const { url, version, isNext, doubtful } = file;
  try {
    const fetched = await fetchFile(context, feed, file, known);
    if (fetched && !isElsewhere(context, feed)) feed.files.push(fetched);
    return undefined;
  } catch (error) {
    if (saysNoNextEdition(error, file)) {
      if (doubtful) feed.files.push({ url, version });
      return undefined;
    }
    if (known) feed.files.push(known);
    const reason = `${isNext ? "next edition: " : ""}${(error as Error).message}`;
    return { reason, expected: doubtful && !known?.editionId };
  }
}

/**
 * Editions that the publisher no longer offers, and that would be used in the current one's place.
 * One that begins after all that were synced was imported by hand, and stays.
 */
function withdrawnEditions(
  feed: FeedProgress,
  before: FetchedFile[],
  current?: ListedFile,
): number[] {
  const [currentDay = Infinity] = firstDaysOf(
    feed,
    feed.files.filter(({ url }) => url === current?.url),
  );
  const lastSynced = Math.max(...firstDaysOf(feed, before));
  const offered = firstDaysOf(feed, feed.files);
  return [...feed.firstDays]
    .filter(([, day]) => currentDay < day && day <= lastSynced && !offered.includes(day))
    .flatMap(([id]) => id ?? []);
}

function outcomeOf(
  feed: FeedProgress,
  failures: Failure[],
  wasLoaded: boolean,
  withdrawn: number[],
): Pick<FeedReport, "outcome" | "reason"> {
  const fault = failures.find(({ expected }) => !expected);
  if (fault) return { outcome: "failed", reason: fault.reason };
  if (feed.firstDays.size === 0) return { outcome: "unavailable", reason: failures[0]?.reason };
  if (!wasLoaded) return { outcome: "added" };
  if (withdrawn.length > 0) return { outcome: "updated", reason: "an edition was withdrawn" };
  return { outcome: feed.imports.length > 0 ? "updated" : "unchanged" };
}

/** Brings one feed up to date. Gives nothing for a feed outside the prefecture being synced. */
export async function syncFeed(
  context: SyncContext,
  { catalogue, listed, source, editions }: FeedToSync,
): Promise<FeedReport | undefined> {
  const { database } = context;
  const { id: feedId, credit, liveUrls: listedLiveUrls } = listed;
  const feed: FeedProgress = {
    feedId,
    prefecture: listed.prefecture ?? source?.prefecture ?? undefined,
    firstDays: new Map(editions.map(({ id, firstDay }) => [id, firstDay])),
    files: [],
    imports: [],
  };
  if (isElsewhere(context, feed)) return undefined;
  // First, so that no edition is ever served without its credit, even if this process is killed.
  if (!source?.catalogue) await saveFeedSource(database, feedId, { catalogue, credit });

  const before = (source?.files ?? []).filter(
    ({ editionId }) => !editionId || feed.firstDays.has(editionId),
  );
  const failures: Failure[] = [];
  for (const file of listed.files) {
    const failure = await syncFile(
      context,
      feed,
      file,
      before.find(({ url }) => url === file.url),
    );
    if (failure) failures.push(failure);
    if (isElsewhere(context, feed)) {
      await saveFeedSource(database, feedId, { prefecture: feed.prefecture, problem: null });
      return undefined;
    }
  }
  const withdrawn = withdrawnEditions(feed, before, listed.files[0]);
  for (const id of withdrawn) await removeEdition(database, id);

  const { prefecture = null, files, imports } = feed;
  const { outcome, reason } = outcomeOf(feed, failures, editions.length > 0, withdrawn);
  const problem = outcome === "failed" ? reason : null;
  await saveFeedSource(database, feedId, {
    credit,
    listedLiveUrls,
    prefecture,
    files,
    problem,
    syncedAt: new Date(),
  });
  return { feedId, title: credit.title.ja, outcome, reason, imports };
}
