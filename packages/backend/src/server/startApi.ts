import type { Instant } from "@sorosoro/contract";
import type { Express } from "express";
import type { Logger } from "pino";
import type { Database } from "../core/database";
import { HttpError } from "../core/httpError";
import { pollLiveTimes } from "../realtime/pollLiveTimes";
import type { TimetableContext } from "../timetable/timetable";
import { type AppSettings, createApp } from "./createApp";
import { followTimetable } from "./followTimetable";
import { createMetrics, type Metrics } from "./metrics";

export interface ApiOptions {
  /** Already migrated. It stays open after `stop`. */
  database: Database;
  settings: AppSettings;
  logger: Logger;
  now?: () => Instant;
}

export interface Api {
  app: Express;
  context: TimetableContext;
  metrics: Metrics;
  /** Settles once searches are answered. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

const NO_EDITIONS = [] as const;
const NOT_READY = new HttpError(503, "not_ready", "The timetables are loading. Try again shortly.");

/** The app and the background work that keeps its timetables and live times current. */
export function startApi({ database, settings, logger, now = Date.now }: ApiOptions): Api {
  const timetable = followTimetable(database, logger, () => metrics.countFailure("timetable"));
  const live = pollLiveTimes({
    database,
    editions: () => timetable.current()?.editions ?? NO_EDITIONS,
    now,
    onFailure(error, feed) {
      logger.warn({ feed, reason: error.message }, "live times can't be read");
      metrics.countFailure("live_times");
    },
  });
  const context: TimetableContext = {
    timetable() {
      const current = timetable.current();
      if (!current) throw NOT_READY;
      return current;
    },
    liveTimes: () => live.current(),
    now,
  };
  const metrics = createMetrics({ ...context, timetable: timetable.current });
  return {
    app: createApp({ database, context, settings, logger, metrics }),
    context,
    metrics,
    ready: timetable.ready,
    async stop() {
      await Promise.all([timetable.stop(), live.stop()]);
    },
  };
}
