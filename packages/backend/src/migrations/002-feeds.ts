import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const feeds: Migration = {
  name: "002-feeds",
  async up({ context: { schema, transaction } }) {
    const editionKey = {
      type: DataTypes.INTEGER,
      primaryKey: true,
      references: { model: "editions" },
      onDelete: "CASCADE",
    };
    await schema.createTable(
      "feeds",
      { id: { type: DataTypes.TEXT, primaryKey: true } },
      { transaction },
    );
    await schema.createTable(
      "editions",
      {
        id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
        feed_id: {
          type: DataTypes.TEXT,
          allowNull: false,
          references: { model: "feeds" },
          onDelete: "CASCADE",
        },
        first_day: { type: DataTypes.DATEONLY, allowNull: false },
        last_day: { type: DataTypes.DATEONLY, allowNull: false },
        imported_at: { type: DataTypes.DATE, allowNull: false },
        digest: { type: DataTypes.TEXT, allowNull: false },
        summary: { type: DataTypes.JSONB, allowNull: false },
        squares: { type: DataTypes.ARRAY(DataTypes.INTEGER), allowNull: false },
      },
      { transaction },
    );
    await schema.addIndex("editions", ["feed_id", "first_day"], { unique: true, transaction });
    await schema.createTable(
      "edition_contents",
      {
        edition_id: { ...editionKey },
        format: { type: DataTypes.SMALLINT, allowNull: false },
        records: { type: DataTypes.BLOB, allowNull: false },
        numbers: { type: DataTypes.BLOB, allowNull: false },
      },
      { transaction },
    );
    await schema.createTable(
      "edition_overlaps",
      {
        edition_id: { ...editionKey },
        other_id: { ...editionKey },
        lines: DataTypes.JSONB,
      },
      { transaction },
    );
  },
};
