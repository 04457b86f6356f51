import type { Database } from "../core/database";
import { markDataChanged } from "../core/dataRevision";
import { changeEditions, findEditions } from "./editionRepository";
import { feedModels } from "./models";

/** A feed goes with its last edition. */
function removeEditions(
  database: Database,
  where: { id: number } | { feedId: string },
): Promise<boolean> {
  const { feeds, editions } = feedModels(database);
  return changeEditions(database, async (transaction) => {
    const [found] = await findEditions(database, transaction, where);
    if (!found) return false;
    const { feedId } = found;
    await editions.destroy({ where, transaction });
    const left = await editions.count({ where: { feedId }, transaction });
    if (left === 0) await feeds.destroy({ where: { id: feedId }, transaction });
    await markDataChanged(database, transaction);
    return true;
  });
}

/** False if there is no such feed. */
export function removeFeed(database: Database, feedId: string): Promise<boolean> {
  return removeEditions(database, { feedId });
}

/** False if there is no such edition. */
export function removeEdition(database: Database, id: number): Promise<boolean> {
  return removeEditions(database, { id });
}
