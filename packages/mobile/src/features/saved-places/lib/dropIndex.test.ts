import { expect, it } from "vitest";
import { dropIndex, makesWay, withinList } from "./dropIndex";

it.each([
  [1, 0, 1],
  [1, 99, 1],
  [1, 101, 2],
  [1, 231, 3],
  [1, 5000, 3],
  [1, -31, 0],
  [0, -5000, 0],
  [3, -241, 1],
])("row %i dragged by %i lands at %i", (from, dragged, expected) => {
  expect(dropIndex([60, 80, 200, 60], from, dragged)).toBe(expected);
});

it("moves aside only the rows that were passed", () => {
  expect([0, 1, 2, 3].map((index) => makesWay(index, 0, 2))).toEqual([0, -1, -1, 0]);
  expect([0, 1, 2, 3].map((index) => makesWay(index, 3, 1))).toEqual([0, 1, 1, 0]);
});

it("stops a dragged row at either end of the list", () => {
  const drags = [-5000, 99, 5000].map((dragged) => withinList([60, 80, 200, 60], 1, dragged));
  expect(drags).toEqual([-60, 99, 260]);
});
