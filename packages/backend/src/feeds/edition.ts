import type { Day, Names, Point } from "@sorosoro/contract";

/** One published version of a feed, as it is stored and loaded. Records refer to others by index. */
export interface Edition {
  /** The first and last service days that it covers. */
  firstDay: Day;
  lastDay: Day;
  operators: Operator[];
  poles: Pole[];
  lines: Line[];
  headsigns: Names[];
  notes: string[];
  patterns: Pattern[];
  changeRules: ChangeRule[];
  services: Service[];
  /** The last day that `calendar_dates.txt` lists, if it changes the service on national holidays. */
  holidaysListedUntil?: Day;
  /** Fare tables, in yen: one fare for every ride, or one for each pair of calls. See `rideFare`. */
  fares: Uint16Array[];
  /** Encoded polylines. */
  shapes: string[];
}

export interface Operator {
  id: string;
  names: Names;
  phone?: string;
}

/** A bus pole or a platform: the very spot where a vehicle is boarded. */
export interface Pole extends Point {
  id: string;
  /** The stop's name, which is its parent's where the pole's own is only a bay. */
  names: Names;
  bay?: string;
  parentId?: string;
}

export interface Line {
  id: string;
  mode: "bus" | "train";
  routeType: number;
  /** As on the front of the vehicle. */
  names: Names;
  operator: number;
}

/** The bits of `Pattern.calls`. */
export const Call = {
  /** Anyone may board, with no booking. Never set on a pattern's last call. */
  boards: 1,
  /** Never set on a pattern's first call. */
  alights: 2,
  signalDriver: 4,
  /** Boarding needs a booking. */
  booked: 8,
  /** The feed leaves the time blank, calls it approximate, or gives only an interval. */
  estimated: 16,
} as const;

/**
 * The trips of a line that make the same calls, on whichever days, earliest start first. Equal
 * arrays are shared between patterns, so none may be changed.
 */
export interface Pattern {
  line: number;
  /** Its trips' `direction_id`. */
  direction?: number;

  /** By call: the pole, its `Call` bits, the headsign shown there, and its `stop_sequence`. */
  poles: Int32Array;
  calls: Int32Array;
  headsigns: Int32Array;
  sequences: Int32Array;

  /**
   * Seconds after a trip's start, at `timing * poles.length + call`, never decreasing along a trip.
   * Trips that take equally long share a timing. One array serves as both when no vehicle waits.
   */
  arrivals: Int32Array;
  departures: Int32Array;

  /** By trip: its first departure, in seconds after midnight; its timing; and its service. */
  starts: Int32Array;
  timings: Int32Array;
  services: Int32Array;
  /** By trip: a number that the edition's trips of one `block_id` share, or -1. */
  blocks?: Int32Array;

  /** Its trips' ids run together, and where each ends: see `tripId`. */
  tripIdText: string;
  tripIdEnds: Int32Array;
  /** By trip: its note, or -1. */
  notes?: Int32Array;
  /** Its fare table. */
  fares?: number;
  /** Its shape and, by call, the point of the shape at which it is made. */
  shape?: number;
  shapePoints?: Int32Array;
}

export interface Trip {
  pattern: Pattern;
  /** An index into the pattern's trips. */
  trip: number;
}

/** The days on which some trips run. */
export interface Service {
  /** A bit for each day of the week from Sunday's, the lowest, between its first and last days. */
  weekdays: number;
  firstDay: Day;
  lastDay: Day;
  added: Day[];
  removed: Day[];
  /** What a standard Japanese `service_id` says of national holidays. */
  onHolidays?: "runs" | "rests" | "asUsual";
}

/** What `transfers.txt` says of changing from one pole to another. */
export interface ChangeRule {
  from: number;
  to: number;
  /** Where the rule is only for some lines or trips. The most specific rule that fits applies. */
  fromLine?: number;
  toLine?: number;
  fromTripId?: string;
  toTripId?: string;
  forbidden: boolean;
  minSeconds: number;
}

/** What an edition runs on one service day. */
export interface DayServices {
  /** By service: 1 if it runs. */
  running: Uint8Array;
  /** Sunday's service stands in for a holiday that the feed doesn't list yet. */
  holidayUnconfirmed: boolean;
  /** Lines to leave out, because another feed has the same trips today. Nearly always absent. */
  replacedLines?: ReadonlySet<number>;
}

/** An edition as a server holds it, among all the others. */
export interface LoadedEdition {
  /** Names this very content among all that is ever stored. */
  key: string;
  feedId: string;
  /** Every feed that holds this timetable, its own first. */
  sameTimetable: readonly string[];
  /** The same object from one load to the next, for as long as it stays stored. */
  edition: Edition;
  /** Nothing on a day that it doesn't cover, or on which another edition is used in its place. */
  servicesOn(day: Day): DayServices | undefined;
}
