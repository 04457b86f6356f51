import { nameKeys } from "../keys/nameKeys";
import { Trait } from "../keys/placeWords";
import { MATCH_SCORE } from "../ranking";
import { type AddressReading, addressProbes } from "./addressProbes";
import { cutsOf, type Reading } from "./areaReadings";
import type { Gazetteer } from "./gazetteer";
import { misspellings } from "./misspellings";
import { nameProbes, splitPlaceWord } from "./nameProbes";
import type { Probe } from "./probe";

// What to look up when a query finds nothing as it was typed.

const MAX_SHORTENINGS = 12;
const MAX_LEADING_WORDS = 3;
/** For each cut, so that more of the query outweighs a more prominent place. */
const SHORTENING_COST = 100;

export function misspeltProbes({ name, area, doubt }: Reading): Probe[] {
  const split = splitPlaceWord(name);
  if (split?.stem === "") return [];
  // Stations and stops are filed without the word for one.
  const sort = (split?.word.trait ?? 0) & (Trait.station | Trait.stop);
  return misspellings(split && sort ? split.stem : name).map((spellings) => ({
    ...spellings,
    area,
    traits: Trait.whole | sort,
    score: MATCH_SCORE.misspelt - doubt,
  }));
}

export function misspeltAddressProbes(reading: AddressReading): Probe[] {
  const doubt = reading.doubt + MATCH_SCORE.exact - MATCH_SCORE.misspelt;
  return addressProbes({ ...reading, doubt }, misspellings);
}

/** 熊本城ホール gives 熊本城, and an address that isn't listed gives its town or municipality. */
export function shortenedProbes(reading: Reading | AddressReading, gazetteer: Gazetteer): Probe[] {
  const { area } = reading;
  // No part of "đại học" in "đại học Osaka" is a name.
  const stem = splitPlaceWord(reading.name)?.stem;
  const name = stem !== undefined && reading.name.endsWith(stem) ? stem : reading.name;
  const isAddress = "numbers" in reading;
  const isBreak = (cut: number): boolean =>
    name[cut - 1] === " " ||
    (!/[a-z-]/.test(name[cut - 1]) &&
      (isAddress || name[cut] === "駅" || cut >= Math.max(2, name.length / 3)));
  const fronts = [...cutsOf(name).filter(isBreak), name.length].map((cut) => name.slice(0, cut));
  return fronts.slice(0, MAX_SHORTENINGS).map((front, at) => ({
    keys: nameKeys(front),
    prefix: false,
    area,
    traits:
      isAddress && !gazetteer.areaNamed(front)?.marked ? Trait.town | Trait.whole : Trait.whole,
    score: MATCH_SCORE.partial - SHORTENING_COST * (fronts.length - at),
    partial: isAddress ? "address" : "name",
  }));
}

/** "The Kyoto station" and "cửa tây ga Yokohama" end in a name, with the word for its sort. */
export function laterWordProbes(text: string, gazetteer: Gazetteer): Probe[] {
  const words = text.split(" ");
  return words
    .map((_, at) => words.slice(at).join(" "))
    .slice(1, 1 + MAX_LEADING_WORDS)
    .flatMap((name, at) => {
      if (!splitPlaceWord(name)?.stem) return [];
      const doubt = MATCH_SCORE.exact - MATCH_SCORE.partial + SHORTENING_COST * at;
      return nameProbes({ name, doubt }, gazetteer);
    })
    .filter(({ prefix }) => !prefix)
    .map((probe) => ({ ...probe, partial: "name" }));
}

/** Near a boundary, the rider and the index may well put a place in different municipalities. */
export function widenedProbes({ name, area }: Reading, gazetteer: Gazetteer): Probe[] {
  const split = splitPlaceWord(name);
  // A city's airport is often outside it, but another town's hall or hospital is not its own.
  if (!area || (split?.stem === "" && split.word.trait !== Trait.airport)) return [];
  const wider = {
    name,
    area: gazetteer.around(area),
    doubt: MATCH_SCORE.exact - MATCH_SCORE.misspelt,
  };
  return nameProbes(wider, gazetteer).filter(({ prefix }) => !prefix);
}
