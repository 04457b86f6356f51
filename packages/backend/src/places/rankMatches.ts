import { MAX_PLACES } from "@sorosoro/contract";
import type { Database } from "../core/database";
import { toHiragana } from "../core/romanise";
import { findHouses, type House } from "./findHouses";
import type { Match } from "./findMatches";
import { groupRecords, mergeRecords, type StoredRecord } from "./mergeRecords";
import type { Probe } from "./query/probe";
import { AS_TYPED_BONUS, CLOSE_RANGE, HOUSE_FOUND_BONUS, HUB_LINES, SCORE_RANGE } from "./ranking";

export interface Result extends StoredRecord {
  score: number;
  /** It stands for a house that isn't known. */
  approximate?: boolean;
}

const MAX_TOWNS_BEFORE_HUB = 3;

function atHouse({ record, municipality, score }: Result, { number, lat, lon }: House): Result {
  const { ja, kana, en } = record.names;
  const names = { ja: ja + number, kana: kana && kana + number, en: en && `${en} ${number}` };
  return {
    record: { ...record, id: `${record.id}:${number}`, names, lat, lon },
    municipality,
    score: score + HOUSE_FOUND_BONUS,
  };
}

/**
 * An address can be read in several ways, and a worse one counts only if no better one finds a
 * town: 春日1-16 is in 春日一丁目, where there is one, and not lot 1-16 of 春日.
 */
function likelyMatches(found: readonly Match[]): Match[] {
  const bestAddress = found.find(({ probe }) => probe.house);
  const bestPart = found.find(({ probe }) => probe.partial) ?? found[0];
  return found.filter(({ score, probe, record }) => {
    // 大通公園 is as likely to be by 大通駅 as to be a slip for 大宮公園.
    if (probe.partial)
      return score >= (record.sort === "town" ? found[0] : bestPart).score - CLOSE_RANGE;
    if (!probe.house || !bestAddress) return score >= found[0].score - SCORE_RANGE;
    return probe.score >= bestAddress.probe.score && score >= bestAddress.score - CLOSE_RANGE;
  });
}

function asksForHouse({ house = [], partial }: Probe): boolean {
  return partial === "address" || house.length > 0;
}

function inHiragana(text: string): string {
  return toHiragana(text.normalize("NFKC"));
}

function resultOf(match: Match, typed: string): Result {
  const { ja, kana = ja } = match.record.names;
  const score = match.score + ([ja, kana].map(inHiragana).includes(typed) ? AS_TYPED_BONUS : 0);
  const groups = match.namesakes ? groupRecords([match, ...match.namesakes]) : [];
  const group = groups.find((one) => one.includes(match)) ?? [match];
  const { record, municipality } = match.record.sort === "town" ? match : mergeRecords(group);
  return { record, municipality, score };
}

/** Dozens of hamlets are called しん, and whoever has typed that much is more likely bound for 新宿. */
function withHubsInSight(results: Result[]): Result[] {
  const isHub = ({ record }: Result): boolean => (record.lineCount ?? 0) >= HUB_LINES;
  const towns = results.filter(({ record }) => record.sort === "town");
  if (towns.length <= MAX_TOWNS_BEFORE_HUB) return results;
  const cut = results.indexOf(towns[MAX_TOWNS_BEFORE_HUB]);
  if (results.slice(0, cut).some(isHub)) return results;
  const rest = results.slice(cut);
  return [...results.slice(0, cut), ...rest.filter(isHub), ...rest.filter((one) => !isHub(one))];
}

/** One result a place, best first. */
export async function rankMatches(
  database: Database,
  found: readonly Match[],
  query: string,
): Promise<Result[]> {
  const matches = likelyMatches(found);
  const houses = await findHouses(
    database,
    matches.map(({ municipality, record, probe }) => ({
      municipality,
      town: record.names.ja,
      numbers: probe.house ?? [],
    })),
  );
  const typed = inHiragana(query);
  const results = matches
    .map((match, at): Result => {
      const [result, house] = [resultOf(match, typed), houses[at]];
      if (house) return atHouse(result, house);
      return asksForHouse(match.probe) ? { ...result, approximate: true } : result;
    })
    .sort((a, b) => b.score - a.score);
  const distinct = results.filter(
    ({ record }, at) => results.findIndex((other) => other.record.id === record.id) === at,
  );
  return withHubsInSight(distinct).slice(0, MAX_PLACES);
}
