import { lengthened } from "../planner/lengthened";
import { DEPARTURE_STRIDE, HOURS, hourOf, NEVER } from "../planner/network";

export type Departure = [time: number, call: number, run: number];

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
    private readonly departuresAt: (pole: number) => Departure[],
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
    const departures = this.departuresAt(pole).sort((a, b) => a[0] - b[0]);
    const start =
      -this.starts[pole] || this.reserve(HOURS + departures.length * DEPARTURE_STRIDE + 1);
    this.starts[pole] = start;

    const { numbers } = this;
    let end = start + HOURS;
    for (const departure of departures) for (const number of departure) numbers[end++] = number;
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
