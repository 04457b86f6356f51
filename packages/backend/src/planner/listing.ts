import { WORTH_A_CHANGE_MIN } from "@sorosoro/contract";
import { byChoice } from "./boardings";
import type { Journey, TimeWindow } from "./journey";
import { NEVER, type Schedule } from "./network";

const WORTH_A_CHANGE_S = 60 * WORTH_A_CHANGE_MIN;

function isRecommended({ boarding }: Journey): boolean {
  return boarding.rank === 0;
}

function isNoWorse(one: Journey, other: Journey): boolean {
  return (
    one.rides.length <= other.rides.length &&
    one.boarding.leaveBy >= other.boarding.leaveBy &&
    one.arrive <= other.arrive
  );
}

/** A vehicle that goes on as its next trip is one bus, whichever of the trips it is boarded on. */
function isChosenWayAboard(direct: Journey, all: readonly Journey[], { runs }: Schedule): boolean {
  const { vehicle } = runs[direct.boarding.run];
  if (vehicle === undefined) return true;
  const ways = all.filter(
    ({ rides, boarding, arrive }) =>
      rides.length === 1 && arrive === direct.arrive && runs[boarding.run].vehicle === vehicle,
  );
  return ways.every(({ boarding }) => byChoice(direct.boarding, boarding) <= 0);
}

function bestRecommended(journeys: Journey[], goal: TimeWindow["goal"]): Journey | undefined {
  const sooner = (a: Journey, b: Journey): number => a.arrive - b.arrive;
  const later = (a: Journey, b: Journey): number => b.boarding.leaveBy - a.boarding.leaveBy;
  const [first, second] = goal === "earliestArrival" ? [sooner, later] : [later, sooner];
  return journeys
    .filter(isRecommended)
    .sort((a, b) => first(a, b) || a.rides.length - b.rides.length || second(a, b))[0];
}

function worthTheirChanges(journeys: Journey[], goal: TimeWindow["goal"]): Journey[] {
  const best = bestRecommended(journeys, goal);
  const listed: Journey[] = [];
  for (const journey of journeys) {
    const isNearlyAsGood = (simpler: Journey): boolean =>
      simpler.rides.length < journey.rides.length &&
      simpler.boarding.leaveBy >= journey.boarding.leaveBy - WORTH_A_CHANGE_S &&
      simpler.arrive <= journey.arrive + WORTH_A_CHANGE_S &&
      (isRecommended(simpler) || !isRecommended(journey));
    if (journey.rides.length === 1 || journey === best || !listed.some(isNearlyAsGood)) {
      listed.push(journey);
    }
  }
  return listed;
}

/**
 * Decides which journeys are listed. `found` has one for each first bus and number of rides, fewest
 * rides first. `leastWalking` is costly, so only a journey that might be listed goes through it.
 */
export function listJourneys(
  found: readonly Journey[],
  schedule: Schedule,
  { arriveFrom, goal }: TimeWindow,
  leastWalking: (journey: Journey) => Journey,
): Journey[] {
  const isInWindow = ({ boarding, arrive }: Journey): boolean =>
    boarding.rank < NEVER && arrive >= arriveFrom;

  const unbeaten: Journey[] = [];
  for (const journey of found.filter(isInWindow)) {
    if (journey.rides.length === 1) {
      if (isChosenWayAboard(journey, found, schedule)) unbeaten.push(leastWalking(journey));
      continue;
    }
    const rivals = found.filter((other) => isNoWorse(other, journey));
    const areEquals = rivals.every((rival) => isNoWorse(journey, rival));
    if (!areEquals || rivals.find(isInWindow) !== journey) continue;
    const [easiest] = rivals
      .map(leastWalking)
      .sort((a, b) => a.walkedMetres - b.walkedMetres || a.boarding.rank - b.boarding.rank);
    if (isInWindow(easiest)) unbeaten.push(easiest);
  }
  return worthTheirChanges(unbeaten, goal);
}
