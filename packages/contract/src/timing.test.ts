import { expect, test } from "vitest";
import {
  byEarliestArrival,
  byLatestStart,
  changeMinutes,
  comfortOf,
  slackMinutes,
  walkMinutes,
} from "./timing";
import { tripStateAt } from "./tripState";

const time = (clock) => `2026-12-03T${clock}+09:00`;
const at = (clock) => Date.parse(time(clock));

test("a walk is rounded up to whole minutes", () => {
  expect([0, 1, 400, 401].map((metres) => walkMinutes(metres, 80))).toEqual([0, 1, 5, 6]);
});

test("a change takes its walk and two minutes, and never under three", () => {
  expect([0, 80, 81, 500].map((metres) => changeMinutes(metres, 80))).toEqual([3, 3, 4, 9]);
});

test.each([
  ["08:09:00", "recommended"],
  ["08:09:01", "tight"],
  ["08:12:00", "tight"],
  ["08:12:01", "missed"],
])("at %s, leaving by 8:12 with a margin of 3 is %s", (now, comfort) => {
  expect(comfortOf(slackMinutes(at("08:12:00"), at(now)), 3)).toBe(comfort);
});

test("options sort by arrival, then later leave-by, then fewer legs; or by latest start", () => {
  const option = (id, leaveBy, arrive, legs) => ({
    id,
    leaveBy: time(leaveBy),
    arrive: time(arrive),
    legs: Array.from({ length: legs }),
  });
  const options = [
    option("d", "08:20", "08:40", 3),
    option("c", "08:05", "08:35", 3),
    option("b", "08:10", "08:35", 5),
    option("a", "08:10", "08:35", 3),
  ];
  expect(options.sort(byEarliestArrival).map(({ id }) => id)).toEqual(["a", "b", "c", "d"]);
  expect(options.sort(byLatestStart).map(({ id }) => id)).toEqual(["d", "a", "b", "c"]);
});

test.each([
  ["08:11:59", "pending"],
  ["08:12:00", "leaveNow"],
  ["08:17:00", "departed"],
  ["08:17:59", "departed"],
  ["08:18:00", "ended"],
])("at %s a trip that leaves by 8:12 for the 8:17 is %s", (now, state) => {
  expect(tripStateAt(at(now), at("08:12"), at("08:17"))).toBe(state);
});
