import { round } from '../../numbers';
import { conditionOf } from '../../weather/codes';
import { sayRange } from '../days';
import { type Line, trend } from '../lines';
import { COMFORT, dewPointWord, MUGGY_FROM_C } from '../moisture';
import type { Moment, Sample, Stretch } from '../moment';
import type { Reading } from '../reading';
import { scaleDrawing, unrounded } from '../scales';
import { knownOf } from '../series';
import { capitalized, sayTime } from '../speech';
import { type Limit, saySpells, spellsOf } from '../spells';

import { FROST } from './temperature';

const NEAR_SATURATION_C = 2;
const STILL_KMH = 15;
const CHANGE_C = 2;

const MUGGY: Limit = { isPast: (celsius) => round(celsius) >= MUGGY_FROM_C, worse: 'up' };

/** Moisture settles on a still night under an open sky, when the air is nearly saturated. */
function settles({ values: { tempC, dewPointC, windKmh, isDay, code } }: Sample): boolean {
  if (tempC === null || dewPointC === null || windKmh === null) return false;
  const open = ['clear', 'partlyCloudy', 'fog'].includes(conditionOf(code).sky);
  return isDay === 0 && open && windKmh < STILL_KMH && tempC - dewPointC <= NEAR_SATURATION_C;
}

function settling(at: Moment, ahead: Stretch): Line | null {
  const damp = ahead.slice(1).filter(settles);
  const icy = damp.find(({ values }) => FROST.isPast(Number(values.tempC)));
  if (icy) return { weight: 'notable', text: `Ice on cars by ${sayTime(at, icy.time)}` };
  return damp[0] ? { weight: 'usual', text: `Dew likely by ${sayTime(at, damp[0].time)}` } : null;
}

/** Air that turns muggy, or stops being so, by more than a wobble around the limit. */
function mugginess(at: Moment, ahead: Stretch): Line | null {
  const present = at.values.dewPointC;
  if (present === null) return null;
  const focus = knownOf(ahead, 'dewPointC').find(
    ({ value }) =>
      MUGGY.isPast(value) !== MUGGY.isPast(present) && Math.abs(value - present) >= 2 * CHANGE_C,
  );
  if (!focus) return null;
  const turn = MUGGY.isPast(present) ? 'Fresher' : 'Turning muggy';
  return { weight: 'notable', text: `${turn} by ${sayTime(at, focus.time)}`, focus };
}

export const dewPoint: Reading = {
  id: 'dew-point',
  title: 'Dew point',
  field: 'dewPointC',
  measure: (measures) => measures.temperature,
  explanation:
    'The higher it is, the stickier the air feels. When the air cools to it, moisture settles as dew, frost or fog.',
  chart: {
    paint: 'warmth',
    leastSpan: 6,
    bands: unrounded(COMFORT),
    companion: { field: 'tempC', label: 'Air' },
  },

  word: (value, at) => dewPointWord(value, at.values.humidityPct),

  candidates: (at, ahead) => [
    mugginess(at, ahead),
    settling(at, ahead),
    trend(at, ahead, 'dewPointC', at.measures.temperature, CHANGE_C),
  ],

  drawing: (value, _at, line) =>
    scaleDrawing({ bands: COMFORT, top: 28, ends: ['Not sticky', 'Stifling'] }, value, line),

  day(at, day, extremes) {
    const range = capitalized(sayRange(at, extremes, at.measures.temperature, CHANGE_C));
    const spells = spellsOf(knownOf(day, 'dewPointC'), MUGGY);
    const muggy = spells.length > 0 ? `, with muggy air ${saySpells(at, day, spells)}` : '';
    return { text: range + muggy, hazard: false, focus: extremes.high };
  },
};
