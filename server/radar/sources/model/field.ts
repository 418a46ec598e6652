/** The smooth field of rain that a model map shows, from its lattice. */

import { clamp } from '@/core/numbers';

import type { Grid } from '../../grid/geometry';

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

/** Rates for a square grid's cells. Blending their roots keeps a downpour from smearing wide. */
export function rainField(lattice: (number | null)[], grid: Grid): Float32Array {
  const side = Math.sqrt(lattice.length);
  const points = Float32Array.from(lattice, (rate) => Math.sqrt(rate ?? NaN));
  const roots = stretchRows(stretchRows(points, side, grid.width), side, grid.width);
  return roots.map((root) => Math.max(0, root) ** 2);
}
