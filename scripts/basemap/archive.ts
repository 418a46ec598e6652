/** Writes PMTiles, version 3: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md */

import { gzipSync } from 'node:zlib';

import { PbfWriter } from 'pbf';
import { Compression, type Entry, TileType, zxyToTileId } from 'pmtiles';

import { DEEPEST_TILES, FARTHEST_LATITUDE } from '@/core/base-map';

const HEADER_BYTES = 127;

/** The root directory must fit in the first 16 kB, so it points to directories of this length. */
const LEAF_ENTRIES = 1024;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Tile extends TileAddress {
  data: Buffer;
}

/** The tiles in the order of their ids. Equal ones, such as open sea, are stored once. */
function store(tiles: Tile[]): { entries: Entry[]; contents: Buffer[] } {
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const stored = new Map<string, Pick<Entry, 'offset' | 'length'>>();
  let end = 0;

  const byId = tiles.map(({ z, x, y, data }) => ({ tileId: zxyToTileId(z, x, y), data }));
  for (const { tileId, data } of byId.sort((a, b) => a.tileId - b.tileId)) {
    const key = data.toString('latin1');
    if (!stored.has(key)) {
      const content = gzipSync(data);
      contents.push(content);
      stored.set(key, { offset: end, length: content.length });
      end += content.length;
    }
    const place = stored.get(key)!;
    const last = entries.at(-1);
    if (last?.offset === place.offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, runLength: 1, ...place });
  }
  return { entries, contents };
}

/** Not compressed: MapLibre Native has failed to inflate directories (its issue 4462). */
function directory(entries: Entry[]): Buffer {
  const writer = new PbfWriter();
  const columns = [
    entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    entries.map(({ runLength }) => runLength),
    entries.map(({ length }) => length),
    entries.map(({ offset }) => offset + 1),
  ];
  for (const value of [entries.length, ...columns.flat()]) writer.writeVarint(value);
  return Buffer.from(writer.finish());
}

function directories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  const pointers: Entry[] = [];
  let leaves = Buffer.alloc(0);
  for (let first = 0; first < entries.length; first += LEAF_ENTRIES) {
    const leaf = directory(entries.slice(first, first + LEAF_ENTRIES));
    const { tileId } = entries[first]!;
    pointers.push({ tileId, offset: leaves.length, length: leaf.length, runLength: 0 });
    leaves = Buffer.concat([leaves, leaf]);
  }
  return { root: directory(pointers), leaves };
}

/** `counts` are those of the tiles, the directories' entries and the different tiles. */
function header(sections: Buffer[], counts: number[]): Buffer {
  const bytes = Buffer.alloc(HEADER_BYTES);
  let at = bytes.writeUInt8(3, bytes.write('PMTiles'));

  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    at = bytes.writeBigUInt64LE(BigInt(length), bytes.writeBigUInt64LE(BigInt(offset), at));
    offset += length;
  }
  for (const count of counts) at = bytes.writeBigUInt64LE(BigInt(count), at);

  const inIdOrder = 1;
  for (const byte of [
    inIdOrder,
    Compression.None,
    Compression.Gzip,
    TileType.Mvt,
    0,
    DEEPEST_TILES,
  ])
    at = bytes.writeUInt8(byte, at);
  for (const degrees of [-180, -FARTHEST_LATITUDE, 180, FARTHEST_LATITUDE])
    at = bytes.writeInt32LE(Math.round(degrees * 1e7), at);
  // The rest is the centre and its zoom, for which zeros do.
  return bytes;
}

export function packArchive(tiles: Tile[], metadata: object): Buffer {
  const { entries, contents } = store(tiles);
  const { root, leaves } = directories(entries);
  const sections = [root, Buffer.from(JSON.stringify(metadata)), leaves, Buffer.concat(contents)];
  const tileCount = entries.reduce((sum, { runLength }) => sum + runLength, 0);
  const counts = [tileCount, entries.length, contents.length];
  return Buffer.concat([header(sections, counts), ...sections]);
}
