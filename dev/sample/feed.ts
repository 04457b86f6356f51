import { LINES, OPERATORS, type SampleLine } from "./lines";
import { type SampleNames, type StopKey, STOPS } from "./stops";

export type Row = Record<string, string | number>;

const PUBLISHER_URL = "https://example.org/";
const DAY_MIN = 24 * 60;
/** A stop's bays stand about 11 m apart. */
const BAY_DEGREES = 0.0001;
const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

interface Call {
  stop: StopKey;
  bay?: number;
  minute: number;
}

interface Trip {
  id: string;
  line: SampleLine;
  direction: number;
  calls: Call[];
}

function outwardCalls({ calls, bays }: SampleLine): Call[] {
  const entries = Object.entries(calls) as [StopKey, number][];
  return entries.map(([stop, minute]) => ({ stop, bay: bays?.[stop], minute }));
}

function tripsOf(line: SampleLine): Trip[] {
  const outward = outwardCalls(line);
  const lengthMin = outward[outward.length - 1].minute;
  const back = outward.map((call) => ({ ...call, minute: lengthMin - call.minute })).reverse();
  return [outward, back].flatMap((calls, direction) =>
    Array.from({ length: DAY_MIN / line.everyMin }, (_, turn) => {
      const start = line.first + turn * line.everyMin;
      return {
        id: `${line.names.en}/${direction}/${start}`,
        line,
        direction,
        calls: calls.map((call) => ({ ...call, minute: start + call.minute })),
      };
    }),
  );
}

function poleId({ stop, bay }: Call): string {
  return bay ? `${stop}-${bay}` : stop;
}

function poleRow(call: Call): Row {
  const { names, lat, lon } = STOPS[call.stop];
  return {
    stop_id: poleId(call),
    stop_name: names.ja,
    stop_lat: (lat + (call.bay ?? 0) * BAY_DEGREES).toFixed(5),
    stop_lon: lon,
    platform_code: call.bay ?? "",
  };
}

function stopTimeRows({ id, calls }: Trip): Row[] {
  return calls.map((call, index) => {
    const time = `${Math.floor(call.minute / 60)}:${String(call.minute % 60).padStart(2, "0")}:00`;
    return {
      trip_id: id,
      arrival_time: time,
      departure_time: time,
      stop_id: poleId(call),
      stop_sequence: index + 1,
    };
  });
}

function translationRows(table: string, field: string, named: { names: SampleNames }[]): Row[] {
  return named.flatMap(({ names: { ja, kana, en } }) =>
    Object.entries({ "ja-Hrkt": kana, en }).map(([language, translation]) => ({
      table_name: table,
      field_name: field,
      field_value: ja,
      language,
      translation,
    })),
  );
}

/** The sample timetable as GTFS: each file's rows, by its name. */
export function sampleFeed(): Record<string, Row[]> {
  const operators = Object.entries(OPERATORS);
  const poles = new Map(LINES.flatMap(outwardCalls).map((call) => [poleId(call), poleRow(call)]));
  const trips = LINES.flatMap(tripsOf);
  return {
    "feed_info.txt": [
      {
        feed_publisher_name: "Sorosoro sample (fictional)",
        feed_publisher_url: PUBLISHER_URL,
        feed_lang: "ja",
      },
    ],
    "agency.txt": operators.map(([id, { names }]) => ({
      agency_id: id,
      agency_name: names.ja,
      agency_url: PUBLISHER_URL,
      agency_timezone: "Asia/Tokyo",
    })),
    "stops.txt": [...poles.values()],
    "routes.txt": LINES.map(({ operator, names }) => ({
      route_id: names.en,
      agency_id: operator,
      route_short_name: names.ja,
      route_type: OPERATORS[operator].routeType,
    })),
    "calendar.txt": [
      {
        service_id: "daily",
        ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
        start_date: "20000101",
        end_date: "20991231",
      },
    ],
    "trips.txt": trips.map(({ id, line, direction, calls }) => ({
      trip_id: id,
      route_id: line.names.en,
      service_id: "daily",
      direction_id: direction,
      trip_headsign: STOPS[calls[calls.length - 1].stop].names.ja,
    })),
    "stop_times.txt": trips.flatMap(stopTimeRows),
    "fare_attributes.txt": operators.map(([id, { fareYen }]) => ({
      fare_id: id,
      agency_id: id,
      price: fareYen,
      currency_type: "JPY",
      payment_method: 0,
      transfers: 0,
    })),
    "fare_rules.txt": LINES.map(({ operator, names }) => ({
      fare_id: operator,
      route_id: names.en,
    })),
    "translations.txt": [
      ...translationRows("agency", "agency_name", Object.values(OPERATORS)),
      ...translationRows("routes", "route_short_name", LINES),
      ...translationRows("stops", "stop_name", Object.values(STOPS)),
      ...translationRows("trips", "trip_headsign", Object.values(STOPS)),
    ],
  };
}
