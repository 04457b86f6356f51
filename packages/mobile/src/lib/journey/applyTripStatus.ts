import { formatInstant, type Leg, type RideStatus, type RouteOption } from "@sorosoro/contract";
import { firstRide } from "./rides";

/** The option at its rides' latest times. Each walk moves with its ride and keeps its length. */
export function applyTripStatus(option: RouteOption, statuses: readonly RideStatus[]): RouteOption {
  const bus = firstRide(option);
  const startShift = Date.parse(refreshed(bus, statuses).depart) - Date.parse(bus.depart);

  let shift = startShift;
  const legs = option.legs.map((leg): Leg => {
    if (leg.mode === "walk") {
      return { ...leg, depart: moved(leg.depart, shift), arrive: moved(leg.arrive, shift) };
    }
    const ride = refreshed(leg, statuses);
    shift = Date.parse(ride.arrive) - Date.parse(leg.arrive);
    return ride;
  });

  return {
    ...option,
    legs,
    leaveBy: moved(option.leaveBy, startShift),
    busDepart: moved(option.busDepart, startShift),
    arrive: moved(option.arrive, shift),
  };
}

function refreshed(ride: Leg, statuses: readonly RideStatus[]): Leg {
  const status = statuses.find(({ rideId }) => rideId === ride.rideId);
  if (!status) return ride;
  const { live, alerts } = status;
  const depart = status.depart ?? ride.live?.scheduledDepart ?? ride.depart;
  const arrive = status.arrive ?? ride.live?.scheduledArrive ?? ride.arrive;
  return { ...ride, depart, arrive, live, alerts };
}

function moved(time: string, shiftMs: number): string {
  return formatInstant(Date.parse(time) + shiftMs);
}
