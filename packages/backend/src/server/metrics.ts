import { type Day, japanDay } from "@sorosoro/contract";
import express, { type Express } from "express";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";
import type { LoadedEdition } from "../feeds/edition";
import type { LiveTimes } from "../realtime/liveTimes";
import type { Timetable } from "../timetable/timetable";

const TASKS = ["timetable", "live_times"] as const;

export interface Metrics {
  registry: Registry;
  timeRequest(path: string, status: number, seconds: number): void;
  countFailure(task: (typeof TASKS)[number]): void;
}

/** What is read at each scrape. */
export interface ServedData {
  timetable(): Timetable | undefined;
  liveTimes(): LiveTimes;
  now(): number;
}

/** For each feed, the latest day that `dayOf` gives for any of its editions. */
function latestByFeed(
  editions: readonly LoadedEdition[] = [],
  dayOf: (loaded: LoadedEdition) => Day,
): Map<string, Day> {
  const earliestFirst = editions.toSorted((a, b) => dayOf(a) - dayOf(b));
  return new Map(earliestFirst.map((loaded) => [loaded.feedId, dayOf(loaded)]));
}

function dataGauges({ timetable, liveTimes, now }: ServedData): Gauge[] {
  const byFeed = { labelNames: ["feed"], registers: [] };
  return [
    new Gauge({
      name: "sorosoro_data_revision",
      help: "The revision of the database that searches are answered from; -1 before the first.",
      registers: [],
      collect() {
        this.set(timetable()?.revision ?? -1);
      },
    }),
    new Gauge({
      ...byFeed,
      name: "sorosoro_feed_age_days",
      help: "Days since a feed's newest edition came into force.",
      collect() {
        const today = japanDay(now());
        const begun = timetable()?.editions.filter(({ edition }) => edition.firstDay <= today);
        const firstDays = latestByFeed(begun, ({ edition }) => edition.firstDay);
        this.reset();
        for (const [feed, firstDay] of firstDays) this.set({ feed }, today - firstDay);
      },
    }),
    new Gauge({
      ...byFeed,
      name: "sorosoro_feed_days_left",
      help: "Days until the last day of a feed's last edition; negative once it has run out.",
      collect() {
        const lastDays = latestByFeed(timetable()?.editions, ({ edition }) => edition.lastDay);
        this.reset();
        for (const [feed, lastDay] of lastDays) this.set({ feed }, lastDay - japanDay(now()));
      },
    }),
    new Gauge({
      name: "sorosoro_live_trips",
      help: "Trips that have fresh live times.",
      registers: [],
      collect() {
        this.set([...liveTimes().trips.values()].reduce((sum, trips) => sum + trips.length, 0));
      },
    }),
  ];
}

export function createMetrics(data: ServedData): Metrics {
  const registry = new Registry();
  for (const gauge of dataGauges(data)) registry.registerMetric(gauge);
  const requests = new Histogram({
    name: "sorosoro_request_duration_seconds",
    help: "Time from a request's headers to the end of its reply.",
    labelNames: ["path", "status"],
    buckets: [0.0005, 0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.5, 2.5],
    registers: [registry],
  });
  const failures = new Counter({
    name: "sorosoro_task_failures_total",
    help: "Failed attempts to refresh the timetable or to read a source of live times.",
    labelNames: ["task"],
    registers: [registry],
  });
  // Prometheus sees no increase in a series that starts at 1.
  for (const task of TASKS) failures.inc({ task }, 0);
  return {
    registry,
    timeRequest: (path, status, seconds) => requests.observe({ path, status }, seconds),
    countFailure: (task) => failures.inc({ task }),
  };
}

/** `GET /metrics`, with the process's own figures, for a port that the public can't reach. */
export function createMetricsApp({ registry }: Metrics): Express {
  collectDefaultMetrics({ register: registry });
  return express().get("/metrics", async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
