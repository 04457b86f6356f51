import { expect, test } from "./harness/app";
import {
  at,
  byBus,
  iso,
  launchedLink,
  listedBuses,
  openResults,
  rows,
  searches,
  STATIONS,
  THREE_BUSES,
} from "./harness/journeys";

test("acceptance check 4: no coverage", async ({ app }) => {
  await openResults(app, { coverage: "none" });
  await expect(app.text("No supported buses near this starting point")).toBeVisible();

  const link = await launchedLink(app, "Open in map app");
  expect(Object.fromEntries(link.searchParams)).toEqual({
    api: "1",
    origin: "35.65905,139.70028",
    destination: "35.66549,139.76871",
    travelmode: "transit",
  });
});

test("after the last bus, one tap lists the next ones, even on Monday", async ({ app }) => {
  const nextOption = byBus(at("6:32", "2026-12-07"), at("6:55", "2026-12-07"));
  await openResults(app, { reason: "no_departures", nextOption });
  await expect(app.text("Nothing leaves in the next 90 minutes.")).toBeVisible();
  await expect(app.text("leaves Aoyama Gakuin at 6:32 Mon 7 Dec.")).toBeVisible();

  await app.api.answer("/routes", { coverage: "ok", options: [nextOption] });
  await app.button("See buses from 6:32").click();
  await expect(rows(app)).toHaveAccessibleName(/^Leave by 6:27 Mon 7 Dec.*Set off at 6:24/);
  expect(searches(app)[1].departAt).toBe(iso("6:24", "2026-12-07"));
});

test("with no connection, a bus to a station leads on to the map app", async ({ app, page }) => {
  await openResults(app, { reason: "no_connection", stations: STATIONS });
  await expect(app.button("Open in map app")).toBeVisible();

  await app.api.answer("/routes", { coverage: "ok", options: [THREE_BUSES[2]] });
  await app.button("Roppongi Station, Minato, Tokyo").click();
  await listedBuses(app).toEqual(["8:20"]);
  expect(searches(app)[1].destination).toEqual({ lat: 35.66345, lon: 139.73195 });

  await rows(app).click();
  const link = await launchedLink(app, "Continue from Roppongi Station in map app");
  expect(link.searchParams.get("origin")).toBe("35.66345,139.73195");
  expect(link.searchParams.get("destination")).toBe("35.66549,139.76871");

  await app.button("Back").click();
  await page.getByRole("radio", { name: "Set time" }).click();
  await page.getByRole("radio", { name: "Arrive by" }).click();
  await app.button("Search").click();
  await expect(app.text("Set an earlier time to allow for the train.")).toBeVisible();
  await app.button("Back").click();
  await expect(app.button(/^Tsukijishijo Station/)).toBeVisible();
});
