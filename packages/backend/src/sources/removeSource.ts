import type { Database } from "../core/database";
import { removeFeed } from "../feeds/removeFeed";
import { deleteFeedSource } from "./repository";

/** Takes a feed out with its credit and live addresses. False if nothing was known of it. */
export async function removeSource(database: Database, feedId: string): Promise<boolean> {
  // In this order, an interruption never leaves a timetable without its credit.
  const wasLoaded = await removeFeed(database, feedId);
  return (await deleteFeedSource(database, feedId)) || wasLoaded;
}
