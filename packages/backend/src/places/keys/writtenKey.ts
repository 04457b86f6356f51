import { number2kanji } from "@geolonia/japanese-numeral";
import { toHiragana } from "../../core/romanise";
import { USUAL_KANJI } from "./kanjiVariants";

/**
 * What the ways of writing one Japanese name have in common. Digits become kanji, not the reverse,
 * so that the 六 of 六本木 needn't be told from a number.
 */
export function writtenKey(name: string): string {
  return toHiragana(name.normalize("NFKC").toLowerCase())
    .replace(/\d{1,4}/g, (digits) => number2kanji(Number(digits)))
    .replace(/[^\p{L}\p{N}]|ー|(?<![十文])[大小]?字|(?<=丁)目/gu, "")
    .replace(/(.)々/gu, "$1$1")
    .replace(/[ゕゖ]|(?<=\p{sc=Han})け/gu, "が")
    .replace(/\p{sc=Han}/gu, (kanji) => USUAL_KANJI.get(kanji) ?? kanji)
    .replace(/[ぁぃぅぇぉっゃゅょ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1))
    .replaceAll("づ", "ず");
}

/** 三ノ宮, 四ツ谷 and 市ケ谷 are also written 三宮, 四谷 and 市谷. */
export function withoutParticles(key: string): string {
  return key.replace(/(?<=\p{sc=Han})[がかのつ](?=\p{sc=Han})/gu, "");
}
