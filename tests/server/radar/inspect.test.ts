import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { inspect } from '@/server/radar/commands/inspect';

import { NOON, tempFolder } from './support/backend';
import { at, every, operaFiles, writeFiles } from './support/feeds';
import { ODIM_SPOTS, odimFile } from './support/hdf5';
import { startProvider } from './support/provider';

describe('inspecting a file', () => {
  it('gives its time, product, size and rates, with null outside it', async () => {
    const layer = { what: { quantity: 'RATE' }, cells: Float64Array.of(2.5, 0, NaN, 1205) };
    const folder = writeFiles([['composite', await odimFile([layer])]]);
    const spots = [...ODIM_SPOTS, { lat: -55, lon: -170 }];
    expect(await inspect(path.join(folder, 'composite'), spots)).toEqual({
      time: '2027-01-06T12:00:00Z',
      product: 'rain rate',
      width: 2,
      height: 2,
      points: [2.5, 0, null, 1205, null].map((mmPerHour, at) => ({ ...spots[at], mmPerHour })),
    });
  });

  it('names one that is missing or too large', async () => {
    const file = path.join(tempFolder(), 'huge');
    await expect(inspect(file, [])).rejects.toThrow(
      `${file} can't be read: there is no such file.`,
    );
    writeFileSync(file, '');
    truncateSync(file, 2 ** 30);
    await expect(inspect(file, [])).rejects.toThrow('it is over 128 MB');
  });
});

describe('inspecting a feed', () => {
  it.each([
    [7, '7 min old'],
    [5000, '3 days old, stale'],
  ])('gives its product, grid, step and newest scan, %i minutes on', async (minutes, age) => {
    const times = every(15, -60, 0);
    const folder = writeFiles([
      ...(await operaFiles('ACRR', times)),
      ...(await operaFiles('DBZH', times)),
    ]);
    expect(await inspect(folder, [ODIM_SPOTS[0]], () => at(minutes))).toMatchObject({
      summary: `reflectivity from EUMETNET OPERA, 2×2 cells of 2 km, every 15 min, newest scan 2027-01-06T12:00:00Z (${age})`,
      stepMinutes: 15,
      points: [{ mmPerHour: expect.closeTo(11.53) }],
      passedOver: [expect.stringContaining('60-minute accumulation')],
    });
  });

  it.each([
    ['/nowhere/', 'the server answered 404'],
    ['/?prefix=nothing', 'it lists no files'],
    ['/junk/*.tif', 'it lists only other names, such as a.h5'],
    ['/junk/', 'none of its files can be read, such as a.h5: it is empty'],
    ['/early/', 'its scans are dated in the future'],
    ['/{hour}/', 'it may hold no field but {YYYY}, {MM} and {DD}'],
  ])('says why there is nothing at %s', async (address, reason) => {
    const [[, early]] = await operaFiles('RATE', [30]);
    const { url } = await startProvider({ '/junk/a.h5': Buffer.alloc(0), '/early/a.h5': early });
    const { message } = await inspect(url + address, [], () => NOON).catch((error) => error);
    expect(message).toBe(`The feed can't be read: ${reason}.`);
  });

  it('does not repeat the password of an address that lacks its scheme', async () => {
    await expect(inspect('me:secret@localhost/radar/', [])).rejects.toThrow(
      /^The feed can't be read: it is neither a folder nor an http\(s\) address\.$/,
    );
  });
});
