import type { Junction, StreetTile } from "./streetTile";

/**
 * The junctions that one search has been to. A tile remembers each one's place in the list, and
 * that is believed only if the list agrees, so nothing is cleared between searches. It follows
 * that a search must have its answers before the next one begins.
 */
export class Visits<Visit extends Junction> {
  readonly list: Visit[] = [];

  find(tile: StreetTile, junction: number): Visit | undefined {
    const number = tile.visitNumbers[junction];
    if (number >= this.list.length) return undefined;
    const visit = this.list[number];
    return visit.junction === junction && visit.tile === tile ? visit : undefined;
  }

  /** It takes over from any earlier visit to the same junction. */
  add(visit: Visit): void {
    visit.tile.visitNumbers[visit.junction] = this.list.length;
    this.list.push(visit);
  }
}
