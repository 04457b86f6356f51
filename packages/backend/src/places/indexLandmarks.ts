import type { Names, Point } from "@sorosoro/contract";
import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import type { IndexEntry } from "./indexEntry";
import { Trait } from "./keys/placeWords";
import { addEntries } from "./placeIndex";
import { PROMINENCE } from "./ranking";

export interface Landmark extends Point {
  id: string;
  names: Names;
  otherNames: string[];
  category: "hospital" | "school" | "townHall" | "airport" | "shop" | "sight" | "other";
}

const BATCH_SIZE = 10_000;
const CATEGORY_TRAITS: Partial<Record<Landmark["category"], number>> = Trait;
/** Mapped as hospitals, airports and town halls, but not what a rider means by one. */
const LESSER = /(?:科|医院|クリニック|診療所|滑空場|ヘリポート|出張所)$/;

function placeId(landmarkId: string): string {
  return `landmark:${landmarkId}`;
}

function entryOf({ id, lat, lon, names, otherNames, category }: Landmark): IndexEntry {
  return {
    record: { id: placeId(id), sort: "landmark", names, lat, lon },
    prominence: PROMINENCE[LESSER.test(names.ja) ? "other" : category],
    traits: CATEGORY_TRAITS[category],
    otherNames,
  };
}

export async function removeLandmarks(
  database: Database,
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await database.query(
    `WITH removed AS (
       DELETE FROM places WHERE source = 'streets' AND record ->> 'id' = ANY ($1) RETURNING id
     )
     DELETE FROM place_keys WHERE source = 'streets' AND place_id IN (SELECT id FROM removed)`,
    { bind: [ids.map(placeId)], transaction },
  );
}

/** Makes landmarks searchable. One with the id of an earlier one replaces it. */
export async function indexLandmarks(
  database: Database,
  transaction: Transaction,
  landmarks: readonly Landmark[],
): Promise<void> {
  const batch = new Map<string, IndexEntry>();
  const store = async (): Promise<void> => {
    await removeLandmarks(database, transaction, [...batch.keys()]);
    await addEntries(database, transaction, { source: "streets" }, [...batch.values()]);
    batch.clear();
  };
  for (const landmark of landmarks) {
    batch.set(landmark.id, entryOf(landmark));
    if (batch.size === BATCH_SIZE) await store();
  }
  await store();
}
