import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { nearestIndex } from '@/core/lists';
import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { speakVerdict, verdictOf } from '@/core/readings/summary';
import { nameMoment, timelineAround } from '@/core/readings/timeline';
import { format } from '@/core/units';
import { SPACE } from '@/theme/metrics';

import { Key } from '../chart/Key';
import { plotOf } from '../chart/plot';
import { Scrub } from '../chart/Scrub';
import { TimeChart } from '../chart/TimeChart';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { ReadingValue } from './ReadingValue';

interface ReadingChartProps {
  reading: Reading;
  present: Moment;
  estimated: boolean;
}

/** The cursor lives here, so scrubbing redraws nothing else. It stays put between readings. */
export function ReadingChart({ reading, present, estimated }: ReadingChartProps): ReactNode {
  const { colors } = useTheme();
  const [picked, setPicked] = useState<Moment>();
  const moments = useMemo(() => timelineAround(present), [present]);
  const plot = useMemo(() => plotOf(reading, moments, present), [reading, moments, present]);

  const times = moments.map(({ time }) => time);
  const index = nearestIndex(times, !picked || picked.isPresent ? present.time : picked.time);
  const at = moments[index] ?? present;
  const { shown, word } = verdictOf(reading, at);
  const when = nameMoment(at, present.time) + (at.isPresent && estimated ? ', estimated' : '');
  const { companion } = reading.chart;

  return (
    <View style={styles.chart}>
      <View testID="readout" style={styles.readout}>
        <ReadingValue reading={reading} shown={shown} variant="display" />
        <View style={styles.words}>
          <Text variant="caption" maxScale={1.4}>
            {when}
          </Text>
          <Text variant="row" maxScale={1.4}>
            {word ?? ' '}
          </Text>
        </View>
      </View>
      <TimeChart plot={plot} cursor={{ time: at.time, value: at.values[reading.field] }}>
        <Scrub
          label={`${reading.title} by hour`}
          times={times}
          index={index}
          valueText={`${when}: ${speakVerdict(reading, at)}`}
          onChange={(next) => setPicked(moments[next])}
        />
      </TimeChart>
      {companion && (
        <Key color={colors.muted} width={1.5} dashed>
          {`${companion.label} ${format(at.values[companion.field], reading.measure(at.measures))}`}
        </Key>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  // Wide enough that the chart doesn't jump when a longer word comes up.
  words: { flexGrow: 1, flexBasis: 190 },
});
