import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { straightMetres } from "@sorosoro/contract";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { toRomaji } from "wanakana";
import { importFeed } from "../src/feeds/importFeed";
import { loadEditions } from "../src/feeds/loadEditions";

/** A place as its publisher gives it, with three ways to ask for it and its municipality. */
export interface SampledPlace {
  kind: "station" | "stop" | "address";
  lat: number;
  lon: number;
  queries: Record<"name" | "reading" | "romaji", [place: string, municipality: string]>;
}

export async function importCityFeeds(database, dataFolder: string) {
  const feeds = join(dataFolder, "gtfs");
  for (const name of readdirSync(feeds).filter((one) => /^(kumamoto|tokyo)-/.test(one))) {
    await importFeed(database, join(feeds, name));
  }
}

function readTowns(dataFolder: string) {
  const text = gunzipSync(readFileSync(join(dataFolder, "places", "geolonia-latest.csv.gz")));
  return parse<Record<string, string>>(text, { columns: true })
    .filter((row) => row.緯度)
    .map((row) => ({ row, lat: Number(row.緯度), lon: Number(row.経度) }));
}

/** Stations, stops and towns in equal parts, read from the publishers' files and not the index. */
export async function samplePlaces(database, dataFolder: string, count: number, seed: number) {
  const towns = readTowns(dataFolder);
  const pick = <Item>(items: Item[]): Item[] =>
    fc
      .sample(fc.noBias(fc.nat(items.length - 1)), { seed, numRuns: Math.ceil(count / 3) })
      .map((index) => items[index]);

  function townNear(point, address = "") {
    const near = towns
      .filter(({ lat, lon }) => Math.abs(lat - point.lat) + Math.abs(lon - point.lon) < 0.3)
      .map((town) => ({ town, metres: straightMetres(town, point) }))
      .sort((a, b) => a.metres - b.metres)
      .map(({ town }) => town);
    const named = (part: RegExp) =>
      near.find(({ row }) => address.includes(row.市区町村名.replace(part, "")));
    return named(/^.+郡/) ?? named(/(?<=市).+区$/) ?? near[0];
  }

  function sampled(kind, { lat, lon }, [name, reading, romaji], { row }): SampledPlace {
    const { 市区町村名: municipality, 市区町村名ローマ字: inRomaji } = row;
    return {
      kind,
      lat,
      lon,
      queries: {
        name: [name, municipality],
        reading: [reading, municipality],
        romaji: [romaji, inRomaji],
      },
    };
  }

  const stationFile = readFileSync(join(dataFolder, "places", "station-database", "station.csv"));
  const open = parse<Record<string, string>>(stationFile, { columns: true }).filter(
    ({ closed }) => closed === "0",
  );
  const stations = pick(open).map(({ original_name, name_kana, lat, lng, address }) => {
    const point = { lat: Number(lat), lon: Number(lng) };
    return sampled(
      "station",
      point,
      [original_name, name_kana, toRomaji(name_kana)],
      townNear(point, address),
    );
  });

  const editions = await database.transaction((transaction) => loadEditions(database, transaction));
  const busPoles = editions
    .filter(({ edition }) => edition.lines.every(({ mode }) => mode === "bus"))
    .flatMap(({ edition }) => edition.poles)
    .filter(({ names }) => names.kana);
  const stops = pick<(typeof busPoles)[number]>(busPoles).map((pole) =>
    sampled(
      "stop",
      pole,
      [pole.names.ja, pole.names.kana, toRomaji(pole.names.kana)],
      townNear(pole),
    ),
  );

  const readable = towns.filter(
    ({ row }) =>
      /[A-Z]/.test(row.大字町丁目名ローマ字) &&
      /[ァ-ヶ]/.test(row.大字町丁目名カナ) &&
      !row["小字・通称名"],
  );
  const addresses = pick(readable).map((town) => {
    const { 大字町丁目名: name, 大字町丁目名カナ: kana, 大字町丁目名ローマ字: romaji } = town.row;
    return sampled("address", town, [name, kana, romaji], town);
  });
  return [...stations, ...stops, ...addresses].slice(0, count);
}
