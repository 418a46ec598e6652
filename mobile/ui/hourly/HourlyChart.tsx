import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { temperature } from '@/core/readings/catalog/temperature';
import { type Moment, sampleOf } from '@/core/readings/moment';
import { nameHour, sayHour } from '@/core/readings/speech';
import { HOUR } from '@/core/time';
import { format, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import type { Hour } from '@/core/weather/forecast';
import { isFallingCode } from '@/core/weather/precipitation';
import type { Value } from '@/core/weather/snapshot';
import { SPACE } from '@/theme/metrics';

import { timeSpan } from '../chart/geometry';
import { Key } from '../chart/Key';
import { Canvas } from '../chart/marks';
import { colorAt, plotOf } from '../chart/plot';
import { Scrub } from '../chart/Scrub';
import { CHART_HEIGHT, TimeChart } from '../chart/TimeChart';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

const WITH_FEELS_LIKE = {
  ...temperature,
  chart: { ...temperature.chart, companion: { field: 'feelsC', label: 'Feels like' } },
} as const;

/** The wettest hour's bar takes this much of the height, if it has at least `FULL_BAR_MM`. */
const BAR_HEIGHT = 40;
const FULL_BAR_MM = 4;

export function HourlyChart({ hours, present }: { hours: Hour[]; present: Moment }): ReactNode {
  const { colors, scheme } = useTheme();
  const [index, setIndex] = useState(0);
  const plot = useMemo(
    () =>
      plotOf(WITH_FEELS_LIKE, present, hours.map(sampleOf), {
        span: timeSpan(hours),
        height: CHART_HEIGHT,
        margins: [SPACE.lg, SPACE.lg],
      }),
    [hours, present],
  );
  const hour = hours[index];
  if (!hour) return null;

  const { measures } = present;
  const barColor = (code: Value): string =>
    colors[conditionOf(code).sky === 'ice' ? 'ice' : 'rain'];
  const falls = isFallingCode(hour.code) ? `${conditionOf(hour.code).label}, ` : '';
  const wettest = Math.max(FULL_BAR_MM, ...hours.map(({ precipMm }) => precipMm ?? 0));
  const when = nameHour(hour.time, present);
  const until = sayHour(present, hour.time + HOUR);
  const words = (say: typeof format): [string, string, string] => [
    `Temperature ${say(hour.tempC, measures.temperature)}`,
    `Feels like ${say(hour.feelsC, measures.temperature)}`,
    `${falls}${say(hour.precipMm, measures.rain)} by ${until}`,
  ];
  const [air, feels, rain] = words(format);

  return (
    <Card>
      <Text variant="row" style={styles.when}>
        {when}
      </Text>
      <TimeChart plot={plot} tickHours={12} cursor={{ time: hour.time, value: hour.tempC }}>
        <Canvas>
          {hours.slice(0, -1).map(({ time, precipMm, code }) => {
            const height = (BAR_HEIGHT * (precipMm ?? 0)) / wettest;
            const width = plot.x(time + HOUR) - plot.x(time);
            return height > 0 ? (
              <Rect
                key={time}
                x={plot.x(time)}
                y={100 - height}
                width={0.85 * width}
                height={height}
                fill={barColor(code)}
                opacity={0.75}
              />
            ) : null;
          })}
        </Canvas>
        <Scrub
          label="The next 48 hours"
          times={hours.map(({ time }) => time)}
          index={index}
          valueText={`${when}: ${words(speak).join(', ')}`}
          onChange={setIndex}
        />
      </TimeChart>
      <View style={styles.keys}>
        <Key color={colorAt(plot.style, hour.tempC ?? 0, scheme)}>{air}</Key>
        <Key color={colors.muted} width={1.5} dashed>
          {feels}
        </Key>
        <Key color={barColor(hour.code)} width={7}>
          {rain}
        </Key>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { marginBottom: SPACE.sm },
  keys: { gap: SPACE.xs, marginTop: SPACE.md },
});
