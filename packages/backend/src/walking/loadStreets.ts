import type { Point } from "@sorosoro/contract";
import type { Transaction } from "sequelize";
import type { Database } from "../core/database";

export type Streets = object;

export async function loadStreets(
  _database: Database,
  _transaction: Transaction,
  _poles: readonly Point[],
  previous: Streets = {},
): Promise<Streets> {
  return previous;
}
