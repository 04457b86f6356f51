import { walkMinutes } from "@sorosoro/contract";
import type { Boarding, Ends, TimeWindow } from "./journey";
import { DEPARTURE_STRIDE, type Network, NEVER, type Schedule } from "./network";

/** Every way to catch a first bus in the window that `isUseful` lets through, in no order. */
export function findBoardings(
  { callPattern, patternIsBus, poleStop }: Network,
  schedule: Schedule,
  { firstWalks, walkSpeedMpm }: Ends,
  { leaveFrom, calmFrom, listUntil, lookUntil }: TimeWindow,
  isUseful: (call: number, depart: number) => boolean,
): Boarding[] {
  const boardings: Boarding[] = [];
  const nearestPoles = new Map<number, number>();
  for (const { pole, metres } of firstWalks) {
    const stop = poleStop[pole];
    const stopMetres = nearestPoles.get(stop) ?? metres;
    nearestPoles.set(stop, stopMetres);
    const walk = 60 * walkMinutes(metres, walkSpeedMpm);
    const first = schedule.firstDeparture(pole, leaveFrom + walk);
    const { departures } = schedule;
    for (let at = first; departures[at] <= lookUntil; at += DEPARTURE_STRIDE) {
      const depart = departures[at];
      const call = departures[at + 1];
      if (!patternIsBus[callPattern[call]] || !isUseful(call, depart)) continue;
      const leaveBy = depart - walk;
      const rank = depart > listUntil ? NEVER : Math.max(0, calmFrom - leaveBy);
      boardings.push({
        run: departures[at + 2],
        call,
        stop,
        stopMetres,
        metres,
        depart,
        leaveBy,
        rank,
      });
    }
  }
  return boardings;
}

/** Every way to catch a bus that leaves in time to be listed, wherever it goes. */
export function listableBoardings(
  network: Network,
  schedule: Schedule,
  ends: Ends,
  window: TimeWindow,
): Boarding[] {
  const listedPart = { ...window, lookUntil: window.listUntil };
  return findBoardings(network, schedule, ends, listedPart, () => true);
}

/**
 * Orders the ways to catch one bus, best first: with the margin, or else with the most slack; then
 * the nearest stop; then the latest start. The poles of one stop count as equally near, so that
 * nobody rides round a loop to save crossing the road.
 */
export function byChoice(a: Boarding, b: Boarding): number {
  return (
    a.rank - b.rank ||
    a.stopMetres - b.stopMetres ||
    b.leaveBy - a.leaveBy ||
    a.metres - b.metres ||
    b.call - a.call
  );
}
