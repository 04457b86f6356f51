import { MAX_CHANGE_WALK_M, nameIn, type Place, straightMetres } from "@sorosoro/contract";
import type { Station } from "../places/loadStations";
import type { Boarding, TimeWindow } from "../planner/journey";
import { alightingsAfter, callsAt } from "../planner/network";
import type { DaySchedule } from "../timetable/daySchedule";
import { arrivalAt } from "../timetable/timedRun";
import type { Timetable } from "../timetable/timetable";
import { lookAround, type Surroundings } from "./surroundings";

const MAX_STATIONS = 3;
const MAX_STATIONS_TRIED = 6;

// No train is known, so these only rank stations: a local train's pace as the crow flies, and the
// wait that each further line at a junction is likely to save.
const TRAIN_METRES_PER_S = 8;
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

/** The stations that a nearby bus reaches, by how soon a train from each might get the rider there. */
export function onwardStations(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: TimeWindow,
  boardings: readonly Boarding[],
): Place[] {
  const { timetable, live, search } = surroundings;
  const promise = new Map<Station, number>();
  for (const [pole, arrival] of arrivalsFrom(surroundings, schedule, boardings)) {
    for (const { station, metres } of timetable.stations.near(
      timetable.poles[pole],
      MAX_CHANGE_WALK_M,
    )) {
      const estimate =
        arrival +
        (60 * metres) / search.walkSpeedMpm +
        straightMetres(station, search.destination) / TRAIN_METRES_PER_S -
        JUNCTION_BONUS_S * Math.min(station.lineCount, MAX_LINES_COUNTED);
      promise.set(station, Math.min(estimate, promise.get(station) ?? Infinity));
    }
  }

  for (const [station, estimate] of promise) {
    if (hasOnlyKnownLines(timetable, station))
      promise.set(station, estimate + KNOWN_LINES_PENALTY_S);
  }

  const places: Place[] = [];
  for (const [station] of [...promise].sort(([, a], [, b]) => a - b).slice(0, MAX_STATIONS_TRIED)) {
    // A tap searches for the station, so one is offered only if that search has an answer.
    const { ends } = lookAround(timetable, live, { ...search, destination: station });
    if (timetable.planner.plan(ends, schedule, window).listed.length === 0) continue;
    const { id, lat, lon, names, municipality } = station;
    places.push({
      id,
      kind: "station",
      name: nameIn(names, search.language),
      lat,
      lon,
      names,
      municipality,
    });
    if (places.length === MAX_STATIONS) break;
  }
  return places;
}
