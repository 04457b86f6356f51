import { openDatabase } from "../core/database";
import { readDatabaseUrl } from "../core/settings";
import { exitOnSetupError } from "../core/setupError";
import { dataCommand } from "./dataCommand";

async function run(): Promise<void> {
  const database = openDatabase(readDatabaseUrl());
  await dataCommand(database)
    .parseAsync()
    .finally(() => database.close());
}

run().catch(exitOnSetupError);
