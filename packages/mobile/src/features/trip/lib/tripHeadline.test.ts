import { expect, test } from "vitest";
import { lost, running } from "../../../../test/rideStatuses";
import { at } from "../../../../test/routeOptions";
import { BUS, TRAIN, tripAt } from "../../../../test/trips";
import { tripHeadline, tripPhase } from "./tripHeadline";

test.each([
  ["7:00", "wait", "Set off at 8:09", "Leave by 8:12", "都01 at 8:17"],
  ["8:03:01", "wait", "Set off in 5\u00a0min", "Leave by 8:12", "都01 at 8:17"],
  ["8:08:01", "wait", "Set off in under a minute", "Leave by 8:12", "都01 at 8:17"],
  ["8:09", "setOff", "Time to set off", "Leave by 8:12", "都01 at 8:17"],
  ["8:12:01", "leaveNow", "Leave now", "Bus in 4\u00a0min", "都01 at 8:17"],
  ["8:17", "departed", "Departed", "都01 at 8:17", "Arrive 8:44"],
  ["8:18", "underWay", "Get off at Roppongi Sta.", "Due there 8:26", "Arrive 8:44"],
  ["8:26", "underWay", "Oedo Line at 8:31", "Board at Roppongi", "Arrive 8:44"],
  ["8:31", "underWay", "Get off at Tsukijishijo", "Due there 8:41", "Arrive 8:44"],
  ["8:41", "underWay", "Walk the rest of the way", "Arrive 8:44"],
])("at %s it is %s: %s", (time, phase, title, ...details) => {
  expect(tripPhase(tripAt(at(time)))).toBe(phase);
  expect(tripHeadline(tripAt(at(time)))).toEqual({ title, details });
});

test("the night before, it says tomorrow", () => {
  expect(tripHeadline(tripAt(at("23:00", "2026-12-02"))).title).toBe("Set off at 8:09 tomorrow");
});

test("a late bus shows its expected time, with the same leave-by", () => {
  const { details } = tripHeadline(tripAt(at("8:00"), { rides: [running(BUS, 1)] }));
  expect(details).toEqual(["Leave by 8:12", "都01 expected 8:18"]);
});

test("past leave-by, a delay is not offered as time in hand", () => {
  const { details } = tripHeadline(tripAt(at("8:13"), { rides: [running(BUS, 4)] }));
  expect(details).toEqual(["都01 expected 8:21", "It may come sooner"]);
});

test.each(["8:00", "8:12", "8:17", "8:30"])("a cancelled bus is still cancelled at %s", (time) => {
  expect(tripHeadline(tripAt(at(time), { rides: [lost(BUS)] }))).toEqual({
    title: "都01 is cancelled",
    details: ["The 8:17 from Aoyama Gakuin won’t run."],
  });
});

test("on the way, it promises no arrival by a train that is cancelled", () => {
  expect(tripHeadline(tripAt(at("8:27"), { rides: [lost(TRAIN)] }))).toEqual({
    title: "Oedo Line is cancelled",
    details: ["The 8:31 from Roppongi won’t run."],
  });
});

test("is spoken with whole words, and in Japanese by the reading", () => {
  expect(tripHeadline(tripAt(at("8:08")), "spoken").title).toBe("Set off in 1 minute");
  expect(tripHeadline(tripAt(at("8:20"), { language: "ja" }), "spoken").title).toBe(
    "ろっぽんぎえきまえで下車",
  );
});
