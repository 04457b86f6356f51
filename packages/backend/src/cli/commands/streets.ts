import { Command } from "commander";
import type { Database } from "../../core/database";
import { importStreets, type StreetsReport } from "../../walking/importStreets";
import { counted } from "../../core/counted";
import { loadEach, withFoldersOpened } from "../loadEach";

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
    .argument("<FILE...>", "an .osm.pbf file, a folder of them or a URL")
    .action((inputs: string[]) =>
      loadEach(withFoldersOpened(inputs, ".pbf"), async (input, onProgress) =>
        summary(await importStreets(database, input, onProgress)),
      ),
    );
}
