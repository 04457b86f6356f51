import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import { join, posix } from "node:path";
import { crc32 } from "node:zlib";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { FeedError, quote } from "./feedError";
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

export interface FeedFile {
  path: string;
  bytes: number;
  read(): AsyncIterable<Buffer>;
}

export type FeedArchive = ReadonlyMap<TableName, FeedFile>;

/** yauzl leaves the checksum to its caller, and damage can inflate to plausible digits. */
async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  const damaged = `${posix.basename(entry.fileName)} can't be unzipped`;
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw new FeedError(`${damaged}: ${(error as Error).message}`);
  }
  if (checksum !== entry.crc32) throw new FeedError(`${damaged}: its checksum is wrong`);
}

async function filesOfZip(zip: ZipFile): Promise<FeedFile[]> {
  const files: FeedFile[] = [];
  for await (const entry of zip.eachEntry()) {
    const { fileName: path, uncompressedSize: bytes } = entry;
    files.push({ path, bytes, read: () => readEntry(zip, entry) });
  }
  return files;
}

/** Unzipping often leaves the tables one folder down. */
async function filesOfFolder(root: string, subfolder = ""): Promise<FeedFile[]> {
  const files: FeedFile[] = [];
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

function findTables(files: FeedFile[]): FeedArchive {
  const folders = files
    .filter(({ path }) => tableNameOf(path) === "stop_times.txt")
    .map(({ path }) => posix.dirname(path));
  if (folders.length === 0) throw new FeedError("stop_times.txt is missing: is this a GTFS feed?");
  const home = folders.includes(".") ? "." : folders[0];
  if (home !== "." && folders.length > 1) {
    const [first, second] = folders.map(quote);
    throw new FeedError(`there are feeds in both ${first} and ${second}: import each by itself`);
  }

  const tables = new Map<TableName, FeedFile>();
  for (const file of files) {
    const name = tableNameOf(file.path);
    if (!name || posix.dirname(file.path) !== home) continue;
    if (tables.has(name)) throw new FeedError(`${name} is there twice`);
    tables.set(name, file);
  }
  checkLimit("MB of text", bytesOf(tables) / MEGABYTE);
  return tables;
}

export function bytesOf(archive: FeedArchive): number {
  return [...archive.values()].reduce((sum, { bytes }) => sum + bytes, 0);
}

function refuseZip(cause: unknown): never {
  throw new FeedError("this is not a zip file, or it is damaged or cut short", { cause });
}

/** Opens the tables of a zip or folder for as long as `read` takes. */
export async function withFeedArchive<Result>(
  path: string,
  read: (archive: FeedArchive) => Promise<Result>,
): Promise<Result> {
  const kind = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? new FeedError("there is no such file or folder") : error;
  });
  if (kind.isDirectory()) return read(findTables(await filesOfFolder(path)));

  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(refuseZip);
  try {
    checkLimit("files in the zip", zip.entryCount);
    return await read(findTables(await filesOfZip(zip).catch(refuseZip)));
  } finally {
    zip.close();
  }
}
