import { round } from '../numbers';
import { DAY, localTime, HOUR } from '../time';
import type { Value, Values } from '../weather/snapshot';
import {
  DANGEROUS_COLD_C,
  DANGEROUS_HEAT_C,
  HEAVY_RAIN_MM_PER_HOUR,
  HEAVY_SNOW_CM_PER_HOUR,
  POOR_AIR_AQI,
} from '../weather/thresholds';

import type { AlertPrefs, Category } from './api';

export const LOOK_AHEAD_HOURS = 12;

const QUIET_AFTER_ALERT = 6 * HOUR;

/** Forecasts shift from run to run. Weather that starts this near a spell is that spell. */
const SAME_SPELL_WITHIN = 2 * HOUR;

/** The forecast for the hour that starts at `time`. */
export type AlertHour = { time: number } & Partial<
  Values<'precipMm' | 'snowCm' | 'code' | 'feelsC' | 'usAqi'>
>;

const within = (value: Value | undefined, least: number, most = Infinity): Value =>
  typeof value === 'number' && value >= least && value <= most ? value : null;

const isSnowCode = (code: Value | undefined): boolean =>
  (within(code, 71, 77) ?? within(code, 85, 86)) !== null;

/** An hour's severity if it triggers the category, else null. Greater is worse. */
const SEVERITY: Record<Category, (hour: AlertHour) => Value> = {
  heavyRain: ({ precipMm }) => within(precipMm, HEAVY_RAIN_MM_PER_HOUR),
  thunderstorm: ({ code }) => within(code, 95, 99),
  heat: ({ feelsC }) => within(feelsC, DANGEROUS_HEAT_C),
  cold: ({ feelsC }) => within(typeof feelsC === 'number' ? -feelsC : null, -DANGEROUS_COLD_C),
  snow: ({ code, snowCm }) => (isSnowCode(code) ? within(snowCm, HEAVY_SNOW_CM_PER_HOUR) : null),
  poorAir: ({ usAqi }) => within(round(usAqi ?? 0), POOR_AIR_AQI + 1),
};

/** An unbroken run of hours that trigger one category. */
export interface Spell {
  start: number;
  end: number;
  severity: number;
}

/** The spells that are under way or begin in the next twelve hours. */
export function findSpells(category: Category, hours: readonly AlertHour[], now: number): Spell[] {
  const spells: Spell[] = [];
  for (const hour of hours) {
    const start = hour.time;
    const severity = SEVERITY[category](hour);
    if (severity === null || start + HOUR <= now || start >= now + LOOK_AHEAD_HOURS * HOUR)
      continue;
    const last = spells.at(-1);
    if (last?.end === start)
      Object.assign(last, { end: start + HOUR, severity: Math.max(last.severity, severity) });
    else spells.push({ start, end: start + HOUR, severity });
  }
  return spells;
}

/** An alert that reached the phone, for the same area and category. */
export interface PastAlert {
  sentAt: number;
  start: number;
  end: number;
}

function hasAnnounced({ sentAt, start, end }: PastAlert, spell: Spell, now: number): boolean {
  return (
    now - sentAt < DAY &&
    spell.start >= start - SAME_SPELL_WITHIN &&
    spell.start <= end + SAME_SPELL_WITHIN
  );
}

/** The first spell that is news, unless the last alert is too recent for another. */
export function spellToAnnounce(
  spells: readonly Spell[],
  past: readonly PastAlert[],
  now: number,
): Spell | undefined {
  if (past.some(({ sentAt }) => now - sentAt < QUIET_AFTER_ALERT)) return undefined;
  return spells.find((spell) => !past.some((alert) => hasAnnounced(alert, spell, now)));
}

/** When an alert's weather ends, which a newer forecast may put later. */
export function latestEnd(alert: PastAlert, spells: readonly Spell[], now: number): number {
  const announced = spells.filter((spell) => hasAnnounced(alert, spell, now));
  return Math.max(alert.end, ...announced.map(({ end }) => end));
}

type QuietHours = Pick<AlertPrefs, 'quietStart' | 'quietEnd' | 'zone'>;

export function isQuiet({ quietStart, quietEnd, zone }: QuietHours, now: number): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const clock = localTime(now, zone);
  return quietStart <= quietEnd
    ? clock >= quietStart && clock < quietEnd
    : clock >= quietStart || clock < quietEnd;
}
