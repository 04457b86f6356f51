import { describe, expect, it } from "vitest";
import { at } from "../../../test/osmFiles";
import { grid, streetsDatabase } from "./streetsDatabase";

const { add, load, walk } = await streetsDatabase();

const TOWN = grid(-1000, 0, 1000, 600);
const BANKS = ["0,0 500,0 900,0", "0,100 500,100 900,100", "900,0 900,100"];

describe("several extracts", () => {
  it.each([
    ["overlap", 250, -250],
    ["share one row of nodes", 50, -50],
    ["only adjoin", 50, 50],
  ])("join where they %s, in either order", async (_, westEnds, eastStarts) => {
    const west = { ways: TOWN, bounds: `-1100,-100 ${westEnds},700` };
    const east = { ways: TOWN, bounds: `${eastStarts},-100 1100,700` };
    await add(west);
    for (const next of [east, west]) {
      await add(next);
      expect(await walk([-450, 300], [450, 400])).toBe("1000 m");
      expect(await walk([-20, 300], [230, 300])).toBe("250 m");
    }
  });

  it("join when they are loaded at the same moment", async () => {
    await Promise.all([
      add({ ways: TOWN, bounds: "-1100,-100 50,700" }),
      add({ ways: TOWN, bounds: "50,-100 1100,700" }),
    ]);
    expect(await walk([-450, 300], [450, 400])).toBe("1000 m");
  });

  it("join along a way that each holds whole, but with only its own side streets", async () => {
    const road = "-900,100 -300,100 300,100 900,100";
    await add({ ways: [road, "-300,100 -300,900"] });
    await add({ ways: [road, "300,100 300,-700"] });
    expect(await walk([-300, 200], [300, -100])).toBe("900 m");
  });

  it("add up though their files have one name", async () => {
    await add({ ways: ["0,100 900,100"] }, "map.osm.pbf");
    expect((await add({ ways: ["0,900 900,900"] }, "map.osm.pbf")).replaced).toEqual([]);
    expect(await walk([100, 100], [200, 100])).toBe("100 m");
    expect(await walk([100, 900], [200, 900])).toBe("100 m");
  });
});

describe("a newer copy", () => {
  it("replaces the older under any name, so that a lost bridge is gone", async () => {
    await add({ ways: [...BANKS, "500,0 500,100"] }, "town-2025.osm.pbf");
    expect(await walk([400, 0], [400, 100])).toBe("300 m");
    expect(await add({ ways: BANKS, date: "2026-01-10" }, "town-2026.osm.pbf")).toEqual({
      wayCount: 3,
      landmarkCount: 0,
      dataDate: "2026-01-10",
      replaced: ["town-2025.osm.pbf"],
    });
    expect(await walk([400, 0], [400, 100])).toBe("1100 m");
  });

  it("replaces a town that it holds, but not one that is only within its bounds", async () => {
    await add({ ways: TOWN }, "town.osm.pbf");
    await add({ ways: ["0,3000 900,3000"] }, "neighbour.osm.pbf");
    const { replaced } = await add({ ways: TOWN, bounds: "-9000,-9000 9000,9000" });
    expect(replaced).toEqual(["town.osm.pbf"]);
    expect((await add({ ways: TOWN })).replaced).toEqual([]);
  });
});

describe("loading", () => {
  it("holds only the streets around the poles, and takes in more for new poles", async () => {
    await add({ ways: ["900,1000 900,50000"] });
    const first = await load([at(900, 1100)]);
    const second = await load([at(900, 1100), at(900, 41_100)], first);
    expect([first.versions.size, second.versions.size]).toEqual([2, 5]);
    for (const [key, tile] of first.tiles) expect(second.tiles.get(key)).toBe(tile);
    expect((await load([], second)).versions.size).toBe(0);
  });

  it("reads again only the tiles of an extract that changed", async () => {
    const poles = [at(100, 100), at(100, 20_100)];
    await add({ ways: ["100,100 900,100"] });
    await add({ ways: ["100,20100 900,20100"] });
    const before = await load(poles);
    await add({ ways: ["100,20100 500,20100 900,20100"] });
    const after = await load(poles, before);
    const isKept = poles.map(
      (_, pole) => after.poleSnaps[pole].tile === before.poleSnaps[pole].tile,
    );
    expect(isKept).toEqual([true, false]);
  });
});
