import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const sources: Migration = {
  name: "003-sources",
  async up({ context: { schema, transaction } }) {
    await schema.createTable(
      "feed_sources",
      {
        feed_id: { type: DataTypes.TEXT, primaryKey: true },
        catalogue: DataTypes.TEXT,
        credit: { type: DataTypes.JSONB, allowNull: false, defaultValue: {} },
        prefecture: DataTypes.SMALLINT,
        files: { type: DataTypes.JSONB, allowNull: false, defaultValue: [] },
        problem: DataTypes.TEXT,
        synced_at: DataTypes.DATE,
        listed_live_urls: DataTypes.ARRAY(DataTypes.TEXT),
        own_live_urls: DataTypes.ARRAY(DataTypes.TEXT),
      },
      { transaction },
    );
    await schema.createTable(
      "map_sources",
      {
        kind: { type: DataTypes.TEXT, primaryKey: true },
        id: { type: DataTypes.TEXT, primaryKey: true },
        title: { type: DataTypes.TEXT, allowNull: false },
        publisher: { type: DataTypes.TEXT, allowNull: false },
        licence: { type: DataTypes.TEXT, allowNull: false },
        licence_url: DataTypes.TEXT,
        url: DataTypes.TEXT,
        data_date: DataTypes.DATEONLY,
        loaded_at: { type: DataTypes.DATE, allowNull: false },
      },
      { transaction },
    );
  },
};
