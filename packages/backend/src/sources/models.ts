import { DataTypes, type Model } from "sequelize";
import { modelsOf } from "../core/database";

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
