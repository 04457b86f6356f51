import {
  HORIZON_MIN,
  MAX_CHANGE_WALK_M,
  MAX_END_WALK_M,
  MAX_RIDES,
  walkMinutes,
} from "@sorosoro/contract";
import { DeadEnds } from "./deadEnds";
import type { Boarding, Ends, Journey, Ride } from "./journey";
import type { LowerBounds } from "./lowerBounds";
import { Minimums } from "./minimums";
import { DEPARTURE_STRIDE, type Network, NEVER, type Schedule } from "./network";
import type { Prospects } from "./prospects";

const MOST_WALKED_M = 2 * MAX_END_WALK_M + (MAX_RIDES - 1) * MAX_CHANGE_WALK_M;

/**
 * Finds the best way to the door from one first boarding, with a given number of changes, among
 * the journeys on which a bus saves walking.
 *
 * It is a depth-first search under two limits, an arrival time and a distance walked, and each
 * journey found tightens one of them. Whatever it has explored is a dead end for as long as the
 * limits only tighten, so over a sweep of first buses it reads each departure about once.
 */
export class OnwardSearch {
  private ends!: Ends;
  private schedule!: Schedule;
  /** By pole: the walk from the origin, and the walk to the door. */
  private readonly fromOrigin: Minimums;
  private readonly toDoor: Minimums;
  /** Walking all the way; `NEVER` until it has been measured. */
  private directMetres = NEVER;
  private directSeconds = NEVER;

  private boarding!: Boarding;
  private changes = 0;
  private arriveBy = 0;
  private maxWalked = 0;
  private aim: "soonest" | "leastWalking" | "any" = "soonest";
  private best: Journey | undefined;

  /** By the changes still to come: the ride being tried, and what has been explored. */
  private readonly stages = Array.from({ length: MAX_RIDES }, () => ({
    ride: { walkMetres: 0, run: 0, board: 0, alight: 0 } satisfies Ride,
    waits: new DeadEnds(),
    rides: new DeadEnds(),
    alightings: new DeadEnds(),
  }));

  constructor(
    private readonly network: Network,
    private readonly bounds: LowerBounds,
  ) {
    this.fromOrigin = new Minimums(network.poleStop.length);
    this.toDoor = new Minimums(network.poleStop.length);
  }

  begin(ends: Ends, schedule: Schedule): void {
    this.ends = ends;
    this.schedule = schedule;
    this.fromOrigin.clear();
    this.toDoor.clear();
    for (const { pole, metres } of ends.walksFromOrigin) this.fromOrigin.lower(pole, metres);
    for (const { pole, metres } of ends.lastWalks) this.toDoor.lower(pole, metres);
    this.directMetres = this.directSeconds = NEVER;
    if (ends.directWalk.atLeastMetres <= MOST_WALKED_M) this.measureDirectWalk();
    this.forget();
  }

  /** The journey that reaches the door soonest, if any does by `arriveBy`. */
  soonest(boarding: Boarding, changes: number, arriveBy: number): Journey | undefined {
    this.aim = "soonest";
    const journey = this.searchWithinRules(boarding, changes, arriveBy);
    return journey && this.beatsWalking(journey) ? journey : undefined;
  }

  /** Whether `soonest` would find a journey. */
  reaches(boarding: Boarding, changes: number, arriveBy: number): boolean {
    this.aim = "any";
    const journey = this.searchWithinRules(boarding, changes, arriveBy);
    if (!journey) return false;
    return this.beatsWalking(journey) || this.soonest(boarding, changes, arriveBy) !== undefined;
  }

  /** Of the journeys that start and arrive as this one does, the one with least walking. */
  leastWalking(journey: Journey): Journey {
    const { boarding, rides, arrive, walkedMetres } = journey;
    this.aim = "leastWalking";
    return this.search(boarding, rides.length - 1, arrive, walkedMetres - 1) ?? journey;
  }

  private measureDirectWalk(): void {
    const { directWalk, walkSpeedMpm } = this.ends;
    const metres = directWalk.measure();
    this.directMetres = Math.min(NEVER, metres);
    this.directSeconds = Math.min(NEVER, 60 * walkMinutes(metres, walkSpeedMpm));
  }

  private beatsWalking({ arrive, boarding, rides }: Journey): boolean {
    if (rides.length === 1) return true;
    const { directWalk, walkSpeedMpm } = this.ends;
    const seconds = arrive - boarding.leaveBy;
    if (seconds < 60 * walkMinutes(directWalk.atLeastMetres, walkSpeedMpm)) return true;
    this.measureDirectWalk();
    return seconds < this.directSeconds;
  }

  private forget(): void {
    for (const { waits, rides, alightings } of this.stages) {
      waits.forget();
      rides.forget();
      alightings.forget();
    }
  }

  private searchWithinRules(
    boarding: Boarding,
    changes: number,
    arriveBy: number,
  ): Journey | undefined {
    const longest = Math.min(60 * HORIZON_MIN, changes > 0 ? this.directSeconds - 1 : NEVER);
    const latest = Math.min(arriveBy, boarding.leaveBy + longest);
    return this.search(boarding, changes, latest, this.directMetres - 1);
  }

  private search(
    boarding: Boarding,
    changes: number,
    arriveBy: number,
    maxWalked: number,
  ): Journey | undefined {
    const { depart, run, call, metres } = boarding;
    const { bounds } = this;
    if (!bounds.mightArrive(bounds.stages[changes].leaving, call, depart, arriveBy))
      return undefined;
    if (changes !== this.changes || arriveBy > this.arriveBy || maxWalked > this.maxWalked) {
      this.forget();
    }
    this.boarding = boarding;
    this.changes = changes;
    this.arriveBy = arriveBy;
    this.maxWalked = maxWalked;
    this.best = undefined;
    this.ride(changes, run, call, metres, metres);
    return this.best;
  }

  private mightArrive(prospects: Prospects, at: number, time: number): boolean {
    return this.bounds.mightArrive(prospects, at, time, this.arriveBy);
  }

  /**
   * How far a dead end must assume that the rider has walked. It is one for everybody (0 m) when no
   * rule about walking could have caused it.
   */
  private walkThatMatters(changesLeft: number, walked: number): number {
    const mostToCome = changesLeft * MAX_CHANGE_WALK_M + MAX_END_WALK_M;
    const matters =
      changesLeft === this.changes ||
      this.aim === "leastWalking" ||
      walked + mostToCome > this.maxWalked;
    return matters ? walked : 0;
  }

  private ride(
    changesLeft: number,
    run: number,
    board: number,
    walk: number,
    walked: number,
  ): void {
    const { callPattern, callPole, callAlights, patternStart } = this.network;
    const { ride, rides } = this.stages[changesLeft];
    const exploredFrom = rides.explore(run, board, this.walkThatMatters(changesLeft, walked));
    if (board >= exploredFrom) return;

    ride.walkMetres = walk;
    ride.run = run;
    ride.board = board;
    const { start, row, arrivals } = this.schedule.runs[run];
    const { alighted } = this.bounds.stages[changesLeft];
    const lastCall = Math.min(exploredFrom, patternStart[callPattern[board] + 1] - 1);
    for (let call = board + 1; call <= lastCall; call++) {
      const pole = callPole[call];
      const arrival = start + arrivals[row + call];
      if (!this.mightArrive(alighted, pole, arrival) || !callAlights[call]) continue;
      ride.alight = call;
      if (changesLeft === 0) this.reachDoor(pole, arrival + alighted.seconds[pole], walked);
      else this.change(changesLeft, pole, arrival, walked);
    }
  }

  private change(changesLeft: number, from: number, arrival: number, walked: number): void {
    const { changeStart, changePole, changeMetres, poleHasRules } = this.network;
    // Where the operator has rules, what lies ahead depends on the ride that the rider came on.
    const ruled = poleHasRules[from] === 1;
    if (!ruled) {
      const { alightings } = this.stages[changesLeft];
      const counted = this.walkThatMatters(changesLeft, walked);
      if (arrival >= alightings.explore(from, arrival, counted)) return;
    }

    const { changeSeconds } = this.bounds;
    const { waiting } = this.bounds.stages[changesLeft - 1];
    const isFirst = changesLeft === this.changes;
    for (let change = changeStart[from]; change < changeStart[from + 1]; change++) {
      const pole = changePole[change];
      const metres = changeMetres[change];
      const ready = arrival + changeSeconds[metres];
      if (!this.mightArrive(waiting, pole, ready) || walked + metres > this.maxWalked) continue;
      if (isFirst && walked + metres >= this.fromOrigin.values[pole]) continue;
      this.wait(changesLeft - 1, pole, ready, metres, walked + metres, ruled);
    }
  }

  private wait(
    changesLeft: number,
    pole: number,
    ready: number,
    walk: number,
    walked: number,
    ruled: boolean,
  ): void {
    const counted = this.walkThatMatters(changesLeft, walked);
    const exploredFrom = ruled
      ? NEVER
      : this.stages[changesLeft].waits.explore(pole, ready, counted);
    if (ready >= exploredFrom) return;

    const first = this.schedule.firstDeparture(pole, ready);
    const { departures } = this.schedule;
    const { waiting, leaving } = this.bounds.stages[changesLeft];
    const leastSeconds = waiting.seconds[pole];
    const came = this.stages[changesLeft + 1].ride;
    for (let at = first; departures[at] < exploredFrom; at += DEPARTURE_STRIDE) {
      const depart = departures[at];
      if (depart + leastSeconds > this.arriveBy) return;
      const call = departures[at + 1];
      const run = departures[at + 2];
      if (!this.mightArrive(leaving, call, depart)) continue;
      if (ruled && !this.schedule.allowsChange(came.run, came.alight, run, call)) continue;
      this.ride(changesLeft, run, call, walk, walked);
    }
  }

  private reachDoor(pole: number, arrive: number, walkedBefore: number): void {
    const lastWalkMetres = this.toDoor.values[pole];
    const walkedMetres = walkedBefore + lastWalkMetres;
    if (walkedMetres > this.maxWalked) return;

    const rides: Ride[] = [];
    for (let left = this.changes; left >= 0; left--) rides.push({ ...this.stages[left].ride });
    this.best = { boarding: this.boarding, rides, lastWalkMetres, walkedMetres, arrive };
    if (this.aim === "leastWalking") this.maxWalked = walkedMetres - 1;
    else this.arriveBy = this.aim === "soonest" ? arrive - 1 : -NEVER;
  }
}
