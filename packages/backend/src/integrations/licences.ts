export interface Licence {
  name: string;
  url?: string;
}

const CREATIVE_COMMONS = "https://creativecommons.org";

const OTHER_OPEN_LICENCES: [RegExp, Licence][] = [
  [/^CC0(1\.0)?$/, { name: "CC0 1.0", url: `${CREATIVE_COMMONS}/publicdomain/zero/1.0/` }],
  [/^ODBL(1\.0)?$/, { name: "ODbL 1.0", url: "https://opendatacommons.org/licenses/odbl/1-0/" }],
  [
    /^(PDL1\.0|公共データ利用規約.*)$/,
    {
      name: "PDL 1.0",
      url: "https://www.digital.go.jp/resources/open_data/public_data_license_v1.0",
    },
  ],
];

/**
 * The licence that a name stands for, however it is spaced, if it lets anyone use the data for any
 * purpose in return for credit. "Published as open data" names no terms, so it is not one.
 */
export function openLicence(name: string): Licence | undefined {
  const key = name
    .normalize("NFKC")
    .toUpperCase()
    .replaceAll(/[\s_-]/g, "");
  const attribution = /^CCBY(SA)?(\d\.\d)?(JP)?$/.exec(key);
  if (!attribution) return OTHER_OPEN_LICENCES.find(([pattern]) => pattern.test(key))?.[1];

  const [, shareAlike, version] = attribution;
  const terms = shareAlike ? "BY-SA" : "BY";
  if (!version) return { name: `CC ${terms}` };
  const url = `${CREATIVE_COMMONS}/licenses/${terms.toLowerCase()}/${version}/`;
  // Version 2.1 exists only in national editions.
  return version === "2.1"
    ? { name: `CC ${terms} 2.1 JP`, url: `${url}jp/` }
    : { name: `CC ${terms} ${version}`, url };
}
