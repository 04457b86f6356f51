import { Command } from "commander";
import type { Database } from "../../core/database";
import { importStations } from "../../places/lists/importStations";
import { publishedStationLists } from "../../places/lists/publishedLists";
import { loadEach } from "../loadEach";

export function stationsCommand(database: Database): Command {
  return new Command("stations")
    .description("load the list of railway stations")
    .argument(
      "[FILE...]",
      "station_database's station.csv, line.csv and register.csv: files, a folder or URLs (default: the publisher's)",
    )
    .action((inputs: string[]) =>
      loadEach(inputs.length > 0 ? inputs : publishedStationLists(), (input, onProgress) =>
        importStations(database, input, onProgress),
      ),
    );
}
