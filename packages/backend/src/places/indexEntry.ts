import { romanise } from "../core/romanise";
import {
  MAX_KEY_LENGTH,
  nameEndings,
  nameKeys,
  jointNames,
  withoutBrackets,
} from "./keys/nameKeys";
import { LISTED_TRAITS, PLACE_WORDS, Trait, traitKey } from "./keys/placeWords";
import { soundKey } from "./keys/soundKey";
import type { PlaceRecord } from "./placeRecord";
import { KEY_PENALTY, type Prominence, Tier } from "./ranking";

/** A record, with what the index needs to file it. */
export interface IndexEntry {
  record: PlaceRecord;
  prominence: Prominence;
  /** Beyond those that its sort and its name give. */
  traits?: number;
  otherNames?: string[];
  /** A town's later words. Those of other places are found in their names. */
  endings?: string[];
  /** Where it is known. Otherwise it is that of the nearest town, preferring one in `address`. */
  municipality?: number;
  address?: string;
}

interface IndexKey extends Prominence {
  key: string;
  traits: number;
}

function traitsOf({ record: { sort, names }, traits = 0 }: IndexEntry): number {
  if (sort === "town") return traits;
  return PLACE_WORDS.filter(({ written }) => written.some((word) => names.ja.includes(word)))
    .map(({ trait }) => trait)
    .filter((trait) => LISTED_TRAITS.includes(trait))
    .reduce((all, trait) => all | trait, sort === "landmark" ? traits : traits | Trait[sort]);
}

export function keysOf(entry: IndexEntry): IndexKey[] {
  const { record, prominence, otherNames = [], endings = [] } = entry;
  const { ja, kana, en, vi } = record.names;
  const traits = traitsOf(entry);
  const keys = new Map<string, IndexKey>();
  const file = (spellings: string[], penalty: number, whole = true): void => {
    for (const key of spellings) {
      if (!key || key.length > MAX_KEY_LENGTH || keys.has(key)) continue;
      keys.set(key, {
        key,
        tier: whole ? prominence.tier : Tier.ending,
        weight: prominence.weight - penalty,
        traits: traits | (whole ? Trait.whole : Trait.ending),
      });
    }
  };

  const ownNames = [ja, en, vi].filter((name) => name !== undefined);
  file([...new Set([...ownNames, ...ownNames.map(withoutBrackets)])].flatMap(nameKeys), 0);
  if (kana) file([...new Set([kana, withoutBrackets(kana)])].map(soundKey), 0);
  file(otherNames.flatMap(nameKeys), KEY_PENALTY.otherName);
  file(endings.flatMap(nameKeys), KEY_PENALTY.ending, false);
  if (record.sort !== "town") {
    const names = kana ? [...ownNames, romanise(kana)] : ownNames;
    file(names.flatMap(jointNames).flatMap(nameKeys), KEY_PENALTY.jointName);
    file(names.flatMap(nameEndings).flatMap(nameKeys), KEY_PENALTY.ending, false);
    const sorts = LISTED_TRAITS.filter((trait) => traits & trait).map(traitKey);
    file(sorts, record.sort === "landmark" ? 0 : KEY_PENALTY.namedAfter, false);
  }
  return [...keys.values()];
}
