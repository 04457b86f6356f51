import { setImmediate } from "node:timers/promises";
import { MAX_CHANGE_WALK_M, MAX_END_WALK_M, type Point } from "@sorosoro/contract";
import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { streetModels } from "./models";
import { joinExtracts } from "./network/joinExtracts";
import { nearestStreet, type StreetMap } from "./network/nearestStreet";
import type { Snap } from "./network/snap";
import { StreetTile } from "./network/streetTile";
import { tileKeysAround } from "./network/tileGrid";
import { STREETS_FORMAT, unpackStreets } from "./network/tileStreets";

/** The longest walk to a pole that a search asks about. No such walk leaves the tiles in memory. */
const AROUND_POLES_M = MAX_END_WALK_M + MAX_CHANGE_WALK_M;
/** A pole stands beside a street. If there is none this close, that street isn't in the data. */
const POLE_TO_STREET_M = 100;
/** Each takes a few milliseconds, after which waiting searches have their turn. */
const TILES_AT_A_TIME = 8;
const POLES_AT_A_TIME = 250;

export interface Streets extends StreetMap {
  /** By tile key: the extracts that the tile was made from. */
  versions: ReadonlyMap<number, string>;
  /** By pole. Absent where street data doesn't cover it. */
  poleSnaps: readonly (Snap | undefined)[];
}

async function snapPoles(map: StreetMap, poles: readonly Point[]): Promise<Streets["poleSnaps"]> {
  const snaps = [];
  for (const pole of poles) {
    if (snaps.push(nearestStreet(map, pole, POLE_TO_STREET_M)) % POLES_AT_A_TIME === 0) {
      await setImmediate();
    }
  }
  return snaps;
}

/** The streets around these poles. It reads only the tiles that `previous` doesn't already hold. */
export async function loadStreets(
  database: Database,
  transaction: Transaction,
  poles: readonly Point[],
  previous?: Streets,
): Promise<Streets> {
  const models = streetModels(database);
  const tiles = new Map<number, StreetTile>();
  const versions = new Map<number, string>();
  const extracts = await models.extracts.findAll({
    attributes: ["id", "bounds"],
    where: { format: STREETS_FORMAT },
    transaction,
  });
  const map = { tiles, bounds: extracts.map(({ bounds }) => bounds) };
  if (extracts.length === 0) return { ...map, versions, poleSnaps: [] };

  const extractId = extracts.map(({ id }) => id);
  const wanted = new Set<number>();
  for (const pole of poles) for (const key of tileKeysAround(pole, AROUND_POLES_M)) wanted.add(key);
  const stored = await models.tiles.findAll({
    attributes: ["key", "extractId"],
    where: { key: [...wanted], extractId },
    order: ["extractId"],
    raw: true,
    transaction,
  });
  for (const row of stored)
    versions.set(row.key, `${versions.get(row.key) ?? ""} ${row.extractId}`);

  const changed: number[] = [];
  for (const [key, version] of versions) {
    const held = previous?.versions.get(key) === version && previous.tiles.get(key);
    if (held) tiles.set(key, held);
    else changed.push(key);
  }
  for (let start = 0; start < changed.length; start += TILES_AT_A_TIME) {
    const keys = changed.slice(start, start + TILES_AT_A_TIME);
    const rows = await models.tiles.findAll({
      where: { key: keys, extractId },
      raw: true,
      transaction,
    });
    for (const key of keys) {
      const parts = rows
        .filter((row) => row.key === key)
        .map(({ streets }) => unpackStreets(streets));
      tiles.set(key, new StreetTile(key, joinExtracts(parts)));
    }
  }
  return { ...map, versions, poleSnaps: await snapPoles(map, poles) };
}
