import {
  type Day,
  HORIZON_MIN,
  type Instant,
  japanDay,
  LOOKAHEAD_MIN,
  MINUTE_MS,
  type RouteSearch,
  startOfDay,
  WINDOW_MIN,
} from "@sorosoro/contract";
import type { TimeWindow } from "../planner/journey";
import { nightEndAfter } from "../timetable/nightEnd";

export interface SearchWindow extends TimeWindow {
  /** The day whose seconds the window is in. */
  day: Day;
  /** What slack is counted from. */
  now: number;
}

/** Rounding up never offers a bus that has just gone. */
function secondsInto(day: Day, instant: Instant): number {
  return Math.ceil((instant - startOfDay(day)) / 1000);
}

function leavingAt(day: Day, now: number, marginMin: number): SearchWindow {
  return {
    day,
    now,
    leaveFrom: now,
    calmFrom: now + 60 * marginMin,
    listUntil: now + 60 * WINDOW_MIN,
    lookUntil: now + 60 * LOOKAHEAD_MIN,
    arriveFrom: now,
    arriveBy: now + 60 * HORIZON_MIN,
    goal: "earliestArrival",
  };
}

function endingAt(window: SearchWindow, arriveBy: number): SearchWindow {
  return { ...window, listUntil: arriveBy, lookUntil: arriveBy, arriveBy, goal: "latestStart" };
}

/**
 * Reaches back to the morning, so that an empty list can offer an earlier way. The clock limits an
 * arrival that is still to come; before one in the past, nothing is tight or gone.
 */
function arrivingBy(arrival: Instant, clock: Instant, marginMin: number): SearchWindow {
  const day = japanDay(arrival - HORIZON_MIN * MINUTE_MS);
  const arriveBy = Math.floor((arrival - startOfDay(day)) / 1000);
  const morning = Math.min(arriveBy - 60 * HORIZON_MIN, nightEndAfter(0));
  const now = clock < arrival ? secondsInto(day, clock) : morning - 60 * marginMin;
  return {
    ...endingAt(leavingAt(day, now, marginMin), arriveBy),
    leaveFrom: Math.max(morning, now),
    calmFrom: Math.max(morning, now + 60 * marginMin),
    arriveFrom: arriveBy - 60 * WINDOW_MIN,
  };
}

export function windowOf(search: RouteSearch, clock: Instant): SearchWindow {
  const { arriveBy, departAt, lastBus, marginMin } = search;
  if (arriveBy) return arrivingBy(Date.parse(arriveBy), clock, marginMin);
  const start = departAt ? Date.parse(departAt) : clock;
  const day = japanDay(start);
  const window = leavingAt(day, secondsInto(day, start), marginMin);
  return lastBus ? endingAt(window, nightEndAfter(window.now)) : window;
}
