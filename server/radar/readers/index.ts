/** Tells a radar file's format by its content, since providers' names follow no rule. */

import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { extract } from 'tar-stream';

import { MAX_FILE_BYTES, MEGABYTE } from '../limits';

import type { Composite } from './composite';
import { readGrib2 } from './grib2';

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
  const archive = extract();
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

/** The message of a refusal reads after "was skipped:". */
export async function readComposite(content: Uint8Array): Promise<Composite> {
  const whole = unzip(Buffer.from(content.buffer, content.byteOffset, content.byteLength));
  const bytes = hasMark(whole, 'ustar', 257) ? await scanInArchive(whole) : whole;
  if (hasMark(bytes, 'GRIB')) return readGrib2(bytes);
  if (hasMark(bytes, '\x89HDF')) return (await import('./odim')).readOdim(bytes);
  throw new Error(bytes.length ? 'it is not ODIM HDF5, GRIB2 or a DWD tar' : 'it is empty');
}
