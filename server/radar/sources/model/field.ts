/** The smooth field of rain that a model map shows, from its lattice and the place's own rate. */

import { clamp, lerp } from '@/core/numbers';

import type { Grid, Position } from '../../grid/geometry';

/** The place's own rate holds this far around it, which takes in the four cells that it lies between. */
const OWN_RATE_KM = 6;
/** It fades out by half a step of the lattice, where its points know better. */
const OWN_RATE_GONE_KM = 20;

export interface OwnRate extends Position {
  mmPerHour: number;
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
      const before = values[row * length + Math.max(from - 1, 0)]!;
      const after = values[row * length + Math.min(from + 2, length - 1)]!;
      const a = Number.isNaN(before) ? b : before;
      const d = Number.isNaN(after) ? c : after;
      const bend = 2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a);
      result[to * rows + row] = b + 0.5 * t * (c - a + t * bend);
    }
  }
  return result;
}

function blendIn(roots: Float32Array, { width, cellKm }: Grid, own: OwnRate): void {
  const ownRoot = Math.sqrt(own.mmPerHour);
  for (let at = 0; at < roots.length; at++) {
    const eastKm = ((at % width) + 0.5 - own.col) * cellKm.x;
    const southKm = (Math.floor(at / width) + 0.5 - own.row) * cellKm.y;
    const km = Math.sqrt(eastKm ** 2 + southKm ** 2);
    const far = (km - OWN_RATE_KM) / (OWN_RATE_GONE_KM - OWN_RATE_KM);
    if (far <= 0) roots[at] = ownRoot;
    else if (far < 1) roots[at] = lerp(ownRoot, roots[at]!, far * far * (3 - 2 * far));
  }
}

/** Rates for a square grid's cells. Blending their roots keeps a downpour from smearing wide. */
export function rainField(lattice: (number | null)[], grid: Grid, own?: OwnRate): Float32Array {
  const side = Math.sqrt(lattice.length);
  const points = Float32Array.from(lattice, (rate) => Math.sqrt(rate ?? NaN));
  const roots = stretchRows(stretchRows(points, side, grid.width), side, grid.width);
  if (own) blendIn(roots, grid, own);
  return roots.map((root) => Math.max(0, root) ** 2);
}
