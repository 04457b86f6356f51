import { Command } from "commander";
import { openDatabase } from "../core/database";
import { prepareDatabase } from "../core/prepareDatabase";
import { readDatabaseUrl } from "../core/settings";
import { exitOnSetupError } from "../core/setupError";
import { addressesCommand } from "./commands/addresses";
import { importCommand } from "./commands/import";
import { stationsCommand } from "./commands/stations";
import { streetsCommand } from "./commands/streets";

async function run(): Promise<void> {
  const database = openDatabase(readDatabaseUrl());
  await new Command("data")
    .description("Load timetables, streets and places into the database that DATABASE_URL names.")
    .hook("preAction", () => prepareDatabase(database))
    .addCommand(importCommand(database))
    .addCommand(streetsCommand(database))
    .addCommand(addressesCommand(database))
    .addCommand(stationsCommand(database))
    .parseAsync()
    .finally(() => database.close());
}

run().catch(exitOnSetupError);
