import { type Alert, type Day, type Instant, MINUTE_MS } from "@sorosoro/contract";
import { remember } from "../core/remember";
import type { DayServices, LoadedEdition, Pattern } from "../feeds/edition";
import { findTrip } from "./findTrip";
import { liveCalls } from "./liveCalls";
import { type LiveMessage, TripRelationship, type TripUpdate } from "./liveMessage";
import type { AlertedRide, LiveTrip } from "./liveTimes";
import { rideAlerts } from "./rideAlerts";

export const MAX_AGE_MS: number = 3 * MINUTE_MS;

/** The other relationships add a trip that the timetable lacks, and leave its own as they are. */
const OF_TIMETABLED_TRIPS = new Set<number>(Object.values(TripRelationship));
const CANCELLING = new Set<number>([TripRelationship.canceled, TripRelationship.deleted]);

interface TripNews {
  pattern: Pattern;
  live: LiveTrip;
  /** When its vehicle was last heard from. */
  measuredAt: Instant;
}

/** What some messages say of one edition. */
export interface EditionNews {
  trips: TripNews[];
  alertsFor(ride: AlertedRide): Alert[];
}

export interface FreshTrips {
  trips: Map<Pattern, LiveTrip[]>;
  /** After this, one of them is too old. */
  freshUntil: Instant;
}

function tripNews(loaded: LoadedEdition, update: TripUpdate, sentAt: Instant): TripNews[] {
  const relationship = update.trip.scheduleRelationship ?? TripRelationship.scheduled;
  const run = OF_TIMETABLED_TRIPS.has(relationship) && findTrip(loaded, update.trip, sentAt);
  if (!run) return [];
  const { pattern, trip, serviceDay } = run;
  const cancelled = CANCELLING.has(relationship);
  const calls = cancelled ? Array.from(pattern.poles, () => ({})) : liveCalls(run, update);
  const measuredAt = update.timestamp ? update.timestamp * 1000 : sentAt;
  return [{ pattern, live: { trip, serviceDay, cancelled, calls }, measuredAt }];
}

export function editionNews(loaded: LoadedEdition, messages: readonly LiveMessage[]): EditionNews {
  // Every update asks about the same day or two.
  const days = new Map<Day, DayServices | undefined>();
  const remembering: LoadedEdition = {
    ...loaded,
    servicesOn: (day) => remember(days, day, () => loaded.servicesOn(day)),
  };
  return {
    trips: messages
      .toSorted((a, b) => b.createdAt - a.createdAt)
      .flatMap(({ createdAt, tripUpdates }) =>
        tripUpdates.flatMap((update) => tripNews(remembering, update, createdAt)),
      ),
    alertsFor: rideAlerts(messages.flatMap(({ alerts }) => alerts)),
  };
}

/** A vehicle that has gone silent loses its delays. Its cancellation or skipped stops still stand. */
function withoutDelays(live: LiveTrip): LiveTrip {
  return { ...live, calls: live.calls.map((call) => (call.skipped ? call : {})) };
}

function saysAnything({ cancelled, calls }: LiveTrip): boolean {
  return cancelled || calls.some((call) => call.skipped || call.departureDelay !== undefined);
}

/** Where two messages speak of one run, the newer is believed. */
export function freshTrips(news: EditionNews, now: Instant): FreshTrips {
  const trips = new Map<Pattern, LiveTrip[]>();
  let freshUntil = Infinity;
  for (const { pattern, live, measuredAt } of news.trips) {
    const isSameRun = (other: LiveTrip): boolean =>
      other.trip === live.trip && other.serviceDay === live.serviceDay;
    const isFresh = now - measuredAt <= MAX_AGE_MS;
    const known = isFresh ? live : withoutDelays(live);
    if (!saysAnything(known) || trips.get(pattern)?.some(isSameRun)) continue;
    if (isFresh) freshUntil = Math.min(freshUntil, measuredAt + MAX_AGE_MS);
    remember(trips, pattern, (): LiveTrip[] => []).push(known);
  }
  return { trips, freshUntil };
}
