import { japanClock, nameIn, type RouteOption } from "@sorosoro/contract";
import { expect, test } from "vitest";
import { at, byBusAndTrain, withRequiredFieldsOnly } from "../../../../test/routeOptions";
import { timelineSteps } from "./timelineSteps";

const option = byBusAndTrain(at("8:17"));
const [firstWalk, bus, , train, lastWalk] = option.legs;

function lines(of: RouteOption) {
  return timelineSteps(of).map(({ time, names, door, way }) =>
    [japanClock(time).format("H:mm"), door ?? nameIn(names, "en"), way?.kind].join(" ").trim(),
  );
}

test("every leg starts at a place, and the last place is the door", () => {
  expect(lines(option)).toEqual([
    "8:12 origin walk",
    "8:17 Aoyama Gakuin ride",
    "8:26 Roppongi Sta. walk",
    "8:31 Roppongi ride",
    "8:41 Tsukijishijo walk",
    "8:44 destination",
  ]);
  expect(timelineSteps(option).map(({ way }) => way)).toMatchObject([
    { minutes: 5, distanceM: 400, waitMin: 0, isEstimated: false },
    { isChange: false },
    { minutes: 2, waitMin: 3 },
    { isChange: true },
    { minutes: 3, waitMin: 0 },
    undefined,
  ]);
});

test("a reply with only the required fields gives the same timeline", () => {
  expect(lines(withRequiredFieldsOnly(option))).toEqual(lines(option));
});

test("a change at one pole shows the arrival, the wait and the departure", () => {
  const steps = timelineSteps({ ...option, legs: [firstWalk, bus, train] });
  expect(steps.slice(2)).toMatchObject([
    { time: at("8:26"), way: { kind: "wait", waitMin: 5 } },
    { time: at("8:31"), way: { kind: "ride" } },
    { time: at("8:41"), way: undefined },
  ]);
});

test("nobody is told to walk 0 m", () => {
  const legs = [{ ...firstWalk, distanceM: 0 }, bus, { ...lastWalk, distanceM: 0 }];
  expect(lines({ ...option, legs })).toEqual(["8:17 Aoyama Gakuin ride", "8:26 Roppongi Sta."]);
});

test("a walk that is not along streets is an estimate", () => {
  const legs = [{ ...firstWalk, alongStreets: false }, bus];
  expect(timelineSteps({ ...option, legs })[0].way).toMatchObject({ isEstimated: true });
});
