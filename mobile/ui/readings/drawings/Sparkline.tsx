import type { ReactNode } from 'react';

import { AHEAD_HOURS, sampleOf } from '@/core/readings/moment';
import type { Summary } from '@/core/readings/summary';
import { HOUR } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';

import { Zones } from '../../chart/Curves';
import { linePath } from '../../chart/geometry';
import { Canvas, Dot, Stroke } from '../../chart/marks';
import { colorAt, percentDown, plotOf } from '../../chart/plot';
import { useTheme } from '../../kit/theme';

const MARGIN = 4;
const PAST_HOURS = 3;

/** A ring any sooner would lie under the dot. */
const RING_FROM = 2 * HOUR;

/** The coming hours, with a dot on now and a ring on what the tile's line speaks of. */
export function Sparkline({ summary, height }: { summary: Summary; height: number }): ReactNode {
  const { colors, scheme } = useTheme();
  const { reading, present, value, line } = summary;
  const span = [present.time - PAST_HOURS * HOUR, present.time + AHEAD_HOURS * HOUR] as const;
  const past = hoursFrom(present.snapshot, span[0], PAST_HOURS + 1)
    .filter(({ time }) => time < present.time - HOUR / 3)
    .map(sampleOf);
  const { companion: _, ...chart } = reading.chart;
  const plot = plotOf({ ...reading, chart }, present, [...past, ...present.ahead], {
    span,
    height,
    margins: [MARGIN, MARGIN],
  });
  const { x, y, points } = plot;
  const color = colorAt(chart.paint === 'warmth' ? chart : { paint: 'blue' }, value ?? 0, scheme);
  const focus = line?.focus;
  const isWarning = line?.weight === 'danger' || line?.weight === 'caution';

  return (
    <>
      <Canvas height={height}>
        <Zones plot={plot} />
        <Stroke path={linePath(points, x, y)} color={color} width={2} />
      </Canvas>
      {typeof focus?.value === 'number' &&
        focus.time >= present.time + RING_FROM &&
        focus.time <= span[1] && (
          <Dot
            x={x(focus.time)}
            y={percentDown(plot, focus.value)}
            color={isWarning ? colors.warning : color}
            size={9}
            hollow
          />
        )}
      {value !== null && (
        <Dot x={x(present.time)} y={percentDown(plot, value)} color={color} size={13} />
      )}
    </>
  );
}
