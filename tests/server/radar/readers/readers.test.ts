import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { decode } from 'fast-png';
import { describe, expect, it } from 'vitest';

import { decodeGreyPng } from '@/server/radar/readers/grey-png';

import { NOON } from '../support/backend';
import { area, tarFile } from '../support/files';
import { greyPng, gribFile } from '../support/grib2';
import { hdf5File, ODIM_SPOTS, odimFile, odimTime } from '../support/hdf5';
import { ratesIn, readWhole } from '../support/reading';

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

const ratesAt = (file: Buffer, spots = ODIM_SPOTS) => ratesIn(file, spots);

describe('ODIM composites', () => {
  it('tell dry from unknown, and name their time and provider', async () => {
    const file = await odimFile([RATE]);
    expect(await ratesAt(file)).toEqual([2.5, 0, null, 1205]);
    expect(await readWhole(file)).toMatchObject({ time: NOON, credit: 'EUMETNET OPERA' });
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

  it.each([
    ['-1 among bytes', { nodata: -1 }, Uint8Array.of(1, 0, 255, 254), [1, 0, null, 254]],
    [
      '65535 among signed',
      { nodata: 65_535, offset: 1 },
      Int16Array.of(1, 0, -1, 2),
      [2, 1, null, 3],
    ],
    ['no flags and no gain', {}, Uint8Array.of(1, 0, 255, 9), [1, 0, null, 9]],
    ['a flag out of range', { nodata: -9999 }, Uint8Array.of(1, 0, 255, 9), [1, 0, null, 9]],
    [
      'flags in arrays',
      { nodata: [7], undetect: [8] },
      Uint8Array.of(1, 8, 7, 255),
      [1, 0, null, 255],
    ],
    [
      'infinity for dry',
      { nodata: NaN, undetect: Infinity },
      Float32Array.of(1, Infinity, NaN, 0),
      [1, 0, null, 0],
    ],
    ['NaN for dry', { nodata: -1, undetect: NaN }, Float32Array.of(1, NaN, -1, 0), [1, 0, null, 0]],
    [
      'values that no rain has',
      {},
      Float64Array.of(2734, 33_931, -9999, Infinity),
      [2734, null, null, null],
    ],
  ])('tell rain, dry and unknown apart with %s', async (_, flags, cells, rates) => {
    const file = await odimFile([{ what: { quantity: 'RATE', ...flags }, cells }]);
    expect(await ratesAt(file)).toEqual(rates);
    const stored = rates.map((rate) => (rate === null ? 65_535 : Math.min(65_534, 100 * rate)));
    expect([...(await readWhole(file)).cells]).toEqual(stored);
  });

  it("are read in DMI's layout, with the quantity on the layer and the scaling at the root", async () => {
    const file = await hdf5File(
      {
        what: {
          ...odimTime(NOON),
          product: 'DBZH',
          gain: 0.5,
          offset: -32,
          nodata: 255,
          undetect: 0,
        },
        how: { 'zr-a': [300], 'zr-b': [1.4] },
        where: {
          projdef: '+proj=laea +lat_0=55 +lon_0=10',
          UL_lat: 55,
          UL_lon: 10,
          xscale: 2000,
          yscale: 2000,
        },
        'dataset1/data1': { quantity: 'DBZH' },
      },
      { 'dataset1/data1/data': { cells: Uint8Array.of(144, 0, 255, 254) } },
    );
    expect(await ratesAt(file)).toEqual([12.2, 0, null, null]);
  });

  it("give the scan of DWD's archive, and mark its forecasts", async () => {
    const forecast = await odimFile([accumulation('125000', '124500')]);
    const scan = await odimFile([accumulation('120000', '115500')]);
    const archive = await tarFile({ 'rv_1200_050-hd5': forecast, 'rv_1200_000-hd5': scan });
    expect((await readWhole(forecast)).isForecast).toBe(true);
    expect((await readWhole(archive)).isForecast).toBe(false);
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
      const image = decodeGreyPng(png, 5, rows.length);
      const samples = Buffer.concat(rows.map((_, index) => image.row(index))).swap16();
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
    ['is not HDF5', () => Buffer.from('<html>Not found</html>')],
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
    ['neither ODIM nor', () => odimFile([])],
    ['gain or offset', () => odimFile([{ ...RATE, what: { ...RATE.what, gain: 0 } }])],
    ['has no period', () => odimFile([accumulation('120000', '120000')])],
    ['no member _000', () => tarFile({ 'rv_050-hd5': grib })],
    ['tar is damaged', async () => (await tarFile({ 'rv_000-hd5': grib })).subarray(0, 700)],
  ])('%s', async (cause, make) => {
    await expect(readWhole(await make())).rejects.toThrow(cause);
  });
});
