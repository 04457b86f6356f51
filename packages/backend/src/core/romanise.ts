import type { Names } from "@sorosoro/contract";
import { toRomaji } from "wanakana";

const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);
const ALL_KANA = /^[ぁ-ゖァ-ヶ][ぁ-ゖァ-ー\s]*$/;
const MORA = /(っ?)([ぁ-ぢつ-ゖ][ぁぃぅぇぉゃゅょ]?)|[っー]/g;

/** Starts with the sounds that wanakana spells as they are keyed in, not as they are heard. */
const spellings = new Map(
  (
    "ふぁ:fa ふぃ:fi ふぇ:fe ふぉ:fo てぃ:ti でぃ:di とぅ:tu どぅ:du でゅ:dyu うぃ:wi うぇ:we うぉ:wo " +
    "ゔぁ:va ゔぃ:vi ゔぇ:ve ゔぉ:vo つぁ:tsa つぇ:tse ゐ:i ゑ:e を:o ゕ:ka ゖ:ga"
  )
    .split(" ")
    .map((pair) => pair.split(":") as [string, string]),
);

/** Words that signs set off with a hyphen. A reading marks no other boundary between words. */
const COMMON_WORD =
  /(?<=[ぁ-ゖー]{2})((?:じゅう)?(?:いっ|に|さん|よん|ご|ろく|なな|はっ|きゅう)ちょうめ|えきまえ|しょうがっこう|ちゅうがっこう|だいがく|びょういん|[しく]やくしょ|こうみんかん|くうこう|こうえん|おんせん|いりぐち|せんたー|たーみなる|まえ(?![ぁ-ゖ]))/g;

/** In Inoue, Marunouchi and Katsuura the う begins a word, and lengthens nothing. */
const SOUNDED_U = /(?<=.[のつ]|せと)(?=う(?:え(?![んき])|ち(?![ゃゅょ])|ら))/g;

/** Unlike wanakana's, it leaves letters and ー alone, and is quick enough for the whole country. */
export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

/** Spells out hiragana mora by mora (toukyou, shinbashi), and leaves everything else as it is. */
export function spellOut(hiragana: string): string {
  return hiragana.replace(MORA, (_, doubled: string, mora?: string) => {
    if (!mora) return "";
    let letters = spellings.get(mora);
    if (letters === undefined) spellings.set(mora, (letters = toRomaji(mora)));
    return doubled ? letters.replace(/^[^aiueo]/, "$&$&").replace("cch", "tch") : letters;
  });
}

/** Hepburn as on signs: Shimbashi, Tokyo, Shin-osaka, Kumamoto-ekimae. */
export function romanise(kana: string): string {
  const marked = toHiragana(kana.normalize("NFKC"))
    .replace(COMMON_WORD, "-$1")
    .replace(/ん(?=[あいうえおやゆよ])/g, "ん-")
    .replace(SOUNDED_U, "|");
  return marked
    .replace(/[ぁ-ゖー]+/g, (run) =>
      spellOut(run)
        .replace(/n(?=[bmp])/g, "m")
        .replace(/(o)[ou]|(u)u/g, "$1$2"),
    )
    .replaceAll("|", "")
    .replace(/[・、\s]+|(?<=\S)(?=[(〈])|(?<=[a-z])(?=\d)/g, " ")
    .replace(/(?<=\d)(?=[a-z])/g, "-")
    .replace(/(?<=^|[ (〈])[a-z]/g, (letter) => letter.toUpperCase())
    .trim();
}

/** A name in kana is its own reading, and a reading gives the English that is missing. */
export function completeNames(names: Names): Names {
  const kana = names.kana ?? (ALL_KANA.test(names.ja) ? toHiragana(names.ja) : undefined);
  if (!kana || /\p{sc=Han}/u.test(kana)) return names;
  return { ...names, kana, en: names.en ?? romanise(kana) };
}
