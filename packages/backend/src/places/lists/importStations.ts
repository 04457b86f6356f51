import { QueryTypes } from "sequelize";
import { z } from "zod";
import { counted } from "../../core/counted";
import { copyRows, type CopyValue } from "../../core/copyRows";
import type { Database } from "../../core/database";
import type { OnProgress } from "../../core/progress";
import type { MapSource } from "../../sources/recordSource";
import { addEntries, lockIndex, removeEntries } from "../placeIndex";
import { importList } from "./importList";
import {
  codeCell,
  latCell,
  type ListImport,
  type ListLayout,
  lonCell,
  nameCell,
} from "./listLayout";
import { type ListedStation, stationEntries } from "./stationEntries";

const credit: MapSource = {
  kind: "stations",
  id: "station-database",
  title: "駅データベース (station_database)",
  publisher: "Seo-4d696b75",
  licence: "CC BY-SA 4.0",
  licenceUrl: "https://creativecommons.org/licenses/by-sa/4.0/",
  url: "https://github.com/Seo-4d696b75/station_database",
};

const closed = z.stringbool({ error: "must be 0 or 1" });
const stationRow = z.object({
  code: codeCell,
  name: nameCell,
  original_name: nameCell,
  name_kana: nameCell,
  lat: latCell,
  lng: lonCell,
  address: z.string(),
  closed,
});
const lineRow = z.object({
  code: codeCell,
  name: z.string(),
  name_kana: z.string(),
  station_size: z.string(),
  closed,
});
const registerRow = z.object({ station_code: codeCell, line_code: codeCell });

/** The three files are kept as they came, so that any one of them can be loaded by itself. */
async function replaceList(
  table: string,
  columns: string[],
  rows: CopyValue[][],
  { database, transaction, onProgress }: ListImport,
): Promise<void> {
  await lockIndex(database, transaction);
  await database.query(`DELETE FROM ${table}`, { transaction });
  await copyRows(transaction, table, columns, rows);
  const stations = await database.query<ListedStation>(
    `SELECT listed_stations.*, coalesce(lines, 0) AS "lineCount"
     FROM listed_stations LEFT JOIN (
       SELECT station, count(DISTINCT line)::integer AS lines FROM listed_station_lines
       WHERE line NOT IN (SELECT code FROM listed_lines WHERE closed) GROUP BY station
     ) open_lines ON station = code
     ORDER BY code`,
    { type: QueryTypes.SELECT, transaction },
  );
  await removeEntries(database, transaction, "stations");
  await addEntries(
    database,
    transaction,
    { source: "stations" },
    stationEntries(stations),
    onProgress,
  );
}

const stationList: ListLayout<typeof stationRow> = {
  fileName: "station.csv",
  credit,
  row: stationRow,
  async store(rows, into) {
    const open: CopyValue[][] = [];
    for await (const row of rows) {
      // `name` is made unique by a bracket after `original_name`: 浅草(つくばエクスプレス).
      const railway = /^\((.+)\)$/.exec(row.name.slice(row.original_name.length))?.[1];
      if (row.closed) continue;
      open.push([
        row.code,
        row.original_name,
        railway,
        row.name_kana,
        row.lat,
        row.lng,
        row.address,
      ]);
    }
    const columns = ["code", "name", "railway", "kana", "lat", "lon", "address"];
    await replaceList("listed_stations", columns, open, into);
    return counted(open.length, "open station");
  },
};

const lineList: ListLayout<typeof lineRow> = {
  fileName: "line.csv",
  credit,
  row: lineRow,
  async store(rows, into) {
    const lines: CopyValue[][] = [];
    for await (const row of rows) lines.push([row.code, row.closed]);
    await replaceList("listed_lines", ["code", "closed"], lines, into);
    return counted(lines.length, "line");
  },
};

const registerList: ListLayout<typeof registerRow> = {
  fileName: "register.csv",
  credit,
  row: registerRow,
  async store(rows, into) {
    const calls: CopyValue[][] = [];
    for await (const row of rows) calls.push([row.station_code, row.line_code]);
    await replaceList("listed_station_lines", ["station", "line"], calls, into);
    return `${counted(calls.length, "link")} between a station and a line`;
  },
};

/** Loads stations, lines or which lines call where, from a file, a folder or a URL. Gives a summary. */
export function importStations(
  database: Database,
  input: string,
  onProgress?: OnProgress,
): Promise<string> {
  return importList(database, input, [stationList, lineList, registerList], onProgress);
}
