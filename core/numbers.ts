/** Halves round away from zero, and the result is never -0. */
export function round(value: number, decimals = 0): number {
  const factor = 10 ** decimals;
  // The nudge lets 1.005, which floats hold as 1.00499…, count as the half that it is.
  const size = Math.round(Math.abs(value) * factor + 1e-9) / factor;
  return size === 0 ? 0 : Math.sign(value) * size;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Classes in rising order. Each starts at its `from`, inclusive. */
export type Scale<Band extends { from: number }> = readonly [Band, ...Band[]];

/** The class that holds the value. The first class also takes anything below it. */
export function classify<Band extends { from: number }>(scale: Scale<Band>, value: number): Band {
  return scale.reduce((found, band) => (value >= band.from ? band : found));
}
