import { readFile } from "node:fs/promises";
import type { Day, Names } from "@sorosoro/contract";
import { z } from "zod";
import { type DownloadOptions, withLocalFile } from "../core/download";
import type { Licence } from "./licences";

/** Whom to credit for a feed. GTFS has no field for a licence. */
export interface FeedCredit {
  title?: Names;
  publisher?: Names;
  /** Credited beside the publisher. */
  distributor?: string;
  licence?: Licence;
  url?: string;
}

export interface ListedFile {
  url: string;
  /** Changes whenever the file does. Absent where only the file's own server can tell. */
  version?: string;
  /** The address of a next edition, where there is usually nothing. */
  isNext: boolean;
  /** The catalogue itself knows of no readable file there, so it is no fault if there is none. */
  doubtful: boolean;
}

export interface ListedFeed {
  id: string;
  /** Without a licence if the catalogue names none that is open. */
  credit: FeedCredit & { title: Names };
  prefecture?: number;
  /** The current edition's first. */
  files: ListedFile[];
  liveUrls: string[];
  discontinued?: boolean;
}

export interface Catalogue {
  /** Begins the id of each of its feeds. */
  id: string;
  list(today: Day, options: DownloadOptions): Promise<ListedFeed[]>;
}

/** Without control characters, which PostgreSQL may refuse and a terminal would obey. */
export function plainText(text: string): string {
  return text.replaceAll(/[\p{Cc}\p{Cs}]+/gu, " ").trim();
}

export const textSchema = z.string().transform(plainText);

/** Catalogues write a missing link as null, "" or "not_set". */
export const linkSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => new URL(url).href)
  .optional()
  .catch(undefined);

export async function readCatalogueJson<Schema extends z.ZodType>(
  url: string,
  schema: Schema,
  options: DownloadOptions,
): Promise<z.output<Schema>> {
  const text = await withLocalFile(url, (path) => readFile(path, "utf8"), options);
  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`the reply is not as documented, at ${path.join(".") || "its top"}: ${message}`);
}
