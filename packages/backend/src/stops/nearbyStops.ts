import { type Language, MAX_NEARBY_STOPS, nameIn, type Stop } from "@sorosoro/contract";
import type { PoleWalk } from "../planner/journey";
import { type Network, positionOf } from "../planner/network";
import { operatorOf, poleAlong } from "../timetable/courses";
import type { Timetable } from "../timetable/timetable";

/** A call that buses make at a pole, if any do. */
export function busCallAt(network: Network, pole: number): number | undefined {
  const { poleCallStart, poleCalls, callPattern, patternIsBus } = network;
  for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
    if (patternIsBus[callPattern[poleCalls[index]]]) return poleCalls[index];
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
  const { network, courses } = timetable;
  const call = busCallAt(network, walk.pole)!;
  const course = courses[network.callPattern[call]];
  const { id, lat, lon, names } = poleAlong(course, positionOf(network, call));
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
