import { type Point, RADIANS_PER_DEGREE, straightMetres } from "@sorosoro/contract";

/** A shape that passes a pole no closer than this belongs to some other trip. */
const FARTHEST_POLE_M = 300;
const MOST_PAIRINGS = 10_000_000;

interface FittedShape {
  /** The shape from the first pole to the last, with a point added beside each. */
  path: Point[];
  /** By pole: that point's index. */
  points: number[];
}

/** How far along a segment, from 0 to 1, it comes nearest to a pole. */
function shareAlong(from: Point, to: Point, pole: Point, narrowing: number): number {
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * narrowing;
  const toward = (pole.lat - from.lat) * north + (pole.lon - from.lon) * narrowing * east;
  return Math.max(0, Math.min(1, toward / (north * north + east * east) || 0));
}

function pointAlong(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

/**
 * The segment of each pole, never going backwards, with the least distance in all. Taking each
 * pole's nearest would go wrong wherever a bus uses a road twice.
 */
function segmentsOf(shape: Point[], poles: Point[], narrowing: number): number[] {
  const count = shape.length - 1;
  // By segment, with the latest pole on it: the least total so far, and how far along that pole is.
  const totals = new Float64Array(count);
  const shares = new Float64Array(count);
  // By pole and segment: the segment of the pole before.
  const previous = new Int32Array(poles.length * count);
  const apart = (a: Point, b: Point): number =>
    Math.sqrt((a.lat - b.lat) ** 2 + ((a.lon - b.lon) * narrowing) ** 2);

  poles.forEach((pole, index) => {
    let leastBefore = Infinity;
    let bestBefore = 0;
    for (let segment = 0; segment < count; segment++) {
      const from = shape[segment];
      const to = shape[segment + 1];
      const share = shareAlong(from, to, pole, narrowing);
      const total = totals[segment];
      const staying =
        total + (share < shares[segment] ? (shares[segment] - share) * apart(from, to) : 0);
      previous[index * count + segment] = staying < leastBefore ? segment : bestBefore;
      totals[segment] = Math.min(staying, leastBefore) + apart(pole, pointAlong(from, to, share));
      shares[segment] = share;
      if (total < leastBefore) {
        leastBefore = total;
        bestBefore = segment;
      }
    }
  });

  const segments = [totals.indexOf(totals.reduce((least, total) => Math.min(least, total)))];
  for (let index = poles.length - 1; index > 0; index--) {
    segments.unshift(previous[index * count + segments[0]]);
  }
  return segments;
}

/** Finds where along its shape a trip makes each call. Few feeds give `shape_dist_traveled`. */
export function fitToShape(shape: Point[], poles: Point[]): FittedShape | undefined {
  if (shape.length < 2 || shape.length * poles.length > MOST_PAIRINGS) return undefined;
  const narrowing = Math.cos(poles[0].lat * RADIANS_PER_DEGREE);
  const segments = segmentsOf(shape, poles, narrowing);

  const path: Point[] = [];
  const points: number[] = [];
  let passed = segments[0];
  let share = 0;
  for (const [index, pole] of poles.entries()) {
    for (; passed < segments[index]; share = 0) path.push(shape[++passed]);
    share = Math.max(share, shareAlong(shape[passed], shape[passed + 1], pole, narrowing));
    const beside = pointAlong(shape[passed], shape[passed + 1], share);
    if (straightMetres(pole, beside) > FARTHEST_POLE_M) return undefined;
    points.push(path.push(beside) - 1);
  }
  return { path, points };
}
