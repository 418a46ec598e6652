/** KNMI's own HDF5 format: numbered images, each with a formula that calibrates it. */

import type { Geometry } from '../grid/geometry';

import { type Coding, rateDecoder } from './coding';
import { type Composite, parseNumber } from './composite';
import type { Hdf5, Hdf5Grid } from './hdf5';
import { placeGrid, tidyProjection } from './placement';
import { accumulation, type Product, RATE, reflectivity } from './product';
import { parseStamp } from './time';

const IMAGE = /^image\d+$/;
/** As in `ACCUMULATED_PRECIPITATION_[MM]`. Other images hold heights, quality and adjustments. */
const RAIN_UNIT = /\[(MM\/HR?|MM|DBZ)\]/;
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const NUMBER = String.raw`[\d.]+(?:E[-+]?\d+)?`;
/** Such as `GEO=0.01*PV+0.0` or `GEO = 0.5 * PV + -32`, once its spaces are gone. */
const FORMULA = new RegExp(String.raw`^GEO=(${NUMBER})\*PV(?:\+?([-+]?${NUMBER}))?$`, 'i');
const METRES_PER_KM = 1000;

export function isKnmi(file: Hdf5): boolean {
  return file.children('/', IMAGE).length > 0;
}

function required(file: Hdf5, path: string, name: string): string {
  const value = file.attribute(path, name);
  if (value === undefined) throw new Error(`it has no ${path}/${name}`);
  return value;
}

function numberAt(file: Hdf5, path: string, name: string): number | undefined {
  const value = file.attribute(path, name);
  return value ? parseNumber(value) : undefined;
}

/** From `26-AUG-2010;05:00:00.000`. */
function timeOf(file: Hdf5, edge: 'start' | 'end'): number {
  const text = required(file, 'overview', `product_datetime_${edge}`).toUpperCase();
  const [day = '', name = '', year, ...clock] = text.split(/[-;:.\s]+/);
  const month = String(MONTHS.indexOf(name) + 1);
  const parts = [month, day, ...clock.slice(0, 3)].map((part) => part.padStart(2, '0'));
  return parseStamp(year + parts.join(''));
}

function findRain(file: Hdf5): { image: string; unit: string } {
  const images = file.children('/', IMAGE).flatMap((image) => {
    const parameter = file.attribute(image, 'image_geo_parameter')?.toUpperCase() ?? '';
    const unit = RAIN_UNIT.exec(parameter)?.[1];
    return unit ? { image, parameter, unit } : [];
  });
  const [first, second] = images;
  if (!first) throw new Error('it holds no precipitation or reflectivity');
  if (first.parameter === second?.parameter) {
    throw new Error("it is a series of images, such as the provider's forecast, not a scan");
  }
  return first;
}

function productOf(file: Hdf5, unit: string): Product {
  if (unit === 'DBZ') return reflectivity();
  return unit === 'MM' ? accumulation(timeOf(file, 'end') - timeOf(file, 'start')) : RATE;
}

function codingOf(file: Hdf5, image: string, { type }: Hdf5Grid): Coding {
  const path = `${image}/calibration`;
  const formula = required(file, path, 'calibration_formulas').replace(/\s/g, '');
  const [, gain, offset = 0] = FORMULA.exec(formula) ?? [];
  if (!gain) throw new Error('its calibration formula is not a gain and an offset');
  const missing = numberAt(file, path, 'calibration_missing_data');
  const outside = numberAt(file, path, 'calibration_out_of_image');
  // A "missing" of 0 is the bottom of the scale: the radar looked and heard no echo.
  const flags = missing === 0 ? { noData: [outside], dry: 0 } : { noData: [outside, missing] };
  return { type, gain: Number(gain), offset: Number(offset), ...flags };
}

/** The offsets are exact. The corners are rounded, but can be checked, so they settle a dispute. */
function geometryOf(file: Hdf5, { width, height }: Hdf5Grid): Geometry {
  const geo = (name: string): number => numberAt(file, 'geographic', `geo_${name}`) ?? NaN;
  const proj = tidyProjection(
    required(file, 'geographic/map_projection', 'projection_proj4_params'),
  );
  if ((file.attribute('geographic', 'geo_pixel_def') ?? 'LU') !== 'LU') {
    throw new Error('its cells are not placed by their upper left corners');
  }
  const [x, y] = [geo('pixel_size_x') * METRES_PER_KM, -geo('pixel_size_y') * METRES_PER_KM];
  const [xMin, yMax] = [geo('column_offset') * x, -geo('row_offset') * y];
  const byOffsets = { xMin, yMax, xMax: xMin + width * x, yMin: yMax - height * y };

  const degrees = file.attribute('geographic', 'geo_product_corners')?.split(',').map(Number) ?? [];
  if (degrees.length !== 8 || !degrees.some(Boolean))
    return { proj, corners: byOffsets, width, height };
  const [LL, UL, UR, LR] = [0, 2, 4, 6].map((at) => ({ lon: degrees[at]!, lat: degrees[at + 1]! }));
  const placed = placeGrid({
    proj,
    width,
    height,
    isSizeAsStated:
      (geo('number_columns') || width) === width && (geo('number_rows') || height) === height,
    corners: { LL, UL, UR, LR },
    cellSize: { x, y },
  });
  const sides = ['xMin', 'xMax', 'yMin', 'yMax'] as const;
  const cell = (placed.corners.xMax - placed.corners.xMin) / width;
  const agrees = sides.every((side) => Math.abs(placed.corners[side] - byOffsets[side]) < cell);
  return agrees ? { ...placed, corners: byOffsets } : placed;
}

export function readKnmi(file: Hdf5): Composite {
  const { image, unit } = findRain(file);
  const grid = file.grid(`${image}/image_data`);
  const product = productOf(file, unit);
  return {
    time: timeOf(file, 'end'),
    geometry: geometryOf(file, grid),
    product,
    credit: 'KNMI',
    isForecast: false,
    packedRows: grid.packedRows,
    read: grid.read,
    rateOf: rateDecoder(codingOf(file, image, grid), product),
  };
}
