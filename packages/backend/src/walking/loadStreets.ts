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

export const NO_STREETS: Streets = {
  tiles: new Map(),
  bounds: [],
  versions: new Map(),
  poleSnaps: [],
};

async function forEachInTurns(poles: readonly Point[], work: (pole: Point) => void): Promise<void> {
  for (let start = 0; start < poles.length; start += POLES_AT_A_TIME) {
    poles.slice(start, start + POLES_AT_A_TIME).forEach(work);
    await setImmediate();
  }
}

async function* readTiles(
  database: Database,
  transaction: Transaction,
  keys: readonly number[],
  extractId: number[],
): AsyncGenerator<[key: number, tile: StreetTile]> {
  for (let start = 0; start < keys.length; start += TILES_AT_A_TIME) {
    const batch = keys.slice(start, start + TILES_AT_A_TIME);
    const rows = await streetModels(database).tiles.findAll({
      where: { key: batch, extractId },
      raw: true,
      transaction,
    });
    for (const key of batch) {
      const parts = rows.filter((row) => row.key === key).map((row) => unpackStreets(row.streets));
      yield [key, new StreetTile(key, joinExtracts(parts))];
    }
  }
}

/** The streets around these poles. It reads only the tiles that `previous` doesn't already hold. */
export async function loadStreets(
  database: Database,
  transaction: Transaction,
  poles: readonly Point[],
  previous: Streets = NO_STREETS,
): Promise<Streets> {
  const models = streetModels(database);
  const extracts = await models.extracts.findAll({
    attributes: ["id", "bounds"],
    where: { format: STREETS_FORMAT },
    transaction,
  });
  if (extracts.length === 0) return NO_STREETS;
  const extractId = extracts.map(({ id }) => id);

  const tiles = new Map<number, StreetTile | undefined>();
  await forEachInTurns(poles, (pole) => {
    for (const key of tileKeysAround(pole, AROUND_POLES_M)) tiles.set(key, undefined);
  });
  const stored = await models.tiles.findAll({
    attributes: ["key", "extractId"],
    where: { key: [...tiles.keys()], extractId },
    order: ["extractId"],
    raw: true,
    transaction,
  });
  const versions = new Map<number, string>();
  for (const row of stored) {
    versions.set(row.key, `${versions.get(row.key) ?? ""} ${row.extractId}`);
  }

  const changed: number[] = [];
  for (const [key, version] of versions) {
    if (previous.versions.get(key) === version) tiles.set(key, previous.tiles.get(key));
    else changed.push(key);
  }
  for await (const [key, tile] of readTiles(database, transaction, changed, extractId)) {
    tiles.set(key, tile);
  }

  const map = { tiles, bounds: extracts.map(({ bounds }) => bounds) };
  const poleSnaps: (Snap | undefined)[] = [];
  await forEachInTurns(poles, (pole) => poleSnaps.push(nearestStreet(map, pole, POLE_TO_STREET_M)));
  return { ...map, versions, poleSnaps };
}
