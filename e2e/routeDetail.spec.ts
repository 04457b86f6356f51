import { expect, test } from "./harness/app";
import {
  at,
  byBus,
  byBusAndTrain,
  EVENTFUL,
  iso,
  NEXT_TRAIN,
  openResults,
  openRoute,
  rideDetails,
  rows,
  timeline,
  TIMETABLE,
  withRequiredFieldsOnly,
} from "./harness/journeys";

const TRACK = "Track on Lock Screen";

test("acceptance check 5: train leg", async ({ app, page }) => {
  await openResults(app, { options: [withRequiredFieldsOnly(byBusAndTrain(at("8:17")))] });
  await expect(rows(app)).toContainText("+ train");
  await rows(app).click();

  await expect(timeline(app)).toHaveText(
    [
      "8:12 Current location Walk 400 m · 5 min",
      "8:17 Aoyama Gakuin 都01 for Shimbashi 2 stops · Toei Bus Show the driver",
      "8:26 Roppongi Sta. Walk 160 m · 2 min Wait 3 min",
      "8:31 Roppongi Oedo Line for Ryogoku 5 stops · Toei Subway",
      "8:41 Tsukijishijo Walk 240 m · 3 min",
      "8:44 Tsukiji Outer Market 築地場外市場",
    ],
    { useInnerText: true },
  );
  await app.button("Map").click();
  await expect(page.getByRole("img", { name: "A map of the places" })).toBeVisible();
});

test("the countdown runs to Leave now, and then the next bus is offered", async ({ app, page }) => {
  await openRoute(app, byBus(at("8:17:20"), at("8:40")));
  await expect(app.text("Set off at 8:09 to have 3 min to spare")).toBeVisible();

  await page.clock.pauseAt(at("8:10:38"));
  await expect(page.getByRole("timer")).toHaveText("1min41s");
  await expect(page.getByRole("timer")).toHaveAccessibleName("1 minute left");
  await expect(app.text("Set off now")).toBeVisible();

  await page.clock.resume();
  await app.skip("01:42");
  await expect(page.getByRole("alert")).toHaveText("Leave now");
  await expect(app.button(TRACK)).toBeVisible();

  await app.api.answer("/routes", { coverage: "ok", options: [byBus(at("8:47"), at("9:10"))] });
  await app.skip("05:00");
  await expect(page.getByRole("alert")).toHaveText("This bus has left");
  await expect(app.button(TRACK)).toBeHidden();

  await app.button(/bus 8:47/).click();
  await expect(app.text("Leave by 8:42")).toBeVisible();
  await expect(app.button(TRACK)).toBeVisible();
});

test("a ride has both scripts, its bay and remarks, and its stops on request", async ({ app }) => {
  await app.api.refuse("/rides", 503);
  await openRoute(app, EVENTFUL);
  const bus = timeline(app).nth(1);
  for (const words of [
    "Aoyama Gakuin青山学院前",
    "for Shimbashi新橋駅前",
    "Bay 51",
    "Stop before yours: Nishi-azabu西麻布",
    "Holiday times not confirmed",
    "Signal the driver",
    "Stay aboard",
    "Times at these stops are estimated",
    "学校休業日は運休",
  ]) {
    await expect(bus).toContainText(words);
  }

  await app.button("Stops").first().click();
  await expect(bus).toContainText("Couldn’t load the stops");
  await app.api.answer("/rides", rideDetails(EVENTFUL));
  await app.button("Retry").click();
  await expect(bus.getByRole("group", { name: "8:22, Nishi-azabu" })).toBeVisible();
});

test("live times: a late bus is marked, shows its alert, and leaves at its live time", async ({
  app,
}) => {
  await openResults(app, { options: [EVENTFUL] });
  await expect(rows(app)).toContainText("Live · 3 min late");
  await expect(rows(app)).toHaveAccessibleName(/^Leave by 8:12.*3 minutes late.*Service alert/);
  await rows(app).click();
  await expect(app.text("Expected at 8:20, scheduled for 8:17")).toBeVisible();
  await expect(app.text("Diversion for roadworks")).toBeVisible();

  await app.skip("18:00");
  await expect(app.text("The bus is expected at 8:20, but may catch up.")).toBeVisible();
  await expect(app.text("Live times are as of 8:00")).toBeVisible();
  await app.skip("02:00");
  await expect(app.text("This bus has left")).toBeVisible();
});

test("live times: a bus cancelled while the rider waits gives way to the next", async ({
  app,
  page,
}) => {
  const option = byBus(at("8:17"), at("8:40"));
  await openRoute(app, option);
  await app.api.answer("/routes", { coverage: "ok", options: [byBus(at("8:47"), at("9:10"))] });
  await app.api.answer("/trip-status", {
    serverTime: iso("8:01"),
    rides: [{ rideId: option.legs[1].rideId, status: "cancelled" }],
  });
  await app.skip("01:00");

  await expect(page.getByRole("alert")).toContainText(/cancelled/);
  await expect(app.button(/bus 8:47/)).toBeVisible();
  await expect(page.getByRole("timer")).toBeHidden();
  await expect(app.button(TRACK)).toBeHidden();
  await app.sweep("route-cancelled");
});

test("fares: each ride's, the total when all are known, and never a guess", async ({ app }) => {
  await openResults(app, { options: [EVENTFUL, byBusAndTrain(at("8:30"), { fareYen: 1050 })] });
  await expect(app.button(/bus 8:30/)).not.toContainText("¥");
  await app.button(/bus 8:30/).click();
  await expect(app.text("¥")).toHaveText(["2 stops · ¥1,050 · Toei Bus"]);

  await app.button("Back").click();
  await app.button(/bus 8:17.*¥430/).click();
  await expect(app.text("¥")).toContainText(["Arrive 8:44 · ¥430", "¥210", "¥220"]);
});

for (const [next, words] of [
  [NEXT_TRAIN, "If you miss it: Oedo Line at 8:37, arriving 8:47"],
  [undefined, "If you miss it, no later one leaves from this spot tonight"],
] as const) {
  test(`a change says "${words}"`, async ({ app }) => {
    await app.api.answer("/rides", rideDetails(EVENTFUL, next));
    await openRoute(app, EVENTFUL);
    await expect(timeline(app).nth(3)).toContainText(words);
    await expect(app.text("If you miss it")).toHaveCount(1);
  });
}

test("show the driver: the stop in large Japanese, with its reading", async ({ app, page }) => {
  await openRoute(app, EVENTFUL, { settings: { language: "vi" } });
  await app.button("Đưa tài xế xem").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("ろっぽんぎえきまえ六本木駅前で降ります。");
  await expect(sheet.getByText("六本木駅前")).toHaveCSS("font-size", "44px");
  await expect(sheet).toContainText("Tôi muốn xuống ở Roppongi Sta.");
});

test("a stop's timetable opens at the next bus, and names any bus that is tapped", async ({
  app,
  page,
}) => {
  await app.api.answer("/stop-timetable", TIMETABLE);
  const option = byBus(at("21:47"), at("22:10"));
  await page.setViewportSize({ width: 390, height: 600 });
  await openRoute(app, option, { time: at("21:10") });
  await app.button("Timetable").click();

  await expect(app.button("21:17, 都01, for Shimbashi, Next")).toBeInViewport();
  await expect(app.button("21:47, 都01, for Shimbashi, Yours")).toBeInViewport();
  await expect(app.button(/^6:02/)).not.toBeInViewport();
  await expect(app.button(/^21:30/)).toBeHidden();
  const [request] = app.api.requests("/stop-timetable");
  expect(request.postDataJSON()).toEqual({ rideId: option.legs[1].rideId });

  await page.getByRole("switch", { name: "Only those that stop at Roppongi Sta." }).click();
  await app.button(/^21:30/).click();
  await expect(app.text("for Hiroo")).toBeVisible();
  await expect(app.text("Doesn’t stop at Roppongi Sta.")).toBeVisible();
});

test("the map draws the walk's path and the ride's shape, and zooms to a stop", async ({
  app,
  page,
}) => {
  await app.api.answer("/rides", rideDetails(EVENTFUL));
  await openRoute(app, EVENTFUL);
  await app.button("Map").click();

  const map = page.getByRole("img", { name: "A map of the places" });
  const corners = (lines: SVGPolylineElement[]) => lines.map(({ points }) => points.length);
  await expect.poll(() => map.locator("polyline").evaluateAll(corners)).toEqual([4, 5, 2, 4, 2]);
  await expect(map).toContainText("2 km");
  await expect(app.button("Shibuya Sta., about 470 m")).toBeVisible();

  await app.button(/^Aoyama Gakuin, Board 都01 at 8:17/).click();
  await expect(map).toContainText("100 m");
});
