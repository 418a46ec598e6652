import { MINUTE } from '../time';

import type { RadarSource } from './api';
import { isScanLate } from './reel';

export const MODEL_LABEL = 'Model estimate';

/** `in 25 min`, `now` or `1 h 5 min ago`. */
export function relativeTime(instant: number, now: number): string {
  const minutes = Math.round(Math.abs(instant - now) / MINUTE);
  if (minutes === 0) return 'now';
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 > 0 && `${minutes % 60} min`,
  ];
  const span = parts.filter(Boolean).join(' ');
  return instant > now ? `in ${span}` : `${span} ago`;
}

/** What the map is made from, and how old that is. */
export function sourceLabel(source: RadarSource, scanTime: number, now: number): string {
  if (source.kind === 'model') return MODEL_LABEL;
  const age = scanTime >= now ? 'just now' : relativeTime(scanTime, now);
  const label = `${source.kind === 'demo' ? 'Demo' : 'Radar'} scan ${age}`;
  return isScanLate(source, scanTime, now) ? `${label} · out of date` : label;
}
