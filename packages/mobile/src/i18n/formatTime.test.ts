import { expect, it } from "vitest";
import { clockTime, dayAndTime } from "./formatTime";

const LATE_THURSDAY = Date.parse("2026-12-03T23:50:00+09:00");

it("shows Japan's time whatever the offset, and never rounds a departure up", () => {
  expect(clockTime("2026-12-02T23:05:59Z")).toBe("8:05");
});

it.each([
  ["2026-12-03T23:59:00+09:00", "en", "23:59"],
  ["2026-12-04T00:10:00+09:00", "en", "0:10 tomorrow"],
  ["2026-12-04T00:10:00+09:00", "ja", "明日 0:10"],
  ["2026-12-02T23:00:00+09:00", "vi", "23:00 hôm qua"],
  ["2026-12-07T06:32:00+09:00", "en", "6:32 Mon 7 Dec"],
  ["2026-12-07T06:32:00+09:00", "ja", "12月7日（月） 6:32"],
  ["2026-12-07T06:32:00+09:00", "vi", "6:32 Thứ Hai, 7/12"],
] as const)("writes %s in %s as %s", (time, language, expected) => {
  expect(dayAndTime(time, LATE_THURSDAY, language)).toBe(expected);
});
