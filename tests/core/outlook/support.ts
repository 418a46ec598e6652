import { readSnapshot } from '@/core/open-meteo/snapshot';
import { outlookOf } from '@/core/outlook';
import { mergeWeather } from '@/core/outlook/merge';
import { afterwards, againstMap } from '@/core/outlook/notes';
import { MINUTE } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';
import { hoursFrom } from '@/core/weather/forecast';

import { forecastReply } from '../../support/weather';

export const SCAN = Date.parse('2026-06-10T14:00Z');

/** Rate and chance. Dry, a real chance, drizzle, light, light but unlikely, moderate, heavy, unknown. */
export const MARKS = {
  _: [0, 0],
  '~': [0, 0.3],
  d: [0.3, 0.02],
  l: [1, 0.9],
  p: [1, 0.3],
  M: [4, 0.9],
  H: [30, 0.9],
  '?': [null, null],
};

/** A mark for every five minutes from the scan. The last one goes on to the end. */
export function radar(marks: string, scanTime = SCAN, chanceOf = (_step, chance) => chance) {
  const samples = [...marks.padEnd(25, marks.at(-1)).slice(0, 25)].map((mark, step) => ({
    time: scanTime + 5 * step * MINUTE,
    mmPerHour: MARKS[mark][0],
    chance: chanceOf(step, MARKS[mark][1]),
  }));
  return { basis: 'radar' as const, scanTime, samples };
}

const MILD = readSnapshot(forecastReply({}, { now: SCAN }), SCAN);

/**
 * `hours` are the hours from the scan on, the last of which goes on. Each quarter has a fourth of
 * its hour, unless `quarters` has a mark for it.
 */
export function forecast(hours: object[] = [{}], { quarters = '', current = {} } = {}) {
  const snapshot = structuredClone(MILD);
  const first = snapshot.hourly.time.indexOf(SCAN);
  snapshot.hourly.time.forEach((_, row) => {
    const hour = hours[Math.min(Math.max(0, row - first), hours.length - 1)];
    for (const [field, value] of Object.entries(hour)) snapshot.hourly[field][row] = value;
  });
  snapshot.quarters.precipMm = snapshot.quarters.time.map((time) => {
    const mark = quarters[Math.min((time - SCAN) / (15 * MINUTE), quarters.length - 1)];
    const rate = mark ? MARKS[mark][0] : hoursFrom(snapshot, time, 1)[0].precipMm;
    return rate === null ? null : rate / 4;
  });
  Object.assign(snapshot.current, hours[0], current);
  return snapshot;
}

export function weather(series, snapshot = null, options = {}) {
  const { later = 0, timeFormat = '24h', units = METRIC, modelMap = null } = options as any;
  const merged = mergeWeather(snapshot, series, SCAN + later * MINUTE);
  const { spells } = merged;
  const wording = { clock: { zone: 'UTC', timeFormat }, rainRate: measuresFor(units).rainRate };
  const notes = spells && [
    modelMap && againstMap(spells, modelMap),
    snapshot && afterwards(spells, snapshot),
  ];
  const outlook = spells && outlookOf(spells, wording, notes);
  const words = outlook && [outlook.headline, outlook.detail].filter(Boolean).join(' | ');
  return { ...merged, outlook, words };
}

export const DRY = { code: 2, precipMm: 0, snowCm: 0, precipProbPct: 5 };
export const RAIN = { code: 61, precipMm: 1, snowCm: 0, precipProbPct: 90, tempC: 4 };
export const DRIZZLE = { ...RAIN, code: 51, precipMm: 0.2 };
export const SNOW = { code: 73, precipMm: 1, snowCm: 0.7, precipProbPct: 90, tempC: -3 };
export const ICE = { ...RAIN, code: 66, tempC: -1 };
export const STORM = { ...RAIN, code: 95, precipMm: 6, tempC: 24 };

/** The same series with another rate or chance wherever the marks have an `x`. */
export function radarWith(marks: string, sample: object) {
  const series = radar(marks.replaceAll('x', 'l'));
  const padded = marks.padEnd(25, marks.at(-1));
  const samples = series.samples.map((each, step) =>
    padded[step] === 'x' ? { ...each, ...sample } : each,
  );
  return { ...series, samples };
}
