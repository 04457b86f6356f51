import type { Alert, Day, Instant } from "@sorosoro/contract";
import type { Edition, Pattern } from "../feeds/edition";

/** What is known of one call. A delay is in seconds, negative when early, absent when unknown. */
export interface LiveCall {
  arrivalDelay?: number;
  departureDelay?: number;
  skipped?: boolean;
}

export interface LiveTrip {
  /** An index into its pattern's trips. */
  trip: number;
  serviceDay: Day;
  cancelled: boolean;
  /** One for each call of the pattern. */
  calls: LiveCall[];
}

/** A ride on one trip, between two of its pattern's calls. */
export interface AlertedRide {
  edition: Edition;
  pattern: Pattern;
  trip: number;
  serviceDay: Day;
  board: number;
  alight: number;
  depart: Instant;
  arrive: Instant;
}

/** All that is known live at one moment. It never changes: newer knowledge is a new object. */
export interface LiveTimes {
  /** A pattern's list stays the same object until there is news of that pattern's feed. */
  trips: ReadonlyMap<Pattern, readonly LiveTrip[]>;
  alertsFor(ride: AlertedRide): Alert[];
}

export const NO_LIVE_TIMES: LiveTimes = { trips: new Map(), alertsFor: () => [] };
