import { METRES_PER_DEGREE, type Point } from "@sorosoro/contract";
import { boundsAround } from "../bounds";

/** Whole millionths of a degree, about 11 cm, east of 180° W and north of the South Pole. */
export interface Position {
  x: number;
  y: number;
}

/**
 * A position within one tile, borders included, as a single integer. Streets join where they share
 * a spot, which is what lets tiles and extracts join with no ids kept.
 */
export type Spot = number;

const UNITS_PER_DEGREE = 1e6;
export const CM_PER_UNIT: number = (100 * METRES_PER_DEGREE) / UNITS_PER_DEGREE;

/** About 2 km. Stored tiles depend on it. */
export const TILE_SIZE = 20_000;
const TILES_PER_ROW = 20_000;

export function positionOf({ lat, lon }: Point): Position {
  return {
    x: Math.round((lon + 180) * UNITS_PER_DEGREE),
    y: Math.round((lat + 90) * UNITS_PER_DEGREE),
  };
}

export function pointOf({ x, y }: Position): Point {
  return {
    lat: (y - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lon: (x - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

export function tileKeyAt(x: number, y: number): number {
  return Math.floor(y / TILE_SIZE) * TILES_PER_ROW + Math.floor(x / TILE_SIZE);
}

/** The tile's south-west corner. */
export function tileCorner(key: number): Position {
  return { x: (key % TILES_PER_ROW) * TILE_SIZE, y: Math.floor(key / TILES_PER_ROW) * TILE_SIZE };
}

export function tileKeysBetween(southWest: Position, northEast: Position): number[] {
  const keys: number[] = [];
  const first = tileKeyAt(southWest.x, southWest.y);
  const last = tileKeyAt(southWest.x, northEast.y);
  const width = tileKeyAt(northEast.x, southWest.y) - first;
  for (let westmost = first; westmost <= last; westmost += TILES_PER_ROW) {
    for (let key = westmost; key <= westmost + width; key++) keys.push(key);
  }
  return keys;
}

export function tileKeysAround(point: Point, metres: number): number[] {
  const { west, south, east, north } = boundsAround(point, metres);
  return tileKeysBetween(
    positionOf({ lat: south, lon: west }),
    positionOf({ lat: north, lon: east }),
  );
}

export function spotAt(east: number, north: number): Spot {
  return (east << 15) | north;
}

export function spotEast(spot: Spot): number {
  return spot >> 15;
}

export function spotNorth(spot: Spot): number {
  return spot & 0x7fff;
}

export function isOnBorder(spot: Spot): boolean {
  return spotEast(spot) % TILE_SIZE === 0 || spotNorth(spot) % TILE_SIZE === 0;
}
