import type { Names } from "@sorosoro/contract";
import { DataTypes, type Model, type Transaction } from "sequelize";
import { type Database, modelsOf } from "../core/database";

export interface Municipality {
  /** Its five-digit JIS X 0402 code. */
  code: number;
  /** As it is shown under a place: 東京都江東区; Koto, Tokyo. */
  names: Names;
  /** Its prefecture, any county or city that it lies in, and itself. */
  parts: AreaName[];
}

/** 江東区 is `{ ja: "江東区", stem: "Koto", suffix: "ku" }`. 北海道 has no suffix. */
export interface AreaName {
  ja: string;
  kana?: string;
  stem: string;
  suffix: string;
}

/** Ids are never used twice, so the highest tells one load from the next. */
export type StoredMunicipality = Municipality & { id: number };

const municipalities = modelsOf((database) =>
  database.define<Model<StoredMunicipality, Municipality>>(
    "Municipality",
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      code: DataTypes.INTEGER,
      names: DataTypes.JSON,
      parts: DataTypes.JSON,
    },
    { tableName: "municipalities" },
  ),
);

export function prefectureOf(municipality: number): number {
  return Math.floor(municipality / 1000);
}

export async function readMunicipalities(
  database: Database,
  transaction?: Transaction,
): Promise<StoredMunicipality[]> {
  const rows = await municipalities(database).findAll({ order: ["id"], transaction });
  return rows.map((row) => row.get());
}

/** Replaces the municipalities of the prefectures that these lie in. Gives the former ones' codes. */
export async function replaceMunicipalities(
  database: Database,
  transaction: Transaction,
  list: readonly Municipality[],
): Promise<number[]> {
  const prefectures = new Set(list.map(({ code }) => prefectureOf(code)));
  const former = (await readMunicipalities(database, transaction))
    .map(({ code }) => code)
    .filter((code) => prefectures.has(prefectureOf(code)));
  await municipalities(database).destroy({ where: { code: former }, transaction });
  await municipalities(database).bulkCreate(list, { transaction, returning: false });
  return former;
}
