/** The rain at one point through a timeline's frames. */

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';
import type { PointSeries, RainSample } from '@/core/radar/api';
import { RAIN_MM_PER_HOUR } from '@/core/radar/rain';
import { MINUTE, SECOND } from '@/core/time';

import type { RainFrame } from '../frames/cache';
import { rateOfCode, UNKNOWN } from '../frames/codes';
import { cellReader } from '../frames/raster';
import { NO_DATA, UNITS_PER_MM } from '../grid/cells';
import type { Position } from '../grid/geometry';
import { rainOutlook } from '../nowcast';
import type { PastFrame, Timeline } from '../sources/source';

export function toSeconds(time: number): number {
  return Math.round(time / SECOND);
}

function rateReader({ image, exact }: PastFrame): (col: number, row: number) => number | null {
  const read = cellReader(exact ?? image.levels[0]);
  if (!exact) return (col, row) => rateOfCode(read(col, row) ?? UNKNOWN);
  return (col, row) => {
    const units = read(col, row) ?? NO_DATA;
    return units === NO_DATA ? null : units / UNITS_PER_MM;
  };
}

/** A scan is certain. A model's rate comes with no chance of its own. */
function plainSample(frame: PastFrame, { col, row }: Position): RainSample {
  const mmPerHour = rateReader(frame)(col, row);
  const chance = frame.exact && mmPerHour !== null ? Number(mmPerHour >= RAIN_MM_PER_HOUR) : null;
  return { time: toSeconds(frame.time), mmPerHour, chance };
}

function forecastSample(frame: RainFrame, { col, row }: Position, start: number): RainSample {
  const { cellKm } = frame.grid;
  const rateAt = rateReader(frame);
  const sample = { time: toSeconds(frame.time), mmPerHour: rateAt(col, row), chance: null };
  if (sample.mmPerHour === null) return sample;
  const outlook = rainOutlook(
    (eastKm, northKm) =>
      rateAt(col + Math.round(eastKm / cellKm.x), row - Math.round(northKm / cellKm.y)),
    (frame.time - start) / MINUTE,
  );
  if (!outlook) return sample;
  const { chance, low, high } = outlook;
  return { ...sample, chance: round(chance, 2), low: round(low, 2), high: round(high, 2) };
}

export function seriesAt(timeline: Timeline | null, spot: Coordinates): PointSeries {
  const cell = timeline?.grid.cellAt(spot);
  const start = timeline?.past.at(-1)?.time;
  if (!timeline || !cell || start === undefined) return { series: [], source: null };
  const { source, past, nowcast } = timeline;
  // A nowcast's grid can be coarser than its scans'.
  const later = nowcast[0]?.grid.cellAt(spot) ?? cell;
  const ahead = nowcast.map((frame) =>
    source.kind === 'model' ? plainSample(frame, later) : forecastSample(frame, later, start),
  );
  const series = [...past.map((frame) => plainSample(frame, cell)), ...ahead];
  return { series, source, scanTime: toSeconds(start) };
}
