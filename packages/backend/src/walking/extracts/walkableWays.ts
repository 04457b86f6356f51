import { type Bounds, contains } from "../bounds";
import type { EdgeNode } from "../models";
import { pointOf, type Position } from "../network/tileGrid";
import type { StreetKind } from "../network/tileStreets";
import type { OsmNode, OsmWay } from "../osm/osmBlock";
import { barsTheWay, isNumberedRoad, isWalkable, streetKind } from "./footAccess";
import { NodeIds, type NodePositions } from "../osm/nodePositions";
import { TileCutter } from "./tileCutter";

/** About 30 cm. */
const BARRIER_GAP_UNITS = 3;
/** About 50 km. No street runs that far from one node to the next: a node has been misplaced. */
const LONGEST_STEP_UNITS = 500_000;

/** What the extract and its neighbours know of the nodes. */
interface Survey {
  positions: NodePositions;
  bounds: Bounds;
  /** Where other extracts' streets stop. The step from there into this one is in neither file. */
  neighbours: ReadonlyMap<number, Position>;
}

function unitsBetween(from: Position, to: Position): number {
  return Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
}

/** Streets that stop just short of a barrier share no position there, and so don't join. */
function shortOf(barrier: Position, from: Position): Position {
  const share = Math.min(1, BARRIER_GAP_UNITS / unitsBetween(barrier, from));
  return {
    x: Math.round(barrier.x + share * (from.x - barrier.x)),
    y: Math.round(barrier.y + share * (from.y - barrier.y)),
  };
}

/** Gathers the ways that can be walked, and lays them out once their nodes have been read. */
export class WalkableWays {
  readonly ids: number[] = [];
  /** Those of every way in turn. */
  readonly nodes = new NodeIds();
  private readonly nodeCounts: number[] = [];
  private readonly kinds: StreetKind[] = [];
  private readonly barriers = new Set<number>();
  private readonly numberedRoadEnds: number[] = [];
  private readonly closedRoadNodes = new NodeIds();

  addWay({ id, tags, nodes }: OsmWay): void {
    if (nodes.length < 2 || !tags.has("highway")) return;
    if (!isWalkable(tags)) return this.closedRoadNodes.add(nodes);
    this.ids.push(id);
    this.nodes.add(nodes);
    this.nodeCounts.push(nodes.length);
    this.kinds.push(streetKind(tags));
    if (isNumberedRoad(tags)) this.numberedRoadEnds.push(nodes[0], nodes[nodes.length - 1]);
  }

  addNode({ id, tags }: OsmNode): void {
    if (barsTheWay(tags)) this.barriers.add(id);
  }

  layOut({ positions, bounds, neighbours }: Survey): { tiles: TileCutter; edgeNodes: EdgeNode[] } {
    const tiles = new TileCutter();
    const edgeNodes: EdgeNode[] = [];
    const stoppedRoads = this.stoppedRoads();
    for (const { kind, ids } of this.ways()) {
      const own = ids.map((id) => positions.get(id));
      const line = own.map((position, i) => position ?? neighbours.get(ids[i]));
      const isMissing = (i: number): boolean => i >= 0 && i < ids.length && !own[i];
      const isCut = (i: number, outward: number): boolean =>
        own[i] !== undefined &&
        (isMissing(i + outward) || stoppedRoads.has(ids[i]) || !contains(bounds, pointOf(own[i])));

      own.forEach((position, i) => {
        if (position && (isMissing(i - 1) || isMissing(i + 1))) {
          edgeNodes.push([ids[i], position.x, position.y]);
        }
      });
      for (const { first, last, positions } of this.unbrokenRuns(ids, line)) {
        tiles.add({ kind, positions, cutAtStart: isCut(first, -1), cutAtEnd: isCut(last, 1) });
      }
    }
    return { tiles, edgeNodes };
  }

  private *ways(): Generator<{ kind: StreetKind; ids: number[] }> {
    const nodes = this.nodes.all();
    for (let way = 0, next = 0; way < this.ids.length; way++) {
      const ids: number[] = [];
      while (ids.length < this.nodeCounts[way]) ids.push(nodes[next++]);
      yield { kind: this.kinds[way], ids };
    }
  }

  /** Breaks a way at each barrier, and where its nodes are missing. */
  private unbrokenRuns(
    ids: readonly number[],
    line: readonly (Position | undefined)[],
  ): { first: number; last: number; positions: Position[] }[] {
    const runs = [];
    for (let i = 1; i < line.length; i++) {
      const from = line[i - 1];
      const to = line[i];
      if (!from || !to || unitsBetween(from, to) > LONGEST_STEP_UNITS) continue;
      const fromBarrier = this.barriers.has(ids[i - 1]);
      if (fromBarrier || runs.at(-1)?.last !== i - 1) {
        runs.push({ first: i - 1, last: i, positions: [fromBarrier ? shortOf(from, to) : from] });
      }
      const run = runs[runs.length - 1];
      run.last = i;
      run.positions.push(this.barriers.has(ids[i]) ? shortOf(to, from) : to);
    }
    return runs;
  }

  /**
   * Where numbered roads end with no other road to meet. A file doesn't hold the outline that it
   * was cut along, so this is the one sign of a border that runs inside its bounds.
   */
  private stoppedRoads(): Set<number> {
    const uses = new Map(this.numberedRoadEnds.map((id) => [id, 0]));
    for (const nodes of [this.nodes, this.closedRoadNodes]) {
      for (const id of nodes.all()) if (uses.has(id)) uses.set(id, uses.get(id)! + 1);
    }
    return new Set(this.numberedRoadEnds.filter((id) => uses.get(id) === 1));
  }
}
