import { isDeepStrictEqual } from "node:util";
import { type Instant, MINUTE_MS } from "@sorosoro/contract";
import pLimit from "p-limit";
import type { Database } from "../core/database";
import { withoutSecrets } from "../core/download";
import { pause } from "../core/pause";
import type { LoadedEdition } from "../feeds/edition";
import { readLiveUrls } from "../sources/repository";
import { MAX_AGE_MS } from "./editionNews";
import { fetchLiveMessage } from "./fetchLiveMessage";
import { holdLiveTimes } from "./holdLiveTimes";
import type { LiveMessage } from "./liveMessage";
import type { LiveTimes } from "./liveTimes";

const SCHEDULE = {
  /** How often the addresses are read from the database. */
  addressesMs: 2000,
  pollMs: 30_000,
  timeoutMs: 8000,
};
const AT_A_TIME = 6;
/** A failing source waits twice as long after each failure, but no more than this many polls. */
const LONGEST_BACK_OFF = 4;
/** A message dated further ahead would pass for fresh long after its source had stopped. */
const MAX_CLOCK_LEAD_MS = MINUTE_MS;

export interface PollOptions {
  database: Database;
  editions(): readonly LoadedEdition[];
  now(): Instant;
  /** With no feed, it is the database that failed. */
  onFailure(error: Error, feedId?: string): void;
  schedule?: typeof SCHEDULE;
}

export interface LiveTimesPoll {
  current(): LiveTimes;
  stop(): Promise<void>;
}

interface Source {
  message?: LiveMessage;
  dropped: AbortController;
}

function refuseIfStale({ createdAt }: LiveMessage, now: Instant): void {
  const seconds = Math.round(Math.abs(now - createdAt) / 1000);
  if (now - createdAt > MAX_AGE_MS) throw new Error(`its message is ${seconds} s old`);
  if (createdAt - now > MAX_CLOCK_LEAD_MS) throw new Error(`its clock is ${seconds} s ahead`);
}

/** Reads every feed's GTFS-Realtime addresses on a schedule of its own, until stopped. */
export function pollLiveTimes(options: PollOptions): LiveTimesPoll {
  const { database, editions, now, onFailure, schedule = SCHEDULE } = options;
  const stopped = new AbortController();
  const inTurn = pLimit(AT_A_TIME);
  const sources = new Map<string, Source>();
  let urlsByFeed = new Map<string, string[]>();
  const held = holdLiveTimes(
    editions,
    (feedId) => urlsByFeed.get(feedId)?.flatMap((url) => sources.get(url)?.message ?? []) ?? [],
    now,
  );

  async function poll(url: string, feedId: string, source: Source): Promise<void> {
    const { signal } = source.dropped;
    let failures = 0;
    while (!signal.aborted) {
      try {
        const message = await inTurn(() => fetchLiveMessage(url, schedule.timeoutMs, signal));
        refuseIfStale(message, now());
        // One of a source's caches may still hold the message before last.
        if (message.createdAt >= (source.message?.createdAt ?? 0)) source.message = message;
        failures = 0;
        held.refresh();
      } catch (error) {
        if (signal.aborted) return;
        failures++;
        const { message } = ((error as Error).cause ?? error) as Error;
        onFailure(new Error(`${withoutSecrets(url)}: ${message}`), feedId);
      }
      const backOff = Math.min(2 ** Math.max(failures - 1, 0), LONGEST_BACK_OFF);
      await pause(schedule.pollMs * backOff, signal);
    }
  }

  /** Polls these addresses and no others. One that several feeds share is read once. */
  function follow(wanted: Map<string, string[]>): void {
    urlsByFeed = wanted;
    const feedsByUrl = new Map([...wanted].flatMap(([id, urls]) => urls.map((url) => [url, id])));
    for (const [url, source] of sources) {
      if (feedsByUrl.has(url)) continue;
      source.dropped.abort();
      sources.delete(url);
    }
    for (const [url, feedId] of feedsByUrl) {
      if (sources.has(url)) continue;
      const source = { dropped: new AbortController() };
      sources.set(url, source);
      void poll(url, feedId, source);
    }
    held.refresh();
  }

  async function followDatabase(): Promise<void> {
    while (!stopped.signal.aborted) {
      try {
        const wanted = await readLiveUrls(database);
        if (!stopped.signal.aborted && !isDeepStrictEqual(wanted, urlsByFeed)) follow(wanted);
      } catch (error) {
        if (!stopped.signal.aborted) onFailure(error as Error);
      }
      await pause(schedule.addressesMs, stopped.signal);
    }
  }

  const following = followDatabase();
  return {
    current: held.current,
    async stop() {
      stopped.abort();
      follow(new Map());
      await following;
    },
  };
}
