import { mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { MINUTE, SECOND } from '@/core/time';
import { stampOf as stampIn } from '@/server/radar/sources/feed/file-names';
import { createProductStore } from '@/server/radar/sources/feed/products';
import { squareAround } from '@/server/radar/sources/region';

import { NOON, tempFolder } from '../support/backend';
import { at, collectorAt, every, operaFile, operaFiles, writeFiles } from '../support/feeds';
import { stampOf } from '../support/files';

vi.mock('node:fs/promises', { spy: true });

describe('among several products', () => {
  const servedBy = (feed) => feed.products()[0].product.quantity;

  it('a feed serves the rate, whatever the files are called', async () => {
    const files = [
      await operaFile('RATE', 0),
      await operaFile('ACRR', 0),
      await operaFile('DBZH', 0),
    ];
    for (const names of ['abc', 'cba']) {
      const feed = collectorAt(
        writeFiles(files.map(([, content], index) => [names[index], content])),
      );
      await feed.poll();
      expect(servedBy(feed)).toBe('rate');
    }
  });

  it('it changes to a better one, and falls back while that has stopped', async () => {
    const folder = writeFiles(await operaFiles('ACRR', [-15, 0]));
    const feed = collectorAt(folder);
    const after = async (quantity: string, minutes: number[]) => {
      writeFiles(await operaFiles(quantity, minutes), folder);
      feed.clock.now = at(minutes.at(-1));
      await expect
        .poll(() =>
          feed.collect().then(() => feed.products().flatMap(({ newestFile }) => newestFile.name)),
        )
        .toContain((await operaFile(quantity, minutes.at(-1)))[0]);
      return servedBy(feed);
    };
    expect(await after('ACRR', [0])).toBe('accumulation');
    expect(await after('DBZH', [0])).toBe('reflectivity');
    expect(await after('RATE', [-15, 0])).toBe('rate');
    // OPERA's rate is always up to 25 minutes behind its reflectivity.
    expect(await after('DBZH', every(5, 5, 25))).toBe('rate');
    expect(await after('DBZH', [30])).toBe('reflectivity');
    expect(await feed.collect()).toEqual(every(5, 0, 30));
    expect(await after('RATE', [30])).toBe('rate');
  });

  it('its choice never depends on the order of arrival', () => {
    const arrival = fc.record({
      minutes: fc.constantFrom(-40, -20, -10, -5, 0, 9),
      product: fc.constantFrom({ quantity: 'rate' }, { quantity: 'accumulation', minutes: 5 }),
      lat: fc.constantFrom(50, 60),
    });
    function choice(arrivals) {
      const store = createProductStore();
      for (const { minutes, product, lat, name } of arrivals) {
        const geometry = squareAround({ lat, lon: 0 }, 100, 100);
        store.add({ scan: { time: at(minutes), name }, geometry, product, credit: '' }, { name });
        store.forgetOutOfReach(NOON);
      }
      return store.bestFirst(NOON).map(({ key, scans }) => ({ key, scans }));
    }
    fc.assert(
      fc.property(fc.array(arrival, { maxLength: 12 }), (arrivals) => {
        const named = arrivals.map((each, index) => ({ ...each, name: `file${index}` }));
        expect(choice(named.toReversed())).toEqual(choice(named));
      }),
    );
  });
});

describe('a clock that is corrected', () => {
  it.each([-600, -30, 100, 600])('from %i minutes off brings back every scan', async (error) => {
    const minutes = every(15, -120, 0);
    const feed = collectorAt(writeFiles(await operaFiles('RATE', minutes)), { now: at(error) });
    expect(await feed.collect()).not.toEqual(minutes);
    feed.clock.now = NOON;
    expect(await feed.collect()).toEqual(minutes);
  });
});

describe('a folder', () => {
  it('is read by the day, across midnight and before the new day has a folder', async () => {
    const folder = tempFolder();
    const file = async (day: string, minutes: number) => {
      const [name, content] = await operaFile('RATE', minutes);
      writeFiles([[`2027/01/${day}/${name}`, content]], folder);
    };
    await file('06', 705);
    const feed = collectorAt(`${folder}/{YYYY}/{MM}/{DD}/*RATE.h5`, { now: at(725) });
    expect(await feed.collect()).toEqual([705]);
    await file('07', 720);
    expect(await feed.collect()).toEqual([705, 720]);
  });

  it('keeps each scan of one file that is written again and again', async () => {
    const folder = tempFolder();
    const feed = collectorAt(folder);
    for (const minutes of [-10, -5, 0]) {
      writeFileSync(path.join(folder, 'latest.h5'), (await operaFile('RATE', minutes))[1]);
      utimesSync(path.join(folder, 'latest.h5'), 0, 1000 + minutes);
      await feed.collect();
    }
    expect(await feed.collect()).toEqual([-10, -5, 0]);
  });

  it('gives two hours although its names are in a local time', async () => {
    const minutes = every(15, -150, 0);
    const files = (await operaFiles('RATE', minutes)).map(([, content], index) => [
      `${stampOf(at(minutes[index] - 300))}.h5`,
      content,
    ]);
    expect(await collectorAt(writeFiles(files)).collect()).toEqual(every(15, -120, 0));
  });

  it('opens none of its old files, and is not listed again while it stays the same', async () => {
    const old = every(5, -25_000, -125).map((minute) => [`${stampOf(at(minute))}.h5`, '']);
    const folder = writeFiles([...old, ...(await operaFiles('RATE', [-15, 0]))]);
    mkdirSync(path.join(folder, `${stampOf(NOON)}`));
    const feed = collectorAt(folder);
    const elapsed = vi.spyOn(performance, 'now').mockReturnValue(0);
    const listings = () => vi.mocked(readdir).mock.calls.filter(([at]) => at === folder).length;
    for (const seconds of every(1, 0, 30)) {
      elapsed.mockReturnValue(seconds * SECOND);
      expect(await feed.collect()).toEqual([-15, 0]);
    }
    elapsed.mockRestore();
    expect([readdirSync(folder).length, listings(), feed.warnings]).toEqual([4979, 2, []]);
  });
});

describe("the time in a file's name", () => {
  it.each([
    ['raa01-ry_10000-2610221120-dwd---bin.hdf5', '2026-10-22T11:20Z'],
    ['composite_rv_20250923_0855.tar', '2025-09-23T08:55Z'],
    ['MRMS_PrecipRate_00.00_20190610-000200.grib2.gz', '2019-06-10T00:02Z'],
    ['OPERA@20261022T1130@0@DBZH.h5', '2026-10-22T11:30Z'],
    ['T_PABV22_C_LZIB_20260517202000.hdf', '2026-05-17T20:20Z'],
    ['RAD_NL25_RAC_RT_201008262400.h5', '2010-08-27T00:00Z'],
    ['dk.com.202609011835.500_max.h5', '2026-09-01T18:35Z'],
    ['RZC240580950VL.001.h5', '2024-02-27T09:50Z'],
    ['rzc2601012000_00005.001.h5', '2026-01-10T12:00Z'],
    ['2027-01-06T12:05:00.000Z.h5', '2027-01-06T12:05Z'],
    ['1801011200.h5', '2027-01-27T00:53:20Z'],
    ['composite_rv_LATEST.tar', undefined],
    ['scan-123456.h5', undefined],
  ])('%s is %s', (name, time) => {
    expect(stampIn(name)?.time).toBe(time && Date.parse(time));
  });

  it('is found with two or four digits for the year, and leaves the series the same', () => {
    const minute = fc.integer({ min: -3e6, max: 3e7 });
    fc.assert(
      fc.property(minute, fc.constantFrom(0, 2), fc.constantFrom(12, 14), (minutes, from, to) => {
        const time = NOON + minutes * MINUTE;
        const name = `ry_10000-${stampOf(time).slice(from, to)}-dwd.h5`;
        expect(stampIn(name)).toEqual({ time, series: 'ry_10000--dwd.h5' });
      }),
    );
  });
});
