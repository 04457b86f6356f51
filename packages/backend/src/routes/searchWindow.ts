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

/** The window that starts at an instant. Rounding up never offers a bus that has just gone. */
function leavingAt(instant: Instant, marginMin: number): SearchWindow {
  const wholeSecond = Math.ceil(instant / 1000) * 1000;
  const day = japanDay(wholeSecond);
  const now = (wholeSecond - startOfDay(day)) / 1000;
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

/** The clock limits an arrival that is still to come. For any other, nothing is tight or gone. */
function arrivingBy(arrival: Instant, now: Instant, marginMin: number): SearchWindow {
  const longestStart = arrival - HORIZON_MIN * MINUTE_MS;
  const clockMatters = now < arrival && now + marginMin * MINUTE_MS > longestStart;
  const start = leavingAt(clockMatters ? Math.max(now, longestStart) : longestStart, marginMin);
  const secondsOf = (instant: Instant): number => (instant - startOfDay(start.day)) / 1000;
  const arriveBy = Math.floor(secondsOf(arrival));
  const slackFrom = clockMatters ? Math.ceil(secondsOf(now)) : start.now - 60 * marginMin;
  return {
    ...endingAt(start, arriveBy),
    now: slackFrom,
    calmFrom: slackFrom + 60 * marginMin,
    arriveFrom: arriveBy - 60 * WINDOW_MIN,
  };
}

export function windowOf(search: RouteSearch, now: Instant): SearchWindow {
  const { arriveBy, departAt, lastBus, marginMin } = search;
  if (arriveBy) return arrivingBy(Date.parse(arriveBy), now, marginMin);
  const window = leavingAt(departAt ? Date.parse(departAt) : now, marginMin);
  return lastBus ? endingAt(window, nightEndAfter(window.now)) : window;
}
