import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';

import { productName } from '../readers/product';
import { isoSeconds } from '../readers/time';
import type { Workers } from '../workers';

export interface FileInspection {
  time: string;
  product: string;
  width: number;
  height: number;
  points: (Coordinates & { mmPerHour: number | null })[];
}

/** Rates are those of the file's own cells, before any is reduced or clamped. */
export async function inspectFile(
  content: Uint8Array,
  points: Coordinates[],
  workers: Workers,
): Promise<FileInspection> {
  const { time, product, geometry, rates } = await workers.probeFile({ content, points });
  return {
    time: isoSeconds(time),
    product: productName(product),
    width: geometry.width,
    height: geometry.height,
    points: points.map(({ lat, lon }, index) => {
      const rate = rates[index]!;
      return { lat, lon, mmPerHour: Number.isFinite(rate) ? round(rate, 4) : null };
    }),
  };
}
