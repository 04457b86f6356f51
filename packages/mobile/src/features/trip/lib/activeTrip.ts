import {
  type Instant,
  type Language,
  type Leg,
  setOffTime,
  type TripState,
  tripStateAt,
} from "@sorosoro/contract";
import { type Disruption, disruptionOf } from "@/lib/journey/disruption";
import { rideNames } from "@/lib/journey/rideNames";
import { expectedDeparture, firstRide } from "@/lib/journey/rides";
import { isTripOver, type TrackedTrip } from "./trackedTrip";

/** The rider's settings and their phone's, which may change while a trip is tracked. */
interface Rider {
  marginMin: number;
  language: Language;
  isOnJapanTime: boolean;
}

/** A tracked trip as it stands at one moment. None of this is stored, so none of it can go stale. */
export interface ActiveTrip extends TrackedTrip {
  routeOptionId: string;
  leaveBy: Instant;
  busDepart: Instant;
  stopName: string;
  lineName: string;
  state: TripState;

  now: Instant;
  language: Language;
  isOnJapanTime: boolean;
  bus: Leg;
  setOff: Instant;
  /** `busDepart`, or later for a bus that is running late. */
  departs: Instant;
  disruption?: Disruption;
  /** The first bus is cancelled or skips a stop, so there is nothing to set off for. */
  isBusLost: boolean;
  isOver: boolean;
}

export function activeTripAt(
  trip: TrackedTrip,
  now: Instant,
  { marginMin, language, isOnJapanTime }: Rider,
): ActiveTrip {
  const { option } = trip;
  const bus = firstRide(option);
  const { stop, line } = rideNames(bus, language, "text");
  const leaveBy = Date.parse(option.leaveBy);
  const departs = expectedDeparture(option);
  const state = tripStateAt(now, leaveBy, departs);
  const disruption = disruptionOf(option, trip.statuses, trip.walkSpeedMpm, now);
  return {
    ...trip,
    routeOptionId: option.id,
    leaveBy,
    busDepart: Date.parse(option.busDepart),
    stopName: stop,
    lineName: line,
    state,
    now,
    language,
    isOnJapanTime,
    bus,
    setOff: setOffTime(leaveBy, marginMin),
    departs,
    disruption,
    isBusLost: disruption?.ride === bus && disruption.kind !== "unknown",
    isOver: isTripOver(trip, now),
  };
}
