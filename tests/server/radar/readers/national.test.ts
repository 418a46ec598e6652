import { describe, expect, it } from 'vitest';

import { NOON } from '../support/backend';
import { geoTiffFile, REFLECTIVITY_ITEMS, TIFF_SPOTS } from '../support/geotiff';
import { KNMI_SPOTS, knmiFile } from '../support/hdf5';
import { ratesIn, readWhole } from '../support/reading';

/** 40 dBZ, no echo, out of range and 23 dBZ. */
const ECHOES = Uint8Array.of(144, 0, 255, 110);
const RATES = [11.5, 0, null, 1];

describe("KNMI's HDF5", () => {
  const projection = (terms: string) => ({
    'geographic/map_projection': {
      projection_proj4_params: `+proj=stere +lat_0=90 +lon_0=0.0 +lat_ts=60.0 ${terms}`,
    },
  });
  const calibration = (attributes: object) => ({ 'image1/calibration': attributes });

  it.each([
    ['as it is live', {}],
    ['with the Earth in metres', projection('+a=6378137 +b=6356752 +units=km')],
    [
      'with attributes in arrays',
      calibration({ calibration_formulas: ['GEO=0.5*PV-32'], calibration_out_of_image: [255] }),
    ],
    ['with its corners left blank', { geographic: { geo_product_corners: Array(8).fill(0) } }],
    ['with exponents', calibration({ calibration_formulas: 'GEO=5.0e-01*PV+-3.2e+01' })],
  ])('gives reflectivity %s', async (_, groups) => {
    const file = await knmiFile(ECHOES, groups);
    expect(await ratesIn(file, KNMI_SPOTS)).toEqual(RATES);
    expect(await readWhole(file)).toMatchObject({ time: NOON, credit: 'KNMI' });
  });

  it('divides an accumulation by its period, across midnight', async () => {
    const file = await knmiFile(Uint16Array.of(50, 0, 65_535, 65_534), {
      overview: {
        product_datetime_start: ['31-DEC-2026;23:55:00.000'],
        product_datetime_end: ['31-Dec-2026;24:00:00.000'],
      },
      image1: { image_geo_parameter: 'PRECIP_[MM]' },
      image2: { image_geo_parameter: 'QUALITY_[-]' },
      ...calibration({
        calibration_formulas: 'GEO=0.01*PV+0.0',
        calibration_missing_data: 65_534,
        calibration_out_of_image: 65_535,
      }),
    });
    expect(await ratesIn(file, KNMI_SPOTS)).toEqual([6, 0, null, null]);
    expect((await readWhole(file)).time).toBe(Date.parse('2027-01-01T00:00Z'));
  });

  it('believes its corners over offsets that contradict them', async () => {
    const [UL, UR, LL, LR] = KNMI_SPOTS.map(({ lon, lat }) => [lon, lat]);
    const geographic = { geo_row_offset: -4077, geo_product_corners: [LL, UL, UR, LR].flat() };
    expect(await ratesIn(await knmiFile(ECHOES, { geographic }), KNMI_SPOTS)).toEqual(RATES);
  });

  it.each([
    ['no precipitation', { image1: { image_geo_parameter: 'HEIGHT_[KM]' } }],
    ["provider's forecast", { image2: { image_geo_parameter: 'REFLECTIVITY_[DBZ]' } }],
    ['calibration formula', calibration({ calibration_formulas: 'GEO=10^(PV/32)' })],
    ['time is not a time', { overview: { product_datetime_end: '06-XYZ-2027;12:00:00.000' } }],
    ['has no area', { geographic: { geo_row_offset: undefined } }],
  ])('is refused with "%s"', async (reason, groups) => {
    await expect(readWhole(await knmiFile(ECHOES, groups))).rejects.toThrow(reason);
  });
});

describe('GeoTIFF', () => {
  const escape = (xml: string) =>
    xml.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
  const wrapped = (xml: string) => `<Item name="GDAL_METADATA">${xml}</Item>`;
  const inner = `<GDALMetadata>${REFLECTIVITY_ITEMS}</GDALMetadata>`;
  const matrix = (shear: number) => ({
    33550: undefined,
    33922: undefined,
    34264: Float64Array.of(1000, shear, 0, 385_000, 0, -1000, 0, 6_673_000, 0, 0, 0, 0, 0, 0, 0, 1),
  });

  it.each([
    ['plain metadata', {}],
    ['escaped metadata', { items: wrapped(escape(inner)) }],
    ['doubly escaped metadata', { items: wrapped(escape(escape(inner))) }],
    ['dry cells hidden', { tags: { 42113: '0' } }],
    ['a matrix for its place', { tags: matrix(0) }],
    [
      'cells tied by their centres',
      { keys: { 1025: 2 }, tags: { 33922: Float64Array.of(1, 1, 0, 386_500, 6_671_500, 0) } },
    ],
  ])('is read with %s', async (_, options) => {
    const file = geoTiffFile(ECHOES, options);
    const { time, grid } = await readWhole(file);
    expect(await ratesIn(file, TIFF_SPOTS)).toEqual(RATES);
    expect([time, grid.corners.xMin, grid.corners.yMax]).toEqual([NOON, 385_000, 6_673_000]);
  });

  it('gives its first band, past a band of quality', async () => {
    const cells = Uint8Array.from([...ECHOES].flatMap((value) => [value, 200]));
    const tags = { 258: Uint16Array.of(8, 8), 277: Uint16Array.of(2), 339: Uint16Array.of(1, 1) };
    expect(await ratesIn(geoTiffFile(cells, { tags }), TIFF_SPOTS)).toEqual(RATES);
  });

  it('is read in degrees', async () => {
    const file = geoTiffFile(ECHOES, {
      keys: { 1024: 2, 2048: 4326, 3072: undefined },
      tags: { 33550: Float64Array.of(0.1, 0.1, 0), 33922: Float64Array.of(0, 0, 0, -70, -30, 0) },
    });
    const spots = [-30.05, -30.15].flatMap((lat) => [-69.95, -69.85].map((lon) => ({ lat, lon })));
    expect(await ratesIn(file, spots)).toEqual(RATES);
  });

  it.each([
    ['<Item name="Quantity" unit="mm/h">Rain rate</Item>', 6],
    [
      '<Item name="Quantity" unit="mm">Sum</Item><Item name="Accumulation time" unit="h">3</Item>',
      2,
    ],
  ])('gives rain from %s', async (quantity, rate) => {
    const items = `${quantity}<Item name="Observation time">202701061200</Item>
      <Item name="SCALE" sample="0" role="scale">0.01</Item>`;
    const file = geoTiffFile(Uint16Array.of(600, 0, 9999, 0), { items, tags: { 42113: '9999' } });
    expect(await ratesIn(file, TIFF_SPOTS)).toEqual([rate, 0, null, 0]);
  });

  it.each([
    ['no "Quantity"', { items: REFLECTIVITY_ITEMS.replace('dBZ', 'm/s') }],
    ['no "Observation time"', { items: REFLECTIVITY_ITEMS.replace('Observation', 'Print') }],
    ['without a place', { tags: { 34735: undefined } }],
    ['projection is unknown', { keys: { 3072: 1234 } }],
    ['rotated', { tags: matrix(100) }],
    ['TIFF is damaged', { tags: { 257: Uint32Array.of(9) } }],
    ['too large', { tags: { 257: Uint32Array.of(2e9) } }],
  ])('is refused with "%s"', async (reason, options) => {
    await expect(readWhole(geoTiffFile(ECHOES, options))).rejects.toThrow(reason);
  });
});
