import { lengthened } from "./lengthened";

/**
 * When the patterns that pass the destination get a rider to the door. Each pattern has a bit, which
 * it shares with others if there are over 32. Where buses are few, most of the search is ruled out
 * by asking whether any of them arrives between two times.
 */
export class LastRides {
  /** Row `r`, minute `m`: the patterns that arrive in the 2^r minutes from `m` on. */
  private table = new Int32Array(0);
  private firstMinute = 0;
  private minutes = 0;

  reset(from: number, until: number): void {
    this.firstMinute = Math.floor(from / 60);
    this.minutes = this.minuteOf(until) + 1;
    const size = this.minutes * (rowFor(this.minutes) + 1);
    if (size > this.table.length) this.table = lengthened(this.table, size);
    this.table.fill(0, 0, this.minutes);
  }

  /** `time` lies between those given to `reset`. */
  add(time: number, bit: number): void {
    this.table[this.minuteOf(time)] |= bit;
  }

  /** Call it once all are added. */
  complete(): void {
    const { table, minutes } = this;
    for (let half = 1, row = minutes; 2 * half <= minutes; half *= 2, row += minutes) {
      for (let at = row; at <= row + minutes - 2 * half; at++) {
        table[at] = table[at - minutes] | table[at - minutes + half];
      }
    }
  }

  /** Counts whole minutes, so it may give too many but never too few. */
  arriving(from: number, until: number): number {
    const first = this.minuteOf(from);
    const end = this.minuteOf(until) + 1;
    const row = rowFor(end - first);
    return (
      this.table[row * this.minutes + first] | this.table[row * this.minutes + end - (1 << row)]
    );
  }

  private minuteOf(time: number): number {
    return Math.max(0, ((time / 60) | 0) - this.firstMinute);
  }
}

/** The last row whose stretches are no longer than this. */
function rowFor(minutes: number): number {
  return 31 - Math.clz32(minutes);
}
