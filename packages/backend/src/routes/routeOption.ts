import { crc32 } from "node:zlib";
import {
  comfortOf,
  type Instant,
  type Language,
  type Leg,
  type LegEnd,
  nameIn,
  type RouteOption,
  slackMinutes,
  walkMinutes,
} from "@sorosoro/contract";
import type { Journey } from "../planner/journey";
import { rideLeg } from "../rides/rideLeg";
import type { DaySchedule } from "../timetable/daySchedule";
import { arrivalAt } from "../timetable/timedRun";
import type { Surroundings } from "./surroundings";

/** The server is never told what the two ends are called. */
const ORIGIN: Record<Language, string> = { ja: "出発地", en: "Starting point", vi: "Điểm đi" };
const DESTINATION: Record<Language, string> = { ja: "目的地", en: "Destination", vi: "Điểm đến" };

interface PlannedWalk {
  from: LegEnd;
  to: LegEnd;
  depart: number;
  metres: number;
  /** Only a walk along streets has one. */
  path: string | undefined;
}

/** A railway prices a change between its own trains as one ride, so their fares don't add up. */
function isOnOneTicket(ride: Leg, next: Leg | undefined): boolean {
  return ride.mode === "train" && next?.mode === "train" && ride.operatorName === next.operatorName;
}

function totalFare(rides: readonly Leg[]): number | undefined {
  if (rides.some((ride, index) => isOnOneTicket(ride, rides[index + 1]))) return undefined;
  const fares = rides.flatMap(({ fareYen }) => fareYen ?? []);
  return fares.length === rides.length ? fares.reduce((sum, fare) => sum + fare) : undefined;
}

/** Gives a function that puts one search's journeys into words, with slack counted from `now`. */
export function optionWriter(
  { search, timetable, origin, destination }: Surroundings,
  schedule: DaySchedule,
  now: Instant,
): (journey: Journey) => RouteOption {
  const { language, marginMin, walkSpeedMpm } = search;
  const { network, poles, walking } = timetable;

  const changePaths = new Map<number, string | undefined>();
  function changePath(from: number, to: number): string | undefined {
    const key = from * poles.length + to;
    if (!changePaths.has(key)) changePaths.set(key, walking.pathBetweenPoles(from, to));
    return changePaths.get(key);
  }

  function walkLeg({ from, to, depart, metres, path }: PlannedWalk): Leg {
    return {
      mode: "walk",
      fromName: nameIn(from.names ?? ORIGIN, language),
      toName: nameIn(to.names ?? DESTINATION, language),
      from,
      to,
      distanceM: metres,
      alongStreets: path !== undefined,
      path,
      depart: schedule.format(depart),
      arrive: schedule.format(depart + 60 * walkMinutes(metres, walkSpeedMpm)),
    };
  }

  function legsOf({ boarding, rides, lastWalkMetres }: Journey): Leg[] {
    const legs: Leg[] = [];
    let from: LegEnd = search.origin;
    let fromPole = -1;
    let depart = boarding.leaveBy;
    for (const { walkMetres: metres, run: index, board, alight } of rides) {
      const pole = network.callPole[board];
      const run = schedule.runs[index];
      const ride = rideLeg({ schedule, run, board, alight }, language);
      if (legs.length === 0 || metres > 0) {
        const path = legs.length === 0 ? origin.pathTo(pole) : changePath(fromPole, pole);
        legs.push(walkLeg({ from, to: ride.from, depart, metres, path }));
      }
      legs.push(ride);
      fromPole = network.callPole[alight];
      from = ride.to;
      depart = arrivalAt(run, alight);
    }
    const path = destination.pathFrom(fromPole);
    legs.push(walkLeg({ from, to: search.destination, depart, metres: lastWalkMetres, path }));
    return legs;
  }

  return (journey) => {
    const { leaveBy, depart, metres } = journey.boarding;
    const legs = legsOf(journey);
    const rides = legs.filter(({ mode }) => mode !== "walk");
    const slackMin = slackMinutes(schedule.instantOf(leaveBy), now);
    return {
      id: crc32(rides.map(({ rideId }) => rideId).join()).toString(36),
      legs,
      walkToStopMin: walkMinutes(metres, walkSpeedMpm),
      leaveBy: schedule.format(leaveBy),
      busDepart: schedule.format(depart),
      arrive: schedule.format(journey.arrive),
      slackMin,
      isTight: comfortOf(slackMin, marginMin) === "tight",
      hasTrain: rides.some(({ mode }) => mode === "train"),
      fareYen: totalFare(rides),
    };
  };
}
