import { remember } from "../../core/remember";
import { addressProbes, addressReadings } from "./addressProbes";
import { areaReadings, isUnmarked } from "./areaReadings";
import { cleanQuery } from "./cleanQuery";
import type { Area, Gazetteer } from "./gazetteer";
import {
  laterWordProbes,
  misspeltAddressProbes,
  misspeltProbes,
  shortenedProbes,
  widenedProbes,
} from "./guessProbes";
import { nameProbes } from "./nameProbes";
import type { Probe } from "./probe";

/** What to look up for a query. The later sets cost more, and most searches never need them. */
interface ParsedQuery {
  asTyped: Probe[];
  misspelt(): Probe[];
  inPart(): Probe[];
}

function worthSending(probes: Probe[]): Probe[] {
  return probes.filter(({ keys }) => keys.length > 0);
}

/** The readings of one query ask about the same few names again and again. */
function remembering(gazetteer: Gazetteer): Gazetteer {
  const known = new Map<string, Area | null>();
  return {
    ...gazetteer,
    areaNamed: (name) =>
      remember(known, name, () => gazetteer.areaNamed(name) ?? null) ?? undefined,
  };
}

export function parseQuery(query: string, areas: Gazetteer): ParsedQuery {
  const gazetteer = remembering(areas);
  const text = cleanQuery(query);
  const readings = areaReadings(text, gazetteer);
  const addresses = addressReadings(text, gazetteer);
  // The text as it is, and with the most that is clearly an area taken off.
  const likeliest = readings.slice(0, 2).filter((reading) => !isUnmarked(reading));
  const placedAddresses = addresses
    .filter((reading) => reading.area && !isUnmarked(reading))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, 2);
  return {
    asTyped: worthSending([
      ...readings.flatMap((reading) => nameProbes(reading, gazetteer)),
      ...addresses.flatMap((reading) => addressProbes(reading)),
    ]),
    misspelt: () =>
      worthSending(
        placedAddresses.length > 0
          ? misspeltAddressProbes(placedAddresses[0])
          : likeliest.flatMap(misspeltProbes),
      ),
    inPart: () =>
      worthSending([
        ...likeliest.flatMap((reading) => widenedProbes(reading, gazetteer)),
        ...[...placedAddresses, ...likeliest].flatMap((reading) =>
          shortenedProbes(reading, gazetteer),
        ),
        ...laterWordProbes(text, gazetteer),
      ]),
  };
}
