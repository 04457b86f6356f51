import { formatDay, japanDay } from "@sorosoro/contract";
import { Command } from "commander";
import type { Database } from "../../core/database";
import { prefectureNames } from "../../core/prefectures";
import { listFeeds, type StoredFeed } from "../../feeds/listFeeds";
import { feedNotes } from "../../sources/feedNotes";
import { timetableSource } from "../../sources/listSources";
import type { FeedSourceRow, MapSourceRow } from "../../sources/models";
import { readFeedSources, readMapSources } from "../../sources/repository";
import { counted } from "../../core/counted";
import { table } from "../table";

type FeedSources = ReadonlyMap<string, FeedSourceRow>;

/** A line for each edition. */
function feedTable(feeds: StoredFeed[], sources: FeedSources): string {
  const rows = feeds.flatMap((feed) => {
    const { prefecture, licence, hasLiveTimes, title } = timetableSource(
      feed,
      sources.get(feed.id),
      "ja",
    );
    return feed.editions.map(({ firstDay, lastDay, summary }) => [
      feed.id,
      formatDay(firstDay),
      formatDay(lastDay),
      summary.tripCount,
      prefecture ? `${prefecture} ${prefectureNames(prefecture).en}` : "-",
      licence ?? "-",
      hasLiveTimes ? "yes" : "-",
      title,
    ]);
  });
  return table(["feed", "from", "until", "trips", "prefecture", "licence", "live", "name"], rows);
}

function mapTable(sources: MapSourceRow[]): string {
  const rows = sources.map(({ kind, dataDate, loadedAt, licence, title }) => [
    kind,
    dataDate ?? "-",
    formatDay(japanDay(loadedAt.getTime())),
    licence,
    title,
  ]);
  return table(["data", "as of", "loaded", "licence", "name"], rows);
}

function warnings(feeds: StoredFeed[], sources: FeedSources): string[] {
  const today = japanDay(Date.now());
  const notes = new Map(
    feeds.map(({ id, editions }) => [id, feedNotes(editions, sources.get(id), today)]),
  );
  for (const { feedId, problem } of sources.values()) {
    if (problem && !notes.has(feedId)) notes.set(feedId, [`not loaded: ${problem}`]);
  }
  return [...notes].flatMap(([id, found]) =>
    found.length > 0 ? `! ${id}: ${found.join("; ")}` : [],
  );
}

export function statusCommand(database: Database): Command {
  return new Command("status")
    .description("show what is loaded and until when, and flag what runs out within 14 days")
    .action(async () => {
      const feeds = await listFeeds(database);
      const sources = await readFeedSources(database);
      const mapSources = await readMapSources(database);
      const flagged = warnings(feeds, sources);
      const parts = [
        feeds.length > 0
          ? feedTable(feeds, sources)
          : "No timetables are loaded: use sync or import.",
        mapSources.length > 0 && mapTable(mapSources),
        flagged.join("\n"),
        feeds.length > 0 && `${counted(feeds.length, "feed")} loaded, ${flagged.length} flagged.`,
      ];
      console.log(parts.filter(Boolean).join("\n\n"));
    });
}
