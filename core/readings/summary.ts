import { type Amount, amount } from '../units';

import { type Line, weightiest } from './lines';
import { aloud, type Moment, type Stretch, stretchAhead } from './moment';
import type { Drawing, Reading } from './reading';
import { capitalized } from './speech';

/** A reading at one moment. */
export interface Verdict {
  /** In the stored unit. Null when it is missing, as is `shown`. */
  value: number | null;
  shown: Amount | null;
  word: string | null;
  details: string[];
  estimated: boolean;
}

/** Everything on a tile. */
export interface Summary extends Verdict {
  reading: Reading;
  present: Moment;
  ahead: Stretch;
  line: Line | null;
  drawing: Drawing | null;
}

export function verdictOf(reading: Reading, at: Moment): Verdict {
  const value = at.values[reading.field];
  if (value === null) {
    return { value, shown: null, word: 'Unavailable', details: [], estimated: false };
  }
  return {
    value,
    shown: amount(value, reading.measure(at.measures)),
    word: reading.word(value, at),
    details: reading.details?.(value, at) ?? [],
    estimated: at.estimated.includes(reading.field),
  };
}

export function speakVerdict(reading: Reading, at: Moment): string {
  const { shown, word, details, estimated } = verdictOf(reading, aloud(at));
  return [shown?.spoken, word, ...details, estimated && 'estimated'].filter(Boolean).join(', ');
}

/** The whole tile in words, a hazard first. */
export function speakTile({ reading, present, ahead }: Summary): string {
  const verdict = speakVerdict(reading, present);
  const line = weightiest(reading.candidates(aloud(present), ahead));
  if (line?.weight === 'hazard') return `${reading.title} warning: ${line.text}. Now ${verdict}.`;
  return `${reading.title}: ${verdict}.${line ? ` ${line.text}.` : ''}`;
}

export function summarize(readings: readonly Reading[], present: Moment): Summary[] {
  const ahead = stretchAhead(present);
  return readings.map((reading) => {
    const verdict = verdictOf(reading, present);
    const line = weightiest(reading.candidates(present, ahead));
    return {
      ...verdict,
      reading,
      present,
      ahead,
      line,
      drawing: verdict.value === null ? null : reading.drawing(verdict.value, present, line),
    };
  });
}

/** `Frost, strong gusts and fog`, or null when no tile has a hazard. */
export function listHazards(summaries: readonly Summary[]): string | null {
  const names = summaries.flatMap(({ line }) => (line?.weight === 'hazard' ? line.name : []));
  const last = names.pop();
  if (last === undefined) return null;
  return capitalized(names.length > 0 ? `${names.join(', ')} and ${last}` : last);
}
