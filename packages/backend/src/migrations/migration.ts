import type { QueryInterface, Transaction } from "sequelize";
import type { RunnableMigration } from "umzug";

/** Every statement of a migration takes the transaction. */
export type Migration = RunnableMigration<{ schema: QueryInterface; transaction: Transaction }>;
