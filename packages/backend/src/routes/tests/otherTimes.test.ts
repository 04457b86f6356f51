import { describe, expect, test } from "vitest";
import { along, clock, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";

const townOf = useSketchedTowns();
const stops = along({ A: 0, B: 5000, C: 20_000 });
const hourly = ["07", "08", "09", "10", "22", "23", "24"].map(
  (hour) => `1: A ${hour}:00, B ${hour}:30`,
);
const marks = ({ options }, mark) =>
  options.map((option) => [clock(option.busDepart), option[mark]]);

describe("arriving by a time", () => {
  test("lists the 90 minutes up to it, latest start first, and none is tight", async () => {
    const town = await townOf({ stops, trips: hourly });
    expect(marks(town.search(0, 5000, undefined, { arriveBy: "10:00" }), "isTight")).toEqual([
      ["09:00", false],
      ["08:00", false],
    ]);
  });

  test("leaves out a bus that has gone, and counts slack from the clock", async () => {
    const town = await townOf({ stops, trips: hourly });
    const { options } = town.search(0, 5000, undefined, { arriveBy: "10:00", now: "08:58" });
    expect(options).toMatchObject([
      { busDepart: "2026-06-18T09:00:00+09:00", slackMin: 2, isTight: true },
    ]);
  });

  test("that no bus makes gives the latest that arrives earlier, or else the first after it", async () => {
    const town = await townOf({ stops, trips: hourly });
    expect(town.search(0, 5000, undefined, { arriveBy: "13:00" })).toMatchObject({
      options: [],
      nextOption: { busDepart: "2026-06-18T10:00:00+09:00" },
    });
    expect(town.search(0, 5000, undefined, { arriveBy: "13:00", now: "10:05" })).toMatchObject({
      nextOption: { busDepart: "2026-06-18T22:00:00+09:00" },
    });
  });
});

describe("the last bus", () => {
  test("is found from the morning, past midnight, with the ones just before it", async () => {
    const town = await townOf({ stops, trips: hourly });
    expect(marks(town.search(0, 5000, "08:00", { lastBus: true }), "isLast")).toEqual([
      ["00:00", true],
      ["23:00", undefined],
    ]);
  });

  test("is the last that still makes its connection", async () => {
    const town = await townOf({ stops, trips: [...hourly, "2: B 22:40, C 23:10"] });
    expect(town.ways(0, 20_000, "20:00", { lastBus: true })).toEqual([
      "1 A 22:00 B 22:30, 2 B 22:40 C 23:10",
    ]);
  });

  test("has gone in the small hours, and the morning's first is given", async () => {
    const town = await townOf({ stops, trips: hourly });
    expect(town.search(0, 5000, "00:10", { lastBus: true })).toMatchObject({
      reason: "no_departures",
      nextOption: { busDepart: "2026-06-18T07:00:00+09:00" },
    });
  });

  test("is marked although it could also be caught past its terminus, but not a lap early", async () => {
    const town = await townOf({
      stops: along({ A: 0, T: 400, B: 5000 }),
      trips: [16, 17, 18].map((h) => `L block_id=x: T ${h}:00, B ${h}:20, A ${h}:50, T ${h}:55`),
    });
    expect(marks(town.search(0, 5000, "17:30"), "isLast")).toEqual([["17:50", true]]);
    expect(marks(town.search(0, 5000, "16:10"), "isLast")).toEqual([["16:50", undefined]]);
  });

  test("is marked in any search, and a long gap is not taken for it", async () => {
    const town = await townOf({ stops, trips: hourly });
    expect(marks(town.search(0, 5000, "09:30"), "isLast")).toEqual([["10:00", undefined]]);
    expect(marks(town.search(0, 5000, "22:45"), "isLast")).toEqual([
      ["23:00", undefined],
      ["00:00", true],
    ]);
  });
});

describe("live times", () => {
  const trips = [
    "1: A 08:10, B 08:20",
    "2: B 08:22, C 08:42",
    "2: B 08:25, C 08:45",
    "2: B 08:40, C 09:00",
  ];

  test("a late bus must still be met on time, and arrives late", async () => {
    const town = await townOf({ stops, trips });
    const [option] = town.withNews({ t1: { delay: 180 } }).search(0, 5000, "08:00").options;
    expect([option.busDepart, option.arrive].map(clock)).toEqual(["08:10", "08:23"]);
    expect(Object.values(ridesOf(option)[0].live).map(clock)).toEqual(["08:13", "08:10", "08:20"]);
  });

  test("an early bus must be met early", async () => {
    const town = await townOf({ stops, trips });
    expect(town.withNews({ t1: { delay: -120 } }).search(0, 5000, "08:06").options).toMatchObject([
      { leaveBy: "2026-06-18T08:08:00+09:00", arrive: "2026-06-18T08:20:00+09:00", isTight: true },
    ]);
  });

  test.each([
    ["a delay breaks a change", { t1: { delay: 180 } }, "1 A 08:10 B 08:23, 2 B 08:40 C 09:00"],
    ["a delay never creates one", { t2: { delay: 120 } }, "1 A 08:10 B 08:20, 2 B 08:25 C 08:45"],
    [
      "a cancelled trip is not offered",
      { t3: { cancelled: true } },
      "1 A 08:10 B 08:20, 2 B 08:40 C 09:00",
    ],
    [
      "nobody boards at a skipped stop",
      { t3: { skips: [0] } },
      "1 A 08:10 B 08:20, 2 B 08:40 C 09:00",
    ],
    ["nobody gets off at one", { t3: { skips: [1] } }, "1 A 08:10 B 08:20, 2 B 08:40 C 09:00"],
  ])("%s, for that day and while the news lasts", async (_, news, expected) => {
    const town = await townOf({ stops, trips });
    const scheduled = town.ways(0, 20_000, "08:00");
    expect(town.withNews(news).ways(0, 20_000, "08:00")).toEqual([expected]);
    expect(town.withNews(news).ways(0, 20_000, "2026-06-19 08:00")).toEqual(scheduled);
    expect(town.ways(0, 20_000, "08:00")).toEqual(scheduled);
  });

  test("a vehicle's delay carries into the trip that it goes on as", async () => {
    const town = await townOf({
      stops,
      trips: ["1 block_id=x: A 08:10, B 08:20", "2 block_id=x: B 08:22, C 08:42"],
    });
    expect(town.withNews({ t1: { delay: 300 } }).ways(0, 20_000, "08:00")).toEqual([
      "1 A 08:10 C 08:45",
    ]);
    expect(town.withNews({ t2: { cancelled: true } }).ways(0, 20_000, "08:00")).toEqual([]);
  });
});
