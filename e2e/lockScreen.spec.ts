import { lost, running } from "../packages/mobile/test/rideStatuses";
import { at, byBus, iso } from "../packages/mobile/test/routeOptions";
import { expect, test } from "./harness/app";
import {
  banner,
  BUS,
  choose,
  heldBySystem,
  lockScreen,
  report,
  returnToApp,
  track,
  waitUntil,
} from "./harness/trackedTrip";

const IN_TWO_MINUTES = { ...byBus(at("8:02"), at("8:20")), walkToStopMin: 1, leaveBy: iso("8:01") };

/** What each system shows by itself, at 8:00:30, 8:01:30 and 8:02:30. */
const UNATTENDED = {
  ios: [
    /Leave by 8:01 \(0:30\) \| Bus scheduled 8:02 \(1:30\) \| Wait$/,
    /Leave by 8:01 \(0:00\) \| Bus scheduled 8:02 \(0:30\) \| Leave now$/,
    /Leave by 8:01 \(0:00\) \| Bus scheduled 8:02 \(0:00\) \| Departed$/,
  ],
  android: [/^Bus leaves in 1:30/, /^Bus leaves in 0:30/, /^Bus leaves in −0:30/],
};

for (const system of ["ios", "android"] as const) {
  test.describe(`as ${system}`, () => {
    const controls = { lockScreen: system };

    test("acceptance check 7: Lock Screen lifecycle", async ({ app }) => {
      await app.open({ controls, settings: { showTight: true } });
      await track(app, IN_TWO_MINUTES);
      await expect(banner(app)).toContainText("Time to set off");

      await waitUntil(app, "8:01");
      await expect(banner(app)).toContainText("Leave now");
      await waitUntil(app, "8:02");
      await expect(banner(app)).toContainText("Departed");
      await expect
        .poll(() => lockScreen(app, "8:02:59"))
        .toEqual([expect.stringMatching("Departed")]);

      await waitUntil(app, "8:03");
      await expect(banner(app)).toContainText("Get off at");
      await expect
        .poll(() => heldBySystem(app))
        .toEqual({ activities: [], notifications: [], calls: ["end", "start", "update", "end"] });
    });

    test("acceptance check 7, with no JavaScript running after start", async ({ app, page }) => {
      await app.open({ controls, settings: { showTight: true } });
      await track(app, IN_TWO_MINUTES);
      await page.route("/killed", (route) => route.fulfill({ contentType: "text/html", body: "" }));
      await page.goto("/killed");

      expect((await heldBySystem(app)).calls).toEqual(["end", "start"]);
      for (const [index, time] of ["8:00:30", "8:01:30", "8:02:30"].entries()) {
        const seen = await lockScreen(app, time);
        expect(seen).toEqual([expect.stringMatching(UNATTENDED[system][index])]);
        for (const words of ["都01", "Aoyama Gakuin", "Set off 7:58", "Leave by 8:01", "8:02"]) {
          expect(seen[0]).toContain(words);
        }
      }
      expect(await lockScreen(app, "8:03:01")).toEqual([]);
    });

    test("a double tap and a second trip leave one display and one alert, which a stop after a restart removes", async ({
      app,
      page,
    }) => {
      await app.open({ controls });
      await choose(app);
      await app.button("Track on Lock Screen").evaluate((button: HTMLElement) => {
        button.click();
        button.click();
      });
      await expect.poll(() => lockScreen(app, "8:09", "alert")).toHaveLength(1);
      expect(await lockScreen(app, "8:08:59", "alert")).toEqual([]);
      expect(await lockScreen(app, "8:09")).toHaveLength(1);

      await page.reload();
      await choose(app, byBus(at("8:30"), at("8:50")));
      await expect(app.text("This replaces the trip you’re tracking now.")).toBeVisible();
      await app.button("Track on Lock Screen").click();
      await expect
        .poll(() => lockScreen(app, "8:22", "alert"))
        .toEqual([expect.stringMatching("Set off at 8:22")]);
      expect(await lockScreen(app, "8:09")).toEqual([expect.stringMatching("Leave by 8:25")]);

      await page.reload();
      await banner(app).click();
      await app.button("Stop tracking").click();
      await expect(page).toHaveURL("/");
      await expect(banner(app)).toHaveCount(0);
      await expect
        .poll(() => heldBySystem(app))
        .toMatchObject({ activities: [], notifications: [] });
    });

    test("a refused display is said, the banner counts on, and allowing it brings it up", async ({
      app,
    }) => {
      await app.open({ controls: { ...controls, lockScreenAccess: "refused" } });
      await track(app);
      await expect(app.text(/block the Lock Screen countdown and the set-off alert/)).toBeVisible();
      await waitUntil(app, "8:03:01");
      await expect(banner(app)).toContainText("Set off in 5 min");

      await app.text(/^Settings$/).click();
      await returnToApp(app);
      await expect(app.text(/Lock Screen|set-off alert/)).toHaveCount(0);
      expect(await lockScreen(app, "8:09")).toHaveLength(1);
    });
  });
}

test("iOS shows a bus over four hours off once the app is opened within range", async ({ app }) => {
  await app.open({ controls: { lockScreen: "ios" } });
  await track(app, byBus(at("13:00"), at("13:20")));
  await expect(app.text(/Open Sorosoro after 9:01/)).toBeVisible();
  expect(await lockScreen(app, "8:30")).toEqual([]);
  expect(await lockScreen(app, "12:52", "alert")).toHaveLength(1);
  await app.sweep("trip-banner-too-early");

  await waitUntil(app, "9:01");
  await returnToApp(app);
  await expect.poll(() => lockScreen(app, "13:00:59")).toHaveLength(1);
});

test("an alert that Android may hold back is flagged, holds true, and can be turned off", async ({
  app,
  page,
}) => {
  await app.open({ controls: { lockScreen: "android", lockScreenAccess: "inexactAlarms" } });
  await track(app);
  await expect(app.text(/alert may come late/)).toBeVisible();
  expect(await lockScreen(app, "8:13", "alert")).toEqual([]);
  expect(await lockScreen(app, "8:16", "alert")).toEqual([
    "Set off at 8:09 | Leave by 8:12 at the latest. 都01 is scheduled to leave Aoyama Gakuin at 8:17.",
  ]);
  await app.sweep("trip-banner-late-alert");

  await page.goto("/settings");
  await page.getByRole("switch", { name: "Set-off alert" }).click();
  await expect.poll(() => lockScreen(app, "8:16", "alert")).toEqual([]);
  expect(await lockScreen(app, "8:16")).toHaveLength(1);
});

test("on a phone that is five minutes slow, the banner, timers and alert are on time", async ({
  app,
}) => {
  await report(app, [], 5 * 60_000);
  await app.open({ controls: { lockScreen: "ios" }, time: at("7:55") });
  await track(app);
  expect(await lockScreen(app, "8:03:50", "alert")).toEqual([]);
  await expect
    .poll(() => lockScreen(app, "8:04:10", "alert"))
    .toEqual([expect.stringMatching("8:09")]);
  expect(await lockScreen(app, "8:07:10")).toEqual([expect.stringMatching(/8:12 .*Leave now$/)]);
  expect(await lockScreen(app, "8:13:10")).toEqual([]);
  await waitUntil(app, "8:07:10");
  await expect(banner(app)).toContainText("Leave now");
});

test("the display follows a delay, and a cancellation takes its countdown and alert", async ({
  app,
}) => {
  await app.open({ controls: { lockScreen: "ios" } });
  await track(app);
  await report(app, [running(BUS, 1)]);
  await waitUntil(app, "8:02");
  await expect
    .poll(() => lockScreen(app, "8:18:30"))
    .toEqual([expect.stringMatching("Bus expected 8:18")]);

  await report(app, [lost(BUS)]);
  await waitUntil(app, "8:04");
  await expect
    .poll(() => lockScreen(app, "8:10"))
    .toEqual(["都01 Aoyama Gakuin | 都01 is cancelled"]);
  expect(await lockScreen(app, "8:10", "alert")).toEqual([]);
});
