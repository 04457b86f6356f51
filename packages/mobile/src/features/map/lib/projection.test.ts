import { straightMetres } from "@sorosoro/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fitProjection, scaleBarMetres } from "./projection";

const size = { width: 288, height: 400 };

test("every point lands clear of the edge, and distances keep one scale", () => {
  const point = fc.record({
    lat: fc.double({ min: 35.5, max: 35.8, noNaN: true }),
    lon: fc.double({ min: 139.5, max: 139.9, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const { place, metresPerPixel } = fitProjection(points, size);
      const first = place(points[0]);
      for (const other of points) {
        const { x, y } = place(other);
        expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(24);
        const drawn = Math.hypot(x - first.x, y - first.y) * metresPerPixel;
        const real = straightMetres(points[0], other);
        expect(Math.abs(drawn - real)).toBeLessThanOrEqual(real / 100 + 0.01);
      }
    }),
    { seed: 12 },
  );
});

test("north is up and east is right", () => {
  const southWest = { lat: 35, lon: 139 };
  const northEast = { lat: 35.1, lon: 139.1 };
  const { place } = fitProjection([southWest, northEast], size);
  expect(place(northEast).y).toBeLessThan(place(southWest).y);
  expect(place(northEast).x).toBeGreaterThan(place(southWest).x);
});

test("the scale bar is a round distance", () => {
  expect([99, 100, 199, 240, 4999, 5000].map(scaleBarMetres)).toEqual([
    50, 100, 100, 200, 2000, 5000,
  ]);
});
