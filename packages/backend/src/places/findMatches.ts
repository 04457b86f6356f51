import { QueryTypes } from "sequelize";
import type { Database } from "../core/database";
import type { StoredRecord } from "./mergeRecords";
import type { Probe } from "./query/probe";
import { SERVED_BONUS, Tier } from "./ranking";

export interface Match extends StoredRecord {
  score: number;
  probe: Probe;
  /** Records of the same name nearby, some of which may be of the same place. */
  namesakes: StoredRecord[] | null;
}

interface Found<Matched> {
  /** Best first. */
  matches: Matched[];
  /** What the gazetteer's stamp should be. */
  stamp: number | null;
}

const TIER_COUNT = Object.keys(Tier).length;

/** What a rider typed travels only as a bound parameter, which PostgreSQL leaves out of its errors. */
export async function findMatches(database: Database, probes: Probe[]): Promise<Found<Match>> {
  const [{ matches, stamp }] = await database.query<
    Found<Omit<Match, "probe"> & { probe: number }>
  >("SELECT * FROM find_places($1, $2, $3)", {
    bind: [JSON.stringify(probes), TIER_COUNT, SERVED_BONUS],
    type: QueryTypes.SELECT,
  });
  return { stamp, matches: matches.map((match) => ({ ...match, probe: probes[match.probe] })) };
}
