import { Command } from "commander";
import type { Database } from "../../core/database";
import { withoutSecrets } from "../../core/download";
import { SetupError } from "../../core/setupError";
import { liveUrlsOf, readFeedSources, saveFeedSource } from "../../sources/repository";
import { requireFeed, urlArgument } from "../arguments";

export function liveCommand(database: Database): Command {
  return new Command("live")
    .description("show or set where running servers read a feed's GTFS-Realtime")
    .argument("<ID>", "as status shows it")
    .argument(
      "[URL...]",
      "its trip updates and alerts, in place of any before",
      (url, urls: string[] = []) => [...urls, urlArgument(url)],
    )
    .option("--off", "read none, whatever its catalogue lists")
    .option("--reset", "read what its catalogue lists")
    .action(async (feedId: string, urls: string[], { off, reset }: Record<string, boolean>) => {
      const choices = [urls.length > 0, off, reset].filter(Boolean).length;
      if (choices > 1)
        throw new SetupError("Give addresses, --off or --reset, but only one of them.");
      await requireFeed(database, feedId);
      if (choices > 0) await saveFeedSource(database, feedId, { ownLiveUrls: reset ? null : urls });

      const source = (await readFeedSources(database)).get(feedId);
      const read = source ? liveUrlsOf(source).map(withoutSecrets) : [];
      console.log(
        `${feedId}: ${read.length > 0 ? ["live times from", ...read].join("\n  ") : "no live times"}`,
      );
    });
}
