import { describe, expect, test } from "vitest";
import {
  along,
  at,
  clock,
  inBrief,
  poleAt,
  ridesOf,
  useSketchedTowns,
} from "../../../test/sketchedTown";

const townOf = useSketchedTowns();
const RAIL = { R: { route_type: 2 } };

describe("the first bus", () => {
  test("is recommended with the margin, tight without it, and dropped if it can't be reached", async () => {
    const town = await townOf({
      stops: along({ A: 400, B: 5000 }),
      trips: ["04", "05", "06", "08", "20"].map((minute) => `1: A 08:${minute}, B 09:${minute}`),
    });
    const rows = town.search(0, 5000, "08:00").options.map((option) => {
      return [clock(option.leaveBy), option.walkToStopMin, option.slackMin, option.isTight];
    });
    expect(rows).toEqual([
      ["08:00", 5, 0, true],
      ["08:01", 5, 1, true],
      ["08:03", 5, 3, false],
      ["08:15", 5, 15, false],
    ]);
  });

  test("has its slack counted in seconds, and rounded down", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000 }),
      trips: ["1: A 08:03:20, B 08:20"],
    });
    expect(town.search(0, 5000, "08:00:20").options[0]).toMatchObject({
      slackMin: 3,
      isTight: false,
    });
    expect(town.search(0, 5000, "08:00:21").options[0]).toMatchObject({
      slackMin: 2,
      isTight: true,
    });
    expect(town.ways(0, 5000, "08:03:20.001")).toEqual([]);
  });

  test("leaves within 90 minutes from within 800 m, and arrives within 4 hours", async () => {
    const town = await townOf({
      stops: along({ A: 800, Far: -801, B: 9000 }),
      trips: [
        "1: A 09:30, B 10:00",
        "2: A 09:31, B 09:50",
        "3: Far 08:30, B 09:00",
        "4: A 08:30, B 12:00",
        "5: A 08:30, B 12:01",
      ],
    });
    expect(town.ways(0, 9000, "08:00")).toEqual(["1 A 09:30 B 10:00", "4 A 08:30 B 12:00"]);
  });

  test("is never a train", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000 }),
      lines: RAIL,
      trips: ["R: A 08:10, B 08:15", "1: A 08:10, B 08:30"],
    });
    expect(town.ways(0, 5000, "08:00")).toEqual(["1 A 08:10 B 08:30"]);
  });

  test("has one row, boarded at the nearest pole where the margin is kept", async () => {
    const town = await townOf({
      stops: along({ A: -300, B: 80, C: 320, D: 5000 }),
      trips: ["1: A 08:01, B 08:03, C 08:07, D 08:30", "1: A 08:31, B 08:33, C 08:37, D 09:00"],
    });
    expect(town.ways(0, 5000, "08:00")).toEqual(["1 C 08:07 D 08:30", "1 B 08:33 D 09:00"]);
  });

  test("is boarded at another pole when the nearest only sets down, or faces the other way", async () => {
    const town = await townOf({
      stops: along({ Off: 10, Back: 20, On: 300, Z: 5000, Y: -5000 }),
      trips: ["1: Y 07:50, Off 08:10 pickup_type=1, On 08:12, Z 08:30", "1: Back 08:05, Y 08:25"],
    });
    expect(town.ways(0, 5000, "08:00")).toEqual(["1 On 08:12 Z 08:30"]);
  });

  test("comes first if it is an express that overtakes a local", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 3000, C: 6000 }),
      trips: ["1: A 08:10, B 08:30, C 08:50", "1: A 08:15, B 08:25, C 08:35"],
    });
    expect(town.ways(0, 6000, "08:00")).toEqual(["1 A 08:15 C 08:35", "1 A 08:10 C 08:50"]);
  });

  test("is not ridden round a loop that it need not be", async () => {
    const town = await townOf({
      stops: {
        out: poleAt(10, { stop_name: "A" }),
        back: poleAt(30, { stop_name: "A" }),
        ...along({ Loop: -3000, Z: 5000 }),
      },
      trips: ["1: Z 07:50, out 08:10, Loop 08:20, back 08:30, Z 08:50"],
    });
    expect(town.ways(0, 5000, "08:00")).toEqual(["1 A 08:30 Z 08:50"]);
    expect(town.ways(0, -3000, "08:00")).toEqual(["1 A 08:10 Loop 08:20"]);
    expect(town.ways(5000, 30, "07:40")).toEqual(["1 Z 07:50 A 08:10"]);
  });

  test("must save walking", async () => {
    const town = await townOf({
      stops: along({ A: -500, B: 500 }),
      trips: ["1: A 08:20, B 08:23"],
    });
    expect(town.ways(0, 1000, "08:00")).toEqual([]);
    expect(town.ways(-10, 1000, "08:00")).toEqual(["1 A 08:20 B 08:23"]);
  });
});

describe("a change", () => {
  test("leads from one operator's bus to another's train, by distance and not by name", async () => {
    const town = await townOf(
      { stops: along({ A: 160, 駅前: 5000 }), trips: ["1: A 08:10, 駅前 08:30"] },
      {
        stops: along({ 中央: 5240, A: 20_000 }),
        lines: RAIL,
        trips: ["R: 中央 08:34, A 08:49", "R: 中央 08:35, A 08:50"],
      },
    );
    const { options } = town.search(0, 20_100, "08:00");
    expect(options).toHaveLength(1);
    expect(options[0]).toMatchObject({ hasTrain: true, arrive: "2026-06-18T08:52:00+09:00" });
    expect(
      options[0].legs.map((leg) => [
        leg.mode,
        clock(leg.depart),
        clock(leg.arrive),
        leg.distanceM ?? leg.operatorName,
      ]),
    ).toEqual([
      ["walk", "08:08", "08:10", 160],
      ["bus", "08:10", "08:30", "第1交通"],
      ["walk", "08:30", "08:33", 240],
      ["train", "08:35", "08:50", "第2交通"],
      ["walk", "08:50", "08:52", 100],
    ]);
    expect(options[0].legs[3].from.lat).toBe(at(5240)[0]);
  });

  test("at one pole takes three minutes and has no walk leg", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000, C: 20_000 }),
      trips: ["1: A 08:10, B 08:30", "2: B 08:32:59, C 08:50", "2: B 08:33, C 08:51"],
    });
    const [option] = town.search(0, 20_000, "08:00").options;
    expect(inBrief(option)).toBe("1 A 08:10 B 08:30, 2 B 08:33 C 08:51");
    expect(option.legs.map(({ mode }) => mode)).toEqual(["walk", "bus", "bus", "walk"]);
  });

  test("is at most 500 m, and there are at most two", async () => {
    const town = await townOf({
      stops: along({
        A: 0,
        B: 5000,
        B2: 5500,
        C: 10_000,
        C2: 10_501,
        D: 15_000,
        E: 20_000,
        F: 30_000,
      }),
      trips: [
        "1: A 08:10, B 08:20",
        "2: B2 08:30, C 08:40",
        "3: C 08:50, D 09:00",
        "4: D 09:10, E 09:20",
        "5: C2 09:00, F 09:20",
      ],
    });
    expect(town.ways(0, 15_000, "08:00")).toHaveLength(1);
    expect(town.ways(0, 20_000, "08:00")).toEqual([]);
    expect(town.ways(0, 30_000, "08:00")).toEqual([]);
  });

  test("to a bus that passes the pole twice is made the second time, unless it is skipped then", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000, Loop: 8000, C: 20_000 }),
      trips: ["1: A 08:10, B 08:20", "2: B 08:25, Loop 08:35, B 08:45, C 09:10"],
    });
    expect(town.ways(0, 20_000, "08:00")).toEqual(["1 A 08:10 B 08:20, 2 B 08:45 C 09:10"]);
    expect(town.withNews({ t2: { skips: [2] } }).ways(0, 20_000, "08:00")).toEqual([
      "1 A 08:10 B 08:20, 2 B 08:25 C 09:10",
    ]);
  });

  test("is listed only from the later of two buses that reach the same train", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000, C: 20_000 }),
      lines: RAIL,
      trips: ["1: A 08:10, B 08:20", "1: A 08:20, B 08:30", "R: B 08:40, C 09:00"],
    });
    expect(town.ways(0, 20_000, "08:00")).toEqual(["1 A 08:20 B 08:30, R B 08:40 C 09:00"]);
  });

  test("is hidden by a direct bus just past the list that arrives as soon", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: -3000, C: 20_000 }),
      trips: ["1: A 09:10, B 09:20", "2: B 09:30, A 09:40, C 10:10"],
    });
    const reply = town.search(0, 20_000, "08:00");
    expect(reply.options).toEqual([]);
    expect(inBrief(reply.nextOption)).toBe("2 A 09:40 C 10:10");
  });

  test("must gain over five minutes, unless it is the earliest recommended arrival", async () => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000, C: 20_000 }),
      trips: ["08", "09"].flatMap((hour) => [
        `1: A ${hour}:10, C ${hour}:50`,
        `2: A ${hour}:12, B ${hour}:20`,
        `3: B ${hour}:25, C ${hour}:46`,
      ]),
    });
    expect(town.ways(0, 20_000, "08:00")).toEqual([
      "2 A 08:12 B 08:20, 3 B 08:25 C 08:46",
      "1 A 08:10 C 08:50",
      "1 A 09:10 C 09:50",
    ]);
  });

  test.each([
    ["lengthened", { transfer_type: 2, min_transfer_time: 600 }, "2 B 08:30 C 08:50"],
    ["never shortened", { transfer_type: 2, min_transfer_time: 30 }, "2 B 08:24 C 08:44"],
    ["forbidden onto one line", { transfer_type: 3, to_route_id: "2" }, "3 B 08:40 C 09:00"],
    ["forbidden onto one trip", { transfer_type: 3, to_trip_id: "t3" }, "2 B 08:30 C 08:50"],
    ["forbidden", { transfer_type: 3 }, undefined],
  ])("is %s by transfers.txt", async (_, rule, onward) => {
    const town = await townOf({
      stops: along({ A: 0, B: 5000, C: 20_000 }),
      trips: [
        "1: A 08:10, B 08:20",
        "2: B 08:21, C 08:41",
        "2: B 08:24, C 08:44",
        "2: B 08:30, C 08:50",
        "3: B 08:40, C 09:00",
      ],
      files: { "transfers.txt": [{ from_stop_id: "B", to_stop_id: "B", ...rule }] },
    });
    expect(town.ways(0, 20_000, "08:00")).toEqual(onward ? [`1 A 08:10 B 08:20, ${onward}`] : []);
  });
});

describe("staying aboard", () => {
  const stops = along({ T: 0, A: 3000, B: 6000 });
  const loop = (hour, columns = "") =>
    `L block_id=x${columns}: T ${hour}:01, A ${hour}:20, B ${hour}:40, T ${hour + 1}:00`;

  test("past a loop's terminus is one leg, and needs no time to change", async () => {
    const town = await townOf({ stops, trips: [loop(10), loop(11)] });
    const { options } = town.search(6000, 3000, "10:00");
    expect(options.map(inBrief)).toEqual(["L B 10:40 A 11:20"]);
    expect(ridesOf(options[0])[0]).toMatchObject({
      staysAboard: true,
      stopCount: 2,
      stopBefore: { ja: "T" },
    });
  });

  test("doesn't list the same bus a lap earlier as well", async () => {
    const town = await townOf({
      stops: { ...stops, ...along({ Z: 12_000 }) },
      trips: [loop(10), "M block_id=x: T 11:01, A 11:20, Z 11:50"],
    });
    expect(town.ways(3000, 12_000, "10:00")).toEqual(["M A 11:20 Z 11:50"]);
  });

  test("happens only on the days when the next trip runs", async () => {
    const town = await townOf({ stops, trips: [loop(10), loop(11, " service_id=weekday")] });
    expect(town.ways(6000, 3000, "2026-06-19 10:00")).toHaveLength(1);
    expect(town.ways(6000, 3000, "2026-06-20 10:00")).toEqual([]);
    expect(town.ways(3000, 6000, "2026-06-20 10:00")).toEqual(["L A 10:20 B 10:40"]);
  });
});

describe("service days", () => {
  const stops = along({ A: 0, B: 5000 });

  test("Friday's 24:20 leaves on Saturday, and Sunday has none for Monday", async () => {
    const town = await townOf({ stops, trips: ["1 service_id=weekday: A 24:20, B 24:40"] });
    expect(town.search(0, 5000, "2026-06-20 00:05").options[0].busDepart).toBe(
      "2026-06-20T00:20:00+09:00",
    );
    expect(town.ways(0, 5000, "2026-06-22 00:05")).toEqual([]);
  });

  test("the old edition's 24:15 and the new one's 00:10 both run on the night between them", async () => {
    const town = await townOf(
      {
        feedId: "town",
        stops: along({ Old: 0, B: 5000 }),
        runs: ["20250401", "20260331"],
        trips: ["1: Old 24:15, B 24:35"],
      },
      { feedId: "town", stops, runs: ["20260401", "20270331"], trips: ["2: A 00:10, B 00:30"] },
    );
    for (const time of ["2026-03-31 23:50", "2026-04-01 00:00"]) {
      const reply = town.search(0, 5000, time);
      expect(reply.options.map(inBrief)).toEqual(["2 A 00:10 B 00:30", "1 Old 00:15 B 00:35"]);
      expect(reply.stops.map(({ name }) => name)).toEqual(["Old", "A"]);
    }
    expect(town.ways(0, 5000, "2026-04-02 00:00")).toEqual(["2 A 00:10 B 00:30"]);
  });

  test("tomorrow's 00:10 is listed in order with today's 24:15", async () => {
    const town = await townOf({
      stops,
      trips: ["1 service_id=weekday: A 24:15, B 24:35", "2 service_id=saturday: A 00:10, B 00:30"],
    });
    expect(town.ways(0, 5000, "2026-06-19 23:30")).toEqual([
      "2 A 00:10 B 00:30",
      "1 A 00:15 B 00:35",
    ]);
  });
});
