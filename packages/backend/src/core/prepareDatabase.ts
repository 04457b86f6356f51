import { ConnectionError } from "sequelize";
import { migrate } from "../migrations";
import type { Database } from "./database";
import { SetupError } from "./setupError";

/** Brings the schema up to date, or says in one line why the database can't be used. */
export async function prepareDatabase(database: Database): Promise<void> {
  try {
    await migrate(database);
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    const { host, port } = database.config;
    // A name with both an IPv4 and an IPv6 address fails with a code and no message.
    const cause = error.message || (error.parent as NodeJS.ErrnoException).code;
    throw new SetupError(
      `Can't use PostgreSQL at ${host}:${port} (${cause}): set DATABASE_URL to a running server's postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error.parent },
    );
  }
}
