import { straightMetres } from "@sorosoro/contract";
import { afterAll, beforeEach } from "vitest";
import { at, writeExtract } from "../../../test/osmFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { decodePolyline } from "../../core/polyline";
import { createWalking } from "../createWalking";
import { importStreets } from "../importStreets";
import { loadStreets } from "../loadStreets";

/** A database for one test file, which each test finds with no streets in it. */
export async function streetsDatabase() {
  const { database, url, drop } = await createTestDatabase();
  const clear = () => database.query("DELETE FROM street_extracts");
  beforeEach(clear);
  afterAll(drop);

  const load = (poles, previous?) =>
    database.transaction((transaction) => loadStreets(database, transaction, poles, previous));
  const walkingAmong = async (...poles) => createWalking(poles, await load(poles));
  return {
    database,
    url,
    clear,
    load,
    walkingAmong,
    add: (sketch, name?) => importStreets(database, writeExtract(sketch, name)),
    /** From a door to a pole, each `[east, north]`: `"120 m"`, `"about 130 m"` or `"no way"`. */
    async walk(door, pole) {
      const walk = (await walkingAmong(at(...pole))).between(at(...door), at(...pole), 20_000);
      return walk ? `${walk.alongStreets ? "" : "about "}${walk.metres} m` : "no way";
    },
  };
}

export function grid(west, south, east, north, block = 100) {
  const steps = (from, to) =>
    Array.from({ length: (to - from) / block + 1 }, (_, i) => from + block * i);
  return [
    ...steps(west, east).map((x) =>
      steps(south, north)
        .map((y) => `${x},${y}`)
        .join(" "),
    ),
    ...steps(south, north).map((y) =>
      steps(west, east)
        .map((x) => `${x},${y}`)
        .join(" "),
    ),
  ];
}

export function lengthOf(path) {
  const line = decodePolyline(path);
  return line.slice(1).reduce((sum, point, i) => sum + straightMetres(line[i], point), 0);
}
