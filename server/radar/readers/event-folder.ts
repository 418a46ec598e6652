/** Event folders: `event.json`, and a gzipped grid of little-endian uint16 for each frame. */

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { z } from 'zod';

import { NO_DATA, type Scan, UNITS_PER_MM } from '../grid/cells';
import { MAX_CELLS } from '../limits';

import { isoSeconds } from './time';

export const EVENT_FILE = 'event.json';

const size = z.int().positive();
/** Also as data frames write them: with a space for the T, or an offset without its colon. */
const instant = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => Date.parse(text));

const eventSchema = z
  .looseObject({
    proj: z.string(),
    corners: z.object({ xMin: z.number(), yMin: z.number(), xMax: z.number(), yMax: z.number() }),
    width: size,
    height: size,
    stepMinutes: z.number().min(1),
    times: z
      .array(instant)
      .min(1)
      .transform((times) => [...new Set(times)].sort((a, b) => a - b)),
    /** Indices of the frames that scored forecasts start from. */
    starts: z.array(z.int()).default([]),
    credit: z.string().optional(),
    /** The scan that a forecast's frames were made from. A recording has none. */
    forecastFrom: z.string().optional(),
  })
  .refine(({ width, height }) => width * height <= MAX_CELLS, 'its grid is too large');

export type RadarEvent = z.infer<typeof eventSchema>;

export function frameFile(folder: string, time: number): string {
  return path.join(folder, `${isoSeconds(time).replace(/\D/g, '').slice(0, 12)}.u16.gz`);
}

function reasonOf(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  const [issue] = error.issues;
  return `${issue?.path.join('.')} ${issue?.message}`.trim();
}

export async function readEvent(folder: string): Promise<RadarEvent> {
  const file = path.join(folder, EVENT_FILE);
  try {
    return eventSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(file))));
  } catch (error) {
    throw new Error(`${file} can't be read: ${reasonOf(error)}`);
  }
}

export async function readEventScan(
  folder: string,
  { width, height }: Pick<RadarEvent, 'width' | 'height'>,
  time: number,
): Promise<Scan> {
  const file = frameFile(folder, time);
  const cells = new Uint16Array(width * height);
  try {
    const bytes = gunzipSync(await readFile(file), { maxOutputLength: cells.byteLength });
    if (bytes.length < cells.byteLength) throw new Error(`it has under ${width}×${height} cells`);
    new Uint8Array(cells.buffer).set(bytes);
  } catch (error) {
    throw new Error(`${file} can't be read: ${reasonOf(error)}`);
  }
  return { time, cells };
}

/** Each scan is written before the next is asked for, so they may share one buffer. */
export async function writeEvent(
  folder: string,
  description: Pick<RadarEvent, 'proj' | 'corners' | 'width' | 'height' | 'stepMinutes'>,
  scans: Iterable<Scan>,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  const times: string[] = [];
  for (const { time, cells } of scans) {
    await writeFile(frameFile(folder, time), gzipSync(cells, { level: 1 }));
    times.push(isoSeconds(time));
  }
  const encoding = { type: 'uint16-le', mmPerHourPerUnit: 1 / UNITS_PER_MM, noData: NO_DATA };
  const event = { ...description, rowOrder: 'north-to-south', encoding, starts: [], times };
  await writeFile(path.join(folder, EVENT_FILE), `${JSON.stringify(event, null, 2)}\n`);
}
