import { jest } from "@jest/globals";
import type { Instant } from "@sorosoro/contract";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { createApiClient } from "@/api/client";
import { AppProviders } from "@/AppProviders";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import type { Services } from "@/services/services";
import { deviceTextSize } from "@/services/text-size/deviceTextSize";
import { DeviceTimePicker } from "@/services/time-picker/DeviceTimePicker";
import { deviceTracking } from "@/services/trip-display/deviceTracking";
import { at, HOME } from "./routeOptions";

interface Options {
  url?: string;
  /** The phone's clock. Timers are fake: move it with `passTime`. */
  now?: Instant;
  /** The server's reply for each path, read at each request. Any other path fails. */
  replies?: Record<string, unknown>;
  services?: Partial<Services>;
}

/** Starts the whole app, with its real routes and whatever is in the device's storage. */
export async function renderApp({ url, now = at("8:00"), replies = {}, services }: Options = {}) {
  jest.useFakeTimers({ now });
  const api = createApiClient("https://sorosoro.test");
  api.defaults.adapter = async (config) => {
    const data = replies[String(config.url)];
    if (data === undefined) throw new Error(`No reply for ${config.url}`);
    return { data, status: 200, statusText: "OK", headers: {}, config };
  };
  const phone: Services = {
    api,
    locator: {
      access: async () => "precise",
      requestAccess: async () => "precise",
      position: async () => ({ lat: HOME.lat, lon: HOME.lon, accuracyM: 10 }),
      openSettings: async () => {},
    },
    network: deviceNetwork,
    textSize: deviceTextSize,
    TimePicker: DeviceTimePicker,
    ...deviceTracking(),
    ...services,
  };
  const app = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={phone}>{children}</AppProviders>,
  });
  await passTime(0);
  return app;
}

/** Runs the timers that fall due in this time, and lets what they start finish. */
export async function passTime(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Leaves the app, lets something happen that it is not told of, and comes back. */
export async function awayFromApp(meanwhile: () => void) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = results.flatMap(({ type, value }, index) =>
    type === "return" && jest.mocked(value.remove).mock.calls.length === 0 ? [calls[index][1]] : [],
  );
  act(() => listeners.forEach((report) => report("background")));
  meanwhile();
  act(() => listeners.forEach((report) => report("active")));
  await passTime(0);
}
