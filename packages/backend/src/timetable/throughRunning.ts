import { straightMetres } from "@sorosoro/contract";
import { remember } from "../core/remember";
import type { Edition, Pattern, Trip } from "../feeds/edition";
import { tripEnd } from "../feeds/tripDetails";
import { isSameStop, SAME_STOP_M } from "../stops/sameStop";

/** A vehicle that stands longer than this between trips is on a break, with nobody aboard. */
const MAX_LAYOVER_S = 30 * 60;
const MAX_TRIPS_ABOARD = 6;

function endsWhereStarts({ poles }: Edition, ending: Pattern, starting: Pattern): boolean {
  const end = poles[ending.poles[ending.poles.length - 1]];
  return straightMetres(end, poles[starting.poles[0]]) <= SAME_STOP_M;
}

function runsInto(edition: Edition, trip: Trip, next: Trip): boolean {
  const layover = next.pattern.starts[next.trip] - tripEnd(trip.pattern, trip.trip);
  return (
    layover >= 0 &&
    layover <= MAX_LAYOVER_S &&
    edition.lines[trip.pattern.line].mode === edition.lines[next.pattern.line].mode &&
    endsWhereStarts(edition, trip.pattern, next.pattern)
  );
}

function returnsTo({ poles }: Edition, ending: Pattern, starting: Pattern): boolean {
  return isSameStop(poles[ending.poles[ending.poles.length - 1]], poles[starting.poles[0]]);
}

/** A trip and those that follow it, until the vehicle is back where one of them began. */
function tripsAboard(edition: Edition, duty: readonly Trip[], first: number): Trip[] {
  const trips = [duty[first]];
  for (const next of duty.slice(first + 1, first + MAX_TRIPS_ABOARD)) {
    if (!runsInto(edition, trips[trips.length - 1], next)) break;
    trips.push(next);
    if (trips.slice(1).some(({ pattern }) => returnsTo(edition, next.pattern, pattern))) break;
  }
  return trips;
}

/**
 * For a day with these services running: each trip that a rider can stay aboard past the end of,
 * followed by the trips that its vehicle goes on as.
 */
export function throughTrips(edition: Edition, running: Uint8Array): Trip[][] {
  const duties = new Map<number, Trip[]>();
  for (const pattern of edition.patterns) {
    pattern.blocks?.forEach((block, trip) => {
      if (block < 0 || !running[pattern.services[trip]]) return;
      remember(duties, block, (): Trip[] => []).push({ pattern, trip });
    });
  }
  return [...duties.values()].flatMap((duty) =>
    duty
      .sort((a, b) => a.pattern.starts[a.trip] - b.pattern.starts[b.trip])
      .map((_, first) => tripsAboard(edition, duty, first))
      .filter((trips) => trips.length > 1),
  );
}
