import { type Language, type Leg, type LegEnd, nameIn } from "@sorosoro/contract";
import { Call, type Pole } from "../feeds/edition";
import { rideFare } from "../feeds/rideFare";
import { tripNote } from "../feeds/tripDetails";
import { arrivalAt, departureAt, tripCallOf } from "../timetable/timedRun";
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
  const start = tripCallOf(run, board);
  const end = tripCallOf(run, alight);
  const { pattern } = start;
  const from = poleAt(run, board);
  const to = poleAt(run, alight);
  const { lineNames, headsignNames, operatorNames } = signsAt(run, board);
  const stops = stoppingCalls(ride);
  const staysAboard = start.firstCall !== end.firstCall;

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
    fareYen: staysAboard ? undefined : rideFare(edition, pattern, start.position, end.position),
    note: tripNote(edition, pattern, start.trip),
    staysAboard: flag(staysAboard),
    signalDriver: flag(pattern.calls[start.position] & Call.signalDriver),
    estimatedTimes: flag(
      (pattern.calls[start.position] | end.pattern.calls[end.position]) & Call.estimated,
    ),
    holidayUnconfirmed: flag(run.holidayUnconfirmed),
    alerts: alertsOf(ride),
    rideId: rideIdOf(ride),
    depart: schedule.format(departureAt(run, board)),
    arrive: schedule.format(arrivalAt(run, alight)),
    live: liveOf(ride),
  };
}
