import type { Point } from "@sorosoro/contract";
import type { Region } from "react-native-maps";

/** About 200 m. A lone point, or a few close together, are shown with this much ground. */
const MIN_SPAN_DEGREES = 0.002;
/** Keeps the outermost marks clear of the edge. */
const SURROUND = 1.35;

/** The part of the world that a map of these points shows. */
export function regionAround(points: readonly Point[]): Region {
  const [latitude, latitudeDelta] = middleAndSpan(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(points.map(({ lon }) => lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function middleAndSpan(values: number[]): [number, number] {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return [(least + most) / 2, Math.max(MIN_SPAN_DEGREES, (most - least) * SURROUND)];
}
