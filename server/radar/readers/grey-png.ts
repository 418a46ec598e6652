/**
 * The greyscale PNG inside a GRIB2 file. A general decoder inflates without a limit, and holds a
 * continent's worth of samples several times over.
 */

import { inflateSync } from 'node:zlib';

const FIRST_CHUNK_AFTER_HEADER = 33;
const [NONE, SUB, UP, AVERAGE, PAETH] = [0, 1, 2, 3, 4];

export interface GreyImage {
  /** One or two. A sample of two is big-endian. */
  sampleBytes: number;
  row: (index: number) => Uint8Array;
}

function paeth(left: number, above: number, corner: number): number {
  const fromLeft = Math.abs(above - corner);
  const fromAbove = Math.abs(left - corner);
  const fromCorner = Math.abs(left + above - 2 * corner);
  if (fromLeft <= fromAbove && fromLeft <= fromCorner) return left;
  return fromAbove <= fromCorner ? above : corner;
}

function unfilter(filter: number, row: Uint8Array, above: Uint8Array, back: number): void {
  if (filter === NONE) return;
  if (filter > PAETH) throw new Error('unknown filter');
  for (let at = 0; at < row.length; at++) {
    const left = at < back ? 0 : row[at - back]!;
    if (filter === SUB) row[at]! += left;
    else if (filter === UP) row[at]! += above[at]!;
    else if (filter === AVERAGE) row[at]! += (left + above[at]!) >> 1;
    else row[at]! += paeth(left, above[at]!, at < back ? 0 : above[at - back]!);
  }
}

/** Throws unless the image is whole, and of exactly this size. */
export function decodeGreyPng(png: Buffer, width: number, height: number): GreyImage {
  const sampleBytes = png.readUInt8(24) / 8;
  const isPlainGrey = png.readUInt32BE(25) === 0 && [1, 2].includes(sampleBytes);
  if (!isPlainGrey || png.readUInt32BE(16) !== width || png.readUInt32BE(20) !== height) {
    throw new Error('not the grid');
  }
  const parts: Buffer[] = [];
  for (let at = FIRST_CHUNK_AFTER_HEADER; at < png.length; at += png.readUInt32BE(at) + 12) {
    if (png.toString('latin1', at + 4, at + 8) !== 'IDAT') continue;
    parts.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)));
  }

  // Each row starts with a byte that names its filter.
  const stride = 1 + width * sampleBytes;
  const size = height * stride;
  const bytes = inflateSync(Buffer.concat(parts), { maxOutputLength: size, chunkSize: size + 64 });
  if (bytes.length < size) throw new Error('too few rows');
  const row = (index: number): Uint8Array =>
    index < 0 ? Buffer.alloc(stride) : bytes.subarray(index * stride + 1, (index + 1) * stride);
  for (let index = 0; index < height; index++) {
    unfilter(bytes[index * stride]!, row(index), row(index - 1), sampleBytes);
  }
  return { sampleBytes, row };
}
