import { deflateSync } from 'node:zlib';

type Cells = Uint8Array | Uint16Array | Float32Array;
type Field = string | Uint16Array | Uint32Array | Float64Array;

const FIELD_TYPES = { Buffer: 2, Uint16Array: 3, Uint32Array: 4, Float64Array: 12 };

/** The centres of a GeoTIFF's four cells, by pyproj. */
export const TIFF_SPOTS = [
  { lat: 60.1733, lon: 24.9362 },
  { lat: 60.1736, lon: 24.9542 },
  { lat: 60.1643, lon: 24.9367 },
  { lat: 60.1646, lon: 24.9547 },
];

export const REFLECTIVITY_ITEMS = `
  <Item name="Observation time" format="YYYYMMDDhhmm">202701061200</Item>
  <Item name="Quantity" unit="dBZ">Corrected reflectivity</Item>
  <Item name="Gain">0.500000</Item><Item name="Offset">-32.000000</Item>
  <Item name="Nodata">255</Item><Item name="Undetect">0</Item>`;

const shorts = (...values: number[]) => Uint16Array.from(values);
const longs = (...values: number[]) => Uint32Array.from(values);

/** One deflated strip of 1 km cells on Finland's grid. `tags` replaces fields, by their numbers. */
export function geoTiffFile(
  cells: Cells,
  { items = REFLECTIVITY_ITEMS, keys = {}, tags = {} as Record<number, Field | undefined> } = {},
) {
  const strip = deflateSync(cells);
  const geoKeys = Object.entries({ 1024: 1, 1025: 1, 3072: 3067, ...keys })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [Number(key), 0, 1, value]);
  const fields = Object.entries({
    256: longs(2),
    257: longs(2),
    258: shorts(8 * cells.BYTES_PER_ELEMENT),
    259: shorts(8),
    262: shorts(1),
    273: longs(8),
    277: shorts(1),
    279: longs(strip.length),
    284: shorts(1),
    339: shorts(cells instanceof Float32Array ? 3 : 1),
    33550: Float64Array.of(1000, 1000, 0),
    33922: Float64Array.of(0, 0, 0, 385_000, 6_673_000, 0),
    34735: shorts(1, 1, 0, geoKeys.length, ...geoKeys.flat()),
    42112: `<GDALMetadata>${items}</GDALMetadata>`,
    ...tags,
  }).filter(([, field]) => field !== undefined);

  const directory = Buffer.alloc(2 + 12 * fields.length + 4);
  const parts = [Buffer.from('II*\0....'), strip, directory];
  parts[0].writeUInt32LE(8 + strip.length, 4);
  directory.writeUInt16LE(fields.length);
  fields.forEach(([tag, field], index) => {
    const values = typeof field === 'string' ? Buffer.from(`${field}\0`) : field;
    const bytes = Buffer.from(values.buffer, values.byteOffset, values.byteLength);
    const at = 2 + 12 * index;
    directory.writeUInt16LE(Number(tag), at);
    directory.writeUInt16LE(FIELD_TYPES[values.constructor.name], at + 2);
    directory.writeUInt32LE(values.length, at + 4);
    if (bytes.length <= 4) return bytes.copy(directory, at + 8);
    directory.writeUInt32LE(Buffer.concat(parts).length, at + 8);
    parts.push(bytes);
  });
  return Buffer.concat(parts);
}
