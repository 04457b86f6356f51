import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { NO_CATALOGUES } from "../../../test/catalogueReplies";
import { writeFiles } from "../../../test/feedFiles";
import { ownAddressList } from "../addressList";
import { openLicence } from "../licences";
import { readCatalogues } from "../readCatalogues";

test.each([
  ["CC BY 4.0", "CC BY 4.0", "licenses/by/4.0/"],
  ["ｃｃ－ｂｙ　４．０", "CC BY 4.0", "licenses/by/4.0/"],
  ["CC BY 2.1", "CC BY 2.1 JP", "licenses/by/2.1/jp/"],
  ["CC-BY-SA-3.0", "CC BY-SA 3.0", "licenses/by-sa/3.0/"],
  ["CC 0", "CC0 1.0", "publicdomain/zero/1.0/"],
])("%s is the open licence %s", (written, name, path) => {
  expect(openLicence(written)).toEqual({ name, url: `https://creativecommons.org/${path}` });
});

test.each([
  "",
  "CC BY-NC 4.0",
  "CC BY-ND 4.0",
  "CC BY-NC-SA 4.0",
  "ODPT基本",
  "CC BY 4.0 (要申請)",
  "(オープンデータとして公開)",
])("%j is no open licence", (written) => expect(openLicence(written)).toBeUndefined());

describe("a list of addresses", () => {
  const read = (content) =>
    ownAddressList(join(writeFiles({ "mine.csv": content }, "lists"), "mine.csv")).list(0, {});
  const CLEAN =
    "label,license_name,url,prefcode\n町営バス,CC BY 4.0,https://town.example/gtfs.zip,1\n";

  test.each([
    '\uFEFF"URL", License_Name ,Label,prefcode,memo\r\n,,,,\r\n"https://town.example/gtfs.zip ",CC-BY-4.0,町営バス　,01\r\n\r\n',
    "\nlabel,Ver,license_name,url,prefcode\r町営バス,1,CC BY 4.0,https://town.example/gtfs.zip,北海道",
    CLEAN + CLEAN.split("\n")[1],
  ])("reads alike however it was saved: %#", async (saved) => {
    const clean = await read(CLEAN);
    expect(clean).toMatchObject([
      { id: expect.stringMatching(/^list\/mine\/\w{8}$/), prefecture: 1 },
    ]);
    expect(await read(saved)).toEqual(clean);
  });

  test.each([
    ["label,url\na,https://town.example/", /no license_name column/],
    [Buffer.concat([Buffer.from(CLEAN), Buffer.from([0x83, 0x6f, 0x83, 0x58])]), /not UTF-8/],
    [`${CLEAN}"a,b,c`, /line 3/],
  ])("is refused with the cause: %#", async (saved, cause) => {
    await expect(read(saved)).rejects.toThrow(cause);
  });
});

describe("the catalogues' settings", () => {
  const ids = (lists, environment) => readCatalogues(lists, environment).map(({ id }) => id);

  test("all three public catalogues are on unless switched off", () => {
    expect(ids([], {})).toEqual(["gtfs-data", "odpt", "fixed-urls"]);
    expect(ids(["our feeds.csv"], { ODPT_PORTAL_URL: "off", FIXED_URLS_URL: "off" })).toEqual([
      "gtfs-data",
      "list/our_feeds",
    ]);
  });

  test("a mistake is named", () => {
    expect(() => ids([], { GTFS_DATA_URL: "none" })).toThrow(/GTFS_DATA_URL must be/);
    expect(() => ids([], NO_CATALOGUES)).toThrow(/Every catalogue is off/);
    expect(() => ids(["a/feeds.csv", "b/feeds.csv"], NO_CATALOGUES)).toThrow(/its own file name/);
  });
});
