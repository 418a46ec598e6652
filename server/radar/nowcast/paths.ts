/** The way that rain takes to each place in some minutes. Positions are in cells of level 1. */

import type { Analysis } from './analysis';
import { beyond, blend, type Field, nearest, rescale, sample } from './field';
import { arriving, MOTION_LEVEL, type Velocity, velocityAt } from './motion';
import { atLevel } from './pyramid';

/** The network's inputs that are read along the way, in the order that `read` gives them. */
export const PATH_INPUTS = [
  'finest rain',
  'rain if slower',
  'rain if faster',
  'rain halfway',
  'rain far behind',
  'rain by local motion',
  'rain by broad motion',
  'rain on the spot',
  'distance beyond the grid',
  'distance',
] as const;

/** The inputs that are the same everywhere. */
export const LEAD_INPUTS = ['lead', 'log lead', 'log span'] as const;

/** The fit reaches this far. A later lead is judged as this one, though the rain moves on. */
export const LONGEST_LEAD_MINUTES = 120;

/** With less rain than this around, a place is dry without asking the network. */
const FAINTEST = 0.01;

export interface Paths {
  /** In minutes. */
  lead: number;
  /** The velocity of the rain that arrives in each cell, in cells of level 0 per minute. */
  velocity: Velocity;
  /** A velocity times this is the way back in cells of level 1. */
  reach: number;
  leadInputs: [lead: number, logLead: number, logSpan: number];
  mayRain: (x: number, y: number, fromX: number, fromY: number) => boolean;
  read: (x: number, y: number, fromX: number, fromY: number, into: Float32Array) => void;
}

/** The nearest value of a field of level 2. */
const near = (field: Field, x: number, y: number): number =>
  nearest(field, rescale(x, 2), rescale(y, 2));

export function createPaths(analysis: Analysis): (leadMinutes: number) => Paths {
  const { levels, motion, broadMotion, spanMinutes } = analysis;
  const finest = levels[0]!.rain;
  const [fine, soft] = [analysis.rain(1), analysis.rain(2)];
  const sharp = levels[1]!.rain.values;
  const [wide, wider] = [3, 4].map((level) => atLevel(analysis.rain(level), level, 2, levels));
  const local = velocityAt(motion, 1, levels);
  const { width } = fine;
  const softly = (field: Field, x: number, y: number): number =>
    sample(field, rescale(x, 2), rescale(y, 2));
  const broad = velocityAt(broadMotion, MOTION_LEVEL - 1, levels);

  return (lead) => {
    const reach = lead / 2;
    const judged = Math.min(lead, LONGEST_LEAD_MINUTES);
    // The later it is, the further away may be the rain that matters.
    const around = blend(soft, 1, blend(wide!, 1, wider!, judged / 60), Math.min(1, lead / 30));
    return {
      lead,
      velocity: velocityAt(arriving(motion, lead), 1, levels),
      reach,
      leadInputs: [judged / 60, Math.log(Math.max(judged, 2) / 30), Math.log(5 + spanMinutes)],
      mayRain: (x, y, fromX, fromY) =>
        near(around, fromX, fromY) > FAINTEST || near(soft, x, y) > 3 * FAINTEST,
      read(x, y, fromX, fromY, into) {
        const [dx, dy, at] = [fromX - x, fromY - y, y * width + x];
        into[0] = sample(finest, 2 * fromX + 0.5, 2 * fromY + 0.5);
        into[1] = sample(fine, x + 0.75 * dx, y + 0.75 * dy);
        into[2] = sample(fine, x + 1.25 * dx, y + 1.25 * dy);
        into[3] = softly(soft, x + 0.5 * dx, y + 0.5 * dy);
        into[4] = softly(soft, x + 1.6 * dx, y + 1.6 * dy);
        into[5] = sample(
          fine,
          x - reach * local.east.values[at]!,
          y - reach * local.south.values[at]!,
        );
        into[6] = softly(
          soft,
          x - reach * near(broad.east, x, y),
          y - reach * near(broad.south, x, y),
        );
        into[7] = sharp[at]!;
        into[8] = Math.sqrt(beyond(fine, fromX, fromY));
        into[9] = Math.sqrt(Math.sqrt(dx * dx + dy * dy));
      },
    };
  };
}
