/** Specks: narrow echoes that rise like a cliff from what is around them, as showers don't. */

import { type GridShape, NO_DATA } from '../grid/cells';

import { cellSideKm, forEachNear, maskOf, meanOver, patchesOf } from './patches';

/** An echo that a square this wide fits into is no speck. */
const WIDTH_KM = 9;
/** Nor is a round one of this radius. */
const BROAD_RADIUS_KM = 4;
/** Nor is a long band, however narrow. */
const LARGEST_KM2 = 500;
/** A speck's cells are this many times their surroundings. */
const CONTRAST = 4;
const RIM_KM = 2;
/** Its mean is this many times that of its rim. */
const CLIFF = 15;

/** The cells of all specks, one speck after another, and where in `cells` each of them ends. */
export interface Specks {
  cells: Uint32Array;
  ends: Uint32Array;
  /** The mean of each. */
  rates: Uint16Array;
}

export function listSpecks({ cells, ends, rates }: Specks, leastRate = 0): Uint32Array[] {
  return [...ends].flatMap((end, index) =>
    rates[index]! >= leastRate ? [cells.subarray(ends[index - 1] ?? 0, end)] : [],
  );
}

/**
 * The rain without its narrow peaks: a grey-scale opening, which is a minimum filter and then a
 * maximum filter. Neither can make a dry cell wet, so only the wet ones are worked out.
 */
function withoutPeaks(shape: GridShape, cells: Uint16Array, wet: readonly number[]): Uint16Array {
  const { width, height } = shape;
  const reach = Math.max(1, Math.floor(WIDTH_KM / 2 / cellSideKm(shape) + 0.25));
  const [across, result] = [new Uint16Array(cells.length), new Uint16Array(cells.length)];

  function filter(from: Uint16Array, to: Uint16Array, stride: number, sign: 1 | -1): void {
    const length = stride === 1 ? width : height;
    for (const at of wet) {
      const place = stride === 1 ? at % width : Math.floor(at / width);
      const last = at + stride * Math.min(reach, length - 1 - place);
      let best = sign * from[at]!;
      for (let near = at - stride * Math.min(reach, place); near <= last; near += stride) {
        // A cell without data says nothing either way.
        if (sign * from[near]! > best && cells[near] !== NO_DATA) best = sign * from[near]!;
      }
      to[at] = sign * best;
    }
  }
  filter(cells, across, 1, -1);
  filter(across, result, width, -1);
  filter(result, across, width, 1);
  filter(across, result, 1, 1);
  return result;
}

/** Splits the cells into the patches that are specks, and the others. */
function sortPatches(
  shape: GridShape,
  cells: Uint16Array,
  peaks: readonly number[],
): Record<'specks' | 'others', number[][]> {
  const isPeak = maskOf(shape, peaks);
  const cellKm = cellSideKm(shape);
  const broadReach = Math.ceil(BROAD_RADIUS_KM / cellKm - 0.25);
  const rimReach = Math.max(1, Math.round(RIM_KM / cellKm));

  /** True if the peak goes on for so many cells in each of the four directions. */
  function isInside(at: number, reach: number): boolean {
    for (let across = reach; across > 0; across--) {
      const down = across * shape.width;
      if (!(isPeak[at - across] && isPeak[at + across] && isPeak[at - down] && isPeak[at + down])) {
        return false;
      }
    }
    return true;
  }

  function rimMean(patch: number[]): number {
    let [sum, count] = [0, 0];
    const add = (near: number): void => {
      if (isPeak[near] || cells[near] === NO_DATA) return;
      sum += cells[near]!;
      count++;
    };
    for (const at of patch) forEachNear(shape, at, rimReach, add);
    return sum / count;
  }

  function isSpeck(patch: number[]): boolean {
    const mean = meanOver(patch, cells);
    return (
      patch.length * cellKm ** 2 <= LARGEST_KM2 &&
      patch.some((at) => cells[at]! >= mean / 2 && !isInside(at, 1)) &&
      !patch.some((at) => isInside(at, broadReach)) &&
      mean >= CLIFF * rimMean(patch)
    );
  }

  const [specks, others]: [number[][], number[][]] = [[], []];
  for (const patch of patchesOf(shape, peaks)) (isSpeck(patch) ? specks : others).push(patch);
  return { specks, others };
}

export function findSpecks(shape: GridShape, cells: Uint16Array, wet: readonly number[]): Specks {
  const surroundings = withoutPeaks(shape, cells, wet);
  const peaks = wet.filter((at) => cells[at]! >= CONTRAST * surroundings[at]!);
  const whole = sortPatches(shape, cells, peaks);
  // Specks can stand in a patch of faint echo, so the strong parts of the others get a second look.
  const cores = whole.others.flatMap((patch) => {
    const mean = meanOver(patch, cells);
    return patch.filter((at) => cells[at]! >= mean / 2);
  });
  const specks = [...whole.specks, ...sortPatches(shape, cells, cores).specks];
  let end = 0;
  return {
    cells: Uint32Array.from(specks.flat()),
    ends: Uint32Array.from(specks, ({ length }) => (end += length)),
    rates: Uint16Array.from(specks, (speck) => meanOver(speck, cells)),
  };
}
