import { setImmediate as letRequestsRun } from "node:timers/promises";
import { remember } from "../core/remember";
import type { LoadedEdition, Pole } from "../feeds/edition";

export interface MergedPoles {
  poles: readonly Pole[];
  /** By an edition's own pole: its index in `poles`. */
  poleNumbers: ReadonlyMap<LoadedEdition, Int32Array>;
}

/** A pole that several operators or editions list, at one position under one name, counts once. */
export async function mergePoles(editions: readonly LoadedEdition[]): Promise<MergedPoles> {
  const poles: Pole[] = [];
  const poleNumbers = new Map<LoadedEdition, Int32Array>();
  const known = new Map<string, number>();
  for (const feed of editions) {
    const numbers = feed.edition.poles.map((pole) =>
      remember(known, `${pole.lat} ${pole.lon} ${pole.names.ja}`, () => poles.push(pole) - 1),
    );
    poleNumbers.set(feed, new Int32Array(numbers));
    await letRequestsRun();
  }
  return { poles, poleNumbers };
}
