import type { Point } from "@sorosoro/contract";
import { mostCentral } from "../core/mostCentral";
import type { EditionSummary } from "./models";
import type { FeedContent } from "./readFeed";

const SQUARES_PER_DEGREE = 20;

/** The map squares, about 5 km across, that hold any of these points. */
export function squaresOf(points: readonly Point[]): number[] {
  const step = (degrees: number): number => Math.floor(degrees * SQUARES_PER_DEGREE);
  return [...new Set(points.map(({ lat, lon }) => step(lat) * step(360) + step(lon)))];
}

export function summaryOf({ edition, publisher, attributions }: FeedContent): EditionSummary {
  const lines = new Set(edition.lines.map(({ operator, names }) => `${operator} ${names.ja}`));
  const central = edition.poles.length > 0 ? mostCentral(edition.poles) : undefined;
  return {
    publisher,
    attributions,
    operators: edition.operators.map(({ names }) => names),
    poleCount: edition.poles.length,
    lineCount: lines.size,
    tripCount: edition.patterns.reduce((count, { starts }) => count + starts.length, 0),
    centre: central && { lat: central.lat, lon: central.lon },
  };
}
