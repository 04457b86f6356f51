import { HORIZON_MIN, MAX_END_WALK_M, walkMinutes } from "@sorosoro/contract";
import type { Journey } from "../planner/journey";
import type { DaySchedule } from "../timetable/daySchedule";
import { nightEndAfter } from "../timetable/nightEnd";
import { DAY_S, SCHEDULE_END_S } from "../timetable/timedRun";
import type { Surroundings } from "./surroundings";

/** Later times are searched this much at a time, so that the usual early answer is cheap. */
const STEP_S = 3 * 3600;

export interface Way {
  schedule: DaySchedule;
  journey: Journey;
}

function journeysBetween(
  { timetable, ends }: Surroundings,
  schedule: DaySchedule,
  leaveFrom: number,
  lookUntil: number,
  arriveBy: number,
): Journey[] {
  return timetable.planner.find(ends, schedule, {
    leaveFrom,
    calmFrom: leaveFrom,
    listUntil: lookUntil,
    lookUntil,
    arriveFrom: leaveFrom,
    arriveBy,
    goal: "earliestArrival",
  });
}

function soonestOf(journeys: readonly Journey[]): Journey | undefined {
  return journeys.toSorted(
    (a, b) =>
      a.arrive - b.arrive ||
      b.boarding.leaveBy - a.boarding.leaveBy ||
      a.rides.length - b.rides.length,
  )[0];
}

/** The journeys of each step from one `leaveBy` up to another. */
function* steps(
  surroundings: Surroundings,
  schedule: DaySchedule,
  from: number,
  until: number,
): Generator<Journey[]> {
  const longestWalk = 60 * walkMinutes(MAX_END_WALK_M, surroundings.ends.walkSpeedMpm);
  for (let start = from; start < until; start += STEP_S) {
    const end = Math.min(until, start + STEP_S);
    const arriveBy = Math.min(SCHEDULE_END_S, end + 60 * HORIZON_MIN);
    yield journeysBetween(surroundings, schedule, start, end + longestWalk, arriveBy).filter(
      ({ boarding }) => boarding.leaveBy < until,
    );
  }
}

/** The way that arrives first, of those with a `leaveBy` in this stretch of a schedule. */
export function firstWay(
  surroundings: Surroundings,
  schedule: DaySchedule,
  from: number,
  until: number,
): Way | undefined {
  if (!surroundings.timetable.planner.connects(surroundings.ends)) return undefined;
  for (const journeys of steps(surroundings, schedule, from, until)) {
    const first = soonestOf(journeys);
    if (!first) continue;
    // A bus past the end of this step may overtake it, or reach the same connection.
    const { boarding, arrive } = first;
    const rivals = journeysBetween(surroundings, schedule, boarding.leaveBy, arrive, arrive);
    return { schedule, journey: soonestOf(rivals) ?? first };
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
  for (let days = 1; days <= 7 && !way; days++) {
    const schedule = timetable.scheduleOn(today.day + days, live);
    way = firstWay(surroundings, schedule, Math.max(0, from - days * DAY_S), DAY_S);
  }
  return way;
}

/** Whether no other bus leaves later and still gets there tonight. `known` are looked at first. */
export function isLastWay(
  surroundings: Surroundings,
  { schedule, journey }: Way,
  known: readonly Journey[],
): boolean {
  const { leaveBy, run } = journey.boarding;
  const nightEnd = nightEndAfter(leaveBy);
  const isLater = ({ boarding, arrive }: Journey): boolean =>
    boarding.run !== run &&
    boarding.leaveBy > leaveBy &&
    arrive > journey.arrive &&
    arrive <= nightEnd;
  if (journey.arrive > nightEnd || known.some(isLater)) return false;
  for (const journeys of steps(surroundings, schedule, leaveBy + 1, nightEnd)) {
    if (journeys.some(isLater)) return false;
  }
  return true;
}
