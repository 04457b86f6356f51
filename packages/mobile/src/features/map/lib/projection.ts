import { METRES_PER_DEGREE, type Point, RADIANS_PER_DEGREE } from "@sorosoro/contract";

/** A lone point, or a few close together, are drawn with this much ground around them. */
const MIN_SPAN_M = 200;

export type Size = { width: number; height: number };
export type Projection = {
  place(point: Point): { x: number; y: number };
  metresPerPixel: number;
};

/** Fits points into a box, north up and at one scale in both directions. */
export function fitProjection(points: readonly Point[], size: Size, padding: number): Projection {
  const lat = extent(points.map((point) => point.lat));
  const lon = extent(points.map((point) => point.lon));
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(lat.middle * RADIANS_PER_DEGREE);
  const metresPerPixel = Math.max(
    Math.max(MIN_SPAN_M, lon.span * metresPerDegreeEast) / Math.max(1, size.width - 2 * padding),
    Math.max(MIN_SPAN_M, lat.span * METRES_PER_DEGREE) / Math.max(1, size.height - 2 * padding),
  );
  return {
    metresPerPixel,
    place: (point) => ({
      x: size.width / 2 + ((point.lon - lon.middle) * metresPerDegreeEast) / metresPerPixel,
      y: size.height / 2 - ((point.lat - lat.middle) * METRES_PER_DEGREE) / metresPerPixel,
    }),
  };
}

function extent(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** The longest round distance (1, 2 or 5 and zeros) that fits in a scale bar. */
export function scaleBarMetres(maxMetres: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  return ([5, 2].find((step) => step * magnitude <= maxMetres) ?? 1) * magnitude;
}
