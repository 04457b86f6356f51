import { dirname } from "node:path";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { expect, it } from "vitest";
import {
  at,
  extractBlocks,
  headerBlock,
  message,
  osmFileOf,
  writeOsmFile,
} from "../../../test/osmFiles";
import { readDataRevision } from "../../core/dataRevision";
import { InputError } from "../../core/inputError";
import { importStreets } from "../importStreets";
import { visitOsmFile } from "../osm/osmFile";
import { streetsDatabase } from "./streetsDatabase";

const { database, add, clear, walk, walkingAmong } = await streetsDatabase();

const SKETCH = {
  ways: ["100,100 900,100", "900,100 900,500", "area=yes: 0,0 50,0 50,50 0,0"],
  nodes: ["amenity=hospital, name=中央病院: 200,120"],
  relations: ["type=multipolygon, leisure=park, name=中央公園: 2"],
  bounds: "-100,-100 1000,1000",
  date: "2026-01-10",
};
const BLOCKS = extractBlocks(SKETCH);
const FILE = osmFileOf(BLOCKS);

const importBytes = (bytes) => importStreets(database, writeOsmFile(bytes));

function changed(bytes, changes) {
  const copy = Buffer.from(bytes);
  for (const [index, value] of changes) copy[index % copy.length] = value;
  return copy;
}

function blockOf(writeGroup, writeScope = () => {}) {
  return message((block) => {
    block.writeBytesField(
      1,
      message((table) => ["", "name"].forEach((text) => table.writeStringField(1, text))),
    );
    block.writeBytesField(2, message(writeGroup));
    writeScope(block);
  });
}

const UNENDED_TAGS = blockOf((group) =>
  group.writeBytesField(
    2,
    message((dense) => {
      for (const field of [1, 8, 9]) dense.writePackedSVarint(field, [1]);
      dense.writePackedVarint(10, [1, 1, 1]);
    }),
  ),
);

it.each([
  ["an empty file", "", /cut short/],
  ["an error page", "<!doctype html><title>404 Not Found</title>", /not an \.osm\.pbf file/],
  [
    "OpenStreetMap's XML",
    '<?xml version="1.0"?><osm version="0.6"></osm>',
    /not an \.osm\.pbf file/,
  ],
  ["a gzipped extract", gzipSync(FILE), /not an \.osm\.pbf file/],
  [
    "a history file",
    osmFileOf([headerBlock({ requiredFeatures: ["HistoricalInformation"] })]),
    /HistoricalInformation/,
  ],
  ["a download that stopped", FILE.subarray(0, -1), /cut short/],
  ["a file that stops before its ways", osmFileOf(BLOCKS.slice(0, 2)), /cut short/],
  [
    "a file that stops between two blocks of ways",
    osmFileOf(extractBlocks({ ...SKETCH, ways: SKETCH.ways.slice(0, 1), relations: [] })),
    /cut short/,
  ],
  ["a changed byte", changed(FILE, [[FILE.length - 20, 0]]), /damaged at byte \d+/],
  [
    "a tag with no value",
    osmFileOf([BLOCKS[0], UNENDED_TAGS]),
    /damaged at byte \d+ \(a tag is incomplete\)/,
  ],
  [
    "a file of landmarks alone",
    osmFileOf(extractBlocks({ ...SKETCH, ways: SKETCH.ways.map(() => SKETCH.ways[2]) })),
    /no streets/,
  ],
])("refuses %s, and changes nothing", async (_, bytes, words) => {
  await add(SKETCH);
  const revision = await readDataRevision(database);
  await expect(importBytes(bytes)).rejects.toThrow(words);
  expect(await readDataRevision(database)).toBe(revision);
  expect(await walk([800, 100], [900, 200])).toBe("200 m");
});

it("says when the path is not a file", async () => {
  const path = writeOsmFile(FILE);
  await expect(importStreets(database, `${path}.missing`)).rejects.toThrow("no such file");
  await expect(importStreets(database, dirname(path))).rejects.toThrow("not an .osm.pbf file");
});

it("reads blocks that aren't compressed", async () => {
  expect(await importBytes(osmFileOf(BLOCKS, false))).toMatchObject({
    wayCount: 2,
    landmarkCount: 2,
  });
});

it("reads nodes that aren't packed densely, on a block's own scale", async () => {
  const node = message((pbf) =>
    Object.entries({ 1: -7, 8: 250, 9: -500 }).forEach(([field, value]) =>
      pbf.writeSVarintField(Number(field), value),
    ),
  );
  const block = blockOf(
    (group) => group.writeBytesField(1, node),
    (scope) =>
      Object.entries({ 17: 1e6, 19: 35e9, 20: 135e9 }).forEach(([field, value]) =>
        scope.writeVarintField(Number(field), value),
      ),
  );
  const nodes = [];
  await visitOsmFile(writeOsmFile(osmFileOf([BLOCKS[0], block])), {
    node: (read) => nodes.push(read),
  });
  expect(nodes).toEqual([{ id: -7, lat: 35.25, lon: 134.5, tags: new Map() }]);
});

it("loads any damaged file or refuses it in plain words, and can search whatever it loaded", async () => {
  const changes = fc.array(fc.tuple(fc.nat(9999), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const block = fc.nat(BLOCKS.length - 1);
  const file = fc.oneof(
    fc.uint8Array(),
    fc.nat(FILE.length).map((length) => FILE.subarray(0, length)),
    changes.map((some) => changed(FILE, some)),
    fc.tuple(block, fc.uint8Array()).map(([index, bytes]) => osmFileOf(BLOCKS.with(index, bytes))),
    {
      // Damage from before compression, which no checksum catches.
      arbitrary: fc
        .tuple(block, changes)
        .map(([index, some]) => osmFileOf(BLOCKS.with(index, changed(BLOCKS[index], some)))),
      weight: 6,
    },
  );
  await fc.assert(
    fc.asyncProperty(fc.noBias(file), async (bytes) => {
      const revision = await readDataRevision(database);
      const outcome = await importBytes(bytes).catch((error) => error);
      if (outcome instanceof Error) {
        expect(outcome).toBeInstanceOf(InputError);
        expect(await readDataRevision(database)).toBe(revision);
      } else {
        const walking = await walkingAmong(at(900, 200));
        expect(
          walking.between(at(800, 100), at(900, 200), 800)?.metres ?? Infinity,
        ).toBeGreaterThan(140);
        await clear();
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});
