import type { Point } from "@sorosoro/contract";
import type { StreetTile, StreetTiles } from "./streetTile";
import {
  CM_PER_UNIT,
  type Position,
  positionOf,
  spotEast,
  spotNorth,
  tileKeysAround,
} from "./tileGrid";

/** A point, and where it joins one stretch. */
export interface Snap extends Position {
  /** The nearest position on the stretch. */
  onStreet: Position;
  tile: StreetTile;
  stretch: number;
  /** The index in the tile's shapes of the spot just after it. */
  nextSpot: number;
  /** From the point to the street. */
  offCm: number;
  /** From the start of the stretch. */
  alongCm: number;
}

/** From the point, by way of its street, to one end of the stretch. */
export function cmToEnd({ tile, stretch, offCm, alongCm }: Snap, end: number): number {
  return offCm + (end % 2 === 0 ? alongCm : tile.lengthsCm[stretch] - alongCm);
}

function snapToStretch(tile: StreetTile, stretch: number, { x, y }: Position): Snap {
  const { shapes, shapeStarts, corner, cmEastward } = tile;
  const snap: Snap = { x, y, onStreet: { x, y }, tile, stretch, nextSpot: 0, offCm: 0, alongCm: 0 };
  let leastSquare = Infinity;
  let walkedCm = 0;
  for (let next = shapeStarts[stretch] + 1; next < shapeStarts[stretch + 1]; next++) {
    // In centimetres, with the point at zero.
    const startEast = (corner.x + spotEast(shapes[next - 1]) - x) * cmEastward;
    const startNorth = (corner.y + spotNorth(shapes[next - 1]) - y) * CM_PER_UNIT;
    const stepEast = (spotEast(shapes[next]) - spotEast(shapes[next - 1])) * cmEastward;
    const stepNorth = (spotNorth(shapes[next]) - spotNorth(shapes[next - 1])) * CM_PER_UNIT;
    const stepCm = tile.cmBetween(shapes[next - 1], shapes[next]);
    const foot = -(startEast * stepEast + startNorth * stepNorth) / (stepCm * stepCm);
    const share = Math.min(1, Math.max(0, foot));
    const east = startEast + share * stepEast;
    const north = startNorth + share * stepNorth;
    if (east * east + north * north < leastSquare) {
      leastSquare = east * east + north * north;
      snap.onStreet.x = Math.round(x + east / cmEastward);
      snap.onStreet.y = Math.round(y + north / CM_PER_UNIT);
      snap.nextSpot = next;
      snap.alongCm = Math.round(walkedCm + share * stepCm);
    }
    walkedCm += stepCm;
  }
  snap.offCm = Math.round(Math.sqrt(leastSquare));
  return snap;
}

/** One for each stretch within `metres` of the point. */
export function snapsWithin(tiles: StreetTiles, point: Point, metres: number): Snap[] {
  const position = positionOf(point);
  const snaps: Snap[] = [];
  for (const key of tileKeysAround(point, metres)) {
    const tile = tiles.get(key);
    if (!tile) continue;
    const east = position.x - tile.corner.x;
    const north = position.y - tile.corner.y;
    const width = (100 * metres) / tile.cmEastward;
    const height = (100 * metres) / CM_PER_UNIT;
    const near = tile.stretchBoxes.search(
      east - width,
      north - height,
      east + width,
      north + height,
    );
    for (const stretch of near) {
      const snap = snapToStretch(tile, stretch, position);
      if (snap.offCm <= 100 * metres) snaps.push(snap);
    }
  }
  return snaps;
}
