import { lost, running } from "../packages/mobile/test/rideStatuses";
import { expect, test } from "./harness/app";
import { banner, BUS, report, track, TRAIN, waitUntil } from "./harness/trackedTrip";

test("offline and after a restart, the banner runs to arrival and the whole trip can be read", async ({
  app,
  page,
}) => {
  await app.open();
  await track(app);
  await expect(app.text(/the countdown stays in the app/)).toBeVisible();
  await app.control({ offline: true });
  await page.reload();

  for (const [time, spoken] of [
    ["8:03:01", "Set off in 5 minutes. Leave by 8:12. 都01 at 8:17"],
    ["8:09", "Time to set off. Leave by 8:12. 都01 at 8:17"],
    ["8:12:01", "Leave now. Bus in 4 minutes. 都01 at 8:17"],
    ["8:17", "Departed. 都01 at 8:17. Arrive 8:44"],
    ["8:27", "Oedo Line at 8:31. Board at Roppongi. Arrive 8:44"],
  ]) {
    await waitUntil(app, time);
    await expect(banner(app)).toHaveAccessibleName(spoken);
  }

  await banner(app).click();
  for (const words of ["Aoyama Gakuin", "Nishi-azabu", "Toei Subway", "Tsukijishijo"]) {
    await expect(app.text(words).first()).toBeVisible();
  }

  await waitUntil(app, "8:44");
  await expect(app.text("Tracking has ended")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage["sorosoro.trip"]))
    .toContain('"trip":null');
  await app.button("Done").click();
  await expect(page).toHaveURL("/");
  await expect(banner(app)).toHaveCount(0);
});

test("the rider's position is neither stored nor sent, and the map finds it anew", async ({
  app,
  page,
}) => {
  await app.open();
  await track(app);
  await page.reload();
  await banner(app).click();
  await app.button("Map").click();
  await expect(page).toHaveURL("/map");

  const stored = await page.evaluate(() => localStorage["sorosoro.trip"]);
  expect(stored).toContain("Aoyama Gakuin");
  expect(stored).not.toMatch(/35\.6601|139\.7063|35\.65905|139\.70028/);
  expect(app.api.requests("/trip-status").at(-1)?.postDataJSON()).toEqual({
    rideIds: [BUS.rideId, TRAIN.rideId],
  });
});

test("a late bus has not departed until its live time, and puts the change at risk", async ({
  app,
}) => {
  await app.open();
  await track(app);
  await report(app, [running(BUS, 4)]);
  await waitUntil(app, "8:05");
  await expect(banner(app)).toContainText("Leave by 8:12");
  await expect(banner(app)).toContainText("都01 expected 8:21");
  await expect(banner(app)).toContainText("You may miss your change");

  await app.control({ offline: true });
  await waitUntil(app, "8:19");
  await expect(banner(app)).toContainText("Leave now");
  await expect(app.text("Live times are as of 8:05")).toBeVisible();
});

for (const [status, words] of [
  [lost(BUS), "都01 is cancelled"],
  [lost(TRAIN, "stop_skipped"), "Oedo Line skips your stop"],
] as const) {
  test(`“${words}” shows on the banner, and leads to a new search`, async ({ app, page }) => {
    await app.open();
    await track(app);
    await report(app, [status]);
    await waitUntil(app, "8:02");
    await expect(banner(app)).toContainText(words);

    await banner(app).click();
    await app.button("Find another way").click();
    await expect(page).toHaveURL("/results");
    await expect.poll(() => app.api.requests("/routes")).toHaveLength(2);
  });
}

test("the banner and the trip screen fit and are readable before the bus", async ({
  app,
  page,
}) => {
  await app.open({ controls: { lockScreen: "android", lockScreenAccess: "refused" } });
  await track(app);
  await app.sweep("trip-banner-wait");
  await banner(app).click();
  await app.sweep("trip-wait");
  await page.goBack();
  await report(app, [running(BUS, 4)]);
  await waitUntil(app, "8:09");
  await expect(banner(app)).toContainText("You may miss your change");
  await app.sweep("trip-banner-set-off");
  await waitUntil(app, "8:13");
  await app.sweep("trip-banner-leave-now");
});

test("the banner and the trip screen fit and are readable on the way", async ({ app, page }) => {
  await app.open();
  await track(app);
  await waitUntil(app, "8:26");
  await banner(app).click();
  await app.sweep("trip-under-way");
  await report(app, [lost(TRAIN)]);
  await waitUntil(app, "8:30");
  await expect(app.button("Find another way")).toBeVisible();
  await app.sweep("trip-cancelled");
  await page.goBack();
  await app.sweep("trip-banner-cancelled");
});
