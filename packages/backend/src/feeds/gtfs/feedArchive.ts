import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import { join, posix } from "node:path";
import { InputError, quote, statInput } from "../../core/inputError";
import { type ArchivedFile, openZip } from "../../core/zipFile";
import { checkLimit, MEGABYTE } from "./limits";

const TABLE_NAMES = [
  "agency.txt",
  "attributions.txt",
  "calendar.txt",
  "calendar_dates.txt",
  "fare_attributes.txt",
  "fare_rules.txt",
  "feed_info.txt",
  "frequencies.txt",
  "routes.txt",
  "shapes.txt",
  "stop_times.txt",
  "stops.txt",
  "transfers.txt",
  "translations.txt",
  "trips.txt",
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export type FeedArchive = ReadonlyMap<TableName, ArchivedFile>;

/** Unzipping often leaves the tables one folder down. */
async function filesOfFolder(root: string, subfolder = ""): Promise<ArchivedFile[]> {
  const files: ArchivedFile[] = [];
  for (const entry of await readdir(join(root, subfolder), { withFileTypes: true })) {
    const path = posix.join(subfolder, entry.name);
    if (entry.isDirectory()) {
      if (!subfolder) files.push(...(await filesOfFolder(root, path)));
    } else if (tableNameOf(path)) {
      const { size: bytes } = await stat(join(root, path));
      files.push({ path, bytes, read: () => createReadStream(join(root, path)) });
    }
  }
  return files;
}

function tableNameOf(path: string): TableName | undefined {
  const name = posix.basename(path).toLowerCase();
  return TABLE_NAMES.find((table) => table === name);
}

function findTables(files: ArchivedFile[]): FeedArchive {
  const folders = files
    .filter(({ path }) => tableNameOf(path) === "stop_times.txt")
    .map(({ path }) => posix.dirname(path));
  if (folders.length === 0) throw new InputError("stop_times.txt is missing: is this a GTFS feed?");
  const home = folders.includes(".") ? "." : folders[0];
  if (home !== "." && folders.length > 1) {
    const [first, second] = folders.map(quote);
    throw new InputError(`there are feeds in both ${first} and ${second}: import each by itself`);
  }

  const tables = new Map<TableName, ArchivedFile>();
  for (const file of files) {
    const name = tableNameOf(file.path);
    if (!name || posix.dirname(file.path) !== home) continue;
    if (tables.has(name)) throw new InputError(`${name} is there twice`);
    tables.set(name, file);
  }
  checkLimit("MB of text", bytesOf(tables) / MEGABYTE);
  return tables;
}

export function bytesOf(archive: FeedArchive): number {
  return [...archive.values()].reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Opens the tables of a zip or folder for as long as `read` takes. */
export async function withFeedArchive<Result>(
  path: string,
  read: (archive: FeedArchive) => Promise<Result>,
): Promise<Result> {
  if ((await statInput(path)).isDirectory()) return read(findTables(await filesOfFolder(path)));

  const zip = await openZip(path);
  try {
    return await read(findTables(zip.files));
  } finally {
    zip.close();
  }
}
