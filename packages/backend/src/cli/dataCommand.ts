import { Command } from "commander";
import type { Database } from "../core/database";
import { prepareDatabase } from "../core/prepareDatabase";
import { addressesCommand } from "./commands/addresses";
import { creditCommand } from "./commands/credit";
import { importCommand } from "./commands/import";
import { liveCommand } from "./commands/live";
import { removeCommand } from "./commands/remove";
import { stationsCommand } from "./commands/stations";
import { statusCommand } from "./commands/status";
import { streetsCommand } from "./commands/streets";
import { syncCommand } from "./commands/sync";

export function dataCommand(database: Database): Command {
  return new Command("data")
    .description("Load timetables, streets and places into the database that DATABASE_URL names.")
    .hook("preAction", () => prepareDatabase(database))
    .addCommand(syncCommand(database))
    .addCommand(importCommand(database))
    .addCommand(creditCommand(database))
    .addCommand(liveCommand(database))
    .addCommand(streetsCommand(database))
    .addCommand(addressesCommand(database))
    .addCommand(stationsCommand(database))
    .addCommand(statusCommand(database))
    .addCommand(removeCommand(database));
}
