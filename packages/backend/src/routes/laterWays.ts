import { HORIZON_MIN, MAX_END_WALK_M, walkMinutes } from "@sorosoro/contract";
import type { Boarding, Journey, TimeWindow } from "../planner/journey";
import type { DaySchedule } from "../timetable/daySchedule";
import { nightEndAfter } from "../timetable/nightEnd";
import { DAY_S, SCHEDULE_END_S } from "../timetable/timedRun";
import type { Surroundings } from "./surroundings";

/** Later times are searched in steps that double from this, so that the usual early answer is cheap. */
const FIRST_STEP_S = 3600;
const DAYS_AHEAD = 7;

export interface Way {
  schedule: DaySchedule;
  journey: Journey;
}

function between(leaveFrom: number, departBy: number, arriveBy: number): TimeWindow {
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

/** The way that arrives first, of those with a `leaveBy` in this stretch of a schedule. */
export function firstWay(
  surroundings: Surroundings,
  schedule: DaySchedule,
  from: number,
  until: number,
): Way | undefined {
  const { timetable, ends } = surroundings;
  const { planner } = timetable;
  const longestWalk = 60 * walkMinutes(MAX_END_WALK_M, ends.walkSpeedMpm);
  planner.prepare(ends, schedule, between(from, SCHEDULE_END_S, SCHEDULE_END_S));
  for (let start = from, length = FIRST_STEP_S; start < until; start += length, length *= 2) {
    const end = Math.min(until, start + length);
    const step = between(
      start,
      end + longestWalk,
      Math.min(SCHEDULE_END_S, end + 60 * HORIZON_MIN),
    );
    const first = soonestOf(planner.find(ends, schedule, step));
    if (!first) continue;
    // A bus past the end of this step may overtake it, or reach the same connection.
    const rest = between(first.boarding.leaveBy, first.arrive, first.arrive);
    return { schedule, journey: soonestOf([first, ...planner.find(ends, schedule, rest)])! };
  }
  return undefined;
}

/** As `firstWay`, going on through the week that follows. */
export function firstWayThisWeek(
  surroundings: Surroundings,
  today: DaySchedule,
  from: number,
): Way | undefined {
  const { timetable, live } = surroundings;
  let way = firstWay(surroundings, today, from, DAY_S);
  for (let days = 1; days <= DAYS_AHEAD && !way; days++) {
    const schedule = timetable.scheduleOn(today.day + days, live);
    way = firstWay(surroundings, schedule, Math.max(0, from - days * DAY_S), DAY_S);
  }
  return way;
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
  const isUnlisted = ({ run }: Boarding): boolean =>
    !listed.some(({ boarding }) => boarding.run === run);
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
