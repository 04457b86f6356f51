import { basename, resolve } from "node:path";
import { unescape } from "node:querystring";
import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { isUrl, withoutSecrets } from "../core/download";
import { InputError, quote } from "../core/inputError";
import { findEditions } from "./editionRepository";
import type { EditionSummary } from "./models";

const LONGEST_ID = 120;
const LONGEST_NAME = 60;

export function checkFeedId(id: string): void {
  if (id.length <= LONGEST_ID && /^[^\s\p{C}]+$/u.test(id)) return;
  throw new InputError(
    `${quote(id)} can't be a feed's id: use 1 to ${LONGEST_ID} characters and no spaces`,
  );
}

/** A name that is easy to type, from the end of a path or address. */
export function feedNameOf(input: string): string {
  const file = isUrl(input) ? unescape(basename(withoutSecrets(input))) : basename(resolve(input));
  const words = file
    .normalize("NFKC")
    .replace(/\.zip$/i, "")
    .match(/[\p{L}\p{N}_.]+/gu);
  return [...(words?.join("-") ?? "feed")].slice(0, LONGEST_NAME).join("");
}

/**
 * The first of `gtfs`, `gtfs-2`, `gtfs-3`… that is among the feeds with a `similar` timetable, or
 * else the first that is free.
 */
export async function chooseFeedId(
  database: Database,
  transaction: Transaction,
  name: string,
  summary: EditionSummary,
  similar: readonly string[],
): Promise<string> {
  const own = similar.toSorted().find((id) => id === name || id.replace(/-\d{1,3}$/, "") === name);
  if (own) return own;

  // Feeds of ferries alone leave nothing to compare but their publishers.
  const isAlike = ({ tripCount, publisher }: EditionSummary): boolean =>
    tripCount + summary.tripCount === 0 && publisher.name === summary.publisher.name;
  for (let number = 1; ; number++) {
    const feedId = number === 1 ? name : `${name}-${number}`;
    const editions = await findEditions(database, transaction, { feedId });
    if (editions.every((edition) => isAlike(edition.summary))) return feedId;
  }
}
