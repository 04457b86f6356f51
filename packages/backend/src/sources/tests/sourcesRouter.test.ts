import { afterAll, beforeAll, expect, test } from "vitest";
import { writeFeed } from "../../../test/feedFiles";
import { startPublisher } from "../../../test/publisher";
import { createTestDatabase } from "../../../test/testDatabase";
import { startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";
import { recordSource } from "../recordSource";
import { saveFeedSource } from "../repository";
import { sourcesReplySchema } from "../sourcesReply";

const BROWSER = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8";
const HOSTILE = `"><script>alert('x')</script>`;
const CC_BY = { name: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" };

const { database, drop } = await createTestDatabase();
const server = await startTestServer(database);
const publisher = await startPublisher();
afterAll(() => server.stop().then(publisher.stop).then(drop));

function load(feedId, operator, [lat, lon], sketch) {
  const stops = { A: [lat, lon], B: [lat + 0.01, lon] };
  return importFeed(
    database,
    writeFeed({ operator, stops, trips: ["1: A 08:00, B 08:10"], ...sketch }),
    { feedId },
  );
}

async function page(query, headers = {}) {
  return (
    await fetch(`${server.url}/sources${query}`, { headers: { accept: BROWSER, ...headers } })
  ).text();
}

beforeAll(async () => {
  await load("castle", "お城バス", [32.8, 130.7], { runs: ["20200401", "20391231"] });
  await load("castle", "お城バス", [32.8, 130.7], { runs: ["20240401", "20250331"] });
  await saveFeedSource(database, "castle", {
    credit: { licence: CC_BY, title: { ja: "お城めぐり", en: "Castle Loop" } },
    ownLiveUrls: [`${publisher.url}/trips?key=secret`],
  });
  await load("hostile", HOSTILE, [35.66, 139.7], {
    files: {
      "feed_info.txt": [
        { feed_publisher_name: HOSTILE, feed_publisher_url: "javascript:alert(1)" },
      ],
      "attributions.txt": [{ organization_name: "協議会" }],
    },
  });
  await saveFeedSource(database, "failed-to-load", { credit: { licence: CC_BY } });
  const streets = {
    kind: "streets",
    id: "osm",
    title: "OpenStreetMap",
    publisher: "Mappers",
    licence: "ODbL 1.0",
  };
  await database.transaction((transaction) =>
    recordSource(database, transaction, {
      ...streets,
      url: `https://map.example/?${HOSTILE}`,
      dataDate: "2026-01-31",
    }),
  );
});

test("JSON lists what is loaded, by prefecture, with its licence and the days that it serves", async () => {
  const reply = await (await fetch(`${server.url}/sources`)).json();
  expect(sourcesReplySchema.parse(reply).sources).toMatchObject([
    {
      id: "hostile",
      prefecture: 13,
      publisher: HOSTILE,
      attributions: ["協議会"],
      hasLiveTimes: false,
    },
    {
      kind: "timetable",
      title: "お城めぐり",
      publisher: "お城バス",
      licence: CC_BY.name,
      licenceUrl: CC_BY.url,
      url: "https://bus.example/",
      prefecture: 43,
      firstDay: "2020-04-01",
      lastDay: "2025-03-31",
      hasLiveTimes: true,
    },
    { kind: "streets", licence: "ODbL 1.0", dataDate: "2026-01-31" },
  ]);
  expect(JSON.stringify(reply)).not.toMatch(/secret|javascript:/);
});

test.each([
  ["", undefined, "ja"],
  ["", "vi-VN,vi;q=0.9,en;q=0.8", "vi"],
  ["", "en-US", "en"],
  ["", "ko-KR", "en"],
  ["?language=vi", "ja", "vi"],
])(
  "a browser asking %j with Accept-Language %s gets the page in %s",
  async (query, accepted, language) => {
    expect(await page(query, accepted && { "accept-language": accepted })).toContain(
      `<html lang="${language}">`,
    );
  },
);

test("an unknown language is the caller's mistake", async () => {
  expect((await fetch(`${server.url}/sources?language=xx`)).status).toBe(400);
});

test("the page gives each prefecture's timetables, then the streets", async () => {
  const text = (await page("?language=en")).replaceAll(/<[^>]*>/g, " ").replaceAll(/\s+/g, " ");
  expect(text).toMatch(
    /Tokyo 東京都.*See the publisher’s terms.*Kumamoto 熊本県.*Streets and places/,
  );
  expect(text).toContain(
    "Castle Loop お城めぐり Expired Publisher お城バス Valid 1 Apr 2020 – 31 Mar 2025",
  );
  expect(text).toContain("As of 31 Jan 2026");
});

test("a feed's text stays text, and only web addresses are linked", async () => {
  const markup = await page("?language=en");
  expect(markup).toContain("&quot;&gt;&lt;script&gt;alert(&#39;x&#39;)");
  expect(markup).not.toMatch(/<script|javascript:|secret/);
});
