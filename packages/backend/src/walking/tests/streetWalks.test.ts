import { describe, expect, it } from "vitest";
import { at } from "../../../test/osmFiles";
import { decodePolyline } from "../../core/polyline";
import { grid, streetsDatabase } from "./streetsDatabase";

const { add, walk, walkingAmong } = await streetsDatabase();

const BANKS = ["-900,0 0,0 500,0 900,0", "-900,100 0,100 500,100 900,100"];
const BRIDGE = "highway=tertiary, bridge=yes: 500,0 500,100";
/** Over 10 km of streets, north and east of zero. */
const TOWN = grid(0, 0, 800, 800);

describe("a river", () => {
  it("keeps a stop on the far bank from being nearby", async () => {
    await add({ ways: [...BANKS, BRIDGE] });
    const walking = await walkingAmong(at(0, 105), at(400, 105), at(-700, -5));
    expect(walking.polesNear(at(0, -10), 800).walks).toEqual([
      { pole: 1, metres: 715, alongStreets: true },
      { pole: 2, metres: 715, alongStreets: true },
    ]);
    expect(walking.between(at(0, -10), at(0, 105), 1115)).toEqual({
      metres: 1115,
      alongStreets: true,
    });
    expect(walking.between(at(0, -10), at(0, 105), 1114)).toBeUndefined();
  });

  it("is not crossed at all where there is no bridge", async () => {
    await add({ ways: BANKS });
    expect(await walk([0, 0], [0, 100])).toBe("no way");
  });

  it("is not made light of when its bridge is beyond the streets in memory", async () => {
    await add({ ways: ["100,100 9000,100 9000,200 100,200"] });
    const [, metres] = /^about (\d+) m$/.exec(await walk([100, 100], [100, 200]));
    expect(Number(metres)).toBeGreaterThan(3000);
  });

  it.each([
    ["highway=trunk", true],
    ["highway=cycleway", true],
    ["highway=steps", true],
    ["highway=service, access=customers", true],
    ["highway=service, access=private, foot=yes", true],
    ["highway=motorway, foot=designated", true],
    ["highway=path, sac_scale=hiking", true],
    ["highway=residential, oneway=yes", true],
    ["highway=motorway", false],
    ["highway=motorway_link, access=yes", false],
    ["highway=trunk, motorroad=yes", false],
    ["highway=trunk, foot=no", false],
    ["highway=service, access=private", false],
    ["highway=service, access=yes, foot=no", false],
    ["highway=construction, foot=yes", false],
    ["highway=busway", false],
    ["highway=path, sac_scale=alpine_hiking", false],
    ["railway=rail", false],
    ["route=ferry, foot=yes", false],
  ])("can be crossed by %s: %s", async (tags, isOpen) => {
    await add({ ways: [...BANKS, BRIDGE, `${tags}: 0,100 0,0`] });
    expect(await walk([-50, 0], [-50, 100])).toBe(isOpen ? "200 m" : "1200 m");
  });

  it.each([
    ["barrier=bollard", true],
    ["barrier=gate", true],
    ["barrier=gate, access=no, foot=yes", true],
    ["barrier=gate, access=private", false],
    ["barrier=gate, locked=yes", false],
    ["barrier=bollard, foot=no", false],
    ["barrier=fence", false],
  ])("can be crossed past %s: %s", async (tags, isOpen) => {
    for (const crossing of [["0,0 0,50 0,100"], ["0,0 0,50", "0,100 0,50"]]) {
      await add({ ways: [...BANKS, BRIDGE, ...crossing], nodes: [`${tags}: 0,50`] });
      expect(await walk([0, 30], [0, 70])).toBe(isOpen ? "40 m" : "1160 m");
    }
  });
});

describe("joining the streets", () => {
  it("is at the nearest part of a stretch, and counts the way there", async () => {
    await add({ ways: ["100,100 1100,100 1100,900"] });
    expect(await walk([600, 130], [1090, 400])).toBe("840 m");
  });

  it("goes straight along a stretch that holds both ends, in either direction", async () => {
    await add({ ways: ["100,100 1100,100"] });
    expect(await walk([500, 110], [700, 95])).toBe("215 m");
    expect(await walk([700, 95], [500, 110])).toBe("215 m");
  });

  it("leaves a stretch that holds both ends if that is shorter", async () => {
    await add({ ways: ["100,100 100,600 200,600 200,100 100,100"] });
    expect(await walk([100, 150], [200, 150])).toBe("200 m");
  });

  it("doesn't send anyone to the street and back to reach a pole beside them", async () => {
    await add({ ways: TOWN });
    const walking = await walkingAmong(at(50, -30), at(50, -30), at(60, -30));
    expect(walking.polesNearPole(0, 500).map(({ metres }) => metres)).toEqual([0, 0, 10]);
    expect(decodePolyline(walking.pathBetweenPoles(0, 2))).toHaveLength(2);
    expect(walking.polesNear(at(50, -30), 0).pathTo(1)).toBeDefined();
  });

  it("crosses a terminal whose bays are nearest to different streets", async () => {
    await add({ ways: grid(0, 0, 800, 800, 200) });
    expect(await walk([60, 100], [140, 100])).toBe("80 m");
  });

  it("has a rider within a few steps of a pole at it, though another street is nearer", async () => {
    await add({ ways: ["100,100 900,100 900,120 100,120"] });
    expect(await walk([200, 120], [200, 100])).toBe("20 m");
    expect(await walk([220, 120], [200, 100])).toBe("1400 m");
  });

  it.each([
    ["a stub", ["340,-62 360,-62"]],
    ["a works with 2 km of roads", grid(300, -362, 600, -62)],
  ])("passes over %s that leads nowhere", async (_, fragment) => {
    await add({ ways: [...TOWN, ...fragment] });
    expect(await walk([350, -60], [550, 0])).toBe("260 m");
  });

  it.each(["bridge=viaduct", "tunnel=yes", "level=-1"])(
    "passes over a %s that only passes by",
    async (tag) => {
      await add({ ways: [...TOWN, `highway=tertiary, ${tag}: 0,0 -900,-70 1500,-70`] });
      expect(await walk([350, -70], [550, 0])).toBe("270 m");
    },
  );

  it("is on the bridge for a pole that stands on one", async () => {
    await add({ ways: [...TOWN, "highway=tertiary, bridge=yes: 400,0 400,-600"] });
    const walking = await walkingAmong(at(405, -300));
    expect(walking.polesNear(at(300, 0), 800).walks).toEqual([
      { pole: 0, metres: 405, alongStreets: true },
    ]);
  });

  it("is on the road, not on a pavement that is mapped without its crossings", async () => {
    await add({ ways: ["100,100 1500,100", "highway=footway: 100,100 100,108 1500,108"] });
    expect(await walk([1000, 90], [1020, 109])).toBe("39 m");
  });
});

describe("where street data doesn't cover both ends", () => {
  const EDGED = {
    ways: [...grid(0, 0, 1000, 800), "0,0 0,-300 1000,-300", "0,-300 0,-400 700,-400 1000,-400"],
    bounds: "-10,-500 810,810",
  };

  it("estimates from a door far from any street", async () => {
    await add({ ways: TOWN, bounds: "-1000,-1000 1000,1000" });
    expect(await walk([400, -300], [400, 0])).toBe("about 390 m");
  });

  it("estimates to a pole outside the extract, and follows streets to one inside", async () => {
    await add(EDGED);
    const walking = await walkingAmong(at(850, 400), at(600, 500));
    const near = walking.polesNear(at(550, 400), 800);
    expect(near.walks).toEqual([
      { pole: 0, metres: 390, alongStreets: false },
      { pole: 1, metres: 150, alongStreets: true },
    ]);
    expect(near.pathTo(0)).toBeUndefined();
    expect(walking.polesNearPole(0, 500)).toContainEqual({
      pole: 1,
      metres: 350,
      alongStreets: false,
    });
    expect(walking.polesNearPole(1, 500)).toContainEqual({
      pole: 0,
      metres: 350,
      alongStreets: false,
    });
  });

  it("estimates beside the cut end of a street, whose way on isn't known", async () => {
    await add(EDGED);
    expect(await walk([650, -400], [650, 0])).toBe("about 520 m");
    expect(await walk([100, -400], [100, 0])).toBe("600 m");
  });

  it("estimates on a national road that just stops, as at a prefecture's border", async () => {
    await add({
      ways: [...TOWN, "highway=trunk, ref=208: 0,0 0,-300 700,-300", "0,800 0,1100 700,1100"],
    });
    expect(await walk([650, -300], [650, 0])).toBe("about 390 m");
    expect(await walk([650, 1100], [650, 800])).toBe("1600 m");
  });

  it("estimates a long walk through country that has no poles", async () => {
    await add({ ways: ["100,100 12100,100"] });
    const walking = await walkingAmong(at(100, 100), at(12100, 100));
    expect(walking.between(at(1100, 100), at(11100, 100), 20_000)).toEqual({
      metres: 13_000,
      alongStreets: false,
    });
  });

  it("estimates a walk that a whole city's streets would have to be tried for", async () => {
    await add({ ways: [...grid(0, 0, 1500, 1500, 10), ...grid(0, -1000, 800, -200)] });
    const [, metres] = /^about (\d+) m$/.exec(await walk([700, 0], [700, -200]));
    expect(Number(metres)).toBeGreaterThan(3000);
  });

  it("estimates anywhere else on Earth", async () => {
    await add({ ways: TOWN });
    const ends = [
      { lat: 90, lon: 180 },
      { lat: -90, lon: -180 },
    ];
    const walking = await walkingAmong(...ends);
    expect(ends.map((end) => walking.polesNear(end, 800).walks)).toEqual([
      [{ pole: 0, metres: 0, alongStreets: false }],
      [{ pole: 1, metres: 0, alongStreets: false }],
    ]);
  });
});

it("draws a walk from the door, round each bend, to the pole", async () => {
  await add({
    ways: ["100,100 200,100 300,100 900,100", "400,300 300,200 300,100", "400,300 400,400 400,900"],
  });
  const walking = await walkingAmong(at(410, 350), at(150, 90));
  const line = [
    [150, 90],
    [150, 100],
    [200, 100],
    [300, 100],
    [300, 200],
    [400, 300],
    [400, 350],
    [410, 350],
  ]
    .map(([east, north]) => at(east, north))
    .map(({ lat, lon }) => ({ lat: expect.closeTo(lat, 4.7), lon: expect.closeTo(lon, 4.7) }));
  const near = walking.polesNear(at(150, 90), 800);
  walking.polesNear(at(400, 800), 800);
  expect(decodePolyline(near.pathTo(0))).toEqual(line);
  expect(decodePolyline(near.pathFrom(0))).toEqual(line.toReversed());
  expect(decodePolyline(walking.pathBetweenPoles(1, 0))).toEqual(line);
});
