import { PbfReader, PbfWriter } from "pbf";
import { isOnBorder, type Spot, spotAt, spotEast, spotNorth } from "./tileGrid";

/** The version of the packed form below, stored with each extract. */
export const STREETS_FORMAT = 1;

/** Roads and paths are at ground level. */
export const StreetKind = { road: 0, path: 1, bridge: 2, tunnel: 3 } as const;
export type StreetKind = (typeof StreetKind)[keyof typeof StreetKind];

export interface Street {
  kind: StreetKind;
  spots: Spot[];
}

/** The walkable streets of one tile. */
export interface TileStreets {
  streets: Street[];
  /** Where a street goes on in the world, but not in the data. */
  cuts: Spot[];
}

const Field = { street: 1, cut: 2 } as const;

/** A protocol buffer: each street is its kind, then the step east and north to each spot. */
export class TileStreetsWriter {
  private readonly pbf = new PbfWriter();

  addStreet(street: Street): void {
    this.pbf.writeMessage(Field.street, writeStreet, street);
  }

  addCut(spot: Spot): void {
    this.pbf.writeVarintField(Field.cut, spot);
  }

  finish(): Uint8Array {
    return this.pbf.finish();
  }
}

function writeStreet({ kind, spots }: Street, pbf: PbfWriter): void {
  pbf.writeVarint(kind);
  let last = spotAt(0, 0);
  for (const spot of spots) {
    pbf.writeSVarint(spotEast(spot) - spotEast(last));
    pbf.writeSVarint(spotNorth(spot) - spotNorth(last));
    last = spot;
  }
}

function readStreet(pbf: PbfReader): Street {
  const end = pbf.readVarint() + pbf.pos;
  const street: Street = { kind: pbf.readVarint() as StreetKind, spots: [] };
  for (let east = 0, north = 0; pbf.pos < end;) {
    east += pbf.readSVarint();
    north += pbf.readSVarint();
    street.spots.push(spotAt(east, north));
  }
  return street;
}

export function packStreets({ streets, cuts }: TileStreets): Buffer {
  const writer = new TileStreetsWriter();
  for (const street of streets) writer.addStreet(street);
  for (const cut of cuts) writer.addCut(cut);
  return Buffer.from(writer.finish());
}

export function unpackStreets(packed: Uint8Array): TileStreets {
  const pbf = new PbfReader(packed);
  const tile: TileStreets = { streets: [], cuts: [] };
  for (let field; (field = pbf.nextField());) {
    if (field === Field.street) tile.streets.push(readStreet(pbf));
    if (field === Field.cut) tile.cuts.push(pbf.readVarint());
  }
  return tile;
}

/** Splits streets into stretches, which meet each other and the tile's border only at their ends. */
export function splitAtJunctions({ streets, cuts }: TileStreets): TileStreets {
  const isShared = new Map<Spot, boolean>();
  for (const { spots } of streets) for (const spot of spots) isShared.set(spot, isShared.has(spot));
  const stretches: Street[] = [];
  for (const { kind, spots } of streets) {
    for (let start = 0, i = 1; i < spots.length; i++) {
      if (i < spots.length - 1 && !isShared.get(spots[i]) && !isOnBorder(spots[i])) continue;
      stretches.push({ kind, spots: spots.slice(start, i + 1) });
      start = i;
    }
  }
  return { streets: stretches, cuts };
}
