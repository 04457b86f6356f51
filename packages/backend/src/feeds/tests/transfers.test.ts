import { expect, test } from "vitest";
import { editionOf } from "./editionText";

async function rulesOf(...rows) {
  const { changeRules, poles, lines } = await editionOf({
    stops: { S: { location_type: 1 }, S1: { parent_station: "S" }, S2: { parent_station: "S" } },
    lines: { idle: {} },
    trips: ["in: A 08:00, S1 08:10", "out: S2 08:20, B 08:30"],
    files: { "transfers.txt": rows },
  });
  return changeRules.map((rule) => {
    const from = [poles[rule.from].id, lines[rule.fromLine]?.id, rule.fromTripId];
    const to = [poles[rule.to].id, lines[rule.toLine]?.id, rule.toTripId];
    return [...from, "→", ...to, rule.forbidden ? "never" : `${rule.minSeconds} s`]
      .filter(Boolean)
      .join(" ");
  });
}

const change = (from_stop_id, to_stop_id, transfer_type, more = {}) => ({
  from_stop_id,
  to_stop_id,
  transfer_type,
  ...more,
});

test("a row lengthens or forbids a change, one way", async () => {
  const rules = await rulesOf(
    change("S1", "S2", 2, { min_transfer_time: 600 }),
    change("S2", "S1", 3),
  );
  expect(rules).toEqual(["S1 → S2 600 s", "S2 → S1 never"]);
});

test("a station stands for each of its poles, unless they have a row of their own", async () => {
  const rules = await rulesOf(
    change("S1", "S2", 1),
    change("S", "S", 2, { min_transfer_time: 300 }),
  );
  expect(rules).toEqual(["S1 → S1 300 s", "S1 → S2 0 s", "S2 → S1 300 s", "S2 → S2 300 s"]);
});

test("a row for some lines or trips stays with those", async () => {
  const rules = await rulesOf(
    change("S1", "S2", 3, { from_route_id: "in", to_trip_id: "t2" }),
    change("S1", "S2", 3, { from_route_id: "idle" }),
    change("S1", "S2", 3, { from_trip_id: "unknown" }),
  );
  expect(rules).toEqual(["S1 in → S2 t2 never"]);
});

test("of two rows for one change, the stricter holds", async () => {
  const rules = await rulesOf(
    change("S1", "S2", 2, { min_transfer_time: 600 }),
    change("S1", "S2", 0),
  );
  expect(rules).toEqual(["S1 → S2 600 s"]);
});
