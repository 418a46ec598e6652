import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RAIN_BANDS } from '@/core/radar/palette';
import { INTENSITIES, intensityOf } from '@/core/radar/rain';
import { RADIUS, SPACE } from '@/theme/metrics';

import { GraphText } from './graph/GraphText';
import { Hatching } from './Hatching';
import { MapChip } from './MapChip';
import { useRainColor } from './use-rain-color';

const GROUPS = INTENSITIES.map(({ word }) => ({
  word,
  rates: RAIN_BANDS.map(({ from }) => from).filter((from) => intensityOf(from) === word),
}));

/** `gap` names the hatched areas. */
export const Legend = memo(function Legend({ gap }: { gap: string }): ReactNode {
  const colorOf = useRainColor();
  return (
    <MapChip
      accessible
      role="img"
      aria-label={`Legend: faint blue is light rain, full blue moderate, and yellow to pink heavy. Hatching: ${gap}.`}
      style={styles.legend}
    >
      {GROUPS.map(({ word, rates }) => (
        <View key={word} style={styles.group}>
          <View style={styles.strip}>
            {rates.map((rate) => (
              <View key={rate} style={[styles.band, { backgroundColor: colorOf(rate) }]} />
            ))}
          </View>
          <GraphText color="body">{word}</GraphText>
        </View>
      ))}
      <View style={styles.group}>
        <View style={styles.strip}>
          <Hatching gap={4} />
        </View>
        <GraphText color="body">{gap}</GraphText>
      </View>
    </MapChip>
  );
});

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: 3, pointerEvents: 'none' },
  group: { minWidth: 50, gap: SPACE.xxs, alignItems: 'center' },
  strip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: 5,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  band: { flex: 1 },
});
