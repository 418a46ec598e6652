/** The answer to "should I leave now?", in one sentence. */

import { formatClock, HOUR, MINUTE, SECOND } from '../time';
import { conditionOf } from '../weather/codes';
import { hoursFrom } from '../weather/forecast';
import type { Snapshot } from '../weather/snapshot';
import { HEAVY_RAIN_MM_PER_HOUR } from '../weather/thresholds';

import type { PointSeries } from './api';
import {
  forecastSamples,
  freshRadarSamples,
  intensityOf,
  knownFrom,
  type KnownSample,
  RAIN_MM_PER_HOUR,
  type Sample,
  TRACE_MM_PER_HOUR,
} from './rain';

const HORIZON = 2 * HOUR;

/** With less than this known ahead, there is nothing worth saying. */
const LEAST_KNOWN = 10 * MINUTE;

/** The arrival is doubted by this share of the time since the scan, each way. */
const TIMING_DOUBT = 0.22;
const LIKELY = 0.5;
const NEAR_MISS = 0.3;

const TRACE_WORDS = { Rain: 'Drizzle possible', Snow: 'Flurries possible' };

export interface RainSentence {
  headline: string;
  detail: string | null;
  falls: 'rain' | 'snow' | null;
  basis: 'radar' | 'model';
}

interface Spell {
  samples: KnownSample[];
  start: number;
  /** Null when it lasts beyond what is known. */
  end: number | null;
}

interface Situation {
  known: KnownSample[];
  now: number;
  scanTime: number;
  clock: (instant: number) => string;
  noun: 'Rain' | 'Snow';
}

type Words = [headline: string, detail: string | null];

const toFives = (span: number): number => 5 * Math.round(span / MINUTE / 5);
const about = (span: number): string => `about ${Math.max(5, toFives(span))} min`;
const peakOf = ({ samples }: Spell): number =>
  Math.max(...samples.map(({ mmPerHour }) => mmPerHour));
const isHeavy = ({ mmPerHour }: KnownSample): boolean => mmPerHour >= HEAVY_RAIN_MM_PER_HOUR;

/** A lone wet frame is a speck, and a lone dry one no break. */
function firstSpell(
  known: KnownSample[],
  all: readonly Sample[],
  ignoreSpecks: boolean,
): Spell | null {
  const offset = all.findIndex(({ time }) => time === known[0]?.time);
  const wet = (index: number): boolean => (all[offset + index]?.mmPerHour ?? 0) >= RAIN_MM_PER_HOUR;
  const counts = (index: number): boolean =>
    wet(index) && (!ignoreSpecks || wet(index - 1) || wet(index + 1));
  const from = known.findIndex((_, index) => counts(index));
  const first = known[from];
  if (!first) return null;
  const to = known.findIndex((_, index) => index > from && !wet(index) && !wet(index + 1));
  return {
    samples: known.slice(from, to < 0 ? undefined : to),
    start: first.time,
    end: known[to]?.time ?? null,
  };
}

function underWay(spell: Spell, { known, now, clock, noun }: Situation): Words {
  const [present] = spell.samples;
  const what = `${intensityOf(present?.mmPerHour ?? 0)} ${noun.toLowerCase()}`;
  const lasting = `until at least ${clock(known.at(-1)?.time ?? now)}`;
  const ending = spell.end === null ? null : `in ${about(spell.end - now)}`;
  const heavy = present !== undefined && isHeavy(present);
  const turn = spell.samples.find((sample) => isHeavy(sample) !== heavy);

  if (heavy && turn) {
    return [
      `${what}, easing in ${about(turn.time - now)}`,
      ending ? `Ending ${ending}` : `Lasting ${lasting}`,
    ];
  }
  return [
    ending ? `${what}, ending ${ending}` : `${what} ${lasting}`,
    turn ? `Turning heavy in ${about(turn.time - now)}` : null,
  ];
}

function onItsWay(spell: Spell, { known, now, scanTime, noun }: Situation): Words {
  const doubt = Math.max(5 * MINUTE, TIMING_DOUBT * (spell.start - scanTime));
  const [soonest, latest] = [
    toFives(spell.start - now - doubt),
    toFives(spell.start - now + doubt),
  ];
  const sure = spell.samples.some(({ chance }) => (chance ?? 1) >= LIKELY);
  const when = soonest > 0 ? `in ${soonest}–${latest} min` : `within ${latest} min`;
  const traceNow = (known[0]?.mmPerHour ?? 0) >= TRACE_MM_PER_HOUR;
  const before = traceNow ? ` · ${TRACE_WORDS[noun]} now` : '';
  const length = (spell.end ?? known.at(-1)?.time ?? spell.start) - spell.start;
  const duration =
    spell.end === null ? `at least ${Math.max(5, toFives(length))} min` : about(length);
  return [
    `${noun} ${sure ? '' : 'possible '}${when}`,
    `${intensityOf(peakOf(spell))}, for ${duration}${before}`,
  ];
}

/** A model knows the quarter hour at best. */
function modelled(spell: Spell, { known, clock, noun }: Situation): Words {
  const when = spell.start === known[0]?.time ? 'now' : `around ${clock(spell.start)}`;
  const until = spell.end === null ? '' : `, until about ${clock(spell.end)}`;
  return [`${noun} likely ${when}`, intensityOf(peakOf(spell)) + until];
}

function dry({ known, clock, noun, now }: Situation): { words: Words; trace: boolean } {
  const traces = known.map(({ mmPerHour }) => mmPerHour >= TRACE_MM_PER_HOUR);
  const trace = known.find((_, index) => traces[index] && (index === 0 || traces[index + 1]));
  if (trace) {
    const from = trace === known[0] ? null : `From about ${clock(trace.time)}`;
    return { words: [TRACE_WORDS[noun], from], trace: true };
  }
  const close = known.find(({ chance }) => (chance ?? 0) >= NEAR_MISS);
  const headline = `No ${noun.toLowerCase()} expected until ${clock(known.at(-1)?.time ?? now)}`;
  return {
    words: [headline, close ? `A shower passes close around ${clock(close.time)}` : null],
    trace: false,
  };
}

function snowsAround(snapshot: Snapshot | null, instant: number): boolean {
  const [hour] = snapshot ? hoursFrom(snapshot, instant, 1) : [];
  if (!hour) return false;
  const { sky } = conditionOf(hour.code);
  // Radar can see a shower that the forecast lacks. In a hard frost, that is snow too.
  return sky === 'snow' || (hour.snowCm ?? 0) > 0 || (sky !== 'rain' && (hour.tempC ?? 0) < -2);
}

export interface RainData {
  point: PointSeries | undefined;
  snapshot: Snapshot | null;
  zone: string;
}

/** From fresh radar where there is any, else from the place's forecast. Null when neither knows. */
export function rainSentence(
  { point, snapshot, zone }: RainData,
  now: number,
): RainSentence | null {
  const candidates = [
    { basis: 'radar', samples: freshRadarSamples(point, now), from: now },
    // The quarter under way started up to 15 minutes ago.
    {
      basis: 'model',
      samples: snapshot ? forecastSamples(snapshot) : [],
      from: now - 7.4 * MINUTE,
    },
  ] as const;

  for (const { basis, samples, from } of candidates) {
    const known = knownFrom(samples, from).filter(({ time }) => time <= now + HORIZON);
    if ((known.at(-1)?.time ?? 0) - now < LEAST_KNOWN) continue;

    const spell = firstSpell(known, samples, basis === 'radar');
    const falls = snowsAround(snapshot, spell?.start ?? now) ? 'snow' : 'rain';
    const situation: Situation = {
      known,
      now,
      scanTime: (point?.scanTime ?? 0) * SECOND,
      clock: (instant) => formatClock(instant, zone),
      noun: falls === 'snow' ? 'Snow' : 'Rain',
    };
    if (!spell) {
      const { words, trace } = dry(situation);
      return { headline: words[0], detail: words[1], falls: trace ? falls : null, basis };
    }
    const word =
      basis === 'model' ? modelled : spell.start === known[0]?.time ? underWay : onItsWay;
    const [headline, detail] = word(spell, situation);
    return { headline, detail, falls, basis };
  }
  return null;
}
