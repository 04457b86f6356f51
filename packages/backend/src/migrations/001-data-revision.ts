import { DataTypes } from "sequelize";
import type { Migration } from "./migration";

export const dataRevision: Migration = {
  name: "001-data-revision",
  async up({ context: { schema, transaction } }) {
    await schema.createTable(
      "data_revision",
      { revision: { type: DataTypes.INTEGER, primaryKey: true } },
      { transaction },
    );
    await schema.bulkInsert("data_revision", [{ revision: 0 }], { transaction });
  },
};
