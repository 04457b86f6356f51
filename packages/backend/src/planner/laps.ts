import type { Journey, Ride } from "./journey";
import { type Network, NEVER, type Schedule } from "./network";

/** Where a connection passes the rider's pole twice on its way, they board it the second time. */
export function withoutNeedlessLaps(
  { callPole, callBoards }: Network,
  { runs }: Schedule,
  journey: Journey,
): Journey {
  if (journey.rides.length === 1) return journey;
  const boardedLast = (ride: Ride): Ride => {
    const { start, row, arrivals } = runs[ride.run];
    for (let board = ride.alight - 1; board > ride.board; board--) {
      const passesAgain = callPole[board] === callPole[ride.board] && callBoards[board];
      if (passesAgain && start + arrivals[row + board] < NEVER) return { ...ride, board };
    }
    return ride;
  };
  const [first, ...connections] = journey.rides;
  return { ...journey, rides: [first, ...connections.map(boardedLast)] };
}
