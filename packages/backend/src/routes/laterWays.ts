import { DAY_S, HORIZON_MIN, MAX_END_WALK_M, walkMinutes } from "@sorosoro/contract";
import type { Boarding, Journey, TimeWindow } from "../planner/journey";
import type { DaySchedule } from "../timetable/daySchedule";
import { nightEndAfter } from "../timetable/nightEnd";
import { SCHEDULE_END_S, scheduledArrival, tripAt } from "../timetable/timedRun";
import type { Surroundings } from "./surroundings";

/** Later times are searched in steps that double from this, so that the usual early answer is cheap. */
const FIRST_STEP_S = 3600;
const DAYS_AHEAD = 7;

export interface Way {
  schedule: DaySchedule;
  journey: Journey;
}

/** A day, from the earliest `leaveBy` that is of use on it. */
export interface RestOfDay {
  schedule: DaySchedule;
  from: number;
}

/** A window in which nothing is tight and everything is listed. */
export function between(leaveFrom: number, departBy: number, arriveBy: number): TimeWindow {
  const lookUntil = Math.min(departBy, arriveBy);
  return {
    leaveFrom,
    calmFrom: leaveFrom,
    listUntil: lookUntil,
    lookUntil,
    arriveFrom: leaveFrom,
    arriveBy,
    goal: "earliestArrival",
  };
}

function soonestOf(journeys: Journey[]): Journey | undefined {
  return journeys.sort(
    (a, b) =>
      a.arrive - b.arrive ||
      b.boarding.leaveBy - a.boarding.leaveBy ||
      a.rides.length - b.rides.length,
  )[0];
}

/** The row that a search from a journey's set-off time puts first: it, or one that is better. */
export function asListed({ timetable, ends }: Surroundings, { schedule, journey }: Way): Way {
  const rest = between(journey.boarding.leaveBy, journey.arrive, journey.arrive);
  return { schedule, journey: soonestOf(timetable.planner.plan(ends, schedule, rest).listed)! };
}

/** The way that arrives first, of those with a `leaveBy` from then until a time. */
export function firstWay(
  surroundings: Surroundings,
  { schedule, from }: RestOfDay,
  until: number,
): Way | undefined {
  const { timetable, ends, search } = surroundings;
  const { planner } = timetable;
  const longestWalk = 60 * walkMinutes(MAX_END_WALK_M, ends.walkSpeedMpm);
  const fitsWithMargin = ({ arrive, boarding }: Journey): boolean =>
    arrive - boarding.leaveBy <= 60 * (HORIZON_MIN - search.marginMin);
  planner.prepare(ends, schedule, between(from, SCHEDULE_END_S, SCHEDULE_END_S));
  for (let start = from, length = FIRST_STEP_S; start < until; start += length, length *= 2) {
    const end = Math.min(until, start + length);
    const step = between(
      start,
      end + longestWalk,
      Math.min(SCHEDULE_END_S, end + 60 * HORIZON_MIN),
    );
    const journey = soonestOf(planner.find(ends, schedule, step).filter(fitsWithMargin));
    if (journey) return asListed(surroundings, { schedule, journey });
  }
  return undefined;
}

/** Looks in the rest of a day and then through the week that follows, until something is found. */
export function firstThisWeek<Found>(
  { timetable, live }: Surroundings,
  today: RestOfDay,
  lookIn: (day: RestOfDay) => Found | undefined,
): Found | undefined {
  let found = lookIn(today);
  for (let days = 1; days <= DAYS_AHEAD && !found; days++) {
    const schedule = timetable.scheduleOn(today.schedule.day + days, live);
    found = lookIn({ schedule, from: Math.max(0, today.from - days * DAY_S) });
  }
  return found;
}

export function firstWayThisWeek(surroundings: Surroundings, today: RestOfDay): Way | undefined {
  return firstThisWeek(surroundings, today, (day) => firstWay(surroundings, day, DAY_S));
}

/** Whether this is only another place to catch a journey's first bus, perhaps on its next trip. */
function isOnBusOf({ runs }: DaySchedule, { rides }: Journey, { run, depart }: Boarding): boolean {
  const [first] = rides;
  const bus = runs[first.run];
  const isSameVehicle = bus.vehicle !== undefined && bus.vehicle === runs[run].vehicle;
  const getsOff = scheduledArrival(tripAt(bus, first.alight), first.alight);
  return run === first.run || (isSameVehicle && depart < getsOff);
}

/** Whether no bus that isn't listed leaves later than this journey and still gets there tonight. */
export function isLastWay(
  { timetable, ends }: Surroundings,
  { schedule, journey }: Way,
  searched: TimeWindow,
  listed: readonly Journey[],
): boolean {
  const { leaveBy } = journey.boarding;
  const nightEnd = nightEndAfter(leaveBy);
  const isUnlisted = (boarding: Boarding): boolean =>
    !listed.some((one) => isOnBusOf(schedule, one, boarding));
  // The rest of the window just searched is cheap to look in, and usually settles it.
  const later = [
    between(leaveBy + 1, searched.lookUntil, Math.min(searched.arriveBy, nightEnd)),
    between(leaveBy + 1, nightEnd, nightEnd),
  ];
  return (
    journey.arrive <= nightEnd &&
    !later.some((window) => timetable.planner.hasWay(ends, schedule, window, isUnlisted))
  );
}
