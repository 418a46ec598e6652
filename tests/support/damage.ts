/** The ways in which live feeds go wrong, done to sound scans. None changes the scans it is given. */

import { type GridShape, NO_DATA, type Scan, UNITS_PER_MM } from '@/server/radar/grid/cells';
import type { Position } from '@/server/radar/grid/geometry';

export function cellsWithin(
  { width, height, cellKm }: GridShape,
  centre: Position,
  km: number,
): number[] {
  const cells: number[] = [];
  const [across, down] = [Math.floor(km / cellKm.x), Math.floor(km / cellKm.y)];
  for (
    let row = Math.max(0, centre.row - down);
    row <= Math.min(height - 1, centre.row + down);
    row++
  ) {
    for (
      let col = Math.max(0, centre.col - across);
      col <= Math.min(width - 1, centre.col + across);
      col++
    ) {
      const away = Math.hypot((col - centre.col) * cellKm.x, (row - centre.row) * cellKm.y);
      if (away <= km) cells.push(row * width + col);
    }
  }
  return cells;
}

function changeNewest(
  scans: readonly Scan[],
  count: number,
  change: (cells: Uint16Array) => void,
): Scan[] {
  return scans.map((scan, index) => {
    if (index < scans.length - count) return scan;
    const cells = scan.cells.slice();
    change(cells);
    return { time: scan.time, cells };
  });
}

/** A composite writes a missing radar's area as no data, or as dry. */
export function withDropout(
  scans: readonly Scan[],
  count: number,
  area: number[],
  value = NO_DATA,
): Scan[] {
  return changeNewest(scans, count, (cells) => {
    for (const at of area) if (cells[at] !== NO_DATA) cells[at] = value;
  });
}

export function withBlanks(scans: readonly Scan[], count: number): Scan[] {
  return changeNewest(scans, count, (cells) =>
    cells.set(cells.map((cell) => (cell === NO_DATA ? cell : 0))),
  );
}

export function withRepeats(scans: readonly Scan[], count: number): Scan[] {
  return changeNewest(scans, count, (cells) => cells.set(scans.at(-1 - count)!.cells));
}

/** Each speck is of 2 to 12 mm/h, and each of its cells flickers by 30%. */
export function withClutter(
  scans: readonly Scan[],
  specks: number[][],
  random: () => number,
): Scan[] {
  const rates = specks.map(() => (2 + 10 * random()) * UNITS_PER_MM);
  return changeNewest(scans, scans.length, (cells) =>
    specks.forEach((speck, index) => {
      for (const at of speck)
        cells[at] = Math.max(cells[at]!, rates[index]! * (0.7 + 0.6 * random()));
    }),
  );
}
