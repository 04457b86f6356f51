import type { Instant, Language, RideStatus, RouteOption } from "@sorosoro/contract";
import { activeTripAt } from "@/features/trip/lib/activeTrip";
import { newTrip, refreshedTrip } from "@/features/trip/lib/trackedTrip";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import { at, byBusAndTrain, iso, MARKET } from "./routeOptions";

/** Set off 8:09, leave by 8:12, bus 8:17 to 8:26, train 8:31 to 8:41, at the door 8:44. */
export const OPTION = byBusAndTrain(at("8:17"));
export const [, BUS, , TRAIN] = OPTION.legs;

interface Scene {
  option?: RouteOption;
  rides?: RideStatus[];
  language?: Language;
  isOnJapanTime?: boolean;
}

/** A trip that was tracked at 8:00 with the default margin, as it stands at a later time. */
export function tripAt(
  now: Instant,
  { option = OPTION, rides = [], language = "en", isOnJapanTime = true }: Scene = {},
) {
  const trip = newTrip({ option, origin: CURRENT_LOCATION, destination: MARKET }, 80, at("8:00"));
  const refreshed = refreshedTrip(trip, { serverTime: iso("8:00"), rides });
  return activeTripAt(refreshed, now, { marginMin: 3, language, isOnJapanTime });
}
