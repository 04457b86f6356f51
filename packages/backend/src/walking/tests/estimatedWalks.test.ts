import { estimatedWalkMetres } from "@sorosoro/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { at } from "../../../test/osmFiles";
import { createWalking } from "../createWalking";

it("takes a walk to be the straight line × 1.3, up to and including the limit", () => {
  const walking = createWalking([at(0, 0), at(0, 615.7), at(0, 616)]);
  const near = walking.polesNear(at(0, 0), 800);
  expect(near.walks).toEqual([
    { pole: 0, metres: 0, alongStreets: false },
    { pole: 1, metres: 800, alongStreets: false },
  ]);
  expect(walking.polesNearPole(0, 800)).toEqual(near.walks);
  expect(walking.between(at(0, 0), at(0, 100), 130)).toEqual({ metres: 130, alongStreets: false });
  expect(walking.between(at(0, 0), at(0, 100), 129)).toBeUndefined();
  expect(near.pathTo(1) ?? near.pathFrom(1) ?? walking.pathBetweenPoles(1, 2)).toBeUndefined();
});

it("finds nothing among no poles", () => {
  expect(createWalking([]).polesNear(at(0, 0), 800).walks).toEqual([]);
});

it("finds the same poles as trying them all, at the date line and the ends of the Earth too", () => {
  const centre = fc.record({
    lat: fc.constantFrom(-90, -89.999, 0, 35, 80, 90),
    lon: fc.constantFrom(-180, 0, 135, 179.999, 180),
  });
  const shift = fc.integer({ min: -1000, max: 1000 }).map((steps) => steps / 1e5);
  fc.assert(
    fc.property(
      centre,
      fc.array(fc.tuple(shift, shift, fc.constantFrom(1, 5, 9000)), { minLength: 30 }),
      (point, shifts) => {
        const poles = shifts.map(([north, east, spread]) => ({
          lat: Math.max(-90, Math.min(90, point.lat + north)),
          lon: ((point.lon + east * spread + 540) % 360) - 180,
        }));
        const found = createWalking(poles)
          .polesNear(point, 800)
          .walks.map(({ pole }) => pole);
        expect(found.sort((a, b) => a - b)).toEqual(
          [...poles.keys()].filter((pole) => estimatedWalkMetres(point, poles[pole]) <= 800),
        );
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
