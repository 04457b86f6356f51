import fc from "fast-check";
import { expect, test } from "vitest";
import { lost, running } from "../../../test/rideStatuses";
import { at, byBusAndTrain, iso, withRequiredFieldsOnly } from "../../../test/routeOptions";
import { applyTripStatus } from "./applyTripStatus";

const option = byBusAndTrain(at("8:17"));
const [, bus, , train] = option.legs;

test("a late bus may catch up, so it moves what follows it and not leave-by", () => {
  const late = applyTripStatus(option, [running(bus, 1), running(train, 4)]);
  expect(late).toMatchObject({ leaveBy: iso("8:12"), busDepart: iso("8:17"), arrive: iso("8:48") });
  expect(late.legs[1].live?.depart).toBe(iso("8:18"));
  expect(late.legs[2]).toMatchObject({ depart: iso("8:27"), arrive: iso("8:29") });
  expect(late.legs[4]).toMatchObject({ depart: iso("8:45"), arrive: iso("8:48") });
});

test("an early bus brings leave-by forward", () => {
  const early = applyTripStatus(option, [running(bus, -2)]);
  expect(early).toMatchObject({
    leaveBy: iso("8:10"),
    busDepart: iso("8:15"),
    arrive: iso("8:44"),
  });
  expect(early.legs[0]).toMatchObject({ depart: iso("8:10"), arrive: iso("8:15") });
});

test("a cancelled ride goes back to its scheduled times", () => {
  const late = applyTripStatus(option, [running(bus, 6)]);
  expect(applyTripStatus(late, [lost(bus)])).toEqual(option);
});

test("an option without ride ids is left as it is", () => {
  const plain = withRequiredFieldsOnly(option);
  expect(applyTripStatus(plain, [running(bus, 6)])).toEqual(plain);
});

test("only the latest status counts, whatever came before it", () => {
  const delay = fc.option(fc.integer({ min: -5, max: 30 }), { nil: undefined });
  const reply = fc.tuple(delay, delay).map(([a, b]) => [running(bus, a), running(train, b)]);
  fc.assert(
    fc.property(fc.array(reply), reply, (earlier, latest) => {
      const refreshed = [...earlier, latest].reduce(applyTripStatus, option);
      expect(refreshed).toEqual(applyTripStatus(option, latest));
    }),
    { seed: 4 },
  );
});
