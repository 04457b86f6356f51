import pg from "pg";
import { parseIntoClientConfig } from "pg-connection-string";
import { Sequelize } from "sequelize";

export type Database = Sequelize;

const CONNECT_TIMEOUT_MS = 10_000;

/** Statements are never logged: those of a place search hold what the rider typed. */
export function openDatabase(url: string, queryTimeoutMs?: number): Database {
  // Given the address itself, Sequelize reads it with `url.parse`, which Node warns of.
  const { host, port, database, user, password, ...options } = parseIntoClientConfig(url);
  return new Sequelize({
    host,
    port,
    database,
    username: user,
    password: password as string | undefined,
    dialect: "postgres",
    dialectModule: pg,
    dialectOptions: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
      ...options,
    },
    logging: false,
    define: { timestamps: false, underscored: true },
  });
}

/** Defines a domain's models once for each connection, so that one process can hold several. */
export function modelsOf<Models>(
  define: (database: Database) => Models,
): (database: Database) => Models {
  const defined = new WeakMap<Database, Models>();
  return (database) => {
    const models = defined.get(database) ?? define(database);
    defined.set(database, models);
    return models;
  };
}
