import type { Coordinates } from '@/core/geo';

import { type StoredScan, storeScan } from './frames/image';
import { createGrid, type Geometry, geometryOf } from './grid/geometry';
import { withComposite } from './readers';
import type { Composite } from './readers/composite';
import { ratesAt, unpack } from './readers/unpack';

export type FileScan = Pick<Composite, 'geometry' | 'product' | 'credit'> & { scan: StoredScan };

export type FileProbe = Pick<Composite, 'time' | 'geometry' | 'product'> & { rates: number[] };

export function readFile(content: Uint8Array): Promise<FileScan> {
  return withComposite(content, async (composite) => {
    const { time, product, credit, isForecast } = composite;
    if (isForecast) throw new Error("it is the provider's forecast, not a scan");
    const { grid, cells } = await unpack(composite);
    return { scan: storeScan(time, cells, grid), geometry: geometryOf(grid), product, credit };
  });
}

/** The file's own grid, and its rate at each point, or NaN. */
export function probeFile(job: { content: Uint8Array; points: Coordinates[] }): Promise<FileProbe> {
  return withComposite(job.content, async (composite) => {
    const { time, geometry, product } = composite;
    const cells = job.points.map(createGrid(geometry).cellAt);
    return { time, geometry, product, rates: await ratesAt(composite, cells) };
  });
}

export async function readEventFrame(job: {
  folder: string;
  geometry: Geometry;
  time: number;
}): Promise<StoredScan> {
  const { readEventScan } = await import('./readers/event-folder');
  const { time, cells } = await readEventScan(job.folder, job.geometry, job.time);
  return storeScan(time, cells, job.geometry);
}
