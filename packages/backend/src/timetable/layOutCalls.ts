import { Call, type Pattern } from "../feeds/edition";
import { type Calls, NEVER } from "../planner/network";
import type { Course } from "./courses";
import type { MergedPoles } from "./mergePoles";

/**
 * Gives each call two times such that no trip gets from one call to a later one in less than
 * `arrives[later] - leaves[earlier]`.
 */
function paceOf(
  { poles, arrivals, departures }: Pattern,
  arrives: Int32Array,
  leaves: Int32Array,
): void {
  const { length } = poles;
  arrives.fill(NEVER);
  leaves.fill(-NEVER);
  for (let row = 0; row < arrivals.length; row += length) {
    for (let call = 0; call < length; call++) {
      arrives[call] = Math.min(arrives[call], arrivals[row + call]);
    }
  }
  for (let row = 0; row < arrivals.length; row += length) {
    let mostAhead = -NEVER;
    for (let call = length - 2; call >= 0; call--) {
      mostAhead = Math.max(mostAhead, arrives[call + 1] - arrivals[row + call + 1]);
      leaves[call] = Math.max(leaves[call], departures[row + call] + mostAhead);
    }
  }
}

export function layOutCalls(courses: readonly Course[], { poleNumbers }: MergedPoles): Calls {
  const count = courses
    .flatMap(({ patterns }) => patterns)
    .reduce((sum, { poles }) => sum + poles.length, 0);
  const calls: Calls = {
    patternStart: new Int32Array(courses.length + 1),
    patternIsBus: new Uint8Array(courses.length),
    callPattern: new Int32Array(count),
    callPole: new Int32Array(count),
    callBoards: new Uint8Array(count),
    callAlights: new Uint8Array(count),
    paceArrives: new Int32Array(count),
    paceLeaves: new Int32Array(count),
  };
  const { paceArrives, paceLeaves } = calls;
  let call = 0;
  courses.forEach(({ feed, patterns }, course) => {
    const numbers = poleNumbers.get(feed)!;
    patterns.forEach((pattern, part) => {
      const end = call + pattern.poles.length;
      paceOf(pattern, paceArrives.subarray(call, end), paceLeaves.subarray(call, end));
      const shift = part === 0 ? 0 : paceArrives[call - 1] - paceLeaves[call];
      for (let position = 0; call < end; position++, call++) {
        calls.callPattern[call] = course;
        calls.callPole[call] = numbers[pattern.poles[position]];
        calls.callBoards[call] = part === 0 && pattern.calls[position] & Call.boards ? 1 : 0;
        calls.callAlights[call] = pattern.calls[position] & Call.alights ? 1 : 0;
        paceArrives[call] += shift;
        paceLeaves[call] += shift;
      }
    });
    calls.patternStart[course + 1] = call;
    calls.patternIsBus[course] = feed.edition.lines[patterns[0].line].mode === "bus" ? 1 : 0;
  });
  return calls;
}
