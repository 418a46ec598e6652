import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AHEAD_HOURS } from '@/core/readings/moment';
import { SPACE } from '@/theme/metrics';

import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

import { HazardMark } from './HazardMark';

/** Names the hazards above the grid, since their tiles may be a scroll away. */
export function HazardList({ hazards }: { hazards: string }): ReactNode {
  return (
    <View testID="hazards" style={styles.row}>
      <HazardMark size={17} />
      <Text variant="label" color="warning" style={layout.fill}>
        {`${hazards} within ${AHEAD_HOURS}\u00A0hours`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.xs, marginTop: -SPACE.xs },
});
