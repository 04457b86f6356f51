import type { Instant } from "./japanTime";

/** How long a tracked trip shows as departed before its display is removed. */
export const DEPARTED_DISPLAY_MS = 60_000;

export type TripState = "pending" | "leaveNow" | "departed" | "ended";

/** `departs` is the live departure where there is one: a late bus has not left yet. */
export function tripStateAt(now: Instant, leaveBy: Instant, departs: Instant): TripState {
  if (now >= departs + DEPARTED_DISPLAY_MS) return "ended";
  if (now >= departs) return "departed";
  return now >= leaveBy ? "leaveNow" : "pending";
}
