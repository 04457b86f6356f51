import type { Point } from "@sorosoro/contract";
import { decodePolyline } from "../core/polyline";
import type { Edition, Pattern } from "./edition";

/** The way from one call's pole to another's: along the feed's shape, or else from pole to pole. */
export function rideShape(
  edition: Edition,
  pattern: Pattern,
  board: number,
  alight: number,
): Point[] {
  const poles = Array.from(pattern.poles.subarray(board, alight + 1), (pole): Point => {
    const { lat, lon } = edition.poles[pole];
    return { lat, lon };
  });
  const { shape, shapePoints } = pattern;
  if (shape === undefined || !shapePoints) return poles;

  const road = decodePolyline(edition.shapes[shape]).slice(
    shapePoints[board],
    shapePoints[alight] + 1,
  );
  return [poles[0], ...road, poles[poles.length - 1]];
}
