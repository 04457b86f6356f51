import { remember } from "../core/remember";
import { isSameStop, stopNameKey } from "../stops/sameStop";
import type { Edition, Operator, Pattern, Pole } from "./edition";
import { tripEnd } from "./tripDetails";

/** The indexes of one line's routes in one edition, and in another. */
export type LinePair = [number[], number[]];

export interface Likeness {
  /** They are editions of one timetable, or copies of it. */
  same: boolean;
  /** Alike enough to be one timetable if their files have one name too. */
  similar: boolean;
  /** Lines whose very trips both publish. */
  sharedLines: LinePair[];
}

/** What riders call a line, which a feed may split into many routes. */
interface LineOutline {
  name: string;
  operator: Operator;
  isBus: boolean;
  /** As in a `Service`. */
  weekdays: number;
  patterns: Pattern[];
  stops: Set<number>;
  trips?: Set<string>;
}

/** An edition with no ids in it, since publishers renumber everything from one to the next. */
interface Outline {
  /** By pole: its stop's number. */
  stops: number[];
  lines: LineOutline[];
  operators: Operator[];
}

const ANY_DAY = 0b111_1111;
const NEARLY_ALL = 0.8;
/** Two networks of this many stops don't coincide unless they are one. */
const LARGE_NETWORK = 50;

/** Gives poles of one stop the same number, whichever editions they are in. */
function numberStops(): (pole: Pole) => number {
  const byName = new Map<string, { pole: Pole; number: number }[]>();
  let count = 0;
  return (pole) => {
    const namesakes = remember(byName, stopNameKey(pole.names.ja), () => []);
    const known = namesakes.find((other) => isSameStop(other.pole, pole));
    if (known) return known.number;
    namesakes.push({ pole, number: count });
    return count++;
  };
}

function outlineOf(edition: Edition, numberOf: (pole: Pole) => number): Outline {
  const stops = edition.poles.map(numberOf);
  const lines = new Map<string, LineOutline>();
  for (const pattern of edition.patterns) {
    const { names, operator, mode } = edition.lines[pattern.line];
    const line = remember(lines, `${operator} ${mode} ${names.ja}`, (): LineOutline => ({
      name: stopNameKey(names.ja),
      operator: edition.operators[operator],
      isBus: mode === "bus",
      weekdays: 0,
      patterns: [],
      stops: new Set(),
    }));
    line.patterns.push(pattern);
    for (const service of pattern.services) {
      line.weekdays |= edition.services[service].weekdays || ANY_DAY;
    }
    for (const pole of pattern.poles) line.stops.add(stops[pole]);
  }
  return { stops, lines: [...lines.values()], operators: edition.operators };
}

/** Each trip as its two ends and their times. */
function tripsOf(line: LineOutline, { stops }: Outline): Set<string> {
  line.trips ??= new Set(
    line.patterns.flatMap((pattern) => {
      const { poles, starts } = pattern;
      const ends = `${stops[poles[0]]} ${stops[poles[poles.length - 1]]}`;
      return Array.from(starts, (start, trip) => `${start} ${tripEnd(pattern, trip)} ${ends}`);
    }),
  );
  return line.trips;
}

/** How much of the larger set is in both. */
function shareInCommon<Member>(a: Set<Member>, b: Set<Member>): number {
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

function shareAnOperator(a: Outline, b: Outline): boolean {
  return a.operators.some((own) => b.operators.some((other) => isSameOperator(own, other)));
}

/** The same stops and kind of vehicle, although every line may have been renamed and retimed. */
function isSameNetwork(a: Outline, b: Outline): boolean {
  return (
    shareInCommon(new Set(a.stops), new Set(b.stops)) >= NEARLY_ALL &&
    b.lines.some(({ isBus }) => isBus === a.lines[0].isBus)
  );
}

/**
 * Two lines are one if they share most of their stops, a day of the week, and two of these three:
 * operator, name, trips. Two editions are one timetable if that holds for half the lines of each,
 * or for nearly all if their operators differ: two towns may both publish the line between them.
 */
function compare(a: Outline, b: Outline): Likeness {
  const matched = new Set<LineOutline>();
  const sharedLines: LinePair[] = [];
  for (const line of a.lines) {
    for (const other of b.lines) {
      if (line.isBus !== other.isBus || !(line.weekdays & other.weekdays)) continue;
      if (shareInCommon(line.stops, other.stops) <= 0.5) continue;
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
  const oneOperator = shareAnOperator(a, b);
  const isMatched = ({ lines }: Outline): boolean =>
    lines.filter((line) => matched.has(line)).length / lines.length >=
    (oneOperator ? 0.5 : NEARLY_ALL);
  const sameNetwork = oneOperator && isSameNetwork(a, b);
  const same =
    (isMatched(a) && isMatched(b)) || (sameNetwork && new Set(a.stops).size >= LARGE_NETWORK);
  return { same, similar: same || sameNetwork || (oneOperator && isMatched(b)), sharedLines };
}

/** Tells how like a new edition is to each stored one. */
export function likenessOf(edition: Edition): (stored: Edition) => Likeness {
  const numberOf = numberStops();
  const outline = outlineOf(edition, numberOf);
  return (stored) => compare(outline, outlineOf(stored, numberOf));
}
