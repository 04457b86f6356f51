/** Later than any time, and small enough that adding a few of them overflows nothing. */
export const NEVER = 1 << 28;

// A `…Start` array cuts another into lists: list `i` runs from `start[i]` up to `start[i + 1]`.

/** A pattern is a sequence of calls at poles. Calls are numbered through all patterns. */
export interface Calls {
  patternStart: Int32Array;
  patternIsBus: Uint8Array;
  callPattern: Int32Array;
  callPole: Int32Array;
  callBoards: Uint8Array;
  callAlights: Uint8Array;
  /** No run takes fewer seconds between two calls than `paceArrives[to] - paceLeaves[from]`. */
  paceArrives: Int32Array;
  paceLeaves: Int32Array;
}

export interface CallsByPole {
  poleCallStart: Int32Array;
  poleCalls: Int32Array;
  /** The patterns of those calls, as pairs of a `PatternSet`'s word and its bits. */
  polePatternStart: Int32Array;
  polePatterns: Int32Array;
}

export interface Changes {
  /** By pole: the poles within a change's walk, itself included. Both ways are alike. */
  changeStart: Int32Array;
  changePole: Int32Array;
  changeMetres: Uint16Array;
  /** By pole: a number that the poles of one named stop share. */
  poleStop: Int32Array;
}

/** Where vehicles go, on whichever day. */
export interface Network extends Calls, CallsByPole, Changes {
  /** By pole: 1 if `Schedule.allowsChange` must be asked about changes from it. */
  poleHasRules: Uint8Array;
}

/** One vehicle's passage along a pattern. */
export interface Run {
  /** It arrives at a call at `start + arrivals[row + call]`; at `NEVER` or later if it skips it. */
  start: number;
  row: number;
  arrivals: Int32Array;
  /** All its times lie between these. */
  earliest: number;
  latest: number;
  /** Runs that are one vehicle going on from trip to trip share this. */
  vehicle: string | undefined;
}

/** How many numbers a departure takes: its time, its call and its run. */
export const DEPARTURE_STRIDE = 3;

/** When vehicles go, in seconds after one day's midnight. */
export interface Schedule {
  readonly runs: readonly Run[];
  /** Each pole's departures, earliest first, ending with `NEVER`. Read it after `firstDeparture`. */
  readonly departures: Int32Array;
  /** Where in `departures` a pole's first at or after a time is. */
  firstDeparture(pole: number, time: number): number;
  runsOf(pattern: number): readonly Run[];
  /** The `hoursBetween` in which any run of a pattern is under way. */
  hoursOf(pattern: number): number;
  allowsChange(fromRun: number, fromCall: number, toRun: number, toCall: number): boolean;
}

/** The hours of a schedule that are told apart. The first and last take in all that lies beyond. */
export const HOURS = 29;

export function hourOf(time: number): number {
  return Math.max(0, Math.min(HOURS - 1, (time / 3600) | 0));
}

/** A bit for each hour that a stretch of time touches. */
export function hoursBetween(from: number, until: number): number {
  return ((2 << hourOf(until)) - 1) & -(1 << hourOf(from));
}

export function callsAt(network: Network, pole: number): Int32Array {
  return network.poleCalls.subarray(network.poleCallStart[pole], network.poleCallStart[pole + 1]);
}

/** The calls at which a rider who boards at a call can get off. */
export function alightingsAfter({ callAlights, callPattern }: Network, board: number): number[] {
  const calls: number[] = [];
  for (let call = board + 1; callPattern[call] === callPattern[board]; call++) {
    if (callAlights[call]) calls.push(call);
  }
  return calls;
}

/** How many calls its pattern has made before this one. */
export function positionOf({ patternStart, callPattern }: Network, call: number): number {
  return call - patternStart[callPattern[call]];
}
