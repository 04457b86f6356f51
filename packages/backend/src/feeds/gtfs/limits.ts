import { InputError } from "../../core/inputError";

/** Each is about ten times what Toei Bus needs, or more. */
export const LIMITS = {
  "MB of text": 1024,
  "rows in one file": 10_000_000,
  "ids in one file": 1_000_000,
  routes: 10_000,
  "stops in one trip": 1000,
  "trips from frequencies.txt": 1_000_000,
  "fares between pairs of stops": 50_000_000,
  "rules from transfers.txt": 1_000_000,
} as const;

export const MEGABYTE: number = 2 ** 20;
export const MAX_FEED_BYTES: number = LIMITS["MB of text"] * MEGABYTE;

export function checkLimit(what: keyof typeof LIMITS, count: number, where = "the feed"): void {
  if (count <= LIMITS[what]) return;
  throw new InputError(
    `${where} is past the limit of ${LIMITS[what].toLocaleString("en")} ${what}`,
  );
}
