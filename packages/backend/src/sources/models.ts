import { DataTypes, type Model } from "sequelize";
import { modelsOf } from "../core/database";
import type { Validators } from "../core/download";
import type { FeedCredit } from "../integrations/catalogue";

/** What a sync last got from one of a feed's addresses. */
export interface FetchedFile {
  url: string;
  version?: string;
  validators?: Validators;
  sha256?: string;
  /** Absent if there was no file, or none that begins later than the current edition. */
  editionId?: number;
}

/**
 * What is known of a feed beyond its own files. It has no foreign key, because a sync also
 * remembers feeds that failed to load or lie in another prefecture.
 */
export interface FeedSourceRow {
  feedId: string;
  /** Null for a feed imported by hand, which no sync touches. */
  catalogue: string | null;
  credit: FeedCredit;
  prefecture: number | null;
  files: FetchedFile[];
  /** What the last sync could not do. */
  problem: string | null;
  syncedAt: Date | null;
  /** GTFS-Realtime addresses. The operator's own, even none, take the place of the catalogue's. */
  listedLiveUrls: string[] | null;
  ownLiveUrls: string[] | null;
}

export interface MapSourceRow {
  kind: "streets" | "addresses" | "stations";
  id: string;
  title: string;
  publisher: string;
  licence: string;
  licenceUrl: string | null;
  url: string | null;
  dataDate: string | null;
  loadedAt: Date;
}

export const sourceModels = modelsOf((database) => ({
  feedSources: database.define<Model<FeedSourceRow, Partial<FeedSourceRow>>>(
    "FeedSource",
    {
      feedId: { type: DataTypes.TEXT, primaryKey: true },
      catalogue: DataTypes.TEXT,
      credit: DataTypes.JSONB,
      prefecture: DataTypes.SMALLINT,
      files: DataTypes.JSONB,
      problem: DataTypes.TEXT,
      syncedAt: DataTypes.DATE,
      listedLiveUrls: DataTypes.ARRAY(DataTypes.TEXT),
      ownLiveUrls: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { tableName: "feed_sources" },
  ),
  mapSources: database.define<Model<MapSourceRow>>(
    "MapSource",
    {
      kind: { type: DataTypes.TEXT, primaryKey: true },
      id: { type: DataTypes.TEXT, primaryKey: true },
      title: DataTypes.TEXT,
      publisher: DataTypes.TEXT,
      licence: DataTypes.TEXT,
      licenceUrl: DataTypes.TEXT,
      url: DataTypes.TEXT,
      dataDate: DataTypes.DATEONLY,
      loadedAt: DataTypes.DATE,
    },
    { tableName: "map_sources" },
  ),
}));
