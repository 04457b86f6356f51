import { DataTypes, type Model, type Transaction } from "sequelize";
import { type Database, modelsOf } from "./database";

const dataRevision = modelsOf((database) =>
  database.define<Model<{ revision: number }>>(
    "DataRevision",
    { revision: { type: DataTypes.INTEGER, primaryKey: true } },
    { tableName: "data_revision" },
  ),
);

/**
 * Tells running servers to reload once this transaction commits. Call it last: it locks the one
 * row that every writer shares.
 */
export async function markDataChanged(database: Database, transaction: Transaction): Promise<void> {
  await dataRevision(database).increment("revision", { where: {}, transaction });
}

export function readDataRevision(database: Database, transaction?: Transaction): Promise<number> {
  return dataRevision(database).max("revision", { transaction });
}
