import { QueryTypes, type Transaction } from "sequelize";
import { copyRows, type CopyValue } from "../core/copyRows";
import type { Database } from "../core/database";
import type { OnProgress } from "../core/progress";
import { completeNames } from "../core/romanise";
import { type IndexEntry, keysOf } from "./indexEntry";
import { mergeKey } from "./placeRecord";
import { cellOf } from "./servedCells";

/** Whose records they are: one of the commands', or an edition's, with which they are deleted. */
type Source = "addresses" | "stations" | "streets";
type Owner = { source: Source; editionId?: never } | { source: "feeds"; editionId: number };

const PROGRESS_EVERY_ENTRIES = 2000;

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

const PLACE_COLUMNS = "id source edition_id municipality lat lon address merge_key record".split(
  " ",
);
const KEY_COLUMNS = "place_id source edition_id municipality cell key tier weight traits".split(
  " ",
);

/** A new id for each entry, and the municipality of each that has none. */
async function prepareEntries(
  database: Database,
  transaction: Transaction,
  entries: readonly IndexEntry[],
): Promise<(IndexEntry & { id: number })[]> {
  // The lock waits for any towns that are being loaded. Compiling the look-up would take PostgreSQL
  // longer than running it.
  await database.query("LOCK TABLE places IN ROW EXCLUSIVE MODE; SET LOCAL jit = off", {
    transaction,
  });
  const unplaced = entries
    .filter(({ municipality }) => !municipality)
    .map(({ record: { lat, lon }, address }) => ({ lat, lon, address }));
  const [{ ids, nearest }] = await database.query<{ ids: number[]; nearest: (number | null)[] }>(
    `SELECT
       (SELECT json_agg(nextval('places_id_seq')) FROM generate_series(1, $1)) AS ids,
       json_agg(${NEAREST_MUNICIPALITY} ORDER BY ordinality) AS nearest
     FROM ROWS FROM (json_to_recordset($2) AS (lat float8, lon float8, address text))
       WITH ORDINALITY place`,
    { bind: [entries.length, JSON.stringify(unplaced)], type: QueryTypes.SELECT, transaction },
  );
  let placed = 0;
  return entries.map((entry, at) => ({
    ...entry,
    id: ids[at],
    record: { ...entry.record, names: completeNames(entry.record.names) },
    municipality: entry.municipality ?? nearest[placed++] ?? undefined,
  }));
}

export async function addEntries(
  database: Database,
  transaction: Transaction,
  { source, editionId }: Owner,
  entries: readonly IndexEntry[],
  onProgress?: OnProgress,
): Promise<void> {
  const prepared = await prepareEntries(database, transaction, entries);
  // Generators, so that PostgreSQL indexes some rows while the next are being worked out.
  function* placeRows(): Generator<CopyValue[]> {
    for (const { id, municipality, address, record } of prepared) {
      const { lat, lon } = record;
      yield [
        id,
        source,
        editionId,
        municipality,
        lat,
        lon,
        address,
        mergeKey(record),
        JSON.stringify(record),
      ];
    }
  }
  function* keyRows(): Generator<CopyValue[]> {
    for (const [done, entry] of prepared.entries()) {
      if (done % PROGRESS_EVERY_ENTRIES === 0)
        onProgress?.({ step: "Indexing", done, total: entries.length });
      const cell = cellOf(entry.record);
      for (const { key, tier, weight, traits } of keysOf(entry)) {
        yield [entry.id, source, editionId, entry.municipality, cell, key, tier, weight, traits];
      }
    }
  }
  await copyRows(transaction, "places", PLACE_COLUMNS, placeRows());
  await copyRows(transaction, "place_keys", KEY_COLUMNS, keyRows());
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
