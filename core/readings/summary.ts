import { type Amount, amount } from '../units';

import type { Moment } from './moment';
import type { Drawing, Reading } from './reading';

/** A reading at one moment. */
export interface Verdict {
  /** Null when the value is missing. */
  shown: Amount | null;
  word: string | null;
}

/** Everything on a tile. */
export interface Summary extends Verdict {
  reading: Reading;
  line: string | null;
  drawing: Drawing | null;
  /** The whole tile as one sentence. */
  spoken: string;
}

export function verdictOf(reading: Reading, at: Moment): Verdict {
  const value = at.values[reading.field];
  if (value === null) return { shown: null, word: 'Unavailable' };
  return { shown: amount(value, reading.measure(at.measures)), word: reading.word(value, at) };
}

export function speakVerdict(reading: Reading, at: Moment): string {
  const { shown, word } = verdictOf(reading, { ...at, voice: 'spoken' });
  return [shown?.spoken, word].filter(Boolean).join(', ');
}

export function summarize(reading: Reading, at: Moment, estimated: boolean): Summary {
  const value = at.values[reading.field];
  const known = value !== null;
  const clauses = [
    speakVerdict(reading, at),
    known && reading.line(value, { ...at, voice: 'spoken' }),
    known && estimated && 'estimated',
  ];
  return {
    reading,
    ...verdictOf(reading, at),
    line: known ? reading.line(value, at) : null,
    drawing: known ? reading.drawing(value, at) : null,
    spoken: `${reading.title}: ${clauses.filter(Boolean).join(', ')}.`,
  };
}
