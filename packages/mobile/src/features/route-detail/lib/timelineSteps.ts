import type { Instant, Leg, Names, RouteOption } from "@sorosoro/contract";
import { legNames } from "@/lib/journey/legNames";
import { minutesBetween, waitBefore } from "@/lib/journey/rides";

export type Way =
  | { kind: "ride"; leg: Leg; isChange: boolean }
  | { kind: "walk"; minutes: number; distanceM?: number; isEstimated: boolean; waitMin: number }
  | { kind: "wait"; waitMin: number };

/** A place on the timeline, and the way on from it. The last step has no way. */
export type TimelineStep = {
  time: Instant;
  names: Names;
  /** Set at the rider's own doors, which the server knows only as coordinates. */
  door?: "origin" | "destination";
  way?: Way;
};

export function timelineSteps(option: RouteOption): TimelineStep[] {
  const legs = option.legs.filter((leg) => leg.mode !== "walk" || leg.distanceM !== 0);
  return legs.flatMap((leg, index): TimelineStep[] => {
    const next = legs.at(index + 1);
    const names = legNames(leg);
    const start = { time: Date.parse(leg.depart), names: names.from };
    const end = { time: Date.parse(leg.arrive), names: names.to };
    const waitMin = next ? waitBefore(option, next) : 0;

    if (leg.mode !== "walk") {
      const isChange = legs.slice(0, index).some(({ mode }) => mode !== "walk");
      const boarding: TimelineStep = { ...start, way: { kind: "ride", leg, isChange } };
      if (next?.mode === "walk") return [boarding];
      return [boarding, { ...end, way: next && { kind: "wait", waitMin } }];
    }

    const way: Way = {
      kind: "walk",
      minutes: minutesBetween(leg.depart, leg.arrive),
      distanceM: leg.distanceM,
      isEstimated: leg.alongStreets === false,
      waitMin,
    };
    const walk: TimelineStep =
      index === 0
        ? { ...start, door: "origin", way }
        : { time: Date.parse(legs[index - 1].arrive), names: legNames(legs[index - 1]).to, way };
    return next ? [walk] : [walk, { ...end, door: "destination" }];
  });
}
