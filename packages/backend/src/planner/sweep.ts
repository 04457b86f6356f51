import { byChoice } from "./boardings";
import type { Boarding, Journey, TimeWindow } from "./journey";
import type { OnwardSearch } from "./onwardSearch";

/** Whoever leaves at or before `leaveBy` must arrive by `arriveBy` to be worth a change. */
interface Hurdle {
  leaveBy: number;
  arriveBy: number;
}

function byLeaveBy(a: Hurdle, b: Hurdle): number {
  return a.leaveBy - b.leaveBy;
}

/** Adds what a journey asks of those with this many changes. Every direct bus is listed. */
function addHurdles(
  hurdles: Hurdle[],
  { boarding, rides, arrive }: Journey,
  changes: number,
): void {
  const { leaveBy } = boarding;
  if (rides.length <= changes) {
    hurdles.push({ leaveBy, arriveBy: arrive - 1 });
  } else if (rides.length === changes + 1 && changes > 0) {
    // Another bus with the same `leaveBy` may tie, and win by less walking.
    hurdles.push({ leaveBy: leaveBy - 1, arriveBy: arrive - 1 }, { leaveBy, arriveBy: arrive });
  }
}

/** Collects one journey for each first bus and number of rides. */
export class Sweep {
  readonly found: Journey[] = [];
  private readonly boardingsByRun = new Map<number, Boarding[]>();

  constructor(
    private readonly search: OnwardSearch,
    boardings: readonly Boarding[],
    private readonly window: TimeWindow,
  ) {
    for (const boarding of boardings) {
      const sameBus = this.boardingsByRun.get(boarding.run);
      if (sameBus) sameBus.push(boarding);
      else this.boardingsByRun.set(boarding.run, [boarding]);
    }
  }

  /**
   * Goes through some of the boardings, which come latest `leaveBy` first, so that a journey with
   * changes is only looked for where it would beat all that leave later.
   */
  over(boardings: readonly Boarding[], changes: number, latestArrival: number): void {
    const { found } = this;
    if (boardings.length === 0 || latestArrival < this.window.arriveFrom) return;
    const hurdles: Hurdle[] = [];
    const busesDone = new Set<number>();
    for (const journey of found) {
      addHurdles(hurdles, journey, changes);
      if (journey.rides.length === changes + 1) busesDone.add(journey.boarding.run);
    }
    hurdles.sort(byLeaveBy);
    let arriveBy = latestArrival;

    for (const boarding of boardings) {
      while (hurdles.length > 0 && hurdles[hurdles.length - 1].leaveBy >= boarding.leaveBy) {
        arriveBy = Math.min(arriveBy, hurdles.pop()!.arriveBy);
      }
      if (arriveBy < this.window.arriveFrom) return;
      const lead = !busesDone.has(boarding.run) && this.search.soonest(boarding, changes, arriveBy);
      if (!lead) continue;

      const journey = this.boardBest(lead);
      found.push(journey);
      busesDone.add(boarding.run);
      addHurdles(hurdles, journey, changes);
      hurdles.sort(byLeaveBy);
    }
  }

  /** Given one journey on a first bus, the one that boards that bus at the right pole. */
  private boardBest(lead: Journey): Journey {
    const changes = lead.rides.length - 1;
    const sameBus = this.boardingsByRun.get(lead.boarding.run)!;
    let best: Journey | undefined;
    for (const boarding of sameBus.sort(byChoice)) {
      if (best && boarding.rank > best.boarding.rank) break;
      const toMatch = boarding.rank === lead.boarding.rank ? lead.arrive : this.window.arriveBy;
      const arriveBy = best ? best.arrive - 1 : toMatch;
      const journey =
        boarding === lead.boarding ? lead : this.search.soonest(boarding, changes, arriveBy);
      if (journey && journey.arrive <= arriveBy) best = journey;
    }
    return best ?? lead;
  }
}
