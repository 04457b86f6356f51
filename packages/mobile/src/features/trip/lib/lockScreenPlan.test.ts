import { readFileSync } from "node:fs";
import { beforeEach, expect, test } from "vitest";
import { clockStore } from "@/store/clockStore";
import { lost, running } from "../../../../test/rideStatuses";
import { at, byBusAndTrain, POLES } from "../../../../test/routeOptions";
import { BUS, tripAt } from "../../../../test/trips";
import { lockScreenPlan } from "./lockScreenPlan";

function planAt(time: string, scene?: Parameters<typeof tripAt>[1]) {
  return lockScreenPlan(tripAt(at(time), scene), true);
}

beforeEach(() => clockStore.setState({ offsetMs: 0 }));

test("holds the line, stop, three times and stages, and an alert in words that can't go stale", () => {
  const summary =
    "Set off at 8:09, and leave by 8:12 at the latest. 都01 is scheduled to leave Aoyama Gakuin at 8:17.";
  expect(planAt("8:00")).toEqual({
    card: {
      line: "都01",
      stop: "Aoyama Gakuin",
      summary,
      spoken: summary,
      countdown: {
        setOff: "Set off 8:09",
        leaveBy: { label: "Leave by", clock: "8:12", at: at("8:12") },
        departs: { label: "Bus scheduled", clock: "8:17", at: at("8:17") },
        stages: [
          { label: "Wait", from: at("8:00"), to: at("8:12") },
          { label: "Leave now", from: at("8:12"), to: at("8:17") },
          { label: "Departed", from: at("8:17"), to: at("8:18") },
        ],
        timerLabel: "Bus leaves in",
      },
      removeAt: at("8:18"),
      channelName: "Tracked trip",
    },
    alert: {
      at: at("8:09"),
      removeAt: at("8:18"),
      title: "Set off at 8:09",
      body: "Leave by 8:12 at the latest. 都01 is scheduled to leave Aoyama Gakuin at 8:17.",
      channelName: "Set-off alert",
    },
  });
});

test("needs no change until the bus leaves, and is empty 60 s later", () => {
  expect(planAt("8:16:59")).toEqual(planAt("8:00"));
  expect(planAt("8:17")).toMatchObject({ card: { notice: "Departed" }, alert: undefined });
  expect(planAt("8:18")).toEqual({});
});

test("has no alert for a rider who has turned it off", () => {
  expect(lockScreenPlan(tripAt(at("8:00")), false).alert).toBeUndefined();
});

test("on a phone that is five minutes slow, moves the timers and not the words", () => {
  clockStore.setState({ offsetMs: 300_000 });
  expect(planAt("8:00")).toMatchObject({
    card: { countdown: { leaveBy: { clock: "8:12", at: at("8:07") } }, removeAt: at("8:13") },
    alert: { at: at("8:04"), title: "Set off at 8:09" },
  });
});

test("keeps to Japan time in another zone, and says so", () => {
  expect(planAt("8:00", { isOnJapanTime: false }).card?.countdown).toMatchObject({
    setOff: "Set off 8:09 JST",
    departs: { clock: "8:17", at: at("8:17") },
  });
});

test("gives a date for another day, since “tomorrow” would be false after midnight", () => {
  const option = byBusAndTrain(at("0:20", "2026-12-04"));
  expect(planAt("23:50", { option }).card?.countdown?.setOff).toBe("Set off 0:12 Fri 4 Dec");
});

test("follows a late bus to its live departure, and flags the change that it puts at risk", () => {
  expect(planAt("8:00", { rides: [running(BUS, 4)] })).toMatchObject({
    card: {
      notice: "You may miss your change",
      countdown: { leaveBy: { clock: "8:12" }, departs: { label: "Bus expected", clock: "8:21" } },
      removeAt: at("8:22"),
    },
    alert: { at: at("8:09") },
  });
});

test("neither counts down to a cancelled bus nor sends the rider out for it", () => {
  expect(planAt("8:00", { rides: [lost(BUS)] })).toMatchObject({
    card: {
      summary: "都01 is cancelled. The 8:17 from Aoyama Gakuin won’t run.",
      countdown: undefined,
    },
    alert: undefined,
  });
});

test("in Japanese, names the bay and is spoken by the reading", () => {
  const option = byBusAndTrain(at("8:17"), { from: { ...POLES.aoyama, bay: "51" } });
  expect(planAt("8:00", { option, language: "ja" }).card).toMatchObject({
    stop: "青山学院前、51番のりば",
    spoken: expect.stringContaining("あおやまがくいんまえ、51番のりばを8:17に発車"),
  });
});

function swiftSource(folder: string) {
  return readFileSync(`${import.meta.dirname}/../../../../${folder}/TripAttributes.swift`, "utf8");
}

/** Where Swift's JSONDecoder would refuse a value for one of the file's types. */
function undecodable(source: string, type: string, value: unknown, path: string): string[] {
  if (type.endsWith("?")) {
    return value === undefined ? [] : undecodable(source, type.slice(0, -1), value, path);
  }
  if (type === "String" || type === "Date") {
    return typeof value === (type === "Date" ? "number" : "string") ? [] : [path];
  }
  if (type.startsWith("[") && Array.isArray(value)) {
    return value.flatMap((item) => undecodable(source, type.slice(1, -1), item, path));
  }
  const fields = source.split(`struct ${type}:`)[1]?.split("}")[0];
  if (!fields || !value) return [path];
  return [...fields.matchAll(/let (\w+): (\S+)/g)].flatMap(([, name, fieldType]) =>
    undecodable(source, fieldType, Reflect.get(Object(value), name), `${path}.${name}`),
  );
}

test("the Swift module and the widget declare the same card, and it is this one", () => {
  const source = swiftSource("modules/trip-activity/ios");
  expect(swiftSource("targets/trip-widget")).toBe(source);

  for (const rides of [[running(BUS, 4)], [lost(BUS)], []]) {
    expect(undecodable(source, "TripCard", planAt("8:00", { rides }).card, "card")).toEqual([]);
  }
  const renamed = { ...planAt("8:00").card, stop: undefined };
  expect(undecodable(source, "TripCard", renamed, "card")).toEqual(["card.stop"]);
});
