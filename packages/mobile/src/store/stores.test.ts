import type { Place } from "@sorosoro/contract";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import { device } from "../../test/memoryStorage";
import { clockStore, correctClock } from "./clockStore";
import { rememberSearch, useHistory } from "./historyStore";
import { deleteSavedPlace, putSavedPlaceAt, savePlace, useSavedPlaces } from "./savedPlacesStore";
import { setEndpoint, useSearch } from "./searchStore";
import { useSettings } from "./settingsStore";

vi.mock("@react-native-async-storage/async-storage", () => import("../../test/memoryStorage"));

const place = (id: string): Place => ({ id, kind: "station", name: id, lat: 35, lon: 139 });
const restart = () =>
  Promise.all([clockStore, useHistory, useSavedPlaces, useSettings].map((store) => store.load()));

beforeEach(async () => {
  device.clear();
  await restart();
});

describe("history", () => {
  const destinations = () => useHistory.getState().searches.map((search) => search.destination.id);
  const searchFor = (ids: string) =>
    ids.split("").forEach((id) => rememberSearch(CURRENT_LOCATION, place(id)));

  it("keeps the ten newest searches", async () => {
    searchFor("abcdefghijkl");
    await restart();
    expect(destinations().join("")).toBe("lkjihgfedc");
  });

  it("moves a repeated search to the top, and tells origins apart", () => {
    searchFor("aba");
    rememberSearch(place("z"), place("b"));
    expect(destinations()).toEqual(["b", "a", "b"]);
  });
});

describe("saved places", () => {
  const list = () => useSavedPlaces.getState().places.map(({ order, label }) => order + label);

  beforeEach(() => ["a", "b", "c"].forEach((id) => savePlace(place(id), id)));

  it("renames a place that is saved again", async () => {
    savePlace(place("b"), "Work");
    await restart();
    expect(list()).toEqual(["0a", "1Work", "2c"]);
  });

  it("numbers the places through a move, a deletion and its undoing", () => {
    const [first] = useSavedPlaces.getState().places;
    putSavedPlaceAt(first, 1);
    expect(list()).toEqual(["0b", "1a", "2c"]);
    deleteSavedPlace("a");
    expect(list()).toEqual(["0b", "1c"]);
    putSavedPlaceAt(first, 1);
    expect(list()).toEqual(["0b", "1a", "2c"]);
  });
});

it("one damaged setting falls back alone", async () => {
  const state = { walkSpeedMpm: 60, marginMin: 0, language: "vi", showTight: "yes" };
  device.set("sorosoro.settings", JSON.stringify({ version: 1, state }));
  await restart();
  expect(useSettings.getState()).toEqual({ ...state, marginMin: 3, showTight: false });
});

it("choosing the other end's place swaps the two", () => {
  useSearch.setState({ origin: place("a"), destination: place("b") });
  setEndpoint("destination", place("a"));
  expect(useSearch.getState()).toEqual({ origin: place("b"), destination: place("a") });
});

describe("the clock", () => {
  const offset = () => clockStore.getState().offsetMs;

  it("is left alone by a slow reply", () => {
    correctClock(100_000, 100_400, 115_000);
    expect(offset()).toBe(0);
  });

  it("is not left behind by a reply that waited ten minutes for a suspended app", () => {
    correctClock(1_300_000, 100_000, 700_000);
    expect(offset()).toBe(1_200_000);
  });

  it("follows the server steadily while the phone is five minutes slow, and no longer", async () => {
    correctClock(400_000, 100_400, 100_600);
    await restart();
    expect(offset()).toBe(300_000);
    // The app was suspended for ten minutes while this reply was on its way.
    correctClock(500_000, 200_100, 800_000);
    expect(offset()).toBe(300_000);
    correctClock(900_000, 900_100, 900_300);
    expect(offset()).toBe(0);
  });
});
