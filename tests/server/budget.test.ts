import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MINUTE } from '@/core/time';
import { createBudget } from '@/server/budget';
import { countersIn } from '@/server/store/counters';

const NOON = Date.parse('2027-01-06T12:00:00Z');
const LIMITS = { perDay: 4000, perMinute: 400, basicCalls: 100 };

it('never passes its limits, or gives one caller over half a day', async () => {
  const requests = fc.array(fc.tuple(fc.nat(3), fc.nat(40_000)), { minLength: 200 });
  await fc.assert(
    fc.asyncProperty(requests, async (requests) => {
      let now = NOON;
      const clock = () => now;
      const budget = createBudget('maps', LIMITS, countersIn(new Map(), clock), clock);
      const granted = [];
      for (const [caller, pause] of requests) {
        now += pause;
        const minute = Math.floor(now / MINUTE);
        if (await budget.take(`${caller}`, 100)) granted.push({ caller, minute });
      }
      const most = (key: string) =>
        Math.max(...granted.map((a) => granted.filter((b) => a[key] === b[key]).length));
      expect(await budget.callsToday()).toBe(100 * granted.length);
      return granted.length <= 40 && most('minute') <= 4 && most('caller') <= 20;
    }),
  );
});

it('gives a lone caller exactly half the day, and calls back after a refund', async () => {
  const clock = () => NOON;
  const limits = { perDay: 4000, basicCalls: 100 };
  const budget = createBudget('maps', limits, countersIn(new Map(), clock), clock);
  const refund = await budget.take('ann', 2000);
  expect(await budget.take('ann', 1)).toBeNull();
  await refund();
  expect(await budget.callsToday()).toBe(0);
  expect(await budget.take('ann', 2000)).not.toBeNull();
});
