import { buffer } from 'node:stream/consumers';

import h5wasm from 'h5wasm';
import { pack } from 'tar-stream';

import { MINUTE } from '@/core/time';

import { NOON } from './backend';
import { gribFile } from './grib2';

/** In mm/h, and null for no data. */
export type Rain = (col: number, row: number) => number | null;

const SIZE = 200;

/** A 2° square of GRIB2 cells, and where each of them lies. */
export function area(north = 53, west = 4) {
  return {
    spot: (col: number, row: number) => ({
      lat: north - (row + 0.5) / 100,
      lon: ((west + (col + 0.5) / 100 + 540) % 360) - 180,
    }),
    file(time: number, rain: Rain) {
      const samples = Uint16Array.from({ length: SIZE * SIZE }, (_, at) => {
        const rate = rain(at % SIZE, Math.floor(at / SIZE));
        return rate === null ? 0 : 30 + Math.round(rate * 10);
      });
      const corner = { lat: north - 0.005, lon: west + 0.005 };
      return gribFile({ time, width: SIZE, height: SIZE, ...corner, samples });
    },
  };
}

/** A lumpy shower that is centred on column 60 at noon, and moves a column east each minute. */
export function shower(time: number): Rain {
  const centre = 60 + (time - NOON) / MINUTE;
  return (col, row) => {
    const [east, south] = [col - centre, row - 100];
    const lumps = 1 + 0.3 * Math.sin(east / 3) * Math.cos(south / 4);
    return 12 * Math.max(0, 1 - Math.hypot(east / 22, south / 40)) * lumps;
  };
}

export const stampOf = (time: number) =>
  new Date(time).toISOString().replace(/\D/g, '').slice(0, 14);

interface OdimLayer {
  what: Record<string, string | number>;
  how?: Record<string, string | number>;
  /** Four cells, two by two. */
  cells: Uint8Array | Uint32Array | Float32Array | Float64Array;
}

/** The centres of an ODIM file's four cells. */
export const ODIM_SPOTS = [
  { lat: 54.991, lon: 10.016 },
  { lat: 54.991, lon: 10.047 },
  { lat: 54.973, lon: 10.016 },
  { lat: 54.973, lon: 10.047 },
];

/** Older files state a layer's scaling one level up, in its dataset. */
export async function odimFile(layers: OdimLayer[], { older = false, where = {} } = {}) {
  const { FS } = await h5wasm.ready;
  const file = new h5wasm.File('/written.h5', 'w');
  const describe = (parent, name: string, attributes: object) => {
    const group = parent.create_group(name);
    for (const [key, value] of Object.entries(attributes)) {
      group.create_attribute(key, value, null, typeof value === 'number' ? '<d' : undefined);
    }
  };
  describe(file, 'what', { object: 'COMP', date: '20270106', time: '120000', source: 'ORG:247' });
  describe(file, 'where', {
    projdef: '+proj=laea +lat_0=55 +lon_0=10 +ellps=WGS84',
    UL_lat: 55,
    UL_lon: 10,
    xscale: 2000,
    yscale: 2000,
    ...where,
  });
  layers.forEach(({ what, how = {}, cells }, index) => {
    const dataset = file.create_group(`dataset${index + 1}`);
    const data = dataset.create_group('data1');
    describe(older ? dataset : data, 'what', what);
    describe(data, 'how', how);
    data.create_dataset({
      name: 'data',
      data: cells,
      shape: [2, 2],
      chunks: [1, 2],
      compression: 6,
    });
  });
  file.close();
  return Buffer.from(FS.readFile('/written.h5'));
}

export function tarFile(members: Record<string, Buffer>) {
  const archive = pack();
  for (const [name, content] of Object.entries(members)) archive.entry({ name }, content);
  archive.finalize();
  return buffer(archive);
}
