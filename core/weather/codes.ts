import type { Value } from './snapshot';

export type Sky =
  'clear' | 'partlyCloudy' | 'overcast' | 'fog' | 'rain' | 'ice' | 'snow' | 'thunder' | 'unknown';

export interface Condition {
  label: string;
  sky: Sky;
}

/** WMO weather codes, as Open-Meteo uses them. */
const CONDITIONS: Record<number, Condition> = {
  0: { label: 'Clear', sky: 'clear' },
  1: { label: 'Mostly clear', sky: 'clear' },
  2: { label: 'Partly cloudy', sky: 'partlyCloudy' },
  3: { label: 'Overcast', sky: 'overcast' },
  45: { label: 'Fog', sky: 'fog' },
  48: { label: 'Freezing fog', sky: 'fog' },
  51: { label: 'Light drizzle', sky: 'rain' },
  53: { label: 'Drizzle', sky: 'rain' },
  55: { label: 'Dense drizzle', sky: 'rain' },
  56: { label: 'Freezing drizzle', sky: 'ice' },
  57: { label: 'Dense freezing drizzle', sky: 'ice' },
  61: { label: 'Light rain', sky: 'rain' },
  63: { label: 'Rain', sky: 'rain' },
  65: { label: 'Heavy rain', sky: 'rain' },
  66: { label: 'Freezing rain', sky: 'ice' },
  67: { label: 'Heavy freezing rain', sky: 'ice' },
  71: { label: 'Light snow', sky: 'snow' },
  73: { label: 'Snow', sky: 'snow' },
  75: { label: 'Heavy snow', sky: 'snow' },
  77: { label: 'Snow grains', sky: 'snow' },
  80: { label: 'Light showers', sky: 'rain' },
  81: { label: 'Showers', sky: 'rain' },
  82: { label: 'Violent showers', sky: 'rain' },
  85: { label: 'Snow showers', sky: 'snow' },
  86: { label: 'Heavy snow showers', sky: 'snow' },
  95: { label: 'Thunderstorm', sky: 'thunder' },
  // Only central Europe's model means hail by 96. The others mean a strong storm, and never say 99.
  96: { label: 'Strong thunderstorm', sky: 'thunder' },
  99: { label: 'Thunderstorm with hail', sky: 'thunder' },
};

const UNKNOWN: Condition = { label: 'Unavailable', sky: 'unknown' };

export function conditionOf(code: Value): Condition {
  return (code !== null && CONDITIONS[code]) || UNKNOWN;
}
