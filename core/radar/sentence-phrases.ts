/** The pieces that the rain sentence is made of. */

import type { Window } from '../outlook/arrival';
import { type Clock, formatTime, MINUTE } from '../time';
import { amount, type Measure } from '../units';

import { intensityOf } from './rain';
import type { Falls } from './sentence-falls';

/** Later than this, a time on the clock is easier to plan by. */
const MOST_MINUTES = 45;
const GRAIN = 5 * MINUTE;

const NOUNS: Record<Falls, { plain: string; fine: string; shower: string }> = {
  rain: { plain: 'rain', fine: 'drizzle', shower: 'a shower' },
  snow: { plain: 'snow', fine: 'flurries', shower: 'a snow shower' },
  freezingRain: { plain: 'freezing rain', fine: 'freezing drizzle', shower: 'freezing rain' },
};

export interface Phrases {
  nouns: (typeof NOUNS)[Falls];
  /** `light rain` */
  named: (mmPerHour: number) => string;
  /** `up to 12 mm/h` */
  upTo: (mmPerHour: number) => string;
  /** The minutes from now that `until`, `atLeast` and `from` give, which round a clock time down. */
  minutesTo: (instant: number) => number;
  isSoon: (instant: number) => boolean;
  /** `14:20` */
  time: (instant: number) => string;
  /** `20 min` */
  minutes: (span: number) => string;
  /** `in about 20 min`, `around 14:20` */
  about: (instant: number) => string;
  /** `for 20 min`, `until 14:20` */
  until: (instant: number) => string;
  /** `for at least 20 min`, `until at least 14:20` */
  atLeast: (instant: number) => string;
  /** `after 20 min`, `from 14:20` */
  from: (instant: number) => string;
  /** `within 10 min`, `in 15–25 min`, `due 14:20–14:45` */
  during: (window: Window) => string;
  /** The minutes that `during` gives. */
  minutesOf: (window: Window) => Window;
}

export function phrasesFor(
  { clock, rainRate }: { clock: Clock; rainRate: Measure },
  falls: Falls,
  now: number,
  voice: 'text' | 'spoken',
): Phrases {
  const nouns = NOUNS[falls];
  const [min, to] = voice === 'text' ? ['min', '–'] : ['minutes', ' to '];
  const exact = (instant: number): number => Math.round((instant - now) / MINUTE);
  const fives = (instant: number): number => Math.max(0, 5 * Math.round(exact(instant) / 5));
  const isSoon = (instant: number): boolean => fives(instant) <= MOST_MINUTES;
  // Scans fall on odd minutes, but nothing here is known to the minute.
  const nearest = (instant: number): number => Math.round(instant / GRAIN) * GRAIN;
  const earlier = (instant: number): number => Math.floor(instant / GRAIN) * GRAIN;
  const time = (instant: number): string => formatTime(nearest(instant), clock);
  const minutesTo = (instant: number): number =>
    isSoon(instant) ? Math.max(5, fives(instant)) : exact(earlier(instant));
  const either =
    (soon: string, later: string, rounded = earlier) =>
    (instant: number): string =>
      isSoon(instant)
        ? `${soon} ${minutesTo(instant)} ${min}`
        : `${later} ${time(rounded(instant))}`;
  const minutesOf = (window: Window): Window => {
    const count = (instant: number): number =>
      isSoon(window.to) ? fives(instant) : exact(nearest(instant));
    return { from: count(window.from), to: count(window.to) };
  };

  function during(window: Window): string {
    const minutes = minutesOf(window);
    if (isSoon(window.to)) {
      const start = minutes.from > 0 ? `in ${minutes.from}${to}` : 'within ';
      return `${start}${minutes.to} ${min}`;
    }
    // The first time's AM or PM follows from the second's.
    return `due ${time(window.from).replace(/\s[AP]M$/, '')}${to}${time(window.to)}`;
  }

  return {
    nouns,
    // Freezing rain is the warning, however light, and leaves no room for more.
    named: (rate) =>
      falls === 'freezingRain' ? nouns.plain : `${intensityOf(rate).toLowerCase()} ${nouns.plain}`,
    upTo: (rate) => `up to ${amount(rate, rainRate)[voice]}`,
    minutesTo,
    isSoon,
    time: (instant) => time(earlier(instant)),
    minutes: (span) => `${Math.round(span / MINUTE)} ${min}`,
    about: either('in about', 'around', nearest),
    until: either('for', 'until'),
    atLeast: either('for at least', 'until at least'),
    from: either('after', 'from'),
    during,
    minutesOf,
  };
}
