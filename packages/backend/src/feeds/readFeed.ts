import type { OnProgress } from "../core/progress";
import type { Edition } from "./edition";
import { readAgencies } from "./gtfs/agencies";
import { readCalendar } from "./gtfs/calendar";
import { readFares } from "./gtfs/fares";
import { withFeedArchive } from "./gtfs/feedArchive";
import { type Credit, readFeedInfo } from "./gtfs/feedInfo";
import { type BadRows, FeedTables } from "./gtfs/feedTables";
import { readFrequencies } from "./gtfs/frequencies";
import { groupTrips } from "./gtfs/groupTrips";
import { headsignsWith } from "./gtfs/headsigns";
import { buildNetwork } from "./gtfs/patterns";
import { periodOf } from "./gtfs/period";
import { readRoutes } from "./gtfs/routes";
import { readShapes } from "./gtfs/shapes";
import { readStops } from "./gtfs/stops";
import { readStopTimes } from "./gtfs/stopTimes";
import { readChangeRules } from "./gtfs/transfers";
import { readTranslations } from "./gtfs/translations";
import { readTrips } from "./gtfs/trips";
import { holidaysListedUntil } from "./serviceDays";

/** What a feed holds that its edition doesn't. */
export interface Omissions {
  badRows: BadRows;
  /** Trips that those rows have cost. */
  lostTrips: number;
  /** Sound trips that are not planned: ferries, planes, and those with no timetable. */
  leftOutTrips: number;
}

export interface FeedContent {
  edition: Edition;
  publisher: Credit;
  attributions: Credit[];
  omissions: Omissions;
}

async function readTables(tables: FeedTables): Promise<FeedContent> {
  const translate = await readTranslations(tables);
  const agencies = await readAgencies(tables, translate);
  const info = await readFeedInfo(tables, agencies.values()[0]);
  const stops = await readStops(tables, translate);
  const routes = await readRoutes(tables, agencies, translate);
  const { services, countStrayDates } = await readCalendar(tables);
  const trips = await readTrips(tables, routes, services);
  const frequencies = await readFrequencies(tables, trips.records);
  const { groups, ...losses } = groupTrips(
    tables,
    trips,
    await readStopTimes(tables, trips.records, stops),
    frequencies,
  );
  const usedServices = new Set(trips.records.values().map(({ service }) => service));
  countStrayDates(usedServices);
  const period = periodOf(usedServices, info);

  const network = buildNetwork(groups, {
    headsignsOf: headsignsWith(translate),
    faresOf: await readFares(tables, agencies),
    shapeOf: await readShapes(tables),
  });
  const referents = { network, stops, trips: trips.records, frequencies };
  const edition: Edition = {
    ...period,
    ...network,
    changeRules: await readChangeRules(tables, referents),
    holidaysListedUntil: holidaysListedUntil(services.values(), period.firstDay),
  };
  const { publisher, attributions } = info;
  return { edition, publisher, attributions, omissions: { badRows: tables.badRows, ...losses } };
}

/** Reads a GTFS zip or folder, and touches nothing else. Throws an `InputError` if it is broken. */
export function readFeed(path: string, onProgress?: OnProgress): Promise<FeedContent> {
  return withFeedArchive(path, (archive) => readTables(new FeedTables(archive, onProgress)));
}
