import { type ReactNode, useMemo } from 'react';

import { aloud, type Moment, sampleAt } from '@/core/readings/moment';
import { namePeriod, type Period, toldSamples } from '@/core/readings/periods';
import type { Reading } from '@/core/readings/reading';
import { nameTime } from '@/core/readings/speech';
import { storyOf } from '@/core/readings/story';
import { episodesOfReading, speakVerdict, verdictOf } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { type Plot, plotOf, rangeOf } from '../chart/plot';
import { Scrub } from '../chart/Scrub';
import { CHART_HEIGHT, TimeChart } from '../chart/TimeChart';

import { ChartKeys } from './ChartKeys';
import { Peaks } from './Peaks';

/** Room for the labels of the high and the low. */
const LABEL_ROOM = 28;

interface ReadingChartProps {
  reading: Reading;
  present: Moment;
  /** They share one axis, so that a windy day looks windier than a calm one. */
  periods: readonly Period[];
  period: Period;
  /** The moment under the cursor, which is one of the period's. */
  at: Moment;
  /** Null for the present. */
  onPick: (time: number | null) => void;
}

function plotPeriod(
  reading: Reading,
  present: Moment,
  periods: readonly Period[],
  period: Period,
): Plot {
  const { span, samples, episodes } = period;
  const charted = { ...reading, ...reading.axisFor?.(samples) };
  // The line runs from edge to edge, wherever the hours fall.
  const [start, end] = [sampleAt(present.snapshot, span[0]), sampleAt(present.snapshot, span[1])];
  const within = samples.filter(({ time }) => time < end.time);
  return plotOf(
    charted,
    present,
    within[0]?.time === start.time ? [...within, end] : [start, ...within, end],
    {
      span,
      range: rangeOf(
        charted,
        periods.flatMap((each) => each.samples),
      ),
      height: CHART_HEIGHT,
      margins: [LABEL_ROOM, reading.chart.floor === undefined ? LABEL_ROOM : SPACE.xxs],
      shaded: episodesOfReading(reading, episodes),
    },
  );
}

function speakPeriod(reading: Reading, present: Moment, period: Period): string {
  const at = aloud(present);
  const { headline, notes } = storyOf(reading, at, period);
  return `${reading.title} by hour. ${namePeriod(period, at)}: ${[headline.text, ...notes].join('. ')}.`;
}

/** One period of a reading, with its dangers and cautions shaded. */
export function ReadingChart({
  reading,
  present,
  periods,
  period,
  at,
  onPick,
}: ReadingChartProps): ReactNode {
  const plot = useMemo(
    () => plotPeriod(reading, present, periods, period),
    [reading, present, periods, period],
  );
  const label = useMemo(() => speakPeriod(reading, present, period), [reading, present, period]);
  const times = period.samples.map(({ time }) => time);

  return (
    <>
      <TimeChart plot={plot} tickHours={6} cursor={{ time: at.time, value: at.values[plot.field] }}>
        <Peaks plot={plot} samples={toldSamples(period)} />
        <Scrub
          label={label}
          times={times}
          span={period.span}
          index={times.indexOf(at.time)}
          valueText={`${nameTime(at.time, present)}: ${speakVerdict(verdictOf(reading, aloud(at)))}`}
          onChange={(index) =>
            onPick(times[index] === present.time ? null : (times[index] ?? null))
          }
        />
      </TimeChart>
      <ChartKeys plot={plot} at={at} />
    </>
  );
}
