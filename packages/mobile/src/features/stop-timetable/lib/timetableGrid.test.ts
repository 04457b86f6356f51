import { japanClock } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { at, iso } from "../../../../test/routeOptions";
import { departuresOf, nextDeparture, ownDeparture, timetableHours } from "./timetableGrid";

const departures = departuresOf({
  names: { ja: "青山学院前" },
  date: "2026-12-03",
  lines: ["都01", "渋88"].map((ja) => ({
    lineNames: { ja },
    headsignNames: { ja: "新橋駅前" },
    operatorNames: { ja: "都営バス" },
  })),
  departures: [
    { depart: iso("21:05"), line: 0, goesThere: true },
    { depart: iso("21:05"), line: 1, goesThere: true },
    { depart: iso("21:40"), line: 1, goesThere: false },
    { depart: iso("23:59"), line: 0, goesThere: true },
    { depart: iso("0:20", "2026-12-04"), line: 0, goesThere: true },
  ],
});

test("hours run from the first bus past midnight to the last, gaps included", () => {
  const rows = timetableHours(departures).map((hour) => [
    japanClock(hour.start).hour(),
    hour.departures.map(({ time }) => japanClock(time).minute()),
  ]);
  expect(rows).toEqual([
    [21, [5, 5, 40]],
    [22, []],
    [23, [59]],
    [0, [20]],
  ]);
  expect(timetableHours([])).toEqual([]);
});

test("the next bus is one that goes the rider's way, also after midnight", () => {
  expect(nextDeparture(departures, at("21:06"))?.index).toBe(3);
  expect(nextDeparture(departures, at("0:05", "2026-12-04"))?.index).toBe(4);
  expect(nextDeparture(departures, at("0:21", "2026-12-04"))).toBeUndefined();
});

test("tomorrow's first bus is not called the next one", () => {
  expect(nextDeparture(departures, at("12:00", "2026-12-02"))).toBeUndefined();
});

test("the rider's own bus is told from another in the same minute", () => {
  expect(ownDeparture(departures, at("21:05"), "渋88")?.index).toBe(1);
});
