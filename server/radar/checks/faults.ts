/** The faults for which a whole scan is set aside. A dry day has none of them. */

import { HOUR, MINUTE } from '@/core/time';

import { indicesWhere, sumOver } from './patches';
import { areaKm2, isInFullView, isRainGone, rainySquares, travelIn } from './squares';
import type { Traits } from './traits';

export type ScanFault = 'blank' | 'frozen' | 'empty';

export const FAULT_REASONS: Record<ScanFault, string> = {
  blank: 'it is blank, although the rain before it can neither have faded nor left',
  frozen: 'it repeats an earlier picture',
  empty: 'it has no data',
};

/** What a blank or an empty scan has left, of the rain or of the coverage. */
const NEXT_TO_NOTHING = 0.02;
/** Less rain than this can die out by itself: 200 km² in five minutes, and more in longer. */
const SHORT_LIVED = { km2: 200, time: 5 * MINUTE };
/** Rain of this area is taken to outlast any run of blank scans, up to this time. */
export const LONG_LIVED = { km2: 1000, time: 2 * HOUR };
/** Rain is fading if, at its present pace, the next scan would have less than this share of it. */
const FADED = 0.5;
/** A frozen picture may differ in this share of its wet squares. */
const MOST_CHANGED = 0.01;
/** Live rain with so many summits never looks the same twice. */
const DETAILED_SUMMITS = 25;

/** Whether the rain in these squares of `last` was on its way to be gone by `time`. */
export function isFading(
  squares: readonly number[],
  time: number,
  last: Traits,
  prior: Traits | undefined,
): boolean {
  if (!prior) return false;
  const [rain, earlierRain] = [last, prior].map((scan) => sumOver(squares, scan.squares.rate)) as [
    number,
    number,
  ];
  const steps = Math.min(1, (time - last.time) / (last.time - prior.time));
  return rain - (earlierRain - rain) * steps < FADED * rain;
}

function isBlank(scan: Traits, earlier: readonly Traits[], followsBlank: boolean): boolean {
  const [last, prior] = [earlier.at(-1)!, earlier.at(-2)];
  const { rate, seen } = scan.squares;
  const inView = indicesWhere(seen.length, (at) => seen[at]! > 0 && last.squares.seen[at]! > 0);
  const rain = sumOver(inView, last.squares.rate);
  if (sumOver(inView, rate) > NEXT_TO_NOTHING * rain) return false;
  if (!isRainGone(rain, inView, last.squares, scan.squares)) return false;

  const elapsed = scan.time - last.time;
  const rainy = rainySquares(last.squares).filter((at) => seen[at]! > 0);
  if (followsBlank) {
    const size = Math.min(1, areaKm2(last.squares, rainy.length) / LONG_LIVED.km2);
    return elapsed <= size * LONG_LIVED.time;
  }
  const reach = travelIn(last.squares, elapsed);
  const staying = rainy.filter((at) => isInFullView(scan.squares, at, reach));
  const shortLivedKm2 = SHORT_LIVED.km2 * Math.max(1, elapsed / SHORT_LIVED.time);
  return (
    areaKm2(last.squares, staying.length) >= shortLivedKm2 &&
    !isFading(inView, scan.time, last, prior)
  );
}

/** True if both have the same rain, and some. Coverage may differ. */
function isSameRain({ squares }: Traits, { squares: other }: Traits): boolean {
  let [wet, changed] = [0, 0];
  for (let at = 0; at < squares.rate.length; at++) {
    if ((squares.rate[at] === 0 && other.rate[at] === 0) || squares.seen[at] !== other.seen[at])
      continue;
    wet++;
    if (squares.rate[at] !== other.rate[at] || squares.checksum[at] !== other.checksum[at])
      changed++;
  }
  return wet > 1 && changed <= MOST_CHANGED * wet;
}

/** A plain picture that has always been the same may be rain that stands, in a coarse product. */
function isFrozen(scan: Traits, earlier: readonly Traits[]): boolean {
  const isDetailed = scan.summits >= DETAILED_SUMMITS;
  if (isDetailed)
    return (
      earlier.some((other) => other.summits === scan.summits && isSameRain(scan, other)) ||
      isSameRain(scan, earlier.at(-1)!)
    );
  const [last, prior] = [earlier.at(-1)!, earlier.at(-2)];
  const hasRain = rainySquares(scan.squares).length > 1;
  return hasRain && prior !== undefined && isSameRain(scan, last) && !isSameRain(last, prior);
}

function coverageOf({ squares }: Traits): number {
  return squares.seen.reduce((sum, share) => sum + share, 0);
}

/** `sound` are the earlier scans without a fault. `previous` is the one just before, sound or not. */
export function faultOf(
  scan: Traits,
  sound: readonly Traits[],
  previous: { traits: Traits; fault?: ScanFault } | undefined,
): ScanFault | undefined {
  if (previous?.fault === 'frozen' && isSameRain(scan, previous.traits)) return 'frozen';
  const last = sound.at(-1);
  if (!last) return undefined;
  if (coverageOf(scan) < NEXT_TO_NOTHING * coverageOf(last)) return 'empty';
  if (isFrozen(scan, sound)) return 'frozen';
  return isBlank(scan, sound, previous?.fault === 'blank') ? 'blank' : undefined;
}
