import { DAY_S } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import type { FeedTables } from "./feedTables";
import { FLAG, TIME, wholeNumber } from "./fieldValues";
import { checkLimit } from "./limits";
import type { Records } from "./records";
import type { Trip } from "./trips";

/** By trip: each time at which it starts, and whether the vehicle keeps to that very time. */
export type Frequencies = ReadonlyMap<Trip, ReadonlyMap<number, boolean>>;

const HEADWAY = wholeNumber(1, DAY_S);

export async function readFrequencies(
  tables: FeedTables,
  trips: Records<Trip>,
): Promise<Frequencies> {
  const frequencies = new Map<Trip, Map<number, boolean>>();
  let runCount = 0;
  await tables.read(
    {
      file: "frequencies.txt",
      columns: ["trip_id", "start_time", "end_time", "headway_secs"],
      optional: true,
    },
    (row) => {
      const trip = trips.referredToBy(row, "trip_id");
      const first = row.required("start_time", TIME);
      const end = row.required("end_time", TIME);
      const headway = row.required("headway_secs", HEADWAY);
      const exact = row.optional("exact_times", FLAG) === 1;
      if (end <= first) row.refuse("end_time is not after start_time");

      runCount += Math.ceil((end - first) / headway);
      checkLimit("trips from frequencies.txt", runCount);
      const starts = remember(frequencies, trip, () => new Map<number, boolean>());
      for (let start = first; start < end; start += headway) starts.set(start, exact);
    },
    (row, error) => trips.spoil(row.text("trip_id"), error),
  );
  return frequencies;
}
