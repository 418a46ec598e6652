import { toSnapshot } from '@/core/open-meteo/snapshot';
import { READINGS } from '@/core/readings/catalog';
import { momentAt } from '@/core/readings/moment';
import { speakTile, summarize } from '@/core/readings/summary';
import { HOUR } from '@/core/time';
import { measuresFor, METRIC } from '@/core/units';

import { forecastReply, type Script } from './weather';

/** A Wednesday. */
export const NINE = Date.parse('2026-06-10T09:00Z');

/** A forecast that was fetched at `now`, and is read `later`. */
export function presentOf(
  script: Script,
  { units = {}, now = NINE, zone = 'UTC', later = 0 } = {},
) {
  const snapshot = toSnapshot(forecastReply(script, { now, zone }), now);
  return momentAt(snapshot, now + later, measuresFor({ ...METRIC, ...units }));
}

export const reading = (id: string) => READINGS.find((each) => each.id === id);

export function tile(id: string, script: Script, options?) {
  const summary = summarize(reading(id), presentOf(script, options));
  return { ...summary, spoken: speakTile(summary) };
}

/** A script by the hour of the day. */
export const daily = (of) => (time: number) => of((time / HOUR) % 24);

/** A script by the hours from nine. */
export const ahead = (of) => (time: number) => of((time - NINE) / HOUR);

/** A script that starts at `first`, and changes at each of the hours from nine. */
export const steps = (first, ...changes: [hours: number, value: number | null][]) =>
  ahead((hours) => (changes.findLast(([from]) => hours >= from) ?? [0, first])[1]);

export const US = {
  units: {
    tempUnit: 'F',
    windUnit: 'mph',
    pressureUnit: 'inHg',
    distanceUnit: 'mi',
    timeFormat: '12h',
  },
};
