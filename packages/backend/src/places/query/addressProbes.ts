import { kanji2number } from "@geolonia/japanese-numeral";
import { isLatin, nameKeys } from "../keys/nameKeys";
import { Trait } from "../keys/placeWords";
import { soundKey } from "../keys/soundKey";
import { DOUBT, MATCH_SCORE, WRITTEN_AS_ADDRESS_BONUS } from "../ranking";
import { areaReadings, type Reading } from "./areaReadings";
import { trimBreaks } from "./cleanQuery";
import type { Gazetteer } from "./gazetteer";
import type { Probe, Spellings } from "./probe";

/** A reading whose name is a town's, with the numbers that were written beside it. */
export interface AddressReading extends Reading {
  numbers: number[];
  /** The first number is a chōme for certain. In 1-2-3 it only may be. */
  hasChome: boolean;
}

const DIGIT = "[一二三四五六七八九]";
const KANJI = `(?:(?=${DIGIT}?[十百千])(?:${DIGIT}?千)?(?:${DIGIT}?百)?(?:${DIGIT}?十)?${DIGIT}?|${DIGIT}[〇一二三四五六七八九]{0,3})`;
const NUMBER = `(?:\\d{1,6}(?!\\d)|${KANJI})`;
const CHOME = "(?:丁目|丁(?=[\\d ]|$)|ちょうめ|[ -]?cho[u ]?me)";
const UNIT = `(?:${CHOME}|番地|番(?![町丁])|号|[ -]?banchi)`;
/** 1-16-21, 一丁目16番21号, 2 chome-8-1, 123番地の4; but not the numbers in 北1条 or 西11番町. */
const NUMBERS = new RegExp(
  `(?:${NUMBER}(?:${UNIT}[ の-]?|[の-]))*(?:${NUMBER}${UNIT}|\\d{1,6}(?![\\d条線番階]|地割| ?(?:jo|f)(?![a-z])|-?jo|-?ban)|(?<=[の目-])${KANJI}(?= |$))`,
  "y",
);
const NUMBER_START =
  /(?<!\d)\d|(?<![〇一二三四五六七八九十百千])[一二三四五六七八九十百千]|[一二三四五六七八九](?=丁目)/g;
const MAX_STARTS = 4;

/** In Kyoto an address names a street corner before the town: 寺町通御池上る上本能寺前町. */
const STREET_CORNER = /(?<=区).+(?:[上下][るル]|[東西]入[るル]?)(?=.)/;

function numbersIn(text: string): number[] {
  return Array.from(text.matchAll(new RegExp(NUMBER, "g")), ([number]) =>
    /\d/.test(number) ? Number(number) : kanji2number(number),
  );
}

/** Each run of numbers that may be the house's. 麻布十番1-2 has two: 十番1-2 and 1-2. */
function numberRuns(text: string): { before: string; run: string; after: string }[] {
  return Array.from(text.matchAll(NUMBER_START))
    .flatMap(({ index }) => {
      NUMBERS.lastIndex = index;
      const run = NUMBERS.exec(text)?.[0];
      const before = text.slice(0, index);
      if (!run || /(?:\d[の番-]|丁目|番地|chome)[ -]?$/.test(before)) return [];
      return { before: trimBreaks(before), run, after: trimBreaks(text.slice(index + run.length)) };
    })
    .slice(0, MAX_STARTS);
}

/** The town is before the numbers in Japanese and often after them in English; the rest is a building. */
export function addressReadings(text: string, gazetteer: Gazetteer): AddressReading[] {
  return numberRuns(text.replace(STREET_CORNER, "")).flatMap(({ before, run, after }) => {
    const sides = before && after ? [before, ...(/^[a-z]/.test(after) ? [after] : [])] : [];
    const numbers = numbersIn(run);
    const hasChome = new RegExp(`^${NUMBER}${CHOME}`).test(run);
    return [trimBreaks(`${before} ${after}`), ...sides].flatMap((town, ignoring) =>
      areaReadings(town, gazetteer).map((reading) => ({
        ...reading,
        doubt: reading.doubt + DOUBT.houseNumber + (ignoring ? DOUBT.ignoredText : 0),
        numbers,
        hasChome,
      })),
    );
  });
}

function asWritten(name: string, ending: string): Spellings[] {
  return [{ keys: nameKeys(name + ending), prefix: false }];
}

/** Looks for the chōme that the first number names and, unless it surely does, for the town itself. */
export function addressProbes(reading: AddressReading, spell = asWritten): Probe[] {
  const { name, area, doubt, numbers, hasChome } = reading;
  const [first, ...rest] = numbers;
  const score = MATCH_SCORE.exact + (area ? WRITTEN_AS_ADDRESS_BONUS : 0) - doubt;
  const lookUp = (ending: string, house: number[], penalty: number): Probe[] =>
    spell(name, ending).map((spellings) => ({
      ...spellings,
      area,
      traits: Trait.town,
      score: score - penalty,
      house,
    }));
  return [
    ...(isLatin(name) ? [] : lookUp(` ${first}丁目`, rest, 0)),
    ...(soundKey(name) ? lookUp(` ${first}-chome`, rest, 0) : []),
    ...(hasChome ? [] : lookUp("", numbers, DOUBT.houseNumber)),
  ];
}
