import { counted } from "../../core/counted";
import { type Municipality, replaceMunicipalities } from "../municipalities";
import {
  addEntries,
  lockIndex,
  reassignMunicipalities,
  removeEntries,
  vacuumIndex,
} from "../placeIndex";
import type { ListLayout } from "./listLayout";
import { municipalityEntries, municipalityOf } from "./municipalityEntries";
import { addTownRow, type Town, townEntries } from "./townEntries";
import { townRow } from "./townRow";

/** A file replaces the towns of the prefectures that are in it. */
export const townList: ListLayout<typeof townRow> = {
  fileName: "latest.csv",
  credit: {
    kind: "addresses",
    id: "geolonia",
    title: "Geolonia 住所データ",
    publisher: "Geolonia",
    licence: "CC BY 4.0",
    licenceUrl: "https://creativecommons.org/licenses/by/4.0/",
    url: "https://geolonia.github.io/japanese-addresses/",
  },
  row: townRow,

  async store(rows, { database, transaction, onProgress }) {
    const towns = new Map<string, Town>();
    const byCode = new Map<number, Municipality>();
    let [placed, unplaced] = [0, 0];
    for await (const row of rows) {
      const { 市区町村コード: code, 緯度: lat, 経度: lon } = row;
      if (lat === undefined || lon === undefined) {
        unplaced++;
        continue;
      }
      placed++;
      if (!byCode.has(code)) byCode.set(code, municipalityOf(row));
      addTownRow(towns, row, { lat, lon });
    }
    const municipalities = [...byCode.values()];
    const entries = townEntries(towns);
    const all = [...entries, ...municipalityEntries(municipalities, entries)];

    await lockIndex(database, transaction);
    const former = await replaceMunicipalities(database, transaction, municipalities);
    await removeEntries(database, transaction, "addresses", former);
    await addEntries(database, transaction, { source: "addresses" }, all, onProgress);
    await reassignMunicipalities(database, transaction);
    transaction.afterCommit(() => vacuumIndex(database));

    const summary = `${counted(placed, "town")}, counting chōme and hamlets`;
    return unplaced > 0
      ? `${summary}; left out ${counted(unplaced, "row")} with no position`
      : summary;
  },
};
