/** What a feed holds, in one line for whoever runs the backend. */

import { round } from '@/core/numbers';
import { DAY, HOUR, MINUTE } from '@/core/time';

import type { Grid } from '../../grid/geometry';
import { ANONYMOUS_CREDIT } from '../../readers/composite';
import { productName } from '../../readers/product';
import { isoSeconds } from '../../readers/time';
import { usualStepMinutes } from '../frame-times';
import { isStale } from '../source';

import type { ProductScans } from './products';

/** Null until there are two scans. */
export function stepMinutesOf({ scans }: ProductScans): number | null {
  return scans.length > 1 ? usualStepMinutes(scans.map(({ time }) => time)) : null;
}

function describeAge(age: number): string {
  if (age >= 2 * DAY) return `${Math.round(age / DAY)} days`;
  return age >= 2 * HOUR ? `${Math.round(age / HOUR)} h` : `${Math.round(age / MINUTE)} min`;
}

function describeGrid({ width, height, cellKm }: Grid): string {
  return `${width}×${height} cells of ${round(Math.max(cellKm.x, cellKm.y), 1)} km`;
}

export function describeProduct({ product, credit, grid }: ProductScans): string {
  const maker = credit === ANONYMOUS_CREDIT ? '' : ` from ${credit}`;
  return `${productName(product)}${maker}, ${describeGrid(grid)}`;
}

/** The feed's age counts from `newest`, which is earlier than its last scan if that was set aside. */
export function summaryOf(
  served: ProductScans,
  now: number,
  newest = served.scans.at(-1)!.time,
): string {
  const step = stepMinutesOf(served);
  const age = `${describeAge(Math.max(0, now - newest))} old`;
  return [
    describeProduct(served),
    step === null ? 'one scan so far' : `every ${step} min`,
    `newest scan ${isoSeconds(newest)} (${age}${isStale([{ time: newest }], now) ? ', stale' : ''})`,
  ].join(', ');
}
