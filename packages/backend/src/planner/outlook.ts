import type { Ends } from "./journey";
import { Minimums } from "./minimums";
import type { Network } from "./network";
import { PatternSet } from "./patternSet";

/** Where the first two rides can be, whatever the destination. Nothing else is worth bounding. */
export class Outlook {
  /** The poles where either may be boarded. */
  readonly poles: Minimums;
  /** The patterns that call there. */
  readonly patterns: PatternSet;
  /** The poles that first buses call at, from the origin on. */
  readonly passed: Minimums;
  /** By pattern: the first call at which it can be boarded from the origin. */
  private readonly firstCalls: Minimums;

  constructor(private readonly network: Network) {
    this.poles = new Minimums(network.poleStop.length);
    this.passed = new Minimums(network.poleStop.length);
    this.patterns = new PatternSet(network.patternIsBus.length);
    this.firstCalls = new Minimums(network.patternIsBus.length);
  }

  /** Gives the patterns of the first buses. */
  survey({ firstWalks }: Ends, isRunning: (pattern: number) => boolean): number[] {
    const { network, firstCalls, passed, poles } = this;
    const { patternStart, patternIsBus, callPattern, callPole, callBoards } = network;
    const { poleCallStart, poleCalls, changeStart, changePole } = network;
    for (const set of [firstCalls, passed, poles]) set.clear();

    for (const { pole } of firstWalks) {
      for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
        const call = poleCalls[index];
        const pattern = callPattern[call];
        if (patternIsBus[pattern] && callBoards[call]) firstCalls.lower(pattern, call);
      }
    }
    const firstBuses = [...firstCalls.keys()].filter(isRunning);
    for (const pattern of firstBuses) {
      const end = patternStart[pattern + 1];
      for (let call = firstCalls.values[pattern]; call < end; call++)
        passed.lower(callPole[call], 0);
    }
    for (const pole of passed.keys()) {
      const end = changeStart[pole + 1];
      for (let change = changeStart[pole]; change < end; change++)
        poles.lower(changePole[change], 0);
    }
    this.patterns.setToCallingAt(network, poles.keys());
    return firstBuses;
  }
}
