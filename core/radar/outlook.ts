/** The next two hours at one spot, as spells. Words, graph, speech and scores all come from it. */

import { arrivalWindow, type Window } from '../outlook/arrival';
import { HOUR, MINUTE } from '../time';
import { HEAVY_RAIN_MM_PER_HOUR } from '../weather/thresholds';

import {
  intensityOf,
  knownFrom,
  type Known,
  type Sample,
  RAIN_MM_PER_HOUR,
  type RainSeries,
  TRACE_MM_PER_HOUR,
} from './rain';

type KnownSample = Known<Sample>;

const HORIZON = 2 * HOUR;
/** With less than this known ahead, only rain that is falling is worth telling. */
const LEAST_KNOWN = 10 * MINUTE;
/** A model's sample stands at the start of its quarter, which began up to 15 minutes ago. */
const HALF_QUARTER = 7.4 * MINUTE;
/** Dry weather is promised only while the chance of rain stays under this. */
const REAL_CHANCE = 0.08;

/** `possible` has a real chance of rain, but none on the map. Only `dry` is a promise. */
export type SpellKind = 'dry' | 'possible' | 'drizzle' | 'wet';

export interface Spell {
  kind: SpellKind;
  start: number;
  /** Null when it lasts beyond what is known. */
  end: number | null;
  /** Its highest rate, in mm/h. */
  peak: number;
  /** Its highest chance of rain. A model gives none. */
  chance: number | null;
  /** When it first is heavy, and when it next is not. */
  heavy: { start: number; end: number | null } | null;
}

export interface Outlook {
  basis: RainSeries['basis'];
  scanTime: number;
  now: number;
  /** The last time that is known. */
  until: number;
  /** In mm/h, and 0 when the words call it dry. */
  rateNow: number;
  /** Until when nothing heavier than drizzle is expected. Null if that isn't so now. */
  noRainUntil: number | null;
  /** From now on, in order and without gaps. */
  spells: [Spell, ...Spell[]];
  /** When the first rain begins, if none is falling and the chances are firm enough to say. */
  arrival: Window | null;
}

function mayRain({ mmPerHour, chance }: KnownSample): boolean {
  return mmPerHour >= RAIN_MM_PER_HOUR || (chance ?? 0) >= REAL_CHANCE;
}

/** In a nowcast, one frame of light rain or of drizzle is a speck, and one frame without is no break. */
function kindsOf(known: readonly KnownSample[], basis: RainSeries['basis']): SpellKind[] {
  const reaches = (index: number, rate: number): boolean => (known[index]?.mmPerHour ?? 0) >= rate;
  const lasts = (index: number, rate: number): boolean =>
    basis === 'model'
      ? reaches(index, rate)
      : [-1, 0, 1].filter((step) => reaches(index + step, rate)).length > 1;

  return known.map(({ mmPerHour }, index) => {
    const isCertain = index === 0 || intensityOf(mmPerHour) !== 'Light';
    if (mmPerHour >= RAIN_MM_PER_HOUR && isCertain) return 'wet';
    if (lasts(index, RAIN_MM_PER_HOUR)) return 'wet';
    if (index === 0 ? reaches(0, TRACE_MM_PER_HOUR) : lasts(index, TRACE_MM_PER_HOUR))
      return 'drizzle';
    return mayRain(known[index]!) ? 'possible' : 'dry';
  });
}

function spellOf(kind: SpellKind, samples: KnownSample[], end: number | null): Spell {
  const isHeavy = ({ mmPerHour }: KnownSample): boolean => mmPerHour >= HEAVY_RAIN_MM_PER_HOUR;
  const heavy = samples.find(isHeavy);
  const eased = heavy && samples.find((sample) => sample.time > heavy.time && !isHeavy(sample));
  const chances = samples.flatMap(({ chance }) => chance ?? []);
  return {
    kind,
    start: samples[0]!.time,
    end,
    peak: Math.max(...samples.map(({ mmPerHour }) => mmPerHour)),
    chance: chances.length > 0 ? Math.max(...chances) : null,
    heavy: heavy ? { start: heavy.time, end: eased?.time ?? end } : null,
  };
}

function spellsOf(known: KnownSample[], kinds: SpellKind[]): Spell[] {
  const firsts = kinds.flatMap((kind, index) => (kind === kinds[index - 1] ? [] : index));
  return firsts.map((first, order) => {
    const next = firsts[order + 1] ?? known.length;
    return spellOf(kinds[first]!, known.slice(first, next), known[next]?.time ?? null);
  });
}

/** Null when too little is known to say anything. */
export function outlookOf({ basis, samples, scanTime }: RainSeries, now: number): Outlook | null {
  const known = knownFrom(samples, basis === 'model' ? now - HALF_QUARTER : now).filter(
    ({ time }) => time <= now + HORIZON,
  );
  const [present, last] = [known[0], known.at(-1)];
  if (!present || !last) return null;
  if (last.time - now < LEAST_KNOWN && present.mmPerHour < RAIN_MM_PER_HOUR) return null;

  const kinds = kindsOf(known, basis);
  const firstWet = known[kinds.indexOf('wet')];
  const arrival =
    basis === 'radar' && firstWet && firstWet !== present
      ? arrivalWindow(known, firstWet.time, scanTime)
      : null;
  // Once the rain may begin, dry weather is no longer promised.
  const promised = kinds.map((kind, index) => {
    const { time } = known[index]!;
    const isDue = arrival && firstWet && index > 0 && time >= arrival.from && time < firstWet.time;
    return kind === 'dry' && isDue ? 'possible' : kind;
  });
  const doubted = known.find((sample, index) => mayRain(sample) || kinds[index] === 'wet');
  return {
    basis,
    scanTime,
    now,
    until: last.time,
    rateNow: present.mmPerHour >= TRACE_MM_PER_HOUR ? present.mmPerHour : 0,
    noRainUntil:
      doubted === present ? null : Math.min((doubted ?? last).time, arrival?.from ?? Infinity),
    spells: spellsOf(known, promised) as Outlook['spells'],
    arrival,
  };
}
