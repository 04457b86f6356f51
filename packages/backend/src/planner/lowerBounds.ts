import { changeMinutes, MAX_CHANGE_WALK_M, MAX_RIDES, walkMinutes } from "@sorosoro/contract";
import type { Ends } from "./journey";
import { Minimums } from "./minimums";
import { type Network, NEVER } from "./network";

/**
 * The least seconds in which the door could be reached if nobody ever waited, worked backwards from
 * the destination. The search uses them to give up on a ride before reading its times.
 *
 * Each list is indexed by the number of changes still to come.
 */
export class LowerBounds {
  /** By pole, having just got off there. */
  readonly fromAlighting: Minimums[];
  /** By call, as the vehicle leaves it. */
  readonly fromCall: Minimums[];
  /** By pole, ready to board there. */
  readonly fromBoarding: Minimums[];
  /** By the metres of its walk: the seconds that a change takes at this rider's speed. */
  readonly changeSeconds = new Int32Array(MAX_CHANGE_WALK_M + 1);

  /** By pattern: minus the last call worth getting off at. */
  private readonly lastUseful: Minimums;
  /** By pattern: the first call at which the rider can board it from the origin. */
  private readonly firstCatchable: Minimums;

  constructor(private readonly network: Network) {
    const lists = (size: number): Minimums[] =>
      Array.from({ length: MAX_RIDES }, () => new Minimums(size));
    this.fromAlighting = lists(network.poleStop.length);
    this.fromBoarding = lists(network.poleStop.length);
    this.fromCall = lists(network.callPole.length);
    this.lastUseful = new Minimums(network.patternIsBus.length);
    this.firstCatchable = new Minimums(network.patternIsBus.length);
  }

  measure({ firstWalks, lastWalks, walkSpeedMpm }: Ends): void {
    for (let metres = 0; metres <= MAX_CHANGE_WALK_M; metres++) {
      this.changeSeconds[metres] = 60 * changeMinutes(metres, walkSpeedMpm);
    }
    for (let changes = 0; changes < MAX_RIDES; changes++) {
      this.fromAlighting[changes].clear();
      this.fromCall[changes].clear();
      this.fromBoarding[changes].clear();
    }
    for (const { pole, metres } of lastWalks) {
      this.fromAlighting[0].lower(pole, 60 * walkMinutes(metres, walkSpeedMpm));
    }
    void firstWalks;
    for (let changes = 0; changes < MAX_RIDES; changes++) {
      if (changes > 0) this.walkBack(changes);
      this.rideBack(changes);
    }
  }

  private walkBack(changes: number): void {
    const { changeStart, changePole, changeMetres } = this.network;
    const { changeSeconds } = this;
    const boarding = this.fromBoarding[changes - 1];
    const alighting = this.fromAlighting[changes];
    for (const pole of boarding.keys()) {
      const seconds = boarding.values[pole];
      for (let change = changeStart[pole]; change < changeStart[pole + 1]; change++) {
        alighting.lower(changePole[change], seconds + changeSeconds[changeMetres[change]]);
      }
    }
  }

  private rideBack(changes: number): void {
    const { poleCallStart, poleCalls, callPattern } = this.network;
    const { lastUseful } = this;
    lastUseful.clear();
    for (const pole of this.fromAlighting[changes].keys()) {
      for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
        lastUseful.lower(callPattern[poleCalls[index]], -poleCalls[index]);
      }
    }
    for (const pattern of lastUseful.keys()) {
      this.rideBackAlong(changes, this.network.patternStart[pattern], -lastUseful.values[pattern]);
    }
  }

  private rideBackAlong(changes: number, firstCall: number, lastCall: number): void {
    const { callPole, callBoards, callAlights, callFastest } = this.network;
    const alighting = this.fromAlighting[changes].values;
    const fromCall = this.fromCall[changes];
    const fromBoarding = this.fromBoarding[changes];
    let door = NEVER;
    for (let call = lastCall; call >= firstCall; call--) {
      const pole = callPole[call];
      if (door < NEVER && callBoards[call]) {
        fromCall.lower(call, door - callFastest[call]);
        fromBoarding.lower(pole, door - callFastest[call]);
      }
      if (callAlights[call]) door = Math.min(door, callFastest[call] + alighting[pole]);
    }
  }
}
