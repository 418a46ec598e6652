/** Gives the faded rain back its intensities, at the grid's own size. */

import { type Advected, BINS, BINS_PER_LOG, type Source, UNKNOWN } from './advect';
import { rescale } from './field';
import { NO_DATA } from './grid';
import { PARAMETERS } from './parameters';
import { fromLog } from './pyramid';

/** The rate for each bin: the scan's rate of the same rank, so that heavy cores stay heavy. */
function matchRates({ faded, sharp }: Advected, lead: number): Uint16Array {
  const spread = 1 + PARAMETERS.spreadPerHour * Math.sqrt(lead / 60);
  const damping = Math.exp((-PARAMETERS.dampingPerHour * lead) / 60);
  const rates = new Uint16Array(BINS);
  let match = BINS;
  let matched = 0;
  for (let bin = BINS - 1, above = 0; bin > 0; above += faded[bin--]!) {
    const rank = (above + faded[bin]! / 2) / spread;
    while (match > 0 && matched <= rank) matched += sharp[--match]!;
    rates[bin] = Math.min(NO_DATA - 1, Math.round(fromLog((match / BINS_PER_LOG) * damping)));
  }
  return rates;
}

export function render(
  { shape, factor }: Source,
  advected: Advected,
  lead: number,
  out: Uint16Array,
): void {
  const { width, height, bins } = advected;
  const rates = matchRates(advected, lead);
  const wetFrom = rates.findIndex((rate) => rate > 0) >>> 0;
  // One line of the working grid at the row's height, with a copy of each end beyond it.
  const line = new Float32Array(width + 2);
  const offsets = Float32Array.from({ length: factor }, (_, part) => rescale(part, factor));

  for (let row = 0; row < shape.height; row++) {
    const y = Math.floor(row / factor);
    const offset = offsets[row % factor]!;
    const own = y * width;
    const other = Math.max(0, Math.min(height - 1, y + Math.sign(offset))) * width;
    const share = Math.abs(offset);
    for (let x = 0; x < width; x++) {
      const near = bins[own + x]!;
      const far = bins[other + x]!;
      line[x + 1] = near === UNKNOWN || far === UNKNOWN ? near : near + (far - near) * share;
    }
    line[0] = line[1]!;
    line[width + 1] = line[width]!;

    const end = (row + 1) * shape.width;
    for (let x = 1, at = row * shape.width; at < end; x++) {
      const here = line[x]!;
      const stop = Math.min(end, at + factor);
      if (here === UNKNOWN) {
        while (at < stop) out[at++] = NO_DATA;
      } else if (here < wetFrom && line[x - 1]! < wetFrom && line[x + 1]! < wetFrom) {
        while (at < stop) out[at++] = 0;
      } else {
        for (let part = 0; at < stop; part++) {
          const shift = offsets[part]!;
          const beside = line[shift < 0 ? x - 1 : x + 1]!;
          const bin = beside === UNKNOWN ? here : here + (beside - here) * Math.abs(shift);
          out[at++] = rates[(bin + 0.5) | 0]!;
        }
      }
    }
  }
}
