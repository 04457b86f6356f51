import type { Alert, LiveRide, StopTimetable } from "@sorosoro/contract";
import { Call, type Pole } from "../feeds/edition";
import { NEVER } from "../planner/network";
import { poleAlong } from "../timetable/courses";
import type { DaySchedule } from "../timetable/daySchedule";
import {
  arrivalAt,
  type DatedTrip,
  departureAt,
  scheduledArrival,
  scheduledDeparture,
  type TimedRun,
  tripAt,
} from "../timetable/timedRun";

/** A run between two of the network's calls. */
export interface TimedRide {
  schedule: DaySchedule;
  run: TimedRun;
  board: number;
  alight: number;
}

/** The part of a ride that is on one trip, between two of its pattern's calls. */
export interface RidePart {
  trip: DatedTrip;
  board: number;
  alight: number;
}

const STOPS = Call.boards | Call.alights | Call.booked;

export function poleAt({ course, trips }: TimedRun, call: number): Pole {
  return poleAlong(course, call - trips[0].firstCall);
}

/** What the vehicle shows as it stands at a call. */
export function signsAt(run: TimedRun, call: number): StopTimetable["lines"][number] {
  const { lines, headsigns, operators } = run.course.feed.edition;
  const { pattern, firstCall } = tripAt(run, call);
  const line = lines[pattern.line];
  return {
    lineNames: line.names,
    headsignNames: headsigns[pattern.headsigns[call - firstCall]],
    operatorNames: operators[line.operator].names,
  };
}

export function partsOf({ run, board, alight }: TimedRide): RidePart[] {
  return run.trips
    .filter(({ firstCall }) => firstCall < alight)
    .map((trip) => ({
      trip,
      board: Math.max(0, board - trip.firstCall),
      alight: Math.min(trip.pattern.poles.length - 1, alight - trip.firstCall),
    }));
}

/** The calls after boarding at which the vehicle stops. A terminus that it runs through counts once. */
export function stoppingCalls(ride: TimedRide): number[] {
  const calls: number[] = [];
  for (const { trip, board, alight } of partsOf(ride)) {
    for (let position = board + 1; position <= alight; position++) {
      const call = trip.firstCall + position;
      if (trip.pattern.calls[position] & STOPS && arrivalAt(ride.run, call) < NEVER)
        calls.push(call);
    }
  }
  return calls;
}

export function liveOf({ schedule, run, board, alight }: TimedRide): LiveRide | undefined {
  if (!run.trips.some(({ live }) => live)) return undefined;
  const from = tripAt(run, board);
  const delay = from.live?.calls[board - from.firstCall].departureDelay;
  const arrival = scheduledArrival(tripAt(run, alight), alight);
  if (delay === undefined && arrivalAt(run, alight) === arrival) return undefined;
  return {
    depart: schedule.format(scheduledDeparture(from, board) + (delay ?? 0)),
    scheduledDepart: schedule.format(scheduledDeparture(from, board)),
    scheduledArrive: schedule.format(arrival),
  };
}

export function alertsOf(ride: TimedRide): Alert[] | undefined {
  const { schedule, run } = ride;
  const alerts = partsOf(ride).flatMap(({ trip: { pattern, trip }, board, alight }) =>
    schedule.live.alertsFor({
      edition: run.course.feed.edition,
      pattern,
      trip,
      serviceDay: run.serviceDay,
      board,
      alight,
      depart: schedule.instantOf(departureAt(run, ride.board)),
      arrive: schedule.instantOf(arrivalAt(run, ride.alight)),
    }),
  );
  return alerts.length > 0 ? [...new Set(alerts)] : undefined;
}
