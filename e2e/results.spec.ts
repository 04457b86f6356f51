import { formatInstant, MINUTE_MS } from "@sorosoro/contract";
import { expect, NOW, test } from "./harness/app";
import {
  at,
  byBus,
  byBusAndTrain,
  EVENTFUL,
  iso,
  listedBuses,
  MARKET,
  openResults,
  rows,
  searches,
  THREE_BUSES,
  timeline,
  withRequiredFieldsOnly,
} from "./harness/journeys";
import { layoutFaults } from "./harness/layoutFaults";
import { LARGEST_TEXT } from "./harness/sweep";

const TIGHT_SWITCH = { name: "Show tight connections" };

test("acceptance check 2: margin filtering", async ({ app, page }) => {
  await app.api.answer("/routes", {
    coverage: "ok",
    options: THREE_BUSES.map(withRequiredFieldsOnly),
  });
  await app.open({ settings: { marginMin: 3, walkSpeedMpm: 80 }, saved: { Market: MARKET } });
  await page.clock.setFixedTime(NOW);
  await app.button(/Market/).click();

  await listedBuses(app).toEqual(["8:09", "8:20"]);
  await page.getByRole("switch", TIGHT_SWITCH).click();
  await listedBuses(app).toEqual(["8:06", "8:09", "8:20"]);
  await expect(app.button(/bus 8:06/)).toContainText("Tight · 1 min");
  await expect(app.text(/^Tight/)).toHaveCount(1);
});

test("acceptance check 3: arrival order", async ({ app }) => {
  await openResults(app, {
    options: [byBus(at("8:10"), at("8:40")), byBus(at("8:15"), at("8:35"))],
  });
  await listedBuses(app).toEqual(["8:15", "8:10"]);
});

test("acceptance check 6: search spinner", async ({ app, page }) => {
  await app.api.stall("/routes");
  await app.open();
  await app.search();
  await expect(page.getByRole("progressbar", { name: "Searching routes…" })).toBeVisible();
  await expect.poll(() => searches(app)).toHaveLength(1);

  await page.clock.fastForward(15_000);
  await expect(app.text("Searching routes…")).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.text("Search failed")).toBeVisible({ timeout: 4000 });
  await expect.poll(() => app.api.requests("/routes")[0].failure()).not.toBeNull();

  await app.api.answer("/routes", { coverage: "ok", options: [THREE_BUSES[2]] });
  await app.button("Retry").click();
  await listedBuses(app).toEqual(["8:20"]);
});

test("acceptance check 9: Vietnamese language", async ({ app, page }) => {
  const options = [THREE_BUSES[0], EVENTFUL];
  await openResults(app, { options }, { settings: { language: "vi", showTight: true } });
  await expect(app.button(/^Đi muộn nhất lúc 8:12, đi bộ 5 phút đến trạm/)).toContainText("+ tàu");
  await expect(page.getByRole("switch", { name: "Hiện các chuyến sát giờ" })).toBeVisible();

  const words = async () => {
    const said = await page.getByRole("main").evaluate((main: HTMLElement) => {
      const labels = [...main.querySelectorAll("[aria-label]")].map((part) => part.ariaLabel);
      return [main.innerText, ...labels].join(" ");
    });
    return new Set(said.match(/\p{Script=Latin}+/gu));
  };
  const vietnamese = await words();
  await page.evaluate(() => window.sorosoro.setLanguage("en"));
  await expect(app.button(/^Leave by/)).toHaveCount(2);
  const inBoth = [...(await words())].filter((word) => vietnamese.has(word));
  expect(inBoth.sort().join(" ")).toBe(
    "Aoyama Bus Gakuin Market Outer Shimbashi Subway Toei Tsukiji",
  );
});

test("acceptance check 10: largest text", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openResults(
    app,
    { options: [byBus(at("8:17"), at("8:40"))] },
    { controls: { textScale: LARGEST_TEXT } },
  );
  await expect(rows(app)).toHaveAccessibleName(
    "Leave by 8:12, walk 5 minutes to stop, bus 8:17, arrive 8:40. 都01, for Shimbashi, from Aoyama Gakuin. Set off at 8:09",
  );
  await expect(app.text("for Shimbashi")).toHaveCSS("font-size", "53.565px");
  await expect(rows(app)).toContainText("5 min walk to Aoyama Gakuin");
  await expect(app.text(/^8:12$/)).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(layoutFaults)).toEqual([]);

  await app.button("Search options").click();
  await expect(page.getByRole("heading")).toBeInViewport();
  await expect(page.getByRole("switch", TIGHT_SWITCH)).toBeVisible();
  await page.getByRole("radio", { name: "Last bus" }).click();
  await expect(app.text(/^8:12$/)).toBeInViewport({ ratio: 1 });

  await rows(app).click();
  await expect(page.getByRole("timer")).toBeInViewport({ ratio: 1 });
  await page.mouse.wheel(0, 500);
  await expect(app.button("Track on Lock Screen")).toBeInViewport();
  await expect(timeline(app)).toContainText(["8:12", "8:17", "8:38", "8:40"]);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});

test("a search sends the rider's pace and two bare points, located afresh each time", async ({
  app,
}) => {
  await openResults(
    app,
    { options: THREE_BUSES },
    {
      settings: { walkSpeedMpm: 60, marginMin: 5 },
      controls: { position: { lat: 35.660123456, lon: 139.706387654 } },
    },
  );
  await listedBuses(app).toEqual(["8:20"]);
  expect(searches(app)).toEqual([
    {
      origin: { lat: 35.66012, lon: 139.70639 },
      destination: { lat: 35.66549, lon: 139.76871 },
      walkSpeedMpm: 60,
      marginMin: 5,
      language: "en",
    },
  ]);

  await app.control({ position: { lat: 35.67, lon: 139.71 } });
  await app.button("Refresh").click();
  await expect.poll(() => searches(app)[1]?.origin).toEqual({ lat: 35.67, lon: 139.71 });

  await app.control({ position: { lat: 35.68, lon: 139.72 } });
  await app.button("Back").click();
  await app.button("Search").click();
  await expect.poll(() => searches(app)[2]?.origin).toEqual({ lat: 35.68, lon: 139.72 });
});

test("slack runs down with no request, until the list is five minutes old", async ({
  app,
  page,
}) => {
  await openResults(app, { options: THREE_BUSES });
  await listedBuses(app).toEqual(["8:09", "8:20"]);

  await app.skip("01:30");
  await listedBuses(app).toEqual(["8:20"]);
  await expect(page.getByRole("switch", { name: "Show tight connections (1)" })).toBeVisible();
  expect(searches(app)).toHaveLength(1);

  await app.api.answer("/routes", { coverage: "ok", options: [byBus(at("8:35"), at("8:59"))] });
  await app.skip("03:31");
  await listedBuses(app).toEqual(["8:35"]);
  expect(searches(app)).toHaveLength(2);
});

test("on return to the app, slack is right at once and an old list is renewed", async ({
  app,
  page,
}) => {
  async function returnAt(time: string) {
    await page.clock.setSystemTime(at(time));
    await page.evaluate(() =>
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
    );
  }
  await openResults(app, { options: THREE_BUSES });
  await listedBuses(app).toEqual(["8:09", "8:20"]);

  await returnAt("8:03");
  await listedBuses(app).toEqual(["8:20"]);
  expect(searches(app)).toHaveLength(1);

  await returnAt("8:07");
  await expect.poll(() => searches(app)).toHaveLength(2);
});

test("slack counts from the server's clock, not the phone's", async ({ app }) => {
  await openResults(app, { options: THREE_BUSES, serverTime: iso("8:05") });
  await listedBuses(app).toEqual(["8:20"]);
  await expect(app.text("From current location · 8:05")).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("no row moves under a finger", async ({ app, page, context }) => {
    await openResults(app, { options: THREE_BUSES });
    await listedBuses(app).toEqual(["8:09", "8:20"]);
    const touchPoints = [(await app.text("Set off 8:12").boundingBox())!].map(({ x, y }) => ({
      x,
      y,
    }));
    const screen = await context.newCDPSession(page);

    await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
    await app.skip("05:01");
    await expect.poll(() => searches(app)).toHaveLength(2);
    await listedBuses(app).toEqual(["8:09", "8:20"]);

    await screen.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
    await listedBuses(app).toEqual(["8:20"]);
  });
});

test("a refused search is not retried until the rider asks", async ({ app, page }) => {
  await app.api.refuse("/routes", 400);
  await openResults(app);
  await expect(page.getByRole("alert")).toContainText("Search failed");
  await app.skip("11:00");
  expect(searches(app)).toHaveLength(1);

  await app.button("Retry").click();
  await expect.poll(() => searches(app)).toHaveLength(2);
});

test("leaving the screen cancels its request", async ({ app }) => {
  await app.api.stall("/routes");
  await openResults(app);
  await expect.poll(() => searches(app)).toHaveLength(1);
  await app.button("Back").click();
  await expect.poll(() => app.api.requests("/routes")[0].failure()).not.toBeNull();
});

test("offline, it says so, searches once it can, and keeps the list it has", async ({ app }) => {
  await openResults(app, { options: [THREE_BUSES[2]] }, { controls: { offline: true } });
  await expect(app.text("No connection – check your network")).toBeVisible();

  await app.control({ offline: false });
  await listedBuses(app).toEqual(["8:20"]);

  await app.control({ offline: true });
  await app.button("Refresh").click();
  await expect(app.text("check your network. These are the results from 8:00.")).toBeVisible();
  await listedBuses(app).toEqual(["8:20"]);
});

test("when every option is tight or gone, there is a way on", async ({ app }) => {
  await openResults(app, { options: [THREE_BUSES[1]] }, { settings: { marginMin: 10 } });
  await expect(app.text("1 tight connection is hidden")).toBeVisible();
  await app.button("See later buses").click();
  await expect.poll(() => searches(app)[1]?.departAt).toBe(iso("8:05"));

  await app.skip("04:10");
  await expect(rows(app)).toContainText("Too late");
  await app.api.answer("/routes", { coverage: "ok", options: [THREE_BUSES[2]] });
  await app.button("Search from now").click();
  await listedBuses(app).toEqual(["8:20"]);

  const lastBus = { ...byBus(at("8:15"), at("8:39")), isLast: true };
  await app.api.answer("/routes", { coverage: "ok", options: [lastBus] });
  await app.button("Refresh").click();
  await expect(app.text("You can still catch the last bus tonight")).toBeVisible();
  await expect(app.button("See later buses")).toBeHidden();
});

test("a row tells of a change, a long wait and an estimated walk; walking is offered", async ({
  app,
}) => {
  const option = byBusAndTrain(at("8:17"), {}, { depart: iso("8:48") });
  option.legs[0].alongStreets = false;
  const walk = { distanceM: 1400, minutes: 18, alongStreets: true };
  await openResults(app, { options: [option], walk });

  await expect(rows(app)).toContainText(/about 5\smin to Aoyama Gakuin.*1 change20\smin wait/);
  await expect(app.text("Walking all the way takes 18 min (1,400 m).")).toBeVisible();
  await expect(app.text("Scheduled times Toei Bus, Toei Subway")).toBeVisible();
  await rows(app).click();
  await expect(timeline(app).first()).toContainText("Walk about 400 m · 5 min");
  await expect(timeline(app).nth(2)).toContainText("Walk 160 m · 2 min");

  option.walkToStopMin = option.legs[0].distanceM = 0;
  await app.api.answer("/routes", { coverage: "ok", options: [option] });
  await app.button("Back").click();
  await app.button("See later buses").click();
  await expect(rows(app)).toContainText("From Aoyama Gakuin");
  expect(searches(app)[1].departAt).toBe(iso("8:13"));
});

test.describe("on a phone set to another zone", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("times are Japan's, and those past its midnight say tomorrow", async ({ app }) => {
    const options = [byBus(at("23:58"), at("0:24", "2026-12-04"))];
    await openResults(app, { options }, { time: at("23:40") });
    await expect(rows(app)).toHaveAccessibleName(/bus 23:58, arrive 0:24 tomorrow/);
    await expect(app.text("Times are in Japan time")).toBeVisible();

    await rows(app).click();
    await expect(app.text("Arrive 0:24 tomorrow")).toBeVisible();
    await expect(app.text("Times are in Japan time")).toBeVisible();
  });
});

test("of a hundred rows, the first stays in view and only those near it are drawn", async ({
  app,
  page,
}) => {
  const departures = Array.from({ length: 100 }, (_, index) => at("8:07") + index * MINUTE_MS);
  await openResults(app, {
    options: departures.map((depart) => byBus(depart, depart + 20 * MINUTE_MS)),
    serverTime: formatInstant(NOW),
  });
  await page.getByRole("switch", TIGHT_SWITCH).click();
  await expect(app.button(/bus 8:07/)).toBeInViewport({ ratio: 1 });
  await page.getByRole("radio", { name: "Last bus" }).click();
  await expect(app.button(/bus 9:46/)).toBeInViewport({ ratio: 1 });

  await app.button(/bus 9:46/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.button(/bus 8:10/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await rows(app).count()).toBeLessThan(25);
});
