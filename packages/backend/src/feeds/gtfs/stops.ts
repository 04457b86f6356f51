import type { Names } from "@sorosoro/contract";
import { completeNames } from "../../core/romanise";
import type { Pole } from "../edition";
import { bayIn, bayOfPlatformCode } from "./bay";
import type { FeedTables } from "./feedTables";
import { LATITUDE, LONGITUDE, wholeNumber } from "./fieldValues";
import { readRecords, type Records } from "./records";
import type { Row } from "./row";
import type { Translate } from "./translations";

/** A row of stops.txt: a pole, a station, an entrance. */
export interface Location {
  names: Names;
  zone: string;
  pole?: Pole;
}

export type PoleLocation = Required<Location>;

const LOCATION_TYPE = wholeNumber(0, 4);
const STATION = 1;

function readLocation(row: Row, id: string, translate: Translate): Location {
  const type = row.optional("location_type", LOCATION_TYPE) ?? 0;
  const parentId = row.text("parent_station");
  const name = type > STATION ? row.text("stop_name") : row.requiredText("stop_name");
  const names = translate(name, "stops.stop_name", id);
  const zone = row.text("zone_id");
  // The reference forbids a trip to call at a station, but small feeds have them do so.
  if (type > STATION || (type === STATION && !row.text("stop_lat"))) return { names, zone };

  const lat = row.required("stop_lat", LATITUDE);
  const lon = row.required("stop_lon", LONGITUDE);
  if (lat === 0 && lon === 0) row.refuse("stop_lat and stop_lon are both 0");
  const bay = bayOfPlatformCode(row.text("platform_code"));
  const pole = { id, lat, lon, names, ...(bay && { bay }), ...(parentId && { parentId }) };
  return { names, zone, pole };
}

function takeFromParent(location: PoleLocation, parent: Location): void {
  const { pole } = location;
  location.zone ||= parent.zone;
  const rest = pole.names.ja.replace(parent.names.ja, "");
  const bay = bayIn(rest);
  if (bay) {
    pole.bay ??= bay;
    pole.names = parent.names;
  } else if (!rest) {
    pole.names = { ...parent.names, ...pole.names };
  }
}

export function isPole(location: Location): location is PoleLocation {
  return location.pole !== undefined;
}

export async function readStops(
  tables: FeedTables,
  translate: Translate,
): Promise<Records<Location>> {
  const stops = await readRecords(
    tables,
    { file: "stops.txt", id: "stop_id", columns: ["stop_id", "stop_name", "stop_lat", "stop_lon"] },
    (row, id) => readLocation(row, id, translate),
  );
  for (const location of stops.values().filter(isPole)) {
    const parent = stops.get(location.pole.parentId ?? "");
    if (parent) takeFromParent(location, parent);
    location.pole.names = completeNames(location.pole.names);
  }
  return stops;
}
