import { remember } from "../../core/remember";
import type { ChangeRule } from "../edition";
import { frequencyTripId } from "../tripDetails";
import type { FeedTables } from "./feedTables";
import { COUNT, wholeNumber } from "./fieldValues";
import type { Frequencies } from "./frequencies";
import { checkLimit } from "./limits";
import type { Network } from "./patterns";
import type { Records } from "./records";
import type { Row } from "./row";
import type { Location } from "./stops";
import type { Trip } from "./trips";

const TRANSFER_TYPE = wholeNumber(0, 5);
const FORBIDDEN = 3;

interface Referents {
  network: Network;
  stops: Records<Location>;
  trips: Records<Trip>;
  frequencies: Frequencies;
}

/** One end of a change. */
interface End {
  pole: number;
  line?: number;
  tripId?: string;
  /** 1 if the row names the pole itself, 0 if it names its station. */
  closeness: number;
}

/** Gives all that one side of a row stands for, which is nothing where no trip runs. */
function endsIn({
  network,
  stops,
  trips,
  frequencies,
}: Referents): (row: Row, side: string) => End[] {
  const lines = new Map(network.lines.map(({ id }, line) => [id, line]));
  const polesAt = new Map<string, End[]>();
  network.poles.forEach(({ id, parentId }, pole) => {
    remember(polesAt, id, (): End[] => []).push({ pole, closeness: 1 });
    if (parentId) remember(polesAt, parentId, (): End[] => []).push({ pole, closeness: 0 });
  });
  const runIdsOf = (trip: Trip): string[] => {
    const starts = frequencies.get(trip)?.keys();
    return starts ? [...starts].map((start) => frequencyTripId(trip.id, start)) : [trip.id];
  };

  return (row, side) => {
    stops.referredToBy(row, `${side}_stop_id`);
    const routeId = row.text(`${side}_route_id`);
    const line = lines.get(routeId);
    if (routeId && line === undefined) return [];
    const tripColumn = `${side}_trip_id`;
    const tripIds = row.text(tripColumn)
      ? runIdsOf(trips.referredToBy(row, tripColumn))
      : [undefined];
    const ends = polesAt.get(row.text(`${side}_stop_id`)) ?? [];
    return ends.flatMap((end) => tripIds.map((tripId) => ({ ...end, line, tripId })));
  };
}

/** Of rows for the very same change, one that names poles beats one for their station. */
export async function readChangeRules(
  tables: FeedTables,
  referents: Referents,
): Promise<ChangeRule[]> {
  const endsOf = endsIn(referents);
  const rules = new Map<string, { rule: ChangeRule; closeness: number }>();

  const keep = (from: End, to: End, forbidden: boolean, minSeconds: number): void => {
    const change = {
      from: from.pole,
      to: to.pole,
      fromLine: from.line,
      toLine: to.line,
      fromTripId: from.tripId,
      toTripId: to.tripId,
    };
    const key = JSON.stringify(change);
    const closeness = from.closeness + to.closeness;
    const other = rules.get(key);
    if (!other || other.closeness < closeness) {
      rules.set(key, { rule: { ...change, forbidden, minSeconds }, closeness });
    } else if (other.closeness === closeness) {
      other.rule.forbidden ||= forbidden;
      other.rule.minSeconds = Math.max(other.rule.minSeconds, minSeconds);
    }
  };

  let ruleCount = 0;
  await tables.read(
    { file: "transfers.txt", columns: ["transfer_type"], optional: true },
    (row) => {
      const type = row.optional("transfer_type", TRANSFER_TYPE) ?? 0;
      // The types above are about staying aboard, which `block_id` decides.
      if (type > FORBIDDEN) return;
      const minSeconds = row.optional("min_transfer_time", COUNT) ?? 0;
      const origins = endsOf(row, "from");
      const destinations = endsOf(row, "to");
      ruleCount += origins.length * destinations.length;
      checkLimit("rules from transfers.txt", ruleCount);
      for (const from of origins) {
        for (const to of destinations) keep(from, to, type === FORBIDDEN, minSeconds);
      }
    },
  );
  return [...rules].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, { rule }]) => rule);
}
