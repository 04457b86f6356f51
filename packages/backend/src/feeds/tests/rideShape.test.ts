import { expect, test } from "vitest";
import { rideShape } from "../rideShape";
import { editionOf } from "./editionText";

/** Points are written "north east", in ten-thousandths of a degree (about 10 m) from 35, 135. */
const degrees = (point) => point.split(" ").map((steps, axis) => [35, 135][axis] + steps / 10_000);
const written = ({ lat, lon }) =>
  `${Math.round((lat - 35) * 10_000)} ${Math.round((lon - 135) * 10_000)}`;

async function rideAlong(shape, poles) {
  const stops = Object.fromEntries(
    poles.split(", ").map((point, call) => [`p${call}`, degrees(point)]),
  );
  const calls = Object.keys(stops).map((id, call) => `${id} 08:0${call}`);
  const rows = shape.split(", ").map((point, index) => `s,${degrees(point)},${5 * index}`);
  const edition = await editionOf({
    stops,
    trips: [`1 shape_id=s: ${calls.join(", ")}`],
    files: {
      "shapes.txt": [
        "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence",
        ...rows.reverse(),
      ].join("\n"),
    },
  });
  return (board, alight) =>
    rideShape(edition, edition.patterns[0], board, alight).map(written).join(", ");
}

test("a ride follows the road from beside one pole to beside the other", async () => {
  const ride = await rideAlong("0 0, 100 0, 100 100, 200 100", "10 1, 50 1, 101 60, 190 101");
  expect(ride(0, 1)).toBe("10 1, 10 0, 50 0, 50 1");
  expect(ride(1, 2)).toBe("50 1, 50 0, 100 0, 100 60, 101 60");
});

test("on a road that is used twice, each call is on its own pass", async () => {
  // The outward pole is nearer the way back, and the homeward pole nearer the way out.
  const ride = await rideAlong("0 0, 100 0, 100 1, 0 1", "0 -1, 50 2, 101 0, 50 -1, 0 2");
  expect(ride(0, 1)).toBe("0 -1, 0 0, 50 0, 50 2");
  expect(ride(3, 4)).toBe("50 -1, 50 1, 0 1, 0 2");
});

test.each([
  ["is a single point", "0 0"],
  ["is of some other road", "0 500, 100 500"],
])("a ride goes from pole to pole if its shape %s", async (_, shape) => {
  const ride = await rideAlong(shape, "0 0, 30 5, 60 0, 90 5");
  expect(ride(1, 3)).toBe("30 5, 60 0, 90 5");
});
