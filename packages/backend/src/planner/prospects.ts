import { Minimums } from "./minimums";
import { NEVER } from "./network";

/** What could lie ahead of each pole or call. */
export interface Prospects {
  /** The least seconds to the door, or `NEVER`. */
  readonly seconds: Int32Array;
  /** The `LastRides` bits of the patterns that could end the journey. */
  readonly endings: Int32Array;
}

export class PoleProspects implements Prospects {
  readonly seconds: Int32Array;
  readonly endings: Int32Array;
  private readonly least: Minimums;

  constructor(poleCount: number) {
    this.least = new Minimums(poleCount);
    this.seconds = this.least.values;
    this.endings = new Int32Array(poleCount);
  }

  add(pole: number, seconds: number, endings: number): void {
    this.endings[pole] = this.seconds[pole] === NEVER ? endings : endings | this.endings[pole];
    this.least.lower(pole, seconds);
  }

  poles(): Int32Array {
    return this.least.keys();
  }

  clear(): void {
    this.least.clear();
  }
}
