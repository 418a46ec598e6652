import { SECOND } from '@/core/time';

export const MEGABYTE = 2 ** 20;

/** For a file as it arrives, and again once it is unzipped. */
export const MAX_FILE_BYTES = 128 * MEGABYTE;

/** A third more than MRMS, the largest composite in use. */
export const MAX_CELLS = 33_000_000;

/** A damaged file can send a decoder round in circles. */
export const READ_TIMEOUT = 30 * SECOND;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / MEGABYTE} MB`);
}

export function checkGridSize(width: number, height: number): void {
  if (!(width > 1 && height > 1)) throw new Error('its grid is empty');
  if (width * height > MAX_CELLS) throw new Error(`its ${width}×${height} grid is too large`);
}
