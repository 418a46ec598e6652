/** Carries the evolved rain along its paths, on the working grid. */

import { binOf, BINS, UNKNOWN } from './bins';
import { type Field, rescale, sample } from './field';
import { PARAMETERS } from './parameters';
import { BLOCK, type Origins } from './trajectories';

/** A block is taken as dry where the broad pattern is below this at all its corners. */
const DRY = 0.004;

/** The latest scan, as advection needs it. */
export interface Start {
  /** Its own rate in each working cell, or `UNKNOWN` beyond the coverage. */
  bins: Int16Array;
  coverage: Field;
  /** Its log rain in cells the size of a block. */
  broad: Field;
}

export interface Advected {
  width: number;
  height: number;
  bins: Int16Array;
  /** How many cells fall in each bin: of the faded rain, and of the scan's rain on the same paths. */
  faded: Uint32Array;
  sharp: Uint32Array;
}

export function createAdvected({ width, height }: Field): Advected {
  const bins = new Int16Array(width * height);
  return { width, height, bins, faded: new Uint32Array(BINS), sharp: new Uint32Array(BINS) };
}

/** Per corner: what the broad pattern adds by lingering, and whether there is any rain to move. */
function surveyCorners(
  broad: Field,
  origins: Origins,
  lead: number,
): { lifts: Float32Array; wet: Uint8Array } {
  const { width, height } = origins.x;
  const lifts = new Float32Array(width * height);
  const wet = new Uint8Array(width * height);
  const linger = -Math.expm1((-PARAMETERS.lingerPerHour * lead) / 60);
  const broadAt = (x: number, y: number): number =>
    sample(broad, rescale(x, BLOCK), rescale(y, BLOCK));
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const here = broadAt(column * BLOCK, row * BLOCK);
      const there = broadAt(origins.x.values[at]!, origins.y.values[at]!);
      lifts[at] = linger * (here - there);
      wet[at] = there + linger * here > DRY ? 1 : 0;
    }
  }
  return { lifts, wet };
}

/** Sets `line` to the corners' values at the height of one row. */
function between(corners: Float32Array, row: number, line: Float64Array): void {
  const above = Math.floor(row / BLOCK) * line.length;
  const down = (row % BLOCK) / BLOCK;
  for (let at = 0; at < line.length; at++) {
    const upper = corners[above + at]!;
    line[at] = upper + (corners[above + line.length + at]! - upper) * down;
  }
}

/** One row's share of the paths, with a value at each block's edge. */
interface Paths {
  xs: Float64Array;
  ys: Float64Array;
  lifts: Float64Array;
  wet: Uint8Array;
}

function advectRow(
  row: number,
  paths: Paths,
  start: Start,
  rain: Float32Array,
  out: Advected,
): void {
  const { width, height, bins, faded, sharp } = out;
  const { xs, ys, lifts, wet } = paths;
  const own = start.bins;
  const scanned = start.coverage.values;
  const across = xs.length;
  const firstCorner = Math.floor(row / BLOCK) * across;

  for (let block = 0; block < across - 1; block++) {
    const corner = firstCorner + block;
    const isWet =
      wet[corner]! | wet[corner + 1]! | wet[corner + across]! | wet[corner + across + 1]!;
    const stepX = (xs[block + 1]! - xs[block]!) / BLOCK;
    const stepY = (ys[block + 1]! - ys[block]!) / BLOCK;
    const stepLift = (lifts[block + 1]! - lifts[block]!) / BLOCK;
    const first = row * width + block * BLOCK;
    const count = Math.min(BLOCK, width - block * BLOCK);

    for (let step = 0; step < count; step++) {
      const at = first + step;
      const x = xs[block]! + step * stepX;
      const y = ys[block]! + step * stepY;
      const inside =
        scanned[at]! > 0 && x > -0.5 && y > -0.5 && x < width - 0.5 && y < height - 0.5;
      const carried = inside ? own[((y + 0.5) | 0) * width + ((x + 0.5) | 0)]! : UNKNOWN;
      if (carried === UNKNOWN || !isWet) {
        bins[at] = carried === UNKNOWN ? UNKNOWN : 0;
        continue;
      }

      // `sample`, written out: this is the hottest line of the nowcast.
      const left = x | 0;
      const top = y | 0;
      const from = top * width + left;
      const right = left < width - 1 ? 1 : 0;
      const below = top < height - 1 ? from + width : from;
      const upper = rain[from]! + (rain[from + right]! - rain[from]!) * (x - left);
      const lower = rain[below]! + (rain[below + right]! - rain[below]!) * (x - left);
      const bin = binOf(upper + (lower - upper) * (y - top) + lifts[block]! + step * stepLift);
      bins[at] = bin;
      faded[bin]!++;
      sharp[carried]!++;
    }
  }
}

export function advect(
  start: Start,
  rain: Field,
  origins: Origins,
  lead: number,
  out: Advected,
): void {
  const { lifts, wet } = surveyCorners(start.broad, origins, lead);
  const line = (): Float64Array => new Float64Array(origins.x.width);
  const paths = { xs: line(), ys: line(), lifts: line(), wet };
  out.faded.fill(0);
  out.sharp.fill(0);
  for (let row = 0; row < out.height; row++) {
    between(origins.x.values, row, paths.xs);
    between(origins.y.values, row, paths.ys);
    between(lifts, row, paths.lifts);
    advectRow(row, paths, start, rain.values, out);
  }
}
