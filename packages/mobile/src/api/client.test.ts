import { onlineManager } from "@tanstack/react-query";
import type { AxiosAdapter } from "axios";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { z } from "zod";
import { now } from "@/store/clockStore";
import { callApi, createApiClient, isOffline } from "./client";

const answering =
  (data: unknown): AxiosAdapter =>
  async (config) => ({ data, status: 200, statusText: "OK", headers: {}, config });

const stalling: AxiosAdapter = ({ signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener?.("abort", reject));

/** Resolves to the reply or the error. */
function call(adapter: AxiosAdapter, signal?: AbortSignal) {
  const request = { method: "post", url: "/routes", data: { lat: 35.12345 }, adapter, signal };
  const reply = z.object({ coverage: z.string() });
  return callApi(createApiClient("https://sorosoro.test"), request, reply).catch((error) => error);
}

beforeEach(() => void vi.useFakeTimers({ now: Date.parse("2026-12-03T07:55:00+09:00") }));
afterEach(() => {
  vi.useRealTimers();
  onlineManager.setOnline(true);
});

it("gives up on a stalled connection at 20 s", async () => {
  const settled = vi.fn();
  void call(stalling).then(settled);
  await vi.advanceTimersByTimeAsync(19_999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(expect.any(Error));
});

it("ends the request when its caller has left", async () => {
  const caller = new AbortController();
  const outcome = call(stalling, caller.signal);
  caller.abort();
  expect(await outcome).toBeInstanceOf(Error);
  expect(vi.getTimerCount()).toBe(0);
});

it("sends nothing while offline, and says why", async () => {
  const adapter = vi.fn(stalling);
  onlineManager.setOnline(false);
  expect(isOffline(await call(adapter))).toBe(true);
  expect(adapter).not.toHaveBeenCalled();
});

it("fails on a Wi-Fi sign-in page in place of a reply", async () => {
  const error = await call(answering("<html>Sign in</html>"));
  expect(error).toBeInstanceOf(Error);
  expect(isOffline(error)).toBe(false);
});

it("keeps the request out of its errors", async () => {
  const error = await call((config) => Promise.reject(new Error(config.data)));
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain("35.12345");
});

it("sets the clock by a reply's serverTime", async () => {
  await call(answering({ coverage: "ok", serverTime: "2026-12-03T08:00:00+09:00" }));
  expect(now()).toBe(Date.parse("2026-12-03T08:00:00.500+09:00"));
});
