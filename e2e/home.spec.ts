import { expect, test } from "./harness/app";
import { ROPPONGI, SHIBUYA, SUMIYOSHI_STOP, SUMIYOSHI_TOWN, TSUKIJI } from "./harness/places";

const A_ROW = /Leave by 8:12/;
const HISTORY = [{ destination: ROPPONGI }, { origin: SHIBUYA, destination: TSUKIJI }];

test("a first visit asks where to go, and Search waits for a destination", async ({ app }) => {
  await app.open();
  await expect(app.text("Where are you going?")).toBeVisible();
  await expect(app.button("From: Current location")).toBeVisible();
  await expect(app.button("Search")).toBeDisabled();
  await app.sweep("home-empty");

  await app.search();
  await expect(app.button(A_ROW)).toBeVisible();
});

test("a saved place is one tap from its results", async ({ app }) => {
  await app.open({ saved: { Home: SUMIYOSHI_TOWN, Work: SUMIYOSHI_STOP }, history: HISTORY });
  await app.sweep("home");

  await app.button("Work").click();

  await expect(app.button(A_ROW)).toBeVisible();
  const [request] = app.api.requests("/routes");
  expect(request.postDataJSON().destination).toEqual({ lat: 35.6893, lon: 139.8159 });
});

test("acceptance check 11: offline history", async ({ app }) => {
  await app.open({ history: HISTORY, controls: { offline: true } });
  await expect(app.button("Roppongi, From current location")).toBeVisible();

  await app.button("Tsukiji Market, From Shibuya Station").click();

  await expect(app.text("No connection – check your network")).toBeVisible();
  expect(app.api.requests("/routes")).toEqual([]);
});

test("a search sends five-decimal points with no name, and swaps its ends", async ({ app }) => {
  await app.open({ history: HISTORY });
  await app.button("Tsukiji Market, From Shibuya Station").click();
  await expect(app.button(A_ROW)).toBeVisible();
  await app.button("Back").click();
  await app.button("Swap starting point and destination").click();
  await app.button("Search").click();
  await expect(app.button(A_ROW)).toBeVisible();

  const shibuya = { lat: 35.65905, lon: 139.70028 };
  const tsukiji = { lat: TSUKIJI.lat, lon: TSUKIJI.lon };
  const sent = app.api.requests("/routes").map((request) => request.postDataJSON());
  expect(sent.map(({ origin, destination }) => [origin, destination])).toEqual([
    [shibuya, tsukiji],
    [tsukiji, shibuya],
  ]);
});

test("tapping the saved place that the form starts from goes there from here", async ({ app }) => {
  await app.open({ saved: { Home: SHIBUYA }, history: HISTORY });
  await app.button("Tsukiji Market, From Home").click();
  await app.button("Back").click();
  await app.button("Home").click();
  await app.button("Back").click();

  await expect(app.button("Home, From current location")).toBeVisible();
});

test("history outlives a restart and never holds the rider's position", async ({ app, page }) => {
  await app.open();
  await app.search();
  await expect(app.button(A_ROW)).toBeVisible();

  await page.reload();

  await expect(app.button("Tsukiji Market, From current location")).toBeVisible();
  const stored = await page.evaluate(() => localStorage.getItem("sorosoro.history"));
  expect(stored).toContain(String(TSUKIJI.lat));
  expect(stored).not.toContain("35.659");
});

for (const path of ["/results", "/route", "/an/old/link"]) {
  test(`${path} with nothing to show leads home`, async ({ app, page }) => {
    await app.open({ path });
    await expect(app.text("Where are you going?")).toBeVisible();
    await expect(page).toHaveURL("/");
  });
}

test("a crash shows a way to start again", async ({ app, page }) => {
  await app.open({ saved: { Work: ROPPONGI } });
  page.removeAllListeners("console");
  await page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error("A fault while drawing the results");
    };
  });
  await app.button("Work").click();
  await expect(app.text("Something went wrong")).toBeVisible();
  await app.sweep("crash");

  await app.button("Start again").click();

  await expect(app.button("Work")).toBeVisible();
});
