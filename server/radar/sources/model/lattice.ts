/** Modelled rain at a square lattice of points, and the smooth grid that is drawn from it. */

import { z } from 'zod';

import { clamp, round } from '@/core/numbers';
import type { OpenMeteo } from '@/core/open-meteo/client';
import { readColumns, type Reply, unreadable } from '@/core/open-meteo/reply';
import { HOUR_VARIABLES, variableList } from '@/core/open-meteo/variables';
import { HOUR, MINUTE } from '@/core/time';

import type { Grid } from '../../grid/geometry';

export const QUARTER = 15 * MINUTE;

const FIELDS = ['precipMm'] as const;
/** A point costs one call however many hours it has, so this covers the whole time it is kept. */
const QUERY = {
  minutely_15: variableList(HOUR_VARIABLES, FIELDS),
  hourly: variableList(HOUR_VARIABLES, FIELDS),
  past_minutely_15: 8,
  forecast_minutely_15: 36,
  past_hours: 2,
  forecast_hours: 11,
  timeformat: 'unixtime',
};
/** Keeps the address short enough for any server. */
const POINTS_PER_REQUEST = 100;

export const latticeSchema = z.object({
  fetchedAt: z.number(),
  /** For each quarter of an hour, its start and the mm/h at each point, row by row. */
  quarters: z.array(z.object({ time: z.number(), rates: z.array(z.number().nullable()) })),
});

export type Lattice = z.infer<typeof latticeSchema>;

/** The rate in each quarter of an hour, by its start. Sums are stamped at their end. */
function readRates(reply: Reply): Map<number, number | null> {
  const sums = (section: 'minutely_15' | 'hourly'): Map<number, number | null> => {
    const { time, precipMm } = readColumns(reply, section, HOUR_VARIABLES, FIELDS);
    return new Map(time.map((end, row) => [end, precipMm[row] ?? null]));
  };
  const [quarters, hours] = [sums('minutely_15'), sums('hourly')];
  return new Map(
    [...quarters].map(([end, mm]) => {
      const hourEnd = Math.ceil(end / HOUR) * HOUR;
      // Where the provider quarters an hour's sum, its rounding loses drizzle.
      const isLost = [0, 1, 2, 3].every((back) => quarters.get(hourEnd - back * QUARTER) === 0);
      const rate = isLost ? (hours.get(hourEnd) ?? 0) : mm === null ? null : mm * (HOUR / QUARTER);
      return [end - QUARTER, rate];
    }),
  );
}

/** The points are the centres of `side` × `side` equal parts of the grid. */
export async function fetchLattice(
  openMeteo: OpenMeteo,
  grid: Grid,
  side: number,
  fetchedAt: number,
): Promise<Lattice> {
  const spots = Array.from({ length: side * side }, (_, at) => {
    const col = (((at % side) + 0.5) * grid.width) / side;
    const row = ((Math.floor(at / side) + 0.5) * grid.height) / side;
    const { lat, lon } = grid.coordinatesAt({ col, row });
    return { lat: round(lat, 3), lon: round(lon, 3) };
  });
  const points: Map<number, number | null>[] = [];
  for (let from = 0; from < spots.length; from += POINTS_PER_REQUEST) {
    const some = spots.slice(from, from + POINTS_PER_REQUEST);
    points.push(
      ...(await openMeteo.batch('forecast', some, QUERY, { urgent: true })).map(readRates),
    );
  }
  const quarters = [...(points[0]?.keys() ?? [])].map((time) => ({
    time,
    rates: points.map((rates) => rates.get(time) ?? null),
  }));
  if (!quarters.some(({ time }) => Math.abs(time - fetchedAt) <= QUARTER)) {
    throw unreadable('it has no rain for the present');
  }
  return { fetchedAt, quarters };
}

/** Catmull-Rom along each row. The result is transposed, so that two passes make a square. */
function stretchRows(values: Float32Array, length: number, size: number): Float32Array {
  const rows = values.length / length;
  const result = new Float32Array(rows * size);
  for (let to = 0; to < size; to++) {
    const position = clamp(((to + 0.5) * length) / size - 0.5, 0, length - 1);
    const from = Math.floor(position);
    const t = position - from;
    for (let row = 0; row < rows; row++) {
      const b = values[row * length + from]!;
      const c = values[row * length + Math.min(from + 1, length - 1)]!;
      // An unknown point spoils only the stretches that it ends.
      const [a, d] = [Math.max(from - 1, 0), Math.min(from + 2, length - 1)].map((at, end) => {
        const value = values[row * length + at]!;
        return Number.isNaN(value) ? (end ? c : b) : value;
      }) as [number, number];
      const bend = 2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a);
      result[to * rows + row] = b + 0.5 * t * (c - a + t * bend);
    }
  }
  return result;
}

/** Rates for `size` × `size` cells. Blending their roots keeps a downpour from smearing wide. */
export function smoothRates(rates: (number | null)[], size: number): Float32Array {
  const side = Math.sqrt(rates.length);
  const roots = Float32Array.from(rates, (rate) => Math.sqrt(rate ?? NaN));
  const stretched = stretchRows(stretchRows(roots, side, size), side, size);
  return stretched.map((root) => Math.max(0, root) ** 2);
}
