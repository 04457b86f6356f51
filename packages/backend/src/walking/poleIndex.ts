import { METRES_PER_DEGREE, type Point, RADIANS_PER_DEGREE } from "@sorosoro/contract";
import KDBush from "kdbush";

export class PoleIndex {
  private readonly tree: KDBush;

  constructor(poles: readonly Point[]) {
    this.tree = new KDBush(poles.length, 16);
    for (const { lat, lon } of poles) this.tree.add(lon, lat);
    this.tree.finish();
  }

  /** Every pole within `metres` in a straight line, and some a little further. */
  around({ lat, lon }: Point, metres: number): number[] {
    const height = metres / METRES_PER_DEGREE;
    const width = height / Math.cos(Math.min(90, Math.abs(lat) + height) * RADIANS_PER_DEGREE);
    const wrapsAround = Math.abs(lon) + width > 180;
    const [west, east] = wrapsAround ? [-180, 180] : [lon - width, lon + width];
    return this.tree.range(west, lat - height, east, lat + height);
  }
}
