import { encode } from "@googlemaps/polyline-codec";
import type { RideDetail } from "@sorosoro/contract";
import { rideShape } from "../feeds/rideShape";
import { BOARD_STRIDE, firstDepartureFrom, type Network, NEVER } from "../planner/network";
import { nightEndAfter } from "../timetable/nightEnd";
import { arrivalAt, departureAt } from "../timetable/timedRun";
import { callAtSameEnd, partsOf, poleAt, stoppingCalls, type TimedRide } from "./timedRide";

/** Of tonight's later departures from the same pole, the one that gets to the same stop first. */
function nextRide(network: Network, ride: TimedRide): RideDetail["next"] {
  const { schedule } = ride;
  const missed = departureAt(ride.run, ride.board);
  const board = schedule.boardAt(network.callPole[ride.board]);
  let next: RideDetail["next"];
  let soonest = NEVER;
  for (let at = firstDepartureFrom(board, missed + 1); at < board.length; at += BOARD_STRIDE) {
    const [depart, call, index] = board.subarray(at, at + BOARD_STRIDE);
    if (depart >= Math.min(soonest, nightEndAfter(missed))) break;
    const run = schedule.runs[index];
    const alight = callAtSameEnd(network, ride, call);
    if (alight === undefined || arrivalAt(run, alight) >= soonest) continue;
    soonest = arrivalAt(run, alight);
    const { names } = run.course.feed.edition.lines[run.trips[0].pattern.line];
    next = { lineNames: names, depart: schedule.format(depart), arrive: schedule.format(soonest) };
  }
  return next;
}

export function rideDetail(network: Network, rideId: string, ride: TimedRide): RideDetail {
  const { schedule, run, board } = ride;
  const stops = [board, ...stoppingCalls(ride)].map((call) => {
    const { lat, lon, names } = poleAt(run, call);
    const time = call === board ? departureAt(run, call) : arrivalAt(run, call);
    return { lat, lon, names, time: schedule.format(time) };
  });
  const points = partsOf(ride).flatMap((part) =>
    rideShape(run.course.feed.edition, part.trip.pattern, part.board, part.alight),
  );
  const shape = encode(points.map(({ lat, lon }) => [lat, lon]));
  return { rideId, stops, shape, next: nextRide(network, ride) };
}
