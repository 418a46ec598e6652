import type { ReactNode } from 'react';

import { sampleOf } from '@/core/readings/moment';
import type { Summary } from '@/core/readings/summary';
import { DAY, HOUR } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';

import { Bars } from '../../chart/Bars';
import { Canvas, Dot } from '../../chart/marks';
import { percentDown, plotOf } from '../../chart/plot';
import { useTheme } from '../../kit/theme';

/** Room under the bars for the dot. */
const FOOT = 4;

/** A day either side of the dot, so that each half stands under its total. */
export function HourBars({ summary, height }: { summary: Summary; height: number }): ReactNode {
  const { colors } = useTheme();
  const { reading, present } = summary;
  const span = [present.time - DAY, present.time + DAY] as const;
  const hours = hoursFrom(present.snapshot, span[0], (2 * DAY) / HOUR + 1).map(sampleOf);
  const plot = plotOf(reading, present, hours, { span, height, margins: [0, FOOT] });
  return (
    <>
      <Canvas height={height}>
        <Bars plot={plot} />
      </Canvas>
      <Dot x={plot.x(present.time)} y={percentDown(plot, 0)} color={colors.heading} size={12} />
    </>
  );
}
