import { startOfDay } from "@sorosoro/contract";
import type { TripRun } from "./findTrip";
import {
  StopRelationship,
  type StopTimeEvent,
  type StopTimeUpdate,
  TripRelationship,
  type TripUpdate,
} from "./liveMessage";
import type { LiveCall } from "./liveTimes";

/** Beyond these, a time is the producer's mistake: another day's run, or Japan time sent as UTC. */
const MAX_EARLY_S = 3600;
const MAX_LATE_S = 6 * 3600;

function plausible(delay: number | undefined): number | undefined {
  return delay !== undefined && delay >= -MAX_EARLY_S && delay <= MAX_LATE_S ? delay : undefined;
}

function delayOf(event: StopTimeEvent | undefined, scheduled: number): number | undefined {
  return plausible(event?.time ? event.time - scheduled : event?.delay);
}

/** Updates come in the trip's order, which is what tells a loop's two calls at one stop apart. */
function callOf({ edition, pattern }: TripRun, update: StopTimeUpdate, after: number): number {
  const { stopSequence, stopId, stopTimeProperties } = update;
  const bySequence = stopSequence === undefined ? -1 : pattern.sequences.indexOf(stopSequence);
  if (!stopId || stopTimeProperties?.assignedStopId) return bySequence;
  const isThere = (call: number): boolean => edition.poles[pattern.poles[call]].id === stopId;
  if (bySequence >= 0 && isThere(bySequence)) return bySequence;
  return pattern.poles.findIndex((_, call) => call > after && isThere(call));
}

function updatesByCall(run: TripRun, updates: StopTimeUpdate[]): Map<number, StopTimeUpdate> {
  const byCall = new Map<number, StopTimeUpdate>();
  let previous = -1;
  for (const update of updates) {
    const call = callOf(run, update, previous);
    if (call < 0) continue;
    byCall.set(call, update);
    previous = call;
  }
  return byCall;
}

/** What an update says of each call of its trip. A delay holds until the next stop with news. */
export function liveCalls(run: TripRun, tripUpdate: TripUpdate): LiveCall[] {
  const { pattern, trip, serviceDay } = run;
  const updates = updatesByCall(run, tripUpdate.stopTimeUpdate);
  // A replacement lists every stop that it makes.
  const skipsUnlisted = tripUpdate.trip.scheduleRelationship === TripRelationship.replacement;
  const start = startOfDay(serviceDay) / 1000 + pattern.starts[trip];
  const timing = pattern.timings[trip] * pattern.poles.length;
  let carried = plausible(tripUpdate.delay);

  return Array.from(pattern.poles, (_, call): LiveCall => {
    const update = updates.get(call);
    if (update ? update.scheduleRelationship === StopRelationship.skipped : skipsUnlisted) {
      return { skipped: true };
    }
    let arrivalDelay: number | undefined;
    if (update?.scheduleRelationship === StopRelationship.noData) {
      carried = undefined;
    } else if (update) {
      arrivalDelay = delayOf(update.arrival, start + pattern.arrivals[timing + call]);
      carried =
        delayOf(update.departure, start + pattern.departures[timing + call]) ?? arrivalDelay;
    }
    if (carried === undefined) return {};
    return { arrivalDelay: arrivalDelay ?? carried, departureDelay: carried };
  });
}
