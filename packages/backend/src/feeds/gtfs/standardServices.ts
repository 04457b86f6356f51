import type { Service } from "../edition";

type OnHolidays = NonNullable<Service["onHolidays"]>;

/** GTFS-JP's standard `service_id`s, which imply national holidays without listing them. */
const STANDARD = new Map<string, OnHolidays>([
  ["平日(月~金)", "rests"],
  ["平日(月~土)", "rests"],
  ["祝日", "runs"],
  ["日曜・祝日", "runs"],
  ["土曜・日曜", "asUsual"],
  ["土曜・日曜・祝日", "runs"],
]);

/** Standard too, but also plain words that feeds use with no thought of the standard. */
const PLAIN = new Map<string, OnHolidays>([
  ["土曜", "rests"],
  ["日曜", "asUsual"],
]);

/** Beside standard ids these must follow suit, or a holiday would run two timetables or none. */
const SHORTENED = new Map<string, OnHolidays>([
  ["平日", "rests"],
  ["日祝", "runs"],
  ["土日祝", "runs"],
]);

/** What each of a feed's service ids implies for national holidays. */
export function impliedHolidays(serviceIds: string[]): (OnHolidays | undefined)[] {
  const ids = serviceIds.map((id) => id.normalize("NFKC").replace("〜", "~"));
  const followsStandard = ids.some((id) => STANDARD.has(id)) || ids.every((id) => PLAIN.has(id));
  if (!followsStandard) return [];
  const hasHolidayTimetable = ids.includes("祝日");
  return ids.map((id) => {
    const implied = STANDARD.get(id) ?? PLAIN.get(id) ?? SHORTENED.get(id);
    return implied === "asUsual" && hasHolidayTimetable ? "rests" : implied;
  });
}
