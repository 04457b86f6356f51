import { type Instant, japanDay, MINUTE_MS, type StopTimetable } from "@sorosoro/contract";

const HOUR_MS = 60 * MINUTE_MS;

export type Departure = {
  /** Its place in the day's list: two lines may leave in the same minute. */
  index: number;
  time: Instant;
  line: StopTimetable["lines"][number];
  goesThere: boolean;
};

export type TimetableHour = { start: Instant; departures: Departure[] };

export function departuresOf({ departures, lines }: StopTimetable): Departure[] {
  return departures.map(({ depart, line, goesThere }, index) => ({
    index,
    time: Date.parse(depart),
    line: lines[line],
    goesThere,
  }));
}

/** A row for every hour from the first bus to the last. An empty row tells of a gap, as on the pole. */
export function timetableHours(departures: readonly Departure[]): TimetableHour[] {
  const hours: TimetableHour[] = [];
  for (const departure of departures) {
    const start = Math.floor(departure.time / HOUR_MS) * HOUR_MS;
    const firstMissing = hours.length === 0 ? start : hours[hours.length - 1].start + HOUR_MS;
    for (let hour = firstMissing; hour <= start; hour += HOUR_MS) {
      hours.push({ start: hour, departures: [] });
    }
    hours[hours.length - 1].departures.push(departure);
  }
  return hours;
}

/** The next bus that goes the rider's way. A timetable for a later day has none. */
export function nextDeparture(
  departures: readonly Departure[],
  now: Instant,
): Departure | undefined {
  const hasBegun = departures.some(({ time }) => japanDay(time) <= japanDay(now));
  return hasBegun ? departures.find(({ time, goesThere }) => goesThere && time >= now) : undefined;
}

/** The rider's own bus. Among buses of the same minute, the line tells them apart. */
export function ownDeparture(
  departures: readonly Departure[],
  scheduled: Instant,
  lineName: string | undefined,
): Departure | undefined {
  const candidates = departures.filter(({ time, goesThere }) => goesThere && time === scheduled);
  return candidates.find(({ line }) => line.lineNames.ja === lineName) ?? candidates.at(0);
}
