/** MRMS PrecipRate: GRIB2 on a latitude and longitude grid, packed as a PNG. */

import { inflateSync } from 'node:zlib';

import { decode } from 'fast-png';

import { DEGREES, type Geometry } from '../geometry';
import { checkGridSize } from '../limits';

import { type Composite, parseStamp } from './composite';

const SECTION = { identity: 1, grid: 3, product: 4, packing: 5, bitmap: 6, data: 7 };
const PRECIP_RATE = { discipline: 209, category: 6, parameter: 1 };
const PNG_PACKING = 41;
const NO_BITMAP = 255;
const MICRODEGREES = 1e6;

function splitSections(bytes: Buffer): (number: number) => Buffer {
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
  return (number) => {
    const section = sections.get(number);
    if (!section) throw new Error(`it has no section ${number}`);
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

/** The decoder inflates whatever it is given, so the picture's true size is proved first. */
function checkPicture(png: Buffer, { width, height }: Geometry): void {
  const [depth, colourType] = [png.readUInt8(24), png.readUInt8(25)];
  const fits = png.readUInt32BE(16) === width && png.readUInt32BE(20) === height;
  if (!fits || colourType !== 0 || depth < 8) throw new Error('not the grid');
  const parts: Buffer[] = [];
  for (let at = 33; at < png.length; at += png.readUInt32BE(at) + 12) {
    const type = png.toString('latin1', at + 4, at + 8);
    if (type === 'IDAT') parts.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
    else if (type !== 'IEND') throw new Error('an unexpected chunk');
  }
  const size = height * (1 + (width * depth) / 8);
  const rows = inflateSync(Buffer.concat(parts), { maxOutputLength: size, chunkSize: size + 64 });
  if (rows.length < size) throw new Error('too few rows');
}

function readSamples(png: Buffer, geometry: Geometry): ArrayLike<number> {
  try {
    checkPicture(png, geometry);
    return decode(png).data;
  } catch {
    throw new Error('its packed values are damaged');
  }
}

function readRates(packing: Buffer, data: Buffer, geometry: Geometry): Float32Array {
  if (packing.readUInt16BE(9) !== PNG_PACKING) throw new Error('it is not packed as a PNG');
  const reference = packing.readFloatBE(11);
  const binaryScale = 2 ** readSigned(packing, 15, 2);
  const decimalScale = 10 ** readSigned(packing, 17, 2);
  const rateOf = Float32Array.from({ length: 2 ** 16 }, (_, sample) => {
    const value = (reference + sample * binaryScale) / decimalScale;
    // Negative values are flags for no coverage and missing data.
    return value >= 0 ? value : NaN;
  });

  const rates = new Float32Array(geometry.width * geometry.height);
  const isConstant = packing.readUInt8(19) === 0;
  if (isConstant) return rates.fill(rateOf[0]!);
  const samples = readSamples(data.subarray(5), geometry);
  for (let at = 0; at < rates.length; at++) rates[at] = rateOf[samples[at]!]!;
  return rates;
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
    rates: readRates(section(SECTION.packing), section(SECTION.data), geometry),
    credit: 'NOAA MRMS',
    isForecast: false,
  };
}
