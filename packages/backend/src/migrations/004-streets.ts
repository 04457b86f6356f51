import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const streets: Migration = {
  name: "004-streets",
  async up({ context: { schema, transaction } }) {
    await schema.createTable(
      "street_extracts",
      {
        id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
        name: { type: DataTypes.TEXT, allowNull: false },
        format: { type: DataTypes.INTEGER, allowNull: false },
        bounds: { type: DataTypes.JSON, allowNull: false },
        data_date: DataTypes.DATEONLY,
        way_count: { type: DataTypes.INTEGER, allowNull: false },
        relation_count: { type: DataTypes.INTEGER, allowNull: false },
        sample_way_ids: { type: DataTypes.JSON, allowNull: false },
        edge_nodes: { type: DataTypes.JSON, allowNull: false },
        landmark_ids: { type: DataTypes.JSON, allowNull: false },
      },
      { transaction },
    );
    await schema.createTable(
      "street_tiles",
      {
        key: { type: DataTypes.INTEGER, primaryKey: true },
        extract_id: {
          type: DataTypes.INTEGER,
          primaryKey: true,
          references: { model: "street_extracts", key: "id" },
          onDelete: "CASCADE",
        },
        streets: { type: DataTypes.BLOB, allowNull: false },
      },
      { transaction },
    );
  },
};
