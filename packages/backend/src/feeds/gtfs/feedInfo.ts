import type { Day } from "@sorosoro/contract";
import { InputError } from "../../core/inputError";
import type { Agency } from "./agencies";
import type { FeedTables } from "./feedTables";
import { DATE } from "./fieldValues";
import { onOneLine } from "./translations";

/** Whom a feed says to credit. Its addresses are the feed's own text, and may be anything. */
export interface Credit {
  name: string;
  url?: string;
}

export interface FeedInfo {
  publisher: Credit;
  attributions: Credit[];
  firstDay?: Day;
  lastDay?: Day;
}

function credit(name: string, url: string): Credit {
  return { name: onOneLine(name), ...(url && { url }) };
}

export async function readFeedInfo(tables: FeedTables, agency: Agency): Promise<FeedInfo> {
  const operatorName = agency.operator.names.ja;
  const info: FeedInfo = { publisher: credit(operatorName, agency.url), attributions: [] };
  await tables.read(
    { file: "feed_info.txt", columns: [], optional: true },
    (row) => {
      info.publisher = credit(
        row.text("feed_publisher_name") || operatorName,
        row.text("feed_publisher_url") || agency.url,
      );
      info.firstDay = row.optional("feed_start_date", DATE);
      info.lastDay = row.optional("feed_end_date", DATE);
    },
    (_row, error) => {
      // Every trip depends on these dates.
      throw new InputError(error.message);
    },
  );
  await tables.read({ file: "attributions.txt", columns: [], optional: true }, (row) => {
    info.attributions.push(
      credit(row.requiredText("organization_name"), row.text("attribution_url")),
    );
  });
  return info;
}
