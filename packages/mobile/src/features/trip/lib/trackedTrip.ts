import {
  DEPARTED_DISPLAY_MS,
  type Instant,
  type Leg,
  placeSchema,
  pointSchema,
  rideStatusSchema,
  type RouteOption,
  routeOptionSchema,
  type TripStatusReply,
} from "@sorosoro/contract";
import { z } from "zod";
import { CURRENT_LOCATION, endpointSchema, isCurrentLocation } from "@/lib/endpoint";
import { applyTripStatus } from "@/lib/journey/applyTripStatus";
import { latestStatuses } from "@/lib/journey/disruption";
import { expectedDeparture } from "@/lib/journey/rides";
import type { Search } from "@/lib/journey/search";

/** What the device keeps of a trip: enough to read all of it offline. */
export const trackedTripSchema = z.object({
  id: z.string(),
  option: routeOptionSchema,
  origin: endpointSchema,
  destination: endpointSchema,
  /** Where the rider is really going, when `destination` is only a station on the way. */
  onward: z.object({ destination: placeSchema, point: pointSchema }).optional(),
  /** The speed that the option was planned for. */
  walkSpeedMpm: z.int().positive(),
  trackedAt: z.number(),
  statuses: z.array(rideStatusSchema),
  /** When the option's times were last known to be current. */
  checkedAt: z.number(),
  /** The system's name for the Lock Screen display, once there has been one. */
  activityId: z.string().optional(),
});
export type TrackedTrip = z.infer<typeof trackedTripSchema>;

export interface ChosenOption extends Omit<Search, "time"> {
  option: RouteOption;
  /** When its times were last known to be current, if not just now. */
  checkedAt?: Instant;
}

/**
 * Nothing can delete a trip while the app is closed, so it never holds the rider's position: the
 * walk from or to "Current location" loses that end and its path.
 */
export function newTrip(
  { option, origin, destination, onward, checkedAt }: ChosenOption,
  walkSpeedMpm: number,
  now: Instant,
): TrackedTrip {
  const [fromHere, toHere] = [origin, destination].map(isCurrentLocation);
  const legs = option.legs.map((leg, index): Leg => {
    if (leg.mode !== "walk") return leg;
    if (fromHere && index === 0) return { ...leg, from: undefined, path: undefined };
    if (toHere && index === option.legs.length - 1)
      return { ...leg, to: undefined, path: undefined };
    return leg;
  });
  return {
    id: `${option.id}@${now}`,
    option: { ...option, legs },
    origin: fromHere ? CURRENT_LOCATION : origin,
    destination: toHere ? CURRENT_LOCATION : destination,
    onward:
      onward && !isCurrentLocation(onward.destination)
        ? { destination: onward.destination, point: onward.point }
        : undefined,
    walkSpeedMpm,
    trackedAt: now,
    statuses: [],
    checkedAt: checkedAt ?? now,
  };
}

export function refreshedTrip(trip: TrackedTrip, reply: TripStatusReply): TrackedTrip {
  const statuses = latestStatuses(trip.statuses, reply.rides);
  const option = applyTripStatus(trip.option, statuses);
  return { ...trip, option, statuses, checkedAt: Date.parse(reply.serverTime) };
}

export function isTripOver({ option }: TrackedTrip, now: Instant): boolean {
  return now >= Date.parse(option.arrive) && now >= expectedDeparture(option) + DEPARTED_DISPLAY_MS;
}
