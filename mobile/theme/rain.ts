import { blend } from './blend';
import type { Scheme } from './colors';
import { RAIN_OPACITY } from './map';

/** A colour of the rain's tiles as it looks over a ground, for a legend or graph to match. */
export function rainColor(
  [red, green, blue, alpha]: readonly [number, number, number, number],
  ground: string,
): string {
  const hex = [red, green, blue].map((part) => part.toString(16).padStart(2, '0')).join('');
  return blend(ground, `#${hex}`, (RAIN_OPACITY * alpha) / 255);
}

/** Marks dry spells on the rain graph, where no bar is green. */
export const DRY_INK: Record<Scheme, string> = { light: '#17703A', dark: '#7FDCA0' };
