import { lengthened } from "../planner/lengthened";
import { DEPARTURE_STRIDE, HOURS, hourOf, NEVER } from "../planner/network";

/** More than a board has numbers, and few enough that `NEVER` times as many is still exact. */
const PLACES = 2 ** 24;

/** Where each departure is, earliest first. Plain numbers sort far faster than anything compared. */
function placesByTime(departures: readonly number[]): Float64Array {
  const keys = new Float64Array(departures.length / DEPARTURE_STRIDE);
  for (let at = 0; at < departures.length; at += DEPARTURE_STRIDE) {
    keys[at / DEPARTURE_STRIDE] = departures[at] * PLACES + at;
  }
  keys.sort();
  for (let at = 0; at < keys.length; at++) keys[at] -= Math.floor(keys[at] / PLACES) * PLACES;
  return keys;
}

/**
 * Every pole's departures in one array, so that the search chases no pointers. A board is where each
 * hour's departures start, then the departures, earliest first, then `NEVER`.
 */
export class DepartureBoards {
  numbers = new Int32Array(0);
  /** By pole: where its board starts. Zero before it is posted, and negated while it is out of date. */
  private readonly starts: Int32Array;
  private used = 1;

  /** A pole must have the same number of departures each time, so that its board keeps its place. */
  constructor(
    poleCount: number,
    private readonly departuresAt: (pole: number) => number[],
  ) {
    this.starts = new Int32Array(poleCount);
  }

  firstFrom(pole: number, time: number): number {
    if (this.starts[pole] <= 0) this.post(pole);
    const { numbers } = this;
    const index = this.starts[pole] + hourOf(time);
    let at = numbers[index];
    while (numbers[at] < time) at += DEPARTURE_STRIDE;
    return at;
  }

  outdate(pole: number): void {
    this.starts[pole] = -Math.abs(this.starts[pole]);
  }

  private post(pole: number): void {
    const departures = this.departuresAt(pole);
    const start = -this.starts[pole] || this.reserve(HOURS + departures.length + 1);
    this.starts[pole] = start;

    const { numbers } = this;
    let end = start + HOURS;
    for (const place of placesByTime(departures)) {
      for (let at = place; at < place + DEPARTURE_STRIDE; at++) numbers[end++] = departures[at];
    }
    numbers[end] = NEVER;
    for (let hour = 0, at = start + HOURS; hour < HOURS; hour++) {
      while (hourOf(numbers[at]) < hour) at += DEPARTURE_STRIDE;
      numbers[start + hour] = at;
    }
  }

  private reserve(length: number): number {
    this.used += length;
    if (this.used > this.numbers.length) this.numbers = lengthened(this.numbers, this.used);
    return this.used - length;
  }
}
