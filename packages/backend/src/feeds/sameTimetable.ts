import { stopNameKey } from "../stops/sameStop";
import type { Edition, Operator, Pattern } from "./edition";
import { remember } from "./numbering";

/** The indexes of one line's routes in one edition, and in another. */
export type LinePair = [number[], number[]];

export interface Likeness {
  /** They are editions of one timetable, or copies of it. */
  same: boolean;
  /** Lines whose very trips both publish. */
  sharedLines: LinePair[];
}

/** What riders call a line, which a feed may split into many routes. */
interface LineOutline {
  name: string;
  operator: Operator;
  isBus: boolean;
  patterns: Pattern[];
  stops: Set<string>;
  trips?: Set<string>;
}

/** An edition with no ids in it, since publishers renumber everything from one to the next. */
export interface Outline {
  /** By pole. */
  stopKeys: string[];
  lines: LineOutline[];
}

const NEARLY_ALL = 0.8;
/** Two networks of this many stops don't coincide unless they are one. */
const LARGE_NETWORK = 50;

export function outlineOf(edition: Edition): Outline {
  const stopKeys = edition.poles.map(
    ({ names, lat, lon }) => `${stopNameKey(names.ja)} ${lat.toFixed(1)} ${lon.toFixed(1)}`,
  );
  const lines = new Map<string, LineOutline>();
  for (const pattern of edition.patterns) {
    const { names, operator, mode } = edition.lines[pattern.line];
    const line = remember(lines, `${operator} ${mode} ${names.ja}`, (): LineOutline => ({
      name: stopNameKey(names.ja),
      operator: edition.operators[operator],
      isBus: mode === "bus",
      patterns: [],
      stops: new Set(),
    }));
    line.patterns.push(pattern);
    for (const pole of pattern.poles) line.stops.add(stopKeys[pole]);
  }
  return { stopKeys, lines: [...lines.values()] };
}

/** Each trip as its two ends and their times. */
function tripsOf(line: LineOutline, { stopKeys }: Outline): Set<string> {
  line.trips ??= new Set(
    line.patterns.flatMap(({ poles, starts, timings, arrivals }) => {
      const last = poles.length - 1;
      const ends = `${stopKeys[poles[0]]} ${stopKeys[poles[last]]}`;
      const seconds = (trip: number): number => arrivals[timings[trip] * poles.length + last];
      return Array.from(starts, (start, trip) => `${start} ${seconds(trip)} ${ends}`);
    }),
  );
  return line.trips;
}

/** How much of the larger set is in both. */
function shareInCommon(a: Set<string>, b: Set<string>): number {
  let count = 0;
  for (const member of a) if (b.has(member)) count++;
  return count / Math.max(a.size, b.size);
}

/** GTFS-JP makes `agency_id` the 13-digit corporate number. Any other id may be a coincidence. */
function isSameOperator(a: Operator, b: Operator): boolean {
  const [first, second] = [a, b].map(({ id, names }) => ({
    corporateNumber: /^\d{13}/.exec(id)?.[0],
    name: stopNameKey(names.ja).replace(/株式会社|有限会社|\([株有]\)/, ""),
  }));
  const { name, corporateNumber } = first;
  return name === second.name || (!!corporateNumber && corporateNumber === second.corporateNumber);
}

function routesOf({ patterns }: LineOutline): number[] {
  return [...new Set(patterns.map(({ line }) => line))];
}

/** One operator's whole network, although its lines have been renamed and retimed. */
function isSameNetwork(a: Outline, b: Outline): boolean {
  const stops = new Set(a.stopKeys);
  return (
    stops.size >= LARGE_NETWORK &&
    shareInCommon(stops, new Set(b.stopKeys)) >= NEARLY_ALL &&
    b.lines.some(({ operator }) => isSameOperator(operator, a.lines[0].operator))
  );
}

/**
 * Two lines are one if they have most of their stops in common and two of these three: operator,
 * name, trips. Two editions are one timetable if that holds for half the lines of each.
 */
export function compareTimetables(a: Outline, b: Outline): Likeness {
  const matched = new Set<LineOutline>();
  const sharedLines: LinePair[] = [];
  for (const line of a.lines) {
    for (const other of b.lines) {
      if (line.isBus !== other.isBus || shareInCommon(line.stops, other.stops) <= 0.5) continue;
      const sameTrips = shareInCommon(tripsOf(line, a), tripsOf(other, b)) >= NEARLY_ALL;
      const signs = [
        isSameOperator(line.operator, other.operator),
        line.name === other.name,
        sameTrips,
      ];
      if (signs.filter(Boolean).length < 2) continue;
      matched.add(line).add(other);
      if (sameTrips) sharedLines.push([routesOf(line), routesOf(other)]);
    }
  }
  const halfMatch = ({ lines }: Outline): boolean =>
    lines.filter((line) => matched.has(line)).length / lines.length >= 0.5;
  return { same: (halfMatch(a) && halfMatch(b)) || isSameNetwork(a, b), sharedLines };
}
