/** How the rain changes as it travels: small features fade first, and growth carries on a while. */

import { blur, createField, enlarge, type Field, rescale, sample } from './field';
import { type EarlierScan, type Motion, MOTION_LEVEL } from './motion';
import { PARAMETERS } from './parameters';
import type { Level } from './pyramid';

const GROWTH_LEVEL = 2;

/** In minutes. Scans closer together differ mostly by noise, and further apart by old news. */
const GROWTH_SPAN = { least: 15, most: 20 };

/** The time in which carried-on growth levels off. */
const GROWTH_FADE_MINUTES = 30;

/** The change in log rain per minute, following the motion. */
function measureGrowth(
  levels: Level[],
  earlier: EarlierScan[],
  motion: Motion,
  cellKm: number,
): Field {
  const { rain, coverage } = levels[GROWTH_LEVEL]!;
  const growth = createField(rain.width, rain.height);
  const oldest = earlier.find(({ ageMinutes }) => ageMinutes <= GROWTH_SPAN.most) ?? earlier.at(-1);
  if (!oldest) return growth;

  const before = oldest.coarseLevels[GROWTH_LEVEL - 1]!;
  const reach = oldest.ageMinutes / 2 ** GROWTH_LEVEL;
  const ratio = 2 ** (MOTION_LEVEL - GROWTH_LEVEL);
  const span = Math.max(oldest.ageMinutes, GROWTH_SPAN.least);
  for (let y = 0, at = 0; y < rain.height; y++) {
    for (let x = 0; x < rain.width; x++, at++) {
      const fromX = x - reach * sample(motion.east, rescale(x, ratio), rescale(y, ratio));
      const fromY = y - reach * sample(motion.south, rescale(x, ratio), rescale(y, ratio));
      const seen = coverage.values[at]! * sample(before.coverage, fromX, fromY);
      growth.values[at] = (seen * (rain.values[at]! - sample(before.rain, fromX, fromY))) / span;
    }
  }
  return blur(growth, PARAMETERS.growthKm / (cellKm * 2 ** GROWTH_LEVEL));
}

/** Gives the log rain after some minutes, still where it is now. Each call reuses one field. */
export function createEvolution(
  levels: Level[],
  earlier: EarlierScan[],
  motion: Motion,
  cellKm: number,
): (leadMinutes: number) => Field {
  const growth = measureGrowth(levels, earlier, motion, cellKm).values;
  const bands = levels.slice(0, -1).map(({ rain }, level) => {
    const coarser = levels[level + 1]!.rain;
    const sizeKm = 2 * cellKm * 2 ** level;
    return {
      // The coarser level less this one: the detail of this size, negated.
      lack: enlarge(coarser, rain, -1, createField(rain.width, rain.height)),
      halfLife: PARAMETERS.halfLifeMinutes * (sizeKm / 10) ** PARAMETERS.halfLifePower,
      result: createField(rain.width, rain.height),
    };
  });

  return (lead) =>
    bands.reduceRight((coarser, { lack, halfLife, result }, level) => {
      enlarge(coarser, lack, -(0.5 ** (lead / halfLife)), result);
      if (level === GROWTH_LEVEL) {
        const minutes = PARAMETERS.growthMinutes * -Math.expm1(-lead / GROWTH_FADE_MINUTES);
        for (let at = 0; at < growth.length; at++) result.values[at]! += minutes * growth[at]!;
      }
      return result;
    }, levels.at(-1)!.rain);
}
