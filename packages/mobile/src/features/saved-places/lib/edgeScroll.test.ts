import { expect, it } from "vitest";
import { scrollStep } from "./edgeScroll";

it.each([
  [400, 590, 0],
  [400, 700, 8],
  [400, 800, 16],
  [400, 100, -8],
  [120, 130, 0],
  [750, 700, 0],
  [750, 800, 4],
])("a drag from %i that has reached %i of 800 scrolls by %i", (startY, fingerY, expected) => {
  expect(scrollStep(startY, fingerY, 800)).toBe(expected);
});
