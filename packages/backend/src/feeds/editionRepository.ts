import { type Day, parseDay } from "@sorosoro/contract";
import type { Transaction, WhereOptions } from "sequelize";
import type { Database } from "../core/database";
import { type EditionRow, feedModels } from "./models";
import type { PackedEdition } from "./packedEdition";

export interface StoredEdition extends Omit<EditionRow, "firstDay" | "lastDay" | "squares"> {
  firstDay: Day;
  lastDay: Day;
}

/** In the order in which they were imported. */
export async function findEditions(
  database: Database,
  transaction: Transaction | undefined,
  where: WhereOptions<EditionRow> = {},
): Promise<StoredEdition[]> {
  const rows = await feedModels(database).editions.findAll({
    attributes: { exclude: ["squares"] },
    where,
    order: ["id"],
    transaction,
  });
  return rows.map(({ dataValues: row }) => ({
    ...row,
    firstDay: parseDay(row.firstDay),
    lastDay: parseDay(row.lastDay),
  }));
}

export async function readPackedEdition(
  database: Database,
  transaction: Transaction | undefined,
  id: number,
): Promise<PackedEdition> {
  const row = await feedModels(database).contents.findByPk(id, {
    transaction,
    rejectOnEmpty: true,
  });
  return row.dataValues;
}

/**
 * Runs a change to the stored editions in a transaction, one change at a time: whether an edition
 * is a copy of another can only be told once that other is there.
 */
export function changeEditions<Result>(
  database: Database,
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await database.query("SELECT pg_advisory_xact_lock(hashtext('sorosoro editions'))", {
      transaction,
    });
    return change(transaction);
  });
}
