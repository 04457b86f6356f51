import { type Language, MAX_NEARBY_STOPS, nameIn, type Stop } from "@sorosoro/contract";
import type { PoleWalk } from "../planner/journey";
import { type Network, positionOf } from "../planner/network";
import { operatorOf, poleAlong } from "../timetable/courses";
import type { DaySchedule } from "../timetable/daySchedule";
import type { Timetable } from "../timetable/timetable";

/** A stop's nearest pole, and a call there whose feed can describe it. */
export interface NearbyStop extends PoleWalk {
  call: number;
}

/** A call that buses make at a pole, if any do on a pattern that counts. */
export function busCallAt(
  network: Network,
  pole: number,
  counts: (pattern: number) => boolean = () => true,
): number | undefined {
  const { poleCallStart, poleCalls, callPattern, patternIsBus } = network;
  for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
    const pattern = callPattern[poleCalls[index]];
    if (patternIsBus[pattern] && counts(pattern)) return poleCalls[index];
  }
  return undefined;
}

/**
 * First the stops that are `used`, then the others, but for those that the day's edition doesn't
 * have. `walks` come nearest first.
 */
export function nearbyStops(
  { network, courses }: Timetable,
  schedule: DaySchedule,
  walks: readonly PoleWalk[],
  used: ReadonlySet<number>,
): NearbyStop[] {
  const isUsed = ({ pole }: PoleWalk): boolean => used.has(network.poleStop[pole]);
  const isCurrent = (pattern: number): boolean =>
    schedule.standingOf(courses[pattern].feed) !== "replaced";
  const nearest = new Map<number, NearbyStop>();
  const add = ({ pole, metres }: PoleWalk, counts?: typeof isCurrent): void => {
    const stop = network.poleStop[pole];
    if (nearest.size === MAX_NEARBY_STOPS || nearest.has(stop)) return;
    const call = busCallAt(network, pole, counts);
    if (call !== undefined) nearest.set(stop, { pole, metres, call });
  };
  for (const walk of walks.filter(isUsed)) {
    add(walk, isCurrent);
    // Around midnight a bus of yesterday's or tomorrow's edition may be boarded.
    add(walk);
  }
  for (const walk of walks) add(walk, isCurrent);
  return [...nearest.values()];
}

export function describeStop(
  { network, courses }: Timetable,
  { call, metres }: NearbyStop,
  language: Language,
): Stop {
  const course = courses[network.callPattern[call]];
  const { id, lat, lon, names } = poleAlong(course, positionOf(network, call));
  return {
    id: `${course.feed.feedId}:${id}`,
    name: nameIn(names, language),
    lat,
    lon,
    operatorId: operatorOf(course).id,
    names,
    distanceM: metres,
  };
}
