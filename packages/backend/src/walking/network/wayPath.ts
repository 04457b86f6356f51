import { encodePolyline } from "../../core/polyline";
import { NONE } from "../sortedNumbers";
import type { Way } from "./streetSearch";
import type { StreetTile } from "./streetTile";
import { pointOf, type Position } from "./tileGrid";

/** The gap just outside one end of a stretch's spots. Gap `i` is the one before spot `i`. */
function gapAt(tile: StreetTile, end: number): number {
  return tile.shapeStarts[(end + 1) >> 1];
}

function follow(line: Position[], tile: StreetTile, fromGap: number, toGap: number): void {
  for (let i = fromGap; i < toGap; i++) line.push(tile.positionAt(tile.shapes[i]));
  for (let i = fromGap - 1; i >= toGap; i--) line.push(tile.positionAt(tile.shapes[i]));
}

/** Backwards, since that is how a search's arrivals are linked. */
function retrace({ from, to, isDirect, last, lastEnd }: Way): Position[] {
  if (isDirect) return [to, from];
  const line = [to, to.onStreet];
  follow(line, to.tile, to.nextSpot, last ? gapAt(to.tile, lastEnd) : from.nextSpot);
  for (let arrival = last; arrival; arrival = arrival.previous) {
    const { tile, end, previous } = arrival;
    if (end === NONE) continue;
    // This stretch begins with the junction that the one before it ended on.
    line.pop();
    follow(line, tile, gapAt(tile, end), previous ? gapAt(tile, end ^ 1) : from.nextSpot);
  }
  line.push(from.onStreet, from);
  return line;
}

/** As an encoded polyline. */
export function pathThere(way: Way): string {
  return encodePolyline(retrace(way).reverse().map(pointOf));
}

export function pathBack(way: Way): string {
  return encodePolyline(retrace(way).map(pointOf));
}
