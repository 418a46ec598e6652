/** The answer to "can I go now, and if not, when?" for one spot. Words, graph and speech read it. */

import type { RainSeries } from '../radar/rain/series';

import type { Window } from './arrival';
import { lengthOf, type MaybeFact, USEFUL_SPELL } from './facts';
import {
  dueInMinutes,
  minutesOf,
  minutesTo,
  type Phrases,
  phrasesFor,
  windowInMinutes,
  type Wording,
} from './phrases';
import { spellsInWords, wordsOf } from './sentence';
import { type Situation, situationOf } from './situation';
import { isFalling, type Spells } from './spells';
import type { Falls, Step } from './steps';

/** A dry spell that the words name, to be marked on the graph. */
export interface Bracket {
  start: number;
  end: number;
  /** It lasts beyond what is known. */
  open: boolean;
  /** `Dry 25 min`: the figure that the words give. */
  label: string;
}

export interface Outlook {
  basis: RainSeries['basis'];
  situation: Situation;
  headline: string;
  detail: string | null;
  /** Headline and detail without abbreviations, then the spells in turn. */
  spoken: string;
  /** The steps that the words speak of, from the one that they call now. */
  ahead: Step[];
  brackets: Bracket[];
  /** The first thing to fall. Null when nothing does. */
  falls: Falls | null;
  /** The firm window that the words give for the first rain, in minutes from now. */
  arrival: Window | null;
  /** How long the words promise nothing heavier than drizzle. 0 is no promise. */
  dryMinutes: number;
}

function bracketsOf({ lead, facts }: Situation, say: Phrases): Bracket[] {
  const { now } = say;
  return [lead, ...facts]
    .flatMap((told) =>
      'spell' in told && lengthOf(told.spell, now) >= USEFUL_SPELL ? told.spell : [],
    )
    .map((spell) => {
      const { start, end, open } = spell;
      const minutes = minutesOf(spell, now);
      const length = minutes >= 120 ? '2\u00A0h' : `${minutes}\u00A0min${open ? '+' : ''}`;
      const isOnlyStartTold = open && spell !== ('spell' in lead && lead.spell);
      const label = `Dry ${isOnlyStartTold ? `from\u00A0${say.time(start)}` : length}`;
      return { start: Math.max(start, now), end, open, label };
    });
}

/** The words promise as far as they tell of dry weather or drizzle, and never past a real chance. */
function promisedUntil({ lead, facts }: Situation, { safeUntil, now }: Spells): number {
  const reaches = [lead, ...facts].map((told) => {
    if (told.kind === 'dryLater') return lead.kind === 'ending' ? told.spell.end : now;
    if ('spell' in told) return told.spell.end;
    if ('window' in told) return told.window.from;
    const isSpan =
      told.kind === 'about' || told.kind === 'ending' || told.kind === 'nothingHeavier';
    return isSpan ? told.at : now;
  });
  return Math.min(safeUntil, Math.max(...reaches));
}

function arrivalTold({ lead, facts }: Situation, { arrival, now }: Spells): Window | null {
  if (lead.kind === 'window' && lead.window === arrival) return windowInMinutes(arrival, now);
  const due = facts.find((fact) => fact.kind === 'due');
  return due ? dueInMinutes(due.window, now) : null;
}

export function outlookOf(all: Spells, wording: Wording, notes: MaybeFact[] = []): Outlook {
  const { basis, spells, now } = all;
  const situation = situationOf(all, notes);
  const [say, aloud] = [phrasesFor(wording, now, 'text'), phrasesFor(wording, now, 'spoken')];
  const [headline, ...facts] = wordsOf(situation, say);
  return {
    basis,
    situation,
    headline,
    detail: facts.join(' · ') || null,
    spoken: [...wordsOf(situation, aloud), spellsInWords(spells, aloud)].filter(Boolean).join('. '),
    ahead: spells.flatMap(({ steps }) => steps),
    brackets: bracketsOf(situation, say),
    falls: spells.find(isFalling)?.steps[0].falls ?? null,
    arrival: arrivalTold(situation, all),
    dryMinutes: minutesTo(promisedUntil(situation, all), now),
  };
}
