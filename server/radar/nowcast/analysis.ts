/** What the scans say of the rain and its motion: everything that doesn't depend on the lead. */

import { MINUTE } from '@/core/time';

import type { GridShape, Scan } from '../grid/cells';

import { measureChanges } from './changes';
import {
  blend,
  createField,
  divide,
  type Field,
  halvings,
  magnitude,
  mapField,
  multiply,
  smooth,
  spread,
} from './field';
import {
  estimateMotion,
  mix,
  type MotionField,
  MOTION_LEVEL,
  type Velocity,
  velocityAt,
} from './motion';
import {
  atLevel,
  buildPyramids,
  finestCells,
  type PyramidLevel,
  toLog,
  TOP_LEVEL,
} from './pyramid';
import { STEADY_LEVEL, steadinessOf } from './steadiness';

/** One of the network's inputs, everywhere, at the size of a level of the pyramid. */
export interface Layer {
  name: string;
  level: number;
  field: Field;
}

export interface Analysis {
  levels: PyramidLevel[];
  motion: MotionField;
  /** The motion over about 60 km. */
  broadMotion: Velocity;
  /** How far back the scans reach. */
  spanMinutes: number;
  /** Read where the rain comes from. */
  source: Layer[];
  /** Read where it arrives. */
  place: Layer[];
  /** At level 1, the share of each cell where it is raining. */
  wetShare: Field;
  /** At level 1, 1 where the rain hasn't changed and 0 where it has. */
  steadiness: Field;
  /** How wide a cell of level 1 is. */
  nodeKm: number;
  /** The rain that an earlier scan had in sight too, and that can so show motion and change. */
  trackedRain: Blurred;
  rain: Blurred;
  coverage: Blurred;
}

/** A field at each level from 1 on, blurred over one cell of it: 4, 9, 18, 36 and 72 km. */
export type Blurred = (level: number) => Field;

function blurred(field: Field): Blurred {
  const halved = halvings(field, TOP_LEVEL - 1);
  const made: Field[] = [];
  return (level) => (made[level] ??= smooth(halved[level - 1]!));
}

const difference = (a: Field, b: Field): Field => blend(a, 1, b, -1);
const root = (field: Field): Field => mapField(field, (value) => Math.sqrt(Math.max(0, value)));

function length({ east, south }: Velocity): Field {
  return root(blend(multiply(east, east), 1, multiply(south, south), 1));
}

function slopeOf(field: Field): Velocity {
  const { width, height, values } = field;
  const slope = { east: createField(field), south: createField(field) };
  const [east, south] = [slope.east.values, slope.south.values];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      east[at] = values[x < width - 1 ? at + 1 : at]! - values[x > 0 ? at - 1 : at]!;
      south[at] = values[y < height - 1 ? at + width : at]! - values[y > 0 ? at - width : at]!;
    }
  }
  return slope;
}

function dot(a: Velocity, b: Velocity): Field {
  return blend(multiply(a.east, b.east), 1, multiply(a.south, b.south), 1);
}

/**
 * What level 0 shows within each cell of level 1: the shares with a trace, with rain and with
 * heavy rain, the mean square, and how far it strays from level 1.
 */
function describeCells(
  levels: PyramidLevel[],
): Record<'trace' | 'wet' | 'heavy' | 'squares' | 'grain', Field> {
  const { width, height, values } = levels[0]!.rain;
  const coarse = levels[1]!.rain;
  const field = (): Field => createField(coarse);
  const [trace, wet, heavy, squares, grain] = [field(), field(), field(), field(), field()];
  const [traceLog, wetLog, heavyLog] = [toLog(0.1), toLog(0.5), toLog(4)];
  // A ramp, not a step, since each radar rounds its rates differently.
  const reaches = (ratio: number): number => Math.max(0, Math.min(1, (ratio - 0.6) / 0.8));
  for (let y = 0; y < 2 * coarse.height; y++) {
    const row = Math.min(y, height - 1) * width;
    for (let x = 0; x < 2 * coarse.width; x++) {
      const at = (y >> 1) * coarse.width + (x >> 1);
      if (coarse.values[at] === 0) continue;
      const log = values[row + Math.min(x, width - 1)]!;
      trace.values[at]! += reaches(log / traceLog) / 4;
      wet.values[at]! += reaches(log / wetLog) / 4;
      heavy.values[at]! += reaches(log / heavyLog) / 4;
      squares.values[at]! += (log * log) / 4;
      grain.values[at]! += Math.abs(log - coarse.values[at]!) / 4;
    }
  }
  return { trace, wet, heavy, squares, grain };
}

/** Dry places count for next to nothing, since their motion is borrowed from far away. */
function averageOverRain({ east, south }: Velocity, rain: Field): Velocity {
  const weight = mapField(rain, (log) => log + 1e-6);
  const total = spread(weight, 2);
  const average = (part: Field): Field => divide(spread(multiply(part, weight), 2), total, 0);
  return { east: average(east), south: average(south) };
}

function layersAt(level: number, fields: Record<string, Field>): Layer[] {
  return Object.entries(fields).map(([name, field]) => ({
    name: `${name} ${level}`,
    level,
    field,
  }));
}

/** The scans come oldest first. */
export function analyse(shape: GridShape, scans: readonly Scan[]): Analysis {
  const latest = scans.at(-1);
  if (!latest) throw new RangeError('A nowcast needs at least one scan');
  const pyramids = buildPyramids(shape, scans);
  const levels = pyramids.pop()!;
  const earlier = pyramids
    .map((own, order) => ({ levels: own, ageMinutes: (latest.time - scans[order]!.time) / MINUTE }))
    .reverse();
  const motion = estimateMotion(levels, earlier);
  const broadMotion = averageOverRain(motion, levels[MOTION_LEVEL]!.rain);
  const toBroad = mix(broadMotion, 1, motion, -1);

  const sharp = levels[1]!;
  const rain = blurred(sharp.rain);
  const coverage = blurred(sharp.coverage);
  const cells = describeCells(levels);
  const [trace, wet, heavy] = [blurred(cells.trace), blurred(cells.wet), blurred(cells.heavy)];
  const [squares, grain] = [blurred(cells.squares), blurred(cells.grain)];
  const lumps = blurred(magnitude(difference(sharp.rain, rain(1))));

  const { moving, resting } = measureChanges(levels, earlier, motion);
  const sharpChange10 = moving(10).change;
  const { change: sharpChange20, seen: seen20 } = moving(20);
  const [change10, change20] = [blurred(sharpChange10), blurred(sharpChange20)];
  const change60 = blurred(moving(60).change);
  const churn = blurred(magnitude(sharpChange10));
  const broadChurn = blurred(magnitude(change20(1)));
  const sizeOfChange20 = magnitude(sharpChange20);
  // Above zero where moving explains the change, and below for clutter and rain on hills.
  const mobility = blurred(difference(magnitude(resting(20).change), sizeOfChange20));

  const relative = (of: Blurred, level: number): Field => divide(of(level), rain(level), 0.06);
  const everyLevel = (level: number): Record<string, Field> => ({
    rain: rain(level),
    rootRain: root(rain(level)),
    trace: trace(level),
    wet: wet(level),
    heavy: heavy(level),
    intensity: divide(squares(level), rain(level), 0.02),
    change10: change10(level),
  });
  const broadLevel = (level: number): Record<string, Field> => {
    const slope = slopeOf(rain(level));
    const velocity = velocityAt(motion, level, levels);
    return {
      ...everyLevel(level),
      coverage: coverage(level),
      grain: relative(grain, level),
      lumps: relative(lumps, level),
      churn: relative(churn, level),
      broadChurn: relative(broadChurn, level),
      mobility: relative(mobility, level),
      growth10: relative(change10, level),
      growth20: relative(change20, level),
      change60: change60(level),
      steepness: length(slope),
      slopeAhead: divide(dot(slope, velocity), length(velocity), 0.05),
      slopeOfDrift: dot(slope, velocityAt(motion.drift, level, levels)),
      slopeToBroad: dot(slope, velocityAt(toBroad, level, levels)),
    };
  };
  const { km } = finestCells(shape);
  const inKm = (velocity: Velocity): Field => mapField(length(velocity), (speed) => speed * km);
  const spreading = blend(slopeOf(motion.east).east, 1, slopeOf(motion.south).south, 1);

  const source = [
    ...layersAt(1, {
      ...everyLevel(1),
      sharpRain: sharp.rain,
      sharpCoverage: sharp.coverage,
      sharpTrace: cells.trace,
      sharpWet: cells.wet,
      sharpChange10,
    }),
    ...[2, 3, 4, 5].flatMap((level) => layersAt(level, broadLevel(level))),
    ...layersAt(MOTION_LEVEL, {
      speed: inKm(motion),
      drift: smooth(inKm(motion.drift)),
      eddy: smooth(inKm(toBroad)),
      spreading: smooth(spreading),
    }),
  ];
  const place = source.filter(({ name }) =>
    /^(rain|trace|coverage|mobility|change\d+) [2-4]/.test(name),
  );
  const spanMinutes = earlier.at(-1)?.ageMinutes ?? 0;
  const trackedRain = blurred(multiply(sharp.rain, seen20));
  const unrest = blurred(sizeOfChange20)(STEADY_LEVEL);
  const steadiness = steadinessOf(unrest, trackedRain(STEADY_LEVEL), spanMinutes);
  return {
    levels,
    motion,
    broadMotion,
    spanMinutes,
    source,
    place,
    wetShare: cells.wet,
    steadiness: atLevel(steadiness, STEADY_LEVEL, 1, levels),
    nodeKm: 2 * km,
    trackedRain,
    rain,
    coverage,
  };
}
