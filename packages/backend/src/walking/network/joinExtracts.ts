import type { Spot } from "./tileGrid";
import { splitAtJunctions, type Street, type TileStreets } from "./tileStreets";

/** Leaves out each step from spot to spot that an earlier street has made. */
function withoutRepeats(streets: readonly Street[]): Street[] {
  const stepsFrom = new Map<Spot, Spot[]>();
  const kept: Street[] = [];
  for (const { kind, spots } of streets) {
    let growing: Street | undefined;
    for (let i = 1; i < spots.length; i++) {
      const made = stepsFrom.get(spots[i - 1]) ?? [];
      if (made.includes(spots[i])) {
        growing = undefined;
        continue;
      }
      stepsFrom.set(spots[i - 1], [...made, spots[i]]);
      if (!growing) kept.push((growing = { kind, spots: [spots[i - 1]] }));
      growing.spots.push(spots[i]);
    }
  }
  return kept;
}

/** Makes one set of stretches from what several extracts hold of the same tile. */
export function joinExtracts(extracts: readonly TileStreets[]): TileStreets {
  if (extracts.length === 1) return extracts[0];
  const whole = new Set<Spot>();
  for (const { streets, cuts } of extracts) {
    const cut = new Set(cuts);
    for (const { spots } of streets) for (const spot of spots) if (!cut.has(spot)) whole.add(spot);
  }
  return splitAtJunctions({
    streets: withoutRepeats(extracts.flatMap(({ streets }) => streets)),
    cuts: extracts.flatMap(({ cuts }) => cuts).filter((spot) => !whole.has(spot)),
  });
}
