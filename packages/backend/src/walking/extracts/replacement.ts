import type { Bounds } from "../bounds";
import type { ExtractRow } from "../models";
import { indexIn, NONE, sortedOnce } from "../sortedNumbers";
import type { Extract } from "./readExtract";

const SAMPLE_SIZE = 1000;
/** Publishers adjust their outlines a little, and mappers delete some ways. */
const NEARLY_ALL = 0.95;

function areaOf({ west, south, east, north }: Bounds): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

function liesInside(inner: Bounds, outer: Bounds): boolean {
  const shared = {
    west: Math.max(inner.west, outer.west),
    south: Math.max(inner.south, outer.south),
    east: Math.min(inner.east, outer.east),
    north: Math.min(inner.north, outer.north),
  };
  return areaOf(shared) >= NEARLY_ALL * areaOf(inner);
}

export function sampleWayIds({ ways }: Extract): number[] {
  const step = Math.ceil(ways.ids.length / SAMPLE_SIZE);
  return ways.ids.filter((_, i) => i % step === 0);
}

/**
 * The loaded extracts that this one takes the place of: other copies of it, and those that lie
 * inside it. File names can't tell, since they hold a date or are all alike.
 */
export function replacedBy<Row extends ExtractRow>(extract: Extract, loaded: Row[]): Row[] {
  const wayIds = sortedOnce(new Float64Array(extract.ways.ids));
  return loaded.filter(({ bounds, sampleWayIds: sample }) => {
    if (!liesInside(bounds, extract.bounds)) return false;
    if (liesInside(extract.bounds, bounds)) return true;
    // A region's bounds also take in its neighbours, whose streets it doesn't hold.
    const held = sample.filter((id) => indexIn(wayIds, id) !== NONE);
    return held.length >= NEARLY_ALL * sample.length;
  });
}

/** A file that stops between two blocks is well formed. But relations come last, so it has none. */
export function isCutShortCopy(extract: Extract, earlier: ExtractRow): boolean {
  return (
    extract.relationCount === 0 &&
    earlier.relationCount > 0 &&
    extract.ways.ids.length < earlier.wayCount
  );
}
