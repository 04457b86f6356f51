import {
  HORIZON_MIN,
  MAX_CHANGE_WALK_M,
  MAX_END_WALK_M,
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

export function lookAround(
  timetable: Timetable,
  live: LiveTimes,
  search: RouteSearch,
): Surroundings {
  const { walking, network } = timetable;
  const { walkSpeedMpm } = search;
  const origin = walking.polesNear(search.origin, MAX_END_WALK_M + MAX_CHANGE_WALK_M);
  const destination = walking.polesNear(search.destination, MAX_END_WALK_M);

  let measured: { walk: Walk | undefined } | undefined;
  const directWalk = (): Walk | undefined => {
    measured ??= {
      walk: walking.between(search.origin, search.destination, HORIZON_MIN * walkSpeedMpm),
    };
    return measured.walk;
  };

  const ends: Ends = {
    firstWalks: origin.walks
      .filter(
        ({ pole, metres }) => metres <= MAX_END_WALK_M && busCallAt(network, pole) !== undefined,
      )
      .sort((a, b) => a.metres - b.metres || a.pole - b.pole),
    walksFromOrigin: origin.walks,
    lastWalks: destination.walks,
    directWalk: {
      atLeastMetres: Math.floor(straightMetres(search.origin, search.destination)),
      measure: () => directWalk()?.metres ?? Infinity,
    },
    walkSpeedMpm,
  };
  return { search, timetable, live, origin, destination, ends, directWalk };
}
