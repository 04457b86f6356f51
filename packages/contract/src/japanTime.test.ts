import fc from "fast-check";
import { expect, test } from "vitest";
import { formatDay, formatInstant, japanClock, japanDay, parseDay, startOfDay } from "./japanTime";

test("times and dates are those of the Asia/Tokyo zone", () => {
  const tokyo = new Intl.DateTimeFormat("sv-SE", {
    timeZone: "Asia/Tokyo",
    dateStyle: "short",
    timeStyle: "medium",
  });
  const agrees = fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (instant) => {
    const [date, time] = tokyo.format(instant).split(" ");
    expect(formatInstant(instant)).toBe(`${date}T${time}+09:00`);
    expect(formatDay(japanDay(instant))).toBe(date);
    expect(japanClock(instant).format("HH:mm:ss")).toBe(time);
  });
  fc.assert(agrees, { seed: 9, numRuns: 300 });
});

test("a day starts at midnight in Japan", () => {
  const midnight = Date.parse("2026-12-02T15:00:00Z");
  expect(startOfDay(parseDay("2026-12-03"))).toBe(midnight);
  expect(formatDay(japanDay(midnight - 1))).toBe("2026-12-02");
});
