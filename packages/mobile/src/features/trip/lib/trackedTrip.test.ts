import { expect, test } from "vitest";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import { running } from "../../../../test/rideStatuses";
import { at, byBusAndTrain, HOME, iso, MARKET } from "../../../../test/routeOptions";
import { newTrip, refreshedTrip, trackedTripSchema } from "./trackedTrip";

const found = byBusAndTrain(at("8:17"));
const option = { ...found, legs: found.legs.map((leg, n) => ({ ...leg, path: `path-${n}` })) };

test("a trip from the current location holds neither that position nor the walk from it", () => {
  const origin = { ...HOME, kind: "current" } as const;
  const stored = JSON.stringify(newTrip({ option, origin, destination: MARKET }, 80, at("8:00")));
  expect(stored).not.toMatch(/35\.6601|139\.7063|path-0/);
  expect(stored).toContain("path-4");
});

test("nor does a trip to it, or on towards it", () => {
  const onward = { destination: CURRENT_LOCATION, point: MARKET };
  const chosen = { option, origin: HOME, destination: CURRENT_LOCATION, onward };
  const stored = JSON.stringify(newTrip(chosen, 80, at("8:00")));
  expect(stored).not.toMatch(/35\.66549|139\.76871|path-4/);
  expect(stored).toContain("path-0");
});

test("a refreshed trip comes back whole from storage", () => {
  const onward = { destination: HOME, point: { lat: HOME.lat, lon: HOME.lon } };
  const trip = refreshedTrip(
    newTrip({ option, origin: CURRENT_LOCATION, destination: MARKET, onward }, 80, at("8:00")),
    { serverTime: iso("8:01"), rides: [running(option.legs[1], 1)] },
  );
  expect(trip.checkedAt).toBe(at("8:01"));
  expect(trackedTripSchema.parse(JSON.parse(JSON.stringify(trip)))).toEqual(trip);
});

test("tracking a trip makes its old live times no newer", () => {
  const chosen = { option, origin: HOME, destination: MARKET, checkedAt: at("7:50") };
  expect(newTrip(chosen, 80, at("8:00")).checkedAt).toBe(at("7:50"));
});
