import { expect, test } from "vitest";
import { rideFare } from "../rideFare";
import { editionOf } from "./editionText";

const RULES = "fare_id,route_id,origin_id,destination_id,contains_id";
const priced = (...prices) =>
  prices.map((price) => ({ fare_id: price, price, currency_type: "JPY" }));
const _ = undefined;

/** For lines 1 and 2, of two operators: the fares from A to B, B to C and A to C. */
async function faresOf(attributes, ...rules) {
  const edition = await editionOf({
    stops: {
      A: { zone_id: "a" },
      B: { zone_id: "b" },
      C: { parent_station: "S" },
      S: { zone_id: "c", location_type: 1 },
    },
    lines: { 1: { agency_id: "x" }, 2: { agency_id: "y" } },
    trips: ["1: A 08:00, B 08:10, C 08:20", "2: A 08:00, B 08:10, C 08:20"],
    files: {
      "agency.txt": "agency_id,agency_name\nx,北バス\ny,南バス",
      "fare_attributes.txt": attributes,
      "fare_rules.txt": [RULES, ...rules].join("\n"),
    },
  });
  const rides = ["01", "12", "02"];
  return edition.patterns.flatMap((pattern) =>
    rides.map(([board, alight]) => rideFare(edition, pattern, +board, +alight)),
  );
}

test.each([
  ["no fares", undefined, [], [_, _, _, _, _, _]],
  ["one fare and no rules", priced(210), [], [210, 210, 210, 210, 210, 210]],
  ["two fares and no rules", priced(210, 110), [], [_, _, _, _, _, _]],
  ["a free bus", priced(0), ["0,1"], [0, 0, 0, _, _, _]],
  ["a fare for each route", priced(100, 200), ["100,1", "200,2"], [100, 100, 100, 200, 200, 200]],
  [
    "a fare for each pair, one way",
    priced(150, 300),
    ["150,,a,b", "300,,a,c", "150,,c,b"],
    [150, _, 300, 150, _, 300],
  ],
  [
    "a fare from a zone, and one to a zone",
    priced(100, 200),
    ["100,1,a", "200,2,,c"],
    [100, _, 100, _, 200, 200],
  ],
  [
    "an exception to a route's fare",
    priced(200, 300),
    ["200,1", "300,1,a,c"],
    [200, 200, 300, _, _, _],
  ],
  [
    "two prices for one ride",
    priced(200, 300),
    ["200,1,a,b", "300,1,a,b", "200,1,b,c", "200,1,b,c"],
    [_, 200, _, _, _, _],
  ],
  [
    "a route's fare at odds with a pair's",
    priced(200, 500),
    ["500,1", "200,,a,b"],
    [_, 500, 500, 200, _, _],
  ],
  [
    "exactly the zones passed",
    priced(100, 250),
    ["100,,,,a", "100,,,,b", "250,,,,a", "250,,,,b", "250,,,,c"],
    [100, _, 250, 100, _, 250],
  ],
  [
    "an operator's own fare",
    [{ fare_id: "f", price: 180, agency_id: "y" }],
    [],
    [_, _, _, 180, 180, 180],
  ],
  [
    "an operator's own rule",
    [{ fare_id: "f", price: 180, agency_id: "x" }],
    ["f,,a,b"],
    [180, _, _, _, _, _],
  ],
  ["another currency", [{ fare_id: "f", price: 2, currency_type: "USD" }], [], [_, _, _, _, _, _]],
  [
    "an exception whose fare is missing",
    priced(200),
    ["200,1", "lost,1,a,c"],
    [200, 200, _, _, _, _],
  ],
  ["a price that is no price", priced(200, -1), ["200,1", "-1,2"], [200, 200, 200, _, _, _]],
  ["a fare that no rule names", priced(200, 100), ["200,1"], [200, 200, 200, _, _, _]],
])("%s", async (_name, attributes, rules, expected) => {
  expect(await faresOf(attributes, ...rules)).toEqual(expected);
});
