import { DAY_S, type RideDetail } from "@sorosoro/contract";
import { encodePolyline } from "../core/polyline";
import { rideShape } from "../feeds/rideShape";
import { NEVER } from "../planner/network";
import { departuresBeside } from "../stops/samePole";
import { nightEndAfter } from "../timetable/nightEnd";
import { arrivalAt, departureAt } from "../timetable/timedRun";
import type { Timetable } from "../timetable/timetable";
import { partsOf, poleAt, signsAt, stoppingCalls, type TimedRide } from "./timedRide";

/** Of tonight's later departures from the same pole, the one that gets to the same stop first. */
function nextRide(timetable: Timetable, ride: TimedRide): RideDetail["next"] {
  // A night coach may be boarded long after its own service day's schedule has ended.
  const leaves = departureAt(ride.run, ride.board);
  const days = Math.floor(leaves / DAY_S);
  const schedule = timetable.scheduleOn(ride.schedule.day + days, ride.schedule.live);
  const missed = leaves - days * DAY_S;
  const [next] = departuresBeside(timetable.network, { ...ride, schedule })
    .map(({ run, board, alight }) => ({
      lineNames: signsAt(run, board).lineNames,
      depart: departureAt(run, board),
      arrive: alight === undefined ? NEVER : arrivalAt(run, alight),
    }))
    .filter(
      ({ depart, arrive }) => depart > missed && depart < nightEndAfter(missed) && arrive < NEVER,
    )
    .sort((a, b) => a.arrive - b.arrive || b.depart - a.depart);
  return (
    next && { ...next, depart: schedule.format(next.depart), arrive: schedule.format(next.arrive) }
  );
}

export function rideDetail(timetable: Timetable, rideId: string, ride: TimedRide): RideDetail {
  const { schedule, run, board } = ride;
  const stops = [board, ...stoppingCalls(ride)].map((call) => {
    const { lat, lon, names } = poleAt(run, call);
    const time = call === board ? departureAt(run, call) : arrivalAt(run, call);
    return { lat, lon, names, time: schedule.format(time) };
  });
  const points = partsOf(ride).flatMap((part) =>
    rideShape(run.course.feed.edition, part.trip.pattern, part.board, part.alight),
  );
  return { rideId, stops, shape: encodePolyline(points), next: nextRide(timetable, ride) };
}
