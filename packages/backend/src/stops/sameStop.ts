import { type Names, type Point, straightMetres } from "@sorosoro/contract";

/** The bays of a large terminal lie this far apart. */
export const SAME_STOP_M = 400;

/** Operators spell a shared stop's name with different widths and spacing. */
export function stopNameKey(name: string): string {
  return name.normalize("NFKC").replaceAll(/\s/g, "");
}

type NamedPoint = Point & { names: Names };

/** Poles of one name close together are one stop, whichever feeds they come from. */
export function isSameStop(a: NamedPoint, b: NamedPoint): boolean {
  return (
    straightMetres(a, b) <= SAME_STOP_M &&
    (a.names.ja === b.names.ja || stopNameKey(a.names.ja) === stopNameKey(b.names.ja))
  );
}
