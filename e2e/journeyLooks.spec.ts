import type { RoutesReply } from "@sorosoro/contract";
import { expect, test } from "./harness/app";
import {
  at,
  byBus,
  EVENTFUL,
  NEXT_TRAIN,
  openResults,
  openRoute,
  rideDetails,
  rows,
  STATIONS,
  THREE_BUSES,
  TIMETABLE,
} from "./harness/journeys";
import { LARGEST_TEXT } from "./harness/sweep";

const operatorNames = { ja: "産交バス", en: "Sanko Bus" };

/** By the words that each must show. */
const EMPTY_LISTS: Record<string, Partial<RoutesReply>> = {
  "within an 800 m walk": { coverage: "none", reason: "no_stops" },
  "Sanko Bus ran out on 31 Mar 2026": {
    coverage: "none",
    reason: "timetable_expired",
    timetable: { operatorNames, endedOn: "2026-03-31" },
  },
  "at 6:32 tomorrow": {
    reason: "no_departures",
    nextOption: byBus(at("6:32", "2026-12-04"), at("6:55", "2026-12-04")),
  },
  "Call 096-000-0000": {
    reason: "booking_required",
    booking: { operatorNames, phone: "096-000-0000" },
  },
  "takes about 6 min": {
    reason: "short_walk",
    walk: { distanceM: 450, minutes: 6, alongStreets: false },
  },
};

test("results, with every kind of row", async ({ app }) => {
  const options = [THREE_BUSES[0], EVENTFUL, byBus(at("23:58"), at("0:24", "2026-12-04"))];
  await openResults(app, { options }, { settings: { showTight: true } });
  await expect(rows(app)).toHaveCount(3);
  await app.sweep("results");
});

test("results, searching and failed", async ({ app, page }) => {
  await app.api.stall("/routes");
  await openResults(app, undefined, { controls: { position: "neverAnswers" } });
  await expect(app.text("Searching routes…")).toBeVisible();
  await app.sweep("results-searching");

  await page.clock.fastForward(20_000);
  await expect(app.text("Couldn’t find where you are")).toBeVisible();
  await app.sweep("results-no-position");

  await app.control({ position: { lat: 35.66, lon: 139.7 }, offline: true });
  await app.button("Retry").click();
  await expect(app.text("No connection")).toBeVisible();
  await app.sweep("results-offline");

  await app.api.refuse("/routes", 500);
  await app.control({ offline: false });
  await expect(app.text("Search failed")).toBeVisible();
  await app.sweep("results-failed");
});

test("results, empty for each reason", async ({ app }) => {
  await openResults(app, { coverage: "none" });
  for (const [words, reply] of Object.entries(EMPTY_LISTS)) {
    await app.api.answer("/routes", { coverage: "ok", ...reply });
    await app.button("Refresh").click();
    await expect(app.text(words)).toBeVisible();
    await expect(app.button("Open in map app")).toBeVisible();
    await app.sweep(`results-${reply.reason}`);
  }
});

test.describe("abroad, with an approximate position", () => {
  test.use({ timezoneId: "Asia/Ho_Chi_Minh" });

  test("results, all tight and then all missed", async ({ app, page }) => {
    const walk = { distanceM: 1400, minutes: 18, alongStreets: true };
    await openResults(
      app,
      { options: [THREE_BUSES[1]], walk },
      { controls: { access: "approximate" }, settings: { marginMin: 10 } },
    );
    await expect(app.text("1 tight connection is hidden")).toBeVisible();
    await app.control({ textScale: LARGEST_TEXT });
    await app.button("Search options").click();
    await app.sweep("results-all-tight");

    await app.api.refuse("/routes", 503);
    await app.skip("05:30");
    await expect(app.text("These are the results from 8:00")).toBeVisible();
    await app.sweep("results-all-missed");

    await page.getByRole("radio", { name: "Set time" }).click();
    await app.sweep("search-time");
  });
});

test("the stations that a bus reaches, and the way to one", async ({ app }) => {
  await openResults(app, { reason: "no_connection", stations: STATIONS });
  await expect(app.button(/^Roppongi Station/)).toBeVisible();
  await app.sweep("results-no_connection");

  await app.api.answer("/routes", { coverage: "ok", options: [THREE_BUSES[2]] });
  await app.button(/^Roppongi Station/).click();
  await rows(app).click();
  await app.skip("15:00");
  await expect(app.text("Leave now")).toBeVisible();
  await app.sweep("route-to-station-leave-now");
});

test("route detail, with every remark, and after its bus", async ({ app }) => {
  await app.api.answer("/rides", rideDetails(EVENTFUL, NEXT_TRAIN));
  await openRoute(app, EVENTFUL);
  await app.button("Stops").first().click();
  await app.sweep("route");

  await app.button("Show the driver").click();
  await app.sweep("show-the-driver");
  await app.button("Close").click();

  await app.api.answer("/routes", { coverage: "ok", options: [byBus(at("8:47"), at("9:10"))] });
  await app.skip("21:00");
  await expect(rows(app)).toHaveCount(1);
  await app.sweep("route-departed");
});

test("the map", async ({ app }) => {
  await app.api.answer("/rides", rideDetails(EVENTFUL));
  await openRoute(app, EVENTFUL);
  await app.button("Map").click();
  await expect(app.text("Nearby stops")).toBeVisible();
  await app.sweep("map");
});

test("a stop's timetable: loading, failed and shown", async ({ app, page }) => {
  const departures = TIMETABLE.departures.slice(4, 16);
  await app.api.stall("/stop-timetable");
  await openRoute(app, EVENTFUL);
  await app.button("Timetable").first().click();
  await expect(app.text("Loading the timetable…")).toBeVisible();
  await app.sweep("stop-timetable-loading");

  await page.clock.fastForward(20_000);
  await expect(app.text("Couldn’t load the timetable")).toBeVisible();
  await app.sweep("stop-timetable-failed");

  await app.api.answer("/stop-timetable", { ...TIMETABLE, departures, holidayUnconfirmed: true });
  await app.button("Retry").click();
  await page.getByRole("switch").click();
  await app.sweep("stop-timetable");
});
