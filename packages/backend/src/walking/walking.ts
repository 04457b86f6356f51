import type { Point } from "@sorosoro/contract";

export interface Walk {
  /** Whole metres. */
  metres: number;
  /** False where street data doesn't cover both ends, and the walk is the straight line × 1.3. */
  alongStreets: boolean;
}

export interface WalkToPole extends Walk {
  /** An index into the poles that `Walking` was built for. */
  pole: number;
}

/** Walking distances among a fixed list of poles, and to them from anywhere. Both ways are alike. */
export interface Walking {
  /** Every pole within `maxMetres` on foot, in no order. */
  polesNear(point: Point, maxMetres: number): WalkToPole[];
  /** The same from a pole, which is itself among them at 0 m. */
  polesNearPole(pole: number, maxMetres: number): WalkToPole[];
  /** Nothing if the walk is longer than `maxMetres`, or there is no way on foot. */
  between(from: Point, to: Point, maxMetres: number): Walk | undefined;
  /** A walk that is along streets, as an encoded polyline. */
  path(from: Point, to: Point): string | undefined;
}
