import { z } from "zod";
import { publisherAddress, readVariables } from "../../core/settings";

/** Where the publishers keep their current files. Each can be set, for a mirror. */
const publishers = z.object({
  TOWNS_URL: publisherAddress.default("https://geolonia.github.io/japanese-addresses/latest.csv"),
  ADDRESS_REGISTRY_URL: publisherAddress.default("https://data.address-br.digital.go.jp"),
  STATION_DATABASE_URL: publisherAddress.default(
    "https://raw.githubusercontent.com/Seo-4d696b75/station_database/main/out/main",
  ),
});

/** The towns of the whole country, and the house numbers of these prefectures. */
export function publishedAddressLists(prefectures: readonly number[]): string[] {
  const { TOWNS_URL, ADDRESS_REGISTRY_URL } = readVariables(publishers, process.env);
  const houses = prefectures.flatMap((prefecture) =>
    ["mt_rsdtdsp_rsdt", "mt_rsdtdsp_rsdt_pos"].map(
      (list) =>
        `${ADDRESS_REGISTRY_URL}/${list}/pref/${list}_pref${String(prefecture).padStart(2, "0")}.csv.zip`,
    ),
  );
  return [TOWNS_URL, ...houses];
}

export function publishedStationLists(): string[] {
  const { STATION_DATABASE_URL } = readVariables(publishers, process.env);
  return ["line", "register", "station"].map((list) => `${STATION_DATABASE_URL}/${list}.csv`);
}
