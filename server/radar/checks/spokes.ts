/** Spokes: the long, straight echoes of a transmitter that shines into a radar. They flash on and off. */

import { radians } from '@/core/geo';
import { MINUTE } from '@/core/time';

import type { GridShape } from '../grid/cells';

import { cellSideKm, near, patchesOf, sumOver } from './patches';
import { isInFullView, squareOf, travelIn, type Squares } from './squares';

const SHORTEST_KM = 50;
const WIDEST_KM = 30;
/** Its length over its width. */
const LEAST_SLENDERNESS = 3.5;
/** Rain doesn't grow this many times from one scan to the next, along so long a line. */
const SUDDEN_GROWTH = 4;
const LONGEST_STEP = 20 * MINUTE;
/** For this long after a flash, a streak along the same line is the same spoke. */
const MEMORY = 45 * MINUTE;
const SAME_LINE = { km: 12, angle: radians(8) };

interface Line {
  /** Its middle, in km from the grid's corner. */
  x: number;
  y: number;
  angle: number;
}

/** A long, straight and narrow patch of echo. */
export interface Streak extends Line {
  cells: Uint32Array;
  /** The sum of its cells. */
  rain: number;
}

export interface Flash extends Line {
  time: number;
}

export interface Spokes {
  cells: Uint32Array;
  /** The recent ones, this scan's among them. */
  flashes: Flash[];
}

/** The patch's long axis, and the sides of the rectangle that has the same spread. */
function measure(
  { width, cellKm }: GridShape,
  patch: number[],
): Line & { length: number; breadth: number } {
  let [x, y, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (const at of patch) {
    const east = (at % width) * cellKm.x;
    const south = Math.floor(at / width) * cellKm.y;
    x += east / patch.length;
    y += south / patch.length;
    xx += (east * east) / patch.length;
    yy += (south * south) / patch.length;
    xy += (east * south) / patch.length;
  }
  [xx, yy, xy] = [xx - x * x, yy - y * y, xy - x * y];
  const [mean, skew] = [(xx + yy) / 2, Math.hypot((xx - yy) / 2, xy)];
  const sideOf = (variance: number): number => Math.sqrt(12 * Math.max(0, variance));
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return { x, y, angle, length: sideOf(mean + skew), breadth: sideOf(mean - skew) };
}

export function findStreaks(
  shape: GridShape,
  cells: Uint16Array,
  wet: readonly number[],
): Streak[] {
  const fewestCells = SHORTEST_KM / 2 / cellSideKm(shape);
  return patchesOf(shape, wet).flatMap((patch) => {
    if (patch.length < fewestCells) return [];
    const { length, breadth, ...line } = measure(shape, patch);
    const isStreak =
      length >= SHORTEST_KM && breadth <= Math.min(WIDEST_KM, length / LEAST_SLENDERNESS);
    return isStreak ? { ...line, cells: Uint32Array.from(patch), rain: sumOver(patch, cells) } : [];
  });
}

function isAlong(line: Line, other: Line): boolean {
  const aside =
    (other.y - line.y) * Math.cos(line.angle) - (other.x - line.x) * Math.sin(line.angle);
  return (
    Math.abs(aside) <= SAME_LINE.km &&
    Math.abs(Math.sin(other.angle - line.angle)) <= SAME_LINE.angle &&
    Math.hypot(other.x - line.x, other.y - line.y) <= 2 * SHORTEST_KM
  );
}

interface Streaked {
  time: number;
  streaks: Streak[];
  squares: Squares;
}

/** True if the scan before saw the place, and had no rain from which the streak could have come. */
function isSudden(shape: GridShape, streak: Streak, scan: Streaked, before: Streaked): boolean {
  const { squares } = before;
  const elapsed = scan.time - before.time;
  const reach = travelIn(squares, elapsed);
  const own = [...new Set(streak.cells.map((at) => squareOf(shape, squares, at)))];
  const inView = own.filter((at) => isInFullView(squares, at, reach));
  if (elapsed > LONGEST_STEP || inView.length < own.length / 2) return false;
  const earlierRain = sumOver(near(squares, own, reach), squares.total) * squares.side ** 2;
  return streak.rain >= SUDDEN_GROWTH * earlierRain;
}

export function findSpokes(
  shape: GridShape,
  scan: Streaked,
  before: Streaked | undefined,
  earlier: readonly Flash[],
): Spokes {
  const { time, streaks } = scan;
  const sudden = streaks.filter((streak) => before && isSudden(shape, streak, scan, before));
  const flashes = [
    ...earlier.filter((flash) => time - flash.time <= MEMORY),
    ...sudden.map(({ x, y, angle }) => ({ x, y, angle, time })),
  ];
  const spokes = streaks.filter((streak) => flashes.some((flash) => isAlong(flash, streak)));
  return { cells: Uint32Array.from(spokes.flatMap(({ cells }) => [...cells])), flashes };
}
