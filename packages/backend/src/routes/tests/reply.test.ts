import { describe, expect, test } from "vitest";
import { along, at, inBrief, poleAt, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";
import { indexStations } from "../../timetable/stationIndex";

const townOf = useSketchedTowns();
const stops = along({ A: 0, B: 5000, C: 20_000 });

describe("an empty list", () => {
  test("says no_stops where only a train calls, and anywhere else on Earth", async () => {
    const town = await townOf({
      stops,
      lines: { R: { route_type: 2 } },
      trips: ["R: A 08:10, B 08:20"],
    });
    const none = { coverage: "none", reason: "no_stops", stops: [] };
    expect(town.search(0, 5000, "08:00")).toMatchObject(none);
    expect(town.search(0, 5000, "08:00", { origin: { lat: 90, lon: -180 } })).toMatchObject(none);
  });

  test("says whose timetable has run out or not begun, and when", async () => {
    const town = await townOf({
      stops,
      runs: ["20260401", "20260531"],
      trips: ["1: A 08:10, B 08:20"],
    });
    expect(town.search(0, 5000, "08:00")).toMatchObject({
      coverage: "none",
      reason: "timetable_expired",
      timetable: { operatorNames: { ja: "第1交通" }, endedOn: "2026-05-31" },
    });
    expect(town.search(0, 5000, "2026-03-20 08:00").timetable.startsOn).toBe("2026-04-01");
  });

  test("after Friday's last bus gives Monday's first", async () => {
    const town = await townOf({ stops, trips: ["1 service_id=weekday: A 06:32, B 06:50"] });
    expect(town.search(0, 5000, "2026-06-19 21:00")).toMatchObject({
      coverage: "ok",
      reason: "no_departures",
      nextOption: { busDepart: "2026-06-22T06:32:00+09:00", isTight: false },
    });
  });

  test("gives the latest bus that makes the next connection", async () => {
    const town = await townOf({
      stops,
      trips: ["1: A 10:50, B 11:00", "1: A 11:40, B 11:50", "2: B 12:00, C 12:30"],
    });
    expect(inBrief(town.search(0, 20_000, "08:00").nextOption)).toBe(
      "1 A 11:40 B 11:50, 2 B 12:00 C 12:30",
    );
  });

  test("gives the phone number for a bus that must be booked", async () => {
    const town = await townOf({
      stops,
      trips: ["1: A 08:30 pickup_type=2, B 08:50", "2: A 08:20, C 08:50"],
    });
    expect(town.search(0, 5000, "08:00")).toMatchObject({
      coverage: "ok",
      reason: "booking_required",
      booking: { phone: "000-000-0000" },
    });
  });

  test("gives a later bus today when those that leave now go elsewhere", async () => {
    const town = await townOf({ stops, trips: ["1: A 08:10, B 08:20", "2: A 15:00, C 15:40"] });
    const reply = town.search(0, 20_000, "08:00");
    expect(reply.reason).toBe("no_connection");
    expect(inBrief(reply.nextOption)).toBe("2 A 15:00 C 15:40");
  });

  test("otherwise gives the stations that they reach, the one on the way first", async () => {
    const town = await townOf({
      stops: { ...stops, ...along({ Y: -5000, 北: 5100, 南: -5100, 遠: 9000 }) },
      lines: { R: { route_type: 2 } },
      trips: ["1: A 08:10, B 08:25", "2: A 08:10, Y 08:20", "R: 南 05:00, 北 05:10, 遠 05:20"],
    });
    const reply = town.search(0, 60_000, "08:00");
    expect(reply.reason).toBe("no_connection");
    expect(reply.stations.map(({ name }) => name)).toEqual(["北駅", "南駅"]);
  });

  test("puts a station with an unpublished line before one whose only line doesn't get there", async () => {
    const town = await townOf({
      stops: { ...stops, ...along({ Y: -5000, 北: 5100, 遠: 9000 }) },
      lines: { R: { route_type: 0 } },
      trips: ["1: A 08:10, B 08:25", "2: A 08:10, Y 08:20", "R: 北 08:40, 遠 08:50"],
    });
    const station = (ja, [lat, lon]) => ({ id: ja, names: { ja }, lat, lon, lineCount: 1 });
    town.timetable.stations = indexStations([
      station("北駅", at(5100)),
      station("本線駅", at(-5100)),
    ]);
    expect(town.search(0, 60_000, "08:00").stations.map(({ name }) => name)).toEqual([
      "本線駅",
      "北駅",
    ]);
  });

  test("says to walk when the destination is within 800 m", async () => {
    const town = await townOf({ stops, trips: ["1: A 08:10, B 08:20"] });
    expect(town.search(0, 800, "08:00")).toMatchObject({
      coverage: "ok",
      reason: "short_walk",
      walk: { distanceM: 800, minutes: 10, alongStreets: false },
    });
    expect(town.search(0, 801, "08:00").reason).toBe("no_connection");
  });
});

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

test("the total fare is given only when every ride's is known", async () => {
  const fare = (fare_id, price) => ({
    fare_id,
    price,
    currency_type: "JPY",
    payment_method: 0,
    transfers: 0,
  });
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
