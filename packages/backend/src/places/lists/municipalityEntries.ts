import type { Point } from "@sorosoro/contract";
import { prefectureNames } from "../../core/prefectures";
import { remember } from "../../core/remember";
import { toHiragana } from "../../core/romanise";
import type { IndexEntry } from "../indexEntry";
import { soundKey } from "../keys/soundKey";
import { mostCentral } from "../../core/mostCentral";
import { type AreaName, type Municipality, prefectureOf } from "../municipalities";
import { areaNames } from "../query/gazetteer";
import { PROMINENCE } from "../ranking";
import { titleCase, type TownRow } from "./townRow";

const PREFECTURE_SUFFIXES: Record<string, string> = { 都: "to", 府: "fu", 県: "ken" };
const ENGLISH_SUFFIXES: Record<string, string> = {
  市: "City",
  区: "Ward",
  町: "Town",
  村: "Village",
};

/** 札幌市中央区 and SAPPORO SHI CHUO KU give a city and a ward. */
function partsOf({
  市区町村名: name,
  市区町村名カナ: kana,
  市区町村名ローマ字: romaji,
}: TownRow): AreaName[] {
  const names = /^(.+郡)(.+[町村])$|^(.+市)(.+区)$/.exec(name)?.slice(1).filter(Boolean) ?? [name];
  const spellings = romaji.toLowerCase().split(/(?<= gun| shi) (?=\S+ )/);
  // Only the romaji shows where the first part's reading ends.
  const cut = Array.from(kana).findIndex(
    (_, at) => soundKey(kana.slice(0, at)) === soundKey(spellings[0]),
  );
  const readings =
    names.length === 1 ? [kana] : cut > 0 ? [kana.slice(0, cut), kana.slice(cut)] : [];
  return names.map((ja, at) => {
    const [, stem = "", suffix = ""] = /^(.+) (\w+)$/.exec(spellings[at] ?? "") ?? [];
    return {
      ja,
      kana: readings[at] ? toHiragana(readings[at]) : undefined,
      stem: titleCase(stem),
      suffix,
    };
  });
}

export function municipalityOf(row: TownRow): Municipality {
  const code = row.市区町村コード;
  const { ja, en = ja } = prefectureNames(prefectureOf(code));
  const own = partsOf(row);
  const [last, larger] = own.toReversed();
  // A county is left out, as on a road sign; a ward would be one of many without its city.
  const english =
    larger?.suffix === "shi" ? new Set([`${last.stem}-ku`, larger.stem, en]) : [last.stem, en];
  return {
    code,
    names: {
      ja: ja + row.市区町村名,
      kana: toHiragana(row.都道府県名カナ + row.市区町村名カナ) || undefined,
      en: [...english].filter(Boolean).join(", "),
    },
    parts: [{ ja, stem: en, suffix: PREFECTURE_SUFFIXES[ja.slice(-1)] ?? "" }, ...own],
  };
}

/** Each municipality, and each city that has wards, as a place at its most central town. */
export function municipalityEntries(
  municipalities: readonly Municipality[],
  towns: readonly IndexEntry[],
): IndexEntry[] {
  const areas = new Map<string, { part: AreaName; points: (Point & { code: number })[] }>();
  const areasByCode = new Map(
    municipalities.map(({ code, parts }) => [
      code,
      parts.flatMap((part, at) => {
        if (at === 0 || part.suffix === "gun") return [];
        const id = parts
          .slice(0, at + 1)
          .map(({ ja }) => ja)
          .join("");
        return remember(areas, id, () => ({ part, points: [] }));
      }),
    ]),
  );
  for (const { record, municipality: code = 0 } of towns) {
    const point = { lat: record.lat, lon: record.lon, code };
    for (const { points } of areasByCode.get(code) ?? []) points.push(point);
  }
  return Array.from(areas, ([id, { part, points }]) => {
    const { lat, lon, code } = mostCentral(points);
    const { marked, bare } = areaNames(part);
    const en = part.stem ? `${part.stem} ${ENGLISH_SUFFIXES[part.ja.slice(-1)]}` : undefined;
    return {
      record: {
        id: `area:${id}`,
        sort: "town",
        names: { ja: part.ja, kana: part.kana, en },
        lat,
        lon,
      },
      prominence: PROMINENCE.municipality,
      municipality: code,
      otherNames: [...marked, ...bare],
    };
  });
}
