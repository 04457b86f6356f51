import { setImmediate as letRequestsRun } from "node:timers/promises";
import type { Network } from "../planner/network";
import type { Walking } from "../walking/walking";
import { isRestriction } from "./changeRules";
import { type Course, coursesOf } from "./courses";
import { indexByPole } from "./indexByPole";
import { layOutCalls } from "./layOutCalls";
import { linkPoles } from "./linkPoles";
import type { MergedPoles } from "./mergePoles";

/** Every edition as one network, and what the network's numbers stand for. */
export interface JoinedFeeds extends MergedPoles {
  network: Network;
  /** By the network's pattern. */
  courses: readonly Course[];
}

export async function joinFeeds(merged: MergedPoles, walking: Walking): Promise<JoinedFeeds> {
  const { poles, poleNumbers } = merged;
  const poleHasRules = new Uint8Array(poles.length);
  const courses: Course[] = [];
  for (const [feed, numbers] of poleNumbers) {
    for (const rule of feed.edition.changeRules) {
      if (isRestriction(rule)) poleHasRules[numbers[rule.from]] = 1;
    }
    for (const course of coursesOf(feed)) courses.push(course);
    await letRequestsRun();
  }

  const calls = layOutCalls(courses, merged);
  const changes = await linkPoles(poles, walking);
  const network = { ...calls, ...indexByPole(calls, poles.length), ...changes, poleHasRules };
  return { network, poles, poleNumbers, courses };
}
