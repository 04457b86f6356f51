import { type Database, openDatabase } from "@sorosoro/backend/core/database";
import { prepareDatabase } from "@sorosoro/backend/core/prepareDatabase";
import { loadSample } from "../sample/loadSample";

const NO_SUCH_DATABASE = "3D000";
const SAMPLE_SCHEMA = "sorosoro_sample";

async function createDatabase(url: string, name: string): Promise<void> {
  const server = openDatabase(Object.assign(new URL(url), { pathname: "/postgres" }).href);
  const quoted = server.getQueryInterface().quoteIdentifier(name);
  await server
    .query(`CREATE DATABASE ${quoted} ENCODING 'UTF8' TEMPLATE template0`)
    .finally(() => server.close());
}

/** The database that `npm run data` and `npm start` use too, created if need be, and migrated. */
export async function openDevDatabase(url: string): Promise<Database> {
  const database = openDatabase(url);
  try {
    await prepareDatabase(database);
  } catch (error) {
    if ((error as { cause?: { code?: string } }).cause?.code !== NO_SUCH_DATABASE) throw error;
    // If this user may not create it, the first error is the one that says what to do.
    await createDatabase(url, database.getDatabaseName()).catch(() => Promise.reject(error));
    await prepareDatabase(database);
  }
  return database;
}

/**
 * The sample, loaded afresh into a schema of its own in the same database. Only this connection has
 * that schema on its search path, so no import can add to the sample and no real server can see it.
 */
export async function openSample(url: string): Promise<Database> {
  const inSchema = new URL(url);
  inSchema.searchParams.set("options", `--search_path=${SAMPLE_SCHEMA}`);
  const sample = openDatabase(inSchema.href);
  await sample.dropSchema(SAMPLE_SCHEMA, {});
  await sample.createSchema(SAMPLE_SCHEMA, {});
  await prepareDatabase(sample);
  await loadSample(sample);
  return sample;
}
