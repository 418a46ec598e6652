import type { Coordinates } from '@/core/geo';
import { createGrid } from '@/server/radar/grid/geometry';
import { withComposite } from '@/server/radar/readers';
import { ratesAt, unpack } from '@/server/radar/readers/unpack';

/** What a file says of itself, once all of its values have been read. */
export function readWhole(file: Buffer) {
  return withComposite(file, async (composite) => ({ ...composite, ...(await unpack(composite)) }));
}

/** In mm/h to one decimal, and null for no data. */
export function ratesIn(file: Buffer, spots: Coordinates[]) {
  return withComposite(file, async (composite) => {
    const rates = await ratesAt(composite, spots.map(createGrid(composite.geometry).cellAt));
    return rates.map((rate) => (Number.isNaN(rate) ? null : Number(rate.toFixed(1))));
  });
}
