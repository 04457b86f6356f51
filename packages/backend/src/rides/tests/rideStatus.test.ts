import { expect, test } from "vitest";
import { along, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";
import { findRide } from "../rideId";
import { rideStatus } from "../rideStatus";

const townOf = useSketchedTowns();
const sketch = {
  stops: along({ A: 0, B: 3000, C: 6000 }),
  trips: ["1: A 24:10, B 24:20, C 24:30"],
};

async function trackedRide() {
  const town = await townOf(sketch);
  const [{ rideId }] = ridesOf(town.search(0, 6000, "2026-06-19 00:00").options[0]);
  const statusIn = ({ timetable, live }) => rideStatus(rideId, findRide(timetable, live, rideId));
  return { town, statusIn };
}

test("a ride is found again on its own service day, by a server that holds other feeds too", async () => {
  const { statusIn } = await trackedRide();
  const reloaded = await townOf(sketch, {
    stops: along({ A: 50_000, C: 60_000 }),
    trips: ["9: A 09:00, C 09:30"],
  });
  expect(statusIn(reloaded)).toMatchObject({
    status: "running",
    depart: "2026-06-19T00:10:00+09:00",
    arrive: "2026-06-19T00:30:00+09:00",
    live: undefined,
  });
});

test.each([
  [{ delay: 240 }, { status: "running", live: { depart: "2026-06-19T00:14:00+09:00" } }],
  [{ skips: [1] }, { status: "running" }],
  [{ skips: [2] }, { status: "stop_skipped" }],
  [{ cancelled: true }, { status: "cancelled" }],
])("news of %j gives %j", async (news, expected) => {
  const { town, statusIn } = await trackedRide();
  expect(statusIn(town.withNews({ t1: news }))).toMatchObject(expected);
});

test("a trip that a new edition sends elsewhere is unknown, not mistaken for the old one", async () => {
  const { statusIn } = await trackedRide();
  const changed = await townOf({ ...sketch, trips: ["1: A 24:10, C 24:20, B 24:30"] });
  expect(statusIn(changed).status).toBe("unknown");
});
