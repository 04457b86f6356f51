import type { Point } from "@sorosoro/contract";
import { QueryTypes } from "sequelize";
import type { Database } from "../core/database";
import { withoutParticles, writtenKey } from "./keys/writtenKey";

interface WantedHouse {
  municipality: number | null;
  /** With its chōme: 春日一丁目. */
  town: string;
  numbers: number[];
}

export interface House extends Point {
  /** Block and house: `16-21`. */
  number: string;
}

/** The two address lists write a town's name differently, and share no id for it. */
export function townKey(name: string): string {
  return withoutParticles(writtenKey(name));
}

/** Each house, where it is known. A number after the house's that isn't listed is a room's. */
export async function findHouses(
  database: Database,
  wanted: readonly WantedHouse[],
): Promise<(House | undefined)[]> {
  if (wanted.every(({ numbers }) => numbers.length === 0)) return [];
  const candidates = wanted.flatMap(({ municipality, town, numbers }, at) =>
    [...new Set([numbers.slice(0, 3).join("-"), numbers.slice(0, 2).join("-")])]
      .filter(Boolean)
      .map((number) => ({ at, municipality, town: townKey(town), number })),
  );
  const found = await database.query<{
    at: number;
    number: string;
    point: [number, number] | null;
  }>(
    `SELECT at, number, positions.houses -> (numbers.houses -> number ->> 1) AS point
     FROM json_to_recordset($1) AS wanted (at integer, municipality integer, town text, number text)
     JOIN house_numbers numbers USING (municipality, town)
     JOIN house_positions positions ON positions.municipality = wanted.municipality
       AND positions.town = numbers.houses -> number ->> 0
     ORDER BY length(number) DESC`,
    { bind: [JSON.stringify(candidates)], type: QueryTypes.SELECT },
  );
  const houses: (House | undefined)[] = [];
  for (const { at, number, point } of found) {
    if (point) houses[at] ??= { number, lat: point[0], lon: point[1] };
  }
  return houses;
}
