import { changeMinutes, MAX_CHANGE_WALK_M, MAX_RIDES, walkMinutes } from "@sorosoro/contract";
import type { Ends, TimeWindow } from "./journey";
import { LastRides } from "./lastRides";
import { hoursBetween, type Network, NEVER, type Schedule } from "./network";
import { Outlook } from "./outlook";
import { bitOf, PatternSet } from "./patternSet";
import { PoleProspects, type Prospects } from "./prospects";

const ANY_ENDING = ~0;

/** A rider's prospects with some number of changes still to come. */
export interface Stage {
  /** By pole: having just got off there, and being ready to board there. */
  alighted: PoleProspects;
  waiting: PoleProspects;
  /** By call, as the vehicle leaves it, and the patterns for which that has been worked out. */
  leaving: Prospects;
  patterns: readonly number[];
}

/**
 * How soon the door could be reached if nobody ever waited, and on which last rides, worked
 * backwards from the destination. The search gives up on a ride by these before reading its times.
 */
export class LowerBounds {
  /** By the number of changes still to come. */
  readonly stages: Stage[];
  /** By the metres of its walk: the seconds that a change takes at this rider's speed. */
  readonly changeSeconds = new Int32Array(MAX_CHANGE_WALK_M + 1);

  private walkSpeedMpm = 0;
  private readonly lastRides = new LastRides();
  private readonly outlook: Outlook;
  private readonly goingThere: PatternSet;

  constructor(private readonly network: Network) {
    const callCount = network.callPole.length;
    this.stages = Array.from({ length: MAX_RIDES }, () => ({
      alighted: new PoleProspects(network.poleStop.length),
      waiting: new PoleProspects(network.poleStop.length),
      leaving: {
        seconds: new Int32Array(callCount).fill(NEVER),
        endings: new Int32Array(callCount),
      },
      patterns: [],
    }));
    this.outlook = new Outlook(network);
    this.goingThere = new PatternSet(network.patternIsBus.length);
  }

  /** False if a rider at this pole or call at this time can't be at the door by `arriveBy`. */
  mightArrive(
    { seconds, endings }: Prospects,
    at: number,
    time: number,
    arriveBy: number,
  ): boolean {
    const soonest = time + seconds[at];
    return soonest <= arriveBy && (endings[at] & this.lastRides.arriving(soonest, arriveBy)) !== 0;
  }

  measure(ends: Ends, schedule: Schedule, window: TimeWindow): void {
    const { network, goingThere, outlook } = this;
    const [last, lastButOne, lastButTwo] = this.stages;
    const runsBefore = (time: number): ((pattern: number) => boolean) => {
      const hours = hoursBetween(window.leaveFrom, time);
      return (pattern) => (schedule.hoursOf(pattern) & hours) !== 0;
    };
    this.clear();
    for (const { pole, metres } of ends.lastWalks) {
      last.alighted.add(pole, 60 * walkMinutes(metres, ends.walkSpeedMpm), ANY_ENDING);
    }
    goingThere.setToCallingAt(network, last.alighted.poles());
    this.rideBack(last, goingThere.sharedWith(goingThere).filter(runsBefore(window.arriveBy)));
    const lastArrival = this.timeLastRides(schedule, window);
    if (ends.directOnly || lastArrival < window.leaveFrom) return;

    const firstBuses = outlook.survey(ends, runsBefore(Math.min(window.lookUntil, lastArrival)));
    if (firstBuses.length === 0) return;
    if (ends.walkSpeedMpm !== this.walkSpeedMpm) this.timeChanges(ends.walkSpeedMpm);

    // A ride with one change to come is the first or the second; one with two is the first.
    this.changeBack(last.waiting, lastButOne.alighted);
    goingThere.setToCallingAt(network, lastButOne.alighted.poles());
    const middle = goingThere.sharedWith(outlook.patterns);
    this.rideBack(lastButOne, middle.filter(runsBefore(lastArrival)));

    this.changeFrom(outlook.passed.keys(), lastButOne.waiting, lastButTwo.alighted);
    this.rideBack(lastButTwo, firstBuses);
  }

  private clear(): void {
    const { patternStart } = this.network;
    for (const stage of this.stages) {
      stage.alighted.clear();
      stage.waiting.clear();
      const { seconds } = stage.leaving;
      for (const one of stage.patterns)
        seconds.fill(NEVER, patternStart[one], patternStart[one + 1]);
      stage.patterns = [];
    }
  }

  private timeChanges(walkSpeedMpm: number): void {
    this.walkSpeedMpm = walkSpeedMpm;
    for (let metres = 0; metres <= MAX_CHANGE_WALK_M; metres++) {
      this.changeSeconds[metres] = 60 * changeMinutes(metres, walkSpeedMpm);
    }
  }

  /** Gives the last time in the window at which anyone can reach the door. */
  private timeLastRides(schedule: Schedule, { leaveFrom, arriveBy }: TimeWindow): number {
    const { patternStart, callPole, callAlights } = this.network;
    const [{ alighted, patterns }] = this.stages;
    const { lastRides } = this;
    let lastArrival = -NEVER;
    lastRides.reset(leaveFrom, arriveBy);
    patterns.forEach((pattern, index) => {
      const runs = schedule
        .runsOf(pattern)
        .filter((run) => run.latest >= leaveFrom && run.earliest <= arriveBy);
      for (let call = patternStart[pattern]; call < patternStart[pattern + 1]; call++) {
        const walk = alighted.seconds[callPole[call]];
        if (walk === NEVER || !callAlights[call]) continue;
        for (const { start, row, arrivals } of runs) {
          const door = start + arrivals[row + call] + walk;
          if (door < leaveFrom || door > arriveBy) continue;
          lastRides.add(door, bitOf(index));
          lastArrival = Math.max(lastArrival, door);
        }
      }
    });
    lastRides.complete();
    return lastArrival;
  }

  private changeBack(waiting: PoleProspects, alighted: PoleProspects): void {
    const { changeStart, changePole, changeMetres } = this.network;
    const { changeSeconds } = this;
    for (const pole of waiting.poles()) {
      const seconds = waiting.seconds[pole];
      const endings = waiting.endings[pole];
      const end = changeStart[pole + 1];
      for (let change = changeStart[pole]; change < end; change++) {
        alighted.add(changePole[change], seconds + changeSeconds[changeMetres[change]], endings);
      }
    }
  }

  /** As `changeBack`, and quicker where riders can only get off at these few poles. */
  private changeFrom(poles: Int32Array, waiting: Prospects, alighted: PoleProspects): void {
    const { changeStart, changePole, changeMetres } = this.network;
    const { changeSeconds } = this;
    for (const pole of poles) {
      let least = NEVER;
      let endings = 0;
      const end = changeStart[pole + 1];
      for (let change = changeStart[pole]; change < end; change++) {
        const seconds = waiting.seconds[changePole[change]];
        if (seconds === NEVER) continue;
        least = Math.min(least, seconds + changeSeconds[changeMetres[change]]);
        endings |= waiting.endings[changePole[change]];
      }
      if (least < NEVER) alighted.add(pole, least, endings);
    }
  }

  private rideBack(stage: Stage, patterns: readonly number[]): void {
    const { patternStart, callPole, callBoards, callAlights, paceArrives, paceLeaves } =
      this.network;
    const { waiting } = stage;
    const { seconds: afterwards, endings: endingsAfterwards } = stage.alighted;
    const { seconds: leaving, endings: leavingEndings } = stage.leaving;
    const inOutlook = this.outlook.poles.values;
    const isLast = stage === this.stages[0];
    stage.patterns = patterns;
    for (let index = 0; index < patterns.length; index++) {
      const first = patternStart[patterns[index]];
      let door = NEVER;
      let endings = 0;
      for (let call = patternStart[patterns[index] + 1] - 1; call >= first; call--) {
        const pole = callPole[call];
        if (door < NEVER && (isLast || inOutlook[pole] < NEVER) && callBoards[call]) {
          const seconds = door - paceLeaves[call];
          leaving[call] = seconds;
          leavingEndings[call] = endings;
          waiting.add(pole, seconds, endings);
        }
        if (afterwards[pole] < NEVER && callAlights[call]) {
          door = Math.min(door, paceArrives[call] + afterwards[pole]);
          endings |= isLast ? bitOf(index) : endingsAfterwards[pole];
        }
      }
    }
  }
}
