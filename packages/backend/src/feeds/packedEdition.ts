import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import type { Names } from "@sorosoro/contract";
import type { Edition, Pattern, Pole } from "./edition";
import { contentKey, Numbering } from "./numbering";

/** An edition as it is stored. Both parts are gzipped. */
export interface PackedEdition {
  /** A change to `Records` or `Edition` takes the next number, and the older ones stay readable. */
  format: number;
  /** `Records`, as JSON. */
  records: Buffer;
  /** Every distinct array of the patterns, then every fare table, little-endian. */
  numbers: Buffer;
}

const FORMAT = 1;

const PATTERN_ARRAYS = [
  "poles",
  "calls",
  "headsigns",
  "sequences",
  "arrivals",
  "departures",
  "starts",
  "timings",
  "services",
  "blocks",
  "tripIdEnds",
  "notes",
  "shapePoints",
] as const;
type PatternArray = (typeof PATTERN_ARRAYS)[number];

type PackedPattern = {
  [Field in keyof Pattern]: Field extends PatternArray ? number : Pattern[Field];
};

/** An edition with indexes in place of its arrays and of its poles' names. */
interface Records extends Omit<Edition, "poles" | "patterns" | "fares"> {
  stopNames: Names[];
  poles: (Omit<Pole, "names"> & { names: number })[];
  patterns: PackedPattern[];
  arrayLengths: number[];
  fareLengths: number[];
}

export async function packEdition({
  poles,
  patterns,
  fares,
  ...plain
}: Edition): Promise<PackedEdition> {
  const stopNames = new Numbering<Names>();
  const arrays = new Numbering<Int32Array>();
  const packPattern = (pattern: Pattern): PackedPattern => {
    const indexes = PATTERN_ARRAYS.map((field) => {
      const array = pattern[field];
      return [field, array && arrays.indexOf(array, contentKey(array))];
    });
    return { ...pattern, ...Object.fromEntries(indexes) };
  };
  const records: Records = {
    ...plain,
    poles: poles.map(({ names, ...pole }) => ({
      ...pole,
      names: stopNames.indexOf(names, JSON.stringify(names)),
    })),
    patterns: patterns.map(packPattern),
    stopNames: stopNames.values,
    arrayLengths: arrays.values.map(({ length }) => length),
    fareLengths: fares.map(({ length }) => length),
  };
  const numbers = [...arrays.values, ...fares].map(
    ({ buffer, byteOffset, byteLength }) => new Uint8Array(buffer, byteOffset, byteLength),
  );
  const [packedRecords, packedNumbers] = await Promise.all(
    [JSON.stringify(records), Buffer.concat(numbers)].map((part) =>
      promisify(gzip)(part, { level: 3 }),
    ),
  );
  return { format: FORMAT, records: packedRecords, numbers: packedNumbers };
}

/** Inflates in one step, into one buffer: gzip ends with the size that this takes. */
function inflate(packed: Buffer): Promise<Buffer> {
  const size = packed.readUInt32LE(packed.length - 4);
  return promisify(gunzip)(packed, { chunkSize: Math.max(size + 1, Buffer.poolSize) });
}

/** Spelled out so that all patterns share one hidden class, which keeps the planner's loops fast. */
function unpackPattern(packed: PackedPattern, arrays: Int32Array[]): Pattern {
  return {
    line: packed.line,
    direction: packed.direction,
    poles: arrays[packed.poles],
    calls: arrays[packed.calls],
    headsigns: arrays[packed.headsigns],
    sequences: arrays[packed.sequences],
    arrivals: arrays[packed.arrivals],
    departures: arrays[packed.departures],
    starts: arrays[packed.starts],
    timings: arrays[packed.timings],
    services: arrays[packed.services],
    blocks: arrays[packed.blocks ?? arrays.length],
    tripIdText: packed.tripIdText,
    tripIdEnds: arrays[packed.tripIdEnds],
    notes: arrays[packed.notes ?? arrays.length],
    fares: packed.fares,
    shape: packed.shape,
    shapePoints: arrays[packed.shapePoints ?? arrays.length],
  };
}

/** Every array of the result is a view of one buffer. */
export async function unpackEdition(packed: PackedEdition): Promise<Edition> {
  if (packed.format !== FORMAT) {
    throw new Error(
      `A timetable is stored in format ${packed.format}, which needs a later release.`,
    );
  }
  const [json, numbers] = await Promise.all([inflate(packed.records), inflate(packed.numbers)]);
  const records: Records = JSON.parse(json.toString());
  const { stopNames, poles, patterns, arrayLengths, fareLengths, ...plain } = records;

  let offset = numbers.byteOffset;
  const next = <View extends ArrayBufferView>(view: View): View => {
    offset += view.byteLength;
    return view;
  };
  const arrays = arrayLengths.map((length) => next(new Int32Array(numbers.buffer, offset, length)));
  const fares = fareLengths.map((length) => next(new Uint16Array(numbers.buffer, offset, length)));
  return {
    ...plain,
    poles: poles.map(({ id, lat, lon, names, bay, parentId }) => ({
      id,
      lat,
      lon,
      names: stopNames[names],
      bay,
      parentId,
    })),
    patterns: patterns.map((pattern) => unpackPattern(pattern, arrays)),
    fares,
  };
}
