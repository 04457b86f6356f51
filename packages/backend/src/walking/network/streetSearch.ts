import FlatQueue from "flatqueue";
import { NONE } from "../sortedNumbers";
import { cmToEnd, type Snap } from "./snap";
import {
  acrossBorder,
  type Junction,
  JunctionKind,
  type StreetTile,
  type StreetTiles,
} from "./streetTile";
import { CM_PER_UNIT, type Position } from "./tileGrid";
import { Visits } from "./visits";

/** A way on foot from the search's start to one junction. */
export interface Arrival extends Junction {
  cm: number;
  /** The end of the stretch that led here, or NONE after crossing a tile's border. */
  end: number;
  /** Absent on the stretch where the search began. */
  previous: Arrival | undefined;
}

/** The shortest way between two points, with the way to and from the street. */
export interface Way {
  from: Snap;
  to: Snap;
  cm: number;
  /** The points are nearer to each other than one is to its street, so it goes straight there. */
  isDirect: boolean;
  /** Where it turns into the last stretch. Absent if it keeps to one stretch. */
  last: Arrival | undefined;
  /** The end of the last stretch that it comes in by. */
  lastEnd: number;
}

/** Keeps the straight line shorter than any street, though a degree's width varies by tile. */
const STRAIGHT_LINE_SHARE = 0.995;

/** Longer than any walk, yet small enough to stay an integer in V8. */
const NO_WAY_CM = 2 ** 30 - 1;

function cmApart(from: Position, to: Position, { cmEastward }: StreetTile): number {
  const east = (to.x - from.x) * cmEastward;
  const north = (to.y - from.y) * CM_PER_UNIT;
  return Math.sqrt(east * east + north * north);
}

const queue = new FlatQueue<number>();

/**
 * Dijkstra's search from one point, as far as `maxCm`; or, given a goal, A* toward that alone.
 * Ask it for its ways before starting another (see `Visits`). The ways stay good.
 */
export class StreetSearch {
  /** The least that a way to the goal could be, through streets that aren't in memory. */
  unknownCm = Infinity;
  private readonly arrivals = new Visits<Arrival>();

  constructor(
    private readonly tiles: StreetTiles,
    private readonly from: Snap,
    private maxCm: number,
    private readonly goal?: Snap,
  ) {
    this.maxCm = Math.min(maxCm, NO_WAY_CM - 1);
    queue.clear();
    for (const end of [2 * from.stretch, 2 * from.stretch + 1]) {
      this.arrive(from.tile, from.tile.junctionAt[end], cmToEnd(from, end), end, undefined);
    }
    while (queue.length > 0 && queue.peekValue()! <= this.maxCm) {
      const number = queue.pop()!;
      const arrival = this.arrivals.list[number];
      if (arrival.tile.visitNumbers[arrival.junction] === number) this.walkOn(arrival);
    }
  }

  wayTo(to: Snap): Way | undefined {
    const { from } = this;
    const apartCm = Math.round(cmApart(from.point, to.point, to.tile));
    const isDirect = apartCm <= Math.max(from.offCm, to.offCm);
    const way: Way = { from, to, cm: apartCm, isDirect, last: undefined, lastEnd: NONE };
    if (isDirect) return apartCm <= this.maxCm ? way : undefined;

    way.cm = NO_WAY_CM;
    if (to.tile === from.tile && to.stretch === from.stretch) {
      way.cm = from.offCm + Math.abs(to.alongCm - from.alongCm) + to.offCm;
    }
    for (let end = 2 * to.stretch; end < 2 * to.stretch + 2; end++) {
      const last = this.arrivals.find(to.tile, to.tile.junctionAt[end]);
      if (!last || last.cm + cmToEnd(to, end) >= way.cm) continue;
      way.cm = last.cm + cmToEnd(to, end);
      way.last = last;
      way.lastEnd = end;
    }
    return way.cm <= this.maxCm ? way : undefined;
  }

  private walkOn(here: Arrival): void {
    const { tile, junction, cm } = here;
    const { firstEnd, nextEnd, junctionAt, junctionKinds, lengthsCm } = tile;
    const goal = this.goal?.tile === tile ? this.goal : undefined;
    for (let end = firstEnd[junction]; end !== NONE; end = nextEnd[end]) {
      if (goal?.stretch === end >> 1) this.maxCm = Math.min(this.maxCm, cm + cmToEnd(goal, end));
      const far = junctionAt[end ^ 1];
      // Whatever is on a blind alley is reached from its mouth.
      if (junctionKinds[far] === JunctionKind.deadEnd) continue;
      this.arrive(tile, far, cm + lengthsCm[end >> 1], end ^ 1, here);
    }
    if (junctionKinds[junction] === JunctionKind.cut) this.noteUnknown(here);
    if (junctionKinds[junction] === JunctionKind.border && here.end !== NONE) this.cross(here);
  }

  private cross(here: Arrival): void {
    const twins = acrossBorder(this.tiles, here);
    for (const { tile, junction } of twins) this.arrive(tile, junction, here.cm, NONE, here);
    if (twins.length === 0) this.noteUnknown(here);
  }

  private arrive(
    tile: StreetTile,
    junction: number,
    cm: number,
    end: number,
    previous: Arrival | undefined,
  ): void {
    const known = this.arrivals.find(tile, junction);
    if (known && known.cm <= cm) return;
    const atLeast = cm + this.cmToGoal(tile, junction);
    if (atLeast > this.maxCm) return;
    queue.push(this.arrivals.add({ tile, junction, cm, end, previous }), atLeast);
  }

  private noteUnknown({ tile, junction, cm }: Arrival): void {
    this.unknownCm = Math.min(this.unknownCm, cm + this.cmToGoal(tile, junction));
  }

  private cmToGoal(tile: StreetTile, junction: number): number {
    const { goal } = this;
    if (!goal) return 0;
    const straightCm = cmApart(
      tile.positionAt(tile.junctionSpots[junction]),
      goal.onStreet,
      goal.tile,
    );
    return (goal.offCm + STRAIGHT_LINE_SHARE * straightCm) | 0;
  }
}
