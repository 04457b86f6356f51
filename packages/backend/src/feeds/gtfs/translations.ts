import type { Names } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import { toHiragana } from "../../core/romanise";
import type { FeedTables } from "./feedTables";

/** A field's text in every published script. `field` is `stops.stop_name`; `ids` are its row's. */
export type Translate = (text: string, field: string, ...ids: string[]) => Names;

function scriptOf(languageTag: string): keyof Names | undefined {
  const [language, variant] = languageTag.toLowerCase().split(/[-_]/);
  if (language === "en" || language === "vi") return language;
  if (language !== "ja" || variant === "latn") return undefined;
  return ["hrkt", "hira", "kana"].includes(variant) ? "kana" : "ja";
}

/** A line break typed into a spreadsheet's cell is no part of a name. */
export function onOneLine(text: string): string {
  return text.replaceAll(/\p{Cc}+/gu, " ");
}

/** Full-width brackets carry their own space, which they lose when they are narrowed. */
function spacedAsEnglish(text: string): string {
  return text.normalize("NFKC").replaceAll(/\s+|(?<=\S)(?=\()|(?<=\))(?=\w)/g, " ");
}

function namesOf(text: string, found: Partial<Names>): Names {
  const names: Names = { ja: onOneLine(found.ja ?? text) };
  if (found.kana) names.kana = toHiragana(found.kana.normalize("NFKC"));
  if (found.en) names.en = spacedAsEnglish(found.en);
  if (found.vi) names.vi = found.vi.normalize("NFC");
  return names;
}

/** Reads either layout: the standard one, or GTFS-JP's older `trans_id,lang,translation`. */
export async function readTranslations(tables: FeedTables): Promise<Translate> {
  const known = new Map<string, Partial<Names>>();
  const byText = (text: string, field = ""): string => `${field}=${text}`;
  const byRecord = (field: string, ids: string[]): string => [field, ...ids].join("\0");

  await tables.read(
    { file: "translations.txt", columns: ["translation"], optional: true },
    (row) => {
      const script = scriptOf(row.text("lang") || row.requiredText("language"));
      const translation = onOneLine(row.text("translation"));
      if (!script || !translation) return;
      const field = `${row.text("table_name")}.${row.text("field_name")}`.toLowerCase();
      const ids = [row.text("record_id"), row.text("record_sub_id")].filter(Boolean);
      const text = row.text("trans_id") || row.text("field_value");
      // Some feeds write NULL for no id, so a row is filed under whatever it gives.
      const keys = [byRecord(field, field.startsWith("stop_times") ? ids : ids.slice(0, 1))];
      if (text) keys.push(byText(text, field), byText(text));
      for (const key of keys) {
        remember(known, key, (): Partial<Names> => ({}))[script] ??= translation;
      }
    },
  );

  const made = new Map<string, Names>();
  return (text, field, ...ids) => {
    const found = {
      ...known.get(byText(text)),
      ...known.get(byText(text, field)),
      ...(ids.length > 0 && known.get(byRecord(field, ids))),
    };
    const key = [text, found.ja, found.kana, found.en, found.vi].join("\0");
    return remember(made, key, () => namesOf(text, found));
  };
}
