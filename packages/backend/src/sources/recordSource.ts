import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { type MapSourceRow, sourceModels } from "./models";

/** Loaded data that isn't a timetable. */
export interface MapSource {
  kind: MapSourceRow["kind"];
  /** Unique within its kind. Recording it again replaces the earlier record. */
  id: string;
  title: string;
  publisher: string;
  licence: string;
  licenceUrl?: string;
  url?: string;
  /** The day that the data describes: `2026-01-31`. */
  dataDate?: string;
}

/** Has `/sources` credit what this transaction loads. */
export async function recordSource(
  database: Database,
  transaction: Transaction,
  source: MapSource,
): Promise<void> {
  const { licenceUrl = null, url = null, dataDate = null } = source;
  await sourceModels(database).mapSources.upsert(
    { ...source, licenceUrl, url, dataDate, loadedAt: new Date() },
    { transaction },
  );
}
