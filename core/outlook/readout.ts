/** The words for one step of the graph. */

import { clamp, round } from '../numbers';
import { RAIN_MM_PER_HOUR } from '../radar/rain/series';
import { amount, type Measure, PERCENT } from '../units';

import { capital, nameOf, type Voice } from './phrases';
import type { Step } from './steps';

export interface Readout {
  /** `Dry`, `Heavy rain`, `Light snow`, `No data` */
  what: string;
  /** The same, but rain goes by its strength alone: `Heavy`. */
  word: string;
  /** `17 mm/h` */
  rate: string | null;
  /** `60% chance of snow` */
  chance: string | null;
}

interface Telling {
  isForecast: boolean;
  rainRate: Measure;
  voice: Voice;
}

/** To the nearest 5%, and never a certainty either way. */
function describeChance(chance: number, { falls }: Step, voice: Voice): string {
  const percent = 5 * round(20 * chance);
  const under = percent > 0 ? '' : { text: '<', spoken: 'under ' }[voice];
  const name = nameOf({ falls: falls === 'thunder' ? 'rain' : falls, strength: null });
  return `${under}${amount(clamp(percent, 5, 95), PERCENT)[voice]} chance of ${name}`;
}

export function describeStep(step: Step, { isForecast, rainRate, voice }: Telling): Readout {
  const { mmPerHour, chance, strength, falls, expected } = step;
  const only = (what: string): Readout => ({ what, word: what, rate: null, chance: null });
  if (mmPerHour === null) return only('No data');
  if (!strength && expected) {
    return only(`${capital(nameOf(expected))} may fall`);
  }
  const odds = isForecast && chance !== null ? describeChance(chance, step, voice) : null;
  if (!strength) return { ...only('Dry'), chance: odds };
  const what = capital(nameOf(step));
  return {
    what,
    word: falls === 'rain' && strength !== 'Fine' ? strength : what,
    rate: amount(mmPerHour, rainRate)[voice],
    // The chance is of more than drizzle, and would seem to deny what is drawn.
    chance: mmPerHour < RAIN_MM_PER_HOUR ? null : odds,
  };
}
