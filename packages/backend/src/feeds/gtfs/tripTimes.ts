import { DAY_S, straightMetres } from "@sorosoro/contract";
import { Call } from "../edition";
import { RowError } from "./rowError";
import { BLANK, type StopTime } from "./stopTimes";

/** A time that is written on the other side of midnight is at most this far from the one before. */
const LONGEST_HOP_SECONDS = 8 * 3600;

function refuse({ line }: StopTime, cause: string): never {
  throw new RowError("stop_times.txt", line, cause);
}

export function withoutRepeatedRows(stopTimes: StopTime[]): StopTime[] {
  return stopTimes.filter((stopTime, index) => {
    if (index === 0 || stopTimes[index - 1].sequence !== stopTime.sequence) return true;
    const fields = ["stop", "arrival", "departure", "call"] as const;
    if (fields.every((field) => stopTimes[index - 1][field] === stopTime[field])) return false;
    return refuse(stopTime, `stop_sequence ${stopTime.sequence} is used twice in its trip`);
  });
}

/** A clock, and so a spreadsheet, follows 23:58 with 0:03 where GTFS has 24:03. */
function carryOverMidnight(stopTimes: StopTime[]): void {
  let latest = 0;
  const next = (time: number, stopTime: StopTime): number => {
    if (time >= latest) return (latest = time);
    const hop = time + DAY_S - latest;
    if (hop < 0 || hop > LONGEST_HOP_SECONDS) refuse(stopTime, "the trip's times go backwards");
    return (latest += hop);
  };
  for (const stopTime of stopTimes) {
    if (stopTime.arrival === BLANK) continue;
    stopTime.arrival = next(stopTime.arrival, stopTime);
    stopTime.departure = next(stopTime.departure, stopTime);
  }
}

/** Shares the time between the first and last of some stops in proportion to their distances. */
function estimateBetween(stretch: StopTime[]): void {
  const last = stretch.length - 1;
  const metres = [0];
  for (let index = 1; index <= last; index++) {
    const hop = straightMetres(stretch[index - 1].stop.pole, stretch[index].stop.pole);
    metres.push(metres[index - 1] + hop);
  }
  const start = stretch[0].departure;
  const seconds = stretch[last].arrival - start;
  for (let index = 1; index < last; index++) {
    const time = start + Math.round((seconds * metres[index]) / (metres[last] || 1));
    stretch[index].arrival = stretch[index].departure = time;
    stretch[index].call |= Call.estimated;
  }
}

/** Gives each of a trip's calls a time that doesn't precede the last, or throws a `RowError`. */
export function completeTimes(stopTimes: StopTime[]): void {
  const first = stopTimes[0];
  const last = stopTimes[stopTimes.length - 1];
  if (first.departure === BLANK) refuse(first, "a trip's first stop needs a time");
  if (last.arrival === BLANK) refuse(last, "a trip's last stop needs a time");
  carryOverMidnight(stopTimes);

  let timed = 0;
  for (let index = 1; index < stopTimes.length; index++) {
    if (stopTimes[index].arrival === BLANK) continue;
    if (index > timed + 1) estimateBetween(stopTimes.slice(timed, index + 1));
    timed = index;
  }

  first.arrival = first.departure;
  first.call &= ~Call.alights;
  last.departure = last.arrival;
  last.call &= Call.alights;
}
