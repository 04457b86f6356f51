import { expect, NOW, test } from "./harness/app";
import {
  ROPPONGI,
  SHIBUYA,
  SUMIYOSHI_STATION,
  SUMIYOSHI_STOP,
  SUMIYOSHI_TOWN,
  TSUKIJI,
} from "./harness/places";

const path = "/place-search";

test("before typing, it offers here, saved places and recent places", async ({ app, page }) => {
  await app.open({
    saved: { Home: SUMIYOSHI_TOWN },
    history: [{ origin: SUMIYOSHI_TOWN, destination: TSUKIJI }, { destination: SHIBUYA }],
    controls: { offline: true },
  });
  await page.getByTestId("origin").click();

  await expect(page.getByRole("searchbox")).toBeFocused();
  await expect(app.button("Current location")).toBeVisible();
  await expect(app.button(/^Tsukiji Market, Station/)).toBeVisible();
  await expect(app.text("No connection – check your network")).toBeVisible();
  await app.sweep("place-search-suggestions");

  await app.button(/^Home, Sumiyoshi/).click();
  await expect(app.button("From: Home")).toBeVisible();
});

test("results say what and where each place is", async ({ app, page }) => {
  await app.open({ path });
  await app.api.stall("/places");
  await page.getByRole("searchbox").fill("sumi");
  await expect(page.getByRole("progressbar", { name: "Searching places…" })).toBeVisible();
  await app.sweep("place-search-waiting");

  await app.api.answer("/places", { places: [SUMIYOSHI_STATION, SUMIYOSHI_STOP, SUMIYOSHI_TOWN] });
  await page.getByRole("searchbox").fill("sumiyoshi");
  await expect(page.getByTestId("found-place")).toContainText([
    "Sumiyoshi住吉Station · Koto, Tokyo",
    "Bus stop · Sample Bus · Koto, Tokyo",
    "Address · Koto, Tokyo · Centre of the area",
  ]);
  await app.sweep("place-search-results");
  await expect(page.getByRole("searchbox")).toHaveValue("sumiyoshi");

  await app.api.answer("/places", { places: [] });
  await page.getByRole("searchbox").fill("atlantis");
  await expect(app.text("No places found")).toBeVisible();
  await app.sweep("place-search-none");

  await app.button("Clear").click();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expect(app.text("No places found")).toBeHidden();
});

test("it asks only for 2 to 100 characters, after a pause of 300 ms", async ({ app, page }) => {
  await app.open({ path });
  await page.clock.pauseAt(NOW + 600_000);
  const type = async (text: string, pauseMs: number) => {
    await page.getByRole("searchbox").fill(text);
    await page.clock.runFor(pauseMs);
  };

  await type(" s ", 400);
  await expect(app.text("Type at least 2 characters.")).toBeVisible();
  await type("s".repeat(101), 400);
  await expect(app.text("Use 100 characters or fewer.")).toBeVisible();
  await type("su", 290);
  await type("sum", 290);
  await type("sumi", 310);
  await page.clock.resume();

  await expect(page.getByTestId("found-place")).toHaveCount(3);
  const sent = app.api.requests("/places").map((request) => new URL(request.url()).search);
  expect(sent).toEqual(["?q=sumi&language=en"]);
});

test("old results stay until new ones come, and a slow search is dropped", async ({
  app,
  page,
}) => {
  await app.open({ path });
  const found = page.getByTestId("found-place");
  await page.getByRole("searchbox").fill("sumi");
  await expect(found).toHaveCount(3);

  await app.api.stall("/places");
  await page.getByRole("searchbox").fill("tsukiji");
  await expect.poll(() => app.api.requests("/places").length).toBe(2);
  await expect(found).toHaveCount(3);

  await app.api.answer("/places", { places: [ROPPONGI] });
  await page.getByRole("searchbox").fill("roppongi");
  await expect(found).toHaveText([/Roppongi/]);
  expect(app.api.requests("/places")[1].failure()?.errorText).toBe("net::ERR_ABORTED");
});

test("a failure offers Retry, and a lost connection recovers by itself", async ({ app, page }) => {
  await app.api.refuse("/places", 503);
  await app.open({ path });
  await page.getByRole("searchbox").fill("roppongi");
  await expect(app.text("Search failed")).toBeVisible();
  await app.sweep("place-search-failed");

  await app.control({ offline: true });
  await app.button("Retry").click();
  await expect(app.text("No connection – check your network")).toBeVisible();
  await app.sweep("place-search-offline");

  await app.api.answer("/places", { places: [ROPPONGI] });
  await app.control({ offline: false });
  await expect(page.getByTestId("found-place")).toHaveText([/Roppongi/]);
});
