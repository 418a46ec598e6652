/** The air's daily tide: pressure rises and falls by up to 3 hPa twice a day, whatever the weather. */

import { clamp, lerp } from '../numbers';
import { HOUR } from '../time';
import type { Snapshot } from '../weather/snapshot';

const HOURS = 24;

/** No tide strays further from the day's mean. */
const WIDEST_HPA = 2.5;

const tides = new WeakMap<Snapshot, number[]>();

/** For each hour of the day, how far it usually lies from the mean of the 24 around it. */
function measureTide({ hourly: { pressureHpa } }: Snapshot): number[] {
  const strays: number[][] = Array.from({ length: HOURS }, () => []);
  for (let row = HOURS / 2; row + HOURS / 2 < pressureHpa.length; row++) {
    const around = pressureHpa.slice(row - HOURS / 2, row + HOURS / 2 + 1);
    if (around.includes(null)) continue;
    // Both ends are the same hour of the day, so each counts half.
    const ends = (Number(around[0]) + Number(around[HOURS])) / 2;
    const mean = around.reduce<number>((sum, value) => sum + Number(value), -ends) / HOURS;
    strays[row % HOURS]?.push(Number(pressureHpa[row]) - mean);
  }
  // The median, so that a passing low doesn't count as tide.
  return strays.map((days) =>
    clamp(days.sort((a, b) => a - b)[days.length >> 1] ?? 0, -WIDEST_HPA, WIDEST_HPA),
  );
}

/** The tide's share of the pressure at an instant, in hPa, learnt from the snapshot's own days. */
export function tideAt(snapshot: Snapshot, instant: number): number {
  const tide = tides.get(snapshot) ?? measureTide(snapshot);
  tides.set(snapshot, tide);
  const hours = (instant - (snapshot.hourly.time[0] ?? 0)) / HOUR;
  const row = Math.floor(hours);
  return lerp(tide.at(row % HOURS) ?? 0, tide.at((row + 1) % HOURS) ?? 0, hours - row);
}
