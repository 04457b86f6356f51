import { MAX_END_WALK_M, type Point, straightMetres } from "@sorosoro/contract";

/** A cell is about 500 m square. Its number is stored with every key. */
const CELLS_PER_DEGREE = 200;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const STEPS = [-2, -1, 0, 1, 2];

export function cellOf({ lat, lon }: Point): number {
  return Math.round(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.round(lon * CELLS_PER_DEGREE);
}

/** The cells whose middle is within a walk of one of these stops. */
export function servedCells(stops: readonly Point[]): number[] {
  const middle = (degrees: number, step: number): number =>
    (Math.round(degrees * CELLS_PER_DEGREE) + step) / CELLS_PER_DEGREE;
  const cells = new Set<number>();
  for (const stop of stops) {
    for (const north of STEPS) {
      for (const east of STEPS) {
        const cell = { lat: middle(stop.lat, north), lon: middle(stop.lon, east) };
        if (straightMetres(stop, cell) <= MAX_END_WALK_M) cells.add(cellOf(cell));
      }
    }
  }
  return [...cells];
}
