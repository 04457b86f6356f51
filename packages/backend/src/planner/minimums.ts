import { NEVER } from "./network";

/** The least value seen for each key. Clearing costs only as much as was set. */
export class Minimums {
  /** By key; `NEVER` where nothing was seen. */
  readonly values: Int32Array;
  private readonly seen: Int32Array;
  private count = 0;

  constructor(size: number) {
    this.values = new Int32Array(size).fill(NEVER);
    this.seen = new Int32Array(size);
  }

  lower(key: number, value: number): void {
    const least = this.values[key];
    if (value >= least) return;
    if (least === NEVER) this.seen[this.count++] = key;
    this.values[key] = value;
  }

  keys(): Int32Array {
    return this.seen.subarray(0, this.count);
  }

  clear(): void {
    const { values, seen, count } = this;
    for (let index = 0; index < count; index++) values[seen[index]] = NEVER;
    this.count = 0;
  }
}
