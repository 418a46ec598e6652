import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AHEAD_HOURS } from '@/core/readings/moment';
import type { Total } from '@/core/readings/summary';
import { sayPortions } from '@/core/readings/totals';
import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { Figure } from './Figure';

function TotalColumn({ name, portions }: Total): ReactNode {
  const [main, ...more] = portions ?? [];
  return (
    <View style={styles.column}>
      <Figure shown={main?.shown} of={main?.of} variant="title" />
      {more.length > 0 && (
        <Text variant="caption" color="body" align="center">
          {`and ${sayPortions(more, 'text')}`}
        </Text>
      )}
      <Text variant="label" weight="medium" align="center">
        {`${name} ${AHEAD_HOURS}\u00A0h${main ? '' : ' · Unavailable'}`}
      </Text>
    </View>
  );
}

/** What has fallen and what will, side by side. */
export function Totals({ totals }: { totals: Total[] }): ReactNode {
  return (
    <View style={styles.row}>
      {totals.map((total) => (
        <TotalColumn key={total.name} {...total} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
});
