import { expect, test } from "./harness/app";
import { ROPPONGI, TSUKIJI } from "./harness/places";

const path = "/settings";
const saved = { Work: ROPPONGI };
const history = [{ destination: TSUKIJI }];

test("the speed and the margin outlive a restart and go into searches", async ({ app, page }) => {
  await app.open({ path, saved, history });
  await expect(page.getByRole("radio", { name: /^Normal, 80/ })).toBeChecked();
  await expect(page.getByRole("status")).toHaveText("3 min");
  await app.sweep("settings");

  await page.getByRole("radio", { name: /^Slow, 60/ }).click();
  await page.getByTestId("margin-slider").click({ position: { x: 210, y: 22 } });
  await expect(app.button("Lengthen the margin")).toBeDisabled();
  await app.button("Shorten the margin").click();
  await page.reload();
  await app.button("Back").click();
  await app.button("Work").click();

  await expect
    .poll(() => app.api.requests("/routes")[0]?.postDataJSON())
    .toMatchObject({ walkSpeedMpm: 60, marginMin: 9 });
});

test.describe("on a Vietnamese phone", () => {
  test.use({ locale: "vi-VN" });

  test("the app follows the system until told, and stored names follow", async ({ app, page }) => {
    await app.open({ path, history });
    await expect(page.getByRole("heading", { name: "Cài đặt" })).toBeVisible();

    await page.getByRole("radio", { name: "日本語" }).click();
    await app.button("戻る").click();

    await expect(app.button("つきじしじょう, 現在地から")).toContainText("築地市場");
  });
});

test("clearing history asks first, and keeps saved places", async ({ app, page }) => {
  await app.open({ path, saved, history });
  await app.button(/^Clear history/).click();
  await app.sweep("clear-history");
  await app.button("Cancel").click();
  await expect(app.text("1 recent search")).toBeVisible();

  await app.button(/^Clear history/).click();
  await page.getByRole("dialog").getByRole("button", { name: "Clear history" }).click();

  await app.button("Back").click();
  await expect(app.button("Work")).toBeVisible();
  await expect(app.text("Recent searches")).toBeHidden();
});

test("the data sources are the server's page, in the rider's language", async ({ app, page }) => {
  await app.open({ path });
  const opened = page.context().waitForEvent("request", (request) => request.isNavigationRequest());
  await app.button(/^About data sources/).click();
  expect((await opened).url()).toMatch(/\/api\/sources\?language=en$/);
});

test("the privacy notice and the licences are in the app", async ({ app, page }) => {
  await app.open({ path, controls: { offline: true } });
  await expect(app.text(/^Sorosoro \d+\.\d+\.\d+$/)).toBeVisible();
  await app.button("Privacy").click();
  await expect(app.text("Sorosoro never keeps where you are")).toBeVisible();
  await app.sweep("privacy");
  await app.button("Back").click();

  await app.button("Open-source licences").click();
  await app.sweep("licences");
  await app.button(/^@babel\/runtime/).click();
  await expect(page.getByRole("dialog")).toContainText("Permission is hereby granted");
  await app.sweep("licence-text");
});
