import { createTestDatabase } from "../../../test/testDatabase";
import { writeFeed } from "../../../test/feedFiles";
import { importFeed } from "../../feeds/importFeed";

export const NOW = Date.parse("2026-12-03T07:55:00+09:00");

/** From Harbour to Castle, which the town's one line joins. */
export const SEARCH = {
  origin: { lat: 35, lon: 135 },
  destination: { lat: 35.04, lon: 135 },
  departAt: "2026-12-03T07:55:00+09:00",
};

/** Six buses, ten minutes apart from 08:00. */
export function townFeed(line = "1") {
  const trips = [0, 1, 2, 3, 4, 5].map(
    (tens) => `${line}: Harbour 08:${tens}0, Market 08:${tens}4, Castle 08:${tens}9`,
  );
  return writeFeed({ runs: ["20261101", "20261231"], trips });
}

export async function createTownDatabase() {
  const created = await createTestDatabase();
  await importFeed(created.database, townFeed(), { feedId: "town" });
  return created;
}
