import type { Point } from "@sorosoro/contract";
import type { Locator, Position } from "@/services/location/locator";
import { type Endpoint, isCurrentLocation } from "./endpoint";

/** Longer than the 10 s after which iOS settles for the best fix that it has. */
const FIX_TIMEOUT_MS = 12_000;
/** A fix this vague can put the walk out by more than a minute. */
const APPROXIMATE_M = 100;

export type LocationProblem = "denied" | "off" | "noFix";

export class NoPositionError extends Error {
  constructor(readonly problem: LocationProblem) {
    super(`No position: ${problem}`);
  }
}

export interface Located {
  point: Point;
  approximate: boolean;
}

function freshPosition(locator: Locator): Promise<Position> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new NoPositionError("noFix"));
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void locator
      .position()
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Where one end of a search is right now. Throws a `NoPositionError` if the device can't say. */
export async function locate(endpoint: Endpoint, locator: Locator): Promise<Located> {
  if (!isCurrentLocation(endpoint)) {
    return { point: { lat: endpoint.lat, lon: endpoint.lon }, approximate: false };
  }
  const access = await locator.requestAccess();
  if (access === "denied" || access === "off") throw new NoPositionError(access);
  const { accuracyM, ...point } = await freshPosition(locator);
  return { point, approximate: access === "approximate" || (accuracyM ?? 0) > APPROXIMATE_M };
}
