import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { groupBy } from '@/core/lists';
import { MINUTE } from '@/core/time';
import { createJob } from '@/server/alerts/job';
import { createPacer } from '@/server/alerts/pacer';
import { countersIn } from '@/server/store/counters';

test("no more than the minute's calls reach the provider in one UTC minute, from two backends", async () => {
  const request = fc.record({
    calls: fc.integer({ min: 1, max: 100 }),
    backend: fc.nat(1),
    pause: fc.nat(30_000),
    way: fc.nat(10_000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(request, { minLength: 40 }), async (requests) => {
      let time = 0;
      const clock = { now: () => time, sleep: async (wait) => void (time += wait) };
      const counters = countersIn(new Map(), clock.now);
      const pacers = [1, 2].map(() => createPacer(180, counters, clock));
      const arrived = [];
      for (const { calls, backend, pause, way } of requests) {
        time += pause;
        await pacers[backend](calls, async () => arrived.push({ calls, at: (time += way) }));
      }
      for (const minute of groupBy(arrived, ({ at }) => Math.floor(at / MINUTE)).values())
        expect(minute.reduce((sum, { calls }) => sum + calls, 0)).toBeLessThanOrEqual(180);
    }),
  );
});

test('a job that is woken while it works runs once more afterwards, also after a failure', async () => {
  const failures = [];
  const work = vi.fn(() => new Promise((_done, fail) => failures.push(fail)));
  const onError = vi.fn();
  const job = createJob(work, { signal: new AbortController().signal, onError });
  job.wake();
  await vi.waitFor(() => expect(work).toHaveBeenCalledTimes(1));
  for (let calls = 0; calls < 3; calls++) job.wake();
  await nextTurn();
  expect(work).toHaveBeenCalledTimes(1);

  failures[0](new Error('First'));
  await vi.waitFor(() => expect(work).toHaveBeenCalledTimes(2));
  failures[1](new Error('Second'));
  await job.idle();
  await vi.waitFor(() => expect(onError).toHaveBeenCalledTimes(2));
  expect(work).toHaveBeenCalledTimes(2);
});
