import type { Edition, Pattern } from "./edition";

export const UNKNOWN_FARE = 0xffff;

/** Where a fare table holds the ride between two calls: a triangle, with a row for each `alight`. */
export function fareIndex(board: number, alight: number): number {
  return (alight * (alight - 1)) / 2 + board;
}

/** The adult cash fare in yen between two of a pattern's calls, if the feed gives exactly one. */
export function rideFare(
  edition: Edition,
  pattern: Pattern,
  board: number,
  alight: number,
): number | undefined {
  if (pattern.fares === undefined) return undefined;
  const fares = edition.fares[pattern.fares];
  const yen = fares[fares.length === 1 ? 0 : fareIndex(board, alight)];
  return yen === UNKNOWN_FARE ? undefined : yen;
}
