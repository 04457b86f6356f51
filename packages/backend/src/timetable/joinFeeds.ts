import { setImmediate as letRequestsRun } from "node:timers/promises";
import { Call, type LoadedEdition, type Pattern, type Pole } from "../feeds/edition";
import type { Network } from "../planner/network";
import type { Walking } from "../walking/walking";
import { isRestriction } from "./changeRules";
import { type Course, coursesOf } from "./courses";
import { linkPoles } from "./linkPoles";

/** Every edition as one network, and what the network's numbers stand for. */
export interface JoinedFeeds {
  network: Network;
  poles: readonly Pole[];
  /** By the network's pattern. */
  courses: readonly Course[];
}

export function polesOf(editions: readonly LoadedEdition[]): Pole[] {
  return editions.flatMap(({ edition }) => edition.poles);
}

function fastestHop({ poles, arrivals, departures }: Pattern, to: number): number {
  let fastest = Infinity;
  for (let at = to; at < arrivals.length; at += poles.length) {
    fastest = Math.min(fastest, arrivals[at] - departures[at - 1]);
  }
  return fastest;
}

type Calls = Pick<
  Network,
  (`call${string}` & keyof Network) | (`pattern${string}` & keyof Network)
>;

function layOutCalls(courses: readonly Course[], firstPoles: Map<LoadedEdition, number>): Calls {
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
    callFastest: new Int32Array(count),
  };
  let call = 0;
  courses.forEach(({ feed, patterns }, course) => {
    const firstPole = firstPoles.get(feed)!;
    let seconds = 0;
    patterns.forEach((pattern, part) => {
      for (let position = 0; position < pattern.poles.length; position++, call++) {
        if (position > 0) seconds += fastestHop(pattern, position);
        calls.callPattern[call] = course;
        calls.callPole[call] = firstPole + pattern.poles[position];
        calls.callBoards[call] = part === 0 && pattern.calls[position] & Call.boards ? 1 : 0;
        calls.callAlights[call] = pattern.calls[position] & Call.alights ? 1 : 0;
        calls.callFastest[call] = seconds;
      }
    });
    calls.patternStart[course + 1] = call;
    calls.patternIsBus[course] = feed.edition.lines[patterns[0].line].mode === "bus" ? 1 : 0;
  });
  return calls;
}

function listCallsByPole(
  callPole: Int32Array,
  poleCount: number,
): Pick<Network, "poleCallStart" | "poleCalls"> {
  const poleCallStart = new Int32Array(poleCount + 1);
  for (const pole of callPole) poleCallStart[pole + 1]++;
  for (let pole = 0; pole < poleCount; pole++) poleCallStart[pole + 1] += poleCallStart[pole];
  const next = poleCallStart.slice();
  const poleCalls = new Int32Array(callPole.length);
  callPole.forEach((pole, call) => (poleCalls[next[pole]++] = call));
  return { poleCallStart, poleCalls };
}

/** `poles` is `polesOf(editions)`, which `walking` was built for. */
export async function joinFeeds(
  editions: readonly LoadedEdition[],
  poles: readonly Pole[],
  walking: Walking,
): Promise<JoinedFeeds> {
  const firstPoles = new Map<LoadedEdition, number>();
  const poleHasRules = new Uint8Array(poles.length);
  const courses: Course[] = [];
  let firstPole = 0;
  for (const feed of editions) {
    firstPoles.set(feed, firstPole);
    for (const { from } of feed.edition.changeRules.filter(isRestriction)) {
      poleHasRules[firstPole + from] = 1;
    }
    for (const course of coursesOf(feed)) courses.push(course);
    firstPole += feed.edition.poles.length;
    await letRequestsRun();
  }

  const calls = layOutCalls(courses, firstPoles);
  const network = {
    ...calls,
    ...listCallsByPole(calls.callPole, poles.length),
    ...(await linkPoles(poles, walking)),
    poleHasRules,
  };
  return { network, poles, courses };
}
