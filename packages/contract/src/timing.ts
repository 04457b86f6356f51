import { type Instant, MINUTE_MS } from "./japanTime";
import type { RouteOption } from "./route";

const MIN_CHANGE_MIN = 3;
const CHANGE_SPARE_MIN = 2;

export function walkMinutes(metres: number, walkSpeedMpm: number): number {
  return Math.ceil(metres / walkSpeedMpm);
}

/** The least time between two rides, so that no change needs a run. */
export function changeMinutes(metres: number, walkSpeedMpm: number): number {
  return Math.max(MIN_CHANGE_MIN, walkMinutes(metres, walkSpeedMpm) + CHANGE_SPARE_MIN);
}

/** `leaveBy` has no margin in it. This is when to go, to reach the stop with the margin to spare. */
export function setOffTime(leaveBy: Instant, marginMin: number): Instant {
  return leaveBy - marginMin * MINUTE_MS;
}

export function slackMinutes(leaveBy: Instant, now: Instant): number {
  return Math.floor((leaveBy - now) / MINUTE_MS);
}

export type Comfort = "recommended" | "tight" | "missed";

export function comfortOf(slackMin: number, marginMin: number): Comfort {
  if (slackMin < 0) return "missed";
  return slackMin < marginMin ? "tight" : "recommended";
}

type Sortable = Pick<RouteOption, "arrive" | "leaveBy" | "legs">;

/** The order of a search from a time: earliest arrival, then later `leaveBy`, then fewer legs. */
export function byEarliestArrival(a: Sortable, b: Sortable): number {
  return (
    Date.parse(a.arrive) - Date.parse(b.arrive) ||
    Date.parse(b.leaveBy) - Date.parse(a.leaveBy) ||
    a.legs.length - b.legs.length
  );
}

/** The order of an arrive-by or last-bus search. */
export function byLatestStart(a: Sortable, b: Sortable): number {
  return Date.parse(b.leaveBy) - Date.parse(a.leaveBy) || byEarliestArrival(a, b);
}
