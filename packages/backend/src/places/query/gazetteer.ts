import type { Names } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import { soundKey } from "../keys/soundKey";
import { withoutParticles, writtenKey } from "../keys/writtenKey";
import { type AreaName, prefectureOf, type StoredMunicipality } from "../municipalities";

/** Every prefecture, county, city, ward, town and village that goes by one name. */
export interface Area {
  /** The codes of the municipalities in them. */
  codes: number[];
  /** In Japanese, without 市 or 県. */
  stems: string[];
  /** The name says that it is an area's, as 熊本市 and Uto City do and 熊本 doesn't. */
  marked: boolean;
}

/** The names of areas, which a server keeps in memory to take a query apart. */
export interface Gazetteer {
  /** The highest id among the municipalities that it was made from. */
  stamp: number | null;
  areaNamed(name: string): Area | undefined;
  /** Every municipality of the prefectures that these are in. */
  around(codes: readonly number[]): number[];
  municipalityNames(code: number | null): Names | undefined;
}

const TRANSLATIONS: Record<string, { after: string[]; before: string[] }> = {
  ken: { after: ["prefecture", "pref"], before: ["tinh"] },
  fu: { after: ["prefecture"], before: ["tinh"] },
  to: { after: ["prefecture", "metropolis"], before: [] },
  gun: { after: ["district", "county"], before: [] },
  shi: { after: ["city"], before: ["thanh pho", "tp"] },
  ku: { after: ["ward", "city"], before: ["quan"] },
  machi: { after: ["town", "cho"], before: ["thi tran"] },
  cho: { after: ["town", "machi"], before: ["thi tran"] },
  mura: { after: ["village", "son"], before: [] },
  son: { after: ["village", "mura"], before: [] },
};

function areaKey(name: string): string {
  return soundKey(name) || withoutParticles(writtenKey(name));
}

/** What an area is called with a word such as 市, "city" or "tỉnh", and without one. */
export function areaNames({ ja, kana = "", stem, suffix }: AreaName): {
  marked: string[];
  bare: string[];
} {
  const { after = [], before = [] } = TRANSLATIONS[suffix] ?? {};
  const marked = [
    ja,
    kana,
    ...[suffix, ...after].map((word) => `${stem} ${word}`),
    ...before.map((word) => `${word} ${stem}`),
  ];
  return { marked, bare: [ja.replace(/(?<=.)[都府県郡市区町村]$/, ""), stem] };
}

export function createGazetteer(municipalities: readonly StoredMunicipality[]): Gazetteer {
  const parts = new Map<string, { part: AreaName; codes: number[] }>();
  for (const { code, parts: own } of municipalities) {
    for (const part of own) {
      remember(parts, part.ja + part.stem, () => ({ part, codes: [] })).codes.push(code);
    }
  }

  const areas = new Map<string, Area>();
  for (const { part, codes } of parts.values()) {
    const names = areaNames(part);
    const add = (name: string, marked: boolean): void => {
      const area = remember(areas, areaKey(name), () => ({ codes: [], stems: [], marked }));
      area.codes.push(...codes.filter((code) => !area.codes.includes(code)));
      if (!area.stems.includes(names.bare[0])) area.stems.push(names.bare[0]);
      area.marked ||= marked;
    };
    for (const name of names.marked) add(name, true);
    for (const name of names.bare) add(name, false);
  }
  areas.delete("");

  const shown = new Map<number | null, Names>(municipalities.map((one) => [one.code, one.names]));
  return {
    stamp: municipalities.at(-1)?.id ?? null,
    areaNamed: (name) => areas.get(areaKey(name)),
    around(codes) {
      const prefectures = new Set(codes.map(prefectureOf));
      return municipalities
        .map(({ code }) => code)
        .filter((code) => prefectures.has(prefectureOf(code)));
    },
    municipalityNames: (code) => shown.get(code),
  };
}
