/** The things that a detail line can tell, each found from the spells. */

import { HOUR, MINUTE } from '../time';

import type { Window } from './arrival';
import {
  dangerOf,
  isSameFall,
  isStronger,
  type Phase,
  phasesOf,
  stretchesOf,
  worstOf,
} from './phases';
import { isFalling, isWet, riskAt, type Spell, type Spells } from './spells';
import type { Fall } from './steps';

/** A shorter dry spell is no time to set out. */
export const USEFUL_SPELL = 20 * MINUTE;
/** Radar has little skill with heavy rain beyond this. */
export const SURE_OF_HEAVY = HOUR;
const LIKELY = 0.5;
/** A change of strength that is over sooner isn't worth a word. */
const NOTABLE = 10 * MINUTE;

interface FactData {
  now: { fall: Fall };
  dryFirst: { spell: Spell };
  dryLater: { spell: Spell };
  due: { fall: Fall; window: Window };
  begins: { fall: Fall };
  possible: { fall: Fall };
  turns: { fall: Fall };
  returns: { fall: Fall };
  heavier: { maybeHeavy: boolean };
  lighter: object;
  atTimes: object;
  peak: { mmPerHour: number };
  ends: { resumes: boolean };
  lasts: object;
  lingers: { fall: Fall };
  nothingHeavier: object;
  /** `at` is now if the risk has begun, and `until` null if it doesn't end. */
  risk: { fall: Fall; until: number | null };
  unseen: { fall: Fall };
  radarMisses: object;
  aloft: { fall: Fall };
  afterwards: { name: string };
  staysDry: object;
  nearby: object;
  offMap: object;
}

export type FactKind = keyof FactData;

/** `at` is when it happens, by which the facts are put in order. */
export type Fact<Kind extends FactKind = FactKind> = {
  [Each in Kind]: { kind: Each; at: number } & FactData[Each];
}[Kind];

export type MaybeFact = Fact | false | null | undefined;

export const lengthOf = ({ start, end }: Spell, now: number): number => end - Math.max(start, now);

/** A model gives no chances, and is taken at its word. */
export const isLikely = ({ steps }: Spell): boolean =>
  steps.some(({ chance }) => (chance ?? 1) >= LIKELY);

export const riskIn = ({ steps }: Spell): Fall => riskAt(steps[0]);

/** How a spell that isn't dry is announced. */
export function announce(spell: Spell, { spells, arrival, now }: Spells): Fact {
  const { kind } = spell;
  const at = Math.max(spell.start, now);
  if (kind === 'unseen' || kind === 'aloft') return { kind, at, fall: riskIn(spell) };
  if (!isFalling(spell)) {
    const last = spells.filter((each) => each.kind !== 'dry').at(-1) ?? spell;
    return { kind: 'risk', at, fall: riskIn(spell), until: last.open ? null : last.end };
  }
  const [fall] = stretchesOf(spell);
  if (arrival && spell === spells.find(isWet)) {
    return { kind: 'due', at: arrival.from, fall, window: arrival };
  }
  return { kind: kind === 'drizzle' || isLikely(spell) ? 'begins' : 'possible', at, fall };
}

/** The first danger that isn't drawn but may come, if it is worse than what the words have named. */
export function undrawnDanger(named: Fall, all: Spells): MaybeFact {
  const spell = all.spells.find(
    (each) =>
      (each.kind === 'unseen' || each.kind === 'possible') &&
      dangerOf(riskIn(each)) > dangerOf(named),
  );
  return spell && announce(spell, all);
}

/** The worst danger after the start of what the words have named. */
export function laterDanger(named: Phase, all: Spells): MaybeFact {
  const { spells, basis, now } = all;
  const later = spells
    .filter(isWet)
    .flatMap(phasesOf)
    .filter(({ start }) => start > named.start)
    .filter((phase) => phase.start >= named.end || dangerOf(phase) > dangerOf(named));
  const fall = worstOf(later);
  if (!fall) return undrawnDanger(named, all);
  const at = fall.start;
  const isSameSpell = fall.spell === named.spell;
  if (isSameFall(fall, named)) {
    const last = later
      .filter((phase) => phase.spell === named.spell && isSameFall(phase, named))
      .at(-1);
    return last ? { kind: 'atTimes', at: last.end } : { kind: 'returns', at, fall };
  }
  const isUnsure = basis === 'radar' && fall.strength === 'Heavy' && at - now > SURE_OF_HEAVY;
  if (isSameSpell && fall.falls === named.falls && isUnsure)
    return { kind: 'heavier', at, maybeHeavy: true };
  return { kind: isUnsure ? 'possible' : isSameSpell ? 'turns' : 'begins', at, fall };
}

/** The next thing to fall in the same spell. A danger is told as one instead. */
export function typeChange({ spell, start }: Phase): MaybeFact {
  const fall = stretchesOf(spell).find((stretch) => stretch.start > start);
  const isHarmless =
    fall && phasesOf(spell).every((phase) => phase.falls !== fall.falls || !dangerOf(phase));
  return isHarmless && { kind: 'turns', at: fall.start, fall };
}

/** When the rest of a spell gets heavier than a phase, or else lighter for good. */
export function strengthChange(from: Phase): MaybeFact {
  const rest = phasesOf(from.spell).filter(({ start }) => start > from.start);
  if (!from.strength || worstOf(rest) || rest.some(({ falls }) => falls !== from.falls))
    return null;
  const stronger = rest.find(
    (phase) => isStronger(phase, from) && phase.end - phase.start >= NOTABLE,
  );
  if (stronger) return { kind: 'heavier', at: stronger.start, maybeHeavy: false };
  const lighter = rest.find((_, index) =>
    rest.slice(index).every((each) => isStronger(from, each)),
  );
  return (
    lighter && from.spell.end - lighter.start >= NOTABLE && { kind: 'lighter', at: lighter.start }
  );
}

const after = (spell: Spell, { spells }: Spells): Spell[] =>
  spells.slice(spells.indexOf(spell) + 1);

/** The first dry spell after this one that is worth setting out in, unless rain comes first. */
export function breakAfter(spell: Spell, all: Spells): Fact<'dryLater'> | false {
  const next = after(spell, all).find(
    (each) => isWet(each) || (each.kind === 'dry' && lengthOf(each, all.now) >= USEFUL_SPELL),
  );
  return next?.kind === 'dry' && { kind: 'dryLater', at: next.start, spell: next };
}

/** When one can go out after a wet spell. `isEndTold` if the headline has said when it ends. */
export function wayOut(spell: Spell, all: Spells, isEndTold = false): MaybeFact {
  const at = spell.end;
  const rest = after(spell, all);
  const [following] = rest;
  if (!following) {
    const least = spell.start > all.now ? HOUR : USEFUL_SPELL;
    return lengthOf(spell, all.now) >= least && { kind: 'lasts', at };
  }
  const dry = breakAfter(spell, all);
  if (dry) return dry;
  const more = rest.find(isWet);
  if (more && isEndTold) {
    const [fall] = stretchesOf(more);
    const isSame = fall.falls === spell.steps.at(-1)!.falls;
    return {
      kind: isSame ? 'returns' : 'begins',
      at: more.start,
      fall: { ...fall, strength: null },
    };
  }
  if (!more && isFalling(following)) return { kind: 'turns', at, fall: phasesOf(following)[0] };
  if (!isEndTold) return { kind: 'ends', at, resumes: more !== undefined };
  const risk = rest.find(({ kind }) => kind !== 'dry');
  return risk && { kind: 'lingers', at, fall: riskIn(risk) };
}
