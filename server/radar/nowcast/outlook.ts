import { RAIN_MM_PER_HOUR } from '@/core/radar/rain';

import { PARAMETERS } from './parameters';

const SAMPLES = 24;
const LEAST_RADIUS_KM = 1.5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A spiral that is densest in the middle, as the likely errors of position are. */
const OFFSETS = Array.from({ length: SAMPLES }, (_, index) => {
  const reach = Math.sqrt(-Math.log(1 - index / SAMPLES));
  return [reach * Math.cos(index * GOLDEN_ANGLE), reach * Math.sin(index * GOLDEN_ANGLE)] as const;
});

export interface Outlook {
  /** Of at least 0.5 mm/h, from 0 to 1. */
  chance: number;
  /** The likely range of the rate, in mm/h. */
  low: number;
  high: number;
}

/** How sure a forecast is at a point, judged by the forecast rain around it. */
export function rainOutlook(
  rateAt: (eastKm: number, northKm: number) => number | null,
  leadMinutes: number,
): Outlook | null {
  const own = rateAt(0, 0);
  if (own === null) return null;
  const hours = leadMinutes / 60;
  const radius = LEAST_RADIUS_KM + PARAMETERS.doubtKmPerHour * hours;
  const rates = OFFSETS.flatMap(([east, north]) => rateAt(east * radius, north * radius) ?? []);
  rates.sort((a, b) => a - b);

  // The rates themselves grow less certain too, which softens the threshold.
  const sharpness = 1 + 3 / (1 + 5 * hours);
  const wetness = rates.map((rate) => 1 / (1 + (RAIN_MM_PER_HOUR / rate) ** sharpness));
  const share = wetness.reduce((sum, each) => sum + each) / rates.length;
  const surprise = 0.012 * hours;
  const quantile = (at: number): number => rates[Math.floor(at * rates.length)] ?? own;
  return {
    chance: surprise + share * (1 - 4 * surprise),
    low: Math.min(own, quantile(0.2)) / (1 + hours / 2),
    high: Math.max(own, quantile(0.8)) * (1 + hours / 4),
  };
}
