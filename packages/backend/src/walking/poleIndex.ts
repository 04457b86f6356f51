import type { Point } from "@sorosoro/contract";
import KDBush from "kdbush";
import { boundsAround } from "./bounds";

export class PoleIndex {
  private readonly tree: KDBush;

  constructor(poles: readonly Point[]) {
    this.tree = new KDBush(poles.length, 16);
    for (const { lat, lon } of poles) this.tree.add(lon, lat);
    this.tree.finish();
  }

  /** Every pole within `metres` in a straight line, and some a little further. */
  around(point: Point, metres: number): number[] {
    const { west, south, east, north } = boundsAround(point, metres);
    return west < -180 || east > 180
      ? this.tree.range(-180, south, 180, north)
      : this.tree.range(west, south, east, north);
  }
}
