import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const sources: Migration = {
  name: "003-sources",
  async up({ context: { schema, transaction } }) {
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
