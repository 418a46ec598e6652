import { z } from 'zod';

import { round } from './numbers';
import { TIME_FORMATS } from './time';

export const unitsSchema = z.object({
  tempUnit: z.enum(['C', 'F']).catch('C'),
  windUnit: z.enum(['kmh', 'ms', 'mph', 'kn']).catch('kmh'),
  pressureUnit: z.enum(['hPa', 'inHg', 'mmHg']).catch('hPa'),
  /** Also sets rain and snow: inches go with `mi`, and millimetres with the others. */
  distanceUnit: z.enum(['km', 'mi-mm', 'mi']).catch('km'),
  timeFormat: z.enum(TIME_FORMATS).catch('24h'),
});

export type Units = z.infer<typeof unitsSchema>;

export const METRIC: Units = unitsSchema.parse({});

/** How a stored, metric quantity is shown: `stored × factor + offset`. */
export interface Measure {
  symbol: string;
  spoken: readonly [one: string, many: string];
  factor: number;
  offset?: number;
  decimals?: number;
  /** From this shown size on, decimals are noise. */
  wholeFrom?: number;
  /** Where none and a little are different things, too little to show reads `<0.01`. */
  showsTraces?: boolean;
  /** A finer unit, for stored values too small to show in this one. */
  fine?: Measure & { below: number };
}

const DEGREES = ['degree', 'degrees'] as const;

const TEMPERATURE: Record<Units['tempUnit'], Measure> = {
  C: { symbol: '°', spoken: DEGREES, factor: 1 },
  F: { symbol: '°', spoken: DEGREES, factor: 9 / 5, offset: 32 },
};

const WIND: Record<Units['windUnit'], Measure> = {
  kmh: { symbol: 'km/h', spoken: ['kilometre per hour', 'kilometres per hour'], factor: 1 },
  ms: { symbol: 'm/s', spoken: ['metre per second', 'metres per second'], factor: 1 / 3.6 },
  mph: { symbol: 'mph', spoken: ['mile per hour', 'miles per hour'], factor: 0.621371 },
  kn: { symbol: 'kn', spoken: ['knot', 'knots'], factor: 0.539957 },
};

const PRESSURE: Record<Units['pressureUnit'], Measure> = {
  hPa: { symbol: 'hPa', spoken: ['hectopascal', 'hectopascals'], factor: 1 },
  inHg: {
    symbol: 'inHg',
    spoken: ['inch of mercury', 'inches of mercury'],
    factor: 0.02953,
    decimals: 2,
  },
  mmHg: {
    symbol: 'mmHg',
    spoken: ['millimetre of mercury', 'millimetres of mercury'],
    factor: 0.750062,
  },
};

const TENTHS_BELOW_TEN = { decimals: 1, wholeFrom: 10 };

/** From metres. */
const DISTANCE: Record<'km' | 'mi', Measure> = {
  km: {
    symbol: 'km',
    spoken: ['kilometre', 'kilometres'],
    factor: 0.001,
    ...TENTHS_BELOW_TEN,
    fine: { below: 999.5, symbol: 'm', spoken: ['metre', 'metres'], factor: 1 },
  },
  mi: {
    symbol: 'mi',
    spoken: ['mile', 'miles'],
    factor: 0.000621371,
    ...TENTHS_BELOW_TEN,
    fine: { below: 161, symbol: 'ft', spoken: ['foot', 'feet'], factor: 3.28084 },
  },
};

/** From millimetres. */
const RAIN: Record<'km' | 'mi', Measure> = {
  km: {
    symbol: 'mm',
    spoken: ['millimetre', 'millimetres'],
    factor: 1,
    ...TENTHS_BELOW_TEN,
    showsTraces: true,
  },
  mi: {
    symbol: 'in',
    spoken: ['inch', 'inches'],
    factor: 1 / 25.4,
    decimals: 2,
    showsTraces: true,
  },
};

/** From centimetres. */
const SNOW: Record<'km' | 'mi', Measure> = {
  km: {
    symbol: 'cm',
    spoken: ['centimetre', 'centimetres'],
    factor: 1,
    ...TENTHS_BELOW_TEN,
    showsTraces: true,
  },
  mi: {
    symbol: 'in',
    spoken: ['inch', 'inches'],
    factor: 1 / 2.54,
    decimals: 1,
    showsTraces: true,
  },
};

export const PERCENT: Measure = { symbol: '%', spoken: ['percent', 'percent'], factor: 1 };
export const INDEX: Measure = { symbol: '', spoken: ['', ''], factor: 1 };
/** In μg/m³, which the air card says once for all its pollutants. */
export const CONCENTRATION: Measure = { ...INDEX, ...TENTHS_BELOW_TEN, showsTraces: true };

export type Measures = Record<
  'temperature' | 'wind' | 'pressure' | 'distance' | 'rain' | 'rainRate' | 'snow',
  Measure
> &
  Pick<Units, 'timeFormat'>;

export function measuresFor(units: Units): Measures {
  const depth = units.distanceUnit === 'mi' ? 'mi' : 'km';
  const rain = RAIN[depth];
  return {
    temperature: TEMPERATURE[units.tempUnit],
    wind: WIND[units.windUnit],
    pressure: PRESSURE[units.pressureUnit],
    distance: DISTANCE[units.distanceUnit === 'km' ? 'km' : 'mi'],
    rain,
    rainRate: {
      ...rain,
      symbol: `${rain.symbol}/h`,
      spoken: [`${rain.spoken[0]} per hour`, `${rain.spoken[1]} per hour`],
    },
    snow: SNOW[depth],
    timeFormat: units.timeFormat,
  };
}

export function fromMetric(metric: number, { factor, offset = 0 }: Measure): number {
  return metric * factor + offset;
}

export function toMetric(shown: number, { factor, offset = 0 }: Measure): number {
  return (shown - offset) / factor;
}

/** A quantity as the user sees and hears it, rounded once. */
export interface Amount {
  /** `19` */
  value: number;
  /** `"19"` */
  digits: string;
  /** `"kn"` */
  symbol: string;
  /** `"19 kn"` */
  text: string;
  /** `"19 knots"` */
  spoken: string;
}

export function amount(metric: number, measure: Measure): Amount {
  if (measure.fine && metric < measure.fine.below) return amount(metric, measure.fine);
  const { symbol, decimals = 0, wholeFrom = Infinity } = measure;
  const exact = fromMetric(metric, measure);
  const places = Math.abs(round(exact, decimals)) >= wholeFrom ? 0 : decimals;
  const value = round(exact, places);
  const isTrace = measure.showsTraces && value === 0 && exact > 0;
  const size = Math.abs(isTrace ? 10 ** -places : value).toFixed(value || isTrace ? places : 0);
  const [sign, spokenSign] = isTrace ? ['<', 'under '] : value < 0 ? ['−', 'minus '] : ['', ''];
  const digits = sign + size;
  const name = measure.spoken[size === '1' ? 0 : 1];
  return {
    value,
    digits,
    symbol,
    text: /^[a-z]/.test(symbol) ? `${digits} ${symbol}` : digits + symbol,
    spoken: `${spokenSign}${size} ${name}`.trim(),
  };
}

export const DASH = '–';

/** `19 kn`, or a dash for a missing value. */
export function format(metric: number | null, measure: Measure): string {
  return metric === null ? DASH : amount(metric, measure).text;
}

/** `19 knots`, or `unavailable`. */
export function speak(metric: number | null, measure: Measure): string {
  return metric === null ? 'unavailable' : amount(metric, measure).spoken;
}
