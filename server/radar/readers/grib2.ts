/** MRMS PrecipRate: GRIB2 on a latitude and longitude grid, packed as a PNG. */

import type { CellBox } from '../grid/cells';
import { DEGREES, type Geometry } from '../grid/geometry';
import { checkGridSize, checkPieceSize } from '../limits';

import { type Coding, rateDecoder } from './coding';
import type { Composite, StoredValues } from './composite';
import { decodeGreyPng, type GreyImage } from './grey-png';
import { RATE } from './product';
import { parseStamp } from './time';

/** Each with the least length that holds the fields that are read. */
const SECTION = {
  identity: { number: 1, length: 19 },
  grid: { number: 3, length: 72 },
  product: { number: 4, length: 11 },
  packing: { number: 5, length: 20 },
  bitmap: { number: 6, length: 6 },
  data: { number: 7, length: 5 },
};
const PRECIP_RATE = { discipline: 209, category: 6, parameter: 1 };
const PNG_PACKING = 41;
const NO_BITMAP = 255;
const MICRODEGREES = 1e6;

function splitSections(bytes: Buffer): (kind: { number: number; length: number }) => Buffer {
  const length = bytes.length < 16 ? Infinity : Number(bytes.readBigUInt64BE(8));
  if (length > bytes.length) throw new Error('it is incomplete');
  if (bytes[7] !== 2) throw new Error('it is not GRIB edition 2');
  const sections = new Map<number, Buffer>();
  for (let at = 16; at < length - 4;) {
    const size = bytes.readUInt32BE(at);
    if (size < 5 || at + size > length) throw new Error('its GRIB2 sections are damaged');
    sections.set(bytes.readUInt8(at + 4), bytes.subarray(at, at + size));
    at += size;
  }
  return ({ number, length }) => {
    const section = sections.get(number);
    if (!section || section.length < length) throw new Error(`its section ${number} is missing`);
    return section;
  };
}

/** GRIB keeps a sign bit and a magnitude, not two's complement. */
function readSigned(section: Buffer, at: number, size: number): number {
  const value = section.readUIntBE(at, size);
  const sign = 2 ** (size * 8 - 1);
  return value >= sign ? sign - value : value;
}

function readTime(identity: Buffer): number {
  const rest = [...identity.subarray(14, 19)].map((part) => String(part).padStart(2, '0'));
  return parseStamp(identity.readUInt16BE(12) + rest.join(''));
}

function readGeometry(grid: Buffer): Geometry {
  if (grid.readUInt16BE(12) !== 0 || grid.readUInt8(71) !== 0) {
    throw new Error('its grid is not rows of latitude from the north-west');
  }
  const [width, height] = [grid.readUInt32BE(30), grid.readUInt32BE(34)];
  checkGridSize(width, height);
  const degrees = (at: number): number => readSigned(grid, at, 4) / MICRODEGREES;
  const [lat, lon, xStep, yStep] = [degrees(46), degrees(50), degrees(63), degrees(67)];
  // The first point is a cell's centre, and longitudes run from 0 to 360.
  const [xMin, yMax] = [(lon > 180 ? lon - 360 : lon) - xStep / 2, lat + yStep / 2];
  const corners = { xMin, yMin: yMax - height * yStep, xMax: xMin + width * xStep, yMax };
  return { proj: DEGREES, corners, width, height };
}

function readImage(packing: Buffer, data: Buffer, { width, height }: Geometry): GreyImage {
  if (packing.readUInt16BE(9) !== PNG_PACKING) throw new Error('it is not packed as a PNG');
  // A field of one value has no bits and no image.
  if (packing.readUInt8(19) === 0) return { sampleBytes: 1, row: () => Buffer.alloc(width) };
  try {
    return decodeGreyPng(data.subarray(5), width, height);
  } catch {
    throw new Error('its packed values are damaged');
  }
}

function readWindow({ row, sampleBytes }: GreyImage, window: CellBox): StoredValues {
  const { left, top, right, bottom } = window;
  const rowBytes = (right - left) * sampleBytes;
  const bytes = Buffer.alloc(rowBytes * (bottom - top));
  for (let index = top; index < bottom; index++) {
    const part = row(index).subarray(left * sampleBytes, right * sampleBytes);
    bytes.set(part, (index - top) * rowBytes);
  }
  return sampleBytes === 1 ? bytes : new Uint16Array(bytes.swap16().buffer);
}

function readRain(
  packing: Buffer,
  data: Buffer,
  geometry: Geometry,
): Pick<Composite, 'packedRows' | 'read' | 'rateOf'> {
  checkPieceSize(2 * geometry.width * geometry.height);
  const decimalScale = 10 ** readSigned(packing, 17, 2);
  const coding: Coding = {
    type: { kind: 'unsigned', bytes: 2 },
    gain: 2 ** readSigned(packing, 15, 2) / decimalScale,
    offset: packing.readFloatBE(11) / decimalScale,
    // The flags for missing data and no coverage are rates of -1 and -3, which no rain has.
    noData: [],
  };
  let image: GreyImage | undefined;
  return {
    packedRows: 1,
    read: async (window) => readWindow((image ??= readImage(packing, data, geometry)), window),
    rateOf: rateDecoder(coding, RATE),
  };
}

export function readGrib2(bytes: Buffer): Composite {
  const section = splitSections(bytes);
  const product = section(SECTION.product);
  const { discipline, category, parameter } = PRECIP_RATE;
  if (bytes[6] !== discipline || product[9] !== category || product[10] !== parameter) {
    throw new Error('it is not the MRMS PrecipRate product');
  }
  if (section(SECTION.bitmap)[5] !== NO_BITMAP) throw new Error('it uses a bitmap');
  const geometry = readGeometry(section(SECTION.grid));
  return {
    time: readTime(section(SECTION.identity)),
    geometry,
    ...readRain(section(SECTION.packing), section(SECTION.data), geometry),
    product: RATE,
    credit: 'NOAA MRMS',
    isForecast: false,
  };
}
