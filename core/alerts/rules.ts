import { round } from '../numbers';
import { DAY, localTime, HOUR } from '../time';
import { EPISODE_RULES } from '../weather/episode-kinds';
import { findRuns, type Limit } from '../weather/runs';
import type { Values } from '../weather/snapshot';
import { POOR_AIR_AQI } from '../weather/thresholds';

import type { AlertPrefs, Category } from './api';

export const LOOK_AHEAD_HOURS = 12;

const QUIET_AFTER_ALERT = 6 * HOUR;

/** Forecasts shift from run to run. Weather that starts this near a threat is that threat. */
const SAME_THREAT_WITHIN = 2 * HOUR;

/** The forecast for the hour that starts at `time`. */
export type AlertHour = { time: number } & Partial<
  Values<'precipMm' | 'snowCm' | 'code' | 'tempC' | 'feelsC' | 'usAqi'>
>;

/** The banner's own limits, so that an alert and the screen that it opens agree. */
const LIMITS: Record<Category, Omit<Limit<AlertHour>, 'lullHours'>> = {
  heavyRain: EPISODE_RULES.heavyRain,
  thunderstorm: EPISODE_RULES.thunder,
  heat: EPISODE_RULES.heat,
  cold: EPISODE_RULES.cold,
  snow: EPISODE_RULES.heavySnow,
  poorAir: {
    worse: 'up',
    measure: ({ usAqi }) => round(usAqi ?? 0) > POOR_AIR_AQI && round(usAqi ?? 0),
  },
};

/** An unbroken run of hours that trigger one category. */
export interface Threat {
  start: number;
  end: number;
  /** The worst hour's value. Greater is worse, so cold counts in degrees below zero. */
  severity: number;
}

/** The threats that are under way or begin in the next twelve hours. */
export function findThreats(
  category: Category,
  hours: readonly AlertHour[],
  now: number,
): Threat[] {
  const limit = { ...LIMITS[category], lullHours: 0 };
  const ahead = hours.filter(
    ({ time }) => time + HOUR > now && time < now + LOOK_AHEAD_HOURS * HOUR,
  );
  return findRuns(ahead, limit).map(({ start, end, worst }) => ({
    start,
    end,
    severity: (limit.worse === 'up' ? 1 : -1) * (worst.value ?? 0),
  }));
}

/** An alert that reached the phone, for the same area and category. */
export interface PastAlert {
  sentAt: number;
  start: number;
  end: number;
}

function hasAnnounced({ sentAt, start, end }: PastAlert, threat: Threat, now: number): boolean {
  return (
    now - sentAt < DAY &&
    threat.start >= start - SAME_THREAT_WITHIN &&
    threat.start <= end + SAME_THREAT_WITHIN
  );
}

/** The first threat that is news, unless the last alert is too recent for another. */
export function threatToAnnounce(
  threats: readonly Threat[],
  past: readonly PastAlert[],
  now: number,
): Threat | undefined {
  if (past.some(({ sentAt }) => now - sentAt < QUIET_AFTER_ALERT)) return undefined;
  return threats.find((threat) => !past.some((alert) => hasAnnounced(alert, threat, now)));
}

/** When an alert's weather ends, which a newer forecast may put later. */
export function latestEnd(alert: PastAlert, threats: readonly Threat[], now: number): number {
  const announced = threats.filter((threat) => hasAnnounced(alert, threat, now));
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
