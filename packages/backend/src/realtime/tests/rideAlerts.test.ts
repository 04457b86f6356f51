import { alertSchema, parseDay } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { decodeLiveMessage } from "../liveMessage";
import { rideAlerts } from "../rideAlerts";
import { at, encodeMessage, loadedEdition } from "./liveFixture";

const { edition } = await loadedEdition({
  stops: { terminal: { location_type: 1 }, B: { parent_station: "terminal" } },
  trips: ["1 direction_id=1: A 07:55-08:00, B 08:10, C 08:20, D 08:30"],
});
const RIDE = {
  edition,
  pattern: edition.patterns[0],
  trip: 0,
  serviceDay: parseDay("2026-06-18"),
  board: 1,
  alight: 3,
  depart: at("08:10"),
  arrive: at("08:30"),
};

const translated = (texts) => ({
  translation: Object.entries(texts).map(([language, text]) => ({
    text,
    language: language || undefined,
  })),
});

function alertsOn(...alerts) {
  const plain = { informedEntity: [{ routeId: "1" }], headerText: translated({ "": "迂回" }) };
  const bytes = encodeMessage(
    at("08:00"),
    alerts.map((alert) => ({ alert: { ...plain, ...alert } })),
  );
  return rideAlerts(decodeLiveMessage(bytes).alerts)(RIDE).map((alert) => alertSchema.parse(alert));
}

test.each([
  [{ agencyId: "operator" }, true],
  [{ agencyId: "other" }, false],
  [{ routeType: 3 }, true],
  [{ routeType: 0 }, false],
  [{ routeId: "1", directionId: 1 }, true],
  [{ routeId: "1", directionId: 0 }, false],
  [{ stopId: "B" }, true],
  [{ stopId: "D" }, true],
  [{ stopId: "terminal" }, true],
  [{ stopId: "C" }, false],
  [{ stopId: "B", routeId: "2" }, false],
  [{ stopId: "", agencyId: "", routeId: "1", trip: { tripId: "" } }, true],
  [{ trip: { tripId: "t1", startDate: "20260618", startTime: "08:00:00" } }, true],
  [{ trip: { tripId: "t1", startDate: "20260619" } }, false],
  [{ trip: { tripId: "t1", startTime: "07:55:00" } }, true],
  [{ trip: { tripId: "t1", startTime: "08:05:00" } }, false],
  [{ trip: { tripId: "t2" } }, false],
  [{}, false],
])("an alert for %j concerns a ride from B to D: %s", (selector, shown) => {
  expect(alertsOn({ informedEntity: [{ routeId: "other" }, selector] }).length > 0).toBe(shown);
});

test.each([
  [[{ start: "08:30" }], true],
  [[{ start: "08:31" }], false],
  [[{ end: "08:11" }], true],
  [[{ end: "08:10" }], false],
  [[{ end: "07:00" }, { start: "08:15", end: "08:20" }], true],
])("an alert active in %j concerns a ride from 08:10 to 08:30: %s", (periods, shown) => {
  const seconds = (time) => time && at(time) / 1000;
  const activePeriod = periods.map(({ start, end }) => ({
    start: seconds(start),
    end: seconds(end),
  }));
  expect(alertsOn({ activePeriod }).length > 0).toBe(shown);
});

test("each language gets its own translation", () => {
  const headerText = translated({
    "ja-Hrkt": "うかい",
    "zh-CN": "绕行",
    "EN-us": "Detour",
    ja: "迂回",
    vi: "Đi vòng",
  });
  const alert = {
    headerText,
    descriptionText: translated({ en: "Festival", "": "祭礼のため" }),
    url: translated({ "": "https://bus.example/news" }),
  };
  expect(alertsOn(alert)).toEqual([
    {
      title: { ja: "迂回", en: "Detour", vi: "Đi vòng" },
      body: { ja: "祭礼のため", en: "Festival" },
      url: "https://bus.example/news",
    },
  ]);
});

test("a description stands in for a missing header, and a link must be to the web", () => {
  const headerText = translated({ ja: " " });
  const alert = {
    headerText,
    descriptionText: translated({ ja: "運休" }),
    url: translated({ ja: "javascript:alert(1)" }),
  };
  expect(alertsOn(alert, { headerText })).toEqual([{ title: { ja: "運休" } }]);
});

test("the most severe come first, each wording once, and their size is bounded", () => {
  const alert = (text, severityLevel) => ({ headerText: translated({ ja: text }), severityLevel });
  const notices = Array.from({ length: 20 }, (_, index) => alert(`${index}`.repeat(5000), 2));
  const titles = alertsOn(...notices, alert("遅れ"), alert("運休", 4), alert("運休", 4)).map(
    ({ title }) => title.ja,
  );
  expect(titles.slice(0, 3)).toEqual(["運休", "遅れ", `${"0".repeat(2000)}…`]);
  expect(titles).toHaveLength(10);
});
