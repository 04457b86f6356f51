import { number2kanji } from "@geolonia/japanese-numeral";
import { spellOut, toHiragana } from "../../core/romanise";

const NUMERALS = "〇一二三四五六七八九十百千";
const NUMERAL_READINGS = "ぜろ いち に さん よん ご ろく なな はち きゅう じゅう ひゃく せん".split(
  " ",
);

/** Kunrei and keyboard spellings, in Hepburn. */
const RESPELLINGS: Record<string, string> = {
  si: "shi",
  ti: "chi",
  tu: "tsu",
  hu: "fu",
  zi: "ji",
  di: "ji",
  du: "zu",
  dzu: "zu",
  wo: "o",
  sy: "sh",
  shy: "sh",
  ty: "ch",
  cy: "ch",
  chy: "ch",
  zy: "j",
  jy: "j",
};
const RESPELT = /[stzd]i|[td]u|dzu|(?<![sc])hu|wo|(?:[stczj]|[sc]h)y(?=[aueo])/g;

export function numberInKana(number: number): string {
  return number2kanji(number).replace(/./g, (kanji) => NUMERAL_READINGS[NUMERALS.indexOf(kanji)]);
}

/** Takes the marks off Tōkyō and bệnh viện, but not off が. */
export function withoutDiacritics(lowerCase: string): string {
  return lowerCase
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("đ", "d")
    .normalize("NFC");
}

/** A name in kana or Latin letters as one run of a to z. Nothing if it has kanji. */
export function lettersOf(name: string): string {
  if (/\p{sc=Han}/u.test(name)) return "";
  const plain = withoutDiacritics(name.normalize("NFKC").toLowerCase())
    .replace(/\d{1,4}/g, (digits) => numberInKana(Number(digits)))
    .replace(/oh(?![a-z])/g, "o");
  const spelt = spellOut(toHiragana(plain)).replace(/\P{L}/gu, "");
  return /^[a-z]+$/.test(spelt) ? spelt : "";
}

/**
 * Folds the usual romanisations into one, with no long vowels or doubled consonants. Itchome becomes
 * the ichi-chome that a digit gives.
 */
export function foldSpelling(letters: string): string {
  return letters
    .replace(RESPELT, (spelling) => RESPELLINGS[spelling])
    .replace(/(?<=i|ha)[tc](?=chou?m)/g, "chi")
    .replace(/m(?=[bmp])/g, "n")
    .replace(/t(?=ch)|(?<=o)(?:[ou]+|h(?![aiueoy]))/g, "")
    .replace(/(.)\1\1?/g, "$1");
}

/** What the ways of spelling one sound have in common: しんばし, Shimbashi, sinbasi. */
export function soundKey(name: string): string {
  return foldSpelling(lettersOf(name));
}
