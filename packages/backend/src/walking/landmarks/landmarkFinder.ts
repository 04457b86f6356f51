import { METRES_PER_DEGREE, type Point, straightMetres } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import type { Landmark } from "../../places/indexLandmarks";
import { type Bounds, boundsOf, contains } from "../bounds";
import { pointOf } from "../network/tileGrid";
import { NodeIds, type NodePositions } from "../osm/nodePositions";
import type { OsmNode, OsmRelation, OsmWay, Tags } from "../osm/osmBlock";
import { landmarkCategory } from "./landmarkCategory";
import { landmarkNames } from "./landmarkNames";

const SAME_PLACE_M = 300;

type Description = Omit<Landmark, keyof Point>;

/** A landmark that is mapped as an area. */
interface Grounds {
  description: Description;
  outline: number[];
}

function describe(id: string, tags: Tags): Description | undefined {
  const category = landmarkCategory(tags);
  if (!category) return undefined;
  const names = landmarkNames(tags);
  return names && { id: `osm-${id}`, category, ...names };
}

function isNamed(tags: Tags): boolean {
  return tags.has("name") || tags.has("name:ja");
}

function centreOf({ west, south, east, north }: Bounds): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

function sizeOf({ west, south, east, north }: Bounds): number {
  return east - west + (north - south);
}

function absorb(kept: Landmark, { names, otherNames }: Landmark): void {
  kept.names.kana ??= names.kana;
  kept.names.en ??= names.en;
  kept.names.vi ??= names.vi;
  kept.otherNames = [...new Set([...kept.otherNames, ...otherNames])];
}

/** One place is often mapped as a point and as its grounds, or once for each of its buildings. */
function oneForEachPlace(landmarks: Landmark[]): Landmark[] {
  const namesakes = new Map<string, Landmark[]>();
  for (const landmark of landmarks.sort((a, b) => a.lat - b.lat)) {
    const key = `${landmark.category} ${landmark.names.ja}`;
    const kept = remember(namesakes, key, (): Landmark[] => []);
    const tooFarSouth = kept.findLastIndex(
      ({ lat }) => (landmark.lat - lat) * METRES_PER_DEGREE > SAME_PLACE_M,
    );
    const same = kept
      .slice(tooFarSouth + 1)
      .find((other) => straightMetres(other, landmark) <= SAME_PLACE_M);
    if (same) absorb(same, landmark);
    else kept.push(landmark);
  }
  return [...namesakes.values()].flat();
}

/** Picks the landmarks out of an extract. It must be given relations, then ways, then nodes. */
export class LandmarkFinder {
  readonly nodes = new NodeIds();
  private readonly points: Landmark[] = [];
  private readonly grounds: Grounds[] = [];
  private readonly groundsOfWay = new Map<number, Grounds[]>();
  private readonly terminals: number[][] = [];
  private readonly mainEntrances = new Map<number, Point>();

  addRelation({ id, tags, ways }: OsmRelation): void {
    const description = tags.get("type") === "multipolygon" && describe(`r${id}`, tags);
    if (!description) return;
    const grounds: Grounds = { description, outline: [] };
    this.grounds.push(grounds);
    for (const way of ways) remember(this.groundsOfWay, way, (): Grounds[] => []).push(grounds);
  }

  addWay({ id, tags, nodes }: OsmWay): void {
    const description = isNamed(tags) && describe(`w${id}`, tags);
    const isTerminal = tags.get("aeroway") === "terminal";
    const partOf = this.groundsOfWay.get(id);
    if (description) this.grounds.push({ description, outline: nodes });
    if (isTerminal) this.terminals.push(nodes);
    for (const grounds of partOf ?? []) grounds.outline = grounds.outline.concat(nodes);
    if (description || isTerminal || partOf) this.nodes.add(nodes);
  }

  addNode({ id, tags, lat, lon }: OsmNode): void {
    const description = isNamed(tags) && describe(`n${id}`, tags);
    if (description) this.points.push({ ...description, lat, lon });
    if (tags.get("entrance") === "main") this.mainEntrances.set(id, { lat, lon });
  }

  /** An area is put where a visitor goes: an airport's terminal, the main entrance, or its middle. */
  locate(positions: NodePositions): Landmark[] {
    const boxOf = (outline: number[]): Bounds | undefined => {
      const points = outline.flatMap((id) => positions.get(id) ?? []).map(pointOf);
      return points.length > 0 ? boundsOf(points) : undefined;
    };
    const terminals = this.terminals
      .flatMap((outline) => boxOf(outline) ?? [])
      .sort((a, b) => sizeOf(b) - sizeOf(a))
      .map(centreOf);
    const areas = this.grounds.flatMap(({ description, outline }) => {
      const box = boxOf(outline);
      if (!box) return [];
      const isAirport = description.category === "airport" && !this.terminals.includes(outline);
      const terminal = isAirport ? terminals.find((point) => contains(box, point)) : undefined;
      const entrance = outline.map((id) => this.mainEntrances.get(id)).find(Boolean);
      return { ...description, ...(terminal ?? entrance ?? centreOf(box)) };
    });
    return oneForEachPlace(this.points.concat(areas));
  }
}
