import type { Names, Point } from "@sorosoro/contract";
import { QueryTypes, type Transaction } from "sequelize";
import type { Database } from "../core/database";
import { groupRecords, mergeRecords, type StoredRecord } from "./mergeRecords";
import { readMunicipalities } from "./municipalities";

export interface Station extends Point {
  /** The id and the names (渋谷駅, Shibuya Station) are those that a place search gives. */
  id: string;
  names: Names;
  municipality?: Names;
  lineCount: number;
}

/** Every open station once, from the station list and the feeds. */
export async function loadStations(
  database: Database,
  transaction: Transaction,
): Promise<Station[]> {
  const stored = await database.query<StoredRecord>(
    "SELECT record, municipality FROM places WHERE merge_key LIKE 'station:%'",
    { type: QueryTypes.SELECT, transaction },
  );
  const municipalities = await readMunicipalities(database, transaction);
  const namesByCode = new Map<number | null, Names>(
    municipalities.map(({ code, names }) => [code, names]),
  );
  return groupRecords(stored)
    .map(mergeRecords)
    .map(({ record: { id, names, lat, lon, lineCount = 1 }, municipality }) => ({
      id,
      names,
      lat,
      lon,
      municipality: namesByCode.get(municipality),
      lineCount,
    }));
}
