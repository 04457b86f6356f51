import { changeMinutes, MAX_CHANGE_WALK_M, MAX_RIDES, walkMinutes } from "@sorosoro/contract";
import type { Ends, TimeWindow } from "./journey";
import { Minimums } from "./minimums";
import { hoursBetween, type Network, NEVER, type Schedule } from "./network";
import { PatternSet } from "./patternSet";

/** The least seconds to the door with some number of changes still to come; `NEVER` for no way. */
export interface SecondsLeft {
  /** By pole, having just got off there. */
  alighted: Minimums;
  /** By pole, ready to board there. */
  waiting: Minimums;
  /** By call, as the vehicle leaves it, and the patterns for which that has been worked out. */
  leaving: Int32Array;
  patterns: readonly number[];
}

/**
 * How soon the door could be reached if nobody ever waited, worked backwards from the destination.
 * The search uses these bounds to give up on a ride before reading its times.
 */
export class LowerBounds {
  /** By the number of changes still to come. */
  readonly secondsLeft: SecondsLeft[];
  /** By the metres of its walk: the seconds that a change takes at this rider's speed. */
  readonly changeSeconds = new Int32Array(MAX_CHANGE_WALK_M + 1);

  /** By bus pattern: the first call at which it can be boarded from the origin. */
  private readonly firstBuses: Minimums;
  /** The poles where a first bus sets down, and those within a change of them. */
  private readonly afterOneRide: Minimums;
  private readonly afterOneChange: Minimums;
  private readonly secondRides: PatternSet;
  private readonly goingThere: PatternSet;

  constructor(private readonly network: Network) {
    const poleCount = network.poleStop.length;
    const patternCount = network.patternIsBus.length;
    this.secondsLeft = Array.from({ length: MAX_RIDES }, () => ({
      alighted: new Minimums(poleCount),
      waiting: new Minimums(poleCount),
      leaving: new Int32Array(network.callPole.length).fill(NEVER),
      patterns: [],
    }));
    this.firstBuses = new Minimums(patternCount);
    this.afterOneRide = new Minimums(poleCount);
    this.afterOneChange = new Minimums(poleCount);
    this.secondRides = new PatternSet(patternCount);
    this.goingThere = new PatternSet(patternCount);
  }

  measure(ends: Ends, schedule: Schedule, { leaveFrom, lookUntil, arriveBy }: TimeWindow): void {
    const { network, goingThere, secondRides } = this;
    const [last, lastButOne, lastButTwo] = this.secondsLeft;
    const runningUntil = (time: number, patterns: number[]): number[] => {
      const hours = hoursBetween(leaveFrom, time);
      return patterns.filter((pattern) => (schedule.hoursOf(pattern) & hours) !== 0);
    };
    this.clear();
    const firstBuses = runningUntil(lookUntil, this.findFirstBuses(ends));
    if (firstBuses.length === 0) return;
    for (let metres = 0; metres <= MAX_CHANGE_WALK_M; metres++) {
      this.changeSeconds[metres] = 60 * changeMinutes(metres, ends.walkSpeedMpm);
    }
    this.findSecondRides(firstBuses);

    for (const { pole, metres } of ends.lastWalks) {
      last.alighted.lower(pole, 60 * walkMinutes(metres, ends.walkSpeedMpm));
    }
    goingThere.setToCallingAt(network, last.alighted.keys());
    this.rideBack(last, runningUntil(arriveBy, goingThere.sharedWith(goingThere)));

    // A ride with one change to come is the first or the second; one with two is the first.
    this.change(last.waiting, lastButOne.alighted);
    goingThere.setToCallingAt(network, lastButOne.alighted.keys());
    this.rideBack(lastButOne, runningUntil(arriveBy, goingThere.sharedWith(secondRides)));

    this.changeFromFirstBuses(lastButOne.waiting, lastButTwo.alighted);
    this.rideBack(lastButTwo, firstBuses);
  }

  /** From a call near the origin, with any number of changes. */
  leastSecondsFrom(call: number): number {
    let least = NEVER;
    for (const { leaving } of this.secondsLeft) least = Math.min(least, leaving[call]);
    return least;
  }

  private clear(): void {
    const { patternStart } = this.network;
    for (const { alighted, waiting, leaving, patterns } of this.secondsLeft) {
      alighted.clear();
      waiting.clear();
      for (const one of patterns) leaving.fill(NEVER, patternStart[one], patternStart[one + 1]);
    }
    this.firstBuses.clear();
    this.afterOneRide.clear();
    this.afterOneChange.clear();
  }

  private findFirstBuses({ firstWalks }: Ends): number[] {
    const { network, firstBuses } = this;
    const { patternIsBus, callPattern, poleCallStart, poleCalls } = network;
    for (const { pole } of firstWalks) {
      for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
        const call = poleCalls[index];
        const pattern = callPattern[call];
        if (patternIsBus[pattern] && network.callBoards[call]) firstBuses.lower(pattern, call);
      }
    }
    return Array.from(firstBuses.keys());
  }

  private findSecondRides(patterns: readonly number[]): void {
    const { network, firstBuses, afterOneRide, afterOneChange } = this;
    const { patternStart, callPole } = network;
    for (const pattern of patterns) {
      for (let call = firstBuses.values[pattern] + 1; call < patternStart[pattern + 1]; call++) {
        afterOneRide.lower(callPole[call], 0);
      }
    }
    this.change(afterOneRide, afterOneChange);
    this.secondRides.setToCallingAt(network, afterOneChange.keys());
  }

  private change(from: Minimums, to: Minimums): void {
    const { changeStart, changePole, changeMetres } = this.network;
    const { changeSeconds } = this;
    const poles = from.keys();
    for (let index = 0; index < poles.length; index++) {
      const pole = poles[index];
      const seconds = from.values[pole];
      const end = changeStart[pole + 1];
      for (let change = changeStart[pole]; change < end; change++) {
        to.lower(changePole[change], seconds + changeSeconds[changeMetres[change]]);
      }
    }
  }

  /** As `change`, but only into the poles where a first bus sets down, which are far fewer. */
  private changeFromFirstBuses({ values }: Minimums, to: Minimums): void {
    const { changeStart, changePole, changeMetres } = this.network;
    const { changeSeconds } = this;
    const poles = this.afterOneRide.keys();
    for (let index = 0; index < poles.length; index++) {
      const pole = poles[index];
      const end = changeStart[pole + 1];
      let least = NEVER;
      for (let change = changeStart[pole]; change < end; change++) {
        least = Math.min(least, values[changePole[change]] + changeSeconds[changeMetres[change]]);
      }
      to.lower(pole, least);
    }
  }

  private rideBack(secondsLeft: SecondsLeft, patterns: readonly number[]): void {
    const { patternStart, callPole, callBoards, callAlights, paceArrives, paceLeaves } =
      this.network;
    const { leaving, waiting } = secondsLeft;
    const alighted = secondsLeft.alighted.values;
    secondsLeft.patterns = patterns;
    for (const pattern of patterns) {
      const first = patternStart[pattern];
      let door = NEVER;
      for (let call = patternStart[pattern + 1] - 1; call >= first; call--) {
        const pole = callPole[call];
        if (door < NEVER && callBoards[call]) {
          const seconds = door - paceLeaves[call];
          leaving[call] = seconds;
          waiting.lower(pole, seconds);
        }
        const rest = alighted[pole];
        if (rest < NEVER && callAlights[call]) door = Math.min(door, paceArrives[call] + rest);
      }
    }
  }
}
