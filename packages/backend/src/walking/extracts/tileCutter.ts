import { remember } from "../../core/remember";
import { type Position, spotAt, TILE_SIZE, tileCorner, tileKeyAt } from "../network/tileGrid";
import {
  type StreetKind,
  packStreets,
  splitAtJunctions,
  type Street,
  TileStreetsWriter,
  unpackStreets,
} from "../network/tileStreets";

/** An unbroken run of one way. */
export interface Run {
  kind: StreetKind;
  positions: Position[];
  /** Whether the way goes on from there, outside the extract. */
  cutAtStart: boolean;
  cutAtEnd: boolean;
}

/** How far along from one coordinate to another each tile border is, from 0 to 1. */
function borderShares(from: number, to: number): number[] {
  const shares: number[] = [];
  const first = (Math.floor(Math.min(from, to) / TILE_SIZE) + 1) * TILE_SIZE;
  for (let border = first; border < Math.max(from, to); border += TILE_SIZE) {
    shares.push((border - from) / (to - from));
  }
  return shares;
}

/** Adds a position wherever the line crosses a border, and drops those that repeat. */
function withBorderCrossings(positions: readonly Position[]): Position[] {
  const line = positions.slice(0, 1);
  const add = (next: Position): void => {
    const { x, y } = line[line.length - 1];
    if (next.x !== x || next.y !== y) line.push(next);
  };
  for (const to of positions) {
    const from = line[line.length - 1];
    if (tileKeyAt(from.x, from.y) !== tileKeyAt(to.x, to.y)) {
      const shares = [...borderShares(from.x, to.x), ...borderShares(from.y, to.y)];
      for (const share of shares.sort((a, b) => a - b)) {
        add({
          x: Math.round(from.x + share * (to.x - from.x)),
          y: Math.round(from.y + share * (to.y - from.y)),
        });
      }
    }
    add(to);
  }
  return line;
}

/** Shares streets out among the tiles that they pass through, packing them as it goes. */
export class TileCutter {
  private readonly writers = new Map<number, TileStreetsWriter>();

  get tileCount(): number {
    return this.writers.size;
  }

  add({ kind, positions, cutAtStart, cutAtEnd }: Run): void {
    const line = withBorderCrossings(positions);
    const pieces: (Street & { key: number })[] = [];
    for (let i = 1; i < line.length; i++) {
      const from = line[i - 1];
      const to = line[i];
      const key = tileKeyAt((from.x + to.x) / 2, (from.y + to.y) / 2);
      const corner = tileCorner(key);
      if (pieces.at(-1)?.key !== key) {
        pieces.push({ key, kind, spots: [spotAt(from.x - corner.x, from.y - corner.y)] });
      }
      pieces[pieces.length - 1].spots.push(spotAt(to.x - corner.x, to.y - corner.y));
    }
    pieces.forEach((piece, i) => {
      const writer = remember(this.writers, piece.key, () => new TileStreetsWriter());
      writer.addStreet(piece);
      if (cutAtStart && i === 0) writer.addCut(piece.spots[0]);
      if (cutAtEnd && i === pieces.length - 1) writer.addCut(piece.spots[piece.spots.length - 1]);
    });
  }

  /** Each tile as it is stored. Splitting its streets here spares every server the work. */
  *finish(): Generator<{ key: number; streets: Buffer }> {
    for (const [key, writer] of this.writers) {
      yield { key, streets: packStreets(splitAtJunctions(unpackStreets(writer.finish()))) };
    }
  }
}
