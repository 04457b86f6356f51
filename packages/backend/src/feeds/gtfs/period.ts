import { formatDay } from "@sorosoro/contract";
import { InputError } from "../../core/inputError";
import type { Edition, Service } from "../edition";
import type { FeedInfo } from "./feedInfo";

/** The days that the trips' calendars span, as far as feed_info.txt vouches for them. */
export function periodOf(
  services: Iterable<Service>,
  info: FeedInfo,
): Pick<Edition, "firstDay" | "lastDay"> {
  let first = Infinity;
  let last = -Infinity;
  for (const { weekdays, onHolidays, firstDay, lastDay, added } of services) {
    const recurs = (weekdays !== 0 || onHolidays === "runs") && firstDay <= lastDay;
    for (const day of recurs ? [firstDay, lastDay, ...added] : added) {
      first = Math.min(first, day);
      last = Math.max(last, day);
    }
  }
  if (first > last) {
    throw new InputError("calendar.txt and calendar_dates.txt give no day on which a trip runs");
  }

  const firstDay = Math.max(first, info.firstDay ?? first);
  const lastDay = Math.min(last, info.lastDay ?? last);
  if (firstDay <= lastDay) return { firstDay, lastDay };
  throw new InputError(
    `the dates in feed_info.txt leave out every day of the trips, ${formatDay(first)} to ${formatDay(last)}`,
  );
}
