import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { format, speak } from '@/core/units';
import { conditionsAt } from '@/core/weather/forecast';
import { useNow } from '@/state/app/clock';
import { useMeasures } from '@/state/settings';
import { useForecast } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

/** `Utrecht · 4°`. A long name gives way to the temperature. */
export function PillName({ place }: { place: Place }): ReactNode {
  const now = useNow();
  const { temperature } = useMeasures();
  const { data, name } = useForecast(place, { cachedOnly: true });
  const tempC = data && conditionsAt(data, now).tempC;
  return (
    <View
      testID="pill-name"
      accessible
      role="group"
      aria-label={`${name}, ${speak(tempC, temperature)}`}
      style={styles.row}
    >
      <Text variant="row" weight="bold" maxScale={1.4} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="row" weight="bold" maxScale={1.4}>
        {`\u00A0·\u00A0${format(tempC, temperature)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', paddingRight: SPACE.md },
  name: { flexShrink: 1 },
});
