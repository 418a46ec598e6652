/** The one list of a forecast's weather events. Whatever names or warns of one reads it here. */

import { round } from '../numbers';
import { DAY, HOUR, spanOfDate } from '../time';

import { conditionOf } from './codes';
import { EPISODE_KINDS, EPISODE_RULES, type EpisodeKind, type Level } from './episode-kinds';
import { allHours, type Hour } from './forecast';
import { precipitationOf } from './precipitation';
import { findRuns, type Run, type RunHour, worseOf } from './runs';
import { byField, type Snapshot, STATE_FIELDS } from './snapshot';

export type { EpisodeKind, Level };

/**
 * One event, as seen from a stretch of time. `start` and `end` are its own, and can lie outside
 * that stretch. `worst` and `hours` are of the part that is seen.
 */
export interface Episode extends Run<Hour> {
  kind: EpisodeKind;
  level: Level;
  /** `Freezing rain`, `Gale gusts`, `Fog`. */
  name: string;
  /** The forecast stops before it does, so `end` is not worth saying. */
  isOpenEnded: boolean;
}

/** The hours, with the current reading as the rest of its own hour. */
function rowsOf(snapshot: Snapshot): Hour[] {
  const { current } = snapshot;
  return allHours(snapshot).flatMap((hour) => {
    if (!current || current.time < hour.time || current.time >= hour.time + HOUR) return hour;
    const { sky } = conditionOf(current.code);
    const reading: Hour = {
      ...hour,
      ...byField(STATE_FIELDS, (field) => current[field] ?? hour[field]),
      time: current.time,
      // These tell of the whole hour, so a lull at present doesn't call them off.
      gustKmh: Math.max(current.gustKmh ?? 0, hour.gustKmh ?? 0),
      uv: Math.max(current.uv ?? 0, hour.uv ?? 0),
      code: sky === 'fog' || sky === 'thunder' ? current.code : hour.code,
    };
    return current.time === hour.time ? reading : [hour, reading];
  });
}

function nameOf(kind: EpisodeKind, hours: readonly RunHour<Hour>[]): string {
  const isFine = ({ row }: RunHour<Hour>): boolean =>
    precipitationOf(row).kind === 'freezingDrizzle';
  if (kind === 'freezingRain' && hours.every(isFine)) return 'Freezing drizzle';
  return EPISODE_RULES[kind].name;
}

const found = new WeakMap<Snapshot, readonly Episode[]>();

/** Every episode of a snapshot, past ones too, in order of their start. */
export function episodesOf(snapshot: Snapshot): readonly Episode[] {
  const known = found.get(snapshot);
  if (known) return known;
  const rows = rowsOf(snapshot);
  const lastKnown = rows.filter(({ tempC }) => tempC !== null).at(-1)?.time ?? Infinity;
  const episodes = EPISODE_KINDS.flatMap((kind) =>
    findRuns<Hour>(rows, EPISODE_RULES[kind]).map((run): Episode => ({
      ...run,
      kind,
      level: EPISODE_RULES[kind].level,
      name: nameOf(kind, run.hours),
      isOpenEnded: run.end > lastKnown,
    })),
  ).sort((a, b) => a.start - b.start);
  found.set(snapshot, episodes);
  return episodes;
}

/** The episode as seen between two instants, if any of its hours lies there. */
function seenBetween(episode: Episode, from: number, to: number): Episode[] {
  const hours = episode.hours.filter(({ time, end }) => end > from && time < to);
  if (hours.length === 0) return [];
  const { kind, start } = episode;
  const worst = hours.reduce((a, b) => worseOf(EPISODE_RULES[kind], a, b));
  // Only a frost that begins is news.
  const level = kind === 'frost' && start < from ? 'plain' : episode.level;
  return [{ ...episode, hours, worst, level, name: nameOf(kind, hours) }];
}

/** The episodes that have an hour between two instants, in order of their start. */
export function episodesBetween(snapshot: Snapshot, from: number, to: number): Episode[] {
  return episodesOf(snapshot).flatMap((episode) => seenBetween(episode, from, to));
}

/** Those under way or starting within a day. A late one is followed past that day, to its peak. */
export function episodesAhead(snapshot: Snapshot, now: number): Episode[] {
  return episodesOf(snapshot).flatMap((episode) =>
    episode.start < now + DAY ? seenBetween(episode, now, Math.max(now, episode.start) + DAY) : [],
  );
}

/** Those of a local date. On today they are what is left of it; a past day has all of its own. */
export function episodesOn(snapshot: Snapshot, date: string, now: number): Episode[] {
  const [from, to] = spanOfDate(date, snapshot.zone);
  return episodesBetween(snapshot, now < to ? Math.max(from, now) : from, to);
}

const LEVELS: Level[] = ['danger', 'caution', 'plain'];

/** Dangers first, then by kind, then the worse of one kind, then the earlier. */
export function worstFirst(episodes: readonly Episode[]): Episode[] {
  const worseFirst = (a: Episode, b: Episode): number =>
    Number(worseOf(EPISODE_RULES[a.kind], a.worst, b.worst) === b.worst) -
    Number(worseOf(EPISODE_RULES[a.kind], b.worst, a.worst) === a.worst);
  return [...episodes].sort(
    (a, b) =>
      LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
      EPISODE_KINDS.indexOf(a.kind) - EPISODE_KINDS.indexOf(b.kind) ||
      worseFirst(a, b) ||
      a.start - b.start,
  );
}

/** What falls in the hours seen of an episode of rain, ice or snow: mm of water, or cm of snow. */
export function totalOf({ hours }: Episode): number {
  const amounts = hours.map(({ time, end, value }) => ((value ?? 0) * (end - time)) / HOUR);
  return round(
    amounts.reduce((sum, amount) => sum + amount, 0),
    2,
  );
}
