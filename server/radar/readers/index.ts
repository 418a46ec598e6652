/** Tells a radar file's format by its content, since providers' names follow no rule. */

import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { MAX_FILE_BYTES, MEGABYTE } from '../limits';

import type { Composite } from './composite';
import { readGrib2 } from './grib2';
import { isKnmi, readKnmi } from './knmi';
import { readOdim } from './odim';

type Work<Result> = (composite: Composite) => Promise<Result>;

/** TIFF and BigTIFF, in both byte orders. */
const TIFF_MARKS = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];

function hasMark(bytes: Buffer, mark: string, at = 0): boolean {
  return bytes.toString('latin1', at, at + mark.length) === mark;
}

function unzip(bytes: Buffer): Buffer {
  if (!hasMark(bytes, '\x1f\x8b')) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    throw new Error(
      error instanceof RangeError
        ? `it unzips to over ${MAX_FILE_BYTES / MEGABYTE} MB`
        : 'its gzip is damaged or incomplete',
    );
  }
}

/** DWD's archive holds the scan as member `_000`, among forecasts named by their lead. */
async function scanInArchive(bytes: Buffer): Promise<Buffer> {
  const archive = (await import('tar-stream')).extract();
  archive.end(bytes);
  try {
    for await (const entry of archive) {
      const { type, name } = entry.header;
      if (type === 'file' && /_000(\D|$)/.test(name)) return await buffer(entry);
      entry.resume();
    }
  } catch {
    throw new Error('its tar is damaged or incomplete');
  }
  throw new Error('its tar has no member _000');
}

async function withHdf5Composite<Result>(bytes: Buffer, work: Work<Result>): Promise<Result> {
  const { withHdf5 } = await import('./hdf5');
  return withHdf5(bytes, (file) => work(isKnmi(file) ? readKnmi(file) : readOdim(file)));
}

/**
 * The composite can be read until `work` has finished. Each format's library is loaded when it is
 * first needed. The message of a refusal reads after "skipped NAME:".
 */
export async function withComposite<Result>(
  content: Uint8Array,
  work: Work<Result>,
): Promise<Result> {
  const whole = unzip(Buffer.from(content.buffer, content.byteOffset, content.byteLength));
  const bytes = hasMark(whole, 'ustar', 257) ? await scanInArchive(whole) : whole;
  if (hasMark(bytes, 'GRIB')) return work(readGrib2(bytes));
  if (hasMark(bytes, '\x89HDF')) return withHdf5Composite(bytes, work);
  if (TIFF_MARKS.some((mark) => hasMark(bytes, mark))) {
    return work(await (await import('./geotiff')).readGeoTiff(bytes));
  }
  throw new Error(bytes.length ? 'it is not HDF5, GeoTIFF, GRIB2 or a DWD tar' : 'it is empty');
}
