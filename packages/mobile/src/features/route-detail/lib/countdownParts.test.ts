import { expect, test } from "vitest";
import { countdownParts } from "./countdownParts";

test.each([
  [-5000, "0 minute 0 second"],
  [522_999, "8 minute 42 second"],
  [523_000, "8 minute 42 second"],
  [3_599_999, "59 minute 59 second"],
  [3_600_500, "1 hour 0 minute"],
  [86_399_000, "23 hour 59 minute"],
  [183_600_500, "2 day 3 hour"],
])("%i ms is %s", (ms, expected) => {
  const parts = countdownParts(ms).map(({ value, unit }) => `${value} ${unit}`);
  expect(parts.join(" ")).toBe(expected);
});
