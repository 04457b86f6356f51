import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { parse as parsePath } from "node:path";
import { type DownloadOptions, withLocalFile, withoutSecrets } from "../core/download";
import { statInput } from "../core/inputError";
import { parsePrefecture } from "../core/prefectures";
import { readCsv } from "../core/readCsv";
import { remember } from "../core/remember";
import { type Catalogue, type ListedFeed, plainText } from "./catalogue";
import { openLicence } from "./licences";
import { ODPT_ASSOCIATION } from "./odpt";

/** By column, in lower case. A blank cell is absent. */
type Row = Partial<Record<string, string>>;

const PUBLIC_LIST_ID = "fixed-urls";
const REQUIRED_COLUMNS = ["url", "license_name"];

async function readRows(
  input: string,
  required: string[],
  options: DownloadOptions,
): Promise<Row[]> {
  const table: string[][] = [];
  const keep = (cells: string[]): void => {
    const trimmed = cells.map(plainText);
    if (trimmed.some(Boolean)) table.push(trimmed);
  };
  const read = async (path: string): Promise<void> => {
    if ((await statInput(path)).isDirectory()) throw new Error("the list is a folder");
    await readCsv("the list", createReadStream(path), keep);
  };
  await withLocalFile(input, read, options);
  const columns = (table.shift() ?? []).map((name) => name.toLowerCase());
  const missing = required.find((name) => !columns.includes(name));
  if (missing) throw new Error(`the list has no ${missing} column`);
  return table.map((cells) =>
    Object.fromEntries(columns.map((name, index) => [name, cells[index] || undefined])),
  );
}

/** `Ver` is 1 for a feed's current file, 2 for its next and 3 for its latest. */
function isNext({ ver }: Row): boolean {
  return Number(ver) > 1;
}

/** The rows of one label are one feed, unless several are current: those may be unrelated. */
function rowsByFeed(rows: Row[]): [key: string, rows: Row[]][] {
  const byLabel = new Map<string, Row[]>();
  for (const row of new Map(rows.map((row) => [row.url ?? row.label, row])).values()) {
    remember(byLabel, row.label ?? row.url ?? "", (): Row[] => []).push(row);
  }
  return [...byLabel].flatMap(([label, labelled]): [string, Row[]][] => {
    const current = labelled.filter((row) => !isNext(row));
    if (current.length > 1) return labelled.map((row) => [`${label} ${row.url}`, [row]]);
    return [[label, [...current, ...labelled.filter(isNext)]]];
  });
}

function listedFeed(listId: string, key: string, rows: Row[]): ListedFeed {
  const [{ label, url = "", license_name = "", feed_publisher_name, prefcode = "" }] = rows;
  return {
    id: `${listId}/${createHash("sha256").update(key).digest("hex").slice(0, 8)}`,
    credit: {
      title: { ja: label?.replace(/^(\[ODPT]|\(HODaP\))\s*/, "") ?? withoutSecrets(url) },
      publisher: feed_publisher_name === undefined ? undefined : { ja: feed_publisher_name },
      distributor: label?.startsWith("[ODPT]") ? ODPT_ASSOCIATION : undefined,
      licence: openLicence(license_name),
    },
    prefecture: parsePrefecture(prefcode),
    files: rows
      .filter((row) => openLicence(row.license_name ?? license_name))
      .map((row) => ({
        url: row.url ?? "",
        isNext: isNext(row),
        doubtful: listId === PUBLIC_LIST_ID && !row.feed_end_date,
      })),
    liveUrls: [],
  };
}

/** An operator's own list of permanent addresses, in a file or at an address. */
export function ownAddressList(input: string): Catalogue {
  const id = `list/${parsePath(withoutSecrets(input)).name.replaceAll(/[^\p{L}\p{N}.-]+/gu, "_")}`;
  return {
    id,
    async list(_today, options) {
      const rows = await readRows(input, REQUIRED_COLUMNS, options);
      return rowsByFeed(rows).map(([key, feedRows]) => listedFeed(id, key, feedRows));
    },
  };
}

/**
 * The public list of permanent addresses, less those that begin with one of `coveredElsewhere`.
 * Its keeper downloads each file daily, and leaves the dates blank where that fails.
 */
export function publicAddressList(url: string, coveredElsewhere: string[]): Catalogue {
  return {
    id: PUBLIC_LIST_ID,
    async list(_today, options) {
      const listed = await readRows(url, REQUIRED_COLUMNS, options);
      // The file that the list is made from has the prefectures. Without it, stops tell them.
      const origin = new URL("GTFS_fixedURL.csv", url).href;
      const placed = await readRows(origin, [], options).catch((): Row[] => []);
      const prefcodes = new Map(placed.map((row) => [row.fixed_current_url, row.prefcode]));
      const rows = listed
        .filter((row) => !coveredElsewhere.some((start) => row.url?.startsWith(`${start}/`)))
        .map((row): Row => ({ ...row, prefcode: prefcodes.get(row.url) }));
      return rowsByFeed(rows).map(([key, feedRows]) => listedFeed(PUBLIC_LIST_ID, key, feedRows));
    },
  };
}
