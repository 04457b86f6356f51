import type { LatLngTuple } from "@googlemaps/polyline-codec";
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
  if (isDirect) return [to.point, from.point];
  const line = [to.point, to.onStreet];
  follow(line, to.tile, to.nextSpot, last ? gapAt(to.tile, lastEnd) : from.nextSpot);
  for (let arrival = last; arrival; arrival = arrival.previous) {
    const { tile, end, previous } = arrival;
    if (end === NONE) continue;
    // This stretch begins with the junction that the one before it ended on.
    line.pop();
    follow(line, tile, gapAt(tile, end), previous ? gapAt(tile, end ^ 1) : from.nextSpot);
  }
  line.push(from.onStreet, from.point);
  return line;
}

export function wayPoints(way: Way): LatLngTuple[] {
  return retrace(way)
    .reverse()
    .map((position) => {
      const { lat, lon } = pointOf(position);
      return [lat, lon];
    });
}
