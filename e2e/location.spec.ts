import { expect, test } from "./harness/app";
import { ROPPONGI } from "./harness/places";

const A_ROW = /Leave by 8:12/;
const saved = { Work: ROPPONGI };

test("acceptance check 1: denied location", async ({ app, page }) => {
  await app.open({ controls: { access: "denied" } });
  await expect(page.getByTestId("origin")).toContainText("Choose a starting point");

  await page.getByTestId("origin").click();

  await expect(page.getByRole("heading", { name: "Where from?" })).toBeVisible();
  await expect(app.text("Location isn’t allowed")).toBeVisible();
  await page.getByRole("searchbox").fill("s");
  await expect(app.text("Type at least 2 characters.")).toBeVisible();
  await app.sweep("place-search-denied");
});

test("refusing the prompt asks for a starting point, then goes on", async ({ app, page }) => {
  await app.open({ saved, controls: { promptAnswer: "denied" } });
  await app.button("Work").click();
  await expect(page.getByRole("heading", { name: "Where from?" })).toBeVisible();
  await expect(page.getByTestId("origin")).toContainText("Choose a starting point");

  await page.getByRole("searchbox").fill("shibuya");
  await app.button("Shibuya Station, Bus stop").click();

  await expect(app.button(A_ROW)).toBeVisible();
  await app.button("Back").click();
  await expect(app.button("Work, From Shibuya Station")).toBeVisible();
});

test("nothing asks for location until a search uses it", async ({ app }) => {
  await app.open({ saved });
  await app.button("Settings").click();
  await expect(app.text("Asks when needed")).toBeVisible();
  await app.button("Back").click();

  await app.button("Work").click();
  await app.button("Back").click();

  await app.button("Settings").click();
  await expect(app.text("Allowed while using the app")).toBeVisible();
});

test("location that is switched off leads to the system settings and back", async ({ app }) => {
  await app.open({ saved, controls: { access: "off" } });
  await app.button("Work").click();

  await app.button(/Location is switched off/).click();
  await app.button("Current location").click();

  await expect(app.button(A_ROW)).toBeVisible();
});

test("an approximate position is flagged", async ({ app }) => {
  await app.open({ saved, controls: { promptAnswer: "approximate" } });
  await app.button("Work").click();
  await expect(app.text("Your location is approximate")).toBeVisible();
});

test("a position that never comes gives way to choosing a place", async ({ app, page }) => {
  await app.open({ saved, controls: { position: "neverAnswers" } });
  await app.button("Work").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(12_000);
  await expect(app.text("Couldn’t find where you are")).toBeVisible();
  await app.sweep("results-no-position");

  await app.button("Choose a starting point").click();
  await page.getByRole("searchbox").fill("shibuya");
  await app.button("Shibuya Station, Bus stop").click();

  await expect(app.button(A_ROW)).toBeVisible();
});

test("a recent search starts from where the rider is now", async ({ app }) => {
  await app.open({ history: [{ destination: ROPPONGI }] });
  await app.button("Roppongi, From current location").click();
  await expect(app.button(A_ROW)).toBeVisible();
  await app.button("Back").click();

  await app.control({ position: { lat: 35.690921234, lon: 139.700256789 } });
  await app.button("Roppongi, From current location").click();

  await expect
    .poll(() => app.api.requests("/routes").at(-1)?.postDataJSON().origin)
    .toEqual({ lat: 35.69092, lon: 139.70026 });
});
