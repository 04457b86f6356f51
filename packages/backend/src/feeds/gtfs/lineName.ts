import type { Names } from "@sorosoro/contract";

const JAPANESE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const ARROW = /[→⇒]/;

/** What the front of the bus shows, at the start of a longer name. */
const LEADING_LABELS = [
  // O2-0：熊本駅→本荘町→上熊本駅
  /^([\p{L}\d][^:→⇒]{0,19}?) ?:(?!\d\d)/u,
  // 12 学園線, 22_霞橋→倉敷駅
  /^([A-Z]{0,3}\d{1,3}(?:-\d+)?[A-Z]?)[ _]/,
  // 南ルート 御代志→光の森駅
  /^([^ →⇒]*(?:線|ルート|コース|バス|ライナー|号|便|急行?|快速))[ _].*[→⇒]/,
];

/** What follows the name and adds nothing to the headsign. A loop's direction or a speed stays. */
const TRAILING_NOTES = [
  // 都01(T01), 下浜コース(西部SC-浜田-名ヶ沢)
  /(?<=線|コース|ルート|[\d往復]) ?\((?![^()]*(?:[回廻]り|まわり|[快急直]))[^()]*\)$/,
  // 室蘭港工大線 往
  /(?<=[線\d]) ?[往復]路?$/,
];

/** A line's name out of one field. Nothing if the field only lists the places on the way. */
function shorten(names: Names): Names | undefined {
  const text = names.ja.normalize("NFKC").replaceAll(/\s+/g, " ");
  const label = LEADING_LABELS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  if (label) return { ja: label };
  if (!text || ARROW.test(text)) return undefined;

  const ja = TRAILING_NOTES.reduce((name, note) => name.replace(note, ""), text);
  if (ja === text) return { ...names, ja };
  const trimmed = Object.entries(names).map(([script, name]) => [
    script,
    name.replace(/ ?\(.*/, ""),
  ]);
  return { ...Object.fromEntries(trimmed), ja };
}

/**
 * A line's name as riders know it, from `route_short_name`, `route_long_name` and
 * `jp_parent_route_id`, which is often the name of a group of routes.
 */
export function lineName(short: Names, long: Names, parent: Names): Names | undefined {
  const named = shorten(short) ?? shorten(long) ?? (JAPANESE.test(parent.ja) && shorten(parent));
  if (named) return named;

  const places = (short.ja || long.ja).normalize("NFKC").replace(/^-:/, "").split(ARROW);
  if (places.length < 2) return undefined;
  // Only the places on the way tell one loop from another.
  const shown = places[0] === places.at(-1) ? places.filter(Boolean) : [places[0], places.at(-1)];
  return { ja: shown.join("→") };
}
