import type { Language, Leg, Names, Place, RoutesReply } from "@sorosoro/contract";
import { i18n } from "@/i18n/i18n";
import { type ShownName, shownName } from "@/lib/shownName";
import { legNames } from "./legNames";
import { minutesLate } from "./rides";

/** Headsigns that already say "for": 六合駅行き, 富山駅方面, 三国駅（丸岡駅 経由）. 銀行 is a bank. */
const COMPLETE_HEADSIGN = /([^銀]行|行き|ゆき|方面|循環|環状線|回り|まわり|経由)[)）]?$/;
const ENGLISH_FOR = /^(for|to|bound for) /i;
const SAYS_STATION = /駅|\bsta(tion\b|\.)|^ga /i;

export interface RideWords {
  /** "Bus" or "Train" where the feed names no line. */
  line: ShownName;
  /** "for Shimbashi" */
  headsign?: ShownName;
  operator?: ShownName;
  from: ShownName;
  to: ShownName;
  /** "Bay 51" */
  bay?: string;
  /** "Live · 3 min late" */
  live?: ShownName;
}

/** A ride as it is written and spoken wherever it appears. */
export function rideWords(ride: Leg, language: Language): RideWords {
  const t = i18n.getFixedT(language, "leg");
  const { line, headsign, operator, from, to } = legNames(ride);
  return {
    line: shownName(line, language, t(ride.mode === "train" ? "train" : "bus")),
    headsign: headsign && headsignWords(headsign, language),
    operator: operator && shownName(operator, language),
    from: shownName(from, language),
    to: shownName(to, language),
    bay: bayWords(ride, language),
    live: liveWords(ride, language),
  };
}

export function headsignWords(names: Names, language: Language): ShownName | undefined {
  if (!names.ja) return undefined;
  const t = i18n.getFixedT(language, "leg");
  const name = shownName(names, language);
  if (COMPLETE_HEADSIGN.test(name.text)) return name;
  return reword(name, (words) => t("headsign", { name: words.replace(ENGLISH_FOR, "") }));
}

export function stationWords(station: Place, language: Language): ShownName {
  const t = i18n.getFixedT(language, "leg");
  const name = shownName(station.names, language, station.name);
  return SAYS_STATION.test(name.text)
    ? name
    : reword(name, (words) => t("station", { name: words }));
}

/** "5 min", or "about 5 min" for a walk that was not measured along streets. */
export function minuteWords(count: number, language: Language, isEstimated = false): ShownName {
  const t = i18n.getFixedT(language, ["common", "leg"]);
  const exact = { text: t("minutes", { count }), spoken: t("spokenMinutes", { count }) };
  return isEstimated ? reword(exact, (amount) => t("leg:about", { amount })) : exact;
}

export function durationWords(totalMin: number, language: Language): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = minuteWords(totalMin % 60, language).text;
  if (hours === 0) return minutes;
  const t = i18n.getFixedT(language, "leg");
  return totalMin % 60 === 0 ? t("wholeHours", { hours }) : t("hours", { hours, minutes });
}

export function metreWords(metres: number, language: Language, isEstimated = false): string {
  const t = i18n.getFixedT(language, "leg");
  if (!isEstimated) return t("metres", { metres });
  return t("about", { amount: t("metres", { metres: roughly(metres) }) });
}

export function wholeWalkWords(walk: NonNullable<RoutesReply["walk"]>, language: Language): string {
  return i18n.getFixedT(language, "results")("walkInstead", {
    minutes: minuteWords(walk.minutes, language, !walk.alongStreets).text,
    distance: metreWords(walk.alongStreets ? walk.distanceM : roughly(walk.distanceM), language),
  });
}

/** Joins the parts that are there, with the punctuation of the language. Prose brings its own. */
export function joinWords(
  parts: readonly (string | false | undefined)[],
  separator: "phrase" | "sentence" | "prose" | "fact",
  language: Language,
): string {
  return parts.filter(Boolean).join(i18n.getFixedT(language, "leg")(`separator.${separator}`));
}

function roughly(metres: number): number {
  return Math.ceil(metres / 10) * 10;
}

function bayWords({ mode, from }: Leg, language: Language): string | undefined {
  if (!from?.bay) return undefined;
  const t = i18n.getFixedT(language, "leg");
  const form = /\d$/.test(from.bay) ? "numbered" : "named";
  return t(`${mode === "train" ? "platform" : "bay"}.${form}`, { bay: from.bay });
}

function liveWords(ride: Leg, language: Language): ShownName | undefined {
  const late = minutesLate(ride);
  if (late === undefined) return undefined;
  const t = i18n.getFixedT(language, "leg");
  if (late === 0) return shownName(undefined, language, t("live.onTime"));
  return reword(minuteWords(Math.abs(late), language), (minutes) =>
    t(late > 0 ? "live.late" : "live.early", { minutes }),
  );
}

function reword(name: ShownName, change: (words: string) => string): ShownName {
  return { ...name, text: change(name.text), spoken: change(name.spoken) };
}
