import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

export interface Job {
  /** Has the work done once more. Calls that come before it starts count as one. */
  wake: () => void;
  idle: () => Promise<void>;
}

interface JobOptions {
  /** How long it waits for more calls before it starts. */
  delay?: number;
  signal: AbortSignal;
  onError: (error: Error) => void;
}

/** Work that never runs beside itself. It has no time limit, since a run can take half an hour. */
export function createJob(
  work: () => Promise<void>,
  { delay = 0, signal, onError }: JobOptions,
): Job {
  const turns = new PQueue({ concurrency: 1 });
  let isWaiting = false;

  async function takeTurn(): Promise<void> {
    await sleep(delay, null, { signal });
    isWaiting = false;
    await work();
  }

  return {
    wake() {
      if (isWaiting) return;
      isWaiting = true;
      turns.add(takeTurn).catch(onError);
    },
    idle: () => turns.onIdle(),
  };
}
