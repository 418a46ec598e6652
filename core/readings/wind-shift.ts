/** Where the wind comes from, and when that changes. */

import { round } from '../numbers';

import { beaufortForce } from './beaufort';
import type { HourValues, Stretch } from './moment';
import { best } from './series';

/** A lighter wind wanders, and nobody minds. */
const LEAST_FORCE = 3;
const LEAST_TURN_DEG = 60;

/** A turn is over once the wind is this close to where it ends up. */
const ARRIVED_DEG = 15;

export const POINTS = {
  short: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  long: 'north north-east east south-east south south-west west north-west'.split(' '),
};

/** Calm air has no direction, whatever the model says. */
export function originOf({ windKmh, windDirDeg }: HourValues['values']): number | null {
  return windKmh === null || beaufortForce(windKmh) === 0 ? null : windDirDeg;
}

export function namePoint({ values }: HourValues, names: string[]): string | undefined {
  const from = originOf(values);
  return from === null ? undefined : names.at(round(from / 45) % names.length);
}

export interface WindShift {
  /** Veering is clockwise, as from south to west. Backing is the other way. */
  way: 'Veering' | 'Backing';
  /** The first hour with the new direction. */
  reached: HourValues;
}

/** The furthest that the wind turns from its first direction, if that is far enough to feel. */
export function windShiftOf(stretch: Stretch): WindShift | null {
  const turns: { sample: HourValues; bearing: number; turned: number }[] = [];
  for (const sample of stretch) {
    const { windKmh, windDirDeg: bearing } = sample.values;
    if (windKmh === null || bearing === null || beaufortForce(windKmh) < LEAST_FORCE) continue;
    const last = turns.at(-1);
    // Hour by hour and the short way round, so that a turn through north adds up.
    const turned = last ? last.turned + ((bearing - last.bearing + 540) % 360) - 180 : 0;
    turns.push({ sample, bearing, turned });
  }
  const widest = best(turns, ({ turned }) => Math.abs(turned));
  if (!widest || Math.abs(widest.turned) < LEAST_TURN_DEG) return null;
  const arrival = turns.find(({ turned }) => Math.abs(widest.turned - turned) <= ARRIVED_DEG);
  return { way: widest.turned > 0 ? 'Veering' : 'Backing', reached: (arrival ?? widest).sample };
}
