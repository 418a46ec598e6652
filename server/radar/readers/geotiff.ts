/** GeoTIFF whose GDAL metadata says what it holds and when, as FMI's does. */

import { inflateSync } from 'node:zlib';

import { addDecoder, BaseDecoder, fromArrayBuffer, type GeoTIFFImage } from 'geotiff';
import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';
import { DomUtils, parseDocument } from 'htmlparser2';

import { HOUR, MINUTE } from '@/core/time';

import type { Geometry } from '../grid/geometry';
import { checkGridSize, checkPieceSize } from '../limits';

import { type Coding, rateDecoder, type ValueType } from './coding';
import {
  ANONYMOUS_CREDIT,
  type Composite,
  parseNumber,
  parseStamp,
  type StoredValues,
} from './composite';
import { accumulation, type Product, RATE, reflectivity } from './product';

const DEFLATE = [8, 32_946];
const SAMPLE_KINDS: Record<number, ValueType['kind']> = { 1: 'unsigned', 2: 'signed', 3: 'float' };
const PIXEL_IS_POINT = 2;
const FINNISH_GRID = 3067;
/** Four bands of float64. */
const MOST_BYTES_PER_CELL = 32;

interface Item {
  text: string;
  unit?: string;
}

/** By their names in lower case. */
type Items = Map<string, Item>;

/** The library's own inflater is slower, and stops at no size. */
class BoundedInflater extends BaseDecoder {
  override decodeBlock(packed: ArrayBufferLike): ArrayBufferLike {
    const maxOutputLength =
      this.parameters.tileWidth * this.parameters.tileHeight * MOST_BYTES_PER_CELL;
    return new Uint8Array(inflateSync(new Uint8Array(packed), { maxOutputLength })).buffer;
  }
}
addDecoder(DEFLATE, async () => BoundedInflater);

async function guarded<Result>(call: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch {
    throw new Error('its TIFF is damaged, incomplete or packed in an unknown way');
  }
}

/** Each pass through GDAL wraps the items in another item, and escapes them once or twice more. */
function itemsIn(xml: string): Items {
  const document = parseDocument(xml, { xmlMode: true });
  const elements = DomUtils.getElementsByTagName('Item', document);
  if (elements.length === 0) {
    const unescaped = DomUtils.textContent(document);
    return unescaped.length < xml.length ? itemsIn(unescaped) : new Map();
  }
  return new Map(
    elements.flatMap((element): [string, Item][] => {
      const { name = '', unit, sample = '0' } = element.attribs;
      const text = DomUtils.textContent(element).trim();
      if (name === 'GDAL_METADATA') return [...itemsIn(text)];
      return sample === '0' ? [[name.toLowerCase(), { text, unit }]] : [];
    }),
  );
}

function numberOf(items: Items, name: string): number | undefined {
  const item = items.get(name);
  return item && parseNumber(item.text);
}

function timeOf(items: Items): number {
  const item = items.get('observation time');
  if (!item) throw new Error('its metadata has no "Observation time"');
  return parseStamp(item.text.replace(/[-:TZ\s]/g, ''));
}

function productOf(items: Items): Product {
  const unit = (items.get('quantity')?.unit ?? items.get('unittype')?.text)?.toLowerCase();
  if (unit === 'dbz') return reflectivity();
  if (unit === 'mm/h') return RATE;
  if (unit !== 'mm') throw new Error('its metadata has no "Quantity" in dBZ, mm/h or mm');
  const period = items.get('accumulation time');
  return accumulation(Number(period?.text) * (period?.unit?.startsWith('m') ? MINUTE : HOUR));
}

function codingOf(image: GeoTIFFImage, items: Items): Coding {
  const kind = SAMPLE_KINDS[image.getSampleFormat()];
  const bytes = image.getBitsPerSample() / 8;
  if (!kind || ![1, 2, 4, 8].includes(bytes)) throw new Error('its cells are not numbers');
  const dry = numberOf(items, 'undetect');
  // GDAL's flag is also used to make dry cells transparent.
  const hidden = image.getGDALNoData() ?? undefined;
  return {
    type: { kind, bytes },
    gain: numberOf(items, 'gain') ?? numberOf(items, 'scale'),
    offset: numberOf(items, 'offset'),
    noData: [numberOf(items, 'nodata'), hidden === dry ? undefined : hidden],
    dry,
  };
}

/** The outer corner and a cell's size, in the file's units. Rows that run south make `y` positive. */
function placementOf(image: GeoTIFFImage): Record<'left' | 'top' | 'x' | 'y', number> {
  const tag = (name: 'ModelTransformation' | 'ModelTiepoint' | 'ModelPixelScale'): number[] =>
    Array.from(image.fileDirectory.getValue(name) ?? []);
  const shift = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  const matrix = tag('ModelTransformation');
  if (matrix.length > 0) {
    const [x = NaN, xPerRow, , left = NaN, yPerColumn, minusY = NaN, , top = NaN] = matrix;
    if (xPerRow || yPerColumn) throw new Error('its grid is rotated');
    return { left: left - shift * x, top: top - shift * minusY, x, y: -minusY };
  }
  const [col = NaN, row = NaN, , east = NaN, north = NaN] = tag('ModelTiepoint');
  const [x = NaN, y = NaN] = tag('ModelPixelScale');
  return { left: east - (col + shift) * x, top: north + (row + shift) * y, x, y };
}

function geometryOf(image: GeoTIFFImage, keys: GeoKeys): Geometry {
  const [width, height] = [image.getWidth(), image.getHeight()];
  const { proj4, conversionParameters: unit, errors } = toProj4(keys);
  if (Object.keys(errors).length > 0) throw new Error('its projection is unknown');
  const { left, top, x, y } = placementOf(image);
  if (!(x > 0 && y > 0)) throw new Error('its grid is not placed in rows from the north-west');
  const corners = {
    xMin: left * unit.x,
    xMax: (left + width * x) * unit.x,
    yMin: (top - height * y) * unit.y,
    yMax: top * unit.y,
  };
  // A GeoTIFF's axes run east, then north, whatever their order in the projection's register.
  return { proj: proj4.replace(/ \+axis=\w+/, ''), corners, width, height };
}

export async function readGeoTiff(bytes: Uint8Array): Promise<Composite> {
  const { image, keys, metadata, packedRows, pieceBytes } = await guarded(async () => {
    const image = await (await fromArrayBuffer(new Uint8Array(bytes).buffer)).getImage();
    const packedRows = image.getTileHeight();
    const packedColumns = Math.max(image.getTileWidth(), image.getWidth());
    return {
      image,
      keys: image.getGeoKeys() as GeoKeys | null,
      metadata: String((await image.fileDirectory.loadValue('GDAL_METADATA')) ?? ''),
      packedRows,
      pieceBytes: packedRows * packedColumns * image.getBytesPerPixel(),
    };
  });
  checkGridSize(image.getWidth(), image.getHeight());
  checkPieceSize(pieceBytes);
  if (!keys) throw new Error('it is a TIFF without a place on Earth');
  const items = itemsIn(metadata);
  const product = productOf(items);
  return {
    time: timeOf(items),
    geometry: geometryOf(image, keys),
    product,
    credit:
      keys.ProjectedCSTypeGeoKey === FINNISH_GRID
        ? 'Finnish Meteorological Institute'
        : ANONYMOUS_CREDIT,
    isForecast: false,
    packedRows,
    read: ({ left, top, right, bottom }) =>
      guarded(async () => {
        const window = [left, top, right, bottom];
        return (await image.readRasters({ window, samples: [0] }))[0] as StoredValues;
      }),
    rateOf: rateDecoder(codingOf(image, items), product),
  };
}
