import holidayJp from "@holiday-jp/holiday_jp";
import { type Day, formatDay, parseDay } from "@sorosoro/contract";
import type { DayServices, Edition, Service } from "./edition";

const NATIONAL_HOLIDAYS = new Set(Object.keys(holidayJp.holidays).map(parseDay));
const SUNDAY = 0;
const SATURDAY = 6;

function weekdayOf(day: Day): number {
  // Day 0 was a Thursday.
  return (((day + 4) % 7) + 7) % 7;
}

function isInSeason({ firstDay, lastDay }: Service, day: Day): boolean {
  return firstDay <= day && day <= lastDay;
}

function runsWeekly(service: Service, day: Day, weekday = weekdayOf(day)): boolean {
  return isInSeason(service, day) && (service.weekdays & (1 << weekday)) !== 0;
}

/** See `Edition.holidaysListedUntil`. */
export function holidaysListedUntil(services: readonly Service[], firstDay: Day): Day | undefined {
  const changed = new Set(
    services.flatMap((service) => [
      ...service.added.filter((day) => !runsWeekly(service, day)),
      ...service.removed.filter((day) => runsWeekly(service, day)),
    ]),
  );
  // A bus that runs as usual on other holidays may still stop for the New Year, so that day shows
  // nothing once a weekday holiday has passed unchanged.
  let ranAsUsual = false;
  for (const holiday of NATIONAL_HOLIDAYS) {
    if (changed.has(holiday) && !(ranAsUsual && formatDay(holiday).endsWith("-01-01"))) {
      const listed = services.flatMap(({ added, removed }) => [...added, ...removed]);
      return listed.reduce((latest, day) => Math.max(latest, day));
    }
    ranAsUsual ||= holiday >= firstDay && ![SATURDAY, SUNDAY].includes(weekdayOf(holiday));
  }
  return undefined;
}

/** What an edition's own calendar runs on a day, whichever other editions there are. */
export function servicesOf(edition: Edition, day: Day): DayServices {
  const { services, holidaysListedUntil: listedUntil = Infinity } = edition;
  const added = services.map((service) => service.added.includes(day));
  const removed = services.map((service) => service.removed.includes(day));
  // A feed that swaps one service for another has spelled the day out, and nothing is implied.
  const impliesHoliday =
    NATIONAL_HOLIDAYS.has(day) && !(added.includes(true) && removed.includes(true));
  const standsIn = impliesHoliday && day > listedUntil && weekdayOf(day) !== SUNDAY;

  const runs = (service: Service, index: number): boolean => {
    if (added[index] || removed[index]) return !removed[index];
    if (impliesHoliday && service.onHolidays === "rests") return false;
    if (impliesHoliday && service.onHolidays === "runs") return isInSeason(service, day);
    return runsWeekly(service, day, standsIn && !service.onHolidays ? SUNDAY : undefined);
  };
  return {
    running: Uint8Array.from(services, (service, index) => Number(runs(service, index))),
    holidayUnconfirmed:
      standsIn && services.some((service) => !service.onHolidays && isInSeason(service, day)),
  };
}
