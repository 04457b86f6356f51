import { DETOUR_FACTOR, estimatedWalkMetres, type Point } from "@sorosoro/contract";
import type { Streets } from "./loadStreets";
import { PoleIndex } from "./poleIndex";
import type { Walking, WalkToPole } from "./walking";

export function createWalking(poles: readonly Point[], _streets?: Streets): Walking {
  const index = new PoleIndex(poles);
  const noPath = (): undefined => undefined;

  function estimatedWalks(point: Point, maxMetres: number): WalkToPole[] {
    const walks: WalkToPole[] = [];
    for (const pole of index.around(point, (maxMetres + 1) / DETOUR_FACTOR)) {
      const metres = estimatedWalkMetres(point, poles[pole]);
      if (metres <= maxMetres) walks.push({ pole, metres, alongStreets: false });
    }
    return walks;
  }

  return {
    polesNear: (point, maxMetres) => ({
      walks: estimatedWalks(point, maxMetres),
      pathTo: noPath,
      pathFrom: noPath,
    }),
    polesNearPole: (pole, maxMetres) => estimatedWalks(poles[pole], maxMetres),
    between(from, to, maxMetres) {
      const metres = estimatedWalkMetres(from, to);
      return metres <= maxMetres ? { metres, alongStreets: false } : undefined;
    },
    pathBetweenPoles: noPath,
  };
}
