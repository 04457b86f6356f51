import { createHash } from "node:crypto";
import { join } from "node:path";
import { deflateSync } from "node:zlib";
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "@sorosoro/contract";
import { PbfWriter } from "pbf";
import { contains } from "../src/walking/bounds";
import type { OsmHeader, OsmNode, OsmRelation, OsmWay, Tags } from "../src/walking/osm/osmBlock";
import { writeFiles } from "./feedFiles";

type Write = (pbf: PbfWriter) => void;

interface Elements {
  nodes?: OsmNode[];
  ways?: OsmWay[];
  relations?: OsmRelation[];
}

/** Positions are `east,north`, in metres from 35° N 135° E, which is a corner of four tiles. */
interface ExtractSketch {
  /** `"highway=path, foot=no: 0,0 100,0"`. With no tags, it is a residential street. */
  ways: string[];
  /** `"barrier=gate: 100,0"` */
  nodes?: string[];
  /** `"name=公園, leisure=park: 0 1"`, a multipolygon of the first two ways. */
  relations?: string[];
  /** The south-west and north-east corners. Nodes outside them are left out of the file. */
  bounds?: string;
  /** `"2026-01-10"` */
  date?: string;
}

export function at(east: number, north: number) {
  const lat = 35 + north / METRES_PER_DEGREE;
  return { lat, lon: 135 + east / METRES_PER_DEGREE / Math.cos(35 * RADIANS_PER_DEGREE) };
}

export function message(write: Write): Buffer {
  const pbf = new PbfWriter();
  write(pbf);
  return Buffer.from(pbf.finish());
}

export function framed(type: "OSMHeader" | "OSMData", block: Uint8Array, compress = true): Buffer {
  const blob = message((pbf) => {
    if (!compress) return pbf.writeBytesField(1, block);
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const frame = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, frame.length), frame, blob]);
}

export function headerBlock({
  bounds,
  takenAt,
  requiredFeatures = [],
}: Partial<OsmHeader>): Buffer {
  return message((pbf) => {
    if (bounds) {
      const sides = [bounds.west, bounds.east, bounds.north, bounds.south];
      const write: Write = (box) =>
        sides.forEach((side, i) => box.writeSVarintField(i + 1, Math.round(side * 1e9)));
      pbf.writeBytesField(1, message(write));
    }
    for (const feature of ["OsmSchema-V0.6", "DenseNodes", ...requiredFeatures])
      pbf.writeStringField(4, feature);
    if (takenAt) pbf.writeVarintField(32, takenAt / 1000);
  });
}

const deltas = (values: number[]) => values.map((value, i) => value - (i > 0 ? values[i - 1] : 0));

export function dataBlock({ nodes = [], ways = [], relations = [] }: Elements): Buffer {
  const strings = new Map([["", 0]]);
  const indexOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const tagged = ({ id, tags }: { id: number; tags: Tags }, writeRest: Write) =>
    message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, [...tags.keys()].map(indexOf));
      pbf.writePackedVarint(3, [...tags.values()].map(indexOf));
      writeRest(pbf);
    });

  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...[...tags].flat().map(indexOf), 0]),
    );
  });
  const group = message((pbf) => {
    if (nodes.length > 0) pbf.writeBytesField(2, dense);
    for (const way of ways) {
      pbf.writeBytesField(
        3,
        tagged(way, (rest) => rest.writePackedSVarint(8, deltas(way.nodes))),
      );
    }
    for (const relation of relations) {
      const writeMembers: Write = (rest) => {
        rest.writePackedVarint(
          8,
          relation.ways.map(() => indexOf("outer")),
        );
        rest.writePackedSVarint(9, deltas(relation.ways));
        rest.writePackedVarint(
          10,
          relation.ways.map(() => 1),
        );
      };
      pbf.writeBytesField(4, tagged(relation, writeMembers));
    }
  });
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((_, text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(2, group);
  });
}

/** The same node or way has the same id in every file. */
const idOf = (text: string) => createHash("sha1").update(text).digest().readUIntBE(0, 5);
const pointAt = (position: string) => at(...(position.split(",").map(Number) as [number, number]));

function parseLine(line: string): { tags: Tags; words: string[] } {
  const [words, tags = "highway=residential"] = line.split(": ").reverse();
  const pairs = tags.split(", ").map((tag) => tag.split("=") as [string, string]);
  return { tags: new Map(pairs), words: words.split(" ") };
}

/** The header, then a block each of nodes, ways and relations, not yet framed. */
export function extractBlocks(sketch: ExtractSketch): Buffer[] {
  const [southWest, northEast] = sketch.bounds?.split(" ").map(pointAt) ?? [];
  const bounds = southWest && {
    west: southWest.lon,
    south: southWest.lat,
    east: northEast.lon,
    north: northEast.lat,
  };
  const ways = sketch.ways.map(parseLine);
  const nodeTags = new Map<string, Tags>([
    ...ways.flatMap(({ words }) => words.map((position) => [position, new Map()] as const)),
    ...(sketch.nodes ?? []).map(parseLine).map(({ tags, words }) => [words[0], tags] as const),
  ]);
  const nodes = [...nodeTags]
    .map(([position, tags]) => ({ id: idOf(position), tags, ...pointAt(position) }))
    .filter((node) => !bounds || contains(bounds, node));
  const relations = (sketch.relations ?? []).map(parseLine).map(({ tags, words }, i) => ({
    id: i + 1,
    tags,
    ways: words.map((way) => idOf(ways[Number(way)].words.join())),
  }));
  return [
    headerBlock({ bounds, takenAt: sketch.date ? Date.parse(sketch.date) : undefined }),
    dataBlock({ nodes }),
    dataBlock({
      ways: ways.map(({ tags, words }) => ({
        id: idOf(words.join()),
        tags,
        nodes: words.map(idOf),
      })),
    }),
    dataBlock({ relations }),
  ];
}

export function osmFileOf(blocks: Uint8Array[], compress = true): Buffer {
  return Buffer.concat(
    blocks.map((block, i) => framed(i === 0 ? "OSMHeader" : "OSMData", block, compress)),
  );
}

export function writeOsmFile(bytes: Uint8Array | string, name = "town.osm.pbf"): string {
  return join(writeFiles({ [name]: bytes }, "streets"), name);
}

export function writeExtract(sketch: ExtractSketch, name?: string): string {
  return writeOsmFile(osmFileOf(extractBlocks(sketch)), name);
}
