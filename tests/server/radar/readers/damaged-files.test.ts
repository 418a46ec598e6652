import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { MEGABYTE } from '@/server/radar/limits';
import { createWorkers } from '@/server/radar/workers';

import { NOON } from '../support/backend';
import { area, shower, tarFile } from '../support/files';
import { geoTiffFile } from '../support/geotiff';
import { knmiFile, odimFile } from '../support/hdf5';

const MEMORY_CAP = 900 * MEGABYTE;

const grib = area().file(NOON, shower(NOON));
const odim = await odimFile([
  { what: { quantity: 'RATE', nodata: 255, undetect: 0 }, cells: Uint8Array.of(1, 0, 255, 9) },
]);

/** Half of the changes fall on the first bytes, where sizes and offsets are. */
function mutations(file: Buffer) {
  const place = fc.oneof(fc.nat(Math.min(220, file.length - 1)), fc.nat(file.length - 1));
  const value = fc.oneof(fc.constantFrom(0, 127, 128, 255), fc.nat(255));
  const changes = fc.array(fc.tuple(place, value), { minLength: 1, maxLength: 12 });
  return fc.tuple(changes, fc.option(place, { freq: 2 })).map(([changes, cut]) => {
    const copy = Buffer.from(file);
    for (const [at, byte] of changes) copy[at] = byte;
    return changes.length % 4 === 0 ? copy.subarray(0, cut ?? undefined) : copy;
  });
}

it.each([
  ['GRIB2', grib, 150],
  ['gzipped GRIB2', gzipSync(grib), 30],
  ['ODIM', odim, 25],
  ['KNMI', await knmiFile(Uint8Array.of(144, 0, 255, 9)), 25],
  ['GeoTIFF', geoTiffFile(Uint8Array.of(144, 0, 255, 9)), 300],
  ['tar', await tarFile({ rv_000: grib }), 30],
])('reads or refuses mutated %s files in bounded time and memory', async (_, file, numRuns) => {
  const workers = createWorkers();
  onTestFinished(workers.close);
  const outcomes = [];
  for (const mutant of fc.sample(mutations(file), { numRuns, unbiased: true })) {
    outcomes.push(
      await workers.readFile(mutant).then(
        () => 'read',
        ({ message }) => message,
      ),
    );
  }

  expect(outcomes.filter((outcome) => !/^(read$|its? )/.test(outcome))).toEqual([]);
  expect(outcomes.some((outcome) => outcome !== 'read')).toBe(true);
  expect(process.resourceUsage().maxRSS * 1024).toBeLessThan(MEMORY_CAP);
  expect((await workers.readFile(file)).scan.time).toBe(NOON);
});

it('stops a reader that runs over its time', async () => {
  const workers = createWorkers(1);
  onTestFinished(workers.close);
  await expect(workers.readFile(odim)).rejects.toThrow('it took over');
});
