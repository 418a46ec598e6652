/** What is said of an outlook: the worst that is likely first, then when to go. */

import { MINUTE } from '../time';

import type { Outlook, Spell } from './outlook';
import { type Window, windowAround } from './outlook-arrival';
import { intensityOf } from './rain';
import type { Phrases } from './sentence-phrases';

/** A shorter break in the rain is an easing, and a shorter dry spell no time to go. */
const USEFUL_BREAK = 20 * MINUTE;
const FEW_DROPS = 7.5 * MINUTE;
const LIKELY = 0.5;

export interface Words {
  headline: string;
  /** The most useful first. Only two are shown. */
  facts: (string | false | null | undefined)[];
  arrival?: Window;
  dryMinutes?: number;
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
  return `${next.heavy ? say.named(next.peak) : 'more'} ${say.about(next.start)}`;
}

function ending({ end }: Spell, { until, now }: Outlook, say: Phrases): string | false {
  return end === null ? until > now && `lasting ${say.atLeast(until)}` : `ending ${say.about(end)}`;
}

function underWay(outlook: Outlook, say: Phrases): Words {
  const { spells, rateNow, scanTime, basis } = outlook;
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
  if (heavy) {
    const when =
      basis === 'model' ? say.about(heavy.start) : say.during(windowAround(heavy.start, scanTime));
    return {
      headline: `${say.named(spell.peak)} ${when}`,
      facts: [say.upTo(spell.peak), again(next, say), `${present} now`],
    };
  }
  if (next && end !== null && next.start - end < USEFUL_BREAK) {
    const isHeavier = next.peak > spell.peak;
    return {
      headline: `easing, then ${isHeavier ? 'heavier' : `more ${say.nouns.plain}`}`,
      facts: next.heavy
        ? [again(next, say), say.upTo(next.peak)]
        : [`${present} ${say.until(end)}`, again(next, say)],
    };
  }
  if (next?.heavy) {
    return {
      headline: `${say.named(next.peak)} ${say.about(next.heavy.start)}`,
      facts: [`${present} ${say.until(end ?? next.start)}`, say.upTo(next.peak)],
    };
  }
  const grows = intensityOf(spell.peak) !== intensityOf(rateNow) && 'turning heavier';
  if (end === null || basis === 'model') {
    const facts = [ending(spell, outlook, say), again(next, say), grows];
    return { headline: `${present} ${hedge}now`, facts };
  }
  const isEasing = spells[1]?.kind === 'drizzle';
  return {
    headline: `${present} ${say.until(end)}`,
    facts: [again(next, say), grows, isEasing ? `then ${say.nouns.fine}` : !next && after(spells)],
  };
}

function after([, following]: Outlook['spells']): string {
  return following?.kind === 'dry' ? 'then dry' : 'then mostly dry';
}

function lasting({ start, end }: Spell, say: Phrases): string | false {
  return end !== null && `for about ${say.minutes(end - start)}`;
}

function onItsWay(spell: Spell, outlook: Outlook, say: Phrases): Words {
  const { spells, arrival: window, scanTime, now } = outlook;
  const [present] = spells;
  const next = wetSpells(outlook)[1];
  const arrival = window ? say.minutesOf(window) : undefined;
  const dryEnd = dryUntil(outlook);
  const dry = dryEnd !== null && dryEnd - now >= USEFUL_BREAK / 2 && `dry ${say.until(dryEnd)}`;
  const drizzle = present.kind === 'drizzle' && `${say.nouns.fine} now`;
  const odds = (spell.chance ?? 1) >= LIKELY ? 'likely' : 'possible';
  const when = window ? say.during(window) : `${odds} ${say.about(spell.start)}`;
  // A window promises that it stays dry until it opens.
  const dryMinutes = dry ? say.minutesTo(dryEnd) : 0;
  const said = { arrival, dryMinutes };

  const worst = spell.heavy ? spell : next;
  if (worst?.heavy) {
    const heavy = say.named(worst.peak);
    if (worst === spell && worst.heavy.start - spell.start <= USEFUL_BREAK / 2) {
      const headline = `${heavy} ${window ? when : say.about(spell.start)}`;
      const second = again(next, say);
      const facts = [say.upTo(worst.peak), second, dry, drizzle];
      return { headline, facts, arrival, dryMinutes: second && !window ? 0 : dryMinutes };
    }
    const heavyWhen = window
      ? say.during(windowAround(worst.heavy.start, scanTime))
      : say.about(worst.heavy.start);
    const second = worst === spell && again(next, say);
    return {
      headline: `${heavy} ${heavyWhen}`,
      facts: [`first ${say.nouns.plain} ${when}`, second || say.upTo(worst.peak)],
      arrival,
      dryMinutes: window ? dryMinutes : 0,
    };
  }
  const isNear = window ? say.isSoon(window.to) : say.isSoon(spell.start);
  if (dry && (!isNear || !window) && dryEnd - now >= USEFUL_BREAK) {
    return {
      headline: dry,
      facts: [`${say.named(spell.peak)} ${when}`, again(next, say), drizzle],
      ...said,
    };
  }
  const span = lasting(spell, say);
  const strength = intensityOf(spell.peak) + (span ? `, ${span}` : '');
  const headline = `${say.nouns.plain} ${when}`;
  const facts = [strength, again(next, say), drizzle];
  return { headline, facts, arrival, dryMinutes: window ? dryMinutes : 0 };
}

function noRain(outlook: Outlook, say: Phrases): Words {
  const { spells, now } = outlook;
  const [present] = spells;
  const { fine, shower } = say.nouns;
  const dryEnd = dryUntil(outlook);
  const drizzleNow = present.kind === 'drizzle' && `${fine} now`;
  if (drizzleNow && (dryEnd ?? now) - now < USEFUL_BREAK) {
    return { headline: drizzleNow, facts: [ending(present, outlook, say)] };
  }
  const drizzle = spells.slice(1).find(({ kind }) => kind === 'drizzle');
  const drizzleLater = drizzle && `${fine} ${say.about(drizzle.start)}`;
  if (dryEnd === null) {
    return { headline: 'mostly dry', facts: [`${shower} is possible at any time`, drizzleLater] };
  }
  const dryMinutes = say.minutesTo(dryEnd);
  if (drizzleLater) {
    return { headline: `dry ${say.until(dryEnd)}`, facts: [drizzleNow, drizzleLater], dryMinutes };
  }
  if (spells.some(({ kind }) => kind === 'possible')) {
    const facts = [drizzleNow, `${shower} is possible ${say.from(dryEnd)}`];
    return { headline: 'mostly dry', facts, dryMinutes };
  }
  return { headline: `dry ${say.atLeast(dryEnd)}`, facts: [drizzleNow], dryMinutes };
}

export function wordsFor(outlook: Outlook, say: Phrases): Words {
  const [spell] = wetSpells(outlook);
  if (!spell) return noRain(outlook, say);
  return spell === outlook.spells[0] ? underWay(outlook, say) : onItsWay(spell, outlook, say);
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
