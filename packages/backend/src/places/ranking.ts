/**
 * A match's score is the sum of how it matched, how prominent the place is and whether it is
 * served, less any doubt about the way the query was read. Weights and tiers are stored with the
 * keys, so a change to them reaches a database as its data is loaded again.
 */

export const MATCH_SCORE = {
  exact: 1000,
  prefix: 500,
  misspelt: 470,
  /** Of the right sort and in the right area, whatever its name. */
  sort: 400,
  /** Only part of the query is a name. */
  partial: 200,
} as const;

/**
 * Taken off a key that isn't the place's own name. A later word falls behind every prefix, and a
 * stop that is named after a hospital behind the hospitals.
 */
export const KEY_PENALTY = { otherName: 10, jointName: 40, namedAfter: 60, ending: 520 } as const;

/** Taken off a reading of the query that isn't simply a name. */
export const DOUBT = {
  placeWord: 10,
  /** 熊本市中央区 is the ward in the city, sooner than the city in the ward. */
  areaLast: 5,
  /** More than being served makes up for. */
  houseNumber: 40,
  area: 60,
  /** A name only begins as typed, and is of the sort that was typed after it. */
  wordsApart: 80,
  /** Some of what was typed is taken for a building's name, and ignored. */
  ignoredText: 100,
  /** Nothing shows where the area ends: 熊本城 is not the town of 城 in 熊本. */
  unmarkedArea: 520,
} as const;

/** Puts a bus stop ahead of a one-line station that no loaded timetable comes near. */
export const SERVED_BONUS = 25;
/** Tells 大野 from 小野 and 大阪 from 大坂, which share a key. */
export const AS_TYPED_BONUS = 4;
/** 渋谷区神南1丁目 is an address, though a bus stop there has the same name. */
export const WRITTEN_AS_ADDRESS_BONUS = 120;
export const HOUSE_FOUND_BONUS = 30;
/** What falls this far behind the best match is noise. */
export const SCORE_RANGE = 750;
/** The same for a guess, which is worth showing only beside other guesses as good. */
export const CLOSE_RANGE = 60;

/** A prefix reads a bounded number of keys from each tier, so towns can't crowd out stations. */
export const Tier = {
  hub: 0,
  interchange: 1,
  station: 2,
  stop: 3,
  landmark: 4,
  town: 5,
  partOfTown: 6,
  ending: 7,
} as const;

export interface Prominence {
  tier: number;
  weight: number;
}

export const PROMINENCE = {
  airport: { tier: Tier.interchange, weight: 48 },
  municipality: { tier: Tier.station, weight: 38 },
  townHall: { tier: Tier.landmark, weight: 32 },
  sight: { tier: Tier.landmark, weight: 29 },
  hospital: { tier: Tier.landmark, weight: 29 },
  stop: { tier: Tier.stop, weight: 30 },
  school: { tier: Tier.landmark, weight: 27 },
  shop: { tier: Tier.landmark, weight: 22 },
  other: { tier: Tier.landmark, weight: 20 },
  town: { tier: Tier.town, weight: 18 },
  chome: { tier: Tier.partOfTown, weight: 16 },
  hamlet: { tier: Tier.partOfTown, weight: 5 },
} as const satisfies Record<string, Prominence>;

export const HUB_LINES = 4;

export function stationProminence(lineCount: number): Prominence {
  const weight = Math.round(50 + 15 * Math.log2(lineCount));
  if (lineCount >= HUB_LINES) return { tier: Tier.hub, weight };
  return { tier: lineCount >= 2 ? Tier.interchange : Tier.station, weight };
}
