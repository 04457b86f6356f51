import type { Place } from "@sorosoro/contract";
import { type Endpoint, isCurrentLocation } from "@/lib/endpoint";

const MAX_RECENT_PLACES = 10;

/** The places of past searches, newest first and once each, without those that are saved. */
export function recentPlaces(
  searches: readonly { origin: Endpoint; destination: Endpoint }[],
  saved: readonly { id: string }[],
): Place[] {
  const listed = new Set(saved.map(({ id }) => id));
  const places: Place[] = [];
  for (const end of searches.flatMap(({ origin, destination }) => [destination, origin])) {
    if (isCurrentLocation(end) || listed.has(end.id)) continue;
    listed.add(end.id);
    places.push(end);
  }
  return places.slice(0, MAX_RECENT_PLACES);
}
