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

/** What came before a scan. */
export interface Background {
  /** The scans without a fault, oldest first. */
  sound: readonly Traits[];
  /** Where the last of them had spokes. */
  spokeSquares: ReadonlySet<number>;
}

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

/** Whether the rain in these squares was on its way to be gone by `time`. */
export function isFading(squares: Iterable<number>, time: number, { sound }: Background): boolean {
  const [last, prior] = [sound.at(-1)!, sound.at(-2)];
  if (!prior) return false;
  const rain = sumOver(squares, last.squares.rate);
  const loss = sumOver(squares, prior.squares.rate) - rain;
  const steps = Math.min(1, (time - last.time) / (last.time - prior.time));
  return rain - loss * steps < FADED * rain;
}

/** The squares in which the last sound scan had rain. A spoke that goes out is no rain that vanished. */
export function lastRain({ sound, spokeSquares }: Background): number[] {
  return rainySquares(sound.at(-1)!.squares).filter((at) => !spokeSquares.has(at));
}

function isBlank(scan: Traits, background: Background, followsBlank: boolean): boolean {
  const last = background.sound.at(-1)!;
  const { rate, seen } = scan.squares;
  const inView = indicesWhere(seen.length, (at) => seen[at]! > 0 && last.squares.seen[at]! > 0);
  const rain = sumOver(inView, last.squares.rate);
  if (sumOver(inView, rate) > NEXT_TO_NOTHING * rain) return false;
  if (!isRainGone(rain, inView, last.squares, scan.squares)) return false;

  const elapsed = scan.time - last.time;
  const rainy = lastRain(background).filter((at) => seen[at]! > 0);
  if (followsBlank) {
    const size = Math.min(1, areaKm2(last.squares, rainy.length) / LONG_LIVED.km2);
    return elapsed <= size * LONG_LIVED.time;
  }
  const reach = travelIn(last.squares, elapsed);
  const staying = rainy.filter((at) => isInFullView(scan.squares, at, reach));
  const shortLivedKm2 = SHORT_LIVED.km2 * Math.max(1, elapsed / SHORT_LIVED.time);
  return (
    areaKm2(last.squares, staying.length) >= shortLivedKm2 &&
    !isFading(inView, scan.time, background)
  );
}

/** True if both have the same rain, and some. Coverage may differ. */
function isSameRain({ squares }: Traits, { squares: other }: Traits): boolean {
  let [wet, changed] = [0, 0];
  for (let at = 0; at < squares.rate.length; at++) {
    const isDry = squares.rate[at] === 0 && other.rate[at] === 0;
    if (isDry || squares.seen[at] !== other.seen[at]) continue;
    const isSame =
      squares.rate[at] === other.rate[at] && squares.checksum[at] === other.checksum[at];
    wet++;
    if (!isSame) changed++;
  }
  return wet > 1 && changed <= MOST_CHANGED * wet;
}

function isFrozen(scan: Traits, earlier: readonly Traits[]): boolean {
  const [last, prior] = [earlier.at(-1)!, earlier.at(-2)];
  if (scan.summits >= DETAILED_SUMMITS) {
    const lookalikes = earlier.filter((other) => other === last || other.summits === scan.summits);
    return lookalikes.some((other) => isSameRain(scan, other));
  }
  // A plain picture that has always been the same may be rain that stands, in a coarse product.
  const hasRain = rainySquares(scan.squares).length > 1;
  return hasRain && prior !== undefined && isSameRain(scan, last) && !isSameRain(last, prior);
}

function coverageOf({ squares }: Traits): number {
  return squares.seen.reduce((sum, share) => sum + share, 0);
}

/** `previous` is the scan just before, sound or not. */
export function faultOf(
  scan: Traits,
  background: Background,
  previous: { traits: Traits; fault?: ScanFault } | undefined,
): ScanFault | undefined {
  if (previous?.fault === 'frozen' && isSameRain(scan, previous.traits)) return 'frozen';
  const last = background.sound.at(-1);
  if (!last) return undefined;
  if (coverageOf(scan) < NEXT_TO_NOTHING * coverageOf(last)) return 'empty';
  if (isFrozen(scan, background.sound)) return 'frozen';
  return isBlank(scan, background, previous?.fault === 'blank') ? 'blank' : undefined;
}
