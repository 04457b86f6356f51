import { z } from "zod";
import { counted } from "../../core/counted";
import { copyRows } from "../../core/copyRows";
import type { MapSource } from "../../sources/recordSource";
import { townKey } from "../findHouses";
import { codeCell, latCell, type ListImport, type ListLayout, lonCell } from "./listLayout";

// The Address Base Registry gives houses' numbers in one file and their positions in another. Each
// is stored by itself, a row a town, and the two are joined when a house is looked up.

const credit: MapSource = {
  kind: "addresses",
  id: "address-base-registry",
  title: "アドレス・ベース・レジストリ 住居表示－住居マスター",
  publisher: "デジタル庁",
  licence: "PDL 1.0",
  licenceUrl: "https://www.digital.go.jp/policies/base_registry_address_tos",
  url: "https://www.digital.go.jp/policies/base_registry_address",
};

const houseIds = z.object({
  // The last digit is a check digit.
  lg_code: codeCell.transform((code) => Math.floor(code / 10)),
  machiaza_id: codeCell,
  blk_id: codeCell,
  rsdt_id: codeCell,
  rsdt2_id: z
    .string()
    .regex(/^\d{0,9}$/, "must be blank or a whole number")
    .transform(Number),
});

const numberRow = houseIds.extend({
  oaza_cho: z.string(),
  chome: z.string(),
  koaza: z.string(),
  blk_num: z.string(),
  rsdt_num: z.string(),
  rsdt_num2: z.string(),
});
const positionRow = houseIds.extend({ rep_lat: latCell, rep_lon: lonCell });

/** A municipality, a town in it, and one entry of that town's `houses`. */
type HouseEntry = [municipality: number, town: string, key: string, json: string];

function houseId({ blk_id, rsdt_id, rsdt2_id }: z.output<typeof houseIds>): string {
  return `${blk_id}-${rsdt_id}-${rsdt2_id}`;
}

/** Replaces the houses of the municipalities that the entries are in. */
async function storeHouses(
  table: "house_numbers" | "house_positions",
  entries: AsyncIterable<HouseEntry>,
  { database, transaction }: ListImport,
): Promise<void> {
  await database.query(
    `CREATE TEMPORARY TABLE house_entries (municipality integer, town text, key text, value jsonb)
     ON COMMIT DROP`,
    { transaction },
  );
  await copyRows(transaction, "house_entries", ["municipality", "town", "key", "value"], entries);
  await database.query(
    `LOCK TABLE ${table} IN SHARE ROW EXCLUSIVE MODE;
     DELETE FROM ${table} WHERE municipality IN (SELECT municipality FROM house_entries);
     INSERT INTO ${table}
     SELECT municipality, town, jsonb_object_agg(key, value) FROM house_entries GROUP BY 1, 2`,
    { transaction },
  );
}

export const houseNumberList: ListLayout<typeof numberRow> = {
  fileName: "mt_rsdtdsp_rsdt_*.csv",
  credit,
  row: numberRow,
  async store(rows, into) {
    let count = 0;
    async function* entries(): AsyncGenerator<HouseEntry> {
      let [block, town] = ["", ""];
      for await (const row of rows) {
        const name = row.oaza_cho + row.chome + row.koaza;
        const ids = JSON.stringify([String(row.machiaza_id), houseId(row)]);
        const numbers = [row.blk_num, row.rsdt_num, row.rsdt_num2].filter(Boolean);
        if (block !== `${name} ${row.blk_num}`) {
          [block, town] = [`${name} ${row.blk_num}`, townKey(name)];
          // A block that is asked for without a house is at one of its houses.
          yield [row.lg_code, town, row.blk_num.normalize("NFKC"), ids];
        }
        yield [row.lg_code, town, numbers.join("-").normalize("NFKC"), ids];
        count++;
      }
    }
    await storeHouses("house_numbers", entries(), into);
    return counted(count, "house number");
  },
};

export const housePositionList: ListLayout<typeof positionRow> = {
  fileName: "mt_rsdtdsp_rsdt_pos_*.csv",
  credit,
  row: positionRow,
  async store(rows, into) {
    let count = 0;
    async function* entries(): AsyncGenerator<HouseEntry> {
      for await (const row of rows) {
        const point = `[${row.rep_lat.toFixed(6)},${row.rep_lon.toFixed(6)}]`;
        yield [row.lg_code, String(row.machiaza_id), houseId(row), point];
        count++;
      }
    }
    await storeHouses("house_positions", entries(), into);
    return counted(count, "house position");
  },
};
