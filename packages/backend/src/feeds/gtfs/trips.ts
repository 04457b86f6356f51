import { quote } from "../../core/inputError";
import type { Service } from "../edition";
import type { FeedTables } from "./feedTables";
import { FLAG } from "./fieldValues";
import { readRecords, type Records } from "./records";
import type { Route } from "./routes";
import { RowError } from "./rowError";
import { onOneLine } from "./translations";

export interface Trip {
  id: string;
  route: Route;
  service: Service;
  headsign: string;
  direction?: number;
  blockId: string;
  shapeId: string;
  note: string;
}

export interface Trips {
  records: Records<Trip>;
  /** A fault of a trip as a whole, which is laid at its row of trips.txt. */
  faultOf(trip: Trip, cause: string): RowError;
}

export async function readTrips(
  tables: FeedTables,
  routes: Records<Route>,
  services: Records<Service>,
): Promise<Trips> {
  const lines = new Map<string, number>();
  const records = await readRecords(
    tables,
    { file: "trips.txt", id: "trip_id", columns: ["trip_id", "route_id", "service_id"] },
    (row, id): Trip => {
      lines.set(id, row.line);
      return {
        id,
        route: routes.referredToBy(row, "route_id"),
        service: services.referredToBy(row, "service_id"),
        headsign: row.text("trip_headsign"),
        // Only alerts use the direction, so a wrong one is not worth a trip.
        direction: row.text("direction_id") ? FLAG.parse(row.text("direction_id")) : undefined,
        blockId: row.text("block_id"),
        shapeId: row.text("shape_id"),
        note: onOneLine(row.text("jp_trip_desc")),
      };
    },
  );
  return {
    records,
    faultOf: ({ id }, cause) =>
      new RowError("trips.txt", lines.get(id) ?? 0, `trip ${quote(id)} ${cause}`),
  };
}
