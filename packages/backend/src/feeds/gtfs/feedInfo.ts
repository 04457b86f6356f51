import type { Day } from "@sorosoro/contract";
import { remember } from "../../core/remember";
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
  let name = "";
  let url = "";
  // A feed that was merged from several has a row for each.
  let firstDay = Infinity;
  let lastDay = -Infinity;
  await tables.read(
    { file: "feed_info.txt", columns: ["feed_publisher_name"], optional: true },
    (row) => {
      name ||= row.text("feed_publisher_name");
      url ||= row.text("feed_publisher_url");
      firstDay = Math.min(firstDay, row.optional("feed_start_date", DATE) ?? firstDay);
      lastDay = Math.max(lastDay, row.optional("feed_end_date", DATE) ?? lastDay);
    },
    (_row, error) => {
      // Every trip depends on these dates.
      throw error;
    },
  );

  // The table may repeat an organisation for every route or trip.
  const attributions = new Map<string, Credit>();
  await tables.read(
    { file: "attributions.txt", columns: ["organization_name"], optional: true },
    (row) => {
      const organisation = row.requiredText("organization_name");
      remember(attributions, organisation, () => credit(organisation, row.text("attribution_url")));
    },
  );
  return {
    publisher: credit(name || agency.operator.names.ja, url || agency.url),
    attributions: [...attributions.values()],
    ...(Number.isFinite(firstDay) && { firstDay }),
    ...(Number.isFinite(lastDay) && { lastDay }),
  };
}
