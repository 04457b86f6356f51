import { nameKeys } from "../keys/nameKeys";
import { Trait } from "../keys/placeWords";
import { DOUBT, MATCH_SCORE } from "../ranking";
import { type AddressReading, addressProbes, addressReadings } from "./addressProbes";
import { areaReadings, cutsOf, type Reading } from "./areaReadings";
import { cleanQuery, trimBreaks } from "./cleanQuery";
import type { Gazetteer } from "./gazetteer";
import { misspellings } from "./misspellings";
import { nameProbes, splitPlaceWord } from "./nameProbes";
import type { Probe } from "./probe";

/** What to look up for a query. The later sets cost more, and most searches never need them. */
export interface ParsedQuery {
  asTyped: Probe[];
  misspelt(): Probe[];
  inPart(): Probe[];
}

const MAX_SHORTENINGS = 12;
/** For each cut, so that more of the query outweighs a more prominent place. */
const SHORTENING_COST = 100;

function misspeltProbes({ name, area, doubt }: Reading): Probe[] {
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

/** 新宿駅東口 gives 新宿駅, and an address in a hamlet or chōme that isn't listed gives its town. */
function shortenedProbes(reading: Reading | AddressReading): Probe[] {
  const { name, area } = reading;
  const lost = "numbers" in reading;
  const shortest = area ? 1 : Math.max(2, name.length / 4);
  const fronts = [...cutsOf(name), name.length]
    .map((cut) => trimBreaks(name.slice(0, cut)))
    .filter(({ length }) => length >= shortest);
  return fronts.slice(0, MAX_SHORTENINGS).map((front, at) => ({
    keys: nameKeys(front),
    prefix: false,
    area,
    traits: lost ? Trait.town | Trait.whole : Trait.whole,
    score: MATCH_SCORE.partial - SHORTENING_COST * (fronts.length - at),
    lost,
  }));
}

/** Near a boundary, the rider and the index may well put a place in different municipalities. */
function widenedProbes({ name, area }: Reading, gazetteer: Gazetteer): Probe[] {
  if (!area) return [];
  const wider = {
    name,
    area: gazetteer.around(area),
    doubt: MATCH_SCORE.exact - MATCH_SCORE.misspelt,
  };
  return nameProbes(wider, gazetteer).filter(({ prefix }) => !prefix);
}

function worthSending(probes: Probe[]): Probe[] {
  return probes.filter(({ keys }) => keys.length > 0);
}

export function parseQuery(query: string, gazetteer: Gazetteer): ParsedQuery {
  const text = cleanQuery(query);
  const readings = areaReadings(text, gazetteer);
  const addresses = addressReadings(text, gazetteer);
  // The text as it is, and with the most that is clearly an area taken off.
  const likeliest = readings.slice(0, 2).filter(({ doubt }) => doubt < DOUBT.unmarkedArea);
  const placedAddresses = addresses
    .filter(({ area, doubt }) => area && doubt < DOUBT.unmarkedArea)
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, 2);
  return {
    asTyped: worthSending([
      ...readings.flatMap((reading) => nameProbes(reading, gazetteer)),
      ...addresses.flatMap(addressProbes),
    ]),
    misspelt: () => worthSending(likeliest.flatMap(misspeltProbes)),
    inPart: () =>
      worthSending([
        ...likeliest.flatMap((reading) => widenedProbes(reading, gazetteer)),
        ...[...placedAddresses, ...likeliest].flatMap(shortenedProbes),
      ]),
  };
}
