import { DAY, MINUTE } from '../time';

const FRESH_FOR = 15 * MINUTE;
const KEPT_FOR = 7 * DAY;

/** Data from the future, after the device's clock was set back, is not fresh either. */
export function isFresh(fetchedAt: number, now: number): boolean {
  return Math.abs(now - fetchedAt) < FRESH_FOR;
}

export function isExpired(fetchedAt: number, now: number): boolean {
  return now - fetchedAt > KEPT_FOR;
}
