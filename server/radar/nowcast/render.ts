/** Gives the faded rain back its intensities, at the grid's own size. */

import { clamp } from '@/core/numbers';
import { TRACE_MM_PER_HOUR } from '@/core/radar/rain';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import type { Advected } from './advect';
import { BINS, BINS_PER_LOG, UNKNOWN } from './bins';
import { rescale } from './field';
import { PARAMETERS } from './parameters';
import { fromLog } from './pyramid';

/** Less than the map shows is forecast as dry. */
const LEAST_RATE = TRACE_MM_PER_HOUR * UNITS_PER_MM;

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
    const rate = Math.round(fromLog((match / BINS_PER_LOG) * damping));
    if (rate < LEAST_RATE) break;
    rates[bin] = Math.min(NO_DATA - 1, rate);
  }
  return rates;
}

/** Interpolation weights are whole numbers out of `WHOLE`, which keeps the loops in integers. */
const SHIFT = 8;
const WHOLE = 1 << SHIFT;

/** For each grid cell along one axis: its own working cell, the next nearest, and that one's weight. */
interface Taps {
  own: Int32Array;
  next: Int32Array;
  weight: Int32Array;
}

function tapsFor(cells: number, factor: number): Taps {
  const last = Math.ceil(cells / factor) - 1;
  const taps = {
    own: new Int32Array(cells),
    next: new Int32Array(cells),
    weight: new Int32Array(cells),
  };
  for (let at = 0; at < cells; at++) {
    const own = Math.floor(at / factor);
    const offset = rescale(at, factor) - own;
    taps.own[at] = own;
    taps.next[at] = clamp(own + Math.sign(offset), 0, last);
    taps.weight[at] = Math.round(Math.abs(offset) * WHOLE);
  }
  return taps;
}

/** Unknown cells don't blend. */
function mix(near: number, far: number, weight: number): number {
  return (near << SHIFT) + ((near | far) < 0 ? 0 : Math.imul(far - near, weight));
}

/** The runs of a working row, as pairs of ends, where it or the cells around it have rain. */
function wetRuns({ width, height, bins }: Advected, y: number, wetFrom: number): number[] {
  const own = y * width;
  const above = y > 0 ? own - width : own;
  const below = y < height - 1 ? own + width : own;
  const runs: number[] = [];
  for (let x = 0; x < width; x++) {
    if (bins[own + x]! < wetFrom && bins[above + x]! < wetFrom && bins[below + x]! < wetFrom)
      continue;
    const end = Math.min(width, x + 2);
    if (runs.length > 0 && runs[runs.length - 1]! >= x - 1) runs[runs.length - 1] = end;
    else runs.push(Math.max(0, x - 1), end);
  }
  return runs;
}

/** Leaves a row dry, except where it is unknown. */
function clearRow({ width, bins }: Advected, y: number, factor: number, out: Uint16Array): void {
  out.fill(0);
  const row = bins.subarray(y * width, (y + 1) * width);
  for (let from = row.indexOf(UNKNOWN); from >= 0;) {
    let to = from;
    while (to < width && row[to] === UNKNOWN) to++;
    out.fill(NO_DATA, from * factor, to * factor);
    from = row.indexOf(UNKNOWN, to);
  }
}

/** Each call reuses one frame. Most of a frame is dry or unknown, so only the rain is interpolated. */
export function createRenderer(
  shape: GridShape,
  factor: number,
): (advected: Advected, lead: number) => Uint16Array {
  const columns = tapsFor(shape.width, factor);
  const rows = tapsFor(shape.height, factor);
  const frame = new Uint16Array(shape.width * shape.height);
  const line = new Int32Array(Math.ceil(shape.width / factor));
  const background = new Uint16Array(shape.width);

  function paintRun(
    { width, bins }: Advected,
    row: number,
    from: number,
    to: number,
    rates: Uint16Array,
  ): void {
    const near = rows.own[row]! * width;
    const far = rows.next[row]! * width;
    const down = rows.weight[row]!;
    for (let x = Math.max(0, from - 1), end = Math.min(width, to + 1); x < end; x++) {
      line[x] = mix(bins[near + x]!, bins[far + x]!, down);
    }
    const { own, next, weight } = columns;
    const start = row * shape.width;
    for (let x = from * factor, end = Math.min(shape.width, to * factor); x < end; x++) {
      const bin = mix(line[own[x]!]!, line[next[x]!]!, weight[x]!);
      if (bin >= 0) frame[start + x] = rates[bin >> (2 * SHIFT)]!;
    }
  }

  return (advected, lead) => {
    const rates = matchRates(advected, lead);
    const firstWet = rates.findIndex((rate) => rate > 0);
    for (let y = 0; y < advected.height; y++) {
      clearRow(advected, y, factor, background);
      const runs = firstWet < 0 ? [] : wetRuns(advected, y, firstWet);
      for (let row = y * factor; row < Math.min(shape.height, (y + 1) * factor); row++) {
        frame.set(background, row * shape.width);
        for (let at = 0; at < runs.length; at += 2)
          paintRun(advected, row, runs[at]!, runs[at + 1]!, rates);
      }
    }
    return frame;
  };
}
