import { Umzug } from "umzug";
import type { Database } from "../core/database";
import { dataRevision } from "./001-data-revision";
import { feeds } from "./002-feeds";
import { sources } from "./003-sources";
import { streets } from "./004-streets";
import { places } from "./005-places";
import type { Migration } from "./migration";

const MIGRATIONS: Migration[] = [dataRevision, feeds, sources, streets, places];

/** Brings the schema up to date, wholly or not at all. Safe to run from several processes at once. */
export async function migrate(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const run = (sql: string, bind: string[] = []): Promise<[unknown[], unknown]> =>
      database.query(sql, { bind, transaction });
    await run("SELECT pg_advisory_xact_lock(hashtext('sorosoro migrations'))");
    await run("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");
    await new Umzug({
      migrations: MIGRATIONS,
      context: { schema: database.getQueryInterface(), transaction },
      logger: undefined,
      // Umzug's own Sequelize storage would record a migration outside this transaction.
      storage: {
        executed: async () => {
          const [rows] = await run("SELECT name FROM migrations");
          return (rows as { name: string }[]).map(({ name }) => name);
        },
        logMigration: async ({ name }) =>
          void (await run("INSERT INTO migrations VALUES ($1)", [name])),
        unlogMigration: async ({ name }) =>
          void (await run("DELETE FROM migrations WHERE name = $1", [name])),
      },
    }).up();
  });
}
