import { type Day, DAY_S, HORIZON_MIN } from "@sorosoro/contract";
import type { DayServices, Trip } from "../feeds/edition";
import { tripEnd } from "../feeds/tripDetails";
import { NEVER, type Run } from "../planner/network";
import type { LiveTimes, LiveTrip } from "../realtime/liveTimes";
import type { Course } from "./courses";

/** A schedule reaches as far as a search made at the very end of its day does. */
export const SCHEDULE_END_S: number = DAY_S + 60 * HORIZON_MIN;

/** One of a feed's trips on one day. Times are in the seconds of the schedule that holds it. */
export interface DatedTrip extends Trip {
  start: number;
  /** The network's number for its first call. */
  firstCall: number;
  live: LiveTrip | undefined;
}

export interface TimedRun extends Run {
  course: Course;
  serviceDay: Day;
  holidayUnconfirmed: boolean;
  trips: DatedTrip[];
  /** Read as `arrivals` is. */
  departures: Int32Array;
}

export function arrivalAt({ start, row, arrivals }: TimedRun, call: number): number {
  return start + arrivals[row + call];
}

export function departureAt({ start, row, departures }: TimedRun, call: number): number {
  return start + departures[row + call];
}

export function tripAt({ trips }: TimedRun, call: number): DatedTrip {
  let part = trips.length - 1;
  while (trips[part].firstCall > call) part--;
  return trips[part];
}

function rowOf({ pattern, trip, firstCall }: DatedTrip): number {
  return pattern.timings[trip] * pattern.poles.length - firstCall;
}

export function scheduledArrival(trip: DatedTrip, call: number): number {
  return trip.start + trip.pattern.arrivals[rowOf(trip) + call];
}

export function scheduledDeparture(trip: DatedTrip, call: number): number {
  return trip.start + trip.pattern.departures[rowOf(trip) + call];
}

type Times = Pick<TimedRun, "start" | "row" | "arrivals" | "departures" | "earliest" | "latest">;

function storedTimes(trip: DatedTrip): Times {
  const { pattern, start, firstCall } = trip;
  return {
    start,
    row: rowOf(trip),
    arrivals: pattern.arrivals,
    departures: pattern.departures,
    earliest: scheduledDeparture(trip, firstCall),
    latest: scheduledArrival(trip, firstCall + pattern.poles.length - 1),
  };
}

/**
 * The times that a rider can count on. A late vehicle may catch up and an early one may be held, so
 * it leaves at the earlier of its scheduled and live times and arrives at the later.
 */
function safeTimes(trips: readonly DatedTrip[]): Times {
  const arrivals: number[] = [];
  const departures: number[] = [];
  let expected = -NEVER;
  for (const trip of trips) {
    const carriedDelay = Math.max(0, expected - scheduledDeparture(trip, trip.firstCall));
    for (let position = 0; position < trip.pattern.poles.length; position++) {
      const call = trip.firstCall + position;
      const { arrivalDelay, departureDelay, skipped } = trip.live?.calls[position] ?? {};
      if (skipped || trip.live?.cancelled) {
        arrivals.push(NEVER);
        departures.push(NEVER);
        continue;
      }
      const lateBy = Math.max(0, arrivalDelay ?? departureDelay ?? carriedDelay);
      expected = Math.max(expected, scheduledArrival(trip, call) + lateBy);
      arrivals.push(expected);
      departures.push(scheduledDeparture(trip, call) + Math.min(0, departureDelay ?? 0));
      expected = Math.max(expected, scheduledDeparture(trip, call) + (departureDelay ?? 0));
    }
    if (trip.live?.cancelled) expected = NEVER;
  }
  return {
    start: 0,
    row: 0 - trips[0].firstCall,
    arrivals: new Int32Array(arrivals),
    departures: new Int32Array(departures),
    earliest: Math.min(...departures),
    latest: expected,
  };
}

/** One service day as a schedule sees it. */
export interface ServiceDay extends DayServices {
  day: Day;
  /** Its midnight, in the schedule's seconds. */
  midnight: number;
}

/** A course's runs on the schedule's own service day, or those of a neighbouring day that reach into it. */
export function runsOf(
  course: Course,
  courseStart: number,
  { day, midnight, running, holidayUnconfirmed, replacedLines }: ServiceDay,
  liveTimes: LiveTimes,
): TimedRun[] {
  const { patterns } = course;
  const last = patterns.length - 1;
  const isOutOfReach =
    midnight > 0
      ? midnight + patterns[0].starts[0] > SCHEDULE_END_S
      : midnight + course.latestEnd < 0;
  if (isOutOfReach || replacedLines?.has(patterns[0].line)) return [];
  const reachesSchedule = (numbers: number[]): boolean =>
    midnight + patterns[0].starts[numbers[0]] <= SCHEDULE_END_S &&
    midnight + tripEnd(patterns[last], numbers[last]) >= 0;
  const all = course.tripsWhen(running);
  const vehicles = midnight === 0 ? all : all.filter(reachesSchedule);
  return vehicles.map((numbers) => {
    let nextCall = courseStart;
    const trips = patterns.map((pattern, part): DatedTrip => {
      const trip = numbers[part];
      const firstCall = nextCall;
      nextCall += pattern.poles.length;
      const live = liveTimes.trips
        .get(pattern)
        ?.find((news) => news.trip === trip && news.serviceDay === day);
      const start = midnight + pattern.starts[trip];
      return { pattern, trip, start, firstCall, live };
    });
    const [first] = trips;
    const block = first.pattern.blocks?.[first.trip] ?? -1;
    const { start, row, arrivals, departures, earliest, latest } =
      trips.length === 1 && !first.live ? storedTimes(first) : safeTimes(trips);
    const vehicle = block < 0 ? undefined : `${block} ${course.feed.feedId}`;
    return {
      start,
      row,
      arrivals,
      departures,
      earliest,
      latest,
      vehicle,
      course,
      serviceDay: day,
      holidayUnconfirmed,
      trips,
    };
  });
}
