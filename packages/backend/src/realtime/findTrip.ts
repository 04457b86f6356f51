import { type Day, type Instant, japanDay, MINUTE_MS, startOfDay } from "@sorosoro/contract";
import { remember } from "../core/remember";
import type { Edition, LoadedEdition, Pattern, Trip } from "../feeds/edition";
import { DATE, TIME } from "../feeds/gtfs/fieldValues";
import { publishedTripId, tripEnd, tripIds } from "../feeds/tripDetails";
import { type TripDescriptor, TripRelationship } from "./liveMessage";
import { startTimesOf } from "./startTime";

/** One trip on one service day. */
export interface TripRun extends Trip {
  edition: Edition;
  serviceDay: Day;
}

/** With no date, news is of today's run unless yesterday's or tomorrow's is this near. */
const OTHER_DAY_MS = 180 * MINUTE_MS;
/** A vehicle that keeps only an interval is taken for the listed run that starts this near. */
const UNSCHEDULED_START_MS = 15 * MINUTE_MS;

const tripsByEdition = new WeakMap<Edition, Map<string, Trip[]>>();

/** A trip of `frequencies.txt` has one id for all its runs. */
function tripsWithId(edition: Edition, tripId: string): Trip[] {
  let byId = tripsByEdition.get(edition);
  if (!byId) {
    byId = new Map();
    for (const pattern of edition.patterns) {
      for (const [trip, id] of tripIds(pattern).map(publishedTripId).entries()) {
        remember(byId, id, (): Trip[] => []).push({ pattern, trip });
      }
    }
    tripsByEdition.set(edition, byId);
  }
  return byId.get(tripId) ?? [];
}

function namedTrips(edition: Edition, descriptor: TripDescriptor): Trip[] {
  const { tripId, routeId, directionId, startTime } = descriptor;
  const isOnRoute = ({ line }: Pattern): boolean => edition.lines[line].id === routeId;
  if (tripId) {
    return tripsWithId(edition, tripId).filter(({ pattern }) => !routeId || isOnRoute(pattern));
  }
  if (!startTime) return [];
  return edition.patterns
    .filter((pattern) => isOnRoute(pattern) && pattern.direction === directionId)
    .flatMap((pattern) => Array.from(pattern.starts, (_, trip) => ({ pattern, trip })));
}

function instantOn(day: Day, seconds: number): Instant {
  return startOfDay(day) + seconds * 1000;
}

function distance(instant: Instant, from: Instant, to: Instant): number {
  return Math.max(from - instant, instant - to, 0);
}

/** How far a run starts from when a descriptor says: Infinity if it is on another day. */
function startGap(run: TripRun, named: TripDescriptor, startDay?: Day, seconds?: number): number {
  const date = startDay ?? run.serviceDay;
  if (seconds === undefined) return date === run.serviceDay ? 0 : Infinity;
  // As instants, 24:20:00 on one date and 00:20:00 on the next are the same start.
  const [ready, leaves] = startTimesOf(run.pattern, run.trip, named).map((time) =>
    instantOn(run.serviceDay, time),
  );
  const dates = startDay === undefined ? [date - 1, date, date + 1] : [date];
  return Math.min(...dates.map((day) => distance(instantOn(day, seconds), ready, leaves)));
}

/** The run of a trip that news with no date is of, if any. */
function undatedRun(runs: TripRun[], sentAt: Instant): TripRun[] {
  const isNear = ({ pattern, trip, serviceDay }: TripRun): boolean => {
    const leaves = instantOn(serviceDay, pattern.starts[trip]);
    const ends = instantOn(serviceDay, tripEnd(pattern, trip));
    return distance(sentAt, leaves, ends) <= OTHER_DAY_MS;
  };
  const run = runs.find(isNear) ?? runs.find(({ serviceDay }) => serviceDay === japanDay(sentAt));
  return run ? [run] : [];
}

/** The one run of this edition that a descriptor names. Nothing if it names none, or several. */
export function findTrip(
  loaded: LoadedEdition,
  descriptor: TripDescriptor,
  sentAt: Instant,
): TripRun | undefined {
  const { edition } = loaded;
  const { startDate = "", startTime = "" } = descriptor;
  const [startDay, seconds] = [DATE.parse(startDate), TIME.parse(startTime)];
  if ((startDate && startDay === undefined) || (startTime && seconds === undefined))
    return undefined;
  const day = startDay ?? japanDay(sentAt);
  const keepsInterval = descriptor.scheduleRelationship === TripRelationship.unscheduled;
  const isRunning = ({ pattern, trip, serviceDay }: TripRun): boolean =>
    loaded.servicesOn(serviceDay)?.running[pattern.services[trip]] === 1;

  const [best, second] = namedTrips(edition, descriptor)
    .flatMap((trip) => {
      const runs = [day - 1, day, day + 1].map((serviceDay) => ({ ...trip, edition, serviceDay }));
      return startDate ? runs : undatedRun(runs, sentAt);
    })
    .map((run) => ({ run, gap: startGap(run, descriptor, startDay, seconds) }))
    .filter(({ run, gap }) => gap <= (keepsInterval ? UNSCHEDULED_START_MS : 0) && isRunning(run))
    .toSorted((a, b) => a.gap - b.gap);
  return best?.gap === second?.gap ? undefined : best.run;
}
