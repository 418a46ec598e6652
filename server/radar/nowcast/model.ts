/** The fitted network: one layer of rectified units, and the log odds of reaching each rate. */

import fitted from './weights.json';

/** In mm/h. */
export const RATES = [0.1, 0.5, 1.5, 4, 10, 25] as const;

export interface Model {
  /** For each input by name, its weight in each unit. */
  source: Record<string, number[]>;
  place: Record<string, number[]>;
  path: Record<string, number[]>;
  lead: Record<string, number[]>;
  bias: number[];
  /** For each unit, and lastly for a constant 1, its weight in each rate. */
  output: number[][];
  /** What those weights gain with the logarithm of the lead. */
  outputPerLead: number[][];
}

/** Written by `npm run fit`. */
export const FITTED_MODEL: Model = fitted;

/** The weights of the named inputs, input by input. */
export function weightsOf(group: Record<string, number[]>, names: readonly string[]): Float32Array {
  return Float32Array.from(
    names.flatMap((name) => {
      const weights = group[name];
      if (!weights) throw new Error(`The nowcast has no weights for "${name}": run npm run fit`);
      return weights;
    }),
  );
}
