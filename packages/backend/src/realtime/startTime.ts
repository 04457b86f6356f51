import type { Pattern } from "../feeds/edition";
import { tripId } from "../feeds/tripDetails";
import type { TripDescriptor } from "./liveMessage";

const LONGEST_WAIT_AT_FIRST_STOP_S = 15 * 60;

/**
 * The earliest and latest `start_time` that can mean a trip. Producers give either its first
 * departure or its first arrival, which is not stored, so one that is named by an id of its own may
 * be given a little early.
 */
export function startTimesOf(
  pattern: Pattern,
  trip: number,
  named: TripDescriptor,
): [earliest: number, latest: number] {
  const leaves = pattern.starts[trip];
  return [
    named.tripId === tripId(pattern, trip) ? leaves - LONGEST_WAIT_AT_FIRST_STOP_S : leaves,
    leaves,
  ];
}
