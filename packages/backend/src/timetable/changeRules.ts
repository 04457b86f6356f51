import type { ChangeRule } from "../feeds/edition";
import { tripId } from "../feeds/tripDetails";
import type { DatedTrip } from "./timedRun";

/** One side of a change. */
interface TripCall {
  trip: DatedTrip;
  call: number;
}

export function isRestriction({ forbidden, minSeconds }: ChangeRule): boolean {
  return forbidden || minSeconds > 0;
}

/** The GTFS reference ranks a trip above any number of lines. */
function specificity({ fromLine, toLine, fromTripId, toTripId }: ChangeRule): number {
  const given = (...values: unknown[]): number =>
    values.filter((value) => value !== undefined).length;
  return 3 * given(fromTripId, toTripId) + given(fromLine, toLine);
}

function fits({ trip, call }: TripCall, pole: number, line?: number, id?: string): boolean {
  return (
    trip.pattern.poles[call - trip.firstCall] === pole &&
    (line === undefined || line === trip.pattern.line) &&
    (id === undefined || id === tripId(trip.pattern, trip.trip))
  );
}

/** Whether a feed's `transfers.txt` lets a rider change between two of its trips in this time. */
export function rulesAllow(
  rules: readonly ChangeRule[],
  from: TripCall,
  to: TripCall,
  seconds: number,
): boolean {
  const fitting = rules.filter(
    (rule) =>
      fits(from, rule.from, rule.fromLine, rule.fromTripId) &&
      fits(to, rule.to, rule.toLine, rule.toTripId),
  );
  const most = Math.max(...fitting.map(specificity));
  return fitting.every(
    (rule) => specificity(rule) < most || (!rule.forbidden && seconds >= rule.minSeconds),
  );
}
