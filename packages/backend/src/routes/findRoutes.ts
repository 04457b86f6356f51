import {
  byEarliestArrival,
  byLatestStart,
  formatInstant,
  type Instant,
  MAX_END_WALK_M,
  MAX_NEARBY_STOPS,
  type RouteOption,
  type RouteSearch,
  type RoutesReply,
  WALKABLE_MIN,
  walkMinutes,
  WINDOW_MIN,
} from "@sorosoro/contract";
import type { Journey } from "../planner/journey";
import type { Plan } from "../planner/planner";
import type { LiveTimes } from "../realtime/liveTimes";
import { describeStop, type NearbyStop, nearbyStops } from "../stops/nearbyStops";
import type { DaySchedule } from "../timetable/daySchedule";
import type { Timetable } from "../timetable/timetable";
import { explainEmptyList } from "./emptyReason";
import { isLastWay } from "./laterWays";
import { optionWriter } from "./routeOption";
import { type SearchWindow, windowOf } from "./searchWindow";
import { lookAround, type Surroundings } from "./surroundings";

function walkAllTheWay({ ends, directWalk }: Surroundings): RoutesReply["walk"] {
  const mostMetres = Math.max(MAX_END_WALK_M, WALKABLE_MIN * ends.walkSpeedMpm);
  const walk = ends.directWalk.atLeastMetres <= mostMetres ? directWalk() : undefined;
  if (!walk || walk.metres > mostMetres) return undefined;
  const { metres, alongStreets } = walk;
  return { distanceM: metres, minutes: walkMinutes(metres, ends.walkSpeedMpm), alongStreets };
}

function latestLeaveBy(journeys: readonly Journey[]): number {
  return Math.max(...journeys.map(({ boarding }) => boarding.leaveBy));
}

function planFromNearbyStops(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
): Plan & { stops: NearbyStop[] } {
  const { timetable, ends, search } = surroundings;
  const { network } = timetable;
  const { found, listed: all } = timetable.planner.plan(ends, schedule, window);
  const earliest = search.lastBus ? latestLeaveBy(all) - 60 * WINDOW_MIN : window.leaveFrom;
  const listed = all.filter(({ boarding }) => boarding.leaveBy >= earliest);

  const used = new Set(listed.map(({ boarding }) => boarding.stop));
  const stops = nearbyStops(timetable, schedule, ends.firstWalks, used);
  if (used.size <= MAX_NEARBY_STOPS) return { found, listed, stops };

  const kept = new Set(stops.map(({ pole }) => network.poleStop[pole]));
  const firstWalks = ends.firstWalks.filter(({ pole }) => kept.has(network.poleStop[pole]));
  return planFromNearbyStops({ ...surroundings, ends: { ...ends, firstWalks } }, schedule, window);
}

function optionsOf(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
  listed: readonly Journey[],
): RouteOption[] {
  const write = optionWriter(surroundings, schedule, schedule.instantOf(window.now));
  const latest = latestLeaveBy(listed);
  const isLast = (journey: Journey): boolean =>
    journey.boarding.leaveBy === latest &&
    (surroundings.search.lastBus || isLastWay(surroundings, { schedule, journey }, window, listed));
  return listed
    .map((journey) => (isLast(journey) ? { ...write(journey), isLast: true } : write(journey)))
    .sort(window.goal === "earliestArrival" ? byEarliestArrival : byLatestStart);
}

/** Answers a route search from memory. */
export function findRoutes(
  timetable: Timetable,
  live: LiveTimes,
  search: RouteSearch,
  now: Instant,
): RoutesReply {
  const surroundings = lookAround(timetable, live, search);
  const window = windowOf(search, now);
  const schedule = timetable.scheduleOn(window.day, live);
  const plan = planFromNearbyStops(surroundings, schedule, window);
  const reply: RoutesReply = {
    coverage: "ok",
    serverTime: formatInstant(now),
    stops: plan.stops.map((walk) => describeStop(timetable, walk, search.language)),
    options: optionsOf(surroundings, schedule, window, plan.listed),
    walk: walkAllTheWay(surroundings),
  };
  if (reply.options.length > 0) return reply;
  return { ...reply, ...explainEmptyList(surroundings, schedule, window, plan.found, reply.walk) };
}
