import type { Day } from "@sorosoro/contract";
import { DaySchedule } from "./daySchedule";
import type { JoinedFeeds } from "./joinFeeds";
import type { Timetable } from "./timetable";

const MAX_DAYS = 24;
const MAX_BYTES = 256 * 2 ** 20;

/** Keeps the days searched most recently, so that memory stays flat whichever dates are asked for. */
export function cacheSchedules(feeds: JoinedFeeds): Timetable["scheduleOn"] {
  /** Least recently used first. */
  const schedules = new Map<Day, DaySchedule>();
  return (day, live) => {
    const schedule = schedules.get(day) ?? new DaySchedule(feeds, day);
    schedules.delete(day);
    let bytes = 0;
    for (const other of schedules.values()) bytes += other.bytes;
    for (const oldest of schedules.values()) {
      if (schedules.size < MAX_DAYS && bytes <= MAX_BYTES) break;
      schedules.delete(oldest.day);
      bytes -= oldest.bytes;
    }
    schedules.set(day, schedule);
    schedule.follow(live);
    return schedule;
  };
}
