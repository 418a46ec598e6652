/** The TIFF container: the first band of its first image, which is packed in tiles or strips. */

import { inflateSync } from 'node:zlib';

import { addDecoder, BaseDecoder, fromArrayBuffer, type GeoTIFFImage, getDecoder } from 'geotiff';

import type { CellBox } from '../grid/cells';
import { checkGridSize, checkPieceSize } from '../limits';

import type { ValueType } from './coding';
import type { Composite, StoredValues } from './composite';

const DEFLATE = [8, 32_946];
const KINDS: Record<number, ValueType['kind']> = { 1: 'unsigned', 2: 'signed', 3: 'float' };
const INTERLEAVED = 1;
const NO_PREDICTOR = 1;
/** Four bands of float64. */
const MOST_BYTES_PER_CELL = 32;

export interface Tiff extends Pick<Composite, 'packedRows' | 'read'> {
  image: GeoTIFFImage;
  keys: ReturnType<GeoTIFFImage['getGeoKeys']>;
  /** GDAL's XML. */
  metadata: string;
  type: ValueType;
}

/** The library's own inflater is slower, and stops at no size. */
class BoundedInflater extends BaseDecoder {
  override decodeBlock(packed: ArrayBufferLike): ArrayBufferLike {
    const { tileWidth, tileHeight } = this.parameters;
    const maxOutputLength = tileWidth * tileHeight * MOST_BYTES_PER_CELL;
    return new Uint8Array(inflateSync(new Uint8Array(packed), { maxOutputLength })).buffer;
  }
}
addDecoder(DEFLATE, async () => BoundedInflater);

async function guarded<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch {
    throw new Error('its TIFF is damaged, incomplete or packed in an unknown way');
  }
}

/** The library's `readRasters` makes a call for each cell. Copying whole rows is far quicker. */
async function readByRows(
  image: GeoTIFFImage,
  decoder: BaseDecoder,
  { left, top, right, bottom }: CellBox,
): Promise<StoredValues> {
  const [tileWidth, tileHeight] = [image.getTileWidth(), image.getTileHeight()];
  const values = image.getArrayForSample(0, (right - left) * (bottom - top));
  for (let y = Math.floor(top / tileHeight) * tileHeight; y < bottom; y += tileHeight) {
    for (let x = Math.floor(left / tileWidth) * tileWidth; x < right; x += tileWidth) {
      const { data } = await image.getTileOrStrip(x / tileWidth, y / tileHeight, 0, decoder);
      const tile = image.getArrayForSample(0, data);
      const [from, to] = [Math.max(left, x), Math.min(right, x + tileWidth)];
      for (let row = Math.max(top, y); row < Math.min(bottom, y + tileHeight); row++) {
        const start = (row - y) * tileWidth + from - x;
        if (start + to - from > tile.length) throw new Error('too few cells');
        values.set(
          tile.subarray(start, start + to - from),
          (row - top) * (right - left) + from - left,
        );
      }
    }
  }
  return values as StoredValues;
}

async function readerOf(image: GeoTIFFImage): Promise<Composite['read']> {
  const { fileDirectory, planarConfiguration } = image;
  const bitsPerSample = image.getBitsPerSample();
  const predictor = (await fileDirectory.loadValue('Predictor')) ?? NO_PREDICTOR;
  const isOurByteOrder = image.littleEndian || bitsPerSample === 8;
  // The library would undo the predictor on swapped bytes, and give wrong values without a word.
  if (!isOurByteOrder && predictor !== NO_PREDICTOR) throw new Error('a big-endian predictor');
  if (!isOurByteOrder || (image.getSamplesPerPixel() > 1 && planarConfiguration === INTERLEAVED)) {
    return async ({ left, top, right, bottom }) => {
      const [band] = await image.readRasters({ window: [left, top, right, bottom], samples: [0] });
      return band as StoredValues;
    };
  }
  const decoder = await getDecoder(fileDirectory.getValue('Compression') ?? 1, {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    predictor,
    bitsPerSample,
    planarConfiguration,
  });
  return (window) => readByRows(image, decoder, window);
}

export async function openTiff(bytes: Uint8Array): Promise<Tiff> {
  const { size, pieceBytes, kind, bits, read, ...tiff } = await guarded(async () => {
    const image = await (await fromArrayBuffer(new Uint8Array(bytes).buffer)).getImage();
    const packedRows = image.getTileHeight();
    const packedColumns = Math.max(image.getTileWidth(), image.getWidth());
    return {
      image,
      keys: image.getGeoKeys(),
      metadata: String((await image.fileDirectory.loadValue('GDAL_METADATA')) ?? ''),
      packedRows,
      size: [image.getWidth(), image.getHeight()] as const,
      pieceBytes: packedRows * packedColumns * image.getBytesPerPixel(),
      kind: KINDS[image.getSampleFormat()],
      bits: image.getBitsPerSample(),
      read: await readerOf(image),
    };
  });
  checkGridSize(...size);
  checkPieceSize(pieceBytes);
  if (!kind || ![8, 16, 32, 64].includes(bits) || (kind === 'float' && bits < 32)) {
    throw new Error('its cells are not numbers');
  }
  return {
    ...tiff,
    type: { kind, bytes: bits / 8 },
    read: (window) => guarded(() => read(window)),
  };
}
