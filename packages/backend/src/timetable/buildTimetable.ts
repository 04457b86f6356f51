import type { Station } from "../places/loadStations";
import { Planner } from "../planner/planner";
import { createWalking } from "../walking/createWalking";
import { joinFeeds } from "./joinFeeds";
import type { MergedPoles } from "./mergePoles";
import { cacheSchedules } from "./scheduleCache";
import { indexStations } from "./stationIndex";
import type { Timetable } from "./timetable";

interface StoredData extends MergedPoles, Pick<Timetable, "revision" | "editions" | "streets"> {
  stations: readonly Station[];
}

export async function buildTimetable(stored: StoredData): Promise<Timetable> {
  const walking = createWalking(stored.poles, stored.streets);
  const feeds = await joinFeeds(stored, walking);
  return {
    ...stored,
    ...feeds,
    walking,
    stations: indexStations(stored.stations),
    planner: new Planner(feeds.network),
    scheduleOn: cacheSchedules(feeds),
  };
}
