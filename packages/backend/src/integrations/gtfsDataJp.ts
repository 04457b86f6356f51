import { type Day, formatDay } from "@sorosoro/contract";
import { z } from "zod";
import {
  type Catalogue,
  linkSchema,
  type ListedFeed,
  readCatalogueJson,
  textSchema,
} from "./catalogue";
import { openLicence } from "./licences";

const ID = "gtfs-data";

const feedKeySchema = z.object({ organization_id: textSchema, feed_id: textSchema });
const dateSchema = textSchema.nullish();

const feedSchema = feedKeySchema.extend({
  organization_name: textSchema,
  organization_web_url: linkSchema,
  feed_name: textSchema,
  feed_pref_id: z.int().min(1).max(47).optional().catch(undefined),
  feed_license: textSchema.nullable(),
  feed_license_url: linkSchema,
  real_time: z.object({ trip_update_url: linkSchema, alert_url: linkSchema }).nullish(),
  last_updated_at: dateSchema,
  last_published_at: dateSchema,
  latest_feed_start_date: dateSchema,
  latest_feed_end_date: dateSchema,
  feed_is_discontinued: z.boolean(),
  feed_discontinued_date: dateSchema,
});
type Feed = z.infer<typeof feedSchema>;

const feedsReplySchema = z.object({ body: z.array(feedSchema) });
const filesReplySchema = z.object({
  body: z.array(feedKeySchema.extend({ file_uid: textSchema, feed_page_url: linkSchema })),
});
type CurrentFile = z.infer<typeof filesReplySchema>["body"][number];

function feedId({ organization_id, feed_id }: z.infer<typeof feedKeySchema>): string {
  return `${ID}/${organization_id}/${feed_id}`;
}

function versionOf(feed: Feed, current: CurrentFile | undefined, today: Day): string | undefined {
  const changed = [feed.last_updated_at, feed.last_published_at];
  // These are dates, so a second upload on the same day leaves them as they were.
  if (changed.some((date) => !date || date >= formatDay(today - 1))) return undefined;
  const latest = [feed.latest_feed_start_date, feed.latest_feed_end_date];
  return [current?.file_uid, ...changed, ...latest].join(" ");
}

function listedFeed(api: string, feed: Feed, today: Day, current?: CurrentFile): ListedFeed {
  const [organisation, name] = [feed.organization_id, feed.feed_id].map(encodeURIComponent);
  const licence = openLicence(feed.feed_license ?? "");
  const zip = `${api}/organizations/${organisation}/feeds/${name}/files/feed.zip`;
  const version = versionOf(feed, current, today);
  const hasNext = (feed.latest_feed_start_date ?? "") > formatDay(today);
  const hasEnded = (feed.latest_feed_end_date ?? "") < formatDay(today);
  return {
    id: feedId(feed),
    credit: {
      title: { ja: feed.feed_name },
      publisher: { ja: feed.organization_name },
      licence: licence && { ...licence, url: licence.url ?? feed.feed_license_url },
      url: current?.feed_page_url ?? feed.organization_web_url,
    },
    prefecture: feed.feed_pref_id,
    files: [
      {
        url: `${zip}?rid=current`,
        version,
        isNext: false,
        doubtful: !current && (hasNext || hasEnded),
      },
      { url: `${zip}?rid=next`, version, isNext: true, doubtful: !hasNext },
    ],
    liveUrls: Object.values(feed.real_time ?? {}).filter((url) => url !== undefined),
    // The flag may be set ahead of the date, and buses may still run on the date itself.
    discontinued:
      feed.feed_is_discontinued && (feed.feed_discontinued_date ?? "") < formatDay(today),
  };
}

/** The GTFS Data Repository, gtfs-data.jp. `/feeds` lists every feed, `/files` the current files. */
export function gtfsDataJp(api: string): Catalogue {
  return {
    id: ID,
    async list(today, options) {
      const feeds = await readCatalogueJson(`${api}/feeds`, feedsReplySchema, options);
      const files = await readCatalogueJson(`${api}/files`, filesReplySchema, options);
      const currentFiles = new Map(files.body.map((file) => [feedId(file), file]));
      return feeds.body.map((feed) => listedFeed(api, feed, today, currentFiles.get(feedId(feed))));
    },
  };
}
