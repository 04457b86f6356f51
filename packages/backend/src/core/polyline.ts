// oxlint-disable-next-line import/default -- Node loads the UMD build, which has no named exports.
import codec from "@googlemaps/polyline-codec";
import type { Point } from "@sorosoro/contract";

export function encodePolyline(points: readonly Point[]): string {
  return codec.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Point[] {
  return codec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
