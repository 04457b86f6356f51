import { dateTimeSchema, formatInstant, type Place, placeSchema } from "@sorosoro/contract";
import { z } from "zod";
import { soundRecords, storedState } from "./storedState";
import { now } from "./clockStore";

const savedPlaceSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  place: placeSchema,
  order: z.int(),
  createdAt: dateTimeSchema,
});
/** A place is saved once at most, so its id is the place's own. */
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** In the rider's order. */
export const useSavedPlaces = storedState<{ places: SavedPlace[] }>({
  name: "savedPlaces",
  version: 1,
  schema: z.object({ places: soundRecords(savedPlaceSchema).transform(numbered) }),
  initial: { places: [] },
});

function numbered(places: SavedPlace[]): SavedPlace[] {
  return places.map((saved, order) => ({ ...saved, order }));
}

function update(change: (places: SavedPlace[]) => SavedPlace[]): void {
  useSavedPlaces.setState(({ places }) => ({ places: numbered(change(places)) }));
}

/** Adds a place at the end, or renames it where it stands if it is saved already. */
export function savePlace(place: Place, label: string): void {
  const { id } = place;
  update((places) =>
    places.some((saved) => saved.id === id)
      ? places.map((saved) => (saved.id === id ? { ...saved, label, place } : saved))
      : [...places, { id, label, place, order: places.length, createdAt: formatInstant(now()) }],
  );
}

/** Moves a saved place to a position, or puts a deleted one back there. */
export function putSavedPlaceAt(saved: SavedPlace, order: number): void {
  update((places) => {
    const others = places.filter(({ id }) => id !== saved.id);
    return [...others.slice(0, order), saved, ...others.slice(order)];
  });
}

export function deleteSavedPlace(id: string): void {
  update((places) => places.filter((saved) => saved.id !== id));
}
