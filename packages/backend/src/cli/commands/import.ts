import { formatDay, japanDay } from "@sorosoro/contract";
import { Command } from "commander";
import type { Database } from "../../core/database";
import { importFeed, type ImportReport } from "../../feeds/importFeed";
import { counted } from "../../core/counted";
import { loadEach, withFoldersOpened } from "../loadEach";

const OUTCOMES = {
  added: "loaded as",
  replaced: "replaced an edition of",
  unchanged: "already loaded as",
};

function describe(report: ImportReport): string {
  const { summary, badRows, sameTimetable, leftOutTrips } = report;
  const period = `${formatDay(report.firstDay)} to ${formatDay(report.lastDay)}`;
  const expired = report.lastDay < japanDay(Date.now()) ? " (it has run out)" : "";
  const lines = [
    `${OUTCOMES[report.outcome]} ${report.feedId}, ${period}${expired}`,
    `${summary.publisher.name}: ${counted(summary.lineCount, "line")}, ${counted(summary.poleCount, "stop")}, ${counted(summary.tripCount, "trip")}`,
  ];
  if (report.yieldsOn !== undefined) {
    lines.push(`A later edition of this feed takes over on ${formatDay(report.yieldsOn)}.`);
  }
  if (sameTimetable.length > 0) {
    lines.push(`The same timetable as ${sameTimetable.join(", ")}: each day uses only the newest.`);
  }
  if (leftOutTrips > 0) {
    lines.push(`Left out ${counted(leftOutTrips, "trip")} that no timetabled bus or train makes.`);
  }
  if (badRows.count > 0) {
    const more = badRows.count - badRows.examples.length;
    lines.push(
      `Skipped ${counted(badRows.count, "bad row")}, which cost ${counted(report.lostTrips, "trip")}:`,
      ...badRows.examples.map((example) => `  ${example}`),
      ...(more > 0 ? [`  and ${counted(more, "other")}`] : []),
    );
  }
  return lines.join("\n  ");
}

export function importCommand(database: Database): Command {
  return new Command("import")
    .description("load GTFS feeds, each wholly or not at all")
    .argument("<FILE...>", "a zip, a folder of zips, an unzipped feed or a URL")
    .option("--feed <ID>", "the feed that these are editions of (default: named after each file)")
    .action((inputs: string[], { feed }: { feed?: string }) =>
      loadEach(withFoldersOpened(inputs, ".zip", "stop_times.txt"), async (input, onProgress) =>
        describe(await importFeed(database, input, { feedId: feed, onProgress })),
      ),
    );
}
