/** The answer to "should I leave now?", in one sentence. */

import type { Clock } from '../time';
import type { Measure } from '../units';
import type { Snapshot } from '../weather/snapshot';

import type { Outlook } from './outlook';
import { type Falls, fallsAt, isNamedFalling } from './sentence-falls';
import { type Phrases, phrasesFor } from './sentence-phrases';
import { shown, spellsInWords, type Words, wordsFor } from './sentence-words';

export interface SentenceContext {
  /** The place's forecast, which says whether it is rain, snow or freezing rain. */
  snapshot: Snapshot | null;
  /** The forecast is a neighbouring place's, and doesn't say whether anything falls here. */
  nearby?: boolean;
  clock: Clock;
  rainRate: Measure;
}

export interface RainSentence {
  headline: string;
  detail: string | null;
  /** Headline and detail for a screen reader, without abbreviations. */
  spoken: string;
  /** Every spell in turn: the graph, for a screen reader. */
  summary: string;
  /** The firm window that the words give for the first rain, in minutes from now. */
  arrival: { from: number; to: number } | null;
  /** How long the words promise dry weather; 0 for no promise. */
  dryMinutes: number;
  /** Null when the words name nothing that is likely to fall. */
  falls: Falls | null;
  basis: Outlook['basis'];
}

const capital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function factsOf({ facts }: Words): string[] {
  return shown(facts).map(capital);
}

export function sentenceOf(outlook: Outlook, context: SentenceContext): RainSentence {
  const { basis, now, spells } = outlook;
  const wet = spells.find(({ kind }) => kind === 'wet');
  const falling = wet ?? spells.find(({ kind }) => kind === 'drizzle');
  const isFine =
    basis === 'model' && !falling && !context.nearby && isNamedFalling(context.snapshot, now);
  const first = falling ?? spells.find(({ kind }) => kind === 'possible');
  const falls = fallsAt(context.snapshot, Math.max(now, first?.start ?? now));

  const wordsIn = (say: Phrases): Words =>
    isFine ? { headline: `${say.nouns.fine} likely now`, facts: [] } : wordsFor(outlook, say);
  const words = wordsIn(phrasesFor(context, falls, now, 'text'));
  const aloud = phrasesFor(context, falls, now, 'spoken');
  const spoken = wordsIn(aloud);
  return {
    headline: capital(words.headline),
    detail: factsOf(words).join(' · ') || null,
    spoken: [capital(spoken.headline), ...factsOf(spoken)].join('. '),
    summary: capital(isFine ? spoken.headline : spellsInWords(outlook, aloud).join(', then ')),
    arrival: words.arrival ?? null,
    dryMinutes: words.dryMinutes ?? 0,
    falls: falling || isFine ? falls : null,
    basis,
  };
}
