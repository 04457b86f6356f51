import type { ImportReport } from "../../feeds/importFeed";

/**
 * `skipped`: its licence isn't open. `unavailable`: the catalogue lists it but knows of no file, and
 * none was found. `failed`: whatever was loaded of it before still serves.
 */
export const OUTCOMES = [
  "added",
  "updated",
  "unchanged",
  "removed",
  "skipped",
  "unavailable",
  "failed",
] as const;

export interface FeedReport {
  feedId: string;
  title?: string;
  outcome: (typeof OUTCOMES)[number];
  reason?: string;
  /** The editions that were stored. */
  imports?: ImportReport[];
}

export interface CatalogueReport {
  catalogue: string;
  /** Why its reply was not used, or not believed. */
  failure?: string;
  feeds: FeedReport[];
}
