import { type Alert, type Instant, MINUTE_MS } from "@sorosoro/contract";
import type { LoadedEdition, Pattern } from "../feeds/edition";
import { findTrip, type TripRun } from "./findTrip";
import { liveCalls } from "./liveCalls";
import { type LiveMessage, TripRelationship, type TripUpdate } from "./liveMessage";
import type { AlertedRide, LiveTrip } from "./liveTimes";
import { rideAlerts } from "./rideAlerts";

export const MAX_AGE_MS: number = 3 * MINUTE_MS;

/** The other relationships add a trip that the timetable lacks, and leave its own as they are. */
const OF_TIMETABLED_TRIPS = new Set<number>(Object.values(TripRelationship));
const CANCELLING = new Set<number>([TripRelationship.canceled, TripRelationship.deleted]);

/** What some messages say of one edition. */
export interface EditionNews {
  trips: Map<Pattern, LiveTrip[]>;
  alertsFor(ride: AlertedRide): Alert[];
  /** After this, some of it is too old. */
  freshUntil: Instant;
}

function relationshipOf({ trip }: TripUpdate): number {
  return trip.scheduleRelationship ?? TripRelationship.scheduled;
}

/** A vehicle that has gone silent loses its delays. Its cancellation or skipped stops still stand. */
function liveTrip(run: TripRun, update: TripUpdate, isSilent: boolean): LiveTrip | undefined {
  const { pattern, trip, serviceDay } = run;
  if (CANCELLING.has(relationshipOf(update))) {
    return { trip, serviceDay, cancelled: true, calls: Array.from(pattern.poles, () => ({})) };
  }
  const calls = liveCalls(run, update).map((call) => (isSilent && !call.skipped ? {} : call));
  const hasNews = calls.some((call) => call.skipped || call.departureDelay !== undefined);
  return hasNews ? { trip, serviceDay, cancelled: false, calls } : undefined;
}

/** The messages must be fresh. Where two speak of one trip, the newer is believed. */
export function editionNews(
  loaded: LoadedEdition,
  messages: readonly LiveMessage[],
  now: Instant,
): EditionNews {
  const trips = new Map<Pattern, LiveTrip[]>();
  let oldest = Infinity;
  for (const { createdAt, tripUpdates } of messages.toSorted((a, b) => b.createdAt - a.createdAt)) {
    oldest = Math.min(oldest, createdAt);
    for (const update of tripUpdates) {
      if (!OF_TIMETABLED_TRIPS.has(relationshipOf(update))) continue;
      const run = findTrip(loaded, update.trip, createdAt);
      if (!run) continue;
      const known = trips.get(run.pattern) ?? [];
      if (
        known.some(({ trip, serviceDay }) => trip === run.trip && serviceDay === run.serviceDay)
      ) {
        continue;
      }
      const measuredAt = update.timestamp ? update.timestamp * 1000 : createdAt;
      const isSilent = now - measuredAt > MAX_AGE_MS;
      if (!isSilent) oldest = Math.min(oldest, measuredAt);
      const live = liveTrip(run, update, isSilent);
      if (live) trips.set(run.pattern, [...known, live]);
    }
  }
  const alertsFor = rideAlerts(messages.flatMap(({ alerts }) => alerts));
  return { trips, alertsFor, freshUntil: oldest + MAX_AGE_MS };
}
