import type { Point } from "@sorosoro/contract";
import { encodePolyline } from "../../core/polyline";
import { remember } from "../../core/remember";
import type { Pole } from "../edition";
import type { FeedTables } from "./feedTables";
import { COUNT, LATITUDE, LONGITUDE } from "./fieldValues";
import { fitToShape } from "./fitToShape";

interface PatternShape {
  polyline: string;
  /** By call: its point in the polyline. */
  points: Int32Array;
}

/** Nothing if the feed has no such shape, or the shape doesn't pass these poles. */
export type ShapeOf = (shapeId: string, poles: Pole[]) => PatternShape | undefined;

export async function readShapes(tables: FeedTables): Promise<ShapeOf> {
  // By shape: the sequence, latitude and longitude of each point. Objects would be four times as large.
  const shapes = new Map<string, number[]>();
  await tables.read(
    {
      file: "shapes.txt",
      columns: ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"],
      optional: true,
    },
    (row) => {
      remember(shapes, row.requiredText("shape_id"), (): number[] => []).push(
        row.required("shape_pt_sequence", COUNT),
        row.required("shape_pt_lat", LATITUDE),
        row.required("shape_pt_lon", LONGITUDE),
      );
    },
  );

  const pointsOf = (numbers: number[]): Point[] =>
    Array.from({ length: numbers.length / 3 }, (_, point) => 3 * point)
      .sort((a, b) => numbers[a] - numbers[b])
      .filter((at, index, sorted) => numbers[at] !== numbers[sorted[index - 1]])
      .map((at) => ({ lat: numbers[at + 1], lon: numbers[at + 2] }));

  const known = new Map<string, PatternShape | undefined>();
  return (shapeId, poles) => {
    const numbers = shapes.get(shapeId);
    if (!numbers) return undefined;
    return remember(known, [shapeId, ...poles.map(({ id }) => id)].join("\0"), () => {
      const fitted = fitToShape(pointsOf(numbers), poles);
      if (!fitted) return undefined;
      return { polyline: encodePolyline(fitted.path), points: Int32Array.from(fitted.points) };
    });
  };
}
