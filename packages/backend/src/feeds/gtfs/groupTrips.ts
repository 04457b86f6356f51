import { InputError, quote } from "../../core/inputError";
import type { FeedTables } from "./feedTables";
import type { Frequencies } from "./frequencies";
import { checkLimit } from "./limits";
import { RowError } from "./rowError";
import type { StopTimes } from "./stopTimes";
import { type TripGroup, TripGroups } from "./tripGroups";
import type { Trips } from "./trips";
import { completeTimes, withoutRepeatedRows } from "./tripTimes";

export interface GroupedTrips {
  groups: TripGroup[];
  lostTrips: number;
  leftOutTrips: number;
}

/** A feed that loses more than this is broken or cut short, and must not replace a whole one. */
const FEW_TRIPS = 5;
const FEW_TRIPS_SHARE = 0.1;

function refuseIfBroken({ records }: Trips, lost: number): void {
  const total = records.byId.size;
  if (total === 0) throw new InputError("trips.txt has no trips");
  if (lost <= total * FEW_TRIPS_SHARE || (lost <= FEW_TRIPS && lost <= total / 2)) return;
  const [some, all] = [lost, total].map((count) => count.toLocaleString("en"));
  throw new InputError(`${records.firstError()?.message} (bad rows spoil ${some} of ${all} trips)`);
}

export function groupTrips(
  tables: FeedTables,
  trips: Trips,
  stopTimes: StopTimes,
  frequencies: Frequencies,
): GroupedTrips {
  const sound = trips.records.values();
  const planned = sound.filter((trip) => trip.route.mode && !stopTimes.onDemand.has(trip));
  const groups = new TripGroups(frequencies);
  // Everything is numbered as the trips meet it, so this makes the order of rows irrelevant.
  for (const trip of planned.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    try {
      const calls = withoutRepeatedRows(stopTimes.of(trip));
      checkLimit("stops in one trip", calls.length, `trip ${quote(trip.id)} in stop_times.txt`);
      if (calls.length < 2) throw trips.faultOf(trip, "has fewer than two rows in stop_times.txt");
      completeTimes(calls);
      groups.add(trip, calls);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      tables.count(error);
      trips.records.spoil(trip.id, error);
    }
  }

  const lostTrips = trips.records.byId.size - trips.records.values().length;
  refuseIfBroken(trips, lostTrips);
  return { groups: groups.values(), lostTrips, leftOutTrips: sound.length - planned.length };
}
