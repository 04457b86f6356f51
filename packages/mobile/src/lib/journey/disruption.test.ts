import type { RideStatus } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { lost, running } from "../../../test/rideStatuses";
import { at, byBusAndTrain } from "../../../test/routeOptions";
import { applyTripStatus } from "./applyTripStatus";
import { disruptionOf, latestStatuses } from "./disruption";

// The change has five minutes, and its 160 m need four at 80 m/min.
const option = byBusAndTrain(at("8:17"));
const [, bus, , train] = option.legs;

function disruptionAfter(statuses: RideStatus[], walkSpeedMpm = 80, now = at("8:00")) {
  return disruptionOf(applyTripStatus(option, statuses), statuses, walkSpeedMpm, now);
}

test.each(["cancelled", "stop_skipped", "unknown"] as const)(
  "names the ride that is %s",
  (kind) => {
    expect(disruptionAfter([running(bus), lost(train, kind)])).toEqual({ kind, ride: train });
  },
);

test("a change is at risk once the delay leaves less than the walk needs", () => {
  expect(disruptionAfter([running(bus, 1)])).toBeUndefined();
  expect(disruptionAfter([running(bus, 2)])).toEqual({ kind: "change_at_risk", ride: train });
  expect(disruptionAfter([running(bus, 1)], 60)?.kind).toBe("change_at_risk");
});

test("a late train does not save the change, since it may catch up", () => {
  expect(disruptionAfter([running(bus, 3), running(train, 10)])?.kind).toBe("change_at_risk");
});

test("a change is forgotten once its ride is over", () => {
  expect(disruptionAfter([running(bus, 2)], 80, at("8:41"))).toBeUndefined();
});

test("a lost ride comes before a change at risk", () => {
  expect(disruptionAfter([running(bus, 5), lost(train)])?.kind).toBe("cancelled");
});

test("a cancellation outlives the live source, and only live times lift it", () => {
  expect(latestStatuses([lost(bus)], [running(bus)])).toEqual([lost(bus)]);
  expect(latestStatuses([lost(bus)], [running(bus, 0)])).toEqual([running(bus, 0)]);
  expect(latestStatuses([lost(bus, "unknown")], [running(bus)])).toEqual([running(bus)]);
});
