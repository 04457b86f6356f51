import type { Day } from "@sorosoro/contract";

export interface DatedEdition {
  id: number;
  firstDay: Day;
  lastDay: Day;
}

/** An edition no longer than this is for a festival or the New Year, and the regular one resumes. */
const LONGEST_INTERLUDE_DAYS = 31;

function covers({ firstDay, lastDay }: DatedEdition, day: Day): boolean {
  return firstDay <= day && day <= lastDay;
}

/** The later to start, then the later to end, then the later to be imported. */
export function isNewer(edition: DatedEdition, other: DatedEdition): boolean {
  const order =
    edition.firstDay - other.firstDay || edition.lastDay - other.lastDay || edition.id - other.id;
  return order > 0;
}

/**
 * Whether another edition of the same timetable has taken an edition's place for good by a day.
 * Times that were once revised don't come back when the revision runs out.
 */
export function isSupersededBy(edition: DatedEdition, other: DatedEdition, day: Day): boolean {
  const isInterlude = other.lastDay - other.firstDay < LONGEST_INTERLUDE_DAYS;
  return (
    isNewer(other, edition) && other.firstDay <= day && (!isInterlude || day > edition.lastDay)
  );
}

/** Whether an edition is the one to use on a day, of all the editions of its timetable. */
export function isInForce(
  edition: DatedEdition,
  others: Iterable<DatedEdition>,
  day: Day,
): boolean {
  if (!covers(edition, day)) return false;
  for (const other of others) {
    if (isNewer(other, edition) && covers(other, day)) return false;
    if (isSupersededBy(edition, other, day)) return false;
  }
  return true;
}
