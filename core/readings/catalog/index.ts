import type { Reading } from '../reading';

import { dewPoint } from './dew-point';
import { feelsLike } from './feels-like';
import { humidity } from './humidity';
import { precipitation } from './precipitation';
import { pressure } from './pressure';
import { temperature } from './temperature';
import { uv } from './uv';
import { visibility } from './visibility';
import { wind } from './wind';

/** In their default order. */
export const READINGS: readonly Reading[] = [
  temperature,
  feelsLike,
  wind,
  uv,
  humidity,
  dewPoint,
  visibility,
  pressure,
  precipitation,
];
