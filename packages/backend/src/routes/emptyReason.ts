import { formatDay, MAX_END_WALK_M, type RouteOption, type RoutesReply } from "@sorosoro/contract";
import { Call, type Operator } from "../feeds/edition";
import { findBoardings } from "../planner/boardings";
import type { Journey } from "../planner/journey";
import { alightingsAfter, callsAt, positionOf } from "../planner/network";
import { type Course, operatorOf } from "../timetable/courses";
import type { DaySchedule } from "../timetable/daySchedule";
import { nightEndAfter } from "../timetable/nightEnd";
import { departureAt } from "../timetable/timedRun";
import { firstWay, firstWayThisWeek, type Way } from "./laterWays";
import { onwardStations } from "./onwardStations";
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

/** The timetable that starts soonest, or else the one that ended last. */
function closestTimetable(courses: readonly Course[], day: number): RoutesReply["timetable"] {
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

function lackOfCoverage(nearby: readonly NearbyCall[], day: number): Explanation | undefined {
  const nearestByFeed = new Map(nearby.toReversed().map(({ course }) => [course.feed, course]));
  const courses = [...nearestByFeed.values()];
  if (courses.some(({ feed }) => feed.servicesOn(day))) return undefined;
  const timetable = closestTimetable(courses, day);
  return { coverage: "none", reason: timetable ? "timetable_expired" : "no_stops", timetable };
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

/**
 * Why a search has no options, and what the rider can do instead. `unlisted` are the journeys that
 * the search found outside its window.
 */
export function explainEmptyList(
  surroundings: Surroundings,
  schedule: DaySchedule,
  window: SearchWindow,
  unlisted: readonly Journey[],
  walk: RoutesReply["walk"],
): Explanation {
  const { timetable, ends } = surroundings;
  const offer = (way: Way | undefined): RouteOption | undefined =>
    way && optionWriter(surroundings, way.schedule, schedule.instantOf(window.now))(way.journey);

  const nearby = nearbyCalls(surroundings);
  const uncovered = lackOfCoverage(nearby, window.day);
  if (uncovered) return uncovered;
  if (walk && walk.distanceM <= MAX_END_WALK_M) return { coverage: "ok", reason: "short_walk" };

  // Whoever must be there by a time would rather be early than take the next bus.
  const [early] = unlisted
    .filter(({ arrive }) => arrive < window.arriveFrom)
    .sort((a, b) => b.boarding.leaveBy - a.boarding.leaveBy || a.arrive - b.arrive);
  if (early) {
    return {
      coverage: "ok",
      reason: "no_departures",
      nextOption: offer({ schedule, journey: early }),
    };
  }

  const listedPart = { ...window, lookUntil: window.listUntil };
  const boardings = findBoardings(timetable.network, schedule, ends, listedPart, () => true);
  const operator = operatorToBook(surroundings, schedule, window, nearby, boardings.length > 0);
  if (operator) {
    const booking = { operatorNames: operator.names, phone: operator.phone };
    return { coverage: "ok", reason: "booking_required", booking };
  }

  if (boardings.length === 0) {
    const next = firstWayThisWeek(surroundings, schedule, window.calmFrom);
    return { coverage: "ok", reason: "no_departures", nextOption: offer(next) };
  }
  const next = firstWay(
    surroundings,
    schedule,
    window.calmFrom,
    nightEndAfter(window.listUntil - 1),
  );
  const stations = next ? undefined : onwardStations(surroundings, schedule, window, boardings);
  return { coverage: "ok", reason: "no_connection", nextOption: offer(next), stations };
}
