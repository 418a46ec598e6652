/** Runs of hours in which a value is past a limit: a frost, a gale, a fog. */

import { HOUR } from '../time';

import type { Line } from './lines';
import type { Moment, Stretch } from './moment';
import { best, type Known } from './series';
import { sayHour, sayTime, sayWhen } from './speech';

export interface Limit {
  isPast: (value: number) => boolean;
  /** The way in which values get worse. */
  worse: 'up' | 'down';
  /** A break of up to this many hours doesn't end a spell. */
  lullHours?: number;
}

export interface Spell {
  start: number;
  /** The last time that is past the limit. */
  last: number;
  /** The first time after it that is known not to be. */
  end: number | null;
  worst: Known;
}

const badness = ({ worse }: Limit, { value }: Known): number => (worse === 'up' ? value : -value);

export function spellsOf(series: readonly Known[], limit: Limit): Spell[] {
  const reach = ((limit.lullHours ?? 2) + 1) * HOUR;
  const spells: Spell[] = [];
  for (const point of series) {
    const { time } = point;
    const open = spells.at(-1);
    if (!limit.isPast(point.value)) {
      if (open) open.end ??= time;
    } else if (open && (open.end === null || time - open.last <= reach)) {
      open.last = time;
      open.end = null;
      if (badness(limit, point) > badness(limit, open.worst)) open.worst = point;
    } else {
      spells.push({ start: time, last: time, end: null, worst: point });
    }
  }
  return spells;
}

function worstOf(spells: readonly Spell[], limit: Limit): Known | undefined {
  return best(spells, ({ worst }) => badness(limit, worst))?.worst;
}

/** A hazard's line for each course that it can take. Times come ready worded. */
interface Wording {
  name: (worst: Known) => string;
  coming: (worst: Known, start: string) => string;
  /** Under way, with no end in sight. `when` is that of the worst. */
  lasting: (worst: Known, when: string) => string;
  /** Under way, and over in time. `worsens` when the worst is still to come. */
  ending: (worst: Known, end: string, worsens: boolean) => string;
  /** Past its worst, and back after a break. `worst` is that of its return. */
  returning: (worst: Known, end: string) => string;
}

/** The warning for the coming hours, if any of them is past the limit. */
export function warning(
  at: Moment,
  series: readonly Known[],
  limit: Limit,
  words: Wording,
): Line | null {
  const spells = spellsOf(series, limit);
  const [first, ...later] = spells;
  const worst = worstOf(spells, limit);
  if (!first || !worst) return null;
  const line = (text: string, focus = worst): Line => ({
    weight: 'hazard',
    name: words.name(worst),
    text,
    focus,
  });

  if (first.start > at.time) return line(words.coming(worst, sayTime(at, first.start)));
  if (first.end === null) return line(words.lasting(worst, sayWhen(at, worst.time)));
  const end = sayTime(at, first.end);
  const worsens = worst === first.worst && worst.time > at.time;
  const again = worstOf(later, limit);
  return again && !worsens
    ? line(words.returning(again, end), again)
    : line(words.ending(worst, end, worsens));
}

/** `all day`, `from 11:00 to 16:00`, or `until 09:00 and from 22:00`. */
export function saySpells(at: Moment, day: Stretch, spells: readonly Spell[]): string {
  const sayOne = ({ start, last, end }: Omit<Spell, 'worst'>): string => {
    const opensDay = start === day[0]?.time;
    if (end === null) {
      return opensDay && last === day.at(-1)?.time ? 'all day' : `from ${sayHour(at, start)}`;
    }
    return `${opensDay ? 'until' : `from ${sayHour(at, start)} to`} ${sayHour(at, end)}`;
  };
  const [first, , third] = spells;
  if (!first || !third) return spells.map(sayOne).join(' and ');
  return `on and off ${sayOne({ ...first, ...spells.at(-1), start: first.start })}`;
}
