import type { Edition, Pattern, Pole } from "../feeds/edition";
import { DATE, TIME } from "../feeds/gtfs/fieldValues";
import { publishedTripId, tripId } from "../feeds/tripDetails";
import type { EntitySelector } from "./liveMessage";
import type { AlertedRide } from "./liveTimes";
import { startTimesOf } from "./startTime";

// An alert's selector picks a ride if every field that it gives agrees: first those that all rides
// on a pattern share, then the rest.

function isStop({ id, parentId }: Pole, stopId: string): boolean {
  return id === stopId || parentId === stopId;
}

export function fitsPattern(selector: EntitySelector, edition: Edition, pattern: Pattern): boolean {
  const { agencyId, routeType, stopId, trip = {} } = selector;
  const routeId = selector.routeId || trip.routeId;
  const direction = selector.directionId ?? trip.directionId;
  const line = edition.lines[pattern.line];
  const isEmpty =
    routeType === undefined && ![agencyId, routeId, stopId, trip.tripId].some(Boolean);
  return (
    !isEmpty &&
    (!routeId || routeId === line.id) &&
    (!agencyId || agencyId === edition.operators[line.operator].id) &&
    (routeType === undefined || routeType === line.routeType) &&
    // Where the timetable has no directions, riders both ways are told.
    (direction === undefined ||
      pattern.direction === undefined ||
      direction === pattern.direction) &&
    (!stopId || pattern.poles.some((pole) => isStop(edition.poles[pole], stopId)))
  );
}

/** A stop's alert is for those who board or get off there, not for those who ride past. */
export function fitsRide({ stopId, trip: named = {} }: EntitySelector, ride: AlertedRide): boolean {
  const { edition, pattern, trip, serviceDay, board, alight } = ride;
  const [earliest, latest] = startTimesOf(pattern, trip, named);
  const start = named.startTime ? (TIME.parse(named.startTime) ?? NaN) : latest;
  return (
    (!stopId ||
      [board, alight].some((call) => isStop(edition.poles[pattern.poles[call]], stopId))) &&
    (!named.tripId || named.tripId === publishedTripId(tripId(pattern, trip))) &&
    (!named.startDate || DATE.parse(named.startDate) === serviceDay) &&
    earliest <= start &&
    start <= latest
  );
}
