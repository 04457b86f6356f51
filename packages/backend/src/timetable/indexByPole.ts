import type { Calls, CallsByPole } from "../planner/network";
import { bitOf, wordOf } from "../planner/patternSet";

export function indexByPole({ callPole, callPattern }: Calls, poleCount: number): CallsByPole {
  const poleCallStart = new Int32Array(poleCount + 1);
  for (const pole of callPole) poleCallStart[pole + 1]++;
  for (let pole = 0; pole < poleCount; pole++) poleCallStart[pole + 1] += poleCallStart[pole];
  const next = poleCallStart.slice();
  const poleCalls = new Int32Array(callPole.length);
  callPole.forEach((pole, call) => (poleCalls[next[pole]++] = call));

  const polePatternStart = new Int32Array(poleCount + 1);
  const pairs = new Int32Array(2 * callPole.length);
  let end = 0;
  for (let pole = 0; pole < poleCount; pole++) {
    for (let index = poleCallStart[pole]; index < poleCallStart[pole + 1]; index++) {
      const pattern = callPattern[poleCalls[index]];
      if (end === polePatternStart[pole] || pairs[end - 2] !== wordOf(pattern)) end += 2;
      pairs[end - 2] = wordOf(pattern);
      pairs[end - 1] |= bitOf(pattern);
    }
    polePatternStart[pole + 1] = end;
  }
  return { poleCallStart, poleCalls, polePatternStart, polePatterns: pairs.slice(0, end) };
}
