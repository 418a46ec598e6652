/** The threads that do the heavy work. None runs until it is needed, and idle ones end. */

import { availableParallelism } from 'node:os';

import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { clamp } from '@/core/numbers';
import { MINUTE, SECOND } from '@/core/time';

import { HttpError } from '../http-error';
import { workerFile } from '../paths';

import type * as drawing from './frames/tiles/radar-tile.worker';
import { READ_TIMEOUT } from './limits';
import type * as computing from './radar-compute.worker';
import type * as reading from './radar-read.worker';

type Tasks = typeof computing & typeof reading & typeof drawing;

export type Workers = {
  [Name in keyof Tasks]: (
    job: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
} & { close: () => Promise<void> };

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

interface Pool {
  run: <Result>(name: keyof Tasks, job: unknown, signal?: AbortSignal) => Promise<Result>;
  /** Ends the threads. The next task starts new ones. */
  reset: () => Promise<void>;
  close: () => Promise<void>;
}

function createPool(entry: string, mostWaiting: number, options: PoolOptions): Pool {
  let threads: Piscina | undefined;
  let isClosed = false;

  async function reset(): Promise<void> {
    const ending = threads;
    threads = undefined;
    await ending?.destroy();
  }

  return {
    async run(name, job, signal) {
      if (isClosed || (threads?.queueSize ?? 0) >= mostWaiting) {
        throw new HttpError(503, 'The radar is busy. Try again shortly.');
      }
      threads ??= new Piscina({ filename: workerFile(entry), minThreads: 0, ...options })
        // A thread that fails between tasks is replaced, and must not end the process.
        .on('error', () => undefined);
      return threads.run(job, { name, signal });
    },
    reset,
    close() {
      isClosed = true;
      return reset();
    },
  };
}

export function createWorkers(readTimeout = READ_TIMEOUT): Workers {
  // Ending a thread is the only way to get a decoder's memory back.
  const readers = createPool('radar-read', 1, {
    maxThreads: 1,
    idleTimeout: SECOND,
    // The GeoTIFF library fails to load in a thread that was given none.
    workerData: {},
  });
  const computers = createPool('radar-compute', 64, { maxThreads: 2, idleTimeout: 5 * SECOND });
  const painters = createPool('radar-tile', 4000, {
    maxThreads: clamp(availableParallelism() - 1, 1, 4),
    concurrentTasksPerWorker: 2,
    idleTimeout: 5 * MINUTE,
  });
  // One file at a time, so that the timeout counts reading and not waiting.
  const files = new PQueue({ concurrency: 1 });

  function read<Result>(name: keyof typeof reading, job: unknown): Promise<Result> {
    return files.add(async () => {
      const timeout = AbortSignal.timeout(readTimeout);
      try {
        return await readers.run<Result>(name, job, timeout);
      } catch (error) {
        if (timeout.aborted) throw new Error(`it took over ${readTimeout / SECOND} s to read`);
        // A cause is a failure inside the HDF5 library, which can leave it in any state.
        if ((error as Error).cause) await readers.reset();
        throw error;
      }
    });
  }

  return {
    readFile: (job) => read('readFile', job),
    probeFile: (job) => read('probeFile', job),
    readEventFrame: (job) => read('readEventFrame', job),
    measureScan: (job) => computers.run('measureScan', job),
    repairScan: (job) => computers.run('repairScan', job),
    makeForecast: (job) => computers.run('makeForecast', job),
    scanDemo: (job) => computers.run('scanDemo', job),
    draw: (job) => painters.run('draw', job),
    async close() {
      await Promise.all([readers, computers, painters].map((pool) => pool.close()));
    },
  };
}
