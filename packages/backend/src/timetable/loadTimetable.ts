import { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { readDataRevision } from "../core/dataRevision";
import { loadEditions } from "../feeds/loadEditions";
import { loadStations } from "../places/loadStations";
import { loadStreets } from "../walking/loadStreets";
import { buildTimetable } from "./buildTimetable";
import { mergePoles } from "./mergePoles";
import type { Timetable } from "./timetable";

/** Reads one consistent snapshot, and only the parts of it that `previous` doesn't already hold. */
export async function loadTimetable(database: Database, previous?: Timetable): Promise<Timetable> {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  const stored = await database.transaction({ isolationLevel }, async (transaction) => {
    const revision = await readDataRevision(database, transaction);
    const editions = await loadEditions(database, transaction, previous?.editions);
    const { poles, poleNumbers } = await mergePoles(editions);
    const streets = await loadStreets(database, transaction, poles, previous?.streets);
    const stations = await loadStations(database, transaction);
    return { revision, editions, poles, poleNumbers, streets, stations };
  });
  return buildTimetable(stored);
}
