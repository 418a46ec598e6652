import { MINUTE } from '@/core/time';

import type { Counters } from '../store/store';

/** Sends a request of so many calls, once the minute has room for them. */
export type Pacer = <Reply>(calls: number, send: () => Promise<Reply>) => Promise<Reply>;

interface Clock {
  now: () => number;
  sleep: (time: number) => Promise<void>;
}

/** It counts by the UTC minute, as the provider does, and for all backends together. */
export function createPacer(perMinute: number, counters: Counters, { now, sleep }: Clock): Pacer {
  const minuteEnd = (): number => (Math.floor(now() / MINUTE) + 1) * MINUTE;
  const count = (calls: number, until: number, most: number): Promise<boolean> =>
    counters.add(`alerts-minute-${until}`, calls, { most, until });

  return async (calls, send) => {
    let until = minuteEnd();
    while (!(await count(calls, until, perMinute))) {
      await sleep(until - now());
      until = minuteEnd();
    }
    try {
      return await send();
    } finally {
      // The provider may have taken it in either minute.
      if (minuteEnd() !== until) await count(calls, minuteEnd(), Infinity);
    }
  };
}
