import { clamp, classify, round, type Scale } from '../numbers';

import type { Line } from './lines';
import type { Band, Drawing } from './reading';

/** The band of a value on a scale of whole numbers. The user's unit plays no part. */
export const bandOf = (bands: Scale<Band>, value: number): Band => classify(bands, round(value));

/** A scale of whole numbers as a chart needs it: each band starts where values round up to it. */
export function unrounded([first, ...rest]: Scale<Band>): Scale<Band> {
  return [first, ...rest.map((band) => ({ ...band, from: band.from - 0.5 }))];
}

/** Equal segments, with marks that stay clear of the edges of their own. */
export function scaleDrawing(
  { bands, top }: { bands: Scale<Band>; top: number },
  value: number,
  line: Line | null,
): Drawing {
  const position = (of: number): number => {
    const band = bandOf(bands, of);
    const index = bands.indexOf(band);
    const end = bands[index + 1]?.from ?? top;
    const within = clamp((round(of) - band.from) / (end - band.from), 0, 1);
    return (index + 0.2 + 0.6 * within) / bands.length;
  };
  const coming = line?.focus?.value ?? null;
  return {
    kind: 'scale',
    tones: bands.map(({ tone }) => tone),
    now: position(value),
    coming: coming === null ? null : position(coming),
  };
}
