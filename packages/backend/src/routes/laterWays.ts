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

function between(leaveFrom: number, lookUntil: number, arriveBy: number): TimeWindow {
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

/** Windows that between them take in every `leaveBy` from one time up to another. */
function steps(
  { ends }: Surroundings,
  from: number,
  until: number,
  arriveBy: number,
): TimeWindow[] {
  const longestWalk = 60 * walkMinutes(MAX_END_WALK_M, ends.walkSpeedMpm);
  const windows: TimeWindow[] = [];
  for (let start = from, length = FIRST_STEP_S; start < until; start += length, length *= 2) {
    const end = Math.min(until, start + length);
    windows.push(between(start, end + longestWalk, Math.min(arriveBy, end + 60 * HORIZON_MIN)));
  }
  return windows;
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
  const {
    ends,
    timetable: { planner },
  } = surroundings;
  for (const step of steps(surroundings, from, until, SCHEDULE_END_S)) {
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
  surroundings: Surroundings,
  { schedule, journey }: Way,
  listed: readonly Journey[],
): boolean {
  const { timetable, ends } = surroundings;
  const { leaveBy } = journey.boarding;
  const nightEnd = nightEndAfter(leaveBy);
  const isUnlisted = ({ run }: Boarding): boolean =>
    !listed.some(({ boarding }) => boarding.run === run);
  return (
    journey.arrive <= nightEnd &&
    !steps(surroundings, leaveBy + 1, nightEnd, nightEnd).some((step) =>
      timetable.planner.hasWay(ends, schedule, step, isUnlisted),
    )
  );
}
