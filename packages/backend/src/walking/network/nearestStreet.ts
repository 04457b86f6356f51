import type { Point } from "@sorosoro/contract";
import { type Bounds, contains } from "../bounds";
import { NONE } from "../sortedNumbers";
import { cmToEnd, type Snap, snapsWithin } from "./snap";
import { acrossBorder, type Junction, JunctionKind, type StreetTiles } from "./streetTile";
import { positionOf, tileKeyAt } from "./tileGrid";
import { StreetKind } from "./tileStreets";
import { Visits } from "./visits";

/** Most points have a street this close, and looking no further is much cheaper. */
const FIRST_LOOK_M = 40;
/** The joined paths of a works, an airfield or a park add up to less than this. */
const NETWORK_CM = 10_000_00;
/** Fewer streets than a network are still used where there is nothing else, as on an islet. */
const ISLET_CM = 500_00;
/** From the middle of a wide road or bridge to its edge. */
const HALF_WIDTH_CM = 15_00;
/** This close to where its street is cut off, a point's best way may well be through the cut. */
const NEAR_CUT_CM = 400_00;

export interface StreetMap {
  tiles: StreetTiles;
  /** What each extract covers. */
  bounds: readonly Bounds[];
}

type Extent = "network" | "cutOff" | "islet" | "fragment";

/** Follows the streets from a stretch until it is plain how much they lead to. */
function extentOf(tiles: StreetTiles, start: Snap): Extent {
  const seen = new Visits<Junction>();
  const see = (place: Junction): void => {
    if (!seen.find(place.tile, place.junction)) seen.add(place);
  };
  see({ tile: start.tile, junction: start.tile.junctionAt[2 * start.stretch] });
  let cm = 0;
  let isCutOff = false;
  for (const here of seen.list) {
    const { tile, junction } = here;
    if (Math.max(cm, tile.joinedCm[junction]) >= NETWORK_CM) return "network";
    for (let end = tile.firstEnd[junction]; end !== NONE; end = tile.nextEnd[end]) {
      cm += tile.lengthsCm[end >> 1] / 2;
      see({ tile, junction: tile.junctionAt[end ^ 1] });
    }
    isCutOff ||= tile.junctionKinds[junction] === JunctionKind.cut;
    if (tile.junctionKinds[junction] !== JunctionKind.border) continue;
    const twins = acrossBorder(tiles, here);
    // It runs on into country that has no poles, and so isn't in memory.
    if (!twins) return "network";
    twins.forEach(see);
  }
  if (isCutOff) return "cutOff";
  return cm >= ISLET_CM ? "islet" : "fragment";
}

function kindOf({ tile, stretch }: Snap): number {
  return tile.stretchKinds[stretch];
}

function isOnGround(snap: Snap): boolean {
  return kindOf(snap) === StreetKind.road || kindOf(snap) === StreetKind.path;
}

/** Pavements are often mapped without their crossings, so the road beside one is preferred. */
function rankCm(snap: Snap): number {
  return snap.offCm + (kindOf(snap) === StreetKind.road ? 0 : HALF_WIDTH_CM);
}

/** A point in line with a bridge is under it if another street is nearer than the bridge's end. */
function canStepOnto(snap: Snap, nearestGroundCm: number): boolean {
  if (kindOf(snap) !== StreetKind.bridge) return isOnGround(snap);
  const toEndCm = Math.min(cmToEnd(snap, 0), cmToEnd(snap, 1)) - snap.offCm;
  return snap.offCm <= HALF_WIDTH_CM && toEndCm <= nearestGroundCm + HALF_WIDTH_CM;
}

function isNearCut(snap: Snap): boolean {
  const { tile, stretch } = snap;
  return [2 * stretch, 2 * stretch + 1].some(
    (end) =>
      tile.junctionKinds[tile.junctionAt[end]] === JunctionKind.cut &&
      cmToEnd(snap, end) <= NEAR_CUT_CM,
  );
}

/**
 * Where someone at this point joins the streets. Nothing if there is no street within `maxMetres`,
 * or if the point is at the edge of the data.
 */
export function nearestStreet(
  { tiles, bounds }: StreetMap,
  point: Point,
  maxMetres: number,
): Snap | undefined {
  if (!bounds.some((covered) => contains(covered, point))) return undefined;
  const { x, y } = positionOf(point);
  if (!tiles.has(tileKeyAt(x, y))) return undefined;

  let onIslet: Snap | undefined;
  for (const metres of [FIRST_LOOK_M, maxMetres]) {
    const snaps = snapsWithin(tiles, point, metres).sort((a, b) => rankCm(a) - rankCm(b));
    const ground = snaps.find(isOnGround);
    for (const snap of snaps) {
      const mayBeBettered = metres < maxMetres && (!ground || rankCm(snap) > 100 * metres);
      if (mayBeBettered) break;
      if (!canStepOnto(snap, ground?.offCm ?? Infinity)) continue;
      const extent = extentOf(tiles, snap);
      if (extent === "cutOff" || isNearCut(snap)) return undefined;
      if (extent === "network") return snap;
      if (extent === "islet") onIslet ??= snap;
    }
  }
  return onIslet;
}
