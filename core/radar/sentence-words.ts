/** What is said of an outlook: the worst that is likely first, then when to go. */

import { type Window, windowAround } from '../outlook/arrival';
import { HOUR, MINUTE } from '../time';

import type { Outlook, Spell } from './outlook';
import { intensityOf } from './rain';
import type { Phrases } from './sentence-phrases';

/** A shorter break in the rain is an easing, and a shorter dry spell no time to go. */
const USEFUL_BREAK = 20 * MINUTE;
const FEW_DROPS = 7.5 * MINUTE;
const LIKELY = 0.5;
const MOST_FACTS = 2;

export interface Words {
  headline: string;
  /** The most useful first. */
  facts: (string | false | null | undefined)[];
  arrival?: Window;
  dryMinutes?: number;
}

/** The facts that a detail line has room for. */
export function shown(facts: Words['facts']): string[] {
  return facts.flatMap((fact) => fact || []).slice(0, MOST_FACTS);
}

function wetSpells({ spells }: Outlook): Spell[] {
  return spells.filter(({ kind }) => kind === 'wet');
}

/** When the dry weather ahead ends, if a few drops are all that comes first. Null without any. */
function dryUntil({ spells, now, until }: Outlook): number | null {
  const [present, following] = spells;
  const isFewDrops = present.kind === 'drizzle' && (present.end ?? until) - now <= FEW_DROPS;
  const dry = isFewDrops ? following : present;
  return dry?.kind === 'dry' ? (dry.end ?? until) : null;
}

function again(next: Spell | undefined, say: Phrases): string | undefined {
  if (!next) return undefined;
  return `more ${next.heavy ? `${say.named(next.peak)} ` : ''}${say.about(next.start)}`;
}

function ending({ end }: Spell, { until, now }: Outlook, say: Phrases): string | false {
  return end === null ? until > now && `lasting ${say.atLeast(until)}` : `ending ${say.about(end)}`;
}

/** The headline for heavy rain that is still to come, and the fact of its peak. */
function heavyAhead(start: number, peak: number, outlook: Outlook, say: Phrases): [string, string] {
  const { basis, scanTime } = outlook;
  const [heavy, upTo] = [say.named(peak), say.upTo(peak)];
  if (basis === 'model') return [`${heavy} ${say.about(start)}`, upTo];
  if (start - scanTime > HOUR) return [`${heavy} possible later`, `${upTo} ${say.about(start)}`];
  return [`${heavy} ${say.during(windowAround(start, scanTime))}`, upTo];
}

function underWay(outlook: Outlook, say: Phrases): Words {
  const { spells, rateNow, basis } = outlook;
  const [spell] = spells;
  const next = wetSpells(outlook)[1];
  const { heavy, end } = spell;
  const present = say.named(rateNow);
  const hedge = basis === 'model' ? 'likely ' : '';

  if (heavy?.start === spell.start) {
    const easing = heavy.end !== null && heavy.end !== end && `easing ${say.about(heavy.end)}`;
    const ends = ending(spell, outlook, say);
    return {
      headline: `${present} ${hedge}now`,
      facts: [easing || ends, again(next, say), easing && ends, say.upTo(spell.peak)],
    };
  }
  const turnsHeavy = heavy ?? next?.heavy;
  const isEasing = next !== undefined && next.start - (end ?? next.start) < USEFUL_BREAK;
  if (turnsHeavy) {
    const { start } = turnsHeavy;
    const { peak } = heavy || !next ? spell : next;
    const [headline, upTo] = heavyAhead(start, peak, outlook, say);
    const first = isEasing ? 'easing, then heavier' : `${present} ${say.until(end ?? start)}`;
    return {
      headline,
      facts: heavy ? [upTo, again(next, say), `${present} now`] : [first, upTo],
    };
  }
  if (isEasing) {
    return {
      headline: `easing, then ${next.peak > spell.peak ? 'heavier' : `more ${say.nouns.plain}`}`,
      facts: [`${present} ${say.until(end ?? next.start)}`, again(next, say)],
    };
  }
  const grows = intensityOf(spell.peak) !== intensityOf(rateNow) && 'turning heavier';
  if (end === null || basis === 'model') {
    const facts = [ending(spell, outlook, say), again(next, say), grows];
    return { headline: `${present} ${hedge}now`, facts };
  }
  return {
    headline: `${present} ${say.until(end)}`,
    facts: [grows, again(next, say) ?? after(spells[1], say)],
  };
}

function after(following: Spell | undefined, say: Phrases): string {
  if (following?.kind === 'drizzle') return `then ${say.nouns.fine}`;
  return following?.kind === 'dry' ? 'then dry' : 'then mostly dry';
}

function lasting({ start, end }: Spell, say: Phrases): string | false {
  return end !== null && `for about ${say.minutes(end - start)}`;
}

function onItsWay(spell: Spell, outlook: Outlook, say: Phrases): Words {
  const { spells, arrival: window, now } = outlook;
  const next = wetSpells(outlook)[1];
  const second = again(next, say);
  const dryEnd = dryUntil(outlook) ?? now;
  const dry = dryEnd - now >= USEFUL_BREAK / 2 && `dry ${say.until(dryEnd)}`;
  const drizzle = spells[0].kind === 'drizzle' && `${say.nouns.fine} now`;
  const odds = (spell.chance ?? 1) >= LIKELY ? 'likely' : 'possible';
  const when = window ? say.during(window) : `${odds} ${say.about(spell.start)}`;

  /** Dry weather is promised where the words name it, or a window that opens after it. */
  function saying(headline: string, ...facts: Words['facts']): Words {
    const isPromised = dry && (window || [headline, ...shown(facts)].includes(dry));
    return {
      headline,
      facts,
      arrival: window ? say.minutesOf(window) : undefined,
      dryMinutes: isPromised ? say.minutesTo(dryEnd) : 0,
    };
  }

  const worst = spell.heavy ? spell : next;
  if (worst?.heavy) {
    const { start } = worst.heavy;
    if (start - spell.start <= USEFUL_BREAK / 2) {
      const headline = `${say.named(worst.peak)} ${window ? when : say.about(start)}`;
      return saying(headline, say.upTo(worst.peak), second, dry, drizzle);
    }
    const [headline, upTo] = heavyAhead(start, worst.peak, outlook, say);
    return saying(headline, `first ${say.nouns.plain} ${when}`, worst === spell && second, upTo);
  }
  if (dry && dryEnd - now >= USEFUL_BREAK && !(window && say.isSoon(window.to))) {
    return saying(dry, `${say.named(spell.peak)} ${when}`, second, drizzle);
  }
  const strength = [intensityOf(spell.peak), lasting(spell, say)].filter(Boolean).join(', ');
  if (window) return saying(`${say.nouns.plain} ${when}`, strength, second, drizzle);
  return saying(
    `${say.nouns.plain} ${odds}`,
    `${say.named(spell.peak)} ${say.about(spell.start)}`,
    second,
    dry,
    drizzle,
  );
}

/** Drizzle doesn't stop anybody, so the promise goes on through it while rain is unlikely. */
function onlyDrizzle(drizzle: Spell, outlook: Outlook, say: Phrases): Words {
  const { noRainUntil, now } = outlook;
  const { fine, shower } = say.nouns;
  const dryEnd = dryUntil(outlook);
  const holds = noRainUntil !== null && noRainUntil - Math.max(now, drizzle.start) >= USEFUL_BREAK;
  const promise = holds && `nothing heavier ${say.until(noRainUntil)}`;
  const promised = holds ? noRainUntil : dryEnd;
  const dryMinutes = promised === null ? 0 : say.minutesTo(promised);
  const later = `${fine} ${say.about(drizzle.start)}`;
  if (drizzle === outlook.spells[0]) {
    const stops = drizzle.end !== null && `ending ${say.about(drizzle.end)}`;
    const risk = noRainUntil !== outlook.until && `${shower} is possible`;
    return {
      headline: `${fine} now`,
      facts: [stops, promise || risk],
      dryMinutes: holds ? dryMinutes : 0,
    };
  }
  if (dryEnd === null)
    return { headline: later, facts: [promise || `${shower} is possible`], dryMinutes };
  return { headline: `dry ${say.until(dryEnd)}`, facts: [later, promise], dryMinutes };
}

function noRain(outlook: Outlook, say: Phrases): Words {
  const { spells, now } = outlook;
  const { fine, shower } = say.nouns;
  const dryEnd = dryUntil(outlook);
  const isFewDrops = spells[0].kind === 'drizzle' && (dryEnd ?? now) - now >= USEFUL_BREAK;
  const drizzle = spells.slice(isFewDrops ? 1 : 0).find(({ kind }) => kind === 'drizzle');
  if (drizzle) return onlyDrizzle(drizzle, outlook, say);
  const risks = spells.filter(({ kind }) => kind === 'possible');
  const riskEnd = risks.at(-1)?.end ?? null;
  if (riskEnd !== null && (dryEnd ?? now) - now < USEFUL_BREAK) {
    return {
      headline: 'mostly dry',
      facts: [`${shower} is possible ${say.until(riskEnd)}`, 'then dry'],
    };
  }
  if (dryEnd === null) {
    return { headline: 'mostly dry', facts: [`${shower} is possible at any time`] };
  }

  const drops = isFewDrops && `${fine} now`;
  const dryMinutes = say.minutesTo(dryEnd);
  if (risks.length > 0) {
    const facts = [drops, `${shower} is possible ${say.from(dryEnd)}`];
    return { headline: 'mostly dry', facts, dryMinutes };
  }
  return { headline: `dry ${say.atLeast(dryEnd)}`, facts: [drops], dryMinutes };
}

export function wordsFor(outlook: Outlook, say: Phrases): Words {
  const [spell] = wetSpells(outlook);
  const [present] = outlook.spells;
  if (spell === present) return underWay(outlook, say);
  const words = spell ? onItsWay(spell, outlook, say) : noRain(outlook, say);
  // While the last drops fall, it isn't dry yet.
  const isDryOnlySoon = present.kind === 'drizzle' && words.headline.startsWith('dry ');
  return isDryOnlySoon ? { ...words, headline: `soon ${words.headline}` } : words;
}

/** Every spell in turn, for a screen reader in place of the graph. */
export function spellsInWords({ spells, until }: Outlook, say: Phrases): string[] {
  return spells.map(({ kind, peak, end }) => {
    const what = {
      dry: 'dry',
      possible: `${say.nouns.shower} is possible`,
      drizzle: say.nouns.fine,
      wet: `${say.named(peak)}, ${say.upTo(peak)},`,
    }[kind];
    return `${what} until ${end === null ? `at least ${say.time(until)}` : say.time(end)}`;
  });
}
