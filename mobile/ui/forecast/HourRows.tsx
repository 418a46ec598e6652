import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHour } from '@/core/time';
import { format, PERCENT, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import type { Hour } from '@/core/weather/forecast';
import { useClock, useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { Rows } from '../kit/Row';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';
import { WeatherGlyph } from '../kit/WeatherGlyph';

import { chanceColor } from './chance-color';

const DIGIT_WIDTH = 8.5;
/** Room for rain and wind. Without it they take a second line, in every row alike. */
const REST_WIDTH = 104;

export function HourRows({ hours, zone }: { hours: Hour[]; zone: string }): ReactNode {
  const { temperature, rain, snow, wind } = useMeasures();
  const clock = useClock(zone);
  const { fontScale } = useTheme();
  const column = (points: number): object => ({ minWidth: points * fontScale });
  const timeWidth =
    Math.max(...hours.map(({ time }) => formatHour(time, clock).length)) * DIGIT_WIDTH;

  return (
    <Rows>
      {hours.map((hour) => {
        const time = formatHour(hour.time, clock);
        const { label, sky } = conditionOf(hour.code);
        const isSnow = sky === 'snow' && Boolean(hour.snowCm);
        const [amount, measure] = isSnow ? [hour.snowCm, snow] : [hour.precipMm, rain];
        const spoken = [
          time,
          label,
          speak(hour.tempC, temperature),
          `precipitation ${speak(hour.precipProbPct, PERCENT)}, ${speak(amount, measure)}`,
          `wind ${speak(hour.windKmh, wind)}`,
        ];
        return (
          <View
            key={hour.time}
            testID="hour-row"
            accessible
            role="group"
            aria-label={spoken.join(', ')}
            style={styles.row}
          >
            <View style={styles.group}>
              <Text variant="label" color="muted" style={column(timeWidth)}>
                {time}
              </Text>
              <WeatherGlyph code={hour.code} isDay={hour.isDay} />
              <Text variant="figure" style={column(36)}>
                {format(hour.tempC, temperature)}
              </Text>
            </View>
            <View style={[styles.group, styles.rest, { flexBasis: REST_WIDTH * fontScale }]}>
              <View style={styles.rain}>
                <Text variant="caption" color={chanceColor(hour.precipProbPct, sky)}>
                  {format(hour.precipProbPct, PERCENT)}
                </Text>
                {amount ? (
                  <Text variant="caption" color={chanceColor(hour.precipProbPct, sky)}>
                    {format(amount, measure)}
                  </Text>
                ) : null}
              </View>
              <Text variant="caption">{format(hour.windKmh, wind)}</Text>
            </View>
          </View>
        );
      })}
    </Rows>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rest: { flexGrow: 1 },
  rain: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
