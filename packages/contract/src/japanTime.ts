import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { z } from "zod";

dayjs.extend(utc);

// Japan has no summer time, so a fixed offset is exact. dayjs's timezone plugin goes through
// `toLocaleString`, which is reported to give wrong results on Hermes.
const JAPAN_OFFSET_MIN = 540;

export const MINUTE_MS = 60_000;
export const DAY_S = 86_400;
export const DAY_MS = 86_400_000;
const JAPAN_OFFSET_MS = JAPAN_OFFSET_MIN * MINUTE_MS;

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A date in Japan, as days since 1970-01-01. */
export type Day = number;

export const dateTimeSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();

/** What a clock in Japan shows at an instant. For reading and formatting only. */
export function japanClock(instant: Instant): Dayjs {
  return dayjs.utc(instant + JAPAN_OFFSET_MS);
}

export function japanDay(instant: Instant): Day {
  return Math.floor((instant + JAPAN_OFFSET_MS) / DAY_MS);
}

export function startOfDay(day: Day): Instant {
  return day * DAY_MS - JAPAN_OFFSET_MS;
}

/** `2026-12-03` */
export function formatDay(day: Day): string {
  return japanClock(startOfDay(day)).format("YYYY-MM-DD");
}

/** The inverse of `formatDay`. */
export function parseDay(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

/** `2026-12-03T08:00:00+09:00` */
export function formatInstant(instant: Instant): string {
  return `${new Date(instant + JAPAN_OFFSET_MS).toISOString().slice(0, -5)}+09:00`;
}
