import { z } from "zod";

export const languageSchema = z.enum(["ja", "en", "vi"]);
export type Language = z.infer<typeof languageSchema>;

/** A name in every script that is known, so that a stored record can follow a change of language. */
export const namesSchema = z.object({
  ja: z.string(),
  kana: z.string().optional().describe("The reading, in hiragana."),
  en: z.string().optional().describe("The published English, or else the romanised reading."),
  vi: z.string().optional(),
});
export type Names = z.infer<typeof namesSchema>;

export function nameIn(names: Names, language: Language): string {
  if (language === "ja") return names.ja;
  return names[language] ?? names.en ?? names.ja;
}
