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
interface Arrival extends Junction {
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
  /** It uses no street, as between the bays of a bus terminal. */
  isDirect: boolean;
  /** Where it turns into the last stretch. Absent if it keeps to one stretch. */
  last: Arrival | undefined;
  /** The end of the last stretch that it comes in by. */
  lastEnd: number;
}

/** Keeps the straight line shorter than any street, though a degree's width varies by tile. */
const STRAIGHT_LINE_SHARE = 0.995;
/** Within the error of a phone's fix or a feed's position, whichever street each is nearer to. */
const SAME_PLACE_CM = 25_00;
const RING_CM = 1024;
/** A few milliseconds' work. Looking for a way to an island would otherwise try a whole city. */
const MOST_ARRIVALS_TOWARD_GOAL = 20_000;

function cmApart(from: Position, to: Position, { cmEastward }: StreetTile): number {
  const east = (to.x - from.x) * cmEastward;
  const north = (to.y - from.y) * CM_PER_UNIT;
  return Math.sqrt(east * east + north * north);
}

function leastCmToGoal(from: Position, goal: Snap): number {
  return Math.floor(goal.offCm + STRAIGHT_LINE_SHARE * cmApart(from, goal.onStreet, goal.tile));
}

/**
 * Dijkstra's search from one point, as far as `maxCm`; or, given a goal, A* toward that alone.
 * Ask it for its ways before starting another (see `Visits`). The ways stay good.
 */
export class StreetSearch {
  /** The least that a way to the goal could be, through streets that it didn't search. */
  unknownCm = Infinity;
  private readonly arrivals = new Visits<Arrival>();
  /**
   * Arrivals wait in rings about 10 m wide, which is much faster than a heap. One that is taken
   * out of turn within its ring is bettered later, so the result is still exact.
   */
  private readonly rings: (Arrival[] | undefined)[] = [];
  private ring = 0;
  private readonly innermostCm: number;

  constructor(
    private readonly tiles: StreetTiles,
    private readonly from: Snap,
    private maxCm: number,
    private readonly goal?: Snap,
  ) {
    this.innermostCm = goal ? leastCmToGoal(from.onStreet, goal) : 0;
    for (const end of [2 * from.stretch, 2 * from.stretch + 1]) {
      this.arrive(from.tile, from.tile.junctionAt[end], cmToEnd(from, end), end, undefined);
    }
    for (; this.ring < this.rings.length; this.ring++) {
      const reachedCm = this.innermostCm + this.ring * RING_CM;
      if (reachedCm > this.maxCm) break;
      if (goal && this.arrivals.list.length > MOST_ARRIVALS_TOWARD_GOAL) {
        this.unknownCm = Math.min(this.unknownCm, reachedCm);
        break;
      }
      const waiting = this.rings[this.ring];
      if (!waiting) continue;
      for (const arrival of waiting) {
        if (this.arrivals.find(arrival.tile, arrival.junction) === arrival) this.walkOn(arrival);
      }
    }
  }

  wayTo(to: Snap): Way | undefined {
    const { from } = this;
    const apartCm = Math.round(cmApart(from, to, to.tile));
    const isDirect = apartCm <= Math.max(SAME_PLACE_CM, from.offCm + to.offCm);
    let cm = isDirect ? apartCm : Infinity;
    if (to.tile === from.tile && to.stretch === from.stretch) {
      cm = Math.min(cm, from.offCm + Math.abs(to.alongCm - from.alongCm) + to.offCm);
    }
    let last: Arrival | undefined;
    let lastEnd = NONE;
    for (let end = 2 * to.stretch; end < 2 * to.stretch + 2; end++) {
      const arrival = this.arrivals.find(to.tile, to.tile.junctionAt[end]);
      if (!arrival || arrival.cm + cmToEnd(to, end) >= cm) continue;
      cm = arrival.cm + cmToEnd(to, end);
      last = arrival;
      lastEnd = end;
    }
    return cm < this.maxCm + 1 ? { from, to, cm, isDirect, last, lastEnd } : undefined;
  }

  private walkOn(here: Arrival): void {
    const { tile, junction, cm } = here;
    const { firstEnd, nextEnd, junctionAt, junctionKinds, lengthsCm } = tile;
    const goal = this.goal?.tile === tile ? this.goal : undefined;
    for (let end = firstEnd[junction]; end !== NONE; end = nextEnd[end]) {
      if (goal && goal.stretch === end >> 1)
        this.maxCm = Math.min(this.maxCm, cm + cmToEnd(goal, end));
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
    if (!twins) return this.noteUnknown(here);
    for (const { tile, junction } of twins) this.arrive(tile, junction, here.cm, NONE, here);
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
    const leastCm = cm + this.cmLeft(tile, junction);
    if (leastCm > this.maxCm) return;
    const arrival = { tile, junction, cm, end, previous };
    this.arrivals.add(arrival);
    const ring = Math.max(this.ring, Math.floor((leastCm - this.innermostCm) / RING_CM));
    (this.rings[ring] ??= []).push(arrival);
  }

  private noteUnknown({ tile, junction, cm }: Arrival): void {
    this.unknownCm = Math.min(this.unknownCm, cm + this.cmLeft(tile, junction));
  }

  private cmLeft(tile: StreetTile, junction: number): number {
    return this.goal ? leastCmToGoal(tile.positionAt(tile.junctionSpots[junction]), this.goal) : 0;
  }
}
