import { quote } from "../../core/inputError";
import { remember } from "../../core/remember";
import { fareIndex, UNKNOWN_FARE } from "../rideFare";
import { type Agency, agencyOf } from "./agencies";
import type { FeedTables } from "./feedTables";
import { YEN } from "./fieldValues";
import { checkLimit } from "./limits";
import { readRecords, type Records } from "./records";
import type { Route } from "./routes";
import type { Row } from "./row";
import { type Fare, type FareRule, Tariff } from "./tariff";

/** A pattern's fare table, from its route and the zone of each call. */
export type FaresOf = (route: Route, zones: string[]) => Uint16Array | undefined;

function readFare(row: Row, agencies: Records<Agency>): Fare {
  const currency = row.text("currency_type").normalize("NFKC");
  if (!/^(JPY|円|)$/i.test(currency)) row.refuse(`currency_type ${quote(currency)} is not JPY`);
  return {
    yen: Math.min(row.required("price", YEN), UNKNOWN_FARE),
    agency: row.text("agency_id") ? agencyOf(row, agencies) : undefined,
  };
}

function readRule(row: Row): FareRule {
  return {
    route: row.text("route_id"),
    origin: row.text("origin_id"),
    destination: row.text("destination_id"),
    contains: row.text("contains_id"),
  };
}

function fareTable(tariff: Tariff, route: Route, zones: string[]): Uint16Array {
  const fareOf = tariff.along(route, zones);
  const fares = new Uint16Array(fareIndex(0, zones.length));
  for (let alight = 1; alight < zones.length; alight++) {
    for (let board = 0; board < alight; board++) {
      fares[fareIndex(board, alight)] = fareOf(board, alight);
    }
  }
  return fares.every((fare) => fare === fares[0]) ? fares.slice(0, 1) : fares;
}

export async function readFares(tables: FeedTables, agencies: Records<Agency>): Promise<FaresOf> {
  const fares = await readRecords(
    tables,
    { file: "fare_attributes.txt", id: "fare_id", columns: ["fare_id", "price"], optional: true },
    (row) => readFare(row, agencies),
  );
  if (fares.byId.size === 0) return () => undefined;

  // What can't be read still counts, at an unknown price: otherwise another fare would be quoted.
  const unreadable: Fare = { yen: UNKNOWN_FARE };
  const tariff = new Tariff([...fares.byId.keys()].map((id) => fares.get(id) ?? unreadable));
  await tables.read(
    { file: "fare_rules.txt", columns: ["fare_id"], optional: true },
    (row) => tariff.add(readRule(row), fares.referredToBy(row, "fare_id")),
    (row) => tariff.add(readRule(row), unreadable),
  );

  const known = new Map<string, Uint16Array>();
  let pairCount = 0;
  return (route, zones) => {
    const table = remember(known, [route.id, ...zones].join("\0"), () => {
      pairCount += fareIndex(0, zones.length);
      checkLimit("fares between pairs of stops", pairCount);
      return fareTable(tariff, route, zones);
    });
    return table.length === 1 && table[0] === UNKNOWN_FARE ? undefined : table;
  };
}
