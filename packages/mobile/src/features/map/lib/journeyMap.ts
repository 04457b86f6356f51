import { decode } from "@googlemaps/polyline-codec";
import type { Leg, Names, Point, RideDetail, RouteOption, Stop } from "@sorosoro/contract";
import { legNames } from "@/features/results/lib/legNames";
import { ridesOf } from "@/features/results/lib/rides";
import type { MapMark, MapWay } from "@/services/map/mapScene";

/** A stop that the rider must find: where each ride is boarded, and where the last one is left. */
export type MapStep = {
  mark: MapMark;
  action: "board" | "alight";
  names: Names;
  ride: Leg;
  /** The walk to or from it, which is what a closer look should show. */
  frame: Point[];
};

export function mapWays(option: RouteOption, rides: readonly RideDetail[]): MapWay[] {
  return option.legs
    .map((leg) => {
      const shape = rides.find(({ rideId }) => rideId === leg.rideId)?.shape;
      return { mode: leg.mode, points: legPoints(leg, shape ?? leg.path) };
    })
    .filter(({ points }) => points.length > 1);
}

export function mapSteps(option: RouteOption): MapStep[] {
  const rides = ridesOf(option);
  const calls = [
    ...rides.map((ride) => ({ ride, action: "board", end: "from", side: -1 }) as const),
    ...rides.slice(-1).map((ride) => ({ ride, action: "alight", end: "to", side: 1 }) as const),
  ];
  return calls.flatMap(({ ride, action, end, side }, index): MapStep[] => {
    const pole = ride[end];
    if (!pole) return [];
    const mark: MapMark = { kind: "step", number: index + 1, lat: pole.lat, lon: pole.lon };
    const beside: Leg | undefined = option.legs[option.legs.indexOf(ride) + side];
    const frame = beside?.mode === "walk" ? legPoints(beside, beside.path) : [];
    return [{ mark, action, names: legNames(ride)[end], ride, frame: [mark, ...frame] }];
  });
}

/** The nearby stops that the way doesn't already number. */
export function otherStops(stops: readonly Stop[], steps: readonly MapStep[]): Stop[] {
  const numbered = new Set(steps.map(({ names }) => names.ja));
  return stops.filter((stop) => !numbered.has(stop.names?.ja ?? stop.name));
}

/** A path ends on the street, so it is joined to the leg's own ends to leave no gap. */
function legPoints({ from, to }: Leg, polyline: string | undefined): Point[] {
  const path = polyline ? decode(polyline).map(([lat, lon]) => ({ lat, lon })) : [];
  return [from, ...path, to].filter((point) => point !== undefined);
}
