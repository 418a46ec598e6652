/** What the screens say and draw of a spot's rain. All of it comes from one series. */

import { MINUTE } from '../time';

import { type Outlook, outlookOf } from './outlook';
import { forecastSamples, type RainSeries, type Sample, TRACE_MM_PER_HOUR } from './rain';
import { type RainSentence, type SentenceContext, sentenceOf } from './sentence';

/** A shorter one is no time to set out. */
const SHORTEST_DRY_SPELL = 20 * MINUTE;

export interface DrySpell {
  start: number;
  end: number;
  /** It lasts beyond what is known, so `end` is the least. */
  open: boolean;
}

export interface RainAnswer {
  sentence: RainSentence;
  /** The samples that the sentence speaks of. */
  ahead: Sample[];
  drySpells: DrySpell[];
}

function drySpellsOf({ spells, now, until }: Outlook): DrySpell[] {
  return spells
    .filter(({ kind }) => kind === 'dry')
    .map(({ start, end }) => ({ start: Math.max(start, now), end: end ?? until, open: !end }))
    .filter(({ start, end }) => end - start >= SHORTEST_DRY_SPELL);
}

/** Null when the series knows too little. */
export function answerOf(
  series: RainSeries | null | undefined,
  context: SentenceContext,
  now: number,
): RainAnswer | null {
  const outlook = series && outlookOf(series, now);
  if (!outlook) return null;
  const sentence = sentenceOf(outlook, context);
  const { spells, until } = outlook;
  const ahead = series.samples.filter(({ time }) => time >= spells[0].start && time <= until);
  // The words can name a drizzle that is too fine for the samples.
  const isUnseen = sentence.falls !== null && spells.length === 1;
  return { sentence, ahead, drySpells: isUnseen ? [] : drySpellsOf(outlook) };
}

/** From fresh radar where that knows enough, else from the place's own forecast. */
export function placeAnswer(
  radar: RainSeries | null,
  context: SentenceContext,
  now: number,
): RainAnswer | null {
  const samples = context.snapshot ? forecastSamples(context.snapshot) : [];
  return (
    answerOf(radar, context, now) ??
    answerOf({ basis: 'model', samples, scanTime: now }, context, now)
  );
}

export function hasRain({ ahead }: RainAnswer): boolean {
  return ahead.some(({ mmPerHour }) => (mmPerHour ?? 0) >= TRACE_MM_PER_HOUR);
}
