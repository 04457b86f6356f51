import { expect, test } from "./harness/app";
import {
  at,
  byBus,
  iso,
  listedBuses,
  openResults,
  rows,
  searches,
  THREE_BUSES,
} from "./harness/journeys";

test("leave at: another day's buses carry their date, and none is tight", async ({ app, page }) => {
  await openResults(app, { options: THREE_BUSES });
  await page.getByRole("radio", { name: "Set time" }).click();
  await page.getByLabel("Date", { exact: true }).fill("2026-12-04");
  await page.getByLabel("Time", { exact: true }).fill("07:30");

  const first = byBus(at("7:36", "2026-12-04"), at("8:00", "2026-12-04"));
  await app.api.answer("/routes", {
    coverage: "ok",
    options: [{ ...first, slackMin: 1, isTight: true }],
  });
  await app.button("Search").click();
  await expect(rows(app)).toContainText(/7:31tomorrow.*Set off 7:28/);
  await expect(page.getByRole("radio", { name: "Leave at 7:30" })).toBeChecked();
  await expect(app.text("From current location · Fri 4 Dec")).toBeVisible();
  expect(searches(app)[1].departAt).toBe(iso("7:30", "2026-12-04"));

  await rows(app).click();
  await expect(page.getByRole("timer")).toHaveAccessibleName("23 hours 30 minutes left");
});

test("arrive by: the latest start comes first, and a bus that has gone is left out", async ({
  app,
  page,
}) => {
  await openResults(app, { options: [byBus(at("7:40"), at("8:04")), ...THREE_BUSES] });
  await page.getByRole("radio", { name: "Set time" }).click();
  await page.getByRole("radio", { name: "Arrive by" }).click();
  await app.button("Search").click();

  await listedBuses(app).toEqual(["8:20", "8:09"]);
  expect(searches(app)[1]).toMatchObject({ arriveBy: iso("9:00") });
  expect(searches(app)[1]).not.toHaveProperty("departAt");
});

test("the last bus is one tap away, and the next search is from now again", async ({
  app,
  page,
}) => {
  await openResults(app, { options: [THREE_BUSES[2]] });
  await listedBuses(app).toEqual(["8:20"]);
  await app.api.answer("/routes", {
    coverage: "ok",
    options: [
      byBus(at("22:10"), at("22:34")),
      { ...byBus(at("22:40"), at("23:04")), isLast: true },
    ],
  });
  await page.getByRole("radio", { name: "Last bus" }).click();

  await listedBuses(app).toEqual(["22:40", "22:10"]);
  await expect(app.button(/bus 22:40/)).toContainText("Last bus");
  await expect(app.button(/bus 22:10/)).not.toContainText("Last bus");

  await app.button("Back").click();
  await app.button("Search").click();
  await expect
    .poll(() => searches(app).map(({ lastBus }) => lastBus))
    .toEqual([undefined, true, undefined]);
});
