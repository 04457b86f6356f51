import { type Language, MAX_NEARBY_STOPS, nameIn, type Stop } from "@sorosoro/contract";
import type { PoleWalk } from "../planner/journey";
import type { Network } from "../planner/network";
import { operatorOf } from "../timetable/courses";
import type { Timetable } from "../timetable/timetable";

/** A pattern of buses that calls at a pole, if any does. */
export function busPatternAt(network: Network, pole: number): number | undefined {
  const { poleCallStart, poleCalls, callPattern, patternIsBus } = network;
  for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
    const pattern = callPattern[poleCalls[index]];
    if (patternIsBus[pattern]) return pattern;
  }
  return undefined;
}

/**
 * The nearest pole of each nearby stop: first the stops that are `used`, then the others. `walks`
 * come nearest first.
 */
export function nearbyStops(
  { poleStop }: Network,
  walks: readonly PoleWalk[],
  used: ReadonlySet<number>,
): PoleWalk[] {
  const nearest = new Map<number, PoleWalk>();
  for (const walk of [...walks.filter(({ pole }) => used.has(poleStop[pole])), ...walks]) {
    if (nearest.size === MAX_NEARBY_STOPS) break;
    if (!nearest.has(poleStop[walk.pole])) nearest.set(poleStop[walk.pole], walk);
  }
  return [...nearest.values()];
}

export function describeStop(timetable: Timetable, walk: PoleWalk, language: Language): Stop {
  const { id, lat, lon, names } = timetable.poles[walk.pole];
  const course = timetable.courses[busPatternAt(timetable.network, walk.pole)!];
  return {
    id: `${course.feed.feedId}:${id}`,
    name: nameIn(names, language),
    lat,
    lon,
    operatorId: operatorOf(course).id,
    names,
    distanceM: walk.metres,
  };
}
