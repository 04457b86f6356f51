import { parseDay } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { feedNotes } from "../feedNotes";

const TODAY = parseDay("2026-03-17");
const LICENSED = { credit: { licence: { name: "CC0 1.0" } } };

function editionsOf(...periods) {
  return periods.map((period, id) => {
    const [firstDay, lastDay] = period.split("..").map((date) => parseDay(`2026-${date}`));
    return { id, firstDay, lastDay };
  });
}

test.each([
  [["01-01..04-01"], []],
  [["01-01..03-31"], ["runs out in 14 days"]],
  [["01-01..03-17"], ["runs out today"]],
  [["01-01..03-16"], ["has run out"]],
  [["01-01..03-31", "04-01..12-31"], []],
  [["01-01..03-31", "04-06..12-31"], ["runs out in 14 days, until 2026-04-06"]],
  [["01-01..12-31", "02-01..03-18"], ["runs out tomorrow"]],
  [["04-01..12-31"], ["nothing runs before 2026-04-01"]],
])("on 17 March, editions of %j are flagged %j", (periods, notes) => {
  expect(feedNotes(editionsOf(...periods), LICENSED, TODAY)).toEqual(notes);
});

test("a failed or stopped sync is flagged", () => {
  const source = {
    ...LICENSED,
    problem: "the server answered 404",
    syncedAt: new Date("2026-03-01"),
  };
  expect(feedNotes(editionsOf("01-01..12-31"), source, TODAY)).toEqual([
    "last sync: the server answered 404",
    "not synced since 2026-03-01",
  ]);
});
