/** Dropouts: the area of one radar goes missing from a composite, as no data or as dry weather. */

import { MINUTE } from '@/core/time';

import { type GridShape, UNITS_PER_MM, type CellBox } from '../grid/cells';

import { type Background, isFading, lastRain, LONG_LIVED } from './faults';
import { indicesWhere, near, patchesOf, sumOver } from './patches';
import { areaKm2, isInFullView, isRainGone, type Squares, travelIn } from './squares';
import type { Traits } from './traits';

/** A square is lost when it has this much less coverage, in percent. */
const LOST_SHARE = 25;
/** A smaller loss is the flicker at the end of a radar's range. */
const SMALLEST_KM2 = 300;
/** A larger hole is bridged in parts, which bounds the memory that a bridge takes. */
const PART_KM = 600;
const LONGEST_STEP = 20 * MINUTE;
/** A radar reaches beyond the rain that it lost. */
const SILENT_BEYOND_KM = 40;
/** A silent radar is back when this share of its squares has an echo. */
const ECHOING = 0.1;

/** So much rain doesn't vanish by itself in this time: its area, and its mm/h × km². */
function lastingRain(elapsed: number): { km2: number; amount: number } {
  const minutes = elapsed / MINUTE;
  return { km2: 500 + 100 * minutes, amount: Math.max(600, 30 * minutes ** 2) };
}

/** An area that reads as dry because its radar has gone silent. */
export interface Silence {
  since: number;
  /** The squares in which rain vanished. */
  squares: number[];
}

export interface Hole {
  window: CellBox;
  km2: number;
  /** The last scan that saw it. */
  lastSeen: number;
  /** Whether that scan is still fresh, so that its forecast may stand in. */
  isFresh: boolean;
}

/** A sound scan, with what it truly saw. */
export interface Sighting {
  time: number;
  seen: Squares['seen'];
  isFresh: boolean;
}

function newSilences({ squares, time }: Traits, background: Background): Silence[] {
  const last = background.sound.at(-1)!;
  const elapsed = time - last.time;
  if (elapsed > LONGEST_STEP) return [];
  const reach = travelIn(squares, elapsed);
  const lasting = lastingRain(elapsed);
  const isDryAround = (at: number): boolean => sumOver(near(squares, [at], 1), squares.rate) === 0;

  function hasVanished(patch: number[]): boolean {
    if (areaKm2(squares, patch.length) < lasting.km2) return false;
    const rain = sumOver(patch, last.squares.rate);
    const around = near(squares, patch, reach);
    return (
      areaKm2(squares, rain / UNITS_PER_MM) >= lasting.amount &&
      isRainGone(rain, around, last.squares, squares) &&
      patch.some((at) => isInFullView(squares, at, reach)) &&
      !isFading(around, time, background)
    );
  }

  const dried = lastRain(background).filter(
    (at) => squares.rate[at] === 0 && squares.seen[at]! > 0 && isDryAround(at),
  );
  return patchesOf(squares, dried)
    .filter(hasVanished)
    .map((patch) => ({ since: time, squares: patch }));
}

/** The silences that last into this scan, and those that begin with it. */
export function findSilences(
  scan: Traits,
  background: Background,
  earlier: readonly Silence[],
): Silence[] {
  const lasts = ({ since, squares }: Silence): boolean =>
    scan.time - since <= LONG_LIVED.time &&
    squares.filter((at) => scan.squares.rate[at]! > 0).length < ECHOING * squares.length;
  const fresh = background.sound.length > 0 ? newSilences(scan, background) : [];
  return [...earlier.filter(lasts), ...fresh];
}

/** The squares whose dry cells aren't to be believed. */
export function silentSquares({ squares }: Traits, silences: readonly Silence[]): number[] {
  const lost = silences.flatMap((silence) => silence.squares);
  return [...near(squares, lost, Math.round(SILENT_BEYOND_KM / squares.sideKm))];
}

export function windowAround(
  shape: GridShape,
  { width, side }: Pick<Squares, 'width' | 'side'>,
  squares: readonly number[],
  margin: number,
): CellBox {
  const [cols, rows] = [
    squares.map((at) => at % width),
    squares.map((at) => Math.floor(at / width)),
  ];
  return {
    left: Math.max(0, (Math.min(...cols) - margin) * side),
    top: Math.max(0, (Math.min(...rows) - margin) * side),
    right: Math.min(shape.width, (Math.max(...cols) + 1 + margin) * side),
    bottom: Math.min(shape.height, (Math.max(...rows) + 1 + margin) * side),
  };
}

function inParts({ width, sideKm }: Squares, squares: number[]): number[][] {
  const side = Math.round(PART_KM / sideKm);
  const parts = new Map<number, number[]>();
  for (const at of squares) {
    const key = Math.floor(at / width / side) * width + Math.floor((at % width) / side);
    if (parts.has(key)) parts.get(key)!.push(at);
    else parts.set(key, [at]);
  }
  return [...parts.values()];
}

/** What the earlier scans saw and this one doesn't. The most recently seen holes come first. */
export function findHoles(
  shape: GridShape,
  squares: Squares,
  earlier: readonly Sighting[],
): Hole[] {
  const accountedFor = squares.seen.slice();
  return earlier.toReversed().flatMap(({ time, seen, isFresh }) => {
    const lost = indicesWhere(seen.length, (at) => seen[at]! - accountedFor[at]! >= LOST_SHARE);
    if (lost.length === 0) return [];
    const km2Of = (some: number[]): number =>
      areaKm2(squares, (sumOver(some, seen) - sumOver(some, accountedFor)) / 100);
    const large = patchesOf(squares, lost)
      .filter((patch) => km2Of(patch) >= SMALLEST_KM2)
      .flat();
    const holes = inParts(squares, large).map((part) => ({
      window: windowAround(shape, squares, part, 1),
      km2: km2Of(part),
      lastSeen: time,
      isFresh,
    }));
    for (const at of large) accountedFor[at] = seen[at]!;
    return holes;
  });
}
