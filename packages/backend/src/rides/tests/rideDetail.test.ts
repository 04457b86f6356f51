import { expect, test } from "vitest";
import { along, ridesOf, useSketchedTowns } from "../../../test/sketchedTown";
import { rideDetail } from "../rideDetail";
import { findRide } from "../rideId";

const townOf = useSketchedTowns();

test.each([30, 54])(
  "a coach missed at %i:00 is followed by that morning's own buses",
  async (hour) => {
    const { timetable, live, search } = await townOf({
      stops: along({ Far: -400_000, A: 0, B: 6000 }),
      trips: [`N: Far 22:00, A ${hour}:00, B ${hour}:15`, "1: A 06:30, B 06:50"],
    });
    const [{ rideId, depart }] = ridesOf(search(0, 6000, "05:30").options[0]);
    expect(depart).toBe("2026-06-18T06:00:00+09:00");
    expect(rideDetail(timetable, rideId, findRide(timetable, live, rideId)).next).toMatchObject({
      depart: "2026-06-18T06:30:00+09:00",
    });
  },
);
