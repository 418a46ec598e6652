import { formatDayAndTime, offsetAt } from '../time';
import { format, INDEX, type Measures, measuresFor } from '../units';

import type { AlertPrefs, Category } from './api';
import type { Threat } from './rules';

export const CATEGORY_NAMES: Record<Category, string> = {
  heavyRain: 'Heavy rain',
  thunderstorm: 'Thunderstorm',
  heat: 'Extreme heat',
  cold: 'Extreme cold',
  snow: 'Snow',
  poorAir: 'Poor air quality',
};

/** Outside central Europe, the provider's 96 means a strong storm, with or without hail. */
const HAIL_CODE = 99;

const HOW_BAD: Record<Category, (severity: number, measures: Measures) => string> = {
  heavyRain: (mm, { rain }) => `Up to ${format(mm, rain)} an hour`,
  thunderstorm: (code) =>
    code >= HAIL_CODE ? 'Lightning and hail possible' : 'Lightning possible',
  heat: (celsius, { temperature }) => `Feels like up to ${format(celsius, temperature)}`,
  cold: (below, { temperature }) => `Feels like down to ${format(-below, temperature)}`,
  snow: (cm, { snow }) => `Up to ${format(cm, snow)} an hour`,
  poorAir: (aqi) => `US AQI up to ${format(aqi, INDEX)}`,
};

export interface Warning extends Threat {
  category: Category;
  /** The place's. */
  zone: string;
}

/** What, where and when, in the user's units and by the place's clock. */
export function wordWarning(
  { category, severity, start, zone }: Warning,
  placeName: string,
  prefs: AlertPrefs,
  now: number,
): { title: string; body: string } {
  const elsewhere = offsetAt(start, zone) !== offsetAt(start, prefs.zone);
  const clock = { zone, timeFormat: prefs.units.timeFormat };
  const when =
    start <= now
      ? 'from now'
      : `from ${formatDayAndTime(start, now, clock)}${elsewhere ? ' local time' : ''}`;
  return {
    title: `${CATEGORY_NAMES[category]} · ${placeName}`,
    body: `${HOW_BAD[category](severity, measuresFor(prefs.units))}, ${when}.`,
  };
}
