import { formatDay, japanDay, type Point } from "@sorosoro/contract";
import type { OnProgress } from "../../core/progress";
import type { Landmark } from "../../places/indexLandmarks";
import { type Bounds, boundsOf } from "../bounds";
import { LandmarkFinder } from "../landmarks/landmarkFinder";
import { pointOf, positionOf } from "../network/tileGrid";
import { NodePositions } from "../osm/nodePositions";
import type { OsmHeader, OsmVisitor } from "../osm/osmBlock";
import { visitOsmFile } from "../osm/osmFile";
import { WalkableWays } from "./walkableWays";

/** About 250 m, so that a house beside the outermost street is within the bounds. */
const MARGIN_DEGREES = 0.0025;

export interface Extract {
  bounds: Bounds;
  dataDate?: string;
  relationCount: number;
  ways: WalkableWays;
  positions: NodePositions;
  landmarks: Landmark[];
}

function* pointsOf(positions: NodePositions): Generator<Point> {
  for (const position of positions.all()) yield pointOf(position);
}

/** A file need not say what it covers. */
function coveredBounds({ bounds }: OsmHeader, positions: NodePositions): Bounds {
  if (bounds && bounds.west < bounds.east && bounds.south < bounds.north) return bounds;
  const { west, south, east, north } = boundsOf(pointsOf(positions));
  return {
    west: west - MARGIN_DEGREES,
    south: south - MARGIN_DEGREES,
    east: east + MARGIN_DEGREES,
    north: north + MARGIN_DEGREES,
  };
}

/**
 * A file lists nodes, then ways, then relations, and only the later ones tell which of the earlier
 * matter. So it is read three times, last kind first, and nothing else in it is ever held.
 */
export async function readExtract(path: string, onProgress?: OnProgress): Promise<Extract> {
  const read = (step: string, visitor: OsmVisitor): Promise<OsmHeader> =>
    visitOsmFile(path, visitor, (done, total) => onProgress?.({ step, done, total }));
  const ways = new WalkableWays();
  const landmarks = new LandmarkFinder();

  let relationCount = 0;
  const header = await read("Reading areas", {
    relation(relation) {
      relationCount++;
      landmarks.addRelation(relation);
    },
  });

  await read("Reading streets", {
    way(way) {
      ways.addWay(way);
      landmarks.addWay(way);
    },
  });

  const positions = new NodePositions(ways.nodes, landmarks.nodes);
  await read("Reading positions", {
    node(node) {
      positions.set(node.id, positionOf(node));
      if (node.tags.size === 0) return;
      ways.addNode(node);
      landmarks.addNode(node);
    },
  });

  const { takenAt } = header;
  return {
    bounds: coveredBounds(header, positions),
    dataDate: takenAt && takenAt <= Date.now() ? formatDay(japanDay(takenAt)) : undefined,
    relationCount,
    ways,
    positions,
    landmarks: landmarks.locate(positions),
  };
}
