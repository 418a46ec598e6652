import { SECOND } from '@/core/time';

export const MEGABYTE = 2 ** 20;

/** For a file as it arrives, and again once it is unzipped. */
export const MAX_FILE_BYTES = 128 * MEGABYTE;

/** In a scan: a third more than MRMS, the largest in use. A file with more is reduced. */
export const MAX_CELLS = 33_000_000;

/** In a file: four times the finest composite in use. */
const MAX_FILE_CELLS = 150_000_000;

/** What a file may make its reader unpack at once. */
const MAX_PIECE_BYTES = 256 * MEGABYTE;

/** A damaged file can send a decoder round in circles. */
export const READ_TIMEOUT = 30 * SECOND;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / MEGABYTE} MB`);
}

export function checkGridSize(width: number, height: number): void {
  if (!(width > 1 && height > 1)) throw new Error('its grid is empty');
  if (width * height > MAX_FILE_CELLS) throw new Error(`its ${width}×${height} grid is too large`);
}

export function checkPieceSize(bytes: number): void {
  if (!(bytes > 0 && bytes <= MAX_PIECE_BYTES)) {
    throw new Error(`it is not packed in pieces of at most ${MAX_PIECE_BYTES / MEGABYTE} MB`);
  }
}
