/** What the scans say of the rain and its motion: everything that doesn't depend on the lead. */

import { nearestIndex } from '@/core/lists';
import { MINUTE } from '@/core/time';

import type { GridShape, Scan } from '../grid/cells';

import {
  blend,
  createField,
  divide,
  enlarge,
  type Field,
  halve,
  halvings,
  mapField,
  multiply,
  smooth,
  spread,
} from './field';
import {
  type AgedScan,
  carry,
  estimateMotion,
  mix,
  type Motion,
  MOTION_LEVEL,
  type Velocity,
  velocityAt,
} from './motion';
import { buildPyramid, finestCells, type Level, toLog, TOP_LEVEL } from './pyramid';

/** One of the network's inputs, everywhere, at the size of a level of the pyramid. */
export interface Layer {
  name: string;
  level: number;
  field: Field;
}

export interface Analysis {
  levels: Level[];
  motion: Motion;
  /** The motion over about 60 km. */
  broadMotion: Velocity;
  /** How far back the scans reach. */
  spanMinutes: number;
  /** Read where the rain comes from. */
  source: Layer[];
  /** Read where it arrives. */
  place: Layer[];
  rain: Blurred;
  change: Blurred;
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
const size = (field: Field): Field => mapField(field, Math.abs);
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

/** At level 1, the share of each cell with about this rate or more. */
function wetShare(finest: Field, mmPerHour: number): Field {
  const share = createField(finest);
  const [out, values, threshold] = [share.values, finest.values, toLog(mmPerHour)];
  for (let at = 0; at < out.length; at++) {
    const ramp = (values[at]! / threshold - 0.6) / 0.8;
    if (ramp > 0) out[at] = ramp < 1 ? ramp : 1;
  }
  return halve(share);
}

/** How the rain of level 1 has changed since the scans nearest to some ages. */
function measureChanges(
  levels: Level[],
  earlier: AgedScan[],
  motion: Motion,
): { moving: (ageMinutes: number) => Field; resting: (ageMinutes: number) => Field } {
  const { rain, coverage } = levels[1]!;
  const velocity = velocityAt(motion, 1, levels);
  const ages = earlier.map(({ ageMinutes }) => ageMinutes);
  const since =
    (then: (scan: AgedScan) => Level) =>
    (age: number): Field => {
      const scan = earlier[nearestIndex(ages, age)];
      if (!scan) return createField(rain);
      const before = then(scan);
      // Changes add up like a random walk, so one over another span is scaled by the root.
      const scale = Math.sqrt(age / Math.max(scan.ageMinutes, age / 2));
      const seen = multiply(coverage, before.coverage);
      return multiply(blend(rain, scale, before.rain, -scale), seen);
    };
  return {
    moving: since((scan) => carry(scan, 1, velocity)),
    resting: since((scan) => scan.levels[1]!),
  };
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
  const levels = buildPyramid(shape, latest.cells);
  const earlier = scans
    .slice(0, -1)
    .reverse()
    .map(({ time, cells }) => ({
      levels: buildPyramid(shape, cells, 1),
      ageMinutes: (latest.time - time) / MINUTE,
    }));
  const motion = estimateMotion(levels, earlier);
  const broadMotion = averageOverRain(motion, levels[MOTION_LEVEL]!.rain);
  const toBroad = mix(broadMotion, 1, motion, -1);

  const finest = levels[0]!.rain;
  const sharp = levels[1]!;
  const rain = blurred(sharp.rain);
  const coverage = blurred(sharp.coverage);
  const [sharpTrace, sharpWet] = [wetShare(finest, 0.1), wetShare(finest, 0.5)];
  const [trace, wet, heavy] = [
    blurred(sharpTrace),
    blurred(sharpWet),
    blurred(wetShare(finest, 4)),
  ];
  const squares = blurred(halve(multiply(finest, finest)));
  const grain = blurred(halve(size(difference(finest, enlarge(sharp.rain, finest)))));
  const lumps = blurred(size(difference(sharp.rain, rain(1))));

  const { moving, resting } = measureChanges(levels, earlier, motion);
  const [sharpChange10, sharpChange20] = [moving(10), moving(20)];
  const [change10, change20] = [blurred(sharpChange10), blurred(sharpChange20)];
  const change60 = blurred(moving(60));
  const churn = blurred(size(sharpChange10));
  const broadChurn = blurred(size(change20(1)));
  // Above zero where moving explains the change, and below for clutter and rain on hills.
  const mobility = blurred(difference(size(resting(20)), size(sharpChange20)));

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
      sharpTrace,
      sharpWet,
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
  const place = [
    ...layersAt(1, { sharpRain: sharp.rain }),
    ...source.filter(({ name }) => /^(rain|trace|coverage|mobility|change\d+) [1-4]/.test(name)),
  ];
  const spanMinutes = earlier.at(-1)?.ageMinutes ?? 0;
  return {
    levels,
    motion,
    broadMotion,
    spanMinutes,
    source,
    place,
    rain,
    change: change20,
    coverage,
  };
}
