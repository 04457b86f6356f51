import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking, Platform } from "react-native";
import { notifyKit, systemSettings, tripActivity } from "../../../../test/nativeModules";
import { awayFromApp, passTime, renderApp } from "../../../../test/renderApp";
import { running } from "../../../../test/rideStatuses";
import { at, byBus, HOME, iso, MARKET } from "../../../../test/routeOptions";
import { OPTION, TRAIN } from "../../../../test/trips";
import { newTrip } from "../lib/trackedTrip";
import { endTrip, trackTrip } from "../store/tripStore";

const ENDS = { origin: HOME, destination: MARKET };
const isIos = Platform.OS === "ios";
const show = (isIos ? tripActivity.show : notifyKit.displayNotification) as jest.Mock;
const remove = isIos ? tripActivity.remove : notifyKit.cancelAllNotificationsWithIds;

function lastCall({ mock }: { mock: { invocationCallOrder: number[] } }) {
  return mock.invocationCallOrder.at(-1) ?? 0;
}

beforeEach(async () => {
  const state = { trip: newTrip({ option: OPTION, ...ENDS }, 80, at("8:00")) };
  await AsyncStorage.setItem("sorosoro.trip", JSON.stringify({ version: 1, state }));
});

test("a tap on a notification starts the app at its trip, which can be stopped there", async () => {
  notifyKit.getInitialNotification.mockResolvedValueOnce({ notification: { id: "set-off" } });
  const app = await renderApp();
  expect(app.getPathname()).toBe("/trip");
  expect(show).toHaveBeenCalledTimes(1);
  expect(notifyKit.createTriggerNotification).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByRole("button", { name: "Stop tracking" }));
  await passTime(0);
  expect(app.getPathname()).toBe("/");
  expect(lastCall(remove)).toBeGreaterThan(lastCall(notifyKit.createTriggerNotification));
});

test("a link to a trip that is over leads home, and the trip is deleted", async () => {
  const app = await renderApp({ url: "/trip", now: at("9:00") });
  expect(app.getPathname()).toBe("/");
  expect(show).not.toHaveBeenCalled();
  expect(await AsyncStorage.getItem("sorosoro.trip")).toContain('"trip":null');
});

test("a trip whose train fell behind while the app slept outlives its planned arrival", async () => {
  const status = { serverTime: iso("8:45"), rides: [running(TRAIN, 10)] };
  await renderApp({ now: at("8:45"), replies: { "/trip-status": status } });
  expect(screen.getByText("Get off at Tsukijishijo")).toBeTruthy();
});

test("a trip outlives a phone's clock that was put forward", async () => {
  const status = { serverTime: iso("8:00:30"), rides: [] };
  await renderApp({ now: at("10:00"), replies: { "/trip-status": status } });
  expect(screen.getByText("Set off in 8 min")).toBeTruthy();
});

test("offline, a clock put back and a new zone change the Lock Screen and not the countdown", async () => {
  await renderApp({ now: at("8:00:30") });
  await awayFromApp(() => {
    jest.setSystemTime(at("7:50:30"));
    systemSettings.timeZone = "Asia/Ho_Chi_Minh";
  });
  expect(screen.getByText("Set off in 8 min")).toBeTruthy();
  expect(notifyKit.createTriggerNotification.mock.lastCall).toMatchObject([
    { title: "Set off at 8:09 JST" },
    { timestamp: at("7:59") },
  ]);
});

test("a trip stopped while the system is still showing it leaves nothing behind", async () => {
  let finish = (_id: string) => {};
  show.mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
  await renderApp();
  act(() => trackTrip({ option: byBus(at("8:30"), at("8:50")), ...ENDS }));
  act(endTrip);
  finish("slow");
  await passTime(0);
  expect(show).toHaveBeenCalledTimes(1);
  expect(lastCall(remove)).toBeGreaterThan(lastCall(notifyKit.createTriggerNotification));
});

test("“Leave now” is announced once, and the ticking is not", async () => {
  await renderApp({ now: at("8:11:58") });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await passTime(2000);
  await passTime(2000);
  expect(announce.mock.calls).toEqual([["Leave now"]]);
  expect(show).toHaveBeenCalledTimes(1);
});

test("a refusal is said, with a way to the system's settings", async () => {
  Object.assign(systemSettings, { liveActivities: false, channelBlocked: true });
  await renderApp({ now: at("8:10") });
  expect(screen.getByText(/block the Lock Screen countdown/)).toBeTruthy();
  fireEvent.press(screen.getByText("Settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a failure is said, and costs neither the banner nor the alert", async () => {
  show.mockImplementationOnce(() => Promise.reject(new Error("Too many activities")));
  await renderApp();
  expect(screen.getByText(/couldn’t be put on the Lock Screen/)).toBeTruthy();
  expect(screen.getByText("Set off in 9 min")).toBeTruthy();
  expect(notifyKit.createTriggerNotification).toHaveBeenCalledTimes(1);
});
