import { type Instant, japanClock, japanDay, type Language } from "@sorosoro/contract";
import { i18n } from "./i18n";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;

/** An instant, or an ISO 8601 time as the API writes it. */
type Time = Instant | string;

function instantOf(time: Time): Instant {
  return typeof time === "string" ? Date.parse(time) : time;
}

/** `8:05`, in Japan. Seconds are dropped, so a departure is never rounded up. */
export function clockTime(time: Time): string {
  return japanClock(instantOf(time)).format("H:mm");
}

/** `Thu 3 Dec`, `12月3日（木）` */
export function calendarDate(time: Time, language: Language): string {
  const t = i18n.getFixedT(language);
  const clock = japanClock(instantOf(time));
  return t("time.weekdayDate", {
    date: clock.format(t("time.datePattern")),
    weekday: t(`time.weekdays.${WEEKDAYS[clock.day()]}`),
  });
}

/** `tomorrow`, `yesterday` or the date. Nothing for today. */
export function otherDay(time: Time, now: Instant, language: Language): string | undefined {
  const t = i18n.getFixedT(language);
  const daysAhead = japanDay(instantOf(time)) - japanDay(now);
  if (daysAhead === 0) return undefined;
  if (daysAhead === 1) return t("time.tomorrow");
  return daysAhead === -1 ? t("time.yesterday") : calendarDate(time, language);
}

/** `8:05` today, else `0:10 tomorrow` or `6:32 Mon 7 Dec`. */
export function dayAndTime(time: Time, now: Instant, language: Language): string {
  const day = otherDay(time, now, language);
  const t = i18n.getFixedT(language);
  return day ? t("time.onDay", { day, time: clockTime(time) }) : clockTime(time);
}
