import { type Coordinates, radians, wrapLongitude } from '@/core/geo';
import { round } from '@/core/numbers';

import type { Geometry } from '../grid/geometry';

const KM_PER_DEGREE = 111.2;

/** The nearest of a fixed set of centres about `spacingKm` apart, so that neighbours share one. */
export function regionCentre({ lat, lon }: Coordinates, spacingKm: number): Coordinates {
  const latStep = 90 / Math.round((90 * KM_PER_DEGREE) / spacingKm);
  const centreLat = Math.round(lat / latStep) * latStep;
  const parallelKm = 360 * KM_PER_DEGREE * Math.cos(radians(centreLat));
  const lonStep = 360 / Math.max(1, Math.round(parallelKm / spacingKm));
  const centreLon = wrapLongitude(round(Math.round(lon / lonStep) * lonStep, 3));
  return { lat: round(centreLat, 3), lon: round(centreLon, 3) };
}

export function regionKey({ lat, lon }: Coordinates): string {
  return `${lat}_${lon}`;
}

/** A square in a projection of its own, so that 180° and the poles are places like any other. */
export function squareAround({ lat, lon }: Coordinates, sideKm: number, cells: number): Geometry {
  const half = sideKm * 500;
  return {
    proj: `+proj=laea +lat_0=${lat} +lon_0=${lon} +R=6371000 +units=m`,
    corners: { xMin: -half, yMin: -half, xMax: half, yMax: half },
    width: cells,
    height: cells,
  };
}
