import type { Edition, Pattern } from "./edition";

/** Unique in an edition. It is the feed's `trip_id`, except for a run from frequencies.txt. */
export function tripId({ tripIdText, tripIdEnds }: Pattern, trip: number): string {
  return tripIdText.slice(trip === 0 ? 0 : tripIdEnds[trip - 1], tripIdEnds[trip]);
}

export function tripIds(pattern: Pattern): string[] {
  return Array.from(pattern.tripIdEnds, (_, trip) => tripId(pattern, trip));
}

/** The reader trims every id, so no `trip_id` begins with a space as this does. */
export function frequencyTripId(publishedId: string, start: number): string {
  return ` ${start} ${publishedId}`;
}

/** The feed's own `trip_id`, which all runs of a trip in frequencies.txt share. */
export function publishedTripId(id: string): string {
  return id.replace(/^ \d+ /, "");
}

/** The operator's `jp_trip_desc`, such as "school days only". */
export function tripNote(edition: Edition, pattern: Pattern, trip: number): string | undefined {
  const note = pattern.notes?.[trip] ?? -1;
  return note < 0 ? undefined : edition.notes[note];
}

/** When a trip reaches its last stop, in seconds after its service day's midnight. */
export function tripEnd({ starts, timings, arrivals, poles }: Pattern, trip: number): number {
  return starts[trip] + arrivals[(timings[trip] + 1) * poles.length - 1];
}
