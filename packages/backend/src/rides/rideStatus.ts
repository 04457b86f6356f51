import type { RideStatus } from "@sorosoro/contract";
import { NEVER } from "../planner/network";
import { arrivalAt, departureAt } from "../timetable/timedRun";
import { alertsOf, liveOf, partsOf, type TimedRide } from "./timedRide";

export function statusOf(ride: TimedRide): RideStatus["status"] {
  const { run, board, alight } = ride;
  if (partsOf(ride).some(({ trip }) => trip.live?.cancelled)) return "cancelled";
  return Math.max(departureAt(run, board), arrivalAt(run, alight)) < NEVER
    ? "running"
    : "stop_skipped";
}

export function rideStatus(rideId: string, ride: TimedRide | undefined): RideStatus {
  if (!ride) return { rideId, status: "unknown" };
  const { schedule, run, board, alight } = ride;
  const status = statusOf(ride);
  const alerts = alertsOf(ride);
  if (status !== "running") return { rideId, status, alerts };
  return {
    rideId,
    status,
    depart: schedule.format(departureAt(run, board)),
    arrive: schedule.format(arrivalAt(run, alight)),
    live: liveOf(ride),
    alerts,
  };
}
