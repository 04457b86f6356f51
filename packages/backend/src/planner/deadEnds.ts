import { lengthened } from "./lengthened";
import { NEVER } from "./network";

const STRIDE = 3;

/**
 * Remembers, for each pole or run, that nothing better lies ahead from some point on (a time at a
 * pole, a call of a run) for a rider who has already walked at least some distance.
 */
export class DeadEnds {
  /** By key: the generation that wrote it, the point, and the metres walked. */
  private marks = new Int32Array(0);
  private generation = 1;

  /** Notes that all from `point` on is being explored, and gives where the unexplored part ends. */
  explore(key: number, point: number, walked: number): number {
    const at = key * STRIDE;
    if (at + STRIDE > this.marks.length) this.marks = lengthened(this.marks, at + STRIDE);
    const { marks } = this;
    const applies = marks[at] === this.generation && marks[at + 2] <= walked;
    const exploredFrom = applies ? marks[at + 1] : NEVER;
    if (point < exploredFrom) {
      marks[at] = this.generation;
      marks[at + 1] = point;
      marks[at + 2] = walked;
    }
    return exploredFrom;
  }

  forget(): void {
    if (++this.generation < NEVER) return;
    this.marks.fill(0);
    this.generation = 1;
  }
}
