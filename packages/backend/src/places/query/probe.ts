export interface Spellings {
  keys: string[];
  /** Finds the keys that are longer than one of these and begin with it, instead of the same ones. */
  prefix: boolean;
  /** LIKE patterns, one of which a longer key must fit. */
  patterns?: string[];
}

/** One look-up in the index. A query becomes several, which go to PostgreSQL together. */
export interface Probe extends Spellings {
  /** The codes of the municipalities to look in. */
  area?: number[];
  /** `Trait` bits, all of which a key must have. */
  traits: number;
  score: number;
  /** The numbers left over after the town or chōme: block, house and perhaps a room. */
  house?: number[];
  /** Only part of the query is looked for. An address has then lost its numbers. */
  partial?: "name" | "address";
}
