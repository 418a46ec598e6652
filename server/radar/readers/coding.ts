/** From the numbers in a file to rain rates. */

import { HOUR, MINUTE } from '@/core/time';

import type { Product } from './product';

export interface ValueType {
  kind: 'unsigned' | 'signed' | 'float';
  bytes: number;
}

/** A measurement is `stored × gain + offset`, unless the stored value is one of the flags. */
export interface Coding {
  type: ValueType;
  gain?: number;
  offset?: number;
  /** The flags for cells that the radars can't see. */
  noData: (number | undefined)[];
  /** The flag for cells where they looked and found nothing. */
  dry?: number;
}

/** In mm/h. The heaviest minute of rain on record fell at about 2,300. */
const IMPOSSIBLE_RATE = 3000;
/** Values this low are flags that the file didn't declare. Dry cells can fall just under 0 mm. */
const IMPOSSIBLE_AMOUNT = -0.5;
const IMPOSSIBLE_DBZ = -100;

/** Flags are stated as float64 whatever the cells hold, so -1 among bytes means 255. */
function asStored(flag: number, { kind, bytes }: ValueType): number {
  if (kind === 'float') return bytes === 4 ? Math.fround(flag) : flag;
  const span = 2 ** (8 * bytes);
  if (kind === 'unsigned') return flag < 0 && flag >= -span / 2 ? flag + span : flag;
  return flag >= span / 2 && flag < span ? flag - span : flag;
}

/** Where no flag that whole numbers can hold is declared, the custom is the highest of them. */
function noDataFlags({ noData, type }: Coding): number[] {
  const flags = noData.flatMap((flag) => (flag === undefined ? [] : asStored(flag, type)));
  const highest = 2 ** (8 * type.bytes) - 1;
  const isDeclared = flags.some((flag) => flag >= 0 && flag <= highest);
  return type.kind === 'unsigned' && !isDeclared ? [highest] : flags;
}

function rateOfMeasurement(product: Product): (value: number) => number {
  if (product.quantity === 'reflectivity') {
    const { a, b } = product;
    return (dbz) =>
      dbz < IMPOSSIBLE_DBZ && dbz !== -Infinity ? NaN : (10 ** (dbz / 10) / a) ** (1 / b);
  }
  const perHour = product.quantity === 'rate' ? 1 : HOUR / MINUTE / product.minutes;
  return (amount) => (amount <= IMPOSSIBLE_AMOUNT ? NaN : Math.max(0, amount * perHour));
}

/** Gives mm/h, or NaN where the rain is unknown or can't be rain. */
export function rateDecoder(coding: Coding, product: Product): (stored: number) => number {
  const { gain = 1, offset = 0, type } = coding;
  if (gain === 0 || !Number.isFinite(gain + offset)) {
    throw new Error('its gain or offset is not usable');
  }
  const noData = noDataFlags(coding);
  const dry = coding.dry === undefined ? [] : [asStored(coding.dry, type)];
  const rateOf = rateOfMeasurement(product);
  return (stored) => {
    // Unlike ===, `includes` finds a flag that is NaN.
    if (noData.includes(stored)) return NaN;
    if (dry.includes(stored)) return 0;
    const rate = rateOf(stored * gain + offset);
    return rate < IMPOSSIBLE_RATE ? rate : NaN;
  };
}
