import { formatDay } from "@sorosoro/contract";
import { Command } from "commander";
import type { Database } from "../../core/database";
import type { ImportReport } from "../../feeds/importFeed";
import { readCatalogues } from "../../integrations/readCatalogues";
import { syncCatalogues, type SyncOptions } from "../../sources/sync/syncCatalogues";
import { type CatalogueReport, type FeedReport, OUTCOMES } from "../../sources/sync/syncReport";
import { prefectureArgument } from "../arguments";
import { counted } from "../../core/counted";
import { showProgress } from "../showProgress";
import { table } from "../table";

function describeImport({ firstDay, lastDay, badRows, lostTrips }: ImportReport): string {
  const period = `${formatDay(firstDay)} to ${formatDay(lastDay)}`;
  if (badRows.count === 0) return period;
  return `${period} (${counted(badRows.count, "bad row")} cost ${counted(lostTrips, "trip")})`;
}

function describeFeed({ feedId, title, outcome, reason, imports = [] }: FeedReport): string {
  return `${feedId} ${title}: ${[outcome, reason ?? [], imports.map(describeImport)].flat().join(", ")}`;
}

function countsOf({ catalogue, feeds }: CatalogueReport): (string | number)[] {
  const count = (wanted: string): number =>
    feeds.filter(({ outcome }) => outcome === wanted).length;
  return [catalogue, ...OUTCOMES.map(count)];
}

/** Failures come last, where the reader of a long log looks. */
function print(reports: CatalogueReport[]): void {
  const feeds = reports.flatMap((report) => report.feeds);
  for (const feed of feeds) {
    if (feed.outcome === "unchanged" || feed.outcome === "failed") continue;
    const isLeftOut = feed.outcome === "skipped" || feed.outcome === "unavailable";
    console.log(`${isLeftOut ? "-" : "✓"} ${describeFeed(feed)}`);
  }
  console.log(`\n${table(["catalogue", ...OUTCOMES], reports.map(countsOf))}`);
  const failures = [
    ...feeds.filter(({ outcome }) => outcome === "failed").map(describeFeed),
    ...reports.flatMap(({ catalogue, failure }) => (failure ? `${catalogue}: ${failure}` : [])),
  ];
  for (const failure of failures) console.error(`✗ ${failure}`);
  if (failures.length > 0) process.exitCode = 1;
}

export function syncCommand(database: Database): Command {
  return new Command("sync")
    .description("load what has changed in the open catalogues, and take out what has ended")
    .option("--prefecture <N>", "only this prefecture's feeds", prefectureArgument)
    .option("--list <FILE...>", "also your own list of permanent addresses: a CSV file or URL")
    .option("--skip <ID...>", "neither load nor remove these feeds")
    .option("--prune", "remove what is no longer listed, however much that is")
    .action(async ({ list = [], ...options }: SyncOptions & { list?: string[] }) => {
      const catalogues = readCatalogues(list);
      print(
        await showProgress("sync", (onProgress) =>
          syncCatalogues(database, catalogues, { ...options, onProgress }),
        ),
      );
    });
}
