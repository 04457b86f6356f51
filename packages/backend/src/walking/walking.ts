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

/** What one search on foot found. Its paths are read from that search, so they cost little. */
export interface PolesNear {
  /** In no order. */
  walks: WalkToPole[];
  /** The way to one of those poles as an encoded polyline, if that walk is along streets. */
  pathTo(pole: number): string | undefined;
  /** The same way, from the pole. */
  pathFrom(pole: number): string | undefined;
}

/** Walking distances among a fixed list of poles, and to them from anywhere. Both ways are alike. */
export interface Walking {
  /** Every pole within `maxMetres` on foot. */
  polesNear(point: Point, maxMetres: number): PolesNear;
  /** The same from a pole, which is itself among them at 0 m. In no order. */
  polesNearPole(pole: number, maxMetres: number): WalkToPole[];
  /** Nothing if the walk is longer than `maxMetres`, or there is no way on foot. */
  between(from: Point, to: Point, maxMetres: number): Walk | undefined;
  /** The walk of a change as an encoded polyline, if it is along streets. */
  pathBetweenPoles(from: number, to: number): string | undefined;
}
