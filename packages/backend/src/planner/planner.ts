import { MAX_RIDES } from "@sorosoro/contract";
import { byChoice, findBoardings } from "./boardings";
import type { Boarding, Ends, Journey, TimeWindow } from "./journey";
import { listJourneys } from "./listing";
import { LowerBounds } from "./lowerBounds";
import { callsAt, type Network, NEVER, type Schedule } from "./network";
import { OnwardSearch } from "./onwardSearch";

export interface Plan {
  listed: Journey[];
  /** These and the ones that only hide others, or are hidden. */
  found: Journey[];
}

/** Whoever leaves at or before `leaveBy` must arrive by `arriveBy` to be worth a change. */
interface Hurdle {
  leaveBy: number;
  arriveBy: number;
}

/** Plans journeys on one network. It reuses its working arrays, so a search allocates little. */
export class Planner {
  private readonly bounds: LowerBounds;
  private readonly search: OnwardSearch;
  private measured: Ends | undefined;

  constructor(private readonly network: Network) {
    this.bounds = new LowerBounds(network);
    this.search = new OnwardSearch(network, this.bounds);
  }

  plan(ends: Ends, schedule: Schedule, window: TimeWindow): Plan {
    const found = this.find(ends, schedule, window);
    const listed = listJourneys(found, schedule, window, (one) => this.search.leastWalking(one));
    return { listed, found };
  }

  /** A journey for each first bus and number of rides, leaving out most of those that are beaten. */
  find(ends: Ends, schedule: Schedule, window: TimeWindow): Journey[] {
    this.measure(ends);
    this.search.begin(ends, schedule);
    const boardings = findBoardings(
      this.network,
      schedule,
      ends,
      window,
      (call, depart) => depart + this.bounds.leastSecondsFrom(call) <= window.arriveBy,
    ).sort((a, b) => b.leaveBy - a.leaveBy);

    const found: Journey[] = [];
    for (let changes = 0; changes < MAX_RIDES; changes++) {
      found.push(...this.sweep(boardings, changes, found, window));
    }
    return found;
  }

  /** Whether lines join the two ends at all, on any day and at any time. */
  connects(ends: Ends): boolean {
    const { network } = this;
    this.measure(ends);
    return ends.firstWalks.some(({ pole }) =>
      callsAt(network, pole).some(
        (call) =>
          network.patternIsBus[network.callPattern[call]] &&
          this.bounds.leastSecondsFrom(call) < NEVER,
      ),
    );
  }

  private measure(ends: Ends): void {
    if (ends !== this.measured) this.bounds.measure(ends);
    this.measured = ends;
  }

  /**
   * One journey with this many changes for each first bus. Boardings come latest first, so that a
   * journey with changes is only looked for where it would beat all that leave later.
   */
  private sweep(
    boardings: readonly Boarding[],
    changes: number,
    simpler: readonly Journey[],
    window: TimeWindow,
  ): Journey[] {
    const byLeaveBy = (a: Hurdle, b: Hurdle): number => a.leaveBy - b.leaveBy;
    const hurdles = simpler
      .map(({ boarding, arrive }): Hurdle => ({ leaveBy: boarding.leaveBy, arriveBy: arrive - 1 }))
      .sort(byLeaveBy);
    const journeys = new Map<number, Journey>();
    let { arriveBy } = window;

    for (const boarding of boardings) {
      while (hurdles.length > 0 && hurdles[hurdles.length - 1].leaveBy >= boarding.leaveBy) {
        arriveBy = Math.min(arriveBy, hurdles.pop()!.arriveBy);
      }
      if (arriveBy < window.arriveFrom) break;
      if (journeys.has(boarding.run)) continue;
      const lead = this.search.soonest(boarding, changes, arriveBy);
      if (!lead) continue;

      const journey = this.boardBest(lead, boardings, window);
      journeys.set(boarding.run, journey);
      if (changes === 0) continue;
      // Another bus with the same `leaveBy` may tie, and win by less walking.
      const {
        arrive,
        boarding: { leaveBy },
      } = journey;
      hurdles.push({ leaveBy: leaveBy - 1, arriveBy: arrive - 1 }, { leaveBy, arriveBy: arrive });
      hurdles.sort(byLeaveBy);
    }
    return [...journeys.values()];
  }

  /** Given one journey on a first bus, the one that boards that bus at the right pole. */
  private boardBest(lead: Journey, boardings: readonly Boarding[], window: TimeWindow): Journey {
    const sameBus = boardings.filter(({ run }) => run === lead.boarding.run);
    let best: Journey | undefined;
    for (const boarding of sameBus.sort(byChoice)) {
      if (best && boarding.rank > best.boarding.rank) break;
      const toMatch = boarding.rank === lead.boarding.rank ? lead.arrive : window.arriveBy;
      const arriveBy = best ? best.arrive - 1 : toMatch;
      const journey =
        boarding === lead.boarding
          ? lead
          : this.search.soonest(boarding, lead.rides.length - 1, arriveBy);
      if (journey && journey.arrive <= arriveBy) best = journey;
    }
    return best ?? lead;
  }
}
