import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { decode } from 'fast-png';
import { describe, expect, it } from 'vitest';

import { inspect } from '@/server/radar/commands/inspect';
import { createGrid } from '@/server/radar/grid/geometry';
import { readComposite } from '@/server/radar/readers';
import { decodeGreyPng } from '@/server/radar/readers/grey-png';

import { NOON, tempFolder } from './support/backend';
import { area, ODIM_SPOTS, odimFile, tarFile } from './support/files';
import { greyPng, gribFile } from './support/grib2';

const FLAGS = { nodata: -9_999_000, undetect: -8_888_000 };
const RATE = {
  what: { quantity: 'RATE', gain: 1, offset: 0, ...FLAGS },
  cells: Float64Array.of(2.5, FLAGS.undetect, FLAGS.nodata, 1205),
};

function accumulation(endtime: string, starttime: string) {
  const period = { startdate: '20270106', starttime, enddate: '20270106', endtime };
  const scaling = { gain: 0.001, offset: -0.001, nodata: 2 ** 32 - 1, undetect: 0 };
  return {
    what: { quantity: 'ACRR', ...scaling, ...period },
    cells: Uint32Array.of(501, 0, 2 ** 32 - 1, 1),
  };
}

async function ratesAt(file: Buffer, spots = ODIM_SPOTS) {
  const { geometry, rateAt } = await readComposite(file);
  return spots.map(createGrid(geometry).cellAt).map((cell) => {
    const rate = rateAt(cell);
    return Number.isNaN(rate) ? null : Number(rate.toFixed(1));
  });
}

describe('ODIM composites', () => {
  it('tell dry from unknown, and name their time and provider', async () => {
    const file = await odimFile([RATE]);
    expect(await ratesAt(file)).toEqual([2.5, 0, null, 1205]);
    expect(await readComposite(file)).toMatchObject({ time: NOON, credit: 'EUMETNET OPERA' });
  });

  it('are read in the older layout, past a quality layer', async () => {
    const quality = { what: { quantity: 'QIND' }, cells: Float64Array.of(1, 1, 1, 1) };
    const file = await odimFile([quality, RATE], { older: true });
    expect(await ratesAt(file)).toEqual([2.5, 0, null, 1205]);
  });

  it('divide an accumulation by its period', async () => {
    expect(await ratesAt(await odimFile([accumulation('120000', '115501')]))).toEqual([
      6,
      0,
      null,
      0,
    ]);
    expect((await ratesAt(await odimFile([accumulation('120000', '110000')])))[0]).toBe(0.5);
  });

  it('turn 40 dBZ into 11.5 mm/h, unless they state their own relation', async () => {
    const what = { quantity: 'DBZH', gain: 0.5, offset: -32, nodata: 255, undetect: 0 };
    const layer = { what, cells: Uint8Array.of(144, 0, 255, 1) };
    expect(await ratesAt(await odimFile([layer]))).toEqual([11.5, 0, null, 0]);
    const how = { zr_a: 300, zr_b: 1.4 };
    expect((await ratesAt(await odimFile([{ ...layer, how }])))[0]).toBe(12.2);
  });

  it('match a flag that float32 cells can only approach', async () => {
    const what = { quantity: 'RATE', nodata: 9999.9, undetect: 0 };
    const file = await odimFile([{ what, cells: Float32Array.of(1, 0, 9999.9, NaN) }]);
    expect(await ratesAt(file)).toEqual([1, 0, null, null]);
  });

  it("give the scan of DWD's archive, and mark its forecasts", async () => {
    const forecast = await odimFile([accumulation('125000', '124500')]);
    const scan = await odimFile([accumulation('120000', '115500')]);
    const archive = await tarFile({ 'rv_1200_050-hd5': forecast, 'rv_1200_000-hd5': scan });
    expect((await readComposite(forecast)).isForecast).toBe(true);
    expect((await readComposite(archive)).isForecast).toBe(false);
    expect(await ratesAt(gzipSync(archive))).toEqual([6, 0, null, 0]);
  });
});

describe('MRMS files', () => {
  const rain = (col: number, row: number) => (row === 0 ? null : col === 7 ? 148.8 : 0);

  it.each([
    ['in the west', area(40, -100)],
    ['in the south, across 180°', area(-16, 179)],
  ])('are placed rightly %s, gzipped or not', async (_, { file, spot }) => {
    const spots = [spot(7, 1), spot(8, 1), spot(7, 0), spot(199, 199)];
    expect(await ratesAt(file(NOON, rain), spots)).toEqual([148.8, 0, null, 0]);
    expect(await ratesAt(gzipSync(file(NOON, rain)), spots)).toEqual([148.8, 0, null, 0]);
  });
});

it("undoes every PNG filter of a GRIB2 file's samples as a general decoder does", () => {
  const row = fc.tuple(fc.nat(4), fc.uint8Array({ minLength: 10, maxLength: 10 }));
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (rows) => {
      const bytes = Buffer.from(rows.flatMap(([filter, data]) => [filter, ...data]));
      const png = greyPng(5, rows.length, bytes);
      const picture = decodeGreyPng(png, 5, rows.length);
      const samples = Buffer.concat(rows.map((_, index) => picture.row(index))).swap16();
      expect(samples).toEqual(Buffer.from(decode(png).data.slice().buffer));
    }),
  );
});

describe('a bad file is refused with its cause', () => {
  const grib = area().file(NOON, () => 1);
  const small = { time: NOON, width: 2, height: 2, lat: 1, lon: 1, samples: new Uint16Array(4) };
  const packed = (rows: number) => gribFile(small, greyPng(2, 2, Buffer.alloc(rows)));

  it.each([
    ['is empty', () => Buffer.alloc(0)],
    ['is not ODIM HDF5', () => Buffer.from('<html>Not found</html>')],
    ['is incomplete', () => grib.subarray(0, -40)],
    ['gzip is damaged', () => gzipSync(grib).subarray(0, -9)],
    ['unzips to over', () => Buffer.concat(Array(130).fill(gzipSync(Buffer.alloc(2 ** 20))))],
    ['grid is too large', () => gribFile({ ...small, width: 9e4, height: 9e4 }, Buffer.alloc(9))],
    ['values are damaged', () => packed(2 ** 20)],
    ['values are damaged', () => packed(5)],
    ['not the MRMS PrecipRate', () => gribFile({ ...small, category: 10 })],
    ['HDF5 is damaged', async () => (await odimFile([RATE])).subarray(0, 3000)],
    ['holds none of', () => odimFile([{ ...RATE, what: { quantity: 'VRAD' } }])],
    ['projection is unknown', () => odimFile([RATE], { where: { projdef: 'flat' } })],
    ['has no period', () => odimFile([accumulation('120000', '120000')])],
    ['no member _000', () => tarFile({ 'rv_050-hd5': grib })],
    ['tar is damaged', async () => (await tarFile({ 'rv_000-hd5': grib })).subarray(0, 700)],
  ])('%s', async (cause, make) => {
    await expect(readComposite(await make())).rejects.toThrow(cause);
  });
});

describe('inspect', () => {
  it("gives a file's time, size and rates, with null outside it", async () => {
    const file = path.join(tempFolder(), 'composite');
    writeFileSync(file, await odimFile([RATE]));
    const spots = [...ODIM_SPOTS, { lat: -55, lon: -170 }];
    expect(await inspect(file, spots)).toEqual({
      time: '2027-01-06T12:00:00Z',
      width: 2,
      height: 2,
      points: [2.5, 0, null, 1205, null].map((mmPerHour, at) => ({ ...spots[at], mmPerHour })),
    });
  });

  it('names a missing or oversized file', async () => {
    const file = path.join(tempFolder(), 'huge');
    await expect(inspect(file, [])).rejects.toThrow(
      `${file} can't be read: there is no such file.`,
    );
    writeFileSync(file, '');
    truncateSync(file, 2 ** 30);
    await expect(inspect(file, [])).rejects.toThrow('it is over 128 MB');
  });
});
