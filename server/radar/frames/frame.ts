import { createHash } from 'node:crypto';

import type { RadarSource } from '@/core/radar/api';

import type { Grid } from '../grid/geometry';

import type { Forecast, ForecastStep } from './forecast';
import type { FrameImage } from './image';
import type { Raster } from './raster';
import { TILE_STYLE } from './tiles/colours';

const ID_LENGTH = 20;

export const ID_PATTERN = new RegExp(`^[0-9a-f]{${ID_LENGTH}}$`);

/** Plain data only, since other backends get it through the store. */
export interface FrameContent {
  time: number;
  image: FrameImage;
  /** The cells as they came, from a scan or the model. */
  exact?: Raster;
  /** What a step of a nowcast holds besides its image. */
  odds?: Omit<ForecastStep, 'time' | 'image'>;
}

export interface RainFrame extends FrameContent {
  id: string;
  grid: Grid;
}

/** What every source gives: frames oldest first, up to the present and after it. */
export interface Timeline {
  source: RadarSource;
  past: RainFrame[];
  nowcast: RainFrame[];
  /** What a nowcast holds besides its steps. */
  forecast?: Omit<Forecast, 'steps'>;
  /** The feed that it is from, if any. */
  feedId?: string;
}

/** The same on every backend for the same parts. */
export function idOf(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, ID_LENGTH);
}

/** `basis` is what a forecast was made from, since two forecasts can look alike and still differ. */
export function makeFrame(content: FrameContent, grid: Grid, basis?: string): RainFrame {
  const id = idOf(TILE_STYLE, grid.proj, grid.corners, content.time, content.image.digest, basis);
  return { ...content, id, grid };
}
