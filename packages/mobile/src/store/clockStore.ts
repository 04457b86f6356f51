import type { Instant } from "@sorosoro/contract";
import { z } from "zod";
import { storedState } from "./storedState";

/** The server writes whole seconds, so its true time is up to this much later. */
const STAMP_PRECISION_MS = 1000;

/** How far the server's clock is ahead of the phone's. Stored, so that a restart offline keeps it. */
export const clockStore = storedState({
  name: "clock",
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
  initial: { offsetMs: 0 },
});

/** The time by the server's clock. Every countdown and slack starts here. */
export function now(): Instant {
  return Date.now() + clockStore.getState().offsetMs;
}

/** What the phone's own clock shows at a true instant, for timers that the system runs. */
export function deviceTime(instant: Instant): Instant {
  return instant - clockStore.getState().offsetMs;
}

/**
 * The server stamped its reply at some moment between `sent` and `received` on the phone's clock.
 * A clock that agrees with that is left alone, so that a slow reply doesn't jolt the countdowns.
 */
export function correctClock(serverTime: Instant, sent: Instant, received: Instant): void {
  const least = serverTime - received;
  const most = serverTime + STAMP_PRECISION_MS - sent;
  const held = clockStore.getState().offsetMs;
  // A long wait is mostly the app asleep with the reply ready, and a clock that runs ahead misses no bus.
  const estimate = Math.max(Math.round((least + most) / 2), most - STAMP_PRECISION_MS);
  const offsetMs = [held, 0].find((offset) => offset >= least && offset <= most) ?? estimate;
  if (offsetMs !== held) clockStore.setState({ offsetMs });
}
