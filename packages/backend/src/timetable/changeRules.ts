import type { ChangeRule } from "../feeds/edition";
import type { TripCall } from "./timedRun";

export function isRestriction({ forbidden, minSeconds }: ChangeRule): boolean {
  return forbidden || minSeconds > 0;
}

/** The GTFS reference ranks a trip above any number of lines. */
function specificity({ fromLine, toLine, fromTripId, toTripId }: ChangeRule): number {
  const given = (...values: unknown[]): number =>
    values.filter((value) => value !== undefined).length;
  return 3 * given(fromTripId, toTripId) + given(fromLine, toLine);
}

function fits(call: TripCall, pole: number, line?: number, tripId?: string): boolean {
  return (
    call.pattern.poles[call.position] === pole &&
    (line === undefined || line === call.pattern.line) &&
    (tripId === undefined || tripId === call.tripId)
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
