import type { Database } from "../core/database";
import { withLocalFile } from "../core/download";
import type { OnProgress } from "../core/progress";
import { checkFeedId, feedNameOf } from "./feedId";
import { MAX_FEED_BYTES } from "./gtfs/limits";
import { type Omissions, readFeed } from "./readFeed";
import { storeEdition, type StoreReport } from "./storeEdition";

export interface ImportOptions {
  /** The feed to add to, whatever it holds. Without it, the feed is named after the file. */
  feedId?: string;
  onProgress?: OnProgress;
}

export type ImportReport = StoreReport & Omissions;

/** Loads a GTFS zip, folder or address. If that fails, nothing has changed. */
export async function importFeed(
  database: Database,
  input: string,
  { feedId, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  if (feedId !== undefined) checkFeedId(feedId);
  const content = await withLocalFile(input, (path) => readFeed(path, onProgress), {
    maxBytes: MAX_FEED_BYTES,
    onProgress,
  });
  onProgress?.({ step: "Storing" });
  const choice = feedId === undefined ? { name: feedNameOf(input) } : { feedId };
  return { ...(await storeEdition(database, content, choice)), ...content.omissions };
}
