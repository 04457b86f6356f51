import { describe, expect, test } from "vitest";
import { along, poleAt, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";

const townOf = useSketchedTowns();
const stops = along({ A: 0, B: 5000, C: 20_000 });

test("a walk all the way is mentioned if it takes 20 minutes or less", async () => {
  const town = await townOf({ stops: along({ A: 0, B: 1500 }), trips: ["1: A 08:10, B 08:15"] });
  expect(town.search(0, 1600, "08:00")).toMatchObject({ walk: { minutes: 20 }, options: [{}] });
  expect(town.search(0, 1601, "08:00").walk).toBeUndefined();
});

describe("nearby stops", () => {
  const many = Array.from({ length: 17 }, (_, index) => `S${index + 1}`);
  const crowd = along({
    ...Object.fromEntries(many.map((id, index) => [id, 10 * (index + 1)])),
    Y: -9000,
    Z: 9000,
  });

  test("are 15 named stops, and a useless one never displaces a useful one", async () => {
    const town = await townOf({
      stops: { ...crowd, bay: poleAt(15, { stop_name: "S1" }) },
      trips: [...[...many, "bay"].map((id) => `1: ${id} 08:20, Y 08:40`), "2: S17 08:20, Z 08:40"],
    });
    const reply = town.search(0, 9000, "08:00");
    expect(reply.stops.map(({ name }) => name)).toEqual(["S17", ...many.slice(0, 14)]);
    expect(reply.stops[0]).toMatchObject({
      id: "feed-0:S17",
      operatorId: "operator",
      distanceM: 170,
    });
  });

  test("are the only ones that options board at", async () => {
    const town = await townOf({ stops: crowd, trips: many.map((id) => `1: ${id} 08:20, Z 08:40`) });
    const boarded = town
      .search(0, 9000, "08:00")
      .options.map((option) => ridesOf(option)[0].fromName);
    expect(boarded.sort()).toEqual(many.slice(0, 15).sort());
  });
});

test("a ride is named in the rider's language, with its bay, its stops and what to mind", async () => {
  const town = await townOf({
    stops: { 港: poleAt(0, { platform_code: "2" }), ...along({ 坂: 2000, 丘: 5000 }) },
    trips: ["1 trip_headsign=丘: 港 08:10 pickup_type=3, 坂, 丘 08:20"],
    files: {
      "translations.txt": [
        {
          table_name: "stops",
          field_name: "stop_name",
          language: "en",
          translation: "Harbour",
          field_value: "港",
        },
      ],
    },
  });
  expect(ridesOf(town.search(0, 5000, "08:00", { language: "vi" }).options[0])[0]).toMatchObject({
    fromName: "Harbour",
    from: { bay: "2", names: { ja: "港", en: "Harbour" } },
    toName: "丘",
    stopCount: 2,
    stopBefore: { ja: "坂" },
    signalDriver: true,
  });
  expect(ridesOf(town.search(0, 2000, "08:00").options[0])[0].estimatedTimes).toBe(true);
});

const fare = (fare_id, price) => ({
  fare_id,
  price,
  currency_type: "JPY",
  payment_method: 0,
  transfers: 0,
});

test("the total fare is given only when every ride's is known", async () => {
  const town = await townOf({
    stops: { ...stops, ...along({ D: 30_000 }) },
    trips: ["1: A 08:10, B 08:20", "2: B 08:30, C 08:50", "3: B 08:30, D 08:50"],
    files: {
      "fare_attributes.txt": [fare("one", 210), fare("two", 380)],
      "fare_rules.txt": [
        { fare_id: "one", route_id: "1" },
        { fare_id: "two", route_id: "2" },
      ],
    },
  });
  expect(town.search(0, 20_000, "08:00").options[0].fareYen).toBe(590);
  const [partlyKnown] = town.search(0, 30_000, "08:00").options;
  expect([partlyKnown.fareYen, ...ridesOf(partlyKnown).map(({ fareYen }) => fareYen)]).toEqual([
    undefined,
    210,
    undefined,
  ]);
});

test("a change between one railway's trains has no total, since it is priced as one ride", async () => {
  const sketch = (price, trips) => ({
    stops: { ...stops, ...along({ D: 30_000 }) },
    lines: { R: { route_type: 1 }, S: { route_type: 1 } },
    trips,
    files: { "fare_attributes.txt": [fare("flat", price)] },
  });
  const bus = sketch(210, ["1: A 08:10, B 08:20"]);
  const [first, second] = ["R: B 08:30, C 08:50", "S: C 09:00, D 09:10"];
  const faresIn = ({ search }) => {
    const [option] = search(0, 30_000, "08:00").options;
    return [...ridesOf(option), option].map(({ fareYen }) => fareYen);
  };
  expect(faresIn(await townOf(bus, sketch(180, [first, second])))).toEqual([
    210,
    180,
    180,
    undefined,
  ]);
  expect(faresIn(await townOf(bus, sketch(180, [first]), sketch(150, [second])))).toEqual([
    210, 180, 150, 540,
  ]);
});
