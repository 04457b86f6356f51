import type { Instant, Point } from "@sorosoro/contract";
import { PbfReader } from "pbf";
import type { Bounds } from "../bounds";

// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

export type Tags = ReadonlyMap<string, string>;

export interface OsmNode extends Point {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  tags: Tags;
  nodes: number[];
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  /** Those of its members that are ways. */
  ways: number[];
}

/** A kind of element that has no function here is skipped without being decoded. */
export interface OsmVisitor {
  node?(node: OsmNode): void;
  way?(way: OsmWay): void;
  relation?(relation: OsmRelation): void;
}

export interface OsmHeader {
  bounds?: Bounds;
  requiredFeatures: string[];
  /** When the data was taken from OpenStreetMap. */
  takenAt?: Instant;
}

/** What the elements of one block share. Positions are in nanodegrees. */
interface BlockScope {
  strings: string[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

const NANODEGREES = 1e9;
const WAY_MEMBER = 1;
const NO_TAGS: Tags = new Map();

function readBounds(pbf: PbfReader): Bounds {
  const sides: number[] = [];
  for (let field; (field = pbf.nextField());) sides[field] = pbf.readSVarint() / NANODEGREES;
  const [, west, east, north, south] = sides;
  return { west, south, east, north };
}

export function readHeaderBlock(block: Uint8Array): OsmHeader {
  const pbf = new PbfReader(block);
  const header: OsmHeader = { requiredFeatures: [] };
  for (let field; (field = pbf.nextField());) {
    if (field === 1) header.bounds = readBounds(new PbfReader(pbf.readBytes()));
    if (field === 4) header.requiredFeatures.push(pbf.readString());
    if (field === 32) header.takenAt = pbf.readVarint() * 1000;
  }
  return header;
}

/** Ids and positions are each stored as the difference from the one before. */
function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let i = 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

function stringAt({ strings }: BlockScope, index: number): string {
  if (!(index < strings.length)) throw new Error("a tag is incomplete");
  return strings[index];
}

function nodeAt(scope: BlockScope, id: number, tags: Tags, north: number, east: number): OsmNode {
  const lat = (scope.latOffset + scope.granularity * north) / NANODEGREES;
  const lon = (scope.lonOffset + scope.granularity * east) / NANODEGREES;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) throw new Error(`node ${id} is not on Earth`);
  return { id, tags, lat, lon };
}

/** Reads one node, way or relation: its tags here, and its other fields through `readField`. */
function readTagged(pbf: PbfReader, scope: BlockScope, readField: (field: number) => void): Tags {
  const end = pbf.readVarint() + pbf.pos;
  const keys: number[] = [];
  const values: number[] = [];
  for (let field; (field = pbf.nextField(end));) {
    if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else readField(field);
  }
  return new Map(keys.map((key, i) => [stringAt(scope, key), stringAt(scope, values[i])]));
}

function readNode(pbf: PbfReader, scope: BlockScope): OsmNode {
  let [id, north, east] = [0, NaN, NaN];
  const tags = readTagged(pbf, scope, (field) => {
    if (field === 1) id = pbf.readSVarint();
    if (field === 8) north = pbf.readSVarint();
    if (field === 9) east = pbf.readSVarint();
  });
  return nodeAt(scope, id, tags, north, east);
}

function readDenseNodes(pbf: PbfReader, scope: BlockScope): OsmNode[] {
  const end = pbf.readVarint() + pbf.pos;
  let [ids, norths, easts, tagList]: number[][] = [[], [], [], []];
  for (let field; (field = pbf.nextField(end));) {
    if (field === 1) ids = readDeltas(pbf);
    if (field === 8) norths = readDeltas(pbf);
    if (field === 9) easts = readDeltas(pbf);
    if (field === 10) tagList = pbf.readPackedVarint();
  }
  // The tag list runs key, value, key, value, with a zero after each node's.
  let next = 0;
  return ids.map((id, i) => {
    let tags: Map<string, string> | undefined;
    for (; tagList[next]; next += 2) {
      tags ??= new Map();
      tags.set(stringAt(scope, tagList[next]), stringAt(scope, tagList[next + 1]));
    }
    next++;
    return nodeAt(scope, id, tags ?? NO_TAGS, norths[i], easts[i]);
  });
}

function readWay(pbf: PbfReader, scope: BlockScope): OsmWay {
  let id = 0;
  let nodes: number[] = [];
  const tags = readTagged(pbf, scope, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    if (field === 8) nodes = readDeltas(pbf);
  });
  return { id, tags, nodes };
}

function readRelation(pbf: PbfReader, scope: BlockScope): OsmRelation {
  let id = 0;
  let members: number[] = [];
  let kinds: number[] = [];
  const tags = readTagged(pbf, scope, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    if (field === 9) members = readDeltas(pbf);
    if (field === 10) kinds = pbf.readPackedVarint();
  });
  return { id, tags, ways: members.filter((_, i) => kinds[i] === WAY_MEMBER) };
}

function visitGroup(pbf: PbfReader, scope: BlockScope, { node, way, relation }: OsmVisitor): void {
  for (let field; (field = pbf.nextField());) {
    if (field === 1 && node) node(readNode(pbf, scope));
    if (field === 2 && node) readDenseNodes(pbf, scope).forEach(node);
    if (field === 3 && way) way(readWay(pbf, scope));
    if (field === 4 && relation) relation(readRelation(pbf, scope));
  }
}

export function visitDataBlock(block: Uint8Array, visitor: OsmVisitor): void {
  const pbf = new PbfReader(block);
  const scope: BlockScope = { strings: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const groups: Uint8Array[] = [];
  for (let field; (field = pbf.nextField());) {
    if (field === 1) pbf.readMessage((_, strings) => strings.push(pbf.readString()), scope.strings);
    if (field === 2) groups.push(pbf.readBytes());
    if (field === 17) scope.granularity = pbf.readVarint();
    if (field === 19) scope.latOffset = pbf.readVarint(true);
    if (field === 20) scope.lonOffset = pbf.readVarint(true);
  }
  for (const group of groups) visitGroup(new PbfReader(group), scope, visitor);
}
