import type { Database } from "../core/database";
import { type FeedSourceRow, type MapSourceRow, sourceModels } from "./models";

export async function readFeedSources(database: Database): Promise<Map<string, FeedSourceRow>> {
  const rows = await sourceModels(database).feedSources.findAll();
  return new Map(rows.map(({ dataValues }) => [dataValues.feedId, dataValues]));
}

/** Changes only the fields that are given. */
export async function saveFeedSource(
  database: Database,
  feedId: string,
  fields: Partial<FeedSourceRow>,
): Promise<void> {
  await sourceModels(database).feedSources.upsert({ ...fields, feedId }, { returning: false });
}

export async function deleteFeedSource(database: Database, feedId: string): Promise<boolean> {
  return (await sourceModels(database).feedSources.destroy({ where: { feedId } })) > 0;
}

export function liveUrlsOf({ ownLiveUrls, listedLiveUrls }: FeedSourceRow): string[] {
  return ownLiveUrls ?? listedLiveUrls ?? [];
}

/** By feed id. */
export async function readLiveUrls(database: Database): Promise<Map<string, string[]>> {
  const rows = await sourceModels(database).feedSources.findAll({
    attributes: ["feedId", "ownLiveUrls", "listedLiveUrls"],
    where: database.literal("coalesce(own_live_urls, listed_live_urls) <> '{}'"),
  });
  return new Map(rows.map(({ dataValues }) => [dataValues.feedId, liveUrlsOf(dataValues)]));
}

export async function readMapSources(database: Database): Promise<MapSourceRow[]> {
  const rows = await sourceModels(database).mapSources.findAll({ order: ["kind", "id"] });
  return rows.map(({ dataValues }) => dataValues);
}
