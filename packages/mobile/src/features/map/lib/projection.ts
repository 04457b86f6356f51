import { METRES_PER_DEGREE, type Point, RADIANS_PER_DEGREE } from "@sorosoro/contract";
import { regionAround } from "@/services/map/region";

export interface Size {
  width: number;
  height: number;
}

interface Projection {
  place: (point: Point) => { x: number; y: number };
  metresPerPixel: number;
}

/** Fits points into a box, north up and at one scale in both directions. */
export function fitProjection(points: readonly Point[], { width, height }: Size): Projection {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = regionAround(points);
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
  const metresPerPixel = Math.max(
    (longitudeDelta * metresPerDegreeEast) / width,
    (latitudeDelta * METRES_PER_DEGREE) / height,
  );
  return {
    metresPerPixel,
    place: ({ lat, lon }) => ({
      x: width / 2 + ((lon - longitude) * metresPerDegreeEast) / metresPerPixel,
      y: height / 2 - ((lat - latitude) * METRES_PER_DEGREE) / metresPerPixel,
    }),
  };
}

/** The longest round distance (1, 2 or 5 and zeros) that fits in a scale bar. */
export function scaleBarMetres(maxMetres: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  return ([5, 2].find((step) => step * magnitude <= maxMetres) ?? 1) * magnitude;
}
