import { type Language, nameIn, type Place, type PlacesQuery } from "@sorosoro/contract";
import type { Database } from "../core/database";
import { findMatches, type Match } from "./findMatches";
import { readMunicipalities } from "./municipalities";
import { createGazetteer, type Gazetteer } from "./query/gazetteer";
import { parseQuery } from "./query/parseQuery";
import { rankMatches, type Result } from "./rankMatches";
import { MATCH_SCORE } from "./ranking";

/** With 280,000 towns, a slip of the finger often happens to begin one's name. */
function isConvincing({ score, probe, record }: Match): boolean {
  return score > MATCH_SCORE.partial && !(probe.prefix && record.sort === "town");
}

function placeOf(result: Result, language: Language, gazetteer: Gazetteer): Place {
  const { id, sort, names, lat, lon, stopId, operators } = result.record;
  return {
    id,
    kind: sort === "station" || sort === "stop" ? sort : "address",
    name: nameIn(names, language),
    lat,
    lon,
    names,
    municipality: gazetteer.municipalityNames(result.municipality),
    ...(sort === "stop" && { stopId, operators }),
    approximate: result.approximate,
  };
}

/** Most searches are one statement. Only the names of areas are kept between them. */
export function createPlaceSearch(database: Database): (query: PlacesQuery) => Promise<Place[]> {
  let current = createGazetteer([]);
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    current = createGazetteer(await readMunicipalities(database));
  }

  return async function search({ q, language }): Promise<Place[]> {
    const gazetteer = current;
    const parsed = parseQuery(q, gazetteer);
    const { matches, stamp } = await findMatches(database, parsed.asTyped);
    if (stamp !== gazetteer.stamp) {
      await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
      return search({ q, language });
    }
    if (!matches.some(isConvincing)) {
      const guesses = [...parsed.misspelt(), ...(matches.length > 0 ? [] : parsed.inPart())];
      if (guesses.length > 0) matches.push(...(await findMatches(database, guesses)).matches);
      matches.sort((a, b) => b.score - a.score);
    }
    const results = await rankMatches(database, matches, q);
    return results.map((result) => placeOf(result, language, gazetteer));
  };
}
