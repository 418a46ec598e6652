/** Reduces the spells to what is worth saying: what falls now, the next change and the worst ahead. */

import { intensityOf } from '../radar/rain/series';
import { MINUTE } from '../time';

import { type Window, windowAround } from './arrival';
import {
  announce,
  breakAfter,
  type Fact,
  isLikely,
  laterDanger,
  lengthOf,
  type MaybeFact,
  riskIn,
  strengthChange,
  SURE_OF_HEAVY,
  typeChange,
  undrawnDanger,
  USEFUL_SPELL,
  wayOut,
} from './facts';
import { dangerOf, type Phase, phasesOf, stretchesOf, worstOf } from './phases';
import { HORIZON, isFalling, isWet, SLACK, type Spell, type Spells } from './spells';
import type { Fall } from './steps';

/** Rain that is due within this time makes the headline. Later, the dry time before it does. */
export const SOON = 47.5 * MINUTE;
const MOST_FACTS = 2;

interface LeadData {
  dry: { spell: Spell };
  dryAtLeast: { spell: Spell };
  dryForNow: object;
  aloft: object;
  unseen: { fall: Fall };
  window: { fall: Fall; window: Window };
  about: { fall: Fall; at: number };
  ending: { fall: Fall; at: number };
  falling: { fall: Fall };
}

export type LeadKind = keyof LeadData;

/** What the headline tells. */
export type Lead<Kind extends LeadKind = LeadKind> = {
  [Each in Kind]: { kind: Each } & LeadData[Each];
}[Kind];

export interface Situation {
  lead: Lead;
  /** At most two, in time order. */
  facts: Fact[];
}

/** The lead, then every fact that could go with it, the most useful first. */
type Draft = [Lead, ...MaybeFact[]];

/** The dry time before the rain, unless the rain's own time says the same. */
function dryFirst({ spells: [spell], now }: Spells, rainFrom: number): MaybeFact {
  const isNews = spell.end < rainFrom && lengthOf(spell, now) >= USEFUL_SPELL;
  return spell.kind === 'dry' && isNews && { kind: 'dryFirst', at: now, spell };
}

function fallingNow({ spells: [spell], now }: Spells): MaybeFact {
  return isFalling(spell) && { kind: 'now', at: now, fall: phasesOf(spell)[0] };
}

function peakOf({ start, falls, spell }: Phase): MaybeFact {
  const mmPerHour = Math.max(
    ...spell.steps.map((step) => (step.falls === falls ? step.mmPerHour : 0)),
  );
  const isDownpour =
    (falls === 'rain' || falls === 'thunder') && intensityOf(mmPerHour) === 'Heavy';
  return isDownpour && { kind: 'peak', at: start, mmPerHour };
}

const coming = (fall: Phase, window: Window | null): Lead =>
  window ? { kind: 'window', fall, window } : { kind: 'about', fall, at: fall.start };

function dangerAhead(worst: Phase, firstWet: Spell, all: Spells): Draft {
  const { spells, arrival, basis, scanTime } = all;
  const isFirstRain =
    firstWet !== spells[0] &&
    worst.spell === firstWet &&
    worst.start <= (arrival?.to ?? firstWet.start);
  const around = basis === 'radar' ? windowAround(worst.start, scanTime) : null;
  const window = isFirstRain ? arrival : around;
  const first = phasesOf(firstWet)[0];
  const announced = firstWet !== spells[0] && !isFirstRain && announce(firstWet, all);
  const earlier = announced && 'fall' in announced && { ...announced, fall: first };
  const [exit, peak] = [wayOut(worst.spell, all), peakOf(worst)];
  const before = earlier || fallingNow(all) || dryFirst(all, window?.from ?? worst.start);
  // With a dry spell in sight, when it comes matters more than how hard it rains until then.
  const hasBreak = exit && exit.kind === 'dryLater';
  return [coming(worst, window), before, hasBreak && exit, peak, !hasBreak && exit];
}

function underWay(all: Spells): Draft {
  const [spell] = all.spells;
  const [phase] = phasesOf(spell);
  const isDanger = dangerOf(phase) > 0;
  const told = isDanger ? phase : stretchesOf(spell)[0];
  const danger = laterDanger(phase, all);
  // A downpour that comes and goes has no one length.
  const hasEnd = !told.open && !(danger && danger.kind === 'atTimes');
  const exit = wayOut(spell, all, hasEnd && told.end === spell.end);
  const isExitTold =
    danger && exit && 'fall' in exit && exit.at > spell.end && danger.at >= exit.at;
  return [
    hasEnd ? { kind: 'ending', fall: told, at: told.end } : { kind: 'falling', fall: phase },
    danger,
    typeChange(phase),
    !isExitTold && exit,
    strengthChange(phase),
    isDanger && peakOf(phase),
  ];
}

function rainSoon(spell: Spell, all: Spells): Draft {
  const [fall] = stretchesOf(spell);
  return [
    coming(fall, all.arrival),
    laterDanger(fall, all),
    typeChange(fall),
    wayOut(spell, all),
    fallingNow(all),
  ];
}

/** The headline when no rain is falling or due soon. */
function quietLead({ spells, now }: Spells): Lead {
  const [spell] = spells;
  const length = lengthOf(spell, now);
  if (spell.kind === 'drizzle') {
    const [fall] = phasesOf(spell);
    return spell.open ? { kind: 'falling', fall } : { kind: 'ending', fall, at: spell.end };
  }
  if (spell.kind === 'dry' && spell.open) {
    return { kind: length > HORIZON - SLACK ? 'dry' : 'dryAtLeast', spell };
  }
  if (spell.kind === 'dry' && length >= USEFUL_SPELL) return { kind: 'dry', spell };
  const near = spells.filter(({ start }) => start - now < USEFUL_SPELL);
  const unseen = near.find(({ kind }) => kind === 'unseen');
  if (unseen) return { kind: 'unseen', fall: riskIn(unseen) };
  return { kind: near.some(({ kind }) => kind === 'aloft') ? 'aloft' : 'dryForNow' };
}

/** Where radar and forecast are at odds, the words say so. */
function caveat(lead: Lead, all: Spells): MaybeFact {
  if (lead.kind === 'unseen') return { kind: 'radarMisses', at: all.now };
  const spell =
    all.spells.find(({ kind }) => kind === 'unseen') ??
    all.spells.find(({ kind }) => kind === 'aloft');
  return spell && announce(spell, all);
}

function rainLater(spell: Spell, all: Spells): Draft {
  const { spells, arrival } = all;
  const lead = quietLead(all);
  const [fall] = stretchesOf(spell);
  // Drops and risks just ahead of the rain are part of its arrival.
  const from = (arrival?.from ?? spell.start) - USEFUL_SPELL;
  const early = spells.find(
    ({ kind, start }) => (kind === 'possible' || kind === 'drizzle') && start < from,
  );
  const before = early && announce(early, all);
  return [
    lead,
    announce(spell, all),
    laterDanger(fall, all),
    caveat(lead, all),
    isFalling(spells[0])
      ? breakAfter(spells[0], all)
      : before?.kind === 'risk'
        ? { ...before, until: null }
        : before,
    typeChange(fall),
    isLikely(spell) && wayOut(spell, all),
  ];
}

/** Drizzle stops nobody, so the promise goes on through it while rain is unlikely. */
function noRain(all: Spells): Draft {
  const { spells, now, safeUntil } = all;
  const lead = quietLead(all);
  const first = spells.find(({ kind }) => kind !== 'dry');
  if (!first) return [lead];
  const worse = undrawnDanger(riskIn(first), all);
  const atOdds = caveat(lead, all);
  if (atOdds) return [lead, atOdds, worse, lead.kind !== 'dry' && breakAfter(first, all)];
  const holds = safeUntil - Math.max(now, first.start) >= USEFUL_SPELL;
  const promise: MaybeFact = holds && { kind: 'nothingHeavier', at: safeUntil };
  if (first !== spells[0] || !isFalling(first)) return [lead, announce(first, all), worse, promise];
  const dry = breakAfter(first, all);
  const risky = spells.find(({ end }) => end > safeUntil);
  const risk = risky && announce({ ...risky, kind: 'possible', start: safeUntil }, all);
  return [lead, dry && dry.at === first.end ? dry : promise || dry || risk, worse];
}

function draft(all: Spells): Draft {
  const { spells, now, arrival } = all;
  const [current] = spells;
  const firstWet = spells.find(isWet);
  if (!firstWet) return noRain(all);

  const near = spells
    .filter(isWet)
    .flatMap(phasesOf)
    .filter(({ start }) => start - now <= SURE_OF_HEAVY);
  const worst = worstOf(near, firstWet === current ? dangerOf(near[0]!) : 0);
  if (worst) return dangerAhead(worst, firstWet, all);
  if (firstWet === current) return underWay(all);
  const isSoon = arrival
    ? arrival.to - now < SOON
    : isLikely(firstWet) && firstWet.start - now < SOON && !dryFirst(all, firstWet.start);
  const isUnseenFirst = spells.some(
    ({ kind, start }) => kind === 'unseen' && start < firstWet.start,
  );
  return isSoon && !isUnseenFirst ? rainSoon(firstWet, all) : rainLater(firstWet, all);
}

/** `notes` are from outside the spells: what comes after them, or how the map differs. */
export function situationOf(all: Spells, notes: MaybeFact[] = []): Situation {
  const [lead, foremost, ...rest] = draft(all).filter(Boolean) as [Lead, ...Fact[]];
  const facts = [foremost, ...notes, ...rest]
    .flatMap((fact) => fact || [])
    .filter(
      (fact, index, found) =>
        index === found.findIndex(({ kind, at }) => kind === fact.kind && at === fact.at),
    )
    .slice(0, MOST_FACTS);
  return { lead, facts: facts.sort((a, b) => a.at - b.at) };
}
