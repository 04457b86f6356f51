import type { RoutesReply } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { LAST_BUS, LEAVE_NOW, type SearchTime } from "@/lib/journey/searchTime";
import { at, byBus } from "../../../../test/routeOptions";
import { emptyReason, nearestBusWords } from "./emptyReason";

const operatorNames = { ja: "産交バス", en: "Sanko Bus" };

function reasonFor(reply: Partial<RoutesReply>, time: SearchTime = LEAVE_NOW) {
  return emptyReason({ coverage: "ok", stops: [], options: [], ...reply }, time, at("8:00"), "en");
}

test("no reason is made up when the server gives none", () => {
  expect(reasonFor({ coverage: "none" })).toBeUndefined();
});

test("a timetable that doesn't apply is named with its date", () => {
  const reason = "timetable_expired";
  expect(reasonFor({ reason, timetable: { operatorNames, endedOn: "2026-03-31" } })).toContain(
    "Sanko Bus ran out on 31 Mar 2026",
  );
  expect(reasonFor({ reason, timetable: { operatorNames, startsOn: "2027-04-01" } })).toContain(
    "Sanko Bus begins on 1 Apr 2027",
  );
});

test("no departures is worded for the time that was searched", () => {
  const reply = { reason: "no_departures" } as const;
  expect(reasonFor(reply, { kind: "arriveBy", at: at("5:00", "2026-12-04") })).toBe(
    "Nothing arrives in the 90 minutes before 5:00 tomorrow.",
  );
  expect(reasonFor(reply, LAST_BUS)).toBe("No more buses go there tonight.");
});

test("the nearest bus to an arrival time is never taken for one that is in time", () => {
  const arrivingBy = (time: string) =>
    nearestBusWords(
      byBus(at("9:10"), at("9:40")),
      { kind: "arriveBy", at: at(time) },
      at("8:00"),
      "en",
    );
  expect(arrivingBy("13:00")).toMatch(/^The last bus that is in time .* arrives at 9:40/);
  expect(arrivingBy("9:00")).toContain("doesn’t arrive until 9:40");
});

test("a bus that must be booked names its operator", () => {
  expect(reasonFor({ reason: "booking_required", booking: { operatorNames } })).toContain(
    "booked with Sanko Bus",
  );
});
