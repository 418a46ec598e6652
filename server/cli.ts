#!/usr/bin/env node
import { readFileSync } from 'node:fs';

import { InvalidArgumentError, program } from 'commander';

import type { Coordinates } from '@/core/geo';

import { packagePath } from './paths';

const LONGEST_NOWCAST_MINUTES = 360;

function addPoint(text: string, points: Coordinates[] = []): Coordinates[] {
  const parts = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  const [lat = NaN, lon = NaN] = parts;
  if (!(parts.length === 2 && Math.abs(lat) <= 90 && Math.abs(lon) <= 360)) {
    throw new InvalidArgumentError('Expected LAT,LON in degrees, such as 52.09,5.12.');
  }
  points.push({ lat, lon });
  return points;
}

function parseMinutes(text: string): number {
  const minutes = Number(text);
  if (minutes > 0 && minutes <= LONGEST_NOWCAST_MINUTES) return minutes;
  throw new InvalidArgumentError(`Expected minutes from 1 to ${LONGEST_NOWCAST_MINUTES}.`);
}

const { name, version, description } = JSON.parse(
  readFileSync(packagePath('package.json'), 'utf8'),
);
program.name(name).version(version).description(description);

// Each verb loads its own code, so that none waits for the others' libraries.
program
  .command('serve')
  .description('serve the backend and the web app, with live Open-Meteo data')
  .action(async () => (await import('./serve')).serve({ demo: false }));

program
  .command('demo')
  .description('the same with invented weather, and no network')
  .action(async () => (await import('./serve')).serve({ demo: true }));

program
  .command('nowcast')
  .description("forecast from a folder's newest radar frame")
  .argument('<folder>', 'an event folder, or a folder of radar composites')
  .option('--out <dir>', 'where to write the forecast frames')
  .option('--minutes <n>', 'how far ahead --out reaches', parseMinutes, 60)
  .option('--at <lat,lon>', 'a point to word the next two hours for; may be repeated', addPoint)
  .action(
    async (folder: string, options: { out?: string; minutes: number; at?: Coordinates[] }) => {
      const { runNowcast } = await import('./radar/commands/nowcast');
      console.log(await runNowcast({ folder, ...options }));
    },
  );

program
  .command('inspect')
  .description('print what a radar file or a feed holds, as JSON')
  .argument('<file-or-feed>', 'a radar composite, or a folder or address as in RADAR_FEEDS')
  .option('--at <lat,lon>', 'a point to read; may be repeated', addPoint)
  .action(async (target: string, { at = [] }: { at?: Coordinates[] }) => {
    const { inspect } = await import('./radar/commands/inspect');
    console.log(JSON.stringify(await inspect(target, at), null, 2));
  });

await program.parseAsync().catch((error: Error) => program.error(error.message));
