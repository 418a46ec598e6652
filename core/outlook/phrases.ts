/** The pieces that sentences are made of. Every time and length is rounded here, and only here. */

import { type Clock, formatTime, HOUR, localDate, MINUTE } from '../time';
import { amount, type Measure } from '../units';

import type { Window } from './arrival';
import { SOON } from './situation';
import type { Spell } from './spells';
import type { Fall, Falls } from './steps';

/** Scans fall on odd minutes, but nothing here is known to the minute. */
const GRAIN = 5 * MINUTE;
const NIGHT_ENDS = 5 * HOUR;

export type Voice = 'text' | 'spoken';

const NOUNS: Record<Falls, { plain: string; fine: string; passing: string }> = {
  rain: { plain: 'rain', fine: 'drizzle', passing: 'a shower' },
  snow: { plain: 'snow', fine: 'light snow', passing: 'a snow shower' },
  freezingRain: { plain: 'freezing rain', fine: 'freezing drizzle', passing: 'freezing rain' },
  thunder: { plain: 'thunderstorm', fine: 'drizzle', passing: 'a thunderstorm' },
};

export const capital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** `light rain`, `snow`, `freezing drizzle` */
export function nameOf({ falls, strength }: Fall): string {
  const { plain, fine } = NOUNS[falls];
  if (strength === 'Fine') return fine;
  const isGraded = strength && (falls === 'rain' || falls === 'snow');
  return isGraded ? `${strength.toLowerCase()} ${plain}` : plain;
}

/** `a shower` */
export const showerOf = ({ falls }: Fall): string => NOUNS[falls].passing;

const rounded = (time: number): number => Math.round(time / GRAIN) * GRAIN;

/** Whole fives of minutes from now. */
export const minutesTo = (instant: number, now: number): number =>
  Math.max(0, rounded(instant - now)) / MINUTE;

/** The one length that a dry spell has, in the words and on the graph. */
export const minutesOf = ({ start, end }: Spell, now: number): number =>
  minutesTo(end, now) - minutesTo(start, now);

export function windowInMinutes({ from, to }: Window, now: number): Window {
  return { from: minutesTo(from, now), to: minutesTo(to, now) };
}

/** The minutes that `due` gives, or that its clock times come to. */
export function dueInMinutes(window: Window, now: number): Window {
  if (window.to - now < SOON) return windowInMinutes(window, now);
  const count = (instant: number): number => Math.round((rounded(instant) - now) / MINUTE);
  return { from: count(window.from), to: count(window.to) };
}

export interface Phrases {
  now: number;
  /** `20 min`, `two hours` */
  length: (minutes: number) => string;
  /** The same, from now to an instant. */
  until: (instant: number) => string;
  /** `14:20` */
  time: (instant: number) => string;
  /** False for the small hours of the coming night, which nobody calls tomorrow. */
  isTomorrow: (instant: number) => boolean;
  /** `in 15–25 min`, `within 10 min` */
  within: (window: Window) => string;
  /** The same if it is soon, else `due 14:20–14:45`. */
  due: (window: Window) => string;
  /** `12 mm/h` */
  rate: (mmPerHour: number) => string;
}

export interface Wording {
  clock: Clock;
  rainRate: Measure;
}

export function phrasesFor({ clock, rainRate }: Wording, now: number, voice: Voice): Phrases {
  const [min, dash] = voice === 'text' ? ['min', '–'] : ['minutes', ' to '];
  const length = (minutes: number): string => (minutes >= 120 ? 'two hours' : `${minutes} ${min}`);
  const time = (instant: number): string => formatTime(rounded(instant), clock);

  function within(window: Window): string {
    const { from, to } = windowInMinutes(window, now);
    return `${from > 0 ? `in ${from}${dash}` : 'within '}${to} ${min}`;
  }

  return {
    now,
    length,
    until: (instant) => length(Math.max(5, minutesTo(instant, now))),
    time,
    isTomorrow: (instant) =>
      localDate(instant - NIGHT_ENDS, clock.zone) > localDate(now, clock.zone),
    within,
    due: (window) =>
      window.to - now < SOON
        ? within(window)
        : // The first time's AM or PM follows from the second's.
          `due ${time(window.from).replace(/\s[AP]M$/, '')}${dash}${time(window.to)}`,
    rate: (mmPerHour) => amount(mmPerHour, rainRate)[voice],
  };
}
