import { formatInstant, type RideStatus, type RouteOption } from "@sorosoro/contract";
import { type HeldBySystem, lockScreenAt } from "../../dev/phone/lock-screen/heldBySystem";
import { at, byBusAndTrain } from "../../packages/mobile/test/routeOptions";
import { type App, expect } from "./app";

/** Set off 8:09, leave by 8:12, bus 8:17 to 8:26, train 8:31 to 8:41, at the door 8:44. */
const OPTION = byBusAndTrain(at("8:17"));
export const [, BUS, , TRAIN] = OPTION.legs;

export function banner({ page }: App) {
  return page.getByTestId("trip-banner");
}

/** From the home screen to the detail of an option, which the server is made to offer. */
export async function choose(app: App, option: RouteOption = OPTION) {
  await app.api.answer("/routes", { coverage: "ok", options: [option] });
  await app.search();
  await app.button(/^Leave by/).click();
}

export async function track(app: App, option: RouteOption = OPTION) {
  await choose(app, option);
  await app.button("Track on Lock Screen").click();
  await expect(banner(app)).toBeVisible();
}

function phoneTime({ page }: App) {
  return page.evaluate(() => Date.now());
}

/** From now on `/trip-status` says this, on a clock that is `aheadMs` ahead of the phone's. */
export function report(app: App, rides: RideStatus[], aheadMs = 0) {
  return app.api.answer("/trip-status", async () => {
    return { serverTime: formatInstant((await phoneTime(app)) + aheadMs), rides };
  });
}

export async function waitUntil(app: App, time: string) {
  await app.answered();
  await app.page.clock.fastForward(at(time) - (await phoneTime(app)));
}

/** Leaves the app and comes back to it. */
export async function returnToApp({ page }: App) {
  for (const value of ["hidden", "visible"]) {
    await page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  }
}

export function heldBySystem({ page }: App): Promise<HeldBySystem> {
  return page.evaluate(() => JSON.parse(localStorage["sorosoro.devSystem"]).state);
}

/** What a locked phone would show at a time on its own clock, if the app did nothing more. */
export async function lockScreen(app: App, time: string, kind = "display") {
  const seen = lockScreenAt(await heldBySystem(app), at(time));
  return seen.filter((item) => item.kind === kind).map(({ lines }) => lines.join(" | "));
}
