import {
  DAY_S,
  formatDay,
  MAX_END_WALK_M,
  type RouteOption,
  type RoutesReply,
} from "@sorosoro/contract";
import { Call, type Operator } from "../feeds/edition";
import { listableBoardings } from "../planner/boardings";
import type { Journey } from "../planner/journey";
import { alightingsAfter, callsAt, positionOf } from "../planner/network";
import { type Course, operatorOf } from "../timetable/courses";
import type { DaySchedule } from "../timetable/daySchedule";
import { departureAt, SCHEDULE_END_S } from "../timetable/timedRun";
import { asListed, firstWay, firstWayThisWeek, type Way } from "./laterWays";
import { onwardStations, onwardStationsThisWeek } from "./onwardStations";
import { optionWriter } from "./routeOption";
import type { SearchWindow } from "./searchWindow";
import type { Surroundings } from "./surroundings";

type Explanation = Omit<RoutesReply, "options" | "stops">;

/** A call that buses make within reach of the origin. */
interface NearbyCall {
  call: number;
  course: Course;
  mustBook: boolean;
}

/** Nearest first. */
function nearbyCalls({ timetable: { network, courses }, ends }: Surroundings): NearbyCall[] {
  const nearby: NearbyCall[] = [];
  for (const { pole } of ends.firstWalks) {
    for (const call of callsAt(network, pole)) {
      const pattern = network.callPattern[call];
      if (!network.patternIsBus[pattern]) continue;
      const course = courses[pattern];
      const bits = course.patterns[0].calls[positionOf(network, call)];
      nearby.push({ call, course, mustBook: (bits & Call.booked) !== 0 });
    }
  }
  return nearby;
}

/** Of the timetables that no edition covers today, the one that starts soonest or else ended last. */
function missingTimetable(
  nearby: readonly NearbyCall[],
  schedule: DaySchedule,
): RoutesReply["timetable"] {
  const { day } = schedule;
  const courses = nearby
    .map(({ course }) => course)
    .filter(({ feed }) => schedule.standingOf(feed) === "lapsed");
  const [coming] = courses
    .filter(({ feed }) => feed.edition.firstDay > day)
    .sort((a, b) => a.feed.edition.firstDay - b.feed.edition.firstDay);
  if (coming) {
    return {
      operatorNames: operatorOf(coming).names,
      startsOn: formatDay(coming.feed.edition.firstDay),
    };
  }
  const [ended] = courses
    .filter(({ feed }) => feed.edition.lastDay < day)
    .sort((a, b) => b.feed.edition.lastDay - a.feed.edition.lastDay);
  return (
    ended && {
      operatorNames: operatorOf(ended).names,
      endedOn: formatDay(ended.feed.edition.lastDay),
    }
  );
}

/** Whom to call, if a bus that must be booked goes there, or no other kind can be caught. */
function operatorToBook(
  { timetable: { network }, ends }: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
  nearby: readonly NearbyCall[],
  othersLeave: boolean,
): Operator | undefined {
  const leavesSoon = ({ call }: NearbyCall): boolean =>
    schedule
      .runsThrough(call)
      .map((run) => departureAt(run, call))
      .some((depart) => depart >= window.leaveFrom && depart <= window.listUntil);
  const goesThere = ({ call }: NearbyCall): boolean =>
    alightingsAfter(network, call).some((later) =>
      ends.lastWalks.some(({ pole }) => pole === network.callPole[later]),
    );
  const allAreBooked = !nearby.some(({ call }) => network.callBoards[call]);
  const booked = nearby.find(
    (one) =>
      one.mustBook && (allAreBooked || (leavesSoon(one) && (!othersLeave || goesThere(one)))),
  );
  return booked && operatorOf(booked.course);
}

/** Why no bus is listed where buses run, and what the rider can do instead. */
function nextStep(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
  unlisted: readonly Journey[],
  nearby: readonly NearbyCall[],
): Omit<Explanation, "coverage"> {
  const { timetable, ends } = surroundings;
  const offer = (way: Way | undefined): RouteOption | undefined =>
    way && optionWriter(surroundings, way.schedule, schedule.instantOf(window.now))(way.journey);

  // Whoever must be there by a time would rather be early than take the next bus.
  const [early] = unlisted
    .filter(({ arrive }) => arrive < window.arriveFrom)
    .sort((a, b) => b.boarding.leaveBy - a.boarding.leaveBy || a.arrive - b.arrive);
  if (early) {
    const way = asListed(surroundings, { schedule, journey: early });
    return { reason: "no_departures", nextOption: offer(way) };
  }

  const today = { schedule, from: window.calmFrom };
  const othersLeave = listableBoardings(timetable.network, schedule, ends, window).length > 0;
  const operator = operatorToBook(surroundings, schedule, window, nearby, othersLeave);
  if (operator) {
    const booking = { operatorNames: operator.names, phone: operator.phone };
    const nextOption = offer(firstWayThisWeek(surroundings, today));
    return { reason: "booking_required", booking, nextOption };
  }

  if (!othersLeave) {
    const next = firstWayThisWeek(surroundings, today);
    const stations = next ? undefined : onwardStationsThisWeek(surroundings, today);
    return { reason: "no_departures", nextOption: offer(next), stations };
  }

  const laterToday = firstWay(surroundings, today, SCHEDULE_END_S);
  const stations = laterToday ? undefined : onwardStations(surroundings, schedule, window);
  if (stations) return { reason: "no_connection", stations };
  const tomorrow = { schedule, from: Math.max(today.from, DAY_S) };
  const next = laterToday ?? firstWayThisWeek(surroundings, tomorrow);
  return { reason: "no_connection", nextOption: offer(next) };
}

/** Why a search has no options. `unlisted` are the journeys that it found outside its window. */
export function explainEmptyList(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
  unlisted: readonly Journey[],
  walk: RoutesReply["walk"],
): Explanation {
  const nearby = nearbyCalls(surroundings);
  const timetable = missingTimetable(nearby, schedule);
  const known = nearby.filter(({ course }) => schedule.standingOf(course.feed) === "inForce");
  if (known.length === 0) {
    return { coverage: "none", reason: timetable ? "timetable_expired" : "no_stops", timetable };
  }
  if (walk && walk.distanceM <= MAX_END_WALK_M) return { coverage: "ok", reason: "short_walk" };
  return {
    coverage: "ok",
    timetable,
    ...nextStep(surroundings, schedule, window, unlisted, known),
  };
}
