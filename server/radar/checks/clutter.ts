/** Clutter: false echoes from wind farms, hills and ships. It is the specks that stay in place. */

import { nearestIndex } from '@/core/lists';
import { HOUR, MINUTE } from '@/core/time';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import { cellSideKm, forEachNear, maskOf } from './patches';
import { listSpecks } from './specks';
import { RAINY_UNITS, squareOf } from './squares';
import type { Traits } from './traits';

/** A speck is watched for this long, in scans at even intervals. */
export const WATCH = HOUR;
const LOOKS = 7;
const FEWEST_LOOKS = 3;
const LONG_WATCH = 35 * MINUTE;
/**
 * The share of a speck's cells that have to stay, and its least rate. In a short watch a small
 * shower hardly moves, so a speck has to be strong and to keep its very shape.
 */
const PROOF = { long: { staying: 0.4, rate: 0 }, short: { staying: 0.9, rate: UNITS_PER_MM } };
/** Clutter is remembered while rain hides it, or a wind farm stands idle. */
export const CLUTTER_MEMORY = 6 * HOUR;
const REFILL_KM = 3;

/** For each cell of known clutter, when it last showed. */
export type ClutterMap = ReadonlyMap<number, number>;

function pickLooks(watched: readonly Traits[]): Traits[] {
  const times = watched.map(({ time }) => time);
  const interval = (times.at(-1)! - times[0]!) / (LOOKS - 1);
  const picks = Array.from({ length: LOOKS }, (_, look) =>
    nearestIndex(times, times[0]! + look * interval),
  );
  return [...new Set(picks)].map((index) => watched[index]!);
}

/**
 * The cells that belong to a speck at nearly every look, or at all that rain or a dropout didn't
 * hide. Half of the looks must show it in dry surroundings, since a storm's core can stand still too.
 */
function steadyCells(shape: GridShape, looks: Traits[], specks: Uint32Array[][]): Set<number> {
  // A bit for each look.
  const shown = new Uint8Array(shape.width * shape.height);
  const repeated = new Set<number>();
  specks.forEach((own, look) => {
    for (const speck of own) {
      for (const at of speck) {
        if (shown[at]) repeated.add(at);
        shown[at]! |= 1 << look;
      }
    }
  });
  const allowedMisses = looks.length >= 5 ? 1 : 0;
  const steady = new Set<number>();
  for (const at of repeated) {
    const square = squareOf(shape, looks[0]!.squares, at);
    let [showings, clearShowings, clearMisses] = [0, 0, 0];
    looks.forEach(({ squares }, look) => {
      const isClear = squares.rate[square]! < RAINY_UNITS && squares.seen[square]! > 0;
      const isShown = (shown[at]! & (1 << look)) !== 0;
      showings += Number(isShown);
      clearShowings += Number(isClear && isShown);
      clearMisses += Number(isClear && !isShown);
    });
    const isAlways = showings >= Math.max(FEWEST_LOOKS, looks.length - allowedMisses);
    const isWheneverClear = clearShowings >= FEWEST_LOOKS && clearMisses === 0;
    if (clearShowings >= looks.length / 2 && (isAlways || isWheneverClear)) steady.add(at);
  }
  return steady;
}

function shareIn(speck: Uint32Array, set: { has: (at: number) => boolean }): number {
  return speck.reduce((count, at) => count + Number(set.has(at)), 0) / speck.length;
}

/** The cells of clutter in sound scans of up to an hour. `isSure` if they span enough to remember it by. */
export function watchSpecks(
  shape: GridShape,
  watched: readonly Traits[],
): { cells: Set<number>; isSure: boolean } {
  const looks = pickLooks(watched);
  const isSure = looks.at(-1)!.time - looks[0]!.time >= LONG_WATCH;
  const proof = PROOF[isSure ? 'long' : 'short'];
  const specks = looks.map((look) => listSpecks(look.specks, proof.rate));
  const overlap = steadyCells(shape, looks, specks);
  // A slow shower overlaps itself too, but with only a part of its cells.
  const stays = (speck: Uint32Array): boolean => shareIn(speck, overlap) >= proof.staying;
  const staying = specks.map((own) => own.filter(stays));
  return { cells: steadyCells(shape, looks, staying), isSure };
}

/** Adds what was found, and forgets what hasn't shown for too long. */
export function updateClutterMap(
  known: ClutterMap,
  found: Iterable<number>,
  scan: Traits,
): ClutterMap {
  const map = new Map([...known].filter(([, shown]) => scan.time - shown <= CLUTTER_MEMORY));
  for (const at of found) map.set(at, scan.time);
  for (const at of scan.specks.cells) if (map.has(at)) map.set(at, scan.time);
  return map;
}

/** The known cells, with the flickering fringe that they have in this scan. */
export function clutterIn(scan: Traits, known: ReadonlySet<number>): Uint32Array {
  const cells = new Set(known);
  for (const speck of listSpecks(scan.specks)) {
    if (shareIn(speck, known) >= PROOF.long.staying) speck.forEach((at) => cells.add(at));
  }
  return Uint32Array.from(cells).sort();
}

/** Lowers each cell to the median of the true cells nearest to it, so real rain over it stays. */
export function removeClutter(shape: GridShape, cells: Uint16Array, clutter: Uint32Array): void {
  const isFalse = maskOf(shape, clutter);
  const firstReach = Math.max(1, Math.round(REFILL_KM / cellSideKm(shape)));
  for (const at of clutter) {
    if (cells[at] === NO_DATA) continue;
    const around: number[] = [];
    for (let reach = firstReach; around.length < 8 && reach <= 3 * firstReach; reach++) {
      around.length = 0;
      forEachNear(shape, at, reach, (near) => {
        if (!isFalse[near] && cells[near] !== NO_DATA) around.push(cells[near]!);
      });
    }
    const median = around.sort((a, b) => a - b)[(around.length - 1) >> 1] ?? 0;
    cells[at] = Math.min(cells[at]!, median);
  }
}
