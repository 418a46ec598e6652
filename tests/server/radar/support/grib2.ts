import { crc32, deflateSync } from 'node:zlib';

export interface GribContent {
  time: number;
  width: number;
  height: number;
  /** The centre of the north-west cell. Cells are 0.01° wide. */
  lat: number;
  lon: number;
  /** Tenths of mm/h, plus 30. So 0 is the flag -3, for no coverage. */
  samples: Uint16Array;
  category?: number;
}

function uint(value: number, size: number): Buffer {
  const bytes = Buffer.alloc(size);
  bytes.writeUIntBE(value < 0 ? 2 ** (8 * size - 1) - value : value, 0, size);
  return bytes;
}

export function greyPng(width: number, height: number, rows: Uint8Array): Buffer {
  const chunk = (type: string, data: Buffer): Buffer => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([uint(data.length, 4), body, uint(crc32(body), 4)]);
  };
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.concat([uint(width, 4), uint(height, 4), Buffer.of(16, 0, 0, 0, 0)])),
    chunk('IDAT', deflateSync(rows, { level: 1 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

function pack({ width, height, samples }: GribContent): Buffer {
  const bytes = Buffer.from(samples.slice().buffer).swap16();
  const rows = Buffer.alloc(height * (2 * width + 1));
  for (let row = 0; row < height; row++) {
    bytes.copy(rows, row * (2 * width + 1) + 1, 2 * row * width, 2 * (row + 1) * width);
  }
  return greyPng(width, height, rows);
}

function section(number: number, size: number, fields: Record<number, Buffer>): Buffer {
  const bytes = Buffer.concat([uint(size, 4), Buffer.of(number)], size);
  for (const [at, field] of Object.entries(fields)) field.copy(bytes, Number(at));
  return bytes;
}

/** A file laid out as NOAA's PrecipRate is. */
export function gribFile(content: GribContent, png = pack(content)): Buffer {
  const { width, height, lat, lon, category = 6 } = content;
  const [year = 0, ...rest] = new Date(content.time).toISOString().split(/\D/, 6).map(Number);
  const micro = (degrees: number): Buffer => uint(Math.round(degrees * 1e6), 4);
  const body = Buffer.concat([
    section(1, 21, { 12: uint(year, 2), 14: Buffer.from(rest) }),
    section(3, 72, {
      30: uint(width, 4),
      34: uint(height, 4),
      46: micro(lat),
      50: micro((lon + 360) % 360),
      63: micro(0.01),
      67: micro(0.01),
    }),
    section(4, 34, { 9: Buffer.of(category, 1) }),
    section(5, 21, { 9: uint(41, 2), 11: uint(0xc1f00000, 4), 17: uint(1, 2), 19: Buffer.of(16) }),
    section(6, 6, { 5: Buffer.of(255) }),
    section(7, 5 + png.length, { 5: png }),
    Buffer.from('7777'),
  ]);
  const head = Buffer.from('GRIB\0\0\xd1\x02\0\0\0\0', 'latin1');
  return Buffer.concat([head, uint(16 + body.length, 4), body]);
}
