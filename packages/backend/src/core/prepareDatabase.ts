import { ConnectionError, DatabaseError } from "sequelize";
import { migrate } from "../migrations";
import type { Database } from "./database";
import { SetupError } from "./setupError";

const PERMISSION_DENIED = "42501";

function codeOf({ parent }: ConnectionError | DatabaseError): string | undefined {
  return (parent as NodeJS.ErrnoException).code;
}

function isRefusal(error: unknown): error is ConnectionError | DatabaseError {
  if (error instanceof DatabaseError) return codeOf(error) === PERMISSION_DENIED;
  return error instanceof ConnectionError;
}

/** Brings the schema up to date, or says in one line why the database can't be used. */
export async function prepareDatabase(database: Database): Promise<void> {
  try {
    await migrate(database);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const { host, port } = database.config;
    // A name with both an IPv4 and an IPv6 address fails with a code and no message.
    const cause = error.message || codeOf(error);
    throw new SetupError(
      `Can't use PostgreSQL at ${host}:${port} (${cause}): set DATABASE_URL to a running server's postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error.parent },
    );
  }
}
