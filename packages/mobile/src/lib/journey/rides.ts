import { type Instant, type Leg, MINUTE_MS, type RouteOption } from "@sorosoro/contract";

export function ridesOf(option: RouteOption): Leg[] {
  return option.legs.filter((leg) => leg.mode !== "walk");
}

export function firstRide(option: RouteOption): Leg {
  return ridesOf(option)[0] ?? option.legs[0];
}

/** The difference between two times as a clock shows them, so that what is on screen adds up. */
export function minutesBetween(from: string, to: string): number {
  return Math.floor(Date.parse(to) / MINUTE_MS) - Math.floor(Date.parse(from) / MINUTE_MS);
}

/** How long the rider stands at the stop before each ride after the first. */
export function changeWaits(option: RouteOption): number[] {
  return ridesOf(option)
    .slice(1)
    .map((ride) => waitBefore(option, ride));
}

/** The time between a ride and the one before it, less the walk. Zero for the first ride. */
export function waitBefore({ legs }: RouteOption, ride: Leg): number {
  let walked = 0;
  for (let index = legs.indexOf(ride) - 1; index >= 0; index--) {
    const leg = legs[index];
    if (leg.mode !== "walk") return Math.max(0, minutesBetween(leg.arrive, ride.depart) - walked);
    walked += minutesBetween(leg.depart, leg.arrive);
  }
  return 0;
}

/** Negative when early; undefined without live times. */
export function minutesLate({ live }: Leg): number | undefined {
  return live && minutesBetween(live.scheduledDepart, live.depart);
}

/** A late bus has not left at its scheduled time. */
export function expectedDeparture(option: RouteOption): Instant {
  return Date.parse(firstRide(option).live?.depart ?? option.busDepart);
}

/** True when the way to the first stop is a straight-line estimate. */
export function isWalkEstimated({ legs: [first] }: RouteOption): boolean {
  return first.mode === "walk" && first.alongStreets === false && first.distanceM !== 0;
}
