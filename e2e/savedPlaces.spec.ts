import type { Locator } from "@playwright/test";
import { type App, expect, test } from "./harness/app";
import { ROPPONGI, SUMIYOSHI_STOP, SUMIYOSHI_TOWN } from "./harness/places";

const path = "/saved-places";
const saved = { Home: SUMIYOSHI_TOWN, Work: ROPPONGI, Clinic: SUMIYOSHI_STOP };

/** From the top of the screen down: a recycling list keeps its rows in any order in the page. */
function labels(app: App) {
  return app.page
    .locator("[aria-expanded]")
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel?.split(",")[0]),
    );
}

test("acceptance check 8: saved place", async ({ app, page }) => {
  await app.open();
  await page.getByTestId("destination").click();
  await page.getByRole("searchbox").fill("roppongi");
  await app.button(/^Roppongi, Station/).click({ delay: 900 });
  await page.getByRole("textbox", { name: "Label" }).fill("Work");
  await app.button("Save").click();
  await app.button("Back").click();
  await expect(app.button("Work")).toBeVisible();

  await app.button("Saved places").click();
  await app.button(/^Work/).click();
  await app.button("Delete").click();

  await expect(app.text("No saved places yet")).toBeVisible();
  await app.sweep("saved-places-empty");
  await app.button("Back").click();
  await expect(app.text("Where are you going?")).toBeVisible();
  await expect(app.button("Work")).toBeHidden();
});

test("the star saves under a label of 1 to 30 characters", async ({ app, page }) => {
  await app.open({ path: "/place-search" });
  await page.getByRole("searchbox").fill("roppongi");
  await app.button("Save Roppongi").click();
  const label = page.getByRole("textbox", { name: "Label" });
  await expect(label).toBeFocused();

  await label.fill("   ");
  await label.press("Enter");
  await expect(app.text("Enter a label.")).toBeVisible();
  await label.fill("あ".repeat(31));
  await label.press("Enter");
  await expect(app.text("Use 30 characters or fewer.")).toBeVisible();
  await app.sweep("label");

  const family = "👨‍👩‍👧‍👦".repeat(30);
  await label.fill(family);
  await label.press("Enter");
  await expect(app.button(`Rename ${family}`)).toBeVisible();
});

test("places are renamed, moved, deleted and brought back", async ({ app, page }) => {
  await app.open({ path, saved });
  await app.button(/^Home/).click();
  await expect(app.button("Move up")).toBeDisabled();
  await app.sweep("saved-places");

  await app.button("Move down").click();
  await app.button("Rename").click();
  await page.getByRole("textbox", { name: "Label" }).fill("Flat");
  await app.button("Save").click();
  await expect.poll(() => labels(app)).toEqual(["Work", "Flat", "Clinic"]);

  await app.button("Delete").click();
  await app.button(/^Work/).click();
  await app.button("Delete").click();
  await expect.poll(() => labels(app)).toEqual(["Clinic"]);
  await app.button("Undo").click();
  await app.button("Undo").click();

  await page.reload();
  await expect.poll(() => labels(app)).toEqual(["Work", "Flat", "Clinic"]);
});

test("dragging a handle reorders the places, on the home screen too", async ({ app, page }) => {
  await app.open({ path, saved });
  const handles = page.getByTestId("drag-handle");

  await handles.first().dragTo(handles.last(), { steps: 12 });

  await expect.poll(() => labels(app)).toEqual(["Work", "Clinic", "Home"]);
  await app.button("Back").click();
  await expect(app.button(/^(Home|Work|Clinic)$/)).toHaveText(["Work", "Clinic", "Home"]);
});

test("a drag scrolls a list that is longer than the screen, down and up", async ({ app, page }) => {
  const names = Array.from({ length: 20 }, (_, index) => `Place ${index + 1}`);
  await app.open({ path, saved: Object.fromEntries(names.map((id) => [id, { ...ROPPONGI, id }])) });

  async function holdFirstPlaceAt(y: number, untilInView: Locator) {
    const row = app.button(/^Place 1,/).locator("..");
    await row.getByTestId("drag-handle").hover();
    await page.mouse.down();
    await page.mouse.move(350, y, { steps: 4 });
    await expect(untilInView).toBeInViewport({ ratio: 1, timeout: 60_000 });
    await page.mouse.up();
  }

  await holdFirstPlaceAt(840, app.text("drag it to reorder"));
  await expect.poll(() => labels(app)).toEqual([...names.slice(1), "Place 1"]);
  await holdFirstPlaceAt(0, app.button(/^Place 2,/));
  await expect.poll(() => labels(app)).toEqual(names);
});

test("a change that can't be stored is shown, and can be tried again", async ({ app, page }) => {
  await app.open({ path, saved });
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("The disk is full");
    };
  });
  await app.button(/^Home/).click();
  await app.button("Move down").click();
  await expect(app.text("Your last change couldn’t be saved")).toBeVisible();
  await app.sweep("failed-save");

  await setItem.evaluate((working) => void (Storage.prototype.setItem = working));
  await app.button("Retry").click();

  await expect(app.text("Your last change couldn’t be saved")).toBeHidden();
  await page.reload();
  await expect.poll(() => labels(app)).toEqual(["Work", "Home", "Clinic"]);
});
