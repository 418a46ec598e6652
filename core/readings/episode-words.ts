/** An episode in words. A line speaks of one episode, so its name, hours and value belong together. */

import { DAY, HOUR } from '../time';
import { INDEX } from '../units';
import type { Episode, EpisodeKind } from '../weather/episodes';
import { isFallingCode, precipitationOf } from '../weather/precipitation';

import type { Line } from './lines';
import type { Moment, Span } from './moment';
import { say, sayHour, sayTime, sayWhen } from './speech';
import { fallenIn } from './totals';

/** Further off than this, a weekday could mean two days, and the forecast knows little. */
const NAMEABLE = 6 * DAY;

/** An end this long after its start could be taken for the same day's. */
const CONFUSABLE = 18 * HOUR;

/** In mm of rain or cm of snow. The last minutes of a shower aren't worth a number. */
const LEAST_TOTAL = 0.1;

type Unit = 'temperature' | 'wind' | 'distance' | 'index' | 'rain' | 'snow';

const UNITS: Record<EpisodeKind, Unit> = {
  freezingRain: 'rain',
  thunder: 'rain',
  gale: 'wind',
  heavySnow: 'snow',
  heavyRain: 'rain',
  heat: 'temperature',
  cold: 'temperature',
  gusts: 'wind',
  fog: 'distance',
  poorVisibility: 'distance',
  frost: 'temperature',
  uv: 'index',
  snow: 'snow',
  rain: 'rain',
  drizzle: 'rain',
};

interface Hours {
  start: number;
  end: number;
  isOpenEnded?: boolean;
}

function sayFromTo(at: Moment, start: string, end: string): string {
  return at.voice === 'text' ? `${start}–${end}` : `from ${start} to ${end}`;
}

/** Seen from the present: `14:00–20:00`, `until 20:00`, or `from Thu 08:00` with no end in sight. */
export function sayHoursAhead(at: Moment, { start, end, isOpenEnded }: Hours): string {
  const isEndless = isOpenEnded || end - at.time > NAMEABLE;
  if (start <= at.time) return isEndless ? 'from now on' : `until ${sayTime(at, end)}`;
  if (isEndless) return `from ${sayTime(at, start)}`;
  const sayEnd = end - start < CONFUSABLE ? sayHour : sayTime;
  return sayFromTo(at, sayTime(at, start), sayEnd(at, end));
}

/** Rain can belong to the hour under way and not be falling, and then the header says it is dry. */
export function sayEpisodeAhead(at: Moment, episode: Episode): string {
  const hours = sayHoursAhead(at, episode);
  const { code } = at.values;
  const falls = ['rain', 'snow'].includes(UNITS[episode.kind]);
  const isPaused = falls && episode.start <= at.time && code !== null && !isFallingCode(code);
  return isPaused ? `at times ${hours}` : hours;
}

/** Within one day: `11:00–16:00`, `until 09:00`, `from 22:00` or `all day`. */
function sayHoursOn(at: Moment, [from, to]: Span, { start, end, isOpenEnded }: Hours): string {
  const runsOn = isOpenEnded || end >= to;
  if (start <= from) return runsOn ? 'all day' : `until ${sayHour(at, end)}`;
  return runsOn
    ? `from ${sayHour(at, start)}`
    : sayFromTo(at, sayHour(at, start), sayHour(at, end));
}

/** Several runs of one day: `until 09:00 and from 22:00`, or `on and off 11:00–20:00`. */
export function sayRunsOn(at: Moment, day: Span, runs: readonly Hours[]): string {
  const [first, last] = [runs[0], runs.at(-1)];
  if (!first || !last || runs.length <= 2) {
    return runs.map((run) => sayHoursOn(at, day, run)).join(' and ');
  }
  return `on and off ${sayHoursOn(at, day, { start: first.start, end: last.end })}`;
}

/** Snow or a downpour can hide as much as fog, so a poor view is named with its cause. */
function nameOf({ kind, name, worst }: Episode): string {
  if (kind !== 'poorVisibility') return name;
  const falls = precipitationOf(worst.row).kind;
  return falls === 'none' ? name : `Very poor in ${falls === 'snow' ? 'snow' : 'rain'}`;
}

/** An episode can outlast the hours that are seen of it, and bring more or worse after them. */
const isSeenWhole = ({ hours, end }: Episode): boolean => hours.at(-1)?.end === end;

/** What is still to fall in an episode of rain, ice or snow, or what falls of it within `day`. */
export function sayTotal(at: Moment, episode: Episode, day?: Span): string | null {
  const unit = UNITS[episode.kind];
  if ((unit !== 'rain' && unit !== 'snow') || !(day || isSeenWhole(episode))) return null;
  const fallen = fallenIn(episode.hours, day ?? [at.time, episode.end]);
  const total = unit === 'rain' ? fallen?.liquidMm : fallen?.snowCm;
  return total && total >= LEAST_TOTAL ? say(at, total, at.measures[unit]) : null;
}

/** The worst value of any other episode. */
export function sayWorst(at: Moment, { kind, worst }: Episode): string | null {
  const unit = UNITS[kind];
  if (unit === 'rain' || unit === 'snow' || worst.value === null) return null;
  return say(at, worst.value, unit === 'index' ? INDEX : at.measures[unit]);
}

/** `9 mm` or `to 86 km/h`. Where worse may follow unseen, the value comes with its time. */
function sayExtent(at: Moment, episode: Episode, day?: Span): string | null {
  const worst = sayWorst(at, episode);
  if (!worst) return sayTotal(at, episode, day);
  return day || isSeenWhole(episode)
    ? `to ${worst}`
    : `${worst} ${sayWhen(at, episode.worst.time)}`;
}

/** `Gale gusts 21:00–04:00, to 86 km/h`: as seen from the present, or else within `day`. */
export function episodeLine(at: Moment, episode: Episode, day?: Span): Line {
  const { level, worst } = episode;
  const hours = day ? sayHoursOn(at, day, episode) : sayEpisodeAhead(at, episode);
  const extent = sayExtent(at, episode, day);
  return {
    weight: level === 'plain' ? 'usual' : level,
    text: `${nameOf(episode)} ${hours}${extent ? `, ${extent}` : ''}`,
    focus: worst,
    episode,
  };
}
