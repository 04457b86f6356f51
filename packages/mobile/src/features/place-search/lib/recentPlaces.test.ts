import type { Place } from "@sorosoro/contract";
import { expect, it } from "vitest";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import { recentPlaces } from "./recentPlaces";

const [home, work, clinic, shop] = ["home", "work", "clinic", "shop"].map((id): Place => ({
  id,
  kind: "address",
  name: id,
  lat: 35,
  lon: 139,
}));

it("lists each unsaved place once, newest first", () => {
  const searches = [
    { origin: work, destination: clinic },
    { origin: home, destination: work },
    { origin: CURRENT_LOCATION, destination: shop },
  ];
  expect(recentPlaces(searches, [home])).toEqual([clinic, work, shop]);
});
