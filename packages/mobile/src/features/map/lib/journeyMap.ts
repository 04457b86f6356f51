import { decode } from "@googlemaps/polyline-codec";
import type { Leg, Names, Point, RideDetail, RouteOption, Stop } from "@sorosoro/contract";
import { legNames } from "@/lib/journey/legNames";
import { ridesOf } from "@/lib/journey/rides";
import type { Answer } from "@/lib/journey/search";
import type { MapMark, MapWay } from "@/services/map/mapScene";

/** Something that the rider can have the map show. */
export interface MapView {
  frame: Point[];
  mark?: MapMark;
}
type MarkView = Required<MapView>;

/** A stop that the rider must find: where a ride is boarded or left. A change on the spot is one. */
export interface MapStep extends MarkView {
  action: "board" | "alight";
  names: Names;
  ride: Leg;
}

interface JourneyMap {
  marks: MapMark[];
  wholeWay: MapView;
  nearStart: MapView;
  origin: MarkView;
  steps: MapStep[];
  destination: MarkView;
  /** The nearby stops that the way doesn't already number. */
  nearby: (MarkView & { stop: Stop })[];
}

export function journeyMap({ from, to, reply }: Answer, option?: RouteOption): JourneyMap {
  const steps = option ? mapSteps(option) : [];
  const numbered = new Set(steps.map(({ names }) => names.ja));
  const nearby = reply.stops
    .filter(({ name, names }) => !numbered.has(names?.ja ?? name))
    .map((stop) => ({ stop, mark: markAt(stop, "nearby"), frame: [from, stop] }));
  const origin = { mark: markAt(from, "origin"), frame: [from, ...(steps.at(0)?.frame ?? [])] };
  const destination = {
    mark: markAt(to, "destination"),
    frame: [to, ...(steps.at(-1)?.frame ?? [])],
  };
  return {
    marks: [...nearby, origin, destination, ...steps].map(({ mark }) => mark),
    wholeWay: { frame: [from, to] },
    nearStart: { frame: [...origin.frame, ...reply.stops] },
    origin,
    steps,
    destination,
    nearby,
  };
}

export function mapWays(legs: readonly Leg[], rides: readonly RideDetail[]): MapWay[] {
  return legs
    .map((leg) => {
      const shape = rides.find(({ rideId }) => rideId === leg.rideId)?.shape;
      return { mode: leg.mode, points: legPoints(leg, shape ?? leg.path) };
    })
    .filter(({ points }) => points.length > 1);
}

/** Each step is framed with the walk to or from it, which is what a closer look is for. */
function mapSteps(option: RouteOption): MapStep[] {
  const rides = ridesOf(option);
  const calls = rides.flatMap((ride, index) => {
    const board = { ride, action: "board", end: "from", side: -1 } as const;
    const alight = { ride, action: "alight", end: "to", side: 1 } as const;
    const next = rides.at(index + 1);
    return next && legNames(next).from.ja === legNames(ride).to.ja ? [board] : [board, alight];
  });
  return calls.flatMap(({ ride, action, end, side }, index): MapStep[] => {
    const pole = ride[end];
    if (!pole) return [];
    const mark: MapMark = { kind: "step", number: index + 1, lat: pole.lat, lon: pole.lon };
    const beside: Leg | undefined = option.legs[option.legs.indexOf(ride) + side];
    const walk = beside?.mode === "walk" ? legPoints(beside, beside.path) : [];
    return [{ mark, action, names: legNames(ride)[end], ride, frame: [mark, ...walk] }];
  });
}

function markAt({ lat, lon }: Point, kind: Exclude<MapMark["kind"], "step">): MapMark {
  return { kind, lat, lon };
}

/** A path ends on the street, so it is joined to the leg's own ends to leave no gap. */
function legPoints({ from, to }: Leg, polyline: string | undefined): Point[] {
  const path = polyline ? decode(polyline).map(([lat, lon]) => ({ lat, lon })) : [];
  return [from, ...path, to].filter((point) => point !== undefined);
}
