import {
  HORIZON_MIN,
  MAX_CHANGE_WALK_M,
  MAX_END_WALK_M,
  type Point,
  type RouteSearch,
  straightMetres,
} from "@sorosoro/contract";
import type { Ends } from "../planner/journey";
import type { LiveTimes } from "../realtime/liveTimes";
import { busCallAt } from "../stops/nearbyStops";
import type { Timetable } from "../timetable/timetable";
import type { PolesNear, Walk } from "../walking/walking";

/** A search, and what lies within a walk of its two ends. It lasts only as long as its request. */
export interface Surroundings {
  search: RouteSearch;
  timetable: Timetable;
  live: LiveTimes;
  origin: PolesNear;
  destination: PolesNear;
  ends: Ends;
  /** Nothing if it would take longer than any journey may. */
  directWalk(): Walk | undefined;
}

/** What doesn't depend on the destination. */
interface Start extends Pick<Surroundings, "search" | "timetable" | "live" | "origin"> {
  ends: Pick<Ends, "firstWalks">;
}

export function headingFor(start: Start, door: Point): Surroundings {
  const { timetable, live, origin } = start;
  const { walking } = timetable;
  const search = { ...start.search, destination: door };
  const { walkSpeedMpm } = search;
  const destination = walking.polesNear(door, MAX_END_WALK_M);

  let measured: { walk: Walk | undefined } | undefined;
  const directWalk = (): Walk | undefined => {
    measured ??= { walk: walking.between(search.origin, door, HORIZON_MIN * walkSpeedMpm) };
    return measured.walk;
  };

  const ends: Ends = {
    firstWalks: start.ends.firstWalks,
    walksFromOrigin: origin.walks,
    lastWalks: destination.walks,
    directWalk: {
      atLeastMetres: Math.floor(straightMetres(search.origin, door)),
      measure: () => directWalk()?.metres ?? Infinity,
    },
    walkSpeedMpm,
    directOnly: false,
  };
  return { search, timetable, live, origin, destination, ends, directWalk };
}

export function lookAround(
  timetable: Timetable,
  live: LiveTimes,
  search: RouteSearch,
): Surroundings {
  const { walking, network } = timetable;
  const origin = walking.polesNear(search.origin, MAX_END_WALK_M + MAX_CHANGE_WALK_M);
  const firstWalks = origin.walks
    .filter(
      ({ pole, metres }) => metres <= MAX_END_WALK_M && busCallAt(network, pole) !== undefined,
    )
    .sort((a, b) => a.metres - b.metres || a.pole - b.pole);
  return headingFor({ search, timetable, live, origin, ends: { firstWalks } }, search.destination);
}
