import {
  DAY_S,
  estimatedWalkMetres,
  MAX_CHANGE_WALK_M,
  nameIn,
  type Place,
  type Point,
  straightMetres,
  walkMinutes,
} from "@sorosoro/contract";
import type { Station } from "../places/loadStations";
import { listableBoardings } from "../planner/boardings";
import type { Boarding, TimeWindow } from "../planner/journey";
import { alightingsAfter, callsAt } from "../planner/network";
import type { DaySchedule } from "../timetable/daySchedule";
import { arrivalAt, SCHEDULE_END_S } from "../timetable/timedRun";
import type { Timetable } from "../timetable/timetable";
import { between, firstThisWeek, type RestOfDay } from "./laterWays";
import { headingFor, type Surroundings } from "./surroundings";

const MAX_STATIONS = 3;
const MAX_STATIONS_TRIED = 6;
/** How far from the destination its own station is looked for. */
const FARTHEST_STATION_M = 10_000;

// No train is known, so these only choose stations: a local train's pace as the crow flies, the
// wait for it, and how much of that each further line at a junction is likely to save.
const TRAIN_METRES_PER_S = 8;
const TRAIN_WAIT_S = 15 * 60;
const JUNCTION_BONUS_S = 180;
const MAX_LINES_COUNTED = 5;
/** Trains whose timetable is loaded are known not to get there, so they can only lead to a change. */
const KNOWN_LINES_PENALTY_S = 45 * 60;

function hasOnlyKnownLines(
  { walking, poles, network, courses }: Timetable,
  station: Station,
): boolean {
  const known = walking
    .polesNear(station, MAX_CHANGE_WALK_M)
    .walks.filter(({ pole }) => station.names.ja.startsWith(poles[pole].names.ja))
    .flatMap(({ pole }) =>
      Array.from(callsAt(network, pole), (call) => courses[network.callPattern[call]]),
    )
    .map(({ feed, patterns }) => feed.edition.lines[patterns[0].line])
    .filter(({ mode }) => mode === "train");
  return new Set(known).size >= station.lineCount;
}

/** By pole: when a first bus gets there soonest. */
function arrivalsFrom(
  { timetable }: Surroundings,
  schedule: DaySchedule,
  boardings: readonly Boarding[],
): Map<number, number> {
  const { network } = timetable;
  const arrivals = new Map<number, number>();
  const boarded = new Set<number>();
  for (const { run, call: board } of boardings) {
    if (boarded.has(board)) continue;
    boarded.add(board);
    for (const call of alightingsAfter(network, board)) {
      const pole = network.callPole[call];
      arrivals.set(
        pole,
        Math.min(arrivalAt(schedule.runs[run], call), arrivals.get(pole) ?? Infinity),
      );
    }
  }
  return arrivals;
}

function trainSeconds(station: Station, destination: Point): number {
  return TRAIN_WAIT_S + straightMetres(station, destination) / TRAIN_METRES_PER_S;
}

/** The seconds of walking that a rider is spared by getting off at the destination's own station. */
function walkSavedByTrain({ timetable, search }: Surroundings): number {
  const direct = estimatedWalkMetres(search.origin, search.destination);
  const reach = Math.min(direct, FARTHEST_STATION_M);
  const walks = timetable.stations.near(search.destination, reach).map(({ metres }) => metres);
  return 60 * walkMinutes(direct - Math.min(reach, ...walks), search.walkSpeedMpm);
}

/** The stations that these buses pass, by how soon a train from each might get the rider there. */
function mostPromising(
  surroundings: Surroundings,
  schedule: DaySchedule,
  boardings: readonly Boarding[],
): Station[] {
  const { timetable, search } = surroundings;
  const promise = new Map<Station, number>();
  for (const [pole, arrival] of arrivalsFrom(surroundings, schedule, boardings)) {
    const near = timetable.stations.near(timetable.poles[pole], MAX_CHANGE_WALK_M);
    for (const { station, metres } of near) {
      const estimate =
        arrival +
        (60 * metres) / search.walkSpeedMpm +
        trainSeconds(station, search.destination) -
        JUNCTION_BONUS_S * Math.min(station.lineCount, MAX_LINES_COUNTED);
      promise.set(station, Math.min(estimate, promise.get(station) ?? Infinity));
    }
  }
  for (const [station, estimate] of promise) {
    if (hasOnlyKnownLines(timetable, station))
      promise.set(station, estimate + KNOWN_LINES_PENALTY_S);
  }
  return [...promise].sort(([, a], [, b]) => a - b).map(([station]) => station);
}

/**
 * The stations that a nearby bus reaches in a window, best first. Bus and train together must be
 * quicker than the walk that they save, so nobody is sent to the railway for the next village.
 */
export function onwardStations(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: TimeWindow,
): Place[] | undefined {
  const { timetable, search, ends } = surroundings;
  const saved = walkSavedByTrain(surroundings);
  const secondsToBeat = (station: Station): number =>
    saved - trainSeconds(station, search.destination);
  const boardings = listableBoardings(timetable.network, schedule, ends, window);
  const candidates = mostPromising(surroundings, schedule, boardings)
    .filter((station) => secondsToBeat(station) > 0)
    .slice(0, MAX_STATIONS_TRIED);

  const places: Place[] = [];
  for (const station of candidates) {
    // A tap searches for the station, so it is judged by the direct buses that such a search lists.
    const toStation = { ...headingFor(surroundings, station).ends, directOnly: true };
    const { listed } = timetable.planner.plan(toStation, schedule, window);
    const quickest = Math.min(...listed.map(({ arrive, boarding }) => arrive - boarding.leaveBy));
    if (quickest >= secondsToBeat(station)) continue;
    const { id, lat, lon, names, municipality } = station;
    const name = nameIn(names, search.language);
    places.push({ id, kind: "station", name, lat, lon, names, municipality });
    if (places.length === MAX_STATIONS) break;
  }
  return places.length > 0 ? places : undefined;
}

/** As `onwardStations`, on the first day that has any. */
export function onwardStationsThisWeek(
  surroundings: Surroundings,
  today: RestOfDay,
): Place[] | undefined {
  return firstThisWeek(surroundings, today, ({ schedule, from }) =>
    onwardStations(surroundings, schedule, between(from, DAY_S, SCHEDULE_END_S)),
  );
}
