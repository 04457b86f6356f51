import { beforeEach, expect, it, vi } from "vitest";
import { z } from "zod";
import storage, { device } from "../../test/memoryStorage";
import { soundRecords, storedState, useFailedSaves } from "./storedState";

vi.mock("@react-native-async-storage/async-storage", () => import("../../test/memoryStorage"));

const KEY = "sorosoro.stops";
const stored = (names: unknown[], version = 1) => JSON.stringify({ version, state: { names } });

function stopsStore() {
  const schema = z.object({ names: soundRecords(z.string()) });
  return storedState({ name: "stops", version: 1, schema, initial: { names: [] } });
}

async function openStops() {
  const store = stopsStore();
  await store.load();
  return store;
}

beforeEach(() => {
  device.clear();
  useFailedSaves.setState({}, true);
});

it("writes each change with its version, and reads it after a restart", async () => {
  (await openStops()).setState({ names: ["渋谷"] });
  expect(device.get(KEY)).toBe(stored(["渋谷"]));
  expect((await openStops()).getState()).toEqual({ names: ["渋谷"] });
});

it("writes nothing before loading has finished", async () => {
  device.set(KEY, stored(["渋谷"]));
  const store = stopsStore();
  store.setState({ names: ["before"] });
  const loading = store.load();
  store.setState({ names: ["during"] });
  await loading;
  expect(device.get(KEY)).toBe(stored(["渋谷"]));
});

it("keeps the sound records beside a damaged one", async () => {
  device.set(KEY, stored(["渋谷", { broken: true }, null, "新橋"]));
  expect((await openStops()).getState().names).toEqual(["渋谷", "新橋"]);
});

it.each(['{"version":1,"sta', "null", '{"version":1,"state":7}'])(
  "starts afresh from %s",
  async (text) => {
    device.set(KEY, text);
    const store = await openStops();
    expect(store.getState().names).toEqual([]);
    store.setState({ names: ["新橋"] });
    expect(device.get(KEY)).toBe(stored(["新橋"]));
  },
);

it("never overwrites what a later release wrote", async () => {
  device.set(KEY, stored([{ ja: "渋谷" }], 2));
  (await openStops()).setState({ names: ["新橋"] });
  expect(device.get(KEY)).toBe(stored([{ ja: "渋谷" }], 2));
  expect(useFailedSaves.getState().stops).toBeDefined();
});

it("never overwrites what it could not read", async () => {
  device.set(KEY, stored(["渋谷"]));
  storage.getItem.mockRejectedValueOnce(new Error("locked"));
  (await openStops()).setState({ names: ["新橋"] });
  expect(device.get(KEY)).toBe(stored(["渋谷"]));
});

it("keeps a change that could not be written, until a retry succeeds", async () => {
  const store = await openStops();
  storage.setItem.mockRejectedValueOnce(new Error("full"));
  store.setState({ names: ["新橋"] });

  const retry = await vi.waitUntil(() => useFailedSaves.getState().stops);
  await retry();

  expect(device.get(KEY)).toBe(stored(["新橋"]));
  expect(useFailedSaves.getState().stops).toBeUndefined();
});
