import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { classify } from '@/core/numbers';
import type { Moment } from '@/core/readings/moment';
import { format } from '@/core/units';
import { RADIUS, SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { barLookOf } from '../chart/Bars';
import { Key } from '../chart/Key';
import type { Plot } from '../chart/plot';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

/** Names the kinds of bar, the dashed line with its value under the cursor, and the strip's ends. */
export function ChartKeys({ plot, at }: { plot: Plot; at: Moment }): ReactNode {
  const { colors } = useTheme();
  const { companion, bands, bars } = plot.style;
  const looks = new Set(bars ? plot.samples.flatMap((sample) => barLookOf(sample) ?? []) : []);
  if (!companion && !bands && looks.size === 0) return null;

  const [low = 0, high = 0] = [plot.height, 0].map(plot.y.invert);
  const shown = bands?.filter(
    ({ from }) => from >= classify(bands, low).from && from <= classify(bands, high).from,
  );
  const tones = [...new Set(shown?.map(({ tone }) => tone))];
  return (
    <View style={styles.keys}>
      {[...looks].map(({ name, color }) => (
        <Key key={name} color={colors[color]} width={7}>
          {name}
        </Key>
      ))}
      {companion && (
        <Key color={colors.muted} width={1.25} dashed>
          {`${companion.label} ${format(at.values[companion.field], plot.measure)}`}
        </Key>
      )}
      {shown && (
        <View aria-hidden style={styles.scale}>
          <Text variant="caption" maxScale={1.3}>
            {shown[0]?.word}
          </Text>
          <View style={styles.swatches}>
            {tones.map((tone) => (
              <View key={tone} style={[styles.swatch, { backgroundColor: TONES[tone] }]} />
            ))}
          </View>
          <Text variant="caption" maxScale={1.3}>
            {shown.length > 1 && shown.at(-1)?.word}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: 'auto' },
  swatches: { flexDirection: 'row', gap: 1.5 },
  swatch: { width: 7, height: 5, borderRadius: RADIUS.pill },
});
