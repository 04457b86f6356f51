import { remember } from "../../core/remember";
import { Call } from "../edition";
import { contentKey, Numbering } from "../numbering";
import { frequencyTripId } from "../tripDetails";
import type { Frequencies } from "./frequencies";
import type { StopTime } from "./stopTimes";
import type { Trip } from "./trips";

/** One journey of one vehicle: a trip, or one of its starts in frequencies.txt. */
interface Run {
  id: string;
  trip: Trip;
  start: number;
  timing: number;
}

/** The trips that will make one pattern. */
export interface TripGroup {
  /** The first trip and its calls, which stand for all. */
  trip: Trip;
  stopTimes: StopTime[];
  /** Each holds the arrival at every call and then the departure, in seconds after the start. */
  timings: Numbering<Int32Array>;
  runs: Run[];
}

function timingOf(stopTimes: StopTime[]): Int32Array {
  const start = stopTimes[0].departure;
  const timing = new Int32Array(2 * stopTimes.length);
  stopTimes.forEach(({ arrival, departure }, call) => {
    timing[call] = arrival - start;
    timing[stopTimes.length + call] = departure - start;
  });
  return timing;
}

/** Gathers trips that differ in nothing but their times, days, blocks and notes. */
export class TripGroups {
  private readonly groups = new Map<string, TripGroup>();
  private readonly parts = new Numbering<unknown>();

  constructor(private readonly frequencies: Frequencies) {}

  add(trip: Trip, stopTimes: StopTime[]): void {
    const starts = this.frequencies.get(trip);
    if (!starts) return this.addRuns(trip, stopTimes, [stopTimes[0].departure], () => trip.id);

    const estimated = stopTimes.map((each) => ({ ...each, call: each.call | Call.estimated }));
    const idAt = (start: number): string => frequencyTripId(trip.id, start);
    for (const exact of [true, false]) {
      const times = [...starts.keys()].filter((start) => starts.get(start) === exact);
      if (times.length > 0) this.addRuns(trip, exact ? stopTimes : estimated, times, idAt);
    }
  }

  values(): TripGroup[] {
    return [...this.groups.values()];
  }

  private addRuns(
    trip: Trip,
    stopTimes: StopTime[],
    starts: number[],
    idAt: (start: number) => string,
  ): void {
    const group = remember(this.groups, this.keyOf(trip, stopTimes), (): TripGroup => ({
      trip,
      stopTimes,
      timings: new Numbering(),
      runs: [],
    }));
    const times = timingOf(stopTimes);
    const timing = group.timings.indexOf(times, contentKey(times));
    for (const start of starts) group.runs.push({ id: idAt(start), trip, start, timing });
  }

  private keyOf(trip: Trip, stopTimes: StopTime[]): string {
    const { parts } = this;
    const key = new Int32Array(4 * stopTimes.length + 3);
    let at = 0;
    let lastSign: string | undefined;
    let signNumber = 0;
    for (const { stop, sequence, call, headsign } of stopTimes) {
      if (headsign !== lastSign) signNumber = parts.indexOf(headsign || trip.headsign);
      lastSign = headsign;
      key[at++] = parts.indexOf(stop);
      key[at++] = sequence;
      key[at++] = call;
      key[at++] = signNumber;
    }
    key.set([parts.indexOf(trip.route), parts.indexOf(trip.shapeId), trip.direction ?? -1], at);
    return contentKey(key);
  }
}
