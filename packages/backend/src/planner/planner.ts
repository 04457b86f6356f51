import { MAX_RIDES } from "@sorosoro/contract";
import { findBoardings } from "./boardings";
import type { Boarding, Ends, Journey, TimeWindow } from "./journey";
import { withoutNeedlessLaps } from "./laps";
import { listJourneys } from "./listing";
import { LowerBounds } from "./lowerBounds";
import { type Network, NEVER, type Schedule } from "./network";
import { OnwardSearch } from "./onwardSearch";
import { Sweep } from "./sweep";

export interface Plan {
  listed: Journey[];
  /** These and the ones that only hide others, or are hidden. */
  found: Journey[];
}

const CHANGE_COUNTS = [...Array.from({ length: MAX_RIDES }).keys()];

function holds(outer: TimeWindow, inner: TimeWindow): boolean {
  return (
    outer.leaveFrom <= inner.leaveFrom &&
    outer.lookUntil >= inner.lookUntil &&
    outer.arriveBy >= inner.arriveBy
  );
}

/** Plans journeys on one network. It reuses its working arrays, so a search allocates little. */
export class Planner {
  private readonly bounds: LowerBounds;
  private readonly search: OnwardSearch;
  private prepared: { ends: Ends; schedule: Schedule; window: TimeWindow } | undefined;

  constructor(private readonly network: Network) {
    this.bounds = new LowerBounds(network);
    this.search = new OnwardSearch(network, this.bounds);
  }

  plan(ends: Ends, schedule: Schedule, window: TimeWindow): Plan {
    const found = this.find(ends, schedule, window);
    const listed = listJourneys(found, schedule, window, (one) =>
      withoutNeedlessLaps(this.network, schedule, this.search.leastWalking(one)),
    );
    return { listed, found };
  }

  /** A journey for each first bus and number of rides, leaving out most of those that are beaten. */
  find(ends: Ends, schedule: Schedule, window: TimeWindow): Journey[] {
    const boardings = this.begin(ends, schedule, window);
    const sweep = new Sweep(this.search, boardings, window);
    const listable = boardings.filter(({ rank }) => rank < NEVER);
    for (const changes of CHANGE_COUNTS) sweep.over(listable, changes, window.arriveBy);

    // A bus past the list matters only if it arrives in time to hide something.
    const pastList = boardings.filter(({ rank }) => rank === NEVER);
    const candidates = [...sweep.found];
    for (const changes of CHANGE_COUNTS) {
      const mightHide = candidates.filter(({ rides }) => rides.length > changes);
      sweep.over(pastList, changes, Math.max(-1, ...mightHide.map(({ arrive }) => arrive)));
    }
    return sweep.found.sort((a, b) => a.rides.length - b.rides.length);
  }

  /** Whether any journey starts with a boarding that counts. */
  hasWay(
    ends: Ends,
    schedule: Schedule,
    window: TimeWindow,
    counts: (boarding: Boarding) => boolean,
  ): boolean {
    const boardings = this.begin(ends, schedule, window).filter(counts);
    return CHANGE_COUNTS.some((changes) =>
      boardings.some((boarding) => this.search.reaches(boarding, changes, window.arriveBy)),
    );
  }

  /** Does the work that searches between these ends share, for as long as they keep to this window. */
  prepare(ends: Ends, schedule: Schedule, window: TimeWindow): void {
    const { prepared } = this;
    if (prepared?.ends === ends && prepared.schedule === schedule && holds(prepared.window, window))
      return;
    this.bounds.measure(ends, schedule, window);
    this.prepared = { ends, schedule, window };
  }

  /** Gives the boardings that might lead to the door in time, latest `leaveBy` first. */
  private begin(ends: Ends, schedule: Schedule, window: TimeWindow): Boarding[] {
    const { network, bounds, search } = this;
    this.prepare(ends, schedule, window);
    search.begin(ends, schedule);
    const mightArrive = (call: number, depart: number): boolean =>
      bounds.stages.some(({ leaving }) =>
        bounds.mightArrive(leaving, call, depart, window.arriveBy),
      );
    return findBoardings(network, schedule, ends, window, mightArrive).sort(
      (a, b) => b.leaveBy - a.leaveBy,
    );
  }
}
