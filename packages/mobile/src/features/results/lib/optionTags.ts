import type { Language, RouteOption } from "@sorosoro/contract";
import { i18n } from "@/i18n/i18n";
import { minuteWords, rideWords } from "@/lib/journey/legWords";
import { changeWaits, firstRide, minutesLate, ridesOf } from "@/lib/journey/rides";
import type { Tone } from "@/theme/tokens";

/** A wait at a change that a rider would want to know of before choosing. */
const LONG_WAIT_MIN = 15;

export interface OptionTag {
  text: string;
  spoken?: string;
  tone: Tone;
}

/** What sets an option apart from an ordinary scheduled ride, most pressing first. */
export function optionTags(option: RouteOption, language: Language): OptionTag[] {
  const t = i18n.getFixedT(language, ["results", "leg"]);
  const rides = ridesOf(option);
  const bus = firstRide(option);
  const longestWait = Math.max(0, ...changeWaits(option));
  const live = bus.live && rideWords(bus, language).live;

  const tags: OptionTag[] = [];
  if (live) tags.push({ ...live, tone: minutesLate(bus) === 0 ? "spare" : "tight" });
  if (option.isLast) tags.push({ text: t("row.last"), tone: "tight" });
  if (rides.some(({ alerts }) => alerts?.length))
    tags.push({ text: t("leg:alert"), tone: "tight" });
  if (rides.some(({ holidayUnconfirmed }) => holidayUnconfirmed)) {
    tags.push({ text: t("leg:holidayUnconfirmed"), tone: "tight" });
  }
  if (longestWait >= LONG_WAIT_MIN) {
    const wait = minuteWords(longestWait, language);
    tags.push({
      text: t("row.longWait", { minutes: wait.text }),
      spoken: t("spoken.longWait", { minutes: wait.spoken }),
      tone: "tight",
    });
  }
  if (bus.signalDriver) tags.push({ text: t("leg:signalDriver"), tone: "primary" });
  return tags;
}
