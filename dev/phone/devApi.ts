import { type AxiosInstance, getAdapter } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createApiClient } from "@/api/client";
import { cannedOption } from "./cannedRoutes";
import { useControls } from "./controls";

const SLOW_REPLY_MS = 25_000;

/** `npm run dev` serves the API from the host that served the app; the browser tests, at /api. */
function apiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (!port) return "/api";
  const host = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  return `http://${host?.replace(/:\d+$/, "")}:${port}`;
}

function stall(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, SLOW_REPLY_MS);
    signal.addEventListener("abort", reject);
  });
}

/** The dev server on the dev clock, misbehaving as the controls say. */
export function createDevApi(): AxiosInstance {
  const api = createApiClient(apiUrl());
  const send = getAdapter(api.defaults.adapter);

  api.defaults.adapter = async (config) => {
    const { clockShiftMs, server } = useControls.getState();
    const now = Date.now() + clockShiftMs;
    if (clockShiftMs !== 0) config.headers.set("X-Dev-Now", String(now));

    if (server === "failing") throw new Error("The dev controls fail every request.");
    if (server === "real" || config.url !== "/routes") return send(config);
    if (server === "slow") return stall(config.signal as AbortSignal).then(() => send(config));

    const options = [7, 10, 20].map((busInMin) => cannedOption(now, { busInMin, train: true }));
    const data = server === "train" ? { coverage: "ok", options } : { coverage: "none" };
    return { data, status: 200, statusText: "OK", headers: {}, config };
  };

  return api;
}
