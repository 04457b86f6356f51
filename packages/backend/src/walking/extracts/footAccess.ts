import { StreetKind } from "../network/tileStreets";
import type { Tags } from "../osm/osmBlock";

const MAIN_ROADS = ["trunk", "primary", "secondary"];
const PATHS = [
  "footway",
  "path",
  "steps",
  "corridor",
  "elevator",
  "platform",
  "cycleway",
  "bridleway",
];

/** Open to walkers unless tagged otherwise. In Japan that includes trunk roads and cycleways. */
const WALKABLE_HIGHWAYS = new Set([
  ...[...MAIN_ROADS, "tertiary"].flatMap((road) => [road, `${road}_link`]),
  "unclassified",
  "residential",
  "living_street",
  "service",
  "road",
  "track",
  "pedestrian",
  ...PATHS,
]);
/** Closed to walkers unless tagged otherwise. */
const VEHICLE_HIGHWAYS = new Set(["motorway", "motorway_link", "busway", "bus_guideway"]);
const CLOSED = new Set(["no", "private", "permit", "military"]);
const SOLID_BARRIERS = new Set(["wall", "retaining_wall", "fence", "hedge", "ditch"]);
/** These are at street level, though they are tagged as tunnels. */
const ROOFED = new Set(["no", "building_passage", "covered", "avalanche_protector"]);

/** Nothing if the tags don't say. `foot` overrides `access`. */
function isOpenOnFoot(tags: Tags): boolean | undefined {
  const foot = tags.get("foot");
  if (foot) return !CLOSED.has(foot);
  return CLOSED.has(tags.get("access") ?? "") ? false : undefined;
}

export function isWalkable(tags: Tags): boolean {
  const highway = tags.get("highway") ?? "";
  if (!WALKABLE_HIGHWAYS.has(highway) && !VEHICLE_HIGHWAYS.has(highway)) return false;
  // These grades of mountain path need the hands.
  if (/demanding|alpine/.test(tags.get("sac_scale") ?? "")) return false;
  return isOpenOnFoot(tags) ?? (WALKABLE_HIGHWAYS.has(highway) && tags.get("motorroad") !== "yes");
}

/** Whether a node on a street stops a walker. A plain gate or bollard doesn't. */
export function barsTheWay(tags: Tags): boolean {
  const barrier = tags.get("barrier");
  if (!barrier) return false;
  return !(isOpenOnFoot(tags) ?? (!SOLID_BARRIERS.has(barrier) && tags.get("locked") !== "yes"));
}

export function streetKind(tags: Tags): StreetKind {
  const floor = Number(tags.get("level"));
  const isUnderground = floor < 0 || tags.get("location") === "underground";
  if (isUnderground || !ROOFED.has(tags.get("tunnel") ?? "no")) return StreetKind.tunnel;
  if ((tags.get("bridge") ?? "no") !== "no") return StreetKind.bridge;
  return PATHS.includes(tags.get("highway") ?? "") ? StreetKind.path : StreetKind.road;
}

/** A national or prefectural road, which seldom just stops. */
export function isNumberedRoad(tags: Tags): boolean {
  return tags.has("ref") && MAIN_ROADS.includes(tags.get("highway") ?? "");
}
