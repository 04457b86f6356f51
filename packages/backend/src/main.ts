import { openDatabase } from "./core/database";
import { prepareDatabase } from "./core/prepareDatabase";
import { readSettings } from "./core/settings";
import { exitOnSetupError } from "./core/setupError";
import { createLogger } from "./server/logger";
import { startServer } from "./server/startServer";
import { stopSignal } from "./server/stopSignal";

/** Long enough to read all of Japan; without it, a connection gone silent would end all reloads. */
const QUERY_TIMEOUT_MS = 120_000;
/** Past the listener's own limit. Only a silent database holds a shutdown up for this long. */
const SHUTDOWN_LIMIT_MS = 12_000;

async function serve(): Promise<void> {
  const settings = readSettings();
  const logger = createLogger(settings.logLevel);
  const database = openDatabase(settings.databaseUrl, QUERY_TIMEOUT_MS);
  await prepareDatabase(database);
  const server = await startServer({ database, settings, logger });

  // Node would print the error whole, with whatever it quotes of a request.
  process.on("uncaughtException", (error) => {
    logger.fatal({ fault: error }, "crashed");
    process.exit(1);
  });

  logger.info({ signal: await stopSignal() }, "stopping");
  setTimeout(() => process.exit(), SHUTDOWN_LIMIT_MS).unref();
  await server.stop();
  await database.close();
}

await serve().catch(exitOnSetupError);
