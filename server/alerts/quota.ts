/** How the provider's calls are shared between runs, and between those who ask for them. */

import type { Coordinates } from '@/core/geo';
import { groupBy } from '@/core/lists';
import { DAY, MINUTE } from '@/core/time';

import type { RunStore } from './store/runs';

export const RUN_EVERY = 30 * MINUTE;

/** The most that one caller gets of the areas while others wait, and of the catch-ups' calls. */
export const CALLER_SHARE = 1 / 4;

/** The share of the quota for runs between the regular ones. */
const CATCH_UP_SHARE = 0.1;

const CALLS_PER_CELL = 2;

/** A regular run takes every install. A catch-up takes those that changed, or were missed. */
export type RunKind = 'regular' | 'catchUp';

/** Places within about 5 km, which share a forecast. */
export type Cell = [key: string, spot: Coordinates];

/** Takes a call from the quota for each cell, and returns those that it could pay for. */
export type Spend = (cells: Cell[]) => Promise<Cell[]>;

const callsPerRun = (perDay: number): number => (perDay * (1 - CATCH_UP_SHARE) * RUN_EVERY) / DAY;

export function affordableCells(perDay: number): number {
  return Math.floor(callsPerRun(perDay) / CALLS_PER_CELL);
}

/** However a regular run fares, the later ones keep their calls. */
export function regularSpending(runs: RunStore, perDay: number, now: number): Spend {
  const runsSoFar = Math.floor((now % DAY) / RUN_EVERY) + 1;
  const allowance = Math.floor(callsPerRun(perDay) * runsSoFar);
  return async (cells) =>
    (await runs.spend('regular', cells.length, allowance, now)) ? cells : [];
}

/** `askers` names the caller for whom each cell is fetched. One past its share waits for the regular run. */
export function catchUpSpending(
  runs: RunStore,
  perDay: number,
  now: number,
  askers: Map<string, string>,
): Spend {
  const allowance = Math.floor(perDay * CATCH_UP_SHARE);
  const share = Math.ceil(allowance * CALLER_SHARE);
  return async (cells) => {
    const paid = [];
    for (const [caller, own] of groupBy(cells, ([key]) => askers.get(key))) {
      if (!caller || (await runs.spend(`catchUp ${caller}`, own.length, share, now)))
        paid.push(...own);
    }
    return paid.length > 0 && (await runs.spend('catchUp', paid.length, allowance, now))
      ? paid
      : [];
  };
}
