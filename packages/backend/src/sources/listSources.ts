import { formatDay, formatInstant, type Language, nameIn, type Names } from "@sorosoro/contract";
import type { Database } from "../core/database";
import { prefectureAt } from "../core/prefectures";
import { listFeeds, type StoredFeed } from "../feeds/listFeeds";
import { isInForce } from "../feeds/succession";
import { linkSchema } from "../integrations/catalogue";
import type { FeedSourceRow, MapSourceRow } from "./models";
import { liveUrlsOf, readFeedSources, readMapSources } from "./repository";
import type { Source } from "./sourcesReply";

/** What the catalogue or the operator says of a feed comes before what its own files say. */
export function timetableSource(
  { id, editions }: StoredFeed,
  source: FeedSourceRow | undefined,
  language: Language,
): Source {
  const { publisher, operators, attributions, centre } = editions[editions.length - 1].summary;
  const credit = source?.credit ?? {};
  const translated = (names: Names): Names =>
    operators.find(({ ja, en }) => en && ja === names.ja) ?? names;
  const publisherNames = translated(credit.publisher ?? { ja: publisher.name });
  const titleNames = translated(
    credit.title ?? (operators.length === 1 ? operators[0] : publisherNames),
  );
  const others = new Set(
    attributions.map(({ name }) => name).filter((name) => name !== publisherNames.ja),
  );
  if (credit.distributor) others.add(credit.distributor);
  // An edition's last day doesn't count if a revision has taken its place by then.
  const lasting = editions.filter((edition) => isInForce(edition, editions, edition.lastDay));
  return {
    kind: "timetable",
    id,
    title: nameIn(titleNames, language),
    titleNames,
    publisher: nameIn(publisherNames, language),
    publisherNames,
    attributions: others.size > 0 ? [...others] : undefined,
    licence: credit.licence?.name,
    licenceUrl: linkSchema.parse(credit.licence?.url),
    url: linkSchema.parse(credit.url ?? publisher.url),
    prefecture: source?.prefecture ?? (centre && prefectureAt(centre)),
    firstDay: formatDay(editions[0].firstDay),
    lastDay: formatDay(Math.max(...lasting.map(({ lastDay }) => lastDay))),
    hasLiveTimes: source !== undefined && liveUrlsOf(source).length > 0,
    loadedAt: formatInstant(Math.max(...editions.map(({ importedAt }) => importedAt.getTime()))),
  };
}

function mapSource(row: MapSourceRow): Source {
  const { kind, id, title, publisher, licence } = row;
  return {
    kind,
    id,
    title,
    titleNames: { ja: title },
    publisher,
    publisherNames: { ja: publisher },
    licence,
    licenceUrl: linkSchema.parse(row.licenceUrl),
    url: linkSchema.parse(row.url),
    dataDate: row.dataDate ?? undefined,
    loadedAt: formatInstant(row.loadedAt.getTime()),
  };
}

const AFTER_OKINAWA = 48;

/** Everything that is loaded: timetables by prefecture from the north, then streets and places. */
export async function listSources(database: Database, language: Language): Promise<Source[]> {
  const feeds = await listFeeds(database);
  const sources = await readFeedSources(database);
  const timetables = feeds
    .map((feed) => timetableSource(feed, sources.get(feed.id), language))
    .toSorted((a, b) => (a.prefecture ?? AFTER_OKINAWA) - (b.prefecture ?? AFTER_OKINAWA));
  return [...timetables, ...(await readMapSources(database)).map(mapSource)];
}
