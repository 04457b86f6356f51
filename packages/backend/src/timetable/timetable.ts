import type { Day, Instant } from "@sorosoro/contract";
import type { LoadedEdition } from "../feeds/edition";
import type { Planner } from "../planner/planner";
import type { LiveTimes } from "../realtime/liveTimes";
import type { Streets } from "../walking/loadStreets";
import type { Walking } from "../walking/walking";
import type { DaySchedule } from "./daySchedule";
import type { JoinedFeeds } from "./joinFeeds";
import type { StationIndex } from "./stationIndex";

/** All that a search reads, as the database held it at one moment. */
export interface Timetable extends JoinedFeeds {
  revision: number;
  editions: readonly LoadedEdition[];
  streets: Streets | undefined;
  walking: Walking;
  stations: StationIndex;
  planner: Planner;
  scheduleOn(day: Day, live: LiveTimes): DaySchedule;
}

/** What a request takes from the server that it runs in. */
export interface TimetableContext {
  /** Throws a 503 until the first one is loaded. */
  timetable(): Timetable;
  liveTimes(): LiveTimes;
  now(): Instant;
}
