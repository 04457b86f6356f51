import { type Day, DAY_MS, type Instant, japanDay, startOfDay } from "@sorosoro/contract";
import type { Edition, LoadedEdition, Pattern } from "../feeds/edition";
import { DATE, TIME } from "../feeds/gtfs/fieldValues";
import { remember } from "../feeds/numbering";
import { publishedTripId, tripIds } from "../feeds/tripDetails";
import { type TripDescriptor, TripRelationship } from "./liveMessage";

interface Trip {
  pattern: Pattern;
  trip: number;
}

/** One trip on one service day. */
export interface TripRun extends Trip {
  edition: Edition;
  serviceDay: Day;
}

/** With no date, news is of today's run unless yesterday's or tomorrow's is this near. */
const OTHER_DAY_MS = 3 * 3_600_000;
/** A vehicle that keeps only an interval is taken for the listed run that starts this near. */
const UNSCHEDULED_START_S = 900;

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

/** When a run reaches its first stop, leaves it, and reaches its last. */
function spanOf({ pattern, trip, serviceDay }: TripRun): [Instant, Instant, Instant] {
  const first = pattern.timings[trip] * pattern.poles.length;
  const at = (seconds: number): Instant =>
    startOfDay(serviceDay) + (pattern.starts[trip] + seconds) * 1000;
  const last = first + pattern.poles.length - 1;
  return [at(pattern.arrivals[first]), at(pattern.departures[first]), at(pattern.arrivals[last])];
}

function distance(instant: Instant, from: Instant, to: Instant): number {
  return Math.max(from - instant, instant - to, 0);
}

/** How ill a run fits the date and time that a descriptor gives: Infinity if it is another run. */
function misfit(run: TripRun, descriptor: TripDescriptor, sentAt: Instant): number {
  const [ready, leaves, ends] = spanOf(run);
  const date = descriptor.startDate ? DATE.parse(descriptor.startDate) : run.serviceDay;
  if (date === undefined) return Infinity;
  let startMisfit = date === run.serviceDay ? 0 : Infinity;
  if (descriptor.startTime) {
    // As instants, 24:20:00 on one date and 00:20:00 on the next are the same start.
    const start = startOfDay(date) + (TIME.parse(descriptor.startTime) ?? Infinity) * 1000;
    startMisfit = distance(start, ready, leaves);
    if (!descriptor.startDate) startMisfit %= DAY_MS;
  }
  const keepsInterval = descriptor.scheduleRelationship === TripRelationship.unscheduled;
  if (!(startMisfit <= (keepsInterval ? UNSCHEDULED_START_S * 1000 : 0))) return Infinity;
  if (descriptor.startDate) return startMisfit;

  const away = distance(sentAt, leaves, ends);
  return run.serviceDay === japanDay(sentAt) || away <= OTHER_DAY_MS
    ? startMisfit + away
    : Infinity;
}

/** The one run of this edition that a descriptor names. Nothing if it names none, or several. */
export function findTrip(
  loaded: LoadedEdition,
  descriptor: TripDescriptor,
  sentAt: Instant,
): TripRun | undefined {
  const { edition } = loaded;
  const day = DATE.parse(descriptor.startDate ?? "") ?? japanDay(sentAt);
  const [best, second] = namedTrips(edition, descriptor)
    .flatMap((trip) =>
      [day - 1, day, day + 1].map((serviceDay) => ({ ...trip, edition, serviceDay })),
    )
    .map((run) => ({ run, misfit: misfit(run, descriptor, sentAt) }))
    .filter(({ run: { pattern, trip, serviceDay }, misfit }) => {
      return misfit < Infinity && loaded.servicesOn(serviceDay)?.running[pattern.services[trip]];
    })
    .toSorted((a, b) => a.misfit - b.misfit);
  return best?.misfit === second?.misfit ? undefined : best.run;
}
