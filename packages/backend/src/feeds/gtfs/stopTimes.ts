import { quote } from "../../core/inputError";
import { Call } from "../edition";
import { Numbering } from "../numbering";
import type { FeedTables } from "./feedTables";
import { COUNT, TIME, wholeNumber } from "./fieldValues";
import type { Records } from "./records";
import type { Row } from "./row";
import { isPole, type Location, type PoleLocation } from "./stops";
import type { Trip } from "./trips";

export const BLANK = -1;

/** A row of stop_times.txt. */
export interface StopTime {
  line: number;
  sequence: number;
  stop: PoleLocation;
  /** Seconds after the service day's midnight, or `BLANK`. */
  arrival: number;
  departure: number;
  /** `Call` bits. */
  call: number;
  headsign: string;
}

export interface StopTimes {
  /** In the order of their `stop_sequence`. */
  of(trip: Trip): StopTime[];
  /** Trips that serve an area or a window of time, and so have no timetable. */
  onDemand: ReadonlySet<Trip>;
}

const BOARDING_TYPE = wholeNumber(0, 3);
const CALL_BY_PICKUP_TYPE = [Call.boards, 0, Call.booked, Call.boards | Call.signalDriver];
const NO_DROP_OFF = 1;

function readCall(row: Row): number {
  const alights = row.optional("drop_off_type", BOARDING_TYPE) === NO_DROP_OFF ? 0 : Call.alights;
  const estimated = row.text("timepoint") === "0" ? Call.estimated : 0;
  return CALL_BY_PICKUP_TYPE[row.optional("pickup_type", BOARDING_TYPE) ?? 0] | alights | estimated;
}

const FIELDS = 8;

/**
 * Rows may come in any order, so all must be held until the last is read. As objects they would
 * take several times the memory: here a row is eight integers, the last of which links it to the
 * row of its trip that was read before it.
 */
export async function readStopTimes(
  tables: FeedTables,
  trips: Records<Trip>,
  stops: Records<Location>,
): Promise<StopTimes> {
  let rows = new Int32Array(FIELDS * 1024);
  let end = 0;
  const lastRows = new Map<Trip, number>();
  const poles = new Numbering<PoleLocation>();
  const headsigns = new Numbering<string>();
  const onDemand = new Set<Trip>();
  // A row mostly repeats these from the one before, and comparing is cheaper than looking up.
  let trip: Trip | undefined;
  let headsign = headsigns.indexOf("");

  const keep = (row: Row): void => {
    if (trip?.id !== row.text("trip_id")) trip = trips.referredToBy(row, "trip_id");
    if (!trip.route.mode) return;
    if (row.text("start_pickup_drop_off_window")) return void onDemand.add(trip);
    const stop = stops.referredToBy(row, "stop_id");
    if (!isPole(stop)) row.refuse(`stop_id ${quote(row.text("stop_id"))} is no place to board`);

    if (end === rows.length) {
      const full = rows;
      rows = new Int32Array(2 * end);
      rows.set(full);
    }
    const arrival = row.optional("arrival_time", TIME);
    const departure = row.optional("departure_time", TIME);
    const sign = row.text("stop_headsign");
    if (sign !== headsigns.values[headsign]) headsign = headsigns.indexOf(sign);
    rows[end] = row.line;
    rows[end + 1] = row.required("stop_sequence", COUNT);
    rows[end + 2] = poles.indexOf(stop);
    rows[end + 3] = arrival ?? departure ?? BLANK;
    rows[end + 4] = departure ?? arrival ?? BLANK;
    rows[end + 5] = readCall(row);
    rows[end + 6] = headsign;
    rows[end + 7] = lastRows.get(trip) ?? -1;
    lastRows.set(trip, end);
    end += FIELDS;
  };
  await tables.read(
    { file: "stop_times.txt", columns: ["trip_id", "stop_id", "stop_sequence", "departure_time"] },
    keep,
    (row, error) => trips.spoil(row.text("trip_id"), error),
  );

  return {
    onDemand,
    of(trip) {
      const stopTimes: StopTime[] = [];
      for (let at = lastRows.get(trip) ?? -1; at >= 0; at = rows[at + 7]) {
        stopTimes.push({
          line: rows[at],
          sequence: rows[at + 1],
          stop: poles.values[rows[at + 2]],
          arrival: rows[at + 3],
          departure: rows[at + 4],
          call: rows[at + 5],
          headsign: headsigns.values[rows[at + 6]],
        });
      }
      return stopTimes.reverse().sort((a, b) => a.sequence - b.sequence);
    },
  };
}
