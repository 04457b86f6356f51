import { randomUUID } from "node:crypto";
import { openDatabase } from "../src/core/database";
import { readDatabaseUrl } from "../src/core/settings";
import { migrate } from "../src/migrations";

function urlOf(name) {
  const url = new URL(readDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement) {
  const server = openDatabase(urlOf("postgres"));
  await server.query(statement).finally(() => server.close());
}

/** A new, migrated database on the developer's PostgreSQL server, apart from the developer's own. */
export async function createTestDatabase() {
  const name = `sorosoro_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = urlOf(name);
  const database = openDatabase(url);
  await migrate(database);
  return {
    url,
    database,
    async drop() {
      await database.close();
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
