import { type Instant, type Language, setOffTime } from "@sorosoro/contract";
import { dayAndTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import { joinWords, minuteWords, rideWords } from "@/lib/journey/legWords";
import type { JudgedOption } from "@/lib/journey/optionGroups";
import { firstRide, isWalkEstimated, ridesOf } from "@/lib/journey/rides";
import { optionTags } from "./optionTags";

/** A row for the screen reader. The times come first, so that a listener can skip to the next row. */
export function spokenOption(
  { option, comfort, slackMin }: JudgedOption,
  marginMin: number,
  now: Instant,
  language: Language,
): string {
  const t = i18n.getFixedT(language, ["results", "leg"]);
  const { line, headsign, from, bay } = rideWords(firstRide(option), language);
  const changes = ridesOf(option).length - 1;
  const setOff = setOffTime(Date.parse(option.leaveBy), marginMin);
  const verdicts = {
    recommended: t("spoken.setOff", { time: dayAndTime(setOff, now, language) }),
    tight: t("spoken.tight", { minutes: minuteWords(slackMin, language).spoken }),
    missed: t("row.missed"),
  };
  const bus = [line.spoken, headsign?.spoken, t("spoken.from", { stop: from.spoken }), bay];

  const sentences = [
    t("spoken.summary", {
      leaveBy: dayAndTime(option.leaveBy, now, language),
      minutes: minuteWords(option.walkToStopMin, language, isWalkEstimated(option)).spoken,
      bus: dayAndTime(option.busDepart, now, language),
      arrive: dayAndTime(option.arrive, now, language),
    }),
    joinWords(bus, "phrase", language),
    verdicts[comfort],
    option.hasTrain && t("spoken.train"),
    changes > 0 && t("row.changes", { count: changes }),
    ...optionTags(option, language).map(({ text, spoken }) => spoken ?? text),
    option.fareYen !== undefined && t("leg:fare", { yen: option.fareYen }),
  ];
  return joinWords(sentences, "sentence", language);
}
