import { basename } from "node:path";
import type { Transaction } from "sequelize";
import { copyRows, type CopyValue } from "../core/copyRows";
import type { Database } from "../core/database";
import { markDataChanged } from "../core/dataRevision";
import { withLocalFile, withoutSecrets } from "../core/download";
import { InputError } from "../core/inputError";
import type { OnProgress } from "../core/progress";
import { indexLandmarks, removeLandmarks } from "../places/indexLandmarks";
import { recordSource } from "../sources/recordSource";
import { type Extract, readExtract } from "./extracts/readExtract";
import { isCutShortCopy, replacedBy, sampleWayIds } from "./extracts/replacement";
import { type ExtractRow, streetModels } from "./models";
import { STREETS_FORMAT } from "./network/tileStreets";

export interface StreetsReport {
  wayCount: number;
  landmarkCount: number;
  dataDate?: string;
  /** The file names of the extracts that this one took the place of. */
  replaced: string[];
}

async function storeExtract(
  database: Database,
  transaction: Transaction,
  name: string,
  extract: Extract,
  others: readonly ExtractRow[],
): Promise<void> {
  const { bounds, positions, ways } = extract;
  const neighbours = new Map(
    others.flatMap(({ edgeNodes }) => edgeNodes).map(([id, x, y]) => [id, { x, y }]),
  );
  const { tiles, edgeNodes } = ways.layOut({ positions, bounds, neighbours });
  if (tiles.tileCount === 0) throw new InputError("the file holds no streets that can be walked");

  const { id } = await streetModels(database).extracts.create(
    {
      name,
      format: STREETS_FORMAT,
      bounds,
      dataDate: extract.dataDate ?? null,
      wayCount: ways.ids.length,
      relationCount: extract.relationCount,
      sampleWayIds: sampleWayIds(extract),
      edgeNodes,
      landmarkIds: extract.landmarks.map((landmark) => landmark.id),
    },
    { transaction, returning: ["id"] },
  );
  function* tileRows(): Generator<CopyValue[]> {
    for (const { key, streets } of tiles.finish()) yield [key, id, streets];
  }
  await copyRows(transaction, "street_tiles", ["key", "extract_id", "streets"], tileRows());
}

async function creditOpenStreetMap(database: Database, transaction: Transaction): Promise<void> {
  const oldest = await streetModels(database).extracts.findOne({
    attributes: ["dataDate"],
    order: ["dataDate"],
    transaction,
  });
  await recordSource(database, transaction, {
    id: "openstreetmap",
    kind: "streets",
    title: "OpenStreetMap",
    publisher: "© OpenStreetMap contributors",
    licence: "ODbL 1.0",
    licenceUrl: "https://opendatacommons.org/licenses/odbl/1-0/",
    url: "https://www.openstreetmap.org/copyright",
    dataDate: oldest?.dataDate ?? undefined,
  });
}

/** Loads the streets and landmarks of an `.osm.pbf` file or address, wholly or not at all. */
export async function importStreets(
  database: Database,
  input: string,
  onProgress?: OnProgress,
): Promise<StreetsReport> {
  const extract = await withLocalFile(input, (path) => readExtract(path, onProgress), {
    onProgress,
  });
  const { extracts } = streetModels(database);

  return database.transaction(async (transaction) => {
    onProgress?.({ step: "Storing streets" });
    // Two imports at once would each miss the other when it looks for neighbours and older copies.
    await database.query("LOCK TABLE street_extracts IN EXCLUSIVE MODE", { transaction });
    const loaded = await extracts.findAll({ transaction });
    const replaced = replacedBy(extract, loaded);
    const others = loaded.filter((row) => !replaced.includes(row));
    const fuller = replaced.find((earlier) => isCutShortCopy(extract, earlier));
    if (fuller) {
      throw new InputError(`the file is cut short: it holds only the start of ${fuller.name}`);
    }
    await extracts.destroy({ where: { id: replaced.map(({ id }) => id) }, transaction });
    await storeExtract(database, transaction, basename(withoutSecrets(input)), extract, others);

    onProgress?.({ step: "Storing landmarks" });
    const stillHeld = new Set(others.flatMap(({ landmarkIds }) => landmarkIds));
    const dropped = replaced
      .flatMap(({ landmarkIds }) => landmarkIds)
      .filter((id) => !stillHeld.has(id));
    await removeLandmarks(database, transaction, dropped);
    await indexLandmarks(database, transaction, extract.landmarks);

    await creditOpenStreetMap(database, transaction);
    await markDataChanged(database, transaction);
    return {
      wayCount: extract.ways.ids.length,
      landmarkCount: extract.landmarks.length,
      dataDate: extract.dataDate,
      replaced: replaced.map(({ name }) => name),
    };
  });
}
