import type { RoutesReply } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { LAST_BUS, LEAVE_NOW, type SearchTime } from "@/lib/journey/searchTime";
import { at, byBus, MARKET } from "../../../../test/routeOptions";
import { emptyReason, nearestBusWords } from "./emptyReason";

const operatorNames = { ja: "産交バス", en: "Sanko Bus" };
const nextOption = byBus(at("12:10"), at("12:40"));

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
  const reply = { reason: "no_departures", nextOption } as const;
  expect(reasonFor(reply, { kind: "arriveBy", at: at("5:00", "2026-12-04") })).toBe(
    "Nothing arrives in the 90 minutes before 5:00 tomorrow.",
  );
  expect(reasonFor(reply, LAST_BUS)).toBe("No more buses go there tonight.");
});

test("nothing leaving is qualified where another operator's timetable has run out", () => {
  const timetable = { operatorNames, endedOn: "2026-08-18" };
  const reply: RoutesReply = {
    coverage: "ok",
    stops: [],
    options: [],
    reason: "no_departures",
    nextOption,
    timetable,
  };
  expect(reasonFor(reply)).toMatch(
    /^Nothing leaves .* minutes\. The timetable from Sanko Bus ran out/,
  );
  expect(emptyReason(reply, LEAVE_NOW, at("8:00"), "ja")).toContain("ありません。産交バスの");
});

test("a rider is spared trying other times when no bus gets there all week", () => {
  expect(reasonFor({ reason: "no_departures" })).toContain("within a week");
  expect(reasonFor({ reason: "no_connection" })).toContain("within a week");
  expect(reasonFor({ reason: "no_connection", stations: [MARKET] })).not.toContain("week");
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

test("the nearest bus is not offered as if it could be caught once it can't", () => {
  const seenAt = (now: string) =>
    nearestBusWords(
      byBus(at("9:10"), at("9:40")),
      { kind: "arriveBy", at: at("18:00") },
      at(now),
      "en",
    );
  expect(seenAt("9:05:00")).toMatch(/arrives at 9:40\.$/);
  expect(seenAt("9:05:01")).toMatch(/arrives at 9:40\. It’s too late to catch it now\.$/);
});

test("a bus that must be booked names its operator", () => {
  expect(reasonFor({ reason: "booking_required", booking: { operatorNames } })).toContain(
    "booked with Sanko Bus",
  );
});
