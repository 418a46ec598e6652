/** Carries the evolved rain along its paths, on the working grid. */

import { createField, type Field, rescale, sample } from './field';
import { type GridShape, NO_DATA } from './grid';
import { MOTION_LEVEL } from './motion';
import { PARAMETERS } from './parameters';
import type { Level } from './pyramid';
import { BLOCK, type Origins } from './trajectories';

/** Log rain is counted in bins, fine enough not to show. */
export const BINS = 2048;
export const BINS_PER_LOG = 250;

/** The bin of a cell whose rain would come from beyond the coverage. */
export const UNKNOWN = BINS;

/** Coverage is judged at this level, which closes small gaps in it. */
const COVERAGE_LEVEL = 2;
const KNOWN_FROM = 0.05;

/** A block is skipped where the broad pattern is below this at all its corners. */
const DRY = 0.004;

export interface Advected {
  width: number;
  height: number;
  bins: Uint16Array;
  /** How many cells fall in each bin: of the faded rain, and of the scan's rain on the same paths. */
  faded: Uint32Array;
  sharp: Uint32Array;
}

export interface Source {
  shape: GridShape;
  cells: Uint16Array;
  /** Grid cells to a working cell. */
  factor: number;
  logs: Float32Array;
  levels: Level[];
}

export function createAdvected({ width, height }: Field): Advected {
  const bins = new Uint16Array(width * height);
  return { width, height, bins, faded: new Uint32Array(BINS), sharp: new Uint32Array(BINS) };
}

function binOf(log: number): number {
  const bin = (log * BINS_PER_LOG + 0.5) | 0;
  return bin < 0 ? 0 : bin >= BINS ? BINS - 1 : bin;
}

/** Per corner: what the broad pattern adds by lingering, and whether there is any rain to move. */
function surveyCorners(
  { levels }: Source,
  origins: Origins,
  lead: number,
): { lift: Field; wet: Uint8Array } {
  const broad = levels[MOTION_LEVEL]!.rain;
  const { width, height } = origins.x;
  const lift = createField(width, height);
  const wet = new Uint8Array(width * height);
  const linger = -Math.expm1((-PARAMETERS.lingerPerHour * lead) / 60);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const here = sample(broad, rescale(column * BLOCK, BLOCK), rescale(row * BLOCK, BLOCK));
      const there = sample(
        broad,
        rescale(origins.x.values[at]!, BLOCK),
        rescale(origins.y.values[at]!, BLOCK),
      );
      lift.values[at] = linger * (here - there);
      wet[at] = there + linger * here > DRY ? 1 : 0;
    }
  }
  return { lift, wet };
}

export function advect(
  source: Source,
  rain: Field,
  origins: Origins,
  lead: number,
  out: Advected,
): void {
  const { shape, cells, factor, logs, levels } = source;
  const { width, height, bins, faded, sharp } = out;
  const scanned = levels[0]!.coverage.values;
  const filled = levels[0]!.rain.values;
  const coverage = levels[COVERAGE_LEVEL]!.coverage;
  const { lift, wet } = surveyCorners(source, origins, lead);
  const [xs, ys, lifts] = [origins.x.values, origins.y.values, lift.values];
  const across = origins.x.width;
  faded.fill(0);
  sharp.fill(0);

  for (let row = 0; row < height; row++) {
    const down = (row % BLOCK) / BLOCK;
    let corner = Math.floor(row / BLOCK) * across;
    for (let left = 0; left < width; left += BLOCK, corner++) {
      const below = corner + across;
      const isWet = wet[corner]! | wet[corner + 1]! | wet[below]! | wet[below + 1]!;
      let x = between(xs, corner, below, down);
      let y = between(ys, corner, below, down);
      let raise = between(lifts, corner, below, down);
      const stepX = (between(xs, corner + 1, below + 1, down) - x) / BLOCK;
      const stepY = (between(ys, corner + 1, below + 1, down) - y) / BLOCK;
      const stepRaise = (between(lifts, corner + 1, below + 1, down) - raise) / BLOCK;

      const end = row * width + Math.min(width, left + BLOCK);
      for (
        let at = row * width + left;
        at < end;
        at++, x += stepX, y += stepY, raise += stepRaise
      ) {
        bins[at] = UNKNOWN;
        if (scanned[at] === 0 || x <= -0.5 || y <= -0.5 || x >= width - 0.5 || y >= height - 0.5)
          continue;
        const fromX = (x + 0.5) | 0;
        const fromY = (y + 0.5) | 0;
        if (
          coverage.values[(fromY >> COVERAGE_LEVEL) * coverage.width + (fromX >> COVERAGE_LEVEL)]! <
          KNOWN_FROM
        )
          continue;
        if (!isWet) {
          bins[at] = 0;
          continue;
        }
        const bin = binOf(sample(rain, x, y) + raise);
        const cell = cells[(fromY * shape.width + fromX) * factor]!;
        bins[at] = bin;
        faded[bin]!++;
        sharp[binOf(cell === NO_DATA ? filled[fromY * width + fromX]! : logs[cell]!)]!++;
      }
    }
  }
}

function between(values: Float32Array, from: number, to: number, share: number): number {
  return values[from]! + (values[to]! - values[from]!) * share;
}
