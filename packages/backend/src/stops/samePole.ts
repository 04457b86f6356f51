import { alightingsAfter, callsAt, type Network } from "../planner/network";
import { poleAt, type TimedRide } from "../rides/timedRide";
import type { TimedRun } from "../timetable/timedRun";

/** Operators that share a pole each list it in their own feed, at all but the same position. */
const SAME_POLE_M = 3;

export interface PoleDeparture {
  run: TimedRun;
  board: number;
  /** Where it sets down at the stop at which the ride ends, if it does. */
  alight: number | undefined;
}

function callsAtSamePole(network: Network, pole: number): number[] {
  const { changeStart, changePole, changeMetres, poleStop } = network;
  const calls: number[] = [];
  for (let change = changeStart[pole]; change < changeStart[pole + 1]; change++) {
    const other = changePole[change];
    if (changeMetres[change] <= SAME_POLE_M && poleStop[other] === poleStop[pole]) {
      calls.push(...callsAt(network, other));
    }
  }
  return calls.filter((call) => network.callBoards[call]);
}

/** Everything that leaves from the pole where a ride is boarded, in no order. */
export function departuresBeside(network: Network, ride: TimedRide): PoleDeparture[] {
  const { callPole, poleStop } = network;
  const pole = callPole[ride.board];
  const lastStop = poleStop[callPole[ride.alight]];
  return callsAtSamePole(network, pole).flatMap((board) => {
    const alight = alightingsAfter(network, board).find(
      (call) => poleStop[callPole[call]] === lastStop,
    );
    const isAnotherBay = (run: TimedRun): boolean =>
      run.course.feed === ride.run.course.feed &&
      poleAt(run, board) !== poleAt(ride.run, ride.board);
    const runs = ride.schedule.runsThrough(board).filter((run) => !isAnotherBay(run));
    return runs.map((run) => ({ run, board, alight }));
  });
}
