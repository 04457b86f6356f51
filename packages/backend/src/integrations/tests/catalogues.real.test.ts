import { readFileSync } from "node:fs";
import { parseDay } from "@sorosoro/contract";
import { afterAll, expect, test } from "vitest";
import { startPublisher } from "../../../test/publisher";
import { realDataPath } from "../../../test/realData";
import { checkFeedId } from "../../feeds/feedId";
import { publicAddressList } from "../addressList";
import { gtfsDataJp } from "../gtfsDataJp";

const TODAY = parseDay("2026-08-24");
const saved = (name) => readFileSync(realDataPath("data/catalogues", name), "utf8");

// Only the catalogues are read, from copies on loopback. No address that they list is opened.
const { url, files, stop } = await startPublisher();
afterAll(stop);

function expectDistinctIds(feeds) {
  for (const { id } of feeds) checkFeedId(id);
  expect(new Set(feeds.map(({ id }) => id)).size).toBe(feeds.length);
}

test("every feed of gtfs-data.jp is read", async () => {
  files
    .set("/feeds", { body: JSON.parse(saved("gtfs-data-jp-feeds.json")) })
    .set("/files", { body: [] });
  const feeds = await gtfsDataJp(url).list(TODAY, {});

  expect(feeds).toHaveLength(598);
  expectDistinctIds(feeds);
  expect(feeds.filter(({ discontinued }) => discontinued)).toHaveLength(26);
  // 49 have trip updates, and one has only alerts.
  expect(feeds.filter(({ liveUrls }) => liveUrls.length > 0)).toHaveLength(50);
  expect(feeds.filter(({ credit, prefecture }) => !credit.licence?.url || !prefecture)).toEqual([]);
});

test("every openly licensed address of the public list is read", async () => {
  files.set("/list.csv", saved("fixed-urls.csv"));
  const read = (covered) => publicAddressList(`${url}/list.csv`, covered).list(TODAY, {});
  const countFiles = (feeds) => feeds.flatMap((feed) => feed.files).length;

  const feeds = await read([]);
  expectDistinctIds(feeds);
  // 16 rows name no open licence, and 2 repeat an address.
  expect(countFiles(feeds)).toBe(1080 - 16 - 2);
  expect(countFiles(await read(["https://api.gtfs-data.jp/v2"]))).toBe(708 - 16);
});
