import type { Position } from "../network/tileGrid";
import { indexIn, NONE, sortedOnce } from "../sortedNumbers";

/** A list of node ids, outside the JavaScript heap, whose limit a large extract would pass. */
export class NodeIds {
  private ids = new Float64Array(1024);
  private count = 0;

  add(ids: readonly number[]): void {
    if (this.count + ids.length > this.ids.length) {
      const larger = new Float64Array(2 * (this.count + ids.length));
      larger.set(this.all());
      this.ids = larger;
    }
    this.ids.set(ids, this.count);
    this.count += ids.length;
  }

  all(): Float64Array {
    return this.ids.subarray(0, this.count);
  }
}

/** The positions of only those nodes that are wanted. Most of an extract's are of buildings. */
export class NodePositions {
  private readonly ids: Float64Array;
  /** The x and y of each id in turn. */
  private readonly coordinates: Int32Array;
  private lastFound = 0;

  constructor(...wanted: NodeIds[]) {
    const lists = wanted.map((ids) => ids.all());
    const ids = new Float64Array(lists.reduce((sum, list) => sum + list.length, 0));
    let start = 0;
    for (const list of lists) {
      ids.set(list, start);
      start += list.length;
    }
    this.ids = sortedOnce(ids);
    this.coordinates = new Int32Array(2 * this.ids.length).fill(NONE);
  }

  /** Does nothing for a node that isn't wanted. */
  set(id: number, { x, y }: Position): void {
    const index = this.indexOf(id);
    if (index === NONE) return;
    this.coordinates[2 * index] = x;
    this.coordinates[2 * index + 1] = y;
  }

  /** Nothing for a node that was left out when the extract was cut. */
  get(id: number): Position | undefined {
    return this.at(this.indexOf(id));
  }

  *all(): Generator<Position> {
    for (let index = 0; index < this.ids.length; index++) {
      const position = this.at(index);
      if (position) yield position;
    }
  }

  /** Files list nodes by id, and a way's nodes were mostly drawn one after another. */
  private indexOf(id: number): number {
    const { ids, lastFound } = this;
    if (ids[lastFound] < id && id < ids[lastFound + 1]) return NONE;
    const index = ids[lastFound + 1] === id ? lastFound + 1 : indexIn(ids, id);
    if (index !== NONE) this.lastFound = index;
    return index;
  }

  private at(index: number): Position | undefined {
    if (index === NONE || this.coordinates[2 * index] === NONE) return undefined;
    return { x: this.coordinates[2 * index], y: this.coordinates[2 * index + 1] };
  }
}
