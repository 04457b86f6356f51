import { romanise, toHiragana } from "../../core/romanise";
import type { Landmark } from "../../places/indexLandmarks";
import type { Tags } from "../osm/osmBlock";

const READING_KEYS = ["name:ja-Hira", "name:ja_kana", "name:ja-Kana"];
const ROMAJI_KEYS = ["name:ja-Latn", "name:ja_rm"];
const ANY_NAME_KEY =
  /^((alt_|official_|short_|loc_|reg_|int_|old_)?name|brand|iata)(:(en|vi|ja([-_]\w+)?))?$/;

/** Mappers in Japan used to put the English after the name: 熊本城 (Kumamoto Castle). */
const WITH_ENGLISH = /^(.*\P{ASCII}.*?) \((\p{Lu}\p{Ll}[\p{Script=Latin}\p{ASCII}]*)\)$/u;

/** A semicolon separates a tag's values. */
function tidy(value = ""): string | undefined {
  return value.replaceAll(/[;\s\p{Cc}]+/gu, " ").trim() || undefined;
}

function withBranch(name: string, branch: string | undefined): string {
  return branch && !name.includes(branch) ? `${name} ${branch}` : name;
}

/** Nothing for a place that has no name. */
export function landmarkNames(tags: Tags): Pick<Landmark, "names" | "otherNames"> | undefined {
  const firstOf = (...keys: string[]): string | undefined =>
    keys.map((key) => tidy(tags.get(key))).find(Boolean);
  const written = firstOf("name:ja", "name");
  if (!written) return undefined;

  const [, name = written, bracketed] = WITH_ENGLISH.exec(written) ?? [];
  const reading = firstOf(...READING_KEYS);
  const kana = reading && toHiragana(reading);
  const english =
    firstOf("name:en") ?? bracketed ?? firstOf(...ROMAJI_KEYS) ?? (kana && romanise(kana));
  const ja = withBranch(name, firstOf("branch:ja", "branch"));
  const names = {
    ja,
    // A screen reader speaks the reading in place of the name, and would leave the branch out.
    kana: ja === name ? kana : undefined,
    en: english && withBranch(english, firstOf("branch:en")),
    vi: firstOf("name:vi"),
  };

  const known = new Set([name, written, english, ...Object.values(names)]);
  const otherNames = [...tags]
    .filter(([key]) => ANY_NAME_KEY.test(key))
    .flatMap(([, value]) => value.split(";").flatMap((part) => tidy(part) ?? []))
    .filter((other) => !known.has(other));
  return { names, otherNames: [...new Set(otherNames)] };
}
