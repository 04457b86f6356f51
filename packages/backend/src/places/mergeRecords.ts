import { type Names, straightMetres } from "@sorosoro/contract";
import { SAME_STOP_M } from "../stops/sameStop";
import { mergeKey, type PlaceRecord } from "./placeRecord";
import { withStationWord } from "./stationNames";

/** A record as it is read back, with its municipality's code. */
export interface StoredRecord {
  record: PlaceRecord;
  municipality: number | null;
}

/** A big station's platforms lie further from its listed point than a stop's poles from each other. */
const PLATFORM_M = 800;

/** The station list's record speaks for a place before a feed's, so that its id outlives editions. */
function byAuthority({ record: a }: StoredRecord, { record: b }: StoredRecord): number {
  return (
    Number(a.stopId !== undefined) - Number(b.stopId !== undefined) ||
    (b.lineCount ?? 0) - (a.lineCount ?? 0) ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

/** Sorts records into places. Each place's first record is the one that speaks for it. */
export function groupRecords(records: readonly StoredRecord[]): StoredRecord[][] {
  const byName = new Map<string, StoredRecord[][]>();
  for (const stored of records.toSorted(byAuthority)) {
    const { record } = stored;
    const key = mergeKey(record) ?? record.id;
    const namesakes = byName.get(key) ?? [];
    const reach = record.sort === "station" && record.stopId ? PLATFORM_M : SAME_STOP_M;
    const metresTo = ([first]: StoredRecord[]): number => straightMetres(first.record, record);
    const [nearest] = namesakes.toSorted((a, b) => metresTo(a) - metresTo(b));
    if (nearest && metresTo(nearest) <= reach) nearest.push(stored);
    else byName.set(key, [...namesakes, [stored]]);
  }
  return [...byName.values()].flat();
}

function mergedNames(records: readonly PlaceRecord[]): Names {
  const [{ sort, names, railway }] = records;
  // An operator's English is what its signs say; the list's is only a romanised reading.
  const published = [...records.filter(({ stopId }) => stopId), ...records];
  const merged = {
    ja: names.ja,
    kana: records.find((record) => record.names.kana)?.names.kana,
    en: published.find((record) => record.names.en)?.names.en,
    vi: published.find((record) => record.names.vi)?.names.vi,
  };
  if (sort !== "station") return merged;
  return withStationWord(railway ? { ...merged, ja: `${merged.ja}（${railway}）` } : merged);
}

/** One of `groupRecords`'s places as a single record, named as riders are shown it. */
export function mergeRecords(group: readonly StoredRecord[]): StoredRecord {
  const records = group.map(({ record }) => record);
  const operators = new Map(
    records.flatMap((record) => record.operators ?? []).map((names) => [names.ja, names]),
  );
  return {
    municipality: group[0].municipality,
    record: {
      ...records[0],
      names: mergedNames(records),
      operators: operators.size > 0 ? [...operators.values()] : undefined,
    },
  };
}
