import { z } from "zod";
import { isUrl } from "../core/download";
import { publisherAddress, readVariables } from "../core/settings";
import { SetupError } from "../core/setupError";
import { userPath } from "../core/userPath";
import { ownAddressList, publicAddressList } from "./addressList";
import type { Catalogue } from "./catalogue";
import { gtfsDataJp } from "./gtfsDataJp";
import { odpt } from "./odpt";

function address(standard: string): z.ZodType<string | undefined, string | undefined> {
  return z
    .string()
    .default(standard)
    .transform((text) => (text === "off" ? undefined : text))
    .pipe(publisherAddress.optional());
}

const catalogueVariables = z.object({
  GTFS_DATA_URL: address("https://api.gtfs-data.jp/v2"),
  ODPT_PORTAL_URL: address("https://members-portal.odpt.org/api/v1"),
  ODPT_FILES_URL: address("https://api-public.odpt.org/api/v4/files/odpt"),
  FIXED_URLS_URL: address(
    "https://tshimada291.github.io/gtfs-jp-list-datecheck/GTFS_fixedURL_LastModified.csv",
  ),
});

/** The public catalogues that the environment leaves on, then the operator's own lists. */
export function readCatalogues(ownLists: string[], environment = process.env): Catalogue[] {
  const variables = readVariables(catalogueVariables, environment);
  const { GTFS_DATA_URL: repository, ODPT_PORTAL_URL: portal, FIXED_URLS_URL: list } = variables;
  const odptFiles = portal && variables.ODPT_FILES_URL;
  const covered = [repository, odptFiles].filter((url) => url !== undefined);

  const catalogues: Catalogue[] = [];
  if (repository) catalogues.push(gtfsDataJp(repository));
  if (portal && odptFiles) catalogues.push(odpt(portal, odptFiles));
  if (list) catalogues.push(publicAddressList(list, covered));
  for (const input of ownLists) {
    const own = ownAddressList(isUrl(input) ? input : userPath(input));
    if (catalogues.some(({ id }) => id === own.id)) {
      throw new SetupError("Give each list its own file name: its feeds' ids begin with it.");
    }
    catalogues.push(own);
  }
  if (catalogues.length === 0) throw new SetupError("Every catalogue is off, and no --list given.");
  return catalogues;
}
