import type { Names, Point } from "@sorosoro/contract";
import { MAX_KEY_LENGTH, withoutBrackets } from "./keys/nameKeys";
import { withoutParticles, writtenKey } from "./keys/writtenKey";

/**
 * A place as one source knows it. Sources never touch each other's records, which is why they load
 * in any order and at once; records of the same place are merged as they are read.
 */
export interface PlaceRecord extends Point {
  id: string;
  sort: "station" | "stop" | "landmark" | "town";
  /** A station's are without the word for one. */
  names: Names;
  /** Only a feed's record has these two. */
  stopId?: string;
  operators?: Names[];
  lineCount?: number;
  /** Tells a station from another of its name a few streets away. */
  railway?: string;
}

/** Records are of one place if they share this and are close together. Towns have one source. */
export function mergeKey({ sort, names }: PlaceRecord): string | undefined {
  if (sort === "town") return undefined;
  const name = sort === "station" ? withoutBrackets(names.ja) : names.ja;
  return `${sort}:${withoutParticles(writtenKey(name.slice(0, MAX_KEY_LENGTH)))}`;
}
