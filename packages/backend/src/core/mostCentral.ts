import { type Point, straightMetres } from "@sorosoro/contract";

/** The point nearest the mean of them all. The mean itself may lie in a river or a bay. */
export function mostCentral<Spot extends Point>(points: readonly Spot[]): Spot {
  const mean = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  return points.reduce((best, point) =>
    straightMetres(point, mean) < straightMetres(best, mean) ? point : best,
  );
}
