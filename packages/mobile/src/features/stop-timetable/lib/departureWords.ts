import type { Language } from "@sorosoro/contract";
import { clockTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import { headsignWords, joinWords } from "@/lib/journey/legWords";
import { shownName } from "@/lib/shownName";
import type { Tone } from "@/theme/tokens";
import type { Departure } from "./timetableGrid";

export interface MarkedDeparture {
  departure: Departure;
  isNext: boolean;
  isOwn: boolean;
  /** Where the rider gets off. */
  stop: string;
}

interface Remark {
  label: string;
  tone: Tone;
}

export function departureRemarks(
  { departure, isNext, isOwn, stop }: MarkedDeparture,
  language: Language,
): Remark[] {
  const t = i18n.getFixedT(language, "stopTimetable");
  const remarks: Remark[] = [];
  if (isNext) remarks.push({ label: t("next"), tone: "spare" });
  if (isOwn) remarks.push({ label: t("own"), tone: "primary" });
  if (!departure.goesThere) remarks.push({ label: t("elsewhere", { stop }), tone: "tight" });
  return remarks;
}

export function spokenDeparture(marked: MarkedDeparture, language: Language): string {
  const { time, line } = marked.departure;
  const parts = [
    clockTime(time),
    shownName(line.lineNames, language).spoken,
    headsignWords(line.headsignNames, language)?.spoken,
    ...departureRemarks(marked, language).map(({ label }) => label),
  ];
  return joinWords(parts, "phrase", language);
}
