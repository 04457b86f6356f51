import { Command } from "commander";
import type { Database } from "../../core/database";
import { removeSource } from "../../sources/removeSource";
import { readFeedSources } from "../../sources/repository";
import { NO_SUCH_FEED } from "../arguments";

export function removeCommand(database: Database): Command {
  return new Command("remove")
    .description("take feeds out, with all their editions")
    .argument("<ID...>", "as status shows it")
    .action(async (feedIds: string[]) => {
      const sources = await readFeedSources(database);
      for (const feedId of feedIds) {
        if (!(await removeSource(database, feedId))) {
          console.error(`✗ ${feedId}: ${NO_SUCH_FEED}`);
          process.exitCode = 1;
          continue;
        }
        console.log(`✓ ${feedId}: removed`);
        if (sources.get(feedId)?.catalogue) {
          console.log(`  While it is listed, sync loads it again unless given --skip ${feedId}`);
        }
      }
    });
}
