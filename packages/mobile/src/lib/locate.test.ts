import { afterEach, expect, it, vi } from "vitest";
import type { Locator } from "@/services/location/locator";
import { CURRENT_LOCATION } from "./endpoint";
import { locate } from "./locate";

const point = { lat: 35.65905, lon: 139.70028 };

function phone(differences: Partial<Locator>): Locator {
  return {
    access: async () => "precise",
    requestAccess: async () => "precise",
    position: async () => ({ ...point, accuracyM: 10 }),
    openSettings: async () => {},
    ...differences,
  };
}

afterEach(() => void vi.useRealTimers());

it("asks nothing of the device for a named place", async () => {
  const requestAccess = vi.fn();
  const place = { ...point, id: "s", kind: "stop", name: "渋谷駅前" } as const;
  expect(await locate(place, phone({ requestAccess }))).toEqual({ point, approximate: false });
  expect(requestAccess).not.toHaveBeenCalled();
});

it.each([
  ["precise", 10, false],
  ["precise", null, false],
  ["precise", 900, true],
  ["approximate", null, true],
] as const)("%s access to within %s m is approximate: %s", async (access, accuracyM, expected) => {
  const locator = phone({
    requestAccess: async () => access,
    position: async () => ({ ...point, accuracyM }),
  });
  expect(await locate(CURRENT_LOCATION, locator)).toEqual({ point, approximate: expected });
});

it.each<[string, Partial<Locator>]>([
  ["denied", { requestAccess: async () => "denied" }],
  ["off", { requestAccess: async () => "off" }],
  ["noFix", { position: () => Promise.reject(new Error("no satellites")) }],
  ["noFix", { position: () => new Promise(() => {}) }],
])("names the problem within 12 s: %s", async (problem, differences) => {
  vi.useFakeTimers();
  const outcome = locate(CURRENT_LOCATION, phone(differences)).catch((error) => error);
  await vi.advanceTimersByTimeAsync(12_000);
  expect(await outcome).toMatchObject({ problem });
});

it("waits for the vague fix that iOS gives just after 10 s", async () => {
  vi.useFakeTimers();
  const position: Locator["position"] = () =>
    new Promise((resolve) => setTimeout(resolve, 10_100, { ...point, accuracyM: 165 }));
  const outcome = locate(CURRENT_LOCATION, phone({ position }));
  await vi.advanceTimersByTimeAsync(10_100);
  expect(await outcome).toEqual({ point, approximate: true });
});
