import { straightMetres } from "@sorosoro/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { at } from "../../../test/osmFiles";
import { lengthOf, streetsDatabase } from "./streetsDatabase";

const { add, clear, walkingAmong } = await streetsDatabase();

const JUNCTIONS = 14;
/** No three are in line. They lie in four tiles, and two of them on a border. */
const PLACES = Array.from({ length: 37 }, (_, i) => [30 * (i - 18), 30 * (((i * i) % 37) - 16)]);

const junction = fc.nat(JUNCTIONS - 1);
const town = fc.record({
  places: fc.shuffledSubarray(PLACES, { minLength: JUNCTIONS, maxLength: JUNCTIONS }),
  parents: fc.array(junction, { minLength: JUNCTIONS - 1, maxLength: JUNCTIONS - 1 }),
  more: fc.array(fc.uniqueArray(junction, { minLength: 2, maxLength: 4 }), { maxLength: 5 }),
});

function floydWarshall(points, streets) {
  const metres = points.map((_, a) => points.map((_, b) => (a === b ? 0 : Infinity)));
  for (const street of streets) {
    street.slice(1).forEach((b, i) => {
      metres[street[i]][b] = metres[b][street[i]] = straightMetres(points[street[i]], points[b]);
    });
  }
  for (const via of points.keys()) {
    for (const row of metres)
      row.forEach((known, b) => (row[b] = Math.min(known, row[via] + metres[via][b])));
  }
  return metres;
}

it("finds and draws the shortest walk between any two junctions of a random town", async () => {
  await fc.assert(
    fc.asyncProperty(town, async ({ places, parents, more }) => {
      const streets = [...parents.map((parent, i) => [i + 1, parent % (i + 1)]), ...more];
      await clear();
      await add({ ways: streets.map((street) => street.map((index) => places[index]).join(" ")) });
      const points = places.map(([east, north]) => at(east, north));
      const walking = await walkingAmong(...points);

      floydWarshall(points, streets).forEach((row, from) => {
        const near = walking.polesNear(points[from], 1300);
        row.forEach((shortest, to) => {
          const { metres } = walking.between(points[from], points[to], 20_000);
          expect(Math.abs(metres - shortest)).toBeLessThan(2);
          const found = near.walks.find(({ pole }) => pole === to);
          expect(found?.metres).toBe(metres <= 1300 ? metres : undefined);
          if (found) expect(Math.abs(lengthOf(near.pathTo(to)) - shortest)).toBeLessThan(6);
        });
      });
    }),
    { seed: 6, numRuns: 25 },
  );
});
