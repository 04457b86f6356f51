import {
  byEarliestArrival,
  byLatestStart,
  type Comfort,
  comfortOf,
  type Instant,
  MINUTE_MS,
  type RouteOption,
  slackMinutes,
  WORTH_A_CHANGE_MIN,
} from "@sorosoro/contract";
import { minutesBetween, ridesOf } from "./rides";
import { leaveAt, listsLatestFirst, type SearchTime } from "./searchTime";

export type JudgedOption = { option: RouteOption; comfort: Comfort; slackMin: number };
export type OptionGroups = Record<Comfort, JudgedOption[]>;

/**
 * Sorts options and judges each against the real clock. The server's `slackMin` and `isTight` count
 * from the time that was searched for, which is stale within a minute and meaningless for tomorrow.
 */
export function groupOptions(
  options: readonly RouteOption[],
  time: SearchTime,
  now: Instant,
  marginMin: number,
): OptionGroups {
  const groups: OptionGroups = { recommended: [], tight: [], missed: [] };
  const order = listsLatestFirst(time) ? byLatestStart : byEarliestArrival;
  for (const option of [...options].sort(order)) {
    const slackMin = slackMinutes(Date.parse(option.leaveBy), now);
    const comfort = comfortOf(slackMin, marginMin);
    groups[comfort].push({ option, comfort, slackMin });
  }
  return groups;
}

/** The first recommended option, unless one with fewer rides is all but as quick. */
export function optionToTake({ recommended }: OptionGroups): JudgedOption | undefined {
  const first = recommended.at(0)?.option;
  if (!first) return undefined;
  return recommended
    .filter(
      ({ option }) =>
        minutesBetween(option.leaveBy, first.leaveBy) <= WORTH_A_CHANGE_MIN &&
        minutesBetween(first.arrive, option.arrive) <= WORTH_A_CHANGE_MIN,
    )
    .sort((a, b) => ridesOf(a.option).length - ridesOf(b.option).length)[0];
}

/** The search that goes on from where these options end. */
export function timeAfter(options: readonly RouteOption[]): SearchTime {
  return leaveAt(Math.max(...options.map(({ leaveBy }) => Date.parse(leaveBy))) + MINUTE_MS);
}

export function areAllMissed({ recommended, tight, missed }: OptionGroups): boolean {
  return missed.length > 0 && recommended.length + tight.length === 0;
}

/**
 * The rows of the list. Tight ones come first, straight under the switch that reveals them. Missed
 * ones are dropped, unless the rider picked a time so far back that they are the whole answer.
 */
export function listedOptions(
  groups: OptionGroups,
  time: SearchTime,
  showTight: boolean,
): JudgedOption[] {
  if ("at" in time && areAllMissed(groups)) return groups.missed;
  return showTight ? [...groups.tight, ...groups.recommended] : groups.recommended;
}
