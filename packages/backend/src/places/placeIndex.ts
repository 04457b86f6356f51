import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import type { OnProgress } from "../core/progress";
import { completeNames, type IndexEntry, keysOf } from "./indexEntry";
import { mergeKey } from "./placeRecord";
import { cellOf } from "./servedCells";

/** Whose records they are: one of the commands', or an edition's, with which they are deleted. */
type Source = "addresses" | "stations" | "streets";
type Owner = { source: Source; editionId?: never } | { source: "feeds"; editionId: number };

const BATCH_SIZE = 2000;

/**
 * The municipality of the town nearest to `place`, if one is within about 20 km. Where a place has
 * an address, a nearby municipality that it names comes first. In Japan a degree of longitude is
 * about 0.8 of one of latitude.
 */
const NEAREST_MUNICIPALITY = `(
  SELECT town.municipality FROM (
    SELECT municipality, point(lon * 0.8, lat) <-> point(place.lon * 0.8, place.lat) AS degrees
    FROM places WHERE source = 'addresses'
    ORDER BY degrees LIMIT CASE WHEN place.address IS NULL THEN 1 ELSE 20 END
  ) town
  WHERE degrees < 0.18
  GROUP BY town.municipality
  ORDER BY (
    SELECT count(*) FROM municipalities, json_array_elements(parts) part
    WHERE place.address IS NOT NULL
      AND code = town.municipality AND strpos(place.address, part ->> 'ja') > 0
  ) DESC, min(degrees)
  LIMIT 1
)`;

const INSERT_ENTRIES = `
  WITH entry AS MATERIALIZED (
    SELECT nextval('places_id_seq') AS id, lat, lon, cell, address, "mergeKey", record, keys,
      coalesce(place.municipality, ${NEAREST_MUNICIPALITY}) AS municipality
    FROM json_to_recordset($1) AS place (
      lat float8, lon float8, cell integer, municipality integer,
      address text, "mergeKey" text, record json, keys json
    )
  ), stored AS (
    INSERT INTO places (id, source, edition_id, lat, lon, municipality, address, merge_key, record)
    SELECT id, $2::text, $3::integer, lat, lon, municipality, address, "mergeKey", record FROM entry
  )
  INSERT INTO place_keys (place_id, source, edition_id, municipality, cell, key, tier, weight, traits)
  SELECT id, $2, $3, municipality, cell, filed.*
  FROM entry, json_to_recordset(keys) AS filed (key text, tier int2, weight int2, traits int2)`;

function rowOf(entry: IndexEntry): object {
  const record = { ...entry.record, names: completeNames(entry.record.names) };
  return {
    lat: record.lat,
    lon: record.lon,
    cell: cellOf(record),
    municipality: entry.municipality,
    address: entry.address,
    mergeKey: mergeKey(record),
    record,
    keys: keysOf({ ...entry, record }),
  };
}

export async function addEntries(
  database: Database,
  transaction: Transaction,
  { source, editionId }: Owner,
  entries: readonly IndexEntry[],
  onProgress?: OnProgress,
): Promise<void> {
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const rows = entries.slice(start, start + BATCH_SIZE).map(rowOf);
    const bind = [JSON.stringify(rows), source, editionId ?? null];
    await database.query(INSERT_ENTRIES, { bind, transaction });
    onProgress?.({ step: "Indexing", done: start + rows.length, total: entries.length });
  }
}

/**
 * Waits for every import that is writing places, and holds back the next until this transaction
 * ends, so that each sees the other's rows. Searches go on.
 */
export async function lockIndex(database: Database, transaction: Transaction): Promise<void> {
  await database.query("LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE", { transaction });
}

/** Removes a source's records, or only those in some municipalities. */
export async function removeEntries(
  database: Database,
  transaction: Transaction,
  source: Source,
  municipalities?: readonly number[],
): Promise<void> {
  const removed = "source = $1 AND ($2::integer[] IS NULL OR municipality = ANY ($2))";
  await database.query(
    `WITH records AS (DELETE FROM places WHERE ${removed}) DELETE FROM place_keys WHERE ${removed}`,
    { bind: [source, municipalities ?? null], transaction },
  );
}

/** After the towns have changed, gives every other place its municipality afresh. */
export async function reassignMunicipalities(
  database: Database,
  transaction: Transaction,
): Promise<void> {
  await database.query(
    `WITH located AS MATERIALIZED (
       SELECT id, ${NEAREST_MUNICIPALITY} AS municipality
       FROM places place WHERE source <> 'addresses'
     ), moved AS (
       UPDATE places SET municipality = located.municipality FROM located
       WHERE places.id = located.id AND places.municipality IS DISTINCT FROM located.municipality
       RETURNING located.*
     )
     UPDATE place_keys SET municipality = moved.municipality FROM moved WHERE place_id = moved.id`,
    { transaction },
  );
}

/** Lets searches read the indexes alone, without waiting for autovacuum to come round. */
export async function vacuumIndex(database: Database): Promise<void> {
  await database.query("VACUUM (ANALYZE, SKIP_LOCKED) places, place_keys");
}
