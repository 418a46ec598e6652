/** Modelled rain at a square lattice of points. */

import { z } from 'zod';

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';

import type { Grid } from '../../grid/geometry';

import type { Rates } from './rates';

/** For each step of time, its start and the mm/h at each point, row by row. */
const stepsSchema = z.array(z.object({ time: z.number(), rates: z.array(z.number().nullable()) }));

export const latticeSchema = z.object({
  fetchedAt: z.number(),
  quarters: stepsSchema,
  /** A lattice that an earlier release stored has none. */
  hours: stepsSchema.default([]),
});

export type LatticeStep = z.infer<typeof stepsSchema>[number];
export type Lattice = z.infer<typeof latticeSchema>;

/**
 * The index of the point that stands for each of the lattice's. A corner takes its inner
 * neighbour's rain, since it lies farthest from anyone who looks at the map.
 */
function standIns(side: number): number[] {
  const isEdge = (step: number): boolean => step === 0 || step === side - 1;
  const inward = (step: number): number => (step === 0 ? 1 : side - 2);
  return Array.from({ length: side * side }, (_, at) => {
    const [col, row] = [at % side, Math.floor(at / side)];
    return isEdge(col) && isEdge(row) ? inward(row) * side + inward(col) : at;
  });
}

function askedPoints(side: number): number[] {
  return standIns(side).filter((point, at) => point === at);
}

/** The spots to ask for: the centres of `side` × `side` equal parts of the grid. */
export function latticeSpots(grid: Grid, side: number): Coordinates[] {
  return askedPoints(side).map((at) => {
    const col = (((at % side) + 0.5) * grid.width) / side;
    const row = ((Math.floor(at / side) + 0.5) * grid.height) / side;
    const { lat, lon } = grid.coordinatesAt({ col, row });
    return { lat: round(lat, 3), lon: round(lon, 3) };
  });
}

/** From the answers for `latticeSpots`. */
export function latticeOf(answers: Rates[], side: number, fetchedAt: number): Lattice {
  const asked = askedPoints(side);
  const points = standIns(side).map((point) => answers[asked.indexOf(point)]!);
  const stepsOf = (length: keyof Rates): LatticeStep[] =>
    [...answers[0]![length].keys()].map((time) => ({
      time,
      rates: points.map((rates) => rates[length].get(time) ?? null),
    }));
  return { fetchedAt, quarters: stepsOf('quarters'), hours: stepsOf('hours') };
}
