import { describe, expect, test } from "vitest";
import { along, inBrief, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";
import { indexStations } from "../../timetable/stationIndex";

const townOf = useSketchedTowns();
const stops = along({ A: 0, B: 5000, C: 20_000 });

function stationsAt(places) {
  return indexStations(
    Object.entries(along(places)).map(([ja, [lat, lon]]) => ({
      id: ja,
      names: { ja },
      lat,
      lon,
      lineCount: 1,
    })),
  );
}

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

  test("names the nearest stop's operator when several timetables ran out together", async () => {
    const runs = ["20250401", "20260331"];
    const town = await townOf(
      ...[300, 0, 600].map((A) => ({
        runs,
        stops: along({ A, B: 9000 + A }),
        trips: [`${A}: A 08:10, B 08:${20 + A / 100}`],
      })),
    );
    expect(town.search(0, 9000, "08:00").timetable.operatorNames.ja).toBe("第2交通");
  });

  test("mentions a timetable that has run out beside one that is running", async () => {
    const town = await townOf(
      { stops, trips: ["1: A 08:10, C 08:50"] },
      { stops, runs: ["20260401", "20260531"], trips: ["2: A 08:10, B 08:20"] },
    );
    expect(town.search(0, 5000, "08:00")).toMatchObject({
      coverage: "ok",
      reason: "no_connection",
      timetable: { operatorNames: { ja: "第2交通" }, endedOn: "2026-05-31" },
    });
  });

  test("takes a stop that the new edition lacks as closed, not as out of date", async () => {
    const town = await townOf(
      {
        feedId: "town",
        stops,
        runs: ["20250401", "20260331"],
        trips: ["1: A 08:10, B 08:20, C 08:50"],
      },
      { feedId: "town", stops, runs: ["20260401", "20270331"], trips: ["1: B 08:20, C 08:50"] },
    );
    expect(town.search(0, 20_000, "08:00")).toMatchObject({ reason: "no_stops", stops: [] });
    expect(town.search(5000, 20_000, "09:00").timetable).toBeUndefined();
    expect(town.ways(0, 20_000, "2026-03-31 08:00")).toEqual(["1 A 08:10 C 08:50"]);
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

  test.each([
    ["the next bus", "08:00", {}],
    ["an earlier bus", undefined, { arriveBy: "18:00" }],
  ])("gives %s just as a search from its set-off time lists it", async (_, time, more) => {
    const town = await townOf({
      stops: { ...stops, ...along({ Short: 4600 }) },
      trips: ["1: A 11:00, Short 11:19, B 11:20", "2: B 12:00, C 12:30"],
    });
    const { nextOption } = town.search(0, 20_000, time, more);
    expect(inBrief(nextOption)).toBe("1 A 11:00 B 11:20, 2 B 12:00 C 12:30");
    expect(town.search(0, 20_000, "10:57").options).toMatchObject([{ id: nextOption.id }]);
  });

  test("gives no next bus that takes over four hours from its set-off time", async () => {
    const town = await townOf({ stops, trips: ["1: A 11:00, C 14:58", "1: A 12:00, C 15:57"] });
    expect(inBrief(town.search(0, 20_000, "08:00").nextOption)).toBe("1 A 12:00 C 15:57");
    expect(town.ways(0, 20_000, "11:57")).toEqual(["1 A 12:00 C 15:57"]);
  });

  test("gives the next ordinary bus beside one that must be booked", async () => {
    const town = await townOf({
      stops,
      trips: ["1: A 08:30 pickup_type=2, B 08:50", "2: A 10:00, B 10:20"],
    });
    const { reason, nextOption } = town.search(0, 5000, "08:00");
    expect([reason, inBrief(nextOption)]).toEqual(["booking_required", "2 A 10:00 B 10:20"]);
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

  test("gives the morning's first bus when only a night bus to the station leaves", async () => {
    const town = await townOf({ stops, trips: ["1: A 24:30, B 24:40", "2: A 06:00, C 06:40"] });
    town.timetable.stations = stationsAt({ 北駅: 5100, 遠駅: 20_000 });
    const { reason, nextOption, stations } = town.search(0, 20_000, "00:10");
    expect([reason, inBrief(nextOption), stations]).toEqual([
      "no_connection",
      "2 A 06:00 C 06:40",
      undefined,
    ]);
  });

  test("gives another day's bus when today has none and no station would help", async () => {
    const town = await townOf({
      stops,
      trips: ["1: A 17:10, B 17:20", "2 service_id=weekday: A 09:00, C 09:40"],
    });
    expect(town.search(0, 20_000, "2026-06-19 17:00")).toMatchObject({
      reason: "no_connection",
      nextOption: { busDepart: "2026-06-22T09:00:00+09:00" },
    });
  });

  test.each([
    ["no station is nearer to it than the rider", -3000, undefined],
    ["a train would be slower than walking", -6000, undefined],
    ["it lies by the railway", -11_000, ["北駅"]],
  ])("offers a station only if a train would help: %s", async (_, destination, expected) => {
    const town = await townOf({ stops, trips: ["1: A 08:10, B 08:25"] });
    town.timetable.stations = stationsAt({ 北駅: 5100, 南駅: -10_000 });
    expect(town.search(0, destination, "08:00").stations?.map(({ name }) => name)).toEqual(
      expected,
    );
  });

  test("offers the station that the next bus reaches, where buses are days apart", async () => {
    const town = await townOf({ stops, trips: ["1 service_id=weekday: A 08:10, B 08:25"] });
    town.timetable.stations = stationsAt({ 北駅: 5100 });
    expect(town.search(0, 60_000, "2026-06-19 12:00")).toMatchObject({
      reason: "no_departures",
      stations: [{ name: "北駅" }],
    });
    const [bus] = ridesOf(town.search(0, 5100, "2026-06-19 12:00").nextOption);
    expect(bus.depart).toBe("2026-06-22T08:10:00+09:00");
  });

  test("offers the stations that buses reach, the one on the way first", async () => {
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
    town.timetable.stations = stationsAt({ 北駅: 5100, 本線駅: -5100 });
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
