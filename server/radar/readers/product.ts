/** What a composite measures. Providers publish several products side by side. */

import { MINUTE } from '@/core/time';

export type Product =
  | { quantity: 'rate' }
  | { quantity: 'accumulation'; minutes: number }
  /** A rate R in mm/h reflects Z = a × R^b. */
  | { quantity: 'reflectivity'; a: number; b: number };

export const RATE: Product = { quantity: 'rate' };

/** A longer sum smears moving rain, and shows it where it has already stopped. */
const LONGEST_SHARP_SUM_MINUTES = 15;

export function accumulation(period: number): Product {
  // Periods are often stamped from one second past their start.
  const minutes = Math.round(period / MINUTE);
  if (!(minutes > 0)) throw new Error('its accumulation has no period');
  return { quantity: 'accumulation', minutes };
}

/** By Marshall and Palmer's relation, unless the file states a usable one of its own. */
export function reflectivity(a = NaN, b = NaN): Product {
  return { quantity: 'reflectivity', ...(a > 0 && b > 0 ? { a, b } : { a: 200, b: 1.6 }) };
}

/** Lower is better: a rate, then a short sum, then reflectivity, then a long sum. */
export function rankOf(product: Product): number {
  if (product.quantity === 'rate') return 0;
  return product.quantity === 'accumulation' ? product.minutes : LONGEST_SHARP_SUM_MINUTES + 0.5;
}

export function productName(product: Product): string {
  if (product.quantity === 'accumulation') return `${product.minutes}-minute accumulation`;
  return product.quantity === 'rate' ? 'rain rate' : 'reflectivity';
}
