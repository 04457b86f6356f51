import {
  DETOUR_FACTOR,
  estimatedWalkMetres,
  MAX_CHANGE_WALK_M,
  type Point,
  straightMetres,
} from "@sorosoro/contract";
import { NO_STREETS, type Streets } from "./loadStreets";
import { nearestStreet } from "./network/nearestStreet";
import type { Snap } from "./network/snap";
import { StreetSearch, type Way } from "./network/streetSearch";
import { pathBack, pathThere } from "./network/wayPath";
import { PoleIndex } from "./poleIndex";
import type { PolesNear, Walk, Walking, WalkToPole } from "./walking";

/** Further than this from any street, there is no telling which way someone would go. */
const DOOR_TO_STREET_M = 250;

/** The most centimetres that round to this many metres. */
function cmUpTo(metres: number): number {
  return 100 * Math.floor(metres) + 49;
}

function wholeMetres(cm: number): number {
  return Math.round(cm / 100);
}

export function createWalking(poles: readonly Point[], streets: Streets = NO_STREETS): Walking {
  const index = new PoleIndex(poles);
  const { tiles, poleSnaps } = streets;

  function walksFrom(
    point: Point,
    from: Snap | undefined,
    maxMetres: number,
  ): { walks: WalkToPole[]; ways: Way[] } {
    const near = index.around(point, (maxMetres + 1) / (from ? 1 : DETOUR_FACTOR));
    const search = from && near.length > 0 && new StreetSearch(tiles, from, cmUpTo(maxMetres));
    const walks: WalkToPole[] = [];
    const ways: Way[] = [];
    for (const pole of near) {
      const to = search && poleSnaps[pole];
      if (to) {
        const way = search.wayTo(to);
        if (!way) continue;
        walks.push({ pole, metres: wholeMetres(way.cm), alongStreets: true });
        ways.push(way);
      } else {
        const metres = estimatedWalkMetres(point, poles[pole]);
        if (metres <= maxMetres) walks.push({ pole, metres, alongStreets: false });
      }
    }
    return { walks, ways };
  }

  function pathsAmong(ways: readonly Way[], draw: (way: Way) => string): PolesNear["pathTo"] {
    const paths = new Map<number, string | undefined>();
    return (pole) => {
      if (!paths.has(pole)) {
        const way = ways.find(({ to }) => to === poleSnaps[pole]);
        paths.set(pole, way && draw(way));
      }
      return paths.get(pole);
    };
  }

  function polesNear(point: Point, maxMetres: number): PolesNear {
    const from = nearestStreet(streets, point, DOOR_TO_STREET_M);
    const { walks, ways } = walksFrom(point, from, maxMetres);
    return { walks, pathTo: pathsAmong(ways, pathThere), pathFrom: pathsAmong(ways, pathBack) };
  }

  function between(start: Point, end: Point, maxMetres: number): Walk | undefined {
    if (straightMetres(start, end) > maxMetres + 1) return undefined;
    const from = nearestStreet(streets, start, DOOR_TO_STREET_M);
    const to = from && nearestStreet(streets, end, DOOR_TO_STREET_M);
    let metres = estimatedWalkMetres(start, end);
    if (from && to) {
      const search = new StreetSearch(tiles, from, cmUpTo(maxMetres), to);
      const way = search.wayTo(to);
      if (way) return { metres: wholeMetres(way.cm), alongStreets: true };
      if (search.unknownCm === Infinity) return undefined;
      // The way may be through streets that aren't known, but those that are rule a short one out.
      metres = Math.max(metres, wholeMetres(search.unknownCm));
    }
    return metres <= maxMetres ? { metres, alongStreets: false } : undefined;
  }

  function pathBetweenPoles(fromPole: number, toPole: number): string | undefined {
    const from = poleSnaps[fromPole];
    const to = poleSnaps[toPole];
    if (!from || !to) return undefined;
    const way = new StreetSearch(tiles, from, cmUpTo(MAX_CHANGE_WALK_M), to).wayTo(to);
    return way && pathThere(way);
  }

  return {
    polesNear,
    polesNearPole: (pole, maxMetres) => walksFrom(poles[pole], poleSnaps[pole], maxMetres).walks,
    between,
    pathBetweenPoles,
  };
}
