import { InvalidArgumentError } from "commander";
import type { Database } from "../core/database";
import { isUrl } from "../core/download";
import { parsePrefecture } from "../core/prefectures";
import { SetupError } from "../core/setupError";
import { findEditions } from "../feeds/editionRepository";

export const NO_SUCH_FEED = "no feed has this id. The status command lists them.";

export function prefectureArgument(text: string): number {
  const prefecture = parsePrefecture(text);
  if (prefecture) return prefecture;
  throw new InvalidArgumentError("Give a code from 1 (Hokkaido) to 47 (Okinawa), or a name.");
}

export function urlArgument(text: string): string {
  const url = isUrl(text) ? URL.parse(text) : null;
  if (url && !url.username && !url.password) return url.href;
  throw new InvalidArgumentError("Give an http or https address with no password in it.");
}

export async function requireFeed(database: Database, feedId: string): Promise<void> {
  const editions = await findEditions(database, undefined, { feedId });
  if (editions.length === 0) throw new SetupError(`✗ ${feedId}: ${NO_SUCH_FEED}`);
}
