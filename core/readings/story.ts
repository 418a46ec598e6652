/** What a reading's sheet says of one period, under its chart. */

import { type Episode, worstFirst } from '../weather/episodes';

import { episodeLine } from './episode-words';
import type { Line } from './lines';
import type { Moment } from './moment';
import { type Period, toldSamples } from './periods';
import type { Reading } from './reading';
import { extremesOf, knownOf } from './series';
import { episodesOfReading, lineOf } from './summary';

export interface Story {
  headline: Line;
  notes: string[];
  /** The period's most telling hour, where the cursor starts. */
  focus: number | null;
}

/** The period's worst danger or caution for this reading, which marks its chip. */
export function warningIn(reading: Reading, { episodes }: Period): Episode | undefined {
  return worstFirst(episodesOfReading(reading, episodes)).find(({ level }) => level !== 'plain');
}

/** The strong gusts in which a gale builds and dies are no news beside it. */
function isShoulder({ level, start, end }: Episode, _index: number, all: Episode[]): boolean {
  return (
    level === 'caution' &&
    all.some((other) => other.level === 'danger' && other.start <= end && other.end >= start)
  );
}

export function storyOf(reading: Reading, present: Moment, period: Period): Story {
  const samples = toldSamples(period);
  const extremes = extremesOf(knownOf(samples, reading.field));
  const course = extremes && reading.course(present, samples, extremes, period.told);
  // Today's episodes are those still to come, so they are told from the present too.
  const day = samples.some(({ time }) => time === present.time) ? undefined : period.span;
  const warning = warningIn(reading, period);

  const lead =
    period.date === null ? lineOf(reading, present) : warning && episodeLine(present, warning, day);
  const others = episodesOfReading(reading, period.episodes)
    .filter((each, index, all) => each !== lead?.episode && !isShoulder(each, index, all))
    .map((episode) => episodeLine(present, episode, day).text);
  const [first = 'No forecast for these hours', ...rest] = new Set([
    ...(lead ? [lead.text, ...others] : []),
    ...(course?.sentences ?? []),
    ...others,
  ]);
  return {
    headline: lead ?? { weight: 'usual', text: first },
    notes: rest,
    focus: (warning?.worst ?? course?.focus ?? samples[0])?.time ?? null,
  };
}
