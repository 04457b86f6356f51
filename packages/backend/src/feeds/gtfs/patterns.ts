import type { Names } from "@sorosoro/contract";
import type { Edition, Line, Operator, Pattern, Pole, Service } from "../edition";
import { contentKey, Numbering } from "../numbering";
import type { FaresOf } from "./fares";
import type { HeadsignsOf } from "./headsigns";
import type { Route } from "./routes";
import type { ShapeOf } from "./shapes";
import type { TripGroup } from "./tripGroups";

export interface PatternDetails {
  headsignsOf: HeadsignsOf;
  faresOf: FaresOf;
  shapeOf: ShapeOf;
}

export type Network = Omit<Edition, "firstDay" | "lastDay" | "changeRules" | "holidaysListedUntil">;

function timesOf({ stopTimes, timings }: TripGroup): Pick<Pattern, "arrivals" | "departures"> {
  const callCount = stopTimes.length;
  const arrivals = new Int32Array(timings.values.length * callCount);
  const departures = new Int32Array(arrivals.length);
  timings.values.forEach((timing, index) => {
    arrivals.set(timing.subarray(0, callCount), index * callCount);
    departures.set(timing.subarray(callCount), index * callCount);
  });
  const waits = departures.some((departure, index) => departure !== arrivals[index]);
  return { arrivals, departures: waits ? departures : arrivals };
}

function tripIdsOf(ids: string[]): Pick<Pattern, "tripIdText" | "tripIdEnds"> {
  let end = 0;
  return { tripIdText: ids.join(""), tripIdEnds: Int32Array.from(ids, (id) => (end += id.length)) };
}

/** Nothing if every text is empty. */
function numberTexts(numbering: Numbering<string>, texts: string[]): Int32Array | undefined {
  if (!texts.some(Boolean)) return undefined;
  return Int32Array.from(texts, (text) => (text ? numbering.indexOf(text) : -1));
}

/** Makes a pattern of each group, and lists what the patterns refer to and nothing else. */
export function buildNetwork(groups: TripGroup[], details: PatternDetails): Network {
  const operators = new Numbering<Operator>();
  const poles = new Numbering<Pole>();
  const routes = new Numbering<Route>();
  const headsigns = new Numbering<Names>();
  const notes = new Numbering<string>();
  const services = new Numbering<Service>();
  const fares = new Numbering<Uint16Array>();
  const shapes = new Numbering<string>();
  const blocks = new Numbering<string>();

  const patterns = groups.map((group): Pattern => {
    const { route, direction, shapeId } = group.trip;
    const { stopTimes } = group;
    const stops = stopTimes.map(({ stop }) => stop);
    const runs = group.runs.toSorted((a, b) => a.start - b.start);
    const fareTable = details.faresOf(
      route,
      stops.map(({ zone }) => zone),
    );
    const shape = details.shapeOf(
      shapeId,
      stops.map(({ pole }) => pole),
    );
    return {
      line: routes.indexOf(route),
      direction,
      poles: Int32Array.from(stops, ({ pole }) => poles.indexOf(pole)),
      calls: Int32Array.from(stopTimes, ({ call }) => call),
      headsigns: Int32Array.from(details.headsignsOf(group), (names) =>
        headsigns.indexOf(names, JSON.stringify(names)),
      ),
      sequences: Int32Array.from(stopTimes, ({ sequence }) => sequence),
      ...timesOf(group),
      starts: Int32Array.from(runs, ({ start }) => start),
      timings: Int32Array.from(runs, ({ timing }) => timing),
      services: Int32Array.from(runs, ({ trip }) => services.indexOf(trip.service)),
      blocks: numberTexts(
        blocks,
        runs.map(({ trip }) => trip.blockId),
      ),
      ...tripIdsOf(runs.map(({ id }) => id)),
      notes: numberTexts(
        notes,
        runs.map(({ trip }) => trip.note),
      ),
      fares: fareTable && fares.indexOf(fareTable, contentKey(fareTable)),
      shape: shape && shapes.indexOf(shape.polyline),
      shapePoints: shape?.points,
    };
  });

  const lines = routes.values.map(
    ({ agency, ...line }) => ({ ...line, operator: operators.indexOf(agency.operator) }) as Line,
  );
  return {
    operators: operators.values,
    poles: poles.values,
    lines,
    headsigns: headsigns.values,
    notes: notes.values,
    services: services.values,
    fares: fares.values,
    shapes: shapes.values,
    patterns,
  };
}
