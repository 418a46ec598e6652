/** Rations one use of the provider's quota, between the backends and between their callers. */

import type { RequestError } from '@/core/http';
import { DAY, MINUTE } from '@/core/time';

import type { Counters } from './store/store';

/** A call can weigh a fraction, and counters are whole. */
const PARTS_PER_CALL = 100;

export interface Limits {
  perDay: number;
  perMinute?: number;
  /** What any caller may use before being held to a share. */
  basicCalls: number;
}

export interface Budget {
  /** Takes the calls and returns the means to give them back, or null if they can't be had. */
  take: (caller: string, calls: number) => Promise<Refund | null>;
  callsToday: () => Promise<number>;
}

type Refund = () => Promise<void>;

interface Period {
  /** Periods start on UTC boundaries, as the provider's do. */
  length: number;
  limit: number;
  /** The part of what the others have left that one caller may use. */
  share: number;
  /** Callers' addresses stay in this process, so that the store names nobody. */
  current?: { start: number; byCaller: Map<string, number> };
}

/** The provider may well have billed a request that it answered slowly or badly. */
export function mayHaveCounted({ failure }: RequestError): boolean {
  return failure === 'timeout' || failure === 'malformed';
}

const toParts = (calls: number): number => Math.round(calls * PARTS_PER_CALL);

export function createBudget(
  name: string,
  { perDay, perMinute, basicCalls }: Limits,
  counters: Counters,
  now: () => number,
): Budget {
  const day: Period = { length: DAY, limit: toParts(perDay), share: 1 / 2 };
  const periods = [day];
  if (perMinute !== undefined) {
    periods.push({ length: MINUTE, limit: toParts(perMinute), share: 3 / 4 });
  }

  const startOf = ({ length }: Period): number => Math.floor(now() / length) * length;
  const counterOf = (period: Period): string => `${name}-${period.length}-${startOf(period)}`;

  async function takeFrom(period: Period, caller: string, parts: number): Promise<Refund | null> {
    const { length, limit, share } = period;
    const [start, counter] = [startOf(period), counterOf(period)];
    if (period.current?.start !== start) period.current = { start, byCaller: new Map() };
    const { byCaller } = period.current;
    const tally = (change: number): number => {
      const total = (byCaller.get(caller) ?? 0) + change;
      if (total === 0) byCaller.delete(caller);
      else byCaller.set(caller, total);
      return total;
    };

    const own = tally(parts);
    // own ≤ share × (limit − others), put as a bound on the total.
    const most = own <= toParts(basicCalls) ? limit : limit + own - own / share;
    const until = start + length;
    if (!(await counters.add(counter, parts, { most, until }))) {
      tally(-parts);
      return null;
    }
    return async () => {
      tally(-parts);
      await counters.add(counter, -parts, { most: Infinity, until });
    };
  }

  return {
    async take(caller, calls) {
      const refunds: Refund[] = [];
      const refundAll: Refund = async () => void (await Promise.all(refunds.map((one) => one())));
      for (const period of periods) {
        const refund = await takeFrom(period, caller, toParts(calls));
        if (!refund) return refundAll().then(() => null);
        refunds.push(refund);
      }
      return refundAll;
    },
    callsToday: async () => (await counters.count(counterOf(day))) / PARTS_PER_CALL,
  };
}
