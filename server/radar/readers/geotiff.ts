/** GeoTIFF whose GDAL metadata says what it holds and when, as FMI's does. */

import type { GeoTIFFImage } from 'geotiff';
import { type GeoKeys, toProj4 } from 'geotiff-geokeys-to-proj4';
import { DomUtils, parseDocument } from 'htmlparser2';

import { HOUR, MINUTE } from '@/core/time';

import type { Geometry } from '../grid/geometry';

import { type Coding, rateDecoder, type ValueType } from './coding';
import { ANONYMOUS_CREDIT, type Composite, parseNumber } from './composite';
import { accumulation, type Product, RATE, reflectivity } from './product';
import { openTiff } from './tiff';
import { parseStamp } from './time';

const PIXEL_IS_POINT = 2;
const FINNISH_GRID = 3067;

interface Item {
  text: string;
  unit?: string;
}

/** By their names in lower case. */
type Items = Map<string, Item>;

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

function codingOf(image: GeoTIFFImage, type: ValueType, items: Items): Coding {
  const dry = numberOf(items, 'undetect');
  // GDAL's flag is also used to make dry cells transparent.
  const hidden = image.getGDALNoData() ?? undefined;
  return {
    type,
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
  const { image, keys, metadata, type, packedRows, read } = await openTiff(bytes);
  if (!keys) throw new Error('it is a TIFF without a place on Earth');
  const items = itemsIn(metadata);
  const product = productOf(items);
  return {
    time: timeOf(items),
    geometry: geometryOf(image, keys as GeoKeys),
    product,
    credit:
      keys.ProjectedCSTypeGeoKey === FINNISH_GRID
        ? 'Finnish Meteorological Institute'
        : ANONYMOUS_CREDIT,
    isForecast: false,
    packedRows,
    read,
    rateOf: rateDecoder(codingOf(image, type, items), product),
  };
}
