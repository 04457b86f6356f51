import { soundKey } from "./soundKey";
import { withoutParticles, writtenKey } from "./writtenKey";

/** Longer than any query, and far below what a PostgreSQL index can hold. */
export const MAX_KEY_LENGTH = 200;
const MAX_LATER_WORDS = 8;

const BRACKETED = /\s*[(（〈<【[]([^)）〉>】\]]*)[)）〉>】\]]/g;
const LATIN = /^[\p{sc=Latin}\P{L}]*$/u;
/** Endings that thousands of names share, and that nobody looks for alone. */
const COMMON_ENDING =
  /^(?:.|駅前|入口|[東西南北]口|.*丁目|mae|ekimae|iriguchi|sta\.?|station|[\d -]*chome)$/iu;

const japaneseWords = new Intl.Segmenter("ja", { granularity: "word" });

export function isLatin(text: string): boolean {
  return LATIN.test(text);
}

/** The keys under which a name is filed, and by which the same name typed any usual way is found. */
export function nameKeys(name: string): string[] {
  if (isLatin(name)) return [soundKey(name)].filter(Boolean);
  const written = writtenKey(name);
  return [...new Set([written, withoutParticles(written), soundKey(name)])].filter(Boolean);
}

export function withoutBrackets(name: string): string {
  return name.replace(BRACKETED, "") || name;
}

/** 原宿 in 明治神宮前〈原宿〉. As often it only says where a stop is: 本町（宇城）. */
export function inBrackets(name: string): string[] {
  return Array.from(name.matchAll(BRACKETED), ([, inside]) => inside);
}

/** Both halves of 熊本城・市役所前. */
export function jointNames(name: string): string[] {
  const halves = withoutBrackets(name).split(/[・/／]/);
  return halves.length > 1 ? halves.filter(({ length }) => length > 1) : [];
}

/** A name from each of its later words on, so that 赤十字病院 finds 熊本赤十字病院. */
export function nameEndings(name: string): string[] {
  const text = withoutBrackets(name);
  const starts = isLatin(text)
    ? Array.from(text.matchAll(/(?<=[ /-])\S/g), ({ index }) => index)
    : Array.from(japaneseWords.segment(text), ({ index }) => index).slice(1);
  return starts
    .slice(0, MAX_LATER_WORDS)
    .map((start) => text.slice(start))
    .concat(inBrackets(name))
    .filter((ending) => !COMMON_ENDING.test(ending));
}
