import { describe, expect, test } from "vitest";
import { gtfsDataZipPath } from "../../../test/catalogueReplies";
import { csv } from "../../../test/feedFiles";
import { readDataRevision } from "../../core/dataRevision";
import { listSources } from "../listSources";
import { readLiveUrls } from "../repository";
import { syncFixture, zipNamed } from "./syncFixture";

const { database, files, requests, url, publish, sync, loaded } = await syncFixture();
const zipRequests = () => requests.filter(({ path }) => path.includes(".zip"));

describe("ODPT", () => {
  const environment = { ODPT_PORTAL_URL: `${url}/portal`, ODPT_FILES_URL: `${url}/odpt` };
  const UPLOAD = { start_at: "2026-04-01", uploaded_at: "2026-03-20T10:00:00+09:00" };

  function list(licence, license_type, datasets) {
    const filled = datasets.map((dataset) => ({
      name_ja: "路線バス",
      name_en: "Route buses",
      license_type,
      dataresource: [UPLOAD],
      ...dataset,
    }));
    const owner = {
      label: "Town",
      name_ja: "試験町",
      name_en: "Shiken Town",
      url_ja: "https://town.example/",
    };
    files.set(
      `/portal/resources?format=gtfs&license=${licence}`,
      filled.length > 0 ? [{ ...owner, datasets: filled }] : [],
    );
  }

  test("loads both key-free licences' files, with their credit and key-free live addresses", async () => {
    const trip_update = { is_operated: true, url: `${url}/trips` };
    const alert = { is_operated: true, url: `${url}/alerts?acl:consumerKey=[token]` };
    list("ccby4", "CC BY 4.0", [{ label: "a", trip_update, alert }]);
    list("cc0", "CC0", [
      { label: "b", trip_update: { ...trip_update, is_operated: false }, alert: null },
    ]);
    for (const name of "ab") files.set(`/odpt/Town/${name}.zip?date=current`, zipNamed(name));

    expect(await sync({ environment })).toEqual({ "odpt/Town/a": "added", "odpt/Town/b": "added" });
    expect(await listSources(database, "en")).toMatchObject([
      { title: "Route buses", publisher: "Shiken Town", licence: "CC BY 4.0", prefecture: 28 },
      {
        licence: "CC0 1.0",
        url: "https://town.example/",
        attributions: [expect.stringContaining("ODPT")],
      },
    ]);
    expect(await readLiveUrls(database)).toEqual(new Map([["odpt/Town/a", [`${url}/trips`]]]));
  });

  test("skips a dataset that has terms of its own", async () => {
    list("ccby4", "CC BY 4.0", [{ label: "a", license_name_ja: "独自ライセンス" }]);
    list("cc0", "CC0", []);
    expect(await sync({ environment })).toEqual({
      "odpt/Town/a": expect.stringMatching(/^skipped/),
    });
  });

  test("looks again on the day that an upload takes effect, and not before", async () => {
    list("ccby4", "CC BY 4.0", [
      { label: "a", dataresource: [UPLOAD, { ...UPLOAD, start_at: "2026-10-01" }] },
    ]);
    list("cc0", "CC0", []);
    files.set("/odpt/Town/a.zip?date=current", zipNamed("a"));
    files.set("/odpt/Town/a.zip?date=next", zipNamed("a", { leaves: "07:00" }));
    await sync({ environment });
    await sync({ environment, today: "2026-09-30" });
    expect(zipRequests()).toEqual([]);

    files.set("/odpt/Town/a.zip?date=current", zipNamed("a", { leaves: "07:00" }));
    expect(await sync({ environment, today: "2026-10-01" })).toEqual({ "odpt/Town/a": "updated" });
  });

  test("a narrowed sync tells a feed's prefecture from its stops, once", async () => {
    list("ccby4", "CC BY 4.0", [{ label: "a" }, { label: "b" }]);
    list("cc0", "CC0", []);
    const stops = { a1: [32.8, 130.7], a2: [32.81, 130.7] };
    files.set("/odpt/Town/a.zip?date=current", zipNamed("a", { stops }));
    files.set("/odpt/Town/b.zip?date=current", zipNamed("b"));

    expect(await sync({ environment, prefecture: 43 })).toEqual({ "odpt/Town/a": "added" });
    await sync({ environment, prefecture: 43 });
    expect(zipRequests()).toEqual([]);
    expect(await sync({ environment, prefecture: 28 })).toEqual({ "odpt/Town/b": "added" });
  });
});

describe("an operator's own list", () => {
  const lists = [`${url}/mine.csv`];
  const row = (label, path, more) => ({
    label,
    license_name: "CC BY 4.0",
    url: url + path,
    ...more,
  });
  const outcomes = async () => Object.values(await sync({ lists }));

  test("two unrelated files called gtfs.zip stay apart, even under one label", async () => {
    files.set("/mine.csv", csv([row("町営バス", "/a/gtfs.zip"), row("町営バス", "/b/gtfs.zip")]));
    files.set("/a/gtfs.zip", zipNamed("a")).set("/b/gtfs.zip", zipNamed("b"));
    expect(await outcomes()).toEqual(["added", "added"]);
    expect(Object.keys(await loaded())).toHaveLength(2);
  });

  test("the current, next and latest files of a label are one feed, asked for only if changed", async () => {
    files.set("/mine.csv", csv([3, 1, 2].map((Ver) => row("a", `/${Ver}.zip`, { Ver }))));
    files.set("/1.zip", zipNamed("a")).set("/2.zip", zipNamed("a", { from: "20261001" }));
    files.set("/3.zip", zipNamed("a", { from: "20230401" }));
    await outcomes();
    expect(Object.values(await loaded())).toEqual([["2026-04-01", "2026-10-01"]]);

    expect(await outcomes()).toEqual(["unchanged"]);
    expect(zipRequests().map(({ status }) => status)).toEqual([304, 304, 304]);
    files.set("/1.zip", zipNamed("a", { leaves: "07:00" }));
    expect(await outcomes()).toEqual(["updated"]);
  });

  test("a file whose server can't tell whether it changed is not imported twice", async () => {
    files.set("/mine.csv", csv([row("a", "/a.zip")]));
    files.set("/a.zip", (_, response) => response.end(zipNamed("a")));
    await outcomes();
    const revision = await readDataRevision(database);
    expect(await outcomes()).toEqual(["unchanged"]);
    expect(await readDataRevision(database)).toBe(revision);
  });

  test("a mistyped address fails, keeps what was loaded, and never reads a local file", async () => {
    files.set("/mine.csv", csv([row("a", "/a.zip")])).set("/a.zip", zipNamed("a"));
    await outcomes();
    files.set(
      "/mine.csv",
      csv([row("a", "/typo.zip"), row("b", "", { url: import.meta.filename })]),
    );
    expect(await outcomes()).toEqual([
      "failed: the server answered 404",
      "failed: this is not an http or https address",
    ]);
    expect(Object.keys(await loaded())).toHaveLength(1);
  });
});

describe("the public list", () => {
  const environment = { GTFS_DATA_URL: `${url}/v2`, FIXED_URLS_URL: `${url}/checked.csv` };
  const row = (path, feed_end_date) => ({
    label: path,
    license_name: "CC 0",
    url: url + path,
    feed_end_date,
  });

  test("leaves another catalogue's files to it, even while that one fails", async () => {
    publish("a");
    files.set("/v2/feeds", 500).set("/b.zip", zipNamed("b"));
    files.set(
      "/checked.csv",
      csv([row(gtfsDataZipPath("a"), "20391231"), row("/b.zip", "20391231")]),
    );
    expect(Object.values(await sync({ environment }))).toEqual([
      "the server answered 500",
      "added",
    ]);
    expect(zipRequests().map(({ path }) => path)).toEqual(["/b.zip"]);
  });

  test("a dead address is a failure only if the list's keeper could read it", async () => {
    files.set("/checked.csv", csv([row("/dead.zip", ""), row("/alive.zip", "20391231")]));
    const outcomes = await sync({ environment: { ...environment, GTFS_DATA_URL: "off" } });
    expect(Object.values(outcomes)).toEqual([
      "unavailable: the server answered 404",
      "failed: the server answered 404",
    ]);
  });

  test("a narrowed sync doesn't fetch files that are known to lie elsewhere", async () => {
    files.set("/checked.csv", csv([row("/a.zip", "20391231"), row("/b.zip", "20391231")]));
    files.set(
      "/GTFS_fixedURL.csv",
      `prefcode,fixed_current_url\n01,${url}/a.zip\n43,${url}/b.zip\n`,
    );
    files.set("/a.zip", zipNamed("a"));
    await sync({ environment: { ...environment, GTFS_DATA_URL: "off" }, prefecture: 1 });
    expect(zipRequests().map(({ path }) => path)).toEqual(["/a.zip"]);
  });
});
