import { type Language, type Leg, type LegEnd, nameIn } from "@sorosoro/contract";
import { Call, type Pole } from "../feeds/edition";
import { rideFare } from "../feeds/rideFare";
import { tripNote } from "../feeds/tripDetails";
import { arrivalAt, departureAt, tripAt } from "../timetable/timedRun";
import { rideIdOf } from "./rideId";
import { alertsOf, liveOf, poleAt, signsAt, stoppingCalls, type TimedRide } from "./timedRide";

function legEndAt({ lat, lon, names, bay }: Pole): LegEnd {
  return { lat, lon, names, bay };
}

/** A reply leaves out a flag that isn't set. */
function flag(value: number | boolean): true | undefined {
  return value ? true : undefined;
}

export function rideLeg(ride: TimedRide, language: Language): Leg & Record<"from" | "to", LegEnd> {
  const { schedule, run, board, alight } = ride;
  const { edition } = run.course.feed;
  const start = tripAt(run, board);
  const end = tripAt(run, alight);
  const firstPosition = board - start.firstCall;
  const lastPosition = alight - end.firstCall;
  const { pattern } = start;
  const from = poleAt(run, board);
  const to = poleAt(run, alight);
  const { lineNames, headsignNames, operatorNames } = signsAt(run, board);
  const stops = stoppingCalls(ride);
  const staysAboard = start !== end;

  return {
    mode: edition.lines[pattern.line].mode,
    fromName: nameIn(from.names, language),
    toName: nameIn(to.names, language),
    from: legEndAt(from),
    to: legEndAt(to),
    lineName: nameIn(lineNames, language),
    lineNames,
    headsign: nameIn(headsignNames, language),
    headsignNames,
    operatorName: nameIn(operatorNames, language),
    operatorNames,
    stopCount: stops.length,
    stopBefore: stops.length > 1 ? poleAt(run, stops[stops.length - 2]).names : undefined,
    // Feeds price each trip alone, and don't say what riding through costs.
    fareYen: staysAboard ? undefined : rideFare(edition, pattern, firstPosition, lastPosition),
    note: tripNote(edition, pattern, start.trip),
    staysAboard: flag(staysAboard),
    signalDriver: flag(pattern.calls[firstPosition] & Call.signalDriver),
    estimatedTimes: flag(
      (pattern.calls[firstPosition] | end.pattern.calls[lastPosition]) & Call.estimated,
    ),
    holidayUnconfirmed: flag(run.holidayUnconfirmed),
    alerts: alertsOf(ride),
    rideId: rideIdOf(ride),
    depart: schedule.format(departureAt(run, board)),
    arrive: schedule.format(arrivalAt(run, alight)),
    live: liveOf(ride),
  };
}
