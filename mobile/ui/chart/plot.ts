import { scalePow } from 'd3-scale';

import { clamp, classify } from '@/core/numbers';
import type { Moment, Stretch } from '@/core/readings/moment';
import type { ChartStyle, Reading, Zone } from '@/core/readings/reading';
import type { Point } from '@/core/readings/series';
import { MINUTE } from '@/core/time';
import type { Measure } from '@/core/units';
import type { Episode } from '@/core/weather/episodes';
import type { HourField } from '@/core/weather/snapshot';
import type { Scheme } from '@/theme/colors';
import { warmthPaint } from '@/theme/temperature';
import { TONES } from '@/theme/tones';

import { across, type Axis, type Span, valueSpan } from './geometry';

/** An hour this close to the present would put a kink in the line. */
const CROWDING = 20 * MINUTE;

/** A zone comes into view when the values get this close to it. */
const ZONE_REACH = 3;

type Charted = Pick<Reading, 'field' | 'measure' | 'chart'>;

/** A chart, worked out and ready to draw. Its values are in the stored unit. */
export interface Plot {
  /** Into percent of the width, so that a chart needs no measuring. */
  x: Axis;
  /** Into points from the top. */
  y: Axis;
  height: number;
  span: Span;
  present: Moment;
  style: ChartStyle;
  field: HourField;
  measure: Measure;
  samples: Stretch;
  points: Point[];
  companion?: Point[];
  shaded: readonly Episode[];
}

interface Frame {
  span: Span;
  height: number;
  /** The points left free above and below the values. */
  margins: [top: number, bottom: number];
  /** The values that the axis must hold, where those are more than the drawn ones. */
  range?: Span;
  /** The dangers and cautions among these have their hours shaded. */
  shaded?: readonly Episode[];
}

function pointsOf(samples: Stretch, field: HourField): Point[] {
  return samples.map(({ time, values }) => ({ time, value: values[field] }));
}

/** The values of both lines, and the edge of any zone that they come near. */
export function rangeOf({ field, chart }: Charted, samples: Stretch): Span {
  const fields = chart.companion ? [field, chart.companion.field] : [field];
  const points = fields.flatMap((each) => pointsOf(samples, each));
  const [low, high] = valueSpan(points, chart.leastSpan, chart.floor);
  const limits = (chart.zones ?? [])
    .filter(({ limit }) => limit > low - ZONE_REACH && limit < high + ZONE_REACH)
    .map(({ limit }) => limit);
  return [Math.min(low, ...limits), Math.max(high, ...limits)];
}

export function plotOf(charted: Charted, present: Moment, samples: Stretch, frame: Frame): Plot {
  const { field, measure, chart } = charted;
  const { span, height, margins, range = rangeOf(charted, samples), shaded = [] } = frame;
  const drawn = samples.includes(present)
    ? samples.filter((each) => each === present || Math.abs(each.time - present.time) >= CROWDING)
    : samples;
  return {
    x: across(span),
    y: scalePow(range, [height - margins[1], margins[0]]).exponent(chart.exponent ?? 1),
    height,
    span,
    present,
    style: chart,
    field,
    shaded,
    measure: measure(present.measures),
    samples,
    points: pointsOf(drawn, field),
    companion: chart.companion && pointsOf(drawn, chart.companion.field),
  };
}

export function colorAt(
  { paint, bands }: Pick<ChartStyle, 'paint' | 'bands'>,
  value: number,
  scheme: Scheme,
): string {
  if (paint === 'warmth') return warmthPaint(value, scheme);
  if (paint !== 'bands') return TONES[paint];
  return TONES[bands ? classify(bands, value).tone : 'neutral'];
}

/** A value's height as `Dot` takes it. */
export const percentDown = ({ y, height }: Plot, value: number): number =>
  (100 * y(value)) / height;

/** The zones in view, each with its edges in points. */
export function zonesOf({ style, y, height }: Plot): (Zone & { top: number; bottom: number })[] {
  return (style.zones ?? []).flatMap((zone) => {
    const edge = clamp(y(zone.limit), 0, height);
    const [top, bottom] = zone.side === 'below' ? [edge, height] : [0, edge];
    const [low = 0, high = 0] = y.domain();
    const isReached = zone.side === 'below' ? low <= zone.limit : high >= zone.limit;
    return isReached ? { ...zone, top, bottom } : [];
  });
}
