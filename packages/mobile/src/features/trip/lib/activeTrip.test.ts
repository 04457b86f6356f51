import { expect, test } from "vitest";
import { lost, running } from "../../../../test/rideStatuses";
import { at } from "../../../../test/routeOptions";
import { BUS, OPTION, TRAIN, tripAt } from "../../../../test/trips";

test("names its bus in the rider's present language", () => {
  expect(tripAt(at("8:00"))).toMatchObject({
    routeOptionId: OPTION.id,
    leaveBy: at("8:12"),
    busDepart: at("8:17"),
    stopName: "Aoyama Gakuin",
    lineName: "都01",
  });
  expect(tripAt(at("8:00"), { language: "ja" }).stopName).toBe("青山学院前");
});

test.each([
  ["8:11:59", "pending", false],
  ["8:12:00", "leaveNow", false],
  ["8:16:59", "leaveNow", false],
  ["8:17:00", "departed", false],
  ["8:17:59", "departed", false],
  ["8:18:00", "ended", false],
  ["8:43:59", "ended", false],
  ["8:44:00", "ended", true],
])("at %s it is %s", (time, state, isOver) => {
  expect(tripAt(at(time))).toMatchObject({ state, isOver });
});

test("the live time decides when it has departed and arrived, and not when to leave", () => {
  const rides = [running(BUS, 4), running(TRAIN, 5)];
  expect(tripAt(at("8:12"), { rides }).state).toBe("leaveNow");
  expect(tripAt(at("8:20:59"), { rides }).state).toBe("leaveNow");
  expect(tripAt(at("8:21"), { rides }).state).toBe("departed");
  expect(tripAt(at("8:48"), { rides }).isOver).toBe(false);
});

test("only a first bus that surely won't serve is lost", () => {
  const statuses = [lost(BUS), lost(BUS, "stop_skipped"), lost(BUS, "unknown"), lost(TRAIN)];
  const verdicts = statuses.map((status) => tripAt(at("8:00"), { rides: [status] }).isBusLost);
  expect(verdicts).toEqual([true, true, false, false]);
});
