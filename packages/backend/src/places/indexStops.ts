import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { remember } from "../core/remember";
import { romanise } from "../core/romanise";
import type { Edition, Line, Pole } from "../feeds/edition";
import { isSameStop, stopNameKey } from "../stops/sameStop";
import type { IndexEntry } from "./indexEntry";
import { mostCentral } from "../core/mostCentral";
import { addEntries } from "./placeIndex";
import { PROMINENCE, stationProminence } from "./ranking";
import { servedCells } from "./servedCells";
import { withoutStationWord } from "./stationNames";

interface NamedStop {
  mode: Line["mode"];
  poles: Pole[];
  lines: Set<Line>;
}

/** Poles where nothing calls are left out: a rider couldn't get there. */
function namedStops({ patterns, poles, lines }: Edition): NamedStop[] {
  const byName = new Map<string, NamedStop[]>();
  for (const pattern of patterns) {
    const line = lines[pattern.line];
    for (const index of pattern.poles) {
      const pole = poles[index];
      const name = `${line.mode} ${stopNameKey(pole.names.ja)}`;
      const namesakes = remember(byName, name, (): NamedStop[] => []);
      let stop = namesakes.find((other) => other.poles.some((known) => isSameStop(known, pole)));
      if (!stop) {
        stop = { mode: line.mode, poles: [], lines: new Set() };
        namesakes.push(stop);
      }
      if (!stop.poles.includes(pole)) stop.poles.push(pole);
      stop.lines.add(line);
    }
  }
  return [...byName.values()].flat();
}

function entryOf({ mode, poles, lines }: NamedStop, feedId: string, edition: Edition): IndexEntry {
  const central = mostCentral(poles);
  const stopId = `${feedId}:${central.id}`;
  // A feed may translate only some of a stop's poles.
  const translated = [central, ...poles].filter(
    ({ names }) => names.en && names.en !== romanise(names.kana ?? ""),
  );
  const known = (script: "kana" | "en" | "vi"): string | undefined =>
    [...translated, central, ...poles].find((pole) => pole.names[script])?.names[script];
  const names = { ja: central.names.ja, kana: known("kana"), en: known("en"), vi: known("vi") };
  const operators = [
    ...new Set(Array.from(lines, ({ operator }) => edition.operators[operator].names)),
  ];
  const shared = { lat: central.lat, lon: central.lon, stopId, operators };
  if (mode === "bus") {
    return {
      record: { id: `stop:${stopId}`, sort: "stop", names, ...shared },
      prominence: PROMINENCE.stop,
    };
  }
  // A feed often has a route for each direction and short working, so routes overstate lines.
  const lineCount = Math.min(new Set(Array.from(lines, (line) => line.names.ja)).size, 2);
  return {
    record: {
      id: `station:${stopId}`,
      sort: "station",
      names: withoutStationWord(names),
      lineCount,
      ...shared,
    },
    prominence: stationProminence(lineCount),
  };
}

/** Makes an edition's stops and stations searchable, and the places around them served. */
export async function indexStops(
  database: Database,
  transaction: Transaction,
  { id: editionId, feedId }: { id: number; feedId: string },
  edition: Edition,
): Promise<void> {
  const entries = namedStops(edition).map((stop) => entryOf(stop, feedId, edition));
  await addEntries(database, transaction, { source: "feeds", editionId }, entries);
  await database.query("INSERT INTO served_cells SELECT unnest($1::integer[]), $2", {
    bind: [servedCells(entries.map(({ record }) => record)), editionId],
    transaction,
  });
}
