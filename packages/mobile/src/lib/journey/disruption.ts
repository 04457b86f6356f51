import {
  changeMinutes,
  type Instant,
  type Leg,
  MINUTE_MS,
  type RideStatus,
  type RouteOption,
} from "@sorosoro/contract";
import { ridesOf } from "./rides";

export interface Disruption {
  kind: Exclude<RideStatus["status"], "running"> | "change_at_risk";
  /** The ride that can't, or may not, be taken. */
  ride: Leg;
}

/** The ride certainly can't be taken, as against one that is only at risk. */
export function isLost(kind: RideStatus["status"] | Disruption["kind"] | undefined): boolean {
  return kind === "cancelled" || kind === "stop_skipped";
}

/**
 * What most stands in the way of the rest of a journey: a ride that is lost, or else a change that
 * a delay has made too short. `option` has had `statuses` applied.
 */
export function disruptionOf(
  option: RouteOption,
  statuses: readonly RideStatus[],
  walkSpeedMpm: number,
  now: Instant,
): Disruption | undefined {
  const rides = ridesOf(option);
  for (const ride of rides) {
    const kind = statuses.find(({ rideId }) => rideId === ride.rideId)?.status ?? "running";
    if (kind !== "running") return { kind, ride };
  }
  const ride = rides
    .slice(1)
    .find(
      (next, index) =>
        now < Date.parse(next.arrive) && isTooShort(option, rides[index], next, walkSpeedMpm),
    );
  return ride && { kind: "change_at_risk", ride };
}

function isTooShort({ legs }: RouteOption, from: Leg, to: Leg, walkSpeedMpm: number): boolean {
  if (!from.live && !to.live) return false;
  const between = legs[legs.indexOf(to) - 1];
  const walkM = between.mode === "walk" ? (between.distanceM ?? 0) : 0;
  const timeMs = Date.parse(to.depart) - Date.parse(from.arrive);
  return timeMs < changeMinutes(walkM, walkSpeedMpm) * MINUTE_MS;
}

/**
 * A server that has lost its live source calls every ride running. So a cancellation or a skipped
 * stop stands until live times say otherwise.
 */
export function latestStatuses(
  known: readonly RideStatus[],
  fresh: readonly RideStatus[],
): RideStatus[] {
  return fresh.map((status) => {
    const before = known.find(({ rideId }) => rideId === status.rideId);
    const wasLost = before !== undefined && isLost(before.status);
    return wasLost && status.status === "running" && !status.live ? before : status;
  });
}
