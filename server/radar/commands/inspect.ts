import { existsSync } from 'node:fs';

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';

import { isoSeconds } from '../readers/event-folder';
import { readRadarFile } from '../sources/feed/listing';

import { withWorkers } from './with-workers';

export interface Inspection {
  time: string;
  width: number;
  height: number;
  points: (Coordinates & { mmPerHour: number | null })[];
}

/** Rates are as the file has them, outliers included. */
export function inspect(file: string, points: Coordinates[]): Promise<Inspection> {
  return withWorkers(`${file} can't be read`, async (workers) => {
    if (!existsSync(file)) throw new Error('there is no such file');
    const { time, width, height, rates } = await workers.probeFile({
      content: await readRadarFile(file),
      points,
    });
    return {
      time: isoSeconds(time),
      width,
      height,
      points: points.map(({ lat, lon }, index) => {
        const rate = rates[index]!;
        return { lat, lon, mmPerHour: Number.isFinite(rate) ? round(rate, 4) : null };
      }),
    };
  });
}
