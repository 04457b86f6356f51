import { expect, test } from "vitest";
import { at, byBus, byBusAndTrain, iso } from "../../../test/routeOptions";
import { changeWaits, expectedDeparture, firstRide, minutesBetween, minutesLate } from "./rides";

function leaving(live: string) {
  return byBus(at("8:17"), at("8:40"), {
    live: { depart: iso(live), scheduledDepart: iso("8:17"), scheduledArrive: iso("8:38") },
  });
}

test("a change's wait leaves out its walk", () => {
  expect(changeWaits(byBusAndTrain(at("8:17")))).toEqual([3]);
  expect(changeWaits(byBus(at("8:17"), at("8:40")))).toEqual([]);
});

test("minutes agree with the clock times on screen", () => {
  expect(minutesBetween(iso("8:17:50"), iso("8:20:10"))).toBe(3);
});

test("a scheduled bus is neither late nor on time", () => {
  expect(minutesLate(firstRide(byBus(at("8:17"), at("8:40"))))).toBeUndefined();
  const late = ["8:20", "8:17:40", "8:16:30"].map((live) => minutesLate(firstRide(leaving(live))));
  expect(late).toEqual([3, 0, -1]);
});

test("a late bus leaves at its live time", () => {
  expect(expectedDeparture(leaving("8:20"))).toBe(at("8:20"));
  expect(expectedDeparture(byBus(at("8:17"), at("8:40")))).toBe(at("8:17"));
});
