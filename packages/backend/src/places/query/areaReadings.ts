import { DOUBT } from "../ranking";
import { trimBreaks } from "./cleanQuery";
import type { Gazetteer } from "./gazetteer";

/** One way to understand a query: as this name, within these municipalities. */
export interface Reading {
  name: string;
  area?: number[];
  doubt: number;
  /** The area runs into the name, as in a postal address. */
  asAddress?: boolean;
}

const SIDES = ["front", "end"] as const;
const MAX_READINGS = 8;
/** The longest area names: かすみがうら市, ひがしそのぎちょう and "thanh pho Higashi-Hiroshima". */
const MAX_AREA_LENGTH = { written: 8, kana: 12, latin: 30 };

/** A ward that the address list doesn't know yet. Hamamatsu's were redrawn in 2024. */
const NEW_WARD = /^(?:\p{sc=Han}{1,3}区|[a-z]+[ -](?:ku|ward) )| [a-z]+[ -](?:ku|ward)$/u;

export function isUnmarked({ doubt }: Reading): boolean {
  return doubt >= DOUBT.unmarkedArea;
}

/** Saves folding the many fronts and ends of a query that can't be an area's name. */
function isNoArea(areaName: string): boolean {
  if (/\d/.test(areaName)) return true;
  if (/\p{sc=Han}/u.test(areaName)) return areaName.length > MAX_AREA_LENGTH.written;
  return areaName.length > (/[a-z]/.test(areaName) ? MAX_AREA_LENGTH.latin : MAX_AREA_LENGTH.kana);
}

/** Japanese may be cut anywhere, and Latin letters and numbers between words. */
export function cutsOf(text: string): number[] {
  return Array.from(text.matchAll(/[a-z]+|\d+|[^ -]/gu), ({ index }) => index).slice(1);
}

/** Reads what is on one side of a cut as an area within the reading's own. */
function narrow(
  wider: Reading,
  cut: number,
  side: "front" | "end",
  gazetteer: Gazetteer,
): Reading[] {
  const halves = [trimBreaks(wider.name.slice(0, cut)), wider.name.slice(cut)];
  const [areaName, name] = side === "front" ? halves : halves.reverse();
  const spaced = wider.name[cut - 1] === " ";
  if (isNoArea(areaName) || (areaName.length < 2 && !spaced)) return [];
  const named = gazetteer.areaNamed(areaName);
  const area = named?.codes.filter((code) => wider.area?.includes(code) ?? true);
  if (!named || !area?.length) return [];

  const doubt =
    (spaced || named.marked ? DOUBT.area : DOUBT.unmarkedArea) +
    (side === "end" ? DOUBT.areaLast : 0);
  const asAddress = side === "front" && named.marked && !spaced;
  const reading = { name, area, doubt: Math.max(wider.doubt, doubt), asAddress };
  const ward = NEW_WARD.exec(name)?.[0];
  if (!ward || gazetteer.areaNamed(ward)?.codes.some((code) => area.includes(code)))
    return [reading];
  const rest = trimBreaks(name.replace(NEW_WARD, ""));
  return [reading, { ...reading, name: rest, doubt: reading.doubt + DOUBT.area }];
}

/**
 * The text as it is, then with each run of area names taken off its front, its end or both: those
 * that are clearly areas first, and of them those that take off the most.
 */
export function areaReadings(text: string, gazetteer: Gazetteer): Reading[] {
  const readings = new Map<string, Reading>([[text, { name: text, doubt: 0 }]]);
  // A Map's iterator also visits what is added along the way.
  for (const reading of readings.values()) {
    if (readings.size > 4 * MAX_READINGS) break;
    for (const cut of cutsOf(reading.name)) {
      for (const narrower of SIDES.flatMap((side) => narrow(reading, cut, side, gazetteer))) {
        const identity = `${narrower.name} ${narrower.area}`;
        const known = readings.get(identity);
        if (!known || narrower.doubt < known.doubt) readings.set(identity, narrower);
      }
    }
  }
  const [whole, ...narrowed] = readings.values();
  narrowed.sort(
    (a, b) => Number(isUnmarked(a)) - Number(isUnmarked(b)) || a.name.length - b.name.length,
  );
  return [whole, ...narrowed].filter(({ name }) => name).slice(0, MAX_READINGS);
}
