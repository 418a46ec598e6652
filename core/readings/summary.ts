import { DAY } from '../time';
import { type Amount, amount } from '../units';
import type { Episode } from '../weather/episodes';

import { episodeLine } from './episode-words';
import { leadingWarning } from './leading';
import { type Line, weightiest } from './lines';
import { AHEAD_HOURS, aloud, type Moment, type Span } from './moment';
import type { Drawing, Reading } from './reading';
import { capitalized } from './speech';
import { type Portion, portionsOf, sayPortions } from './totals';

/** A reading at one moment. */
export interface Verdict {
  /** In the stored unit. Null when it is missing, as is `shown`. */
  value: number | null;
  shown: Amount | null;
  word: string | null;
  details: string[];
  estimated: boolean;
}

/** What a reading adds up to over a named span. */
export interface Total {
  name: 'Last' | 'Next';
  /** Null where hours are missing. */
  portions: [Portion, ...Portion[]] | null;
}

/** Everything on a tile. */
export interface Summary extends Verdict {
  reading: Reading;
  present: Moment;
  line: Line | null;
  drawing: Drawing | null;
  /** Stands in for the present value, for a reading that adds up. */
  totals: Total[] | null;
}

const UNAVAILABLE: Verdict = {
  value: null,
  shown: null,
  word: 'Unavailable',
  details: [],
  estimated: false,
};

export function verdictOf(reading: Reading, at: Moment): Verdict {
  const value = at.values[reading.field];
  if (value === null) return UNAVAILABLE;
  const { field, measure } = reading.axisFor?.([at]) ?? reading;
  return {
    value,
    shown: amount(at.values[field] ?? value, measure(at.measures)),
    word: reading.word(value, at),
    details: reading.details?.(value, at) ?? [],
    estimated: at.estimated.includes(reading.field),
  };
}

/** What places are compared by: the value at a moment, or the total over a span. */
export function standingOf(reading: Reading, at: Moment, span: Span): Verdict {
  if (!reading.totalOver) return verdictOf(reading, at);
  const fallen = reading.totalOver(at.snapshot, span);
  if (!fallen) return UNAVAILABLE;
  const [{ shown, of }, ...more] = portionsOf(fallen, at.measures);
  const word = [of, ...(more.length > 0 ? [sayPortions(more, at.voice)] : [])].join(', and ');
  return {
    value: fallen.waterMm,
    shown,
    word: capitalized(word) || null,
    details: [],
    estimated: false,
  };
}

export function speakVerdict({ shown, word, details, estimated }: Verdict): string {
  return [shown?.spoken, word, ...details, estimated && 'estimated'].filter(Boolean).join(', ');
}

export function episodesOfReading(reading: Reading, episodes: readonly Episode[]): Episode[] {
  return episodes.filter(({ kind }) => reading.episodes.includes(kind));
}

/** The most important thing about the next 24 hours. A danger or caution outweighs all else. */
export function lineOf(reading: Reading, present: Moment): Line | null {
  const episodes = episodesOfReading(reading, present.episodes);
  const warning = leadingWarning(episodes);
  return weightiest([
    ...reading.candidates(present, present.ahead, episodes),
    warning ? episodeLine(present, warning) : null,
  ]);
}

function totalsOf({ totalOver }: Reading, { snapshot, time, measures }: Moment): Total[] | null {
  if (!totalOver) return null;
  const total = (name: Total['name'], span: Span): Total => {
    const fallen = totalOver(snapshot, span);
    return { name, portions: fallen && portionsOf(fallen, measures) };
  };
  return [total('Last', [time - DAY, time]), total('Next', [time, time + DAY])];
}

export function summarize(reading: Reading, present: Moment): Summary {
  const verdict = verdictOf(reading, present);
  const line = lineOf(reading, present);
  return {
    ...verdict,
    reading,
    present,
    line,
    drawing: verdict.value === null ? null : reading.drawing(verdict.value, present, line),
    totals: totalsOf(reading, present),
  };
}

function speakTotal({ name, portions }: Total): string {
  const total = portions ? sayPortions(portions, 'spoken') : 'unavailable';
  return `${total} in the ${name.toLowerCase()} ${AHEAD_HOURS} hours`;
}

/** The whole tile in words, a danger or caution first. */
export function speakTile({ reading, present, totals }: Summary): string {
  const at = aloud(present);
  const state = totals?.map(speakTotal).join(', ') ?? speakVerdict(verdictOf(reading, at));
  const line = lineOf(reading, at);
  if (line?.weight === 'danger' || line?.weight === 'caution') {
    const kind = line.weight === 'danger' ? 'warning' : 'caution';
    return `${reading.title} ${kind}: ${line.text}. ${totals ? '' : 'Now '}${state}.`;
  }
  return `${reading.title}: ${state}.${line ? ` ${line.text}.` : ''}`;
}
