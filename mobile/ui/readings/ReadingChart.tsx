import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChartDay, describeDay, nameDate, nameTime } from '@/core/readings/days';
import { aloud, type Moment, sampleAt } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { speakVerdict } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { plotOf, rangeOf } from '../chart/plot';
import { Scrub } from '../chart/Scrub';
import { CHART_HEIGHT, TimeChart } from '../chart/TimeChart';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

import { ChartKeys } from './ChartKeys';
import { HazardMark } from './HazardMark';
import { Peaks } from './Peaks';

/** Room for the labels of the high and the low. */
const LABEL_ROOM = 28;

interface ReadingChartProps {
  reading: Reading;
  present: Moment;
  /** They share one axis, so that a windy day looks windier than a calm one. */
  days: ChartDay[];
  day: ChartDay;
  /** The moment under the cursor, which is one of the day's. */
  at: Moment;
  /** Null for the present. */
  onPick: (time: number | null) => void;
}

/** One day of a reading: the chart, and the day in a sentence. */
export function ReadingChart({
  reading,
  present,
  days,
  day,
  at,
  onPick,
}: ReadingChartProps): ReactNode {
  const range = useMemo(
    () =>
      rangeOf(
        reading,
        days.flatMap(({ samples }) => samples),
      ),
    [reading, days],
  );
  const plot = useMemo(() => {
    const { span, samples } = day;
    // The line runs from midnight to midnight, wherever the hours fall.
    const [start, end] = [sampleAt(present.snapshot, span[0]), sampleAt(present.snapshot, span[1])];
    const drawn = [...(samples[0]?.time === start.time ? [] : [start]), ...samples, end];
    return plotOf(reading, present, drawn, {
      span,
      range,
      height: CHART_HEIGHT,
      margins: [LABEL_ROOM, reading.chart.floor === undefined ? LABEL_ROOM : SPACE.xxs],
    });
  }, [reading, present, day, range]);
  const [sentence, spoken] = useMemo(
    () => [describeDay(reading, present, day), describeDay(reading, aloud(present), day)],
    [reading, present, day],
  );
  const times = day.samples.map(({ time }) => time);
  const when = nameTime(at.time, present);

  return (
    <View style={styles.chart}>
      <TimeChart
        plot={plot}
        tickHours={6}
        cursor={{ time: at.time, value: at.values[reading.field] }}
      >
        <Peaks reading={reading} plot={plot} day={day.samples} />
        <Scrub
          label={`${reading.title} by hour. ${nameDate(day.date, present)}: ${spoken.text}.`}
          times={times}
          span={day.span}
          index={times.indexOf(at.time)}
          valueText={`${when}: ${speakVerdict(reading, at)}`}
          onChange={(index) =>
            onPick(times[index] === present.time ? null : (times[index] ?? null))
          }
        />
      </TimeChart>
      <ChartKeys plot={plot} at={at} />
      <View style={styles.sentence}>
        {sentence.hazard && <HazardMark size={19} />}
        <Text testID="day-sentence" variant="figure" style={layout.fill}>
          {sentence.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  sentence: { flexDirection: 'row', gap: SPACE.sm, marginTop: SPACE.sm },
});
