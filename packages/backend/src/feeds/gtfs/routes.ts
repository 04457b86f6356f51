import type { Names } from "@sorosoro/contract";
import { completeNames } from "../../core/romanise";
import type { Line } from "../edition";
import { type Agency, agencyOf } from "./agencies";
import type { FeedTables } from "./feedTables";
import { COUNT } from "./fieldValues";
import { checkLimit } from "./limits";
import { lineName } from "./lineName";
import { readRecords, type Records } from "./records";
import type { Translate } from "./translations";

export interface Route {
  id: string;
  /** Absent for ferries, planes, lifts and taxis, which are left out. */
  mode?: Line["mode"];
  routeType: number;
  names: Names;
  agency: Agency;
}

/** Ranges of `route_type`, basic and extended. The first that fits applies. */
const MODES: [first: number, last: number, mode?: Line["mode"]][] = [
  [0, 2, "train"],
  [3, 3, "bus"],
  [5, 5, "train"], // Cable tram
  [7, 7, "train"], // Funicular
  [4, 6],
  [11, 11, "bus"], // Trolleybus
  [12, 12, "train"], // Monorail
  [200, 299, "bus"], // Coach
  [700, 899, "bus"],
  [100, 999, "train"],
  [1400, 1499, "train"], // Funicular
  [1501, 1501, "bus"], // A shared taxi, which is what many rural lines are
  [1000, 1799],
];

export async function readRoutes(
  tables: FeedTables,
  agencies: Records<Agency>,
  translate: Translate,
): Promise<Records<Route>> {
  const routes = await readRecords(
    tables,
    { file: "routes.txt", id: "route_id", columns: ["route_id", "route_type"] },
    (row, id): Route => {
      const routeType = row.required("route_type", COUNT);
      const [, , mode] =
        MODES.find(([first, last]) => first <= routeType && routeType <= last) ??
        row.refuse(`route_type ${routeType} is not a known kind of transport`);
      const field = (column: string): Names => translate(row.text(column), `routes.${column}`, id);
      const names =
        lineName(
          field("route_short_name"),
          field("route_long_name"),
          field("jp_parent_route_id"),
        ) ?? row.refuse("route_short_name and route_long_name are both empty");
      return { id, mode, routeType, names: completeNames(names), agency: agencyOf(row, agencies) };
    },
  );
  checkLimit("routes", routes.byId.size, "routes.txt");
  return routes;
}
