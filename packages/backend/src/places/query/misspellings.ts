import { spellOut, toHiragana } from "../../core/romanise";
import { isLatin } from "../keys/nameKeys";
import { foldSpelling, lettersOf } from "../keys/soundKey";
import { writtenKey } from "../keys/writtenKey";
import type { Spellings } from "./probe";

const LETTERS = Array.from("abcdefghijklmnopqrstuvwxyz");
const MORAE = Array.from(
  "あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわんがぎぐげござじずぜぞだでどばびぶべぼぱぴぷぺぽ",
  spellOut,
);

/** Anything shorter is one letter away from hundreds of names. */
const LENGTH = { min: 4, max: 28 };
const KANJI_LENGTH = { min: 3, max: 14 };

function* edits(units: string[], alphabet: string[]): Generator<string> {
  for (let at = 0; at <= units.length; at++) {
    const before = units.slice(0, at).join("");
    const [here = "", next = "", ...others] = units.slice(at);
    const rest = others.join("");
    yield before + next + rest;
    yield before + next + here + rest;
    for (const unit of alphabet) {
      yield before + unit + next + rest;
      yield before + unit + here + next + rest;
    }
  }
}

/** The slip is undone before the spelling is folded, since folding may have made more of it. */
function misspeltSounds(name: string, letters: string, ending: string): Spellings[] {
  if (letters.length < LENGTH.min || letters.length > LENGTH.max) return [];
  const morae = toHiragana(name).match(/.[ゃゅょ]?/g) ?? [];
  const spellings = isLatin(name)
    ? edits(Array.from(letters), LETTERS)
    : edits(morae.map(lettersOf), MORAE);
  const keys = new Set(Array.from(spellings, (spelling) => foldSpelling(spelling + ending)));
  return [{ keys: [...keys].filter(Boolean), prefix: false }];
}

/** There are too many kanji to try, so these leave a gap for any one but the first. */
function misspeltKanji(name: string, ending: string): Spellings[] {
  const characters = Array.from(writtenKey(name));
  if (characters.length < KANJI_LENGTH.min || characters.length > KANJI_LENGTH.max) return [];
  const [, second, ...later] = characters.map(
    (_, at) => characters.with(at, "_").join("") + ending,
  );
  return [
    { keys: [characters[0]], prefix: true, patterns: [second] },
    { keys: [characters[0] + characters[1]], prefix: true, patterns: later },
  ];
}

/**
 * What finds a name with one letter or kana wrong, missing, extra or swapped, or one kanji wrong.
 * Its ending is taken as right, so that one chōme is never offered for another.
 */
export function misspellings(name: string, ending = ""): Spellings[] {
  return lettersOf(name + ending)
    ? misspeltSounds(name, lettersOf(name), lettersOf(ending))
    : misspeltKanji(name, writtenKey(ending));
}
