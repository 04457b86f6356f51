import type { Database } from "../../core/database";
import type { ListedFeed } from "../../integrations/catalogue";
import type { FeedSourceRow } from "../models";
import { removeSource } from "../removeSource";
import { saveFeedSource } from "../repository";
import type { CatalogueReport, FeedReport } from "./syncReport";

/** A catalogue that loses more than this many loaded feeds at once, and this share, is at fault. */
const PLAUSIBLE_LOSS = { feeds: 2, share: 0.2 };

function reasonToRetire(listed: ListedFeed | undefined): string | undefined {
  if (!listed) return "no longer listed";
  if (listed.discontinued) return "discontinued";
  return listed.credit.licence ? undefined : "no longer under an open licence";
}

/** Takes out those of a catalogue's `sources` that it no longer offers, if it can be believed. */
export async function retireFeeds(
  database: Database,
  sources: FeedSourceRow[],
  listed: ReadonlyMap<string, ListedFeed>,
  loaded: ReadonlySet<string>,
  { prefecture, prune }: { prefecture?: number; prune?: boolean },
): Promise<Omit<CatalogueReport, "catalogue">> {
  const countLoaded = (some: { feedId: string }[]): number =>
    some.filter(({ feedId }) => loaded.has(feedId)).length;
  const inScope = sources.filter((source) => !prefecture || source.prefecture === prefecture);
  const retiring = inScope
    .map(({ feedId, credit }) => ({
      feedId,
      title: credit.title?.ja,
      reason: reasonToRetire(listed.get(feedId)),
    }))
    .filter(({ reason }) => reason);
  const [lost, all] = [countLoaded(retiring), countLoaded(inScope)];
  const believed = prune || lost <= Math.max(PLAUSIBLE_LOSS.feeds, PLAUSIBLE_LOSS.share * all);

  const feeds: FeedReport[] = [];
  for (const feed of retiring) {
    if (believed) {
      await removeSource(database, feed.feedId);
      if (loaded.has(feed.feedId)) feeds.push({ ...feed, outcome: "removed" });
    } else if (loaded.has(feed.feedId)) {
      const problem = `${feed.reason}, but still served: take it out with remove`;
      await saveFeedSource(database, feed.feedId, { problem });
    }
  }
  if (believed) return { feeds };
  return {
    feeds,
    failure: `it drops ${lost} of its ${all} feeds, so none was removed: if that is right, sync with --prune`,
  };
}
