/** Rations the model map's calls, so that forecasts and alerts keep the provider's quota. */

import { z } from 'zod';

import { DAY, MINUTE } from '@/core/time';

export const spendingSchema = z.object({ time: z.number(), calls: z.number() });

/** The day's total. It outlives a restart, and names no caller. */
export type Spending = z.infer<typeof spendingSchema>;

export interface Budget {
  /** Takes the calls and returns the means to give them back, or null if they can't be had. */
  take: (caller: string, calls: number) => (() => void) | null;
  today: () => Spending;
}

interface Tally {
  period: number;
  total: number;
  byCaller: Map<string, number>;
}

interface Allowance {
  /** Periods start on UTC boundaries, as the provider's do. */
  length: number;
  limit: number;
  /** The part of what the others have left that one caller may use. */
  share: number;
  tally?: Tally;
}

export function createBudget(
  limits: { perDay: number; perMinute: number },
  now: () => number,
  earlier?: Spending,
): Budget {
  const day: Allowance = { length: DAY, limit: limits.perDay, share: 1 / 2 };
  const minute: Allowance = { length: MINUTE, limit: limits.perMinute, share: 3 / 4 };
  if (earlier) {
    day.tally = {
      period: Math.floor(earlier.time / DAY),
      total: earlier.calls,
      byCaller: new Map(),
    };
  }

  function tallyOf(allowance: Allowance): Tally {
    const period = Math.floor(now() / allowance.length);
    if (allowance.tally?.period !== period) {
      allowance.tally = { period, total: 0, byCaller: new Map() };
    }
    return allowance.tally;
  }

  function allows(allowance: Allowance, caller: string, calls: number): boolean {
    const { total, byCaller } = tallyOf(allowance);
    const own = byCaller.get(caller) ?? 0;
    const isFair = own === 0 || own + calls <= (allowance.limit - total + own) * allowance.share;
    return isFair && total + calls <= allowance.limit;
  }

  return {
    take(caller, calls) {
      if (![day, minute].every((allowance) => allows(allowance, caller, calls))) return null;
      const tallies = [day, minute].map(tallyOf);
      function count(change: number): void {
        for (const tally of tallies) {
          tally.total += change;
          tally.byCaller.set(caller, (tally.byCaller.get(caller) ?? 0) + change);
        }
      }
      count(calls);
      return () => count(-calls);
    },
    today: () => ({ time: now(), calls: tallyOf(day).total }),
  };
}
