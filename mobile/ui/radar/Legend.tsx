import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { INTENSITIES, intensityOf } from '@/core/radar/rain/series';
import { amount } from '@/core/units';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { useRainColor } from './use-rain-color';

interface KeyRowProps {
  label: string;
  note?: string;
  /** The drawing that is explained. */
  children: ReactNode;
}

export function KeyRow({ label, note, children }: KeyRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
      <Text variant="label" style={styles.words}>
        {label}
        {note && <Text variant="label" weight="medium" color="muted">{` · ${note}`}</Text>}
      </Text>
    </View>
  );
}

/** The rain's colours, on the map and in the graph. */
export function Legend(): ReactNode {
  const colorOf = useRainColor();
  const { rainRate } = useMeasures();
  return INTENSITIES.map(({ word, from }) => (
    <KeyRow key={word} label={word} note={`from ${amount(from, rainRate).text}`}>
      {RAIN_BANDS.filter((band) => intensityOf(band.from) === word).map((band) => (
        <View key={band.from} style={[styles.band, { backgroundColor: colorOf(band.from) }]} />
      ))}
    </KeyRow>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  drawing: {
    width: 48,
    height: 18,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  band: { flex: 1, alignSelf: 'stretch' },
});
