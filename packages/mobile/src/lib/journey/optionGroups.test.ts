import { expect, test } from "vitest";
import { at, byBus, byBusAndTrain } from "../../../test/routeOptions";
import { groupOptions, type JudgedOption, listedOptions, optionToTake } from "./optionGroups";
import { LEAVE_NOW, type SearchTime } from "./searchTime";

const options = [
  byBus(at("8:20"), at("8:35")),
  byBus(at("8:09"), at("8:40")),
  byBus(at("8:06"), at("8:38")),
];

function summary(rows: JudgedOption[]) {
  return rows.map(({ option, comfort }) => `${option.busDepart.slice(12, 16)} ${comfort}`);
}

function listAt(now: number, time: SearchTime = LEAVE_NOW, showTight = true) {
  return summary(listedOptions(groupOptions(options, time, now, 3), time, showTight));
}

test("tight options are hidden until asked for; the rest come by arrival", () => {
  expect(listAt(at("8:00"), LEAVE_NOW, false)).toEqual(["8:20 recommended", "8:09 recommended"]);
  expect(listAt(at("8:00"))).toEqual(["8:06 tight", "8:20 recommended", "8:09 recommended"]);
});

test("an option turns tight, then drops, on the very second", () => {
  expect(listAt(at("8:01:00"))).toEqual(["8:06 tight", "8:20 recommended", "8:09 recommended"]);
  expect(listAt(at("8:01:01"))).toEqual(["8:09 tight", "8:20 recommended"]);
  expect(listAt(at("8:15:01"))).toEqual([]);
});

test("nothing is tight tomorrow, whatever the server made of the time searched for", () => {
  const tight = { ...options[2], slackMin: 1, isTight: true };
  const time = { kind: "leaveAt", at: at("8:00") } as const;
  const groups = groupOptions([tight], time, at("21:00", "2026-12-02"), 3);
  expect(summary(groups.recommended)).toEqual(["8:06 recommended"]);
});

test("arrive-by and the last bus list the latest start first", () => {
  const latestFirst = ["8:20 recommended", "8:09 recommended", "8:06 recommended"];
  expect(listAt(at("7:00"), { kind: "arriveBy", at: at("8:45") })).toEqual(latestFirst);
  expect(listAt(at("7:00"), { kind: "lastBus" })).toEqual(latestFirst);
});

test.each([
  ["8:17", "8:49", "the direct bus"],
  ["8:17", "8:50", "the change"],
  ["8:12", "8:45", "the direct bus"],
  ["8:11", "8:45", "the change"],
])(
  "beside a change from 8:17 to 8:44, with a direct bus from %s to %s, take %s",
  (depart, arrive, way) => {
    const both = [byBus(at(depart), at(arrive)), byBusAndTrain(at("8:17"))];
    const taken = optionToTake(groupOptions(both, LEAVE_NOW, at("8:00"), 3))?.option;
    expect(taken).toBe(both[way === "the direct bus" ? 0 : 1]);
  },
);

test("a time in the past lists its buses as missed, but never beside one that can be caught", () => {
  const time = { kind: "leaveAt", at: at("8:00") } as const;
  expect(listAt(at("8:10"), time)).toEqual(["8:20 recommended"]);
  expect(listAt(at("12:00"), time)).toEqual(["8:20 missed", "8:06 missed", "8:09 missed"]);
});
