import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { zipSync } from "fflate";

/** A feed's files by name. An undefined one is left out. */
export type FeedFiles = Record<string, string | Uint8Array | undefined>;
type Columns = Record<string, string | number | undefined>;

export interface FeedSketch {
  operator?: string;
  /** The first and last days: `["20260401", "20270331"]`. 2020 to 2039 if left out. */
  runs?: [string, string];
  /**
   * By id, which is also the name: `[lat, lon]`, or any columns of stops.txt. A stop with no
   * position lies 2.2 km north of the one before it, from 35, 135.
   */
  stops?: Record<string, [number, number] | Columns>;
  /** By id, which is also the name: any columns of routes.txt, such as `{ route_type: 2 }`. */
  lines?: Record<string, Columns>;
  /**
   * `"12: A 08:00, B 08:10-08:12, C, D 08:30"` is a trip of line 12 that waits at B and has no time
   * at C. Other columns follow the line or the call: `"12 service_id=weekday block_id=x: A 08:00
   * pickup_type=3, …"`. Trips are t1, t2… and run `daily`; there are also `weekday`, `saturday`
   * and `sunday`.
   */
  trips: string[];
  /** Further files, or replacements: text, or rows. */
  files?: Record<string, FeedFiles[string] | Columns[]>;
}

const DAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const WEEKS = { daily: "1111111", weekday: "1111100", saturday: "0000010", sunday: "0000001" };

export function csv(rows: Columns[]): string {
  const header = [...new Set(rows.flatMap(Object.keys))];
  const cell = (value = "") => (/[",\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value);
  return [header, ...rows.map((row) => header.map((column) => cell(row[column]?.toString())))]
    .map((cells) => `${cells.join(",")}\n`)
    .join("");
}

/** The rows of calendar.txt, from each service's week, Monday first: `{ weekday: "1111100" }`. */
export function calendarRows(weeks, [start_date, end_date] = ["20200101", "20391231"]): Columns[] {
  return Object.entries<string>(weeks).map(([service_id, week]) => ({
    service_id,
    ...Object.fromEntries(DAYS.map((day, index) => [day, week[index]])),
    start_date,
    end_date,
  }));
}

function wordsAndColumns(text: string): [string[], Columns] {
  const parts = text.trim().split(/\s+/);
  const columns = parts.filter((part) => part.includes("=")).map((part) => part.split("="));
  return [parts.filter((part) => !part.includes("=")), Object.fromEntries(columns)];
}

function parseTrip(text: string, index: number) {
  const colon = text.indexOf(": ");
  const [[route_id], columns] = wordsAndColumns(text.slice(0, colon));
  const trip = { route_id, service_id: "daily", trip_id: `t${index + 1}`, ...columns };
  const calls = text
    .slice(colon + 1)
    .split(",")
    .map(wordsAndColumns)
    .map(([[stop_id, times = ""], more], call) => {
      const [arrival_time, departure_time = arrival_time] = times
        .split("-")
        .map((time) => time.replace(/^\d+:\d\d$/, "$&:00"));
      const { trip_id } = trip;
      return { trip_id, arrival_time, departure_time, stop_id, stop_sequence: call + 1, ...more };
    });
  return { trip, calls };
}

export function feedFiles(sketch: FeedSketch): FeedFiles {
  const { operator = "試験バス", runs, stops = {}, lines = {}, files } = sketch;
  const parsed = sketch.trips.map(parseTrip);
  const trips = parsed.map(({ trip }) => trip);
  const stopTimes = parsed.flatMap(({ calls }) => calls);
  const stopIds = new Set([...Object.keys(stops), ...stopTimes.map(({ stop_id }) => stop_id)]);
  const lineIds = new Set([...Object.keys(lines), ...trips.map(({ route_id }) => route_id)]);

  const tables = {
    "agency.txt": [
      {
        agency_id: "operator",
        agency_name: operator,
        agency_url: "https://bus.example/",
        agency_timezone: "Asia/Tokyo",
        agency_phone: "000-000-0000",
      },
    ],
    "stops.txt": [...stopIds].map((id, index) => {
      const given = stops[id];
      return {
        stop_id: id,
        stop_name: id,
        stop_lat: (35 + 0.02 * index).toFixed(2),
        stop_lon: 135,
        ...(Array.isArray(given) ? { stop_lat: given[0], stop_lon: given[1] } : given),
      };
    }),
    "routes.txt": [...lineIds].map((id) => ({
      route_id: id,
      agency_id: "operator",
      route_short_name: id,
      route_type: 3,
      ...lines[id],
    })),
    "calendar.txt": calendarRows(WEEKS, runs),
    "trips.txt": trips,
    "stop_times.txt": stopTimes,
    ...files,
  };
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, Array.isArray(rows) ? csv(rows) : rows]),
  );
}

function bytesOf(files: FeedFiles): [string, Buffer][] {
  return Object.entries(files).flatMap(([name, content]) =>
    content === undefined ? [] : [[name, Buffer.from(content)]],
  );
}

export function zipOf(files: FeedFiles): Buffer {
  return Buffer.from(zipSync(Object.fromEntries(bytesOf(files)), { mtime: "2026-01-01" }));
}

let scratch: string | undefined;
const removeScratch = () => void (scratch && rmSync(scratch, { recursive: true, force: true }));
// Vitest kills its workers, so they never see "exit". The benchmarks run without it.
if (process.env.VITEST) (await import("vitest")).afterAll(removeScratch);
else process.once("exit", removeScratch);

/** Writes files to a new temporary path that ends in `name`: a zip or, without `.zip`, a folder. */
export function writeFiles(files: FeedFiles, name = "gtfs.zip"): string {
  scratch ??= mkdtempSync(join(tmpdir(), "sorosoro-feeds-"));
  const path = join(mkdtempSync(join(scratch, "feed-")), name);
  if (name.endsWith(".zip")) {
    writeFileSync(path, zipOf(files));
    return path;
  }
  for (const [file, bytes] of bytesOf(files)) {
    mkdirSync(dirname(join(path, file)), { recursive: true });
    writeFileSync(join(path, file), bytes);
  }
  return path;
}

export function writeFeed(sketch: FeedSketch, name?: string): string {
  return writeFiles(feedFiles(sketch), name);
}
