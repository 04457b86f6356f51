import { MAX_KEY_LENGTH } from "../keys/nameKeys";
import { withoutDiacritics } from "../keys/soundKey";

const DASH = /[\p{Pd}−─]|(?<=[\d一二三四五六七八九十〇])ー/gu;
/** Not straight after a town's name, where 123-4567 is a lot number. */
const POSTCODE = /〒 ?\d{3}-?\d{4}|(?<=^|[\s,、])\d{3}-?\d{4}(?![\d-])/g;
const COUNTRY = /^(?:日本国?|japan|nhat ban) ?[,、]|[,\s](?:日本|japan|nhat ban)\W*$/g;
/** Sapporo's 北1条西2丁目 is written 北1西2, or Kita 1 Nishi 2. */
const UNWRITTEN_JO =
  /(?<=[北南]\d\d?)(?=[東西]\d)|(?<=(kita|minami) ?\d\d?)(?= (?:higashi|nishi) ?\d)/g;

/** Lower-case words and hyphens with single spaces, without diacritics, postcode or country. */
export function cleanQuery(query: string): string {
  return withoutDiacritics(query.normalize("NFKC").toLowerCase())
    .slice(0, MAX_KEY_LENGTH)
    .replace(/[\p{Cf}\p{M}'’]/gu, "")
    .replace(DASH, "-")
    .replace(/(?<=\d) ?- ?(?=\d)/g, "-")
    .replace(POSTCODE, " ")
    .replace(COUNTRY, " ")
    .replace(/[^\p{L}\p{N}-]+/gu, " ")
    .replace(UNWRITTEN_JO, (_, latin) => (latin ? "-jo" : "条"))
    .trim();
}

export function trimBreaks(text: string): string {
  return text.replace(/^[ -]+|[ -]+$/g, "");
}
