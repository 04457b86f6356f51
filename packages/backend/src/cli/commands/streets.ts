import { Command } from "commander";
import type { Database } from "../../core/database";
import { withLocalFile } from "../../core/download";
import { importStreets, type StreetsReport } from "../../walking/importStreets";
import { counted } from "../counted";
import { loadEach } from "../loadEach";

function summary({ wayCount, landmarkCount, dataDate, replaced }: StreetsReport): string {
  return [
    `${counted(wayCount, "street")}, ${counted(landmarkCount, "landmark")}`,
    dataDate ? `, as of ${dataDate}` : "",
    replaced.length > 0 ? `, in place of the earlier ${replaced.join(" and ")}` : "",
  ].join("");
}

export function streetsCommand(database: Database): Command {
  return new Command("streets")
    .description("load the walking network and landmarks from OpenStreetMap extracts")
    .argument("<FILE...>", "an .osm.pbf file or its URL")
    .action((inputs: string[]) =>
      loadEach(inputs, async (input, onProgress) => {
        const load = (path: string): Promise<StreetsReport> =>
          importStreets(database, path, onProgress);
        return summary(await withLocalFile(input, load, { onProgress }));
      }),
    );
}
