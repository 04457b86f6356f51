import type { Names, Point } from "@sorosoro/contract";
import { DataTypes, type Model, type Optional } from "sequelize";
import { modelsOf } from "../core/database";
import type { Credit } from "./gtfs/feedInfo";
import type { PackedEdition } from "./packedEdition";
import type { LinePair } from "./sameTimetable";

/** What can be told of an edition without unpacking it. */
export interface EditionSummary {
  publisher: Credit;
  attributions: Credit[];
  operators: Names[];
  poleCount: number;
  lineCount: number;
  tripCount: number;
  /** A pole in the midst of the others. Absent if the feed has only ferries or planes. */
  centre?: Point;
}

export interface EditionRow {
  /** Higher for a later import. */
  id: number;
  feedId: string;
  firstDay: string;
  lastDay: string;
  importedAt: Date;
  digest: string;
  summary: EditionSummary;
  /** The map squares that its poles lie in, by which editions near it are found. */
  squares: number[];
}

/** Two editions of different feeds that publish the same service. */
export interface OverlapRow {
  editionId: number;
  otherId: number;
  /** The lines that they share, or null if they are one timetable. */
  lines: LinePair[] | null;
}

export const feedModels = modelsOf((database) => ({
  feeds: database.define<Model<{ id: string }>>("Feed", {
    id: { type: DataTypes.TEXT, primaryKey: true },
  }),
  editions: database.define<Model<EditionRow, Optional<EditionRow, "id">>>("Edition", {
    id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
    feedId: DataTypes.TEXT,
    firstDay: DataTypes.DATEONLY,
    lastDay: DataTypes.DATEONLY,
    importedAt: DataTypes.DATE,
    digest: DataTypes.TEXT,
    summary: DataTypes.JSONB,
    squares: DataTypes.ARRAY(DataTypes.INTEGER),
  }),
  contents: database.define<Model<PackedEdition & { editionId: number }>>("EditionContent", {
    editionId: { type: DataTypes.INTEGER, primaryKey: true },
    format: DataTypes.SMALLINT,
    records: DataTypes.BLOB,
    numbers: DataTypes.BLOB,
  }),
  overlaps: database.define<Model<OverlapRow>>("EditionOverlap", {
    editionId: { type: DataTypes.INTEGER, primaryKey: true },
    otherId: { type: DataTypes.INTEGER, primaryKey: true },
    lines: DataTypes.JSONB,
  }),
}));
