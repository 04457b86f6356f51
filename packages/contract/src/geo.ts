import { z } from "zod";

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE: number = Math.PI / 180;
export const METRES_PER_DEGREE: number = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** How much longer than the straight line a walk is taken to be where streets are unknown. */
export const DETOUR_FACTOR = 1.3;

export function straightMetres(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function estimatedWalkMetres(from: Point, to: Point): number {
  return Math.round(straightMetres(from, to) * DETOUR_FACTOR);
}

/** All that may leave the phone about a place: two five-decimal numbers, with no name. */
export function anonymousPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
