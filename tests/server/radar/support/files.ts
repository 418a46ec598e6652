import { buffer } from 'node:stream/consumers';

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

export function tarFile(members: Record<string, Buffer>) {
  const archive = pack();
  for (const [name, content] of Object.entries(members)) archive.entry({ name }, content);
  archive.finalize();
  return buffer(archive);
}
