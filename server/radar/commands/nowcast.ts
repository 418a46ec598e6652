import { existsSync, readdirSync, realpathSync, rmSync } from 'node:fs';

import type { Coordinates } from '@/core/geo';
import { type Outlook, outlookOf } from '@/core/outlook';
import { seriesSpells } from '@/core/outlook/merge';
import type { Sample } from '@/core/radar/rain/series';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { SetupError } from '../../settings';
import { forecastGridOf, forecastJob, forecastReader, makeForecast } from '../frames/forecast';
import type { StoredScan } from '../frames/image';
import { unpackCells } from '../frames/raster';
import { NO_DATA, type Scan, UNITS_PER_MM } from '../grid/cells';
import { geometryOf, type Grid } from '../grid/geometry';
import { nowcast } from '../nowcast';
import { EVENT_FILE, frameFile, readEvent, writeEvent } from '../readers/event-folder';
import { isoSeconds } from '../readers/time';
import { openRecording, type Recording } from '../sources/replay/recording';

import { soundHistory } from './history';
import { withWorkers } from './with-workers';

export interface NowcastOptions {
  folder: string;
  out?: string;
  /** How far ahead `out` reaches. */
  minutes: number;
  at?: Coordinates[];
}

type PointWords = Pick<Outlook, 'headline' | 'detail' | 'arrival' | 'dryMinutes'>;

const NO_RADAR: PointWords = {
  headline: 'No radar here',
  detail: null,
  arrival: null,
  dryMinutes: 0,
};

/** The sentence as of the first sample, which is the scan's. Its clock times are in UTC. */
export function wordsAtScan(samples: [Sample, ...Sample[]]): PointWords {
  const [{ time, mmPerHour }] = samples;
  const { spells } = seriesSpells({ basis: 'radar', samples, scanTime: time }, null, time);
  if (!spells) {
    return mmPerHour === null ? NO_RADAR : { ...NO_RADAR, headline: 'No forecast here' };
  }
  const { headline, detail, arrival, dryMinutes } = outlookOf(spells, {
    clock: { zone: '+00:00', timeFormat: '24h' },
    rainRate: measuresFor(METRIC).rainRate,
  });
  return { headline, detail, arrival, dryMinutes };
}

function wordPoints(grid: Grid, history: StoredScan[], spots: Coordinates[]): object {
  const { time, exact } = history.at(-1)!;
  const scanned = unpackCells(exact);
  const job = forecastJob(grid, history);
  const read = job && forecastReader(makeForecast(job), forecastGridOf(grid));
  const points = spots.map((spot) => {
    const cell = grid.cellAt(spot);
    const units = cell ? scanned[cell.row * grid.width + cell.col]! : NO_DATA;
    const mmPerHour = units === NO_DATA ? null : units / UNITS_PER_MM;
    const ahead = read?.(spot).samples ?? [];
    return { ...spot, ...wordsAtScan([{ time, mmPerHour, chance: null }, ...ahead]) };
  });
  return { time: isoSeconds(time), points };
}

/** Only an earlier forecast may be replaced, and then whole: a recording can't be made again. */
async function clearForecast(out: string): Promise<void> {
  const files = existsSync(out) ? readdirSync(out) : [];
  if (!files.some((file) => file === EVENT_FILE || file.endsWith('.u16.gz'))) return;
  const earlier = await readEvent(out).catch(() => undefined);
  if (!earlier?.forecastFrom) {
    throw new Error(`${out} holds another recording; give --out an empty folder`);
  }
  for (const time of earlier.times) rmSync(frameFile(out, time), { force: true });
}

/** At the recording's own step. Returns how many frames it wrote. */
async function writeFrames(
  { grid, stepMinutes, credit }: Recording,
  history: StoredScan[],
  { out, minutes }: { out: string; minutes: number },
): Promise<number> {
  const leads = Array.from(
    { length: Math.floor(minutes / stepMinutes) },
    (_, step) => (step + 1) * stepMinutes,
  );
  if (leads.length === 0) throw new Error(`--minutes is under the step of ${stepMinutes}`);
  await clearForecast(out);

  const start = history.at(-1)!.time;
  const scans = history.map(({ time, exact }) => ({ time, cells: unpackCells(exact) }));
  function* frames(): Generator<Scan> {
    const { at } = nowcast(grid, scans);
    for (const lead of leads) yield { time: start + lead * MINUTE, cells: at(lead).cells };
  }
  const description = {
    ...geometryOf(grid),
    cellSizeM: Math.round(grid.cellKm.y * 1000),
    stepMinutes,
    credit,
    forecastFrom: isoSeconds(start),
  };
  await writeEvent(out, description, frames());
  return leads.length;
}

/** Forecasts from a recording's newest scan. Returns the text to print. */
export async function runNowcast({ folder, out, minutes, at }: NowcastOptions): Promise<string> {
  if (out === undefined && !at) throw new SetupError('Give --out DIR, --at LAT,LON or both.');
  return withWorkers('No nowcast', async (workers) => {
    if (!existsSync(folder)) throw new Error(`there is no folder ${folder}`);
    if (out !== undefined && existsSync(out) && realpathSync(out) === realpathSync(folder)) {
      throw new Error('--out must not be the folder that is read');
    }
    const log = { warn: (line: unknown) => console.error(line) };
    const recording = await openRecording(folder, { workers, log });
    const history = await soundHistory(recording, workers, (text) =>
      log.warn(`Radar recording: ${text}`),
    );

    const count = out !== undefined && (await writeFrames(recording, history, { out, minutes }));
    if (!at) return `Wrote ${count} frames to ${out}`;
    return JSON.stringify(wordPoints(recording.grid, history, at), null, 2);
  });
}
