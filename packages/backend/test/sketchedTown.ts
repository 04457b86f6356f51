import {
  DETOUR_FACTOR,
  METRES_PER_DEGREE,
  parseDay,
  routesReplySchema,
  routesRequestSchema,
} from "@sorosoro/contract";
import { afterAll, beforeAll } from "vitest";
import { importFeed } from "../src/feeds/importFeed";
import { removeFeed } from "../src/feeds/removeFeed";
import { tripId } from "../src/feeds/tripDetails";
import { NO_LIVE_TIMES } from "../src/realtime/liveTimes";
import { findRoutes } from "../src/routes/findRoutes";
import { loadTimetable } from "../src/timetable/loadTimetable";
import { type FeedSketch, writeFeed } from "./feedFiles";
import { createTestDatabase } from "./testDatabase";

const THURSDAY = "2026-06-18";

/** A place on one straight road, so many metres' walk along it. */
export function at(metres: number): [number, number] {
  return [35 + metres / DETOUR_FACTOR / METRES_PER_DEGREE, 135];
}

/** `along({ A: 0, B: 5000 })` gives a sketch's stops. */
export function along(stops: Record<string, number>) {
  return Object.fromEntries(Object.entries(stops).map(([id, metres]) => [id, at(metres)]));
}

export function poleAt(metres: number, columns: object) {
  const [stop_lat, stop_lon] = at(metres);
  return { stop_lat, stop_lon, ...columns };
}

export const clock = (time: string) => time.slice(11, 16);
export const ridesOf = ({ legs }) => legs.filter(({ mode }) => mode !== "walk");

/** An option's rides, as in `12 A 08:00 B 08:10, 7 B 08:15 C 08:30`. */
export function inBrief(option) {
  return ridesOf(option)
    .map((leg) =>
      [leg.lineName, leg.fromName, clock(leg.depart), leg.toName, clock(leg.arrive)].join(" "),
    )
    .join(", ");
}

/** `08:00` is on the Thursday; `2026-06-20 00:05` has its own date. */
function instant(time?: string) {
  return time && `${time.includes(" ") ? time.replace(" ", "T") : `${THURSDAY}T${time}`}+09:00`;
}

function townOf(timetable, live) {
  const point = ([lat, lon]) => ({ lat, lon });

  function search(fromM, toM, time, { arriveBy, now = "2026-01-01 00:00", ...rest } = {}) {
    const request = routesRequestSchema.parse({
      origin: point(at(fromM)),
      destination: point(at(toM)),
      departAt: instant(time),
      arriveBy: instant(arriveBy),
      ...rest,
    });
    const reply = findRoutes(timetable, live, request, Date.parse(instant(now)));
    return routesReplySchema.parse(JSON.parse(JSON.stringify(reply)));
  }

  /** The same town with news of the Thursday's trips: `{ t1: { delay: 120, skips: [1] } }`. */
  function withNews(news) {
    const patterns = timetable.editions.flatMap(({ edition }) => edition.patterns);
    const trips = patterns.map((pattern) => [
      pattern,
      [...pattern.starts.keys()].flatMap((trip) => {
        const item = news[tripId(pattern, trip)];
        if (!item) return [];
        const { delay, skips = [], cancelled = false } = item;
        const calls = [...pattern.poles.keys()].map((call) =>
          skips.includes(call) ? { skipped: true } : { arrivalDelay: delay, departureDelay: delay },
        );
        return [{ trip, serviceDay: parseDay(THURSDAY), cancelled, calls }];
      }),
    ]);
    return townOf(timetable, { ...NO_LIVE_TIMES, trips: new Map(trips) });
  }

  const ways = (...request) => search(...request).options.map(inBrief);
  return { timetable, live, search, ways, withNews };
}

/** Gives a function that takes sketched feeds through the importer and the database into a town. */
export function useSketchedTowns() {
  let store;
  beforeAll(async () => {
    store = await createTestDatabase();
  });
  afterAll(() => store.drop());

  return async (...sketches: (FeedSketch & { feedId?: string })[]) => {
    const { database } = store;
    const feedIds = sketches.map(({ feedId }, index) => feedId ?? `feed-${index}`);
    for (const [index, sketch] of sketches.entries()) {
      const feed = writeFeed({ operator: `第${index + 1}交通`, ...sketch });
      await importFeed(database, feed, { feedId: feedIds[index] });
    }
    const timetable = await loadTimetable(database);
    for (const feedId of new Set(feedIds)) await removeFeed(database, feedId);
    return townOf(timetable, NO_LIVE_TIMES);
  };
}
