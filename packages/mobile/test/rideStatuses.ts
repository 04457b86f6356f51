import { formatInstant, type Leg, MINUTE_MS, type RideStatus } from "@sorosoro/contract";

/** What `/trip-status` says of a scheduled ride that is this late, or early if negative. */
export function running(ride: Leg, lateMin?: number): RideStatus {
  const { depart, arrive } = ride;
  const scheduled = { rideId: String(ride.rideId), status: "running", depart, arrive } as const;
  if (lateMin === undefined) return scheduled;
  const after = (time: string, minutes: number) =>
    formatInstant(Date.parse(time) + minutes * MINUTE_MS);
  return {
    ...scheduled,
    depart: after(depart, Math.min(0, lateMin)),
    arrive: after(arrive, Math.max(0, lateMin)),
    live: { depart: after(depart, lateMin), scheduledDepart: depart, scheduledArrive: arrive },
  };
}

export function lost(ride: Leg, status: RideStatus["status"] = "cancelled"): RideStatus {
  return { rideId: String(ride.rideId), status };
}
