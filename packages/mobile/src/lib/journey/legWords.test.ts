import { expect, test } from "vitest";
import { at, byBusAndTrain, iso, MARKET, POLES } from "../../../test/routeOptions";
import {
  durationWords,
  headsignWords,
  metreWords,
  rideWords,
  stationWords,
  wholeWalkWords,
} from "./legWords";

const [, bus, , train] = byBusAndTrain(at("8:17")).legs;

test.each([
  ["新橋駅前", "新橋駅前ゆき"],
  ["肥後銀行", "肥後銀行ゆき"],
  ["六合駅行き", "六合駅行き"],
  ["富山駅方面", "富山駅方面"],
  ["市内循環（右回り）", "市内循環（右回り）"],
  ["三国駅（丸岡駅 経由）", "三国駅（丸岡駅 経由）"],
])("the headsign %s reads %s", (ja, expected) => {
  expect(headsignWords({ ja }, "ja")?.text).toBe(expected);
});

test("an English headsign that says For doesn't say it twice", () => {
  const names = { ja: "富山駅方面", en: "For Toyama Sta." };
  expect(headsignWords(names, "en")?.text).toBe("for Toyama Sta.");
  expect(headsignWords(names, "vi")?.text).toBe("hướng Toyama Sta.");
});

test("a bus has a bay and a train a platform", () => {
  const bay = (leg: typeof bus, bay: string, language: "ja" | "en") =>
    rideWords({ ...leg, from: { ...POLES.aoyama, bay } }, language).bay;
  expect([bay(bus, "51", "ja"), bay(bus, "A", "ja"), bay(train, "2", "ja")]).toEqual([
    "51番のりば",
    "Aのりば",
    "2番線",
  ]);
  expect([bay(bus, "A", "en"), bay(train, "2", "en")]).toEqual(["Bay A", "Platform 2"]);
});

test("a ride with no line name is called a bus", () => {
  const { line } = rideWords({ ...bus, lineName: undefined, lineNames: undefined }, "en");
  expect(line.text).toBe("Bus");
});

test("live times say late, early or on time, and scheduled ones nothing", () => {
  const spoken = (depart: string) => {
    const live = { depart: iso(depart), scheduledDepart: bus.depart, scheduledArrive: bus.arrive };
    return rideWords({ ...bus, live }, "en").live?.spoken;
  };
  expect(["8:20", "8:17", "8:16"].map(spoken)).toEqual([
    "Live · 3 minutes late",
    "Live · on time",
    "Live · 1 minute early",
  ]);
  expect(rideWords(bus, "en").live).toBeUndefined();
});

test("an estimated distance claims no precision, and a long way is told in hours", () => {
  expect([metreWords(243, "ja"), metreWords(243, "ja", true)]).toEqual(["243m", "約250m"]);
  expect([durationWords(59, "ja"), durationWords(124, "ja")]).toEqual(["59分", "2時間4分"]);
  expect(durationWords(60, "ja")).toBe("1時間");
  const walk = { distanceM: 116, minutes: 2, alongStreets: false };
  expect(wholeWalkWords(walk, "ja")).toContain("約2分（120m）");
});

test("a station is called a station once", () => {
  const called = (ja: string, en: string) =>
    (["ja", "en", "vi"] as const).map(
      (language) => stationWords({ ...MARKET, names: { ja, en } }, language).text,
    );
  expect(called("熊本", "Kumamoto")).toEqual(["熊本駅", "Kumamoto Station", "Ga Kumamoto"]);
  expect(called("体育館前", "Taiikukan Station(Gym)")[1]).toBe("Taiikukan Station(Gym)");
  expect(called("富山駅", "Toyama Sta.")).toEqual(["富山駅", "Toyama Sta.", "Toyama Sta."]);
});
