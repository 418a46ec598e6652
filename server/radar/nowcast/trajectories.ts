import { createField, type Field, rescale, sample } from './field';
import { type Motion, MOTION_LEVEL } from './motion';

/** Paths are followed from the corners of squares of this many working cells. */
export const BLOCK = 2 ** MOTION_LEVEL;

const LONGEST_STEP_MINUTES = 10;

/** For each corner, where the rain that arrives there is now, in working cells. */
export interface Origins {
  x: Field;
  y: Field;
}

export function cornersOf({ width, height }: Field): Origins {
  const size = [Math.ceil(width / BLOCK) + 1, Math.ceil(height / BLOCK) + 1] as const;
  const origins = { x: createField(...size), y: createField(...size) };
  for (let at = 0; at < origins.x.values.length; at++) {
    origins.x.values[at] = (at % size[0]) * BLOCK;
    origins.y.values[at] = Math.floor(at / size[0]) * BLOCK;
  }
  return origins;
}

/** Follows each path further upstream, by the midpoint rule so that curved flow stays curved. */
export function traceBack({ x, y }: Origins, { east, south }: Motion, minutes: number): void {
  const steps = Math.ceil(Math.abs(minutes) / LONGEST_STEP_MINUTES);
  const step = minutes / steps;
  for (let at = 0; at < x.values.length; at++) {
    for (let done = 0; done < steps; done++) {
      const u = rescale(x.values[at]!, BLOCK);
      const v = rescale(y.values[at]!, BLOCK);
      const midU = u - (sample(east, u, v) * step) / 2 / BLOCK;
      const midV = v - (sample(south, u, v) * step) / 2 / BLOCK;
      x.values[at]! -= sample(east, midU, midV) * step;
      y.values[at]! -= sample(south, midU, midV) * step;
    }
  }
}
