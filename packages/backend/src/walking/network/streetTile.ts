import { RADIANS_PER_DEGREE } from "@sorosoro/contract";
import Flatbush from "flatbush";
import { indexIn, NONE, sortedOnce } from "../sortedNumbers";
import {
  CM_PER_UNIT,
  isOnBorder,
  pointOf,
  type Position,
  type Spot,
  spotAt,
  spotEast,
  spotNorth,
  TILE_SIZE,
  tileCorner,
  tileKeysBetween,
} from "./tileGrid";
import type { Street, TileStreets } from "./tileStreets";

/** The tiles that are in memory, by key. A key with no tile is known to have no streets. */
export type StreetTiles = ReadonlyMap<number, StreetTile | undefined>;

export interface Junction {
  tile: StreetTile;
  junction: number;
}

/** A `cut` is a dead end that is only where the data stops. */
export const JunctionKind = { plain: 0, deadEnd: 1, cut: 2, border: 3 } as const;

/**
 * One tile's streets as a graph: junctions, joined by stretches. Stretch `s` has the two ends
 * `2s` and `2s + 1`, so the far end from `end` is `end ^ 1`. A tile knows nothing of its
 * neighbours, so it is kept as it is when they change.
 */
export class StreetTile {
  readonly corner: Position;
  /** The length of one unit eastward, at this latitude. */
  readonly cmEastward: number;

  /** By junction, ascending. */
  readonly junctionSpots: Int32Array;
  readonly junctionKinds: Uint8Array;
  /** By junction: the length of all the streets that it leads to within this tile. */
  readonly joinedCm: Int32Array;
  /** By junction: the first of the ends that meet there. */
  readonly firstEnd: Int32Array;
  /** By end: the next end at the same junction, or NONE. */
  readonly nextEnd: Int32Array;
  /** By end. */
  readonly junctionAt: Int32Array;

  /** By stretch. */
  readonly lengthsCm: Int32Array;
  readonly stretchKinds: Uint8Array;
  /** By stretch, and one more: where its spots start in `shapes`. */
  readonly shapeStarts: Int32Array;
  readonly shapes: Int32Array;
  readonly stretchBoxes: Flatbush;

  /** By junction: scratch space for `Visits`. */
  readonly visitNumbers: Int32Array;

  constructor(key: number, { streets, cuts }: TileStreets) {
    this.corner = tileCorner(key);
    const { lat } = pointOf(this.positionAt(spotAt(0, TILE_SIZE / 2)));
    this.cmEastward = CM_PER_UNIT * Math.cos(lat * RADIANS_PER_DEGREE);

    const endSpots = new Int32Array(2 * streets.length);
    this.shapeStarts = new Int32Array(streets.length + 1);
    streets.forEach(({ spots }, stretch) => {
      endSpots[2 * stretch] = spots[0];
      endSpots[2 * stretch + 1] = spots[spots.length - 1];
      this.shapeStarts[stretch + 1] = this.shapeStarts[stretch] + spots.length;
    });

    this.junctionSpots = sortedOnce(endSpots.slice());
    this.junctionAt = endSpots.map((spot) => indexIn(this.junctionSpots, spot));
    this.visitNumbers = new Int32Array(this.junctionSpots.length);
    this.firstEnd = new Int32Array(this.junctionSpots.length).fill(NONE);
    this.nextEnd = new Int32Array(endSpots.length);
    this.junctionAt.forEach((junction, end) => {
      this.nextEnd[end] = this.firstEnd[junction];
      this.firstEnd[junction] = end;
    });
    this.junctionKinds = this.classifyJunctions(new Set(cuts));

    this.lengthsCm = new Int32Array(streets.length);
    this.stretchKinds = new Uint8Array(streets.length);
    this.shapes = new Int32Array(this.shapeStarts[streets.length]);
    this.stretchBoxes = new Flatbush(streets.length, 16, Uint16Array);
    streets.forEach((street, stretch) => this.addShape(stretch, street));
    this.stretchBoxes.finish();
    this.joinedCm = this.measureJoined();
  }

  positionAt(spot: Spot): Position {
    return { x: this.corner.x + spotEast(spot), y: this.corner.y + spotNorth(spot) };
  }

  cmBetween(from: Spot, to: Spot): number {
    const east = (spotEast(to) - spotEast(from)) * this.cmEastward;
    const north = (spotNorth(to) - spotNorth(from)) * CM_PER_UNIT;
    return Math.sqrt(east * east + north * north);
  }

  private classifyJunctions(cuts: ReadonlySet<Spot>): Uint8Array {
    return new Uint8Array(this.junctionSpots.length).map((_, junction) => {
      const spot = this.junctionSpots[junction];
      if (isOnBorder(spot)) return JunctionKind.border;
      if (this.nextEnd[this.firstEnd[junction]] !== NONE) return JunctionKind.plain;
      return cuts.has(spot) ? JunctionKind.cut : JunctionKind.deadEnd;
    });
  }

  private measureJoined(): Int32Array {
    const joinedCm = new Int32Array(this.junctionSpots.length).fill(NONE);
    for (let first = 0; first < joinedCm.length; first++) {
      if (joinedCm[first] !== NONE) continue;
      const joined = [first];
      let cm = (joinedCm[first] = 0);
      for (const junction of joined) {
        for (let end = this.firstEnd[junction]; end !== NONE; end = this.nextEnd[end]) {
          const far = this.junctionAt[end ^ 1];
          cm += this.lengthsCm[end >> 1] / 2;
          if (joinedCm[far] === NONE) joined.push(far);
          joinedCm[far] = 0;
        }
      }
      for (const junction of joined) joinedCm[junction] = cm;
    }
    return joinedCm;
  }

  private addShape(stretch: number, { kind, spots }: Street): void {
    const start = this.shapeStarts[stretch];
    let west = TILE_SIZE;
    let south = TILE_SIZE;
    let east = 0;
    let north = 0;
    let cm = 0;
    for (let i = 0; i < spots.length; i++) {
      const spot = spots[i];
      this.shapes[start + i] = spot;
      west = Math.min(west, spotEast(spot));
      south = Math.min(south, spotNorth(spot));
      east = Math.max(east, spotEast(spot));
      north = Math.max(north, spotNorth(spot));
      if (i > 0) cm += this.cmBetween(spots[i - 1], spot);
    }
    this.stretchKinds[stretch] = kind;
    this.lengthsCm[stretch] = Math.round(cm);
    this.stretchBoxes.add(west, south, east, north);
  }
}

/** The same junction in the other tiles at its border. Nothing, if they aren't in memory. */
export function acrossBorder(tiles: StreetTiles, from: Junction): Junction[] | undefined {
  const { x, y } = from.tile.positionAt(from.tile.junctionSpots[from.junction]);
  const twins: Junction[] = [];
  const keys = tileKeysBetween({ x: x - 1, y: y - 1 }, { x, y });
  for (const key of keys) {
    const tile = tiles.get(key);
    if (!tile || tile === from.tile) continue;
    const junction = indexIn(tile.junctionSpots, spotAt(x - tile.corner.x, y - tile.corner.y));
    if (junction !== NONE) twins.push({ tile, junction });
  }
  return twins.length > 0 || keys.every((key) => tiles.has(key)) ? twins : undefined;
}
