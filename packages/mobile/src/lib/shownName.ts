import { type Language, nameIn, type Names } from "@sorosoro/contract";

export interface ShownName {
  /** In the rider's language. */
  text: string;
  /** As on the sign, when that differs. */
  japanese?: string;
  /** For a screen reader, which guesses wrongly at many kanji place names. */
  spoken: string;
}

/** `plain` is the single name that a record has when the server sends no `names`. */
export function shownName(names: Names | undefined, language: Language, plain = ""): ShownName {
  if (!names) return { text: plain, spoken: plain };
  const text = nameIn(names, language);
  return text === names.ja
    ? { text, spoken: names.kana ?? text }
    : { text, japanese: names.ja, spoken: text };
}
