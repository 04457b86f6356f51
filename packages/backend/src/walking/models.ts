import { DataTypes, type Model, type Optional } from "sequelize";
import { modelsOf } from "../core/database";
import type { Bounds } from "./bounds";

/** The OpenStreetMap id and position of the last node before a street leaves an extract. */
export type EdgeNode = [id: number, x: number, y: number];

export interface ExtractRow {
  id: number;
  name: string;
  /** The version of its tiles' packed form. */
  format: number;
  bounds: Bounds;
  dataDate: string | null;
  wayCount: number;
  relationCount: number;
  /** Some of its walkable ways, by which an extract that covers it can be recognised. */
  sampleWayIds: number[];
  edgeNodes: EdgeNode[];
  landmarkIds: string[];
}

interface TileRow {
  key: number;
  extractId: number;
  streets: Buffer;
}

export const streetModels = modelsOf((database) => ({
  extracts: database.define<Model<ExtractRow, Optional<ExtractRow, "id">> & ExtractRow>(
    "StreetExtract",
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      name: DataTypes.TEXT,
      format: DataTypes.INTEGER,
      bounds: DataTypes.JSON,
      dataDate: DataTypes.DATEONLY,
      wayCount: DataTypes.INTEGER,
      relationCount: DataTypes.INTEGER,
      sampleWayIds: DataTypes.JSON,
      edgeNodes: DataTypes.JSON,
      landmarkIds: DataTypes.JSON,
    },
    { tableName: "street_extracts" },
  ),
  tiles: database.define<Model<TileRow> & TileRow>(
    "StreetTile",
    {
      key: { type: DataTypes.INTEGER, primaryKey: true },
      extractId: { type: DataTypes.INTEGER, primaryKey: true },
      streets: DataTypes.BLOB,
    },
    { tableName: "street_tiles" },
  ),
}));
