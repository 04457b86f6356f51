import { type Day, formatDay, type Names } from "@sorosoro/contract";
import { z } from "zod";
import {
  type Catalogue,
  linkSchema,
  type ListedFeed,
  readCatalogueJson,
  textSchema,
} from "./catalogue";
import { openLicence } from "./licences";

const ID = "odpt";
export const ODPT_ASSOCIATION = "公共交通オープンデータ協議会 (ODPT)";

/** Only files under these licences are served without a key. */
const KEY_FREE_LICENCES = ["ccby4", "cc0"];

const namedSchema = z.object({
  label: textSchema,
  name_ja: textSchema.nullish(),
  name_en: textSchema.nullish(),
});

const liveSchema = z.object({ is_operated: z.boolean().nullish(), url: linkSchema }).nullish();

const uploadSchema = z.object({
  start_at: textSchema.nullish(),
  uploaded_at: textSchema.nullish(),
});
type Upload = z.infer<typeof uploadSchema>;

const datasetSchema = namedSchema.extend({
  license_type: textSchema.nullable(),
  /** A publisher's own terms, which then apply in place of the type's. */
  license_name_ja: textSchema.nullish(),
  dataresource: z.array(uploadSchema).nullish(),
  trip_update: liveSchema,
  alert: liveSchema,
});
type Dataset = z.infer<typeof datasetSchema>;

const organisationSchema = namedSchema.extend({
  url_ja: linkSchema,
  datasets: z.array(datasetSchema),
});
type Organisation = z.infer<typeof organisationSchema>;

function namesOf({ label, name_ja, name_en }: z.infer<typeof namedSchema>): Names {
  return { ja: name_ja || label, en: name_en || undefined };
}

/** Which file is current changes with each upload, and on the day that an upload takes effect. */
function versionOf(uploads: Upload[], coming: Upload[]): string | undefined {
  const times = uploads.map(({ uploaded_at }) => uploaded_at ?? "").toSorted();
  if (!times[0]) return undefined;
  return [times.length, times.at(-1), ...coming.map(({ start_at }) => start_at).toSorted()].join(
    " ",
  );
}

function listedFeed(files: string, owner: Organisation, dataset: Dataset, today: Day): ListedFeed {
  const zip = `${files}/${[owner.label, dataset.label].map(encodeURIComponent).join("/")}.zip`;
  const uploads = dataset.dataresource ?? [];
  const coming = uploads.filter(({ start_at }) => start_at && start_at > formatDay(today));
  const version = versionOf(uploads, coming);
  return {
    id: `${ID}/${owner.label}/${dataset.label}`,
    credit: {
      title: namesOf(dataset),
      publisher: namesOf(owner),
      distributor: ODPT_ASSOCIATION,
      licence: openLicence(dataset.license_name_ja || dataset.license_type || ""),
      url: owner.url_ja,
    },
    files: [
      {
        url: `${zip}?date=current`,
        version,
        isNext: false,
        doubtful: coming.length === uploads.length,
      },
      { url: `${zip}?date=next`, version, isNext: true, doubtful: coming.length === 0 },
    ],
    liveUrls: [dataset.trip_update, dataset.alert]
      .flatMap((live) => (live?.url && live.is_operated !== false ? live.url : []))
      .filter((url) => !url.includes("consumerKey")),
  };
}

/** The Public Transportation Open Data Center: its members' portal lists what `files` serves. */
export function odpt(portal: string, files: string): Catalogue {
  return {
    id: ID,
    async list(today, options) {
      const owners: Organisation[] = [];
      for (const licence of KEY_FREE_LICENCES) {
        const url = `${portal}/resources?format=gtfs&license=${licence}`;
        owners.push(...(await readCatalogueJson(url, z.array(organisationSchema), options)));
      }
      return owners.flatMap((owner) =>
        owner.datasets.map((dataset) => listedFeed(files, owner, dataset, today)),
      );
    },
  };
}
