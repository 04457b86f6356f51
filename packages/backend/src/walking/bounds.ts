import { METRES_PER_DEGREE, type Point, RADIANS_PER_DEGREE } from "@sorosoro/contract";

/** A box on the map, in degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function contains({ west, south, east, north }: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** A box that holds everything within `metres` of the point. It may reach past ±180°. */
export function boundsAround({ lat, lon }: Point, metres: number): Bounds {
  const height = metres / METRES_PER_DEGREE;
  const narrowing = Math.cos(Math.min(90, Math.abs(lat) + height) * RADIANS_PER_DEGREE);
  const width = Math.min(180, height / narrowing);
  return { west: lon - width, south: lat - height, east: lon + width, north: lat + height };
}

export function boundsOf(points: Iterable<Point>): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
