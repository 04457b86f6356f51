import { spellOut, toHiragana } from "../../core/romanise";
import { isLatin } from "../keys/nameKeys";
import { foldSpelling, lettersOf } from "../keys/soundKey";

const LETTERS = Array.from("abcdefghijklmnopqrstuvwxyz");
const MORAE = Array.from(
  "あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわんがぎぐげござじずぜぞだでどばびぶべぼぱぴぷぺぽ",
  spellOut,
);

/** Anything shorter is one letter away from hundreds of names. */
const LENGTH = { min: 4, max: 28 };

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

/**
 * The keys of all that is one letter or kana from a name: wrong, missing, extra or swapped. The
 * slip is undone before the spelling is folded, since folding may have made more of it.
 */
export function misspeltKeys(name: string): string[] {
  const letters = lettersOf(name);
  if (letters.length < LENGTH.min || letters.length > LENGTH.max) return [];
  const morae = toHiragana(name).match(/.[ゃゅょ]?/g) ?? [];
  const spellings = isLatin(name)
    ? edits(Array.from(letters), LETTERS)
    : edits(morae.map(lettersOf), MORAE);
  return [...new Set(Array.from(spellings, foldSpelling))];
}
