/** Cuts the next two hours at one spot into spells: stretches of one kind of wet or dry. */

import {
  intensityOf,
  type Known,
  knownFrom,
  RAIN_MM_PER_HOUR,
  type RainSeries,
  TRACE_MM_PER_HOUR,
} from '../radar/rain/series';
import { HOUR, MINUTE } from '../time';

import { arrivalWindow, type Window } from './arrival';
import { runsOf } from './runs';
import type { Fall, Step } from './steps';

export const HORIZON = 2 * HOUR;
export const QUARTER = 15 * MINUTE;

/** Dry weather is promised only while the chance of rain stays under this: less soon after the scan. */
const REAL_CHANCE = { soon: 0.04, later: 0.07 };
const SOON = 30 * MINUTE;
/** With less than this known ahead, only rain that is falling is worth telling. */
const LEAST_KNOWN = 10 * MINUTE;
/** Radar can't foresee a storm that hasn't begun, so from here the forecast's storms count. */
const STORMS_UNFORESEEN_AFTER = HOUR;
/** Times are told to five minutes, so a step this far past the horizon still lies on it. */
export const SLACK = 2.5 * MINUTE;

/**
 * Only `dry` is a promise. `possible` has a real chance of rain, but none on the map. `unseen` is
 * dry on radar against a confident forecast, and `aloft` an echo that may not reach the ground.
 */
export type SpellKind = 'dry' | 'possible' | 'unseen' | 'aloft' | 'drizzle' | 'wet';

export type KnownStep = Known<Step>;

export interface Spell {
  kind: SpellKind;
  steps: [KnownStep, ...KnownStep[]];
  start: number;
  end: number;
  /** It lasts beyond what is known, so `end` is the least. */
  open: boolean;
}

export interface StepSeries extends Pick<RainSeries, 'basis' | 'scanTime'> {
  steps: readonly Step[];
}

export interface Spells extends Pick<RainSeries, 'basis' | 'scanTime'> {
  now: number;
  /** From now on, in order and without gaps. */
  spells: [Spell, ...Spell[]];
  /** When the first rain begins, if none is falling and the chances are firm enough to say. */
  arrival: Window | null;
  /** Until when nothing heavier than drizzle is to be feared. */
  safeUntil: number;
}

export const isWet = ({ kind }: Spell): boolean => kind === 'wet';

export const isFalling = ({ kind }: Spell): boolean => kind === 'wet' || kind === 'drizzle';

/** The steps that rule out a promise of dry weather. A risk doesn't end just because it gets later. */
function mayRain(known: readonly KnownStep[], scanTime: number): boolean[] {
  let isReal = false;
  return known.map(({ time, mmPerHour, chance }) => {
    const least = isReal || time - scanTime <= SOON ? REAL_CHANCE.soon : REAL_CHANCE.later;
    isReal = (chance ?? 0) >= least;
    return isReal || mmPerHour >= RAIN_MM_PER_HOUR;
  });
}

function mayStorm({ isStormy, time }: KnownStep, { basis, scanTime }: StepSeries): boolean {
  return isStormy && (basis === 'model' || time - scanTime >= STORMS_UNFORESEEN_AFTER);
}

/** What a step would bring, where nothing lasting is drawn. */
export function riskAt({ expected, isStormy, falls }: Step): Fall {
  return expected ?? { falls: isStormy ? 'thunder' : falls, strength: null };
}

/** In a nowcast, one frame without rain is no break, and one of light rain or drizzle is a speck. */
function drawnKinds(known: readonly KnownStep[], basis: RainSeries['basis']): (SpellKind | null)[] {
  const lasting = (rate: number): boolean[] => {
    const reaches = known.map(({ mmPerHour }) => mmPerHour >= rate);
    if (basis === 'model') return reaches;
    const filled = reaches.map((is, at) => is || Boolean(reaches[at - 1] && reaches[at + 1]));
    return filled.map((is, at) => is && Boolean(at === 0 || filled[at - 1] || filled[at + 1]));
  };
  const [rain, trace] = [lasting(RAIN_MM_PER_HOUR), lasting(TRACE_MM_PER_HOUR)];
  return known.map(({ mmPerHour, falls }, at) => {
    if (rain[at] || intensityOf(mmPerHour) !== 'Light') return 'wet';
    // The least snow or ice matters as much as rain does.
    const isFrozen = falls === 'snow' || falls === 'freezingRain';
    return trace[at] ? (isFrozen ? 'wet' : 'drizzle') : null;
  });
}

/** An echo stays aloft only if all of it is weak: a downpour moistens the air for the rest. */
function radarKinds(known: readonly KnownStep[]): (SpellKind | null)[] {
  const drawn = drawnKinds(known, 'radar').map((kind, index) => ({ kind, step: known[index]! }));
  return runsOf(drawn, ({ kind }) => kind !== null).flatMap((run) => {
    const isAloft = run.every(({ step }) => step.mayEvaporate || !step.strength);
    return run.map(({ kind, step }) => {
      if (kind) return isAloft ? 'aloft' : kind;
      return step.expected ? 'unseen' : null;
    });
  });
}

/** "Now" is radar's nearest frame, or a model's quarter of an hour that is under way. */
function knownAhead({ basis, steps }: StepSeries, now: number): KnownStep[] {
  const isModel = basis === 'model';
  const last = now + HORIZON + (isModel ? -SLACK : SLACK);
  return knownFrom(steps, isModel ? now - QUARTER / 2 + 1 : now).filter(({ time }) => time < last);
}

/** Null when too little is known to say anything. An unknown step ends the last spell. */
export function spellsOf(series: StepSeries, now: number): Spells | null {
  const { basis, scanTime } = series;
  const known = knownAhead(series, now);
  const [first, last] = [known[0], known.at(-1)];
  if (!first || !last) return null;
  const until = basis === 'model' ? Math.min(last.time + QUARTER, now + HORIZON) : last.time;
  if (until - now < LEAST_KNOWN && first.mmPerHour < RAIN_MM_PER_HOUR) return null;

  const drawn = basis === 'model' ? drawnKinds(known, basis) : radarKinds(known);
  const firstWet = known[drawn.indexOf('wet')];
  const isComing = basis === 'radar' && firstWet && firstWet !== first;
  const arrival = isComing ? arrivalWindow(known, firstWet.time, scanTime) : null;

  const risks = mayRain(known, scanTime);
  const judged = known.map((step, index) => {
    const kind = drawn[index];
    // Once the rain may begin, dry weather is no longer promised.
    const isDue = arrival && index > 0 && step.time >= arrival.from && step.time < firstWet!.time;
    const isRisky = isDue || risks[index] || mayStorm(step, series);
    const isSafe = !isRisky && (!kind || kind === 'drizzle');
    return { step, isSafe, kind: kind ?? (isRisky ? 'possible' : 'dry') };
  });
  const runs = runsOf(judged, ({ kind, step }) =>
    kind === 'possible' || kind === 'unseen' ? `${kind} ${riskAt(step).falls}` : kind,
  );
  const spells = runs.map((run, index): Spell => {
    const next = runs[index + 1]?.[0];
    return {
      kind: run[0].kind,
      steps: run.map(({ step }) => step) as Spell['steps'],
      start: run[0].step.time,
      end: next?.step.time ?? until,
      open: !next,
    };
  });
  const safeUntil = judged.find(({ isSafe }) => !isSafe)?.step.time ?? until;
  return { basis, scanTime, now, spells: spells as Spells['spells'], arrival, safeUntil };
}
