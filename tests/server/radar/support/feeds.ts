import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { MINUTE } from '@/core/time';
import { createCollector } from '@/server/radar/sources/feed/collector';
import { openListing } from '@/server/radar/sources/feed/listing';
import { createWorkers } from '@/server/radar/workers';

import { NOON, tempFolder } from './backend';
import { odimFile, odimTime } from './hdf5';

export const at = (minutes: number) => NOON + minutes * MINUTE;

/** From `first` to `last` inclusive. */
export const every = (step: number, first: number, last: number) =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

/** One of OPERA's products, by its own name. Its accumulation covers an hour. */
export async function operaFile(quantity: string, minutes: number): Promise<[string, Buffer]> {
  const time = at(minutes);
  const period = { ...odimTime(at(minutes - 60), 'start'), ...odimTime(time, 'end') };
  const cells = new Float32Array(4).fill({ RATE: 0, ACRR: 5.3, DBZH: 40 }[quantity]);
  const { date, time: clock } = odimTime(time);
  return [
    `OPERA@${date}T${clock.slice(0, 4)}@0@${quantity}.h5`,
    await odimFile([{ what: { quantity, ...period }, cells }], { time }),
  ];
}

export async function operaFiles(quantity: string, minutes: number[]) {
  const files: [string, Buffer][] = [];
  for (const minute of minutes) files.push(await operaFile(quantity, minute));
  return files;
}

export function writeFiles(files: [string, Buffer][], folder = tempFolder()) {
  for (const [name, content] of files) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

/** A feed that polls only when it is told to, on a clock that the test sets. */
export function collectorAt(address: string, clock = { now: NOON }) {
  const workers = createWorkers();
  onTestFinished(workers.close);
  const warnings: string[] = [];
  const context = { workers, now: () => clock.now };
  const collector = createCollector(openListing(address), context, (line) => warnings.push(line));
  return {
    ...collector,
    clock,
    warnings,
    /** Polls until nothing waits, and gives the minutes from noon of the scans to serve. */
    async collect() {
      while (await collector.poll());
      return collector.products()[0]?.scans.map(({ time }) => (time - NOON) / MINUTE) ?? [];
    },
  };
}
