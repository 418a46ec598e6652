/** What makes an hour part of each kind of episode. */

import { round } from '../numbers';

import { conditionOf } from './codes';
import { type Falling, type PrecipitationKind, precipitationOf } from './precipitation';
import type { Limit } from './runs';
import type { HourField, Value, Values } from './snapshot';
import {
  DANGEROUS_COLD_C,
  DANGEROUS_GUST_KMH,
  DANGEROUS_HEAT_C,
  FREEZING_C,
  HEAVY_RAIN_MM_PER_HOUR,
  HEAVY_SNOW_CM_PER_HOUR,
  RAIN_FROM_MM_PER_HOUR,
  STRONG_GUST_KMH,
  VERY_HIGH_UV,
  VERY_POOR_VISIBILITY_M,
} from './thresholds';

/** The most serious first. */
export const EPISODE_KINDS = [
  'freezingRain',
  'thunder',
  'gale',
  'heavySnow',
  'heavyRain',
  'heat',
  'cold',
  'gusts',
  'fog',
  'poorVisibility',
  'frost',
  'uv',
  'snow',
  'rain',
  'drizzle',
] as const;

export type EpisodeKind = (typeof EPISODE_KINDS)[number];

/** A danger can hurt someone, a caution is worth a thought, and the rest is plain information. */
export type Level = 'danger' | 'caution' | 'plain';

/** An alert's forecast has only some of an hour's fields. */
type SomeHour = Partial<Values<HourField>>;

export interface EpisodeRule extends Limit<SomeHour> {
  name: string;
  level: Level;
}

const FOG_HUMIDITY_PCT = 90;
const LULL_HOURS = 2;
/** Two dry hours are long enough to go out in. */
const DRY_LULL_HOURS = 1;

const past = (value: Value | undefined, isPast: (value: number) => boolean): number | false =>
  typeof value === 'number' && isPast(value) && value;

const strongestWind = ({ gustKmh, windKmh }: SomeHour): number =>
  Math.max(gustKmh ?? 0, windKmh ?? 0);

const veryPoorView = ({ visibilityM }: SomeHour): number | false =>
  past(visibilityM, (metres) => round(metres) < VERY_POOR_VISIBILITY_M);

function hidesView(hour: Falling = {}): boolean {
  return !['none', 'drizzle', 'freezingDrizzle'].includes(precipitationOf(hour).kind);
}

/** Visibility is of the instant between two hours, so rain or snow in either can be what cuts it. */
function isFog(hour: SomeHour, before?: SomeHour): boolean {
  if (conditionOf(hour.code ?? null).sky === 'fog') return true;
  const isSaturated = (hour.humidityPct ?? 0) >= FOG_HUMIDITY_PCT;
  return veryPoorView(hour) !== false && isSaturated && !hidesView(hour) && !hidesView(before);
}

/** The amount of an hour of these kinds. A thunderstorm counts by what it brings. */
function amountOf(
  amount: 'liquidMm' | 'snowCm',
  kinds: PrecipitationKind[],
  inThunderFrom = Infinity,
): EpisodeRule['measure'] {
  return (hour) => {
    const { kind, [amount]: value } = precipitationOf(hour);
    if (kind === 'thunder') return past(value, (each) => each >= inThunderFrom);
    return kinds.includes(kind) && value;
  };
}

const snowfall = amountOf('snowCm', ['snow'], Number.MIN_VALUE);

const rule = (
  name: string,
  level: Level,
  measure: EpisodeRule['measure'],
  { worse = 'up', lullHours = LULL_HOURS }: Partial<Limit<SomeHour>> = {},
): EpisodeRule => ({ name, level, measure, worse, lullHours });

const FALLING = { lullHours: DRY_LULL_HOURS };
const SINKING = { worse: 'down' } as const;

/**
 * Values are metric: mm of water or cm of snow in an hour, km/h, °C, metres, the UV index, and for
 * thunder the weather code. Heavy rain and heavy snow lie within an episode of rain or snow.
 */
export const EPISODE_RULES: Record<EpisodeKind, EpisodeRule> = {
  freezingRain: rule(
    'Freezing rain',
    'danger',
    amountOf('liquidMm', ['freezingRain', 'freezingDrizzle']),
  ),
  thunder: rule(
    'Thunderstorm',
    'danger',
    (hour) => precipitationOf(hour).kind === 'thunder' && (hour.code ?? null),
  ),
  gale: rule('Gale gusts', 'danger', (hour) =>
    past(strongestWind(hour), (kmh) => kmh >= DANGEROUS_GUST_KMH),
  ),
  heavySnow: rule('Heavy snow', 'danger', (hour) =>
    past(snowfall(hour) || null, (cm) => cm >= HEAVY_SNOW_CM_PER_HOUR),
  ),
  heavyRain: rule('Heavy rain', 'danger', (hour) =>
    past(precipitationOf(hour).liquidMm, (mm) => mm >= HEAVY_RAIN_MM_PER_HOUR),
  ),
  heat: rule('Dangerous heat', 'danger', ({ feelsC }) =>
    past(feelsC, (felt) => felt >= DANGEROUS_HEAT_C),
  ),
  cold: rule(
    'Dangerous cold',
    'danger',
    ({ feelsC }) => past(feelsC, (felt) => felt <= DANGEROUS_COLD_C),
    SINKING,
  ),
  gusts: rule('Strong gusts', 'caution', (hour) =>
    past(strongestWind(hour), (kmh) => kmh >= STRONG_GUST_KMH && kmh < DANGEROUS_GUST_KMH),
  ),
  fog: rule(
    'Fog',
    'caution',
    (hour, before) => {
      const metres = veryPoorView(hour);
      return isFog(hour, before) && (metres === false ? null : metres);
    },
    SINKING,
  ),
  poorVisibility: rule(
    'Very poor visibility',
    'caution',
    (hour, before) => !isFog(hour, before) && veryPoorView(hour),
    SINKING,
  ),
  frost: rule('Frost', 'caution', ({ tempC }) => past(tempC, (air) => air <= FREEZING_C), SINKING),
  uv: rule('Very high UV', 'caution', ({ uv }) => past(uv, (each) => round(each) >= VERY_HIGH_UV)),
  snow: rule('Snow', 'plain', snowfall, FALLING),
  rain: rule('Rain', 'plain', amountOf('liquidMm', ['rain'], RAIN_FROM_MM_PER_HOUR), FALLING),
  drizzle: rule('Drizzle', 'plain', amountOf('liquidMm', ['drizzle']), FALLING),
};
