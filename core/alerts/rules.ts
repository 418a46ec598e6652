import { round } from '../numbers';
import { DAY, formatClock, HOUR } from '../time';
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

/** Forecasts shift from run to run. Weather that starts this soon after a spell is that spell. */
const SAME_SPELL_WITHIN = 2 * HOUR;

/** A row of the hourly forecast, as the provider stamps it. */
export type AlertHour = { time: number } & Partial<
  Values<'precipMm' | 'snowCm' | 'code' | 'feelsC' | 'usAqi'>
>;

interface Rule {
  /** The hour's severity if it triggers, else null. Greater is worse. */
  severity: (hour: AlertHour) => Value;
  /** Sums and weather codes tell of the hour before their stamp. */
  looksBack?: boolean;
}

const within = (value: Value | undefined, least: number, most = Infinity): Value =>
  typeof value === 'number' && value >= least && value <= most ? value : null;

const isSnowCode = (code: Value | undefined): boolean =>
  (within(code, 71, 77) ?? within(code, 85, 86)) !== null;

const RULES: Record<Category, Rule> = {
  heavyRain: {
    severity: ({ precipMm }) => within(precipMm, HEAVY_RAIN_MM_PER_HOUR),
    looksBack: true,
  },
  thunderstorm: { severity: ({ code }) => within(code, 95, 99), looksBack: true },
  heat: { severity: ({ feelsC }) => within(feelsC, DANGEROUS_HEAT_C) },
  cold: {
    severity: ({ feelsC }) =>
      within(typeof feelsC === 'number' ? -feelsC : null, -DANGEROUS_COLD_C),
  },
  snow: {
    severity: ({ code, snowCm }) =>
      isSnowCode(code) ? within(snowCm, HEAVY_SNOW_CM_PER_HOUR) : null,
    looksBack: true,
  },
  poorAir: { severity: ({ usAqi }) => within(round(usAqi ?? 0), POOR_AIR_AQI + 1) },
};

/** An unbroken run of hours that trigger one category. */
export interface Spell {
  start: number;
  end: number;
  severity: number;
}

/** The spells that are under way or begin in the next twelve hours. */
export function findSpells(category: Category, hours: readonly AlertHour[], now: number): Spell[] {
  const { severity: severityOf, looksBack } = RULES[category];
  const spells: Spell[] = [];
  for (const hour of hours) {
    const start = looksBack ? hour.time - HOUR : hour.time;
    const severity = severityOf(hour);
    if (severity === null || start + HOUR <= now || start >= now + LOOK_AHEAD_HOURS * HOUR)
      continue;
    const last = spells.at(-1);
    if (last?.end === start)
      Object.assign(last, { end: start + HOUR, severity: Math.max(last.severity, severity) });
    else spells.push({ start, end: start + HOUR, severity });
  }
  return spells;
}

/** The last alert for the same install, place and category. */
export interface LastAlert {
  sentAt: number;
  end: number;
}

export interface Decision {
  announce?: Spell;
  /** The spell of the last alert, where the forecast now has it lasting longer. */
  prolonged?: Spell;
}

export function decide(
  spells: readonly Spell[],
  last: LastAlert | undefined,
  now: number,
): Decision {
  if (!last || now - last.sentAt >= DAY) return { announce: spells[0] };
  const isKnown = (spell: Spell): boolean => spell.start <= last.end + SAME_SPELL_WITHIN;
  return {
    announce:
      now - last.sentAt >= QUIET_AFTER_ALERT ? spells.find((spell) => !isKnown(spell)) : undefined,
    prolonged: spells.find((spell) => isKnown(spell) && spell.end > last.end),
  };
}

export function isQuiet({ quietStart, quietEnd, zone }: AlertPrefs, now: number): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const clock = formatClock(now, zone);
  return quietStart <= quietEnd
    ? clock >= quietStart && clock < quietEnd
    : clock >= quietStart || clock < quietEnd;
}
