import type { Point } from "@sorosoro/contract";
import type { Station } from "../places/loadStations";
import { createWalking } from "../walking/createWalking";

export interface StationIndex {
  /** The stations within an estimated walk. */
  near(point: Point, maxMetres: number): { station: Station; metres: number }[];
}

export function indexStations(stations: readonly Station[]): StationIndex {
  const walking = createWalking(stations);
  return {
    near: (point, maxMetres) =>
      walking
        .polesNear(point, maxMetres)
        .walks.map(({ pole, metres }) => ({ station: stations[pole], metres })),
  };
}
