/** What a reading's sheet says of one period, under its chart. */

import type { Episode } from '../weather/episodes';

import { episodeLine } from './episode-words';
import { leadingWarning } from './leading';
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
  return leadingWarning(episodesOfReading(reading, episodes));
}

/** The strong gusts in which a gale builds and dies are no news beside it. */
function isShoulder({ level, start, end }: Episode, _index: number, all: Episode[]): boolean {
  return (
    level === 'caution' &&
    all.some((other) => other.level === 'danger' && other.start <= end && other.end >= start)
  );
}

/** The tile's line leads if it is news. A high or a trend is left to the course, which says more. */
function linesAhead(reading: Reading, present: Moment): { lead?: Line; aside?: Line } {
  const line = lineOf(reading, present);
  if (!line || line.weight === 'quiet') return {};
  if (line.episode || line.weight === 'notable') return { lead: line };
  return line.focus ? {} : { aside: line };
}

export function storyOf(reading: Reading, present: Moment, period: Period): Story {
  const isDayNamed = period.date !== null;
  const samples = toldSamples(period);
  const extremes = extremesOf(knownOf(samples, reading.field));
  const course =
    extremes && reading.course({ ...present, isDayNamed }, samples, extremes, period.told);
  // Today's episodes are those still to come, so they are told from the present too.
  const day = samples.some(({ time }) => time === present.time) ? undefined : period.span;
  const warning = warningIn(reading, period);

  const { lead, aside } = isDayNamed
    ? { lead: warning && episodeLine(present, warning, day) }
    : linesAhead(reading, present);
  const others = episodesOfReading(reading, period.episodes)
    .filter((each, index, all) => each !== lead?.episode && !isShoulder(each, index, all))
    .map((episode) => episodeLine(present, episode, day));
  const sentences = [
    lead?.text,
    ...others.filter(({ weight }) => weight !== 'usual').map(({ text }) => text),
    ...(course?.sentences ?? []),
    ...others.map(({ text }) => text),
    aside?.text,
  ].filter((text) => text !== undefined);
  const [first = 'No forecast for these hours', ...notes] = new Set(sentences);
  return {
    headline: lead ?? { weight: 'usual', text: first },
    notes,
    focus: (warning?.worst ?? course?.focus ?? samples[0])?.time ?? null,
  };
}
