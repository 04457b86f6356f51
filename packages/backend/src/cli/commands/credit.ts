import { Command } from "commander";
import type { Database } from "../../core/database";
import { SetupError } from "../../core/setupError";
import type { FeedCredit } from "../../integrations/catalogue";
import { openLicence } from "../../integrations/licences";
import { readFeedSources, saveFeedSource } from "../../sources/repository";
import { prefectureArgument, requireFeed, urlArgument } from "../arguments";

interface CreditOptions {
  licence?: string;
  licenceUrl?: string;
  title?: string;
  publisher?: string;
  url?: string;
  prefecture?: number;
}

function amended(credit: FeedCredit, options: CreditOptions): FeedCredit {
  const { licence: name, licenceUrl, title, publisher, url } = options;
  const licence = name ? (openLicence(name) ?? { name }) : credit.licence;
  if (licenceUrl && !licence) throw new SetupError("Give --licence with --licence-url.");
  return {
    licence: licence && { ...licence, url: licenceUrl ?? licence.url },
    title: title ? { ja: title } : credit.title,
    publisher: publisher ? { ja: publisher } : credit.publisher,
    url: url ?? credit.url,
  };
}

export function creditCommand(database: Database): Command {
  return new Command("credit")
    .description("record what /sources says of a feed that was imported by hand")
    .argument("<ID>", "as status shows it")
    .option("--licence <NAME>", 'such as "CC BY 4.0"')
    .option("--licence-url <URL>", "its terms, unless it is a well-known licence", urlArgument)
    .option("--title <TEXT>", "instead of the operator's name")
    .option("--publisher <NAME>", "instead of the name in feed_info.txt")
    .option("--url <URL>", "where the feed is published", urlArgument)
    .option("--prefecture <N>", "instead of the one that its stops suggest", prefectureArgument)
    .action(async (feedId: string, options: CreditOptions) => {
      if (Object.keys(options).length === 0)
        throw new SetupError("Say what to record, such as --licence.");
      await requireFeed(database, feedId);
      const source = (await readFeedSources(database)).get(feedId);
      if (source?.catalogue)
        throw new SetupError(`✗ ${feedId}: its credit comes from its catalogue.`);
      await saveFeedSource(database, feedId, {
        credit: amended(source?.credit ?? {}, options),
        prefecture: options.prefecture ?? source?.prefecture ?? null,
      });
      console.log(`✓ ${feedId}: recorded`);
    });
}
