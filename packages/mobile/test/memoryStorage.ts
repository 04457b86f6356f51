import { vi } from "vitest";

export const device = new Map<string, string>();

/** AsyncStorage for tests that run in Node. */
export default {
  getItem: vi.fn(async (key: string) => device.get(key) ?? null),
  setItem: vi.fn(async (key: string, text: string) => void device.set(key, text)),
};
