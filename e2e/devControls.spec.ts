import { expect, test } from "./harness/app";
import { ROPPONGI } from "./harness/places";

test("the dev controls change how the server behaves", async ({ app, page }) => {
  await app.open({ saved: { Work: ROPPONGI }, controls: { tabHidden: false } });

  for (const [behaviour, outcome] of [
    ["No coverage", "No supported buses near this starting point"],
    ["Bus + train", "+ train"],
    ["Failing", "Search failed"],
    ["25 s delay", "Searching routes…"],
  ]) {
    await app.button("Dev controls").click();
    await page.getByRole("radio", { name: behaviour }).click();
    await app.button("Close").click();
    await app.button("Work").click();
    await expect(app.text(outcome).first()).toBeVisible();
    await app.button("Back").click();
  }

  expect(app.api.requests("/routes")).toEqual([]);
});
