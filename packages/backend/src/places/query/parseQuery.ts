import { nameKeys } from "../keys/nameKeys";
import { Trait } from "../keys/placeWords";
import { DOUBT, MATCH_SCORE } from "../ranking";
import { type AddressReading, addressProbes, addressReadings } from "./addressProbes";
import { areaReadings, cutsOf, type Reading } from "./areaReadings";
import { cleanQuery, trimBreaks } from "./cleanQuery";
import type { Gazetteer } from "./gazetteer";
import { misspeltKeys } from "./misspellings";
import { nameProbes, splitPlaceWord } from "./nameProbes";
import type { Probe } from "./probe";

/** What to look up for a query. The later sets cost more, and most searches never need them. */
export interface ParsedQuery {
  asTyped: Probe[];
  misspelt(): Probe[];
  shortened(): Probe[];
}

const MAX_SHORTENINGS = 12;
/** So that a longer part of the query outweighs a more prominent place. */
const SHORTENING_COST = 40;

function misspeltProbes({ name, area }: Reading): Probe[] {
  const split = splitPlaceWord(name);
  const probe = { prefix: false, area, traits: Trait.whole, score: MATCH_SCORE.misspelt };
  if (split && !split.stem) return [];
  // Stations and stops are filed without the word for one.
  return split && split.word.trait & (Trait.station | Trait.stop)
    ? [{ ...probe, keys: misspeltKeys(split.stem), traits: Trait.whole | split.word.trait }]
    : [{ ...probe, keys: misspeltKeys(name) }];
}

/** 新宿駅東口 gives 新宿駅, and an address in a hamlet that isn't listed gives its town. */
function shortenedProbes(reading: Reading | AddressReading, gazetteer: Gazetteer): Probe[] {
  const { name, area } = reading;
  const shortest = area ? 1 : Math.max(2, name.length / 3);
  const fronts = cutsOf(name)
    .map((cut) => trimBreaks(name.slice(0, cut)))
    .filter(({ length }) => length >= shortest)
    .slice(0, MAX_SHORTENINGS);
  return fronts.flatMap((front, at) => {
    const score = MATCH_SCORE.partial - SHORTENING_COST * (fronts.length - at);
    if ("numbers" in reading) {
      const keys = nameKeys(front);
      return {
        keys,
        prefix: false,
        area,
        traits: Trait.town,
        score: score + MATCH_SCORE.prefix,
        lost: true,
      };
    }
    return nameProbes({ name: front, area, doubt: MATCH_SCORE.exact - score }, gazetteer)
      .filter(({ prefix }) => !prefix)
      .map((probe) => ({ ...probe, traits: probe.traits | Trait.whole }));
  });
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
  const placedAddresses = addresses.filter(({ area, doubt }) => area && doubt < DOUBT.unmarkedArea);
  return {
    asTyped: worthSending([
      ...readings.flatMap((reading) => nameProbes(reading, gazetteer)),
      ...addresses.flatMap(addressProbes),
    ]),
    misspelt: () => worthSending(likeliest.flatMap(misspeltProbes)),
    shortened: () =>
      worthSending(
        [...placedAddresses, ...likeliest].flatMap((reading) =>
          shortenedProbes(reading, gazetteer),
        ),
      ),
  };
}
