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

const MAX_READINGS = 8;
/** The longest area names: かすみがうら市, ひがしそのぎちょう and "thanh pho Higashi-Hiroshima". */
const MAX_AREA_LENGTH = { written: 8, kana: 12, latin: 30 };

/** A ward that the address list doesn't know yet. Hamamatsu's were redrawn in 2024. */
const NEW_WARD = /^(?:\p{sc=Han}{1,3}区|[a-z]+[ -](?:ku|ward) )| [a-z]+[ -](?:ku|ward)$/u;

function isTooLong(areaName: string): boolean {
  if (/\p{sc=Han}/u.test(areaName)) return areaName.length > MAX_AREA_LENGTH.written;
  return areaName.length > (/[a-z]/.test(areaName) ? MAX_AREA_LENGTH.latin : MAX_AREA_LENGTH.kana);
}

/** Japanese may be cut anywhere, and Latin letters and numbers between words. */
export function cutsOf(text: string): number[] {
  return Array.from(text.matchAll(/[a-z]+|\d+|[^ -]/gu), ({ index }) => index).slice(1);
}

function narrow(
  { area, doubt }: Reading,
  [areaName, name]: [string, string],
  spaced: boolean,
  gazetteer: Gazetteer,
): Reading[] {
  const named = isTooLong(areaName) ? undefined : gazetteer.areaNamed(areaName);
  if (!named || (areaName.length < 2 && !spaced)) return [];
  const codes = area ? named.codes.filter((code) => area.includes(code)) : named.codes;
  if (codes.length === 0) return [];
  const own = spaced || named.marked ? DOUBT.area : DOUBT.unmarkedArea;
  const reading = {
    name,
    area: codes,
    doubt: Math.max(doubt, own),
    asAddress: named.marked && !spaced,
  };

  const ward = /(?:市|shi|city)$/.test(areaName) || spaced ? NEW_WARD.exec(name)?.[0] : undefined;
  if (!ward || gazetteer.areaNamed(ward)?.codes.some((code) => codes.includes(code))) {
    return [reading];
  }
  const rest = trimBreaks(name.replace(NEW_WARD, ""));
  return [reading, { ...reading, name: rest, doubt: reading.doubt + DOUBT.area }];
}

/** The text as it is, and with each run of area names taken off its front, its end or both. */
export function areaReadings(text: string, gazetteer: Gazetteer): Reading[] {
  const readings = new Map<string, Reading>([[text, { name: text, doubt: 0 }]]);
  // A Map's iterator also visits what is added along the way.
  for (const reading of readings.values()) {
    if (readings.size > 4 * MAX_READINGS) break;
    for (const cut of cutsOf(reading.name)) {
      const [front, end] = [trimBreaks(reading.name.slice(0, cut)), reading.name.slice(cut)];
      const spaced = reading.name[cut - 1] === " ";
      for (const narrower of [
        ...narrow(reading, [front, end], spaced, gazetteer),
        ...narrow(reading, [end, front], spaced, gazetteer),
      ]) {
        const identity = `${narrower.name} ${narrower.area}`;
        const known = readings.get(identity);
        if (!known || narrower.doubt < known.doubt) readings.set(identity, narrower);
      }
    }
  }
  return [...readings.values()]
    .filter(({ name }) => name)
    .sort((a, b) => a.doubt - b.doubt || a.name.length - b.name.length)
    .slice(0, MAX_READINGS);
}
