import pg from "pg";
import { Sequelize } from "sequelize";

export type Database = Sequelize;

/** Statements are never logged: those of a place search hold what the rider typed. */
export function openDatabase(url: string): Database {
  return new Sequelize(url, {
    dialect: "postgres",
    dialectModule: pg,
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
