import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { remember } from "../core/remember";
import { findEditions, type StoredEdition } from "./editionRepository";

export interface StoredFeed {
  id: string;
  /** At least one, the earliest to begin first. */
  editions: StoredEdition[];
}

/** Every feed, by id, with no timetable unpacked. */
export async function listFeeds(
  database: Database,
  transaction?: Transaction,
): Promise<StoredFeed[]> {
  const editions = await findEditions(database, transaction);
  const feeds = new Map<string, StoredFeed>();
  for (const edition of editions.sort((a, b) => a.firstDay - b.firstDay)) {
    const id = edition.feedId;
    remember(feeds, id, (): StoredFeed => ({ id, editions: [] })).editions.push(edition);
  }
  return [...feeds.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
