export interface PoleWalk {
  pole: number;
  metres: number;
}

/** Where a rider starts and ends, and how they walk. */
export interface Ends {
  /** To the poles where the first bus may be boarded, nearest first. */
  firstWalks: readonly PoleWalk[];
  /** To every pole that is no farther from the origin than a first walk and a change together. */
  walksFromOrigin: readonly PoleWalk[];
  lastWalks: readonly PoleWalk[];
  /** Walking all the way. A long walk is costly to measure, so it is measured only if it matters. */
  directWalk: { atLeastMetres: number; measure(): number };
  walkSpeedMpm: number;
  directOnly: boolean;
}

/** When a rider may travel, in the schedule's seconds. */
export interface TimeWindow {
  /** The earliest `leaveBy`, and the earliest that keeps the margin. */
  leaveFrom: number;
  calmFrom: number;
  /** A first bus is listed if it leaves by the first of these, and hides others up to the second. */
  listUntil: number;
  lookUntil: number;
  /** Journeys that arrive before `arriveFrom` are not listed, but hide others. */
  arriveFrom: number;
  arriveBy: number;
  /** What the rider is after. The recommended journey that is best at it is always listed. */
  goal: "earliestArrival" | "latestStart";
}

/** One way to catch a first bus. */
export interface Boarding {
  run: number;
  call: number;
  stop: number;
  /** The walk to that stop's nearest pole, and to this one. */
  stopMetres: number;
  metres: number;
  depart: number;
  leaveBy: number;
  /** 0 with the margin; if tight, the seconds by which it falls short; `NEVER` past the list. */
  rank: number;
}

export interface Ride {
  /** The walk that leads to it. */
  walkMetres: number;
  run: number;
  board: number;
  alight: number;
}

export interface Journey {
  boarding: Boarding;
  rides: Ride[];
  lastWalkMetres: number;
  /** All its walks together. */
  walkedMetres: number;
  /** At the door. */
  arrive: number;
}
