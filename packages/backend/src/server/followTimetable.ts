import type { Logger } from "pino";
import type { Database } from "../core/database";
import { readDataRevision } from "../core/dataRevision";
import { pause } from "../core/pause";
import { loadTimetable } from "../timetable/loadTimetable";
import type { Timetable } from "../timetable/timetable";

const POLL_MS = 1000;
const MAX_REST_MS = 5000;

export interface FollowedTimetable {
  /** Nothing until the first load. A search reads it once, and so sees one revision throughout. */
  current(): Timetable | undefined;
  /** Settles with the first load. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

/** Keeps the database's timetable in memory. Through any failure, the last good one is served. */
export function followTimetable(
  database: Database,
  logger: Logger,
  onFailure: () => void,
): FollowedTimetable {
  const stopping = new AbortController();
  let timetable: Timetable | undefined;
  let failing = false;
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => (markReady = resolve));

  async function refresh(): Promise<void> {
    if (timetable?.revision === (await readDataRevision(database))) return;
    timetable = await loadTimetable(database, timetable);
    const { revision, editions } = timetable;
    logger.info({ revision, editions: editions.length }, "timetable loaded");
    markReady();
  }

  async function attempt(): Promise<void> {
    try {
      await refresh();
      if (failing) logger.info("timetable is current again");
      failing = false;
    } catch (error) {
      if (!failing) logger.error({ err: error }, "timetable can't be refreshed");
      failing = true;
      onFailure();
    }
  }

  async function follow({ signal }: AbortController): Promise<void> {
    while (!signal.aborted) {
      const start = performance.now();
      await attempt();
      // A sync commits feed after feed. Resting as long as a load took leaves time for searches.
      const rest = Math.min(Math.max(POLL_MS, performance.now() - start), MAX_REST_MS);
      await pause(rest, signal);
    }
  }

  const following = follow(stopping);
  return {
    current: () => timetable,
    ready,
    async stop() {
      stopping.abort();
      await following;
    },
  };
}
