import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { layout } from '../kit/layout';

import type { RefresherProps } from './Refresher';
import { useRefreshing } from './use-refreshing';

export const REFRESHER_ROOM: number = SIZE.touch;

/** A browser has no pull to refresh. */
export function Refresher({ onRefresh, children }: RefresherProps): ReactNode {
  const [refreshing, refresh] = useRefreshing(onRefresh);
  return (
    <View style={layout.fill}>
      <IconButton
        label="Refresh"
        glyph={ArrowClockwiseIcon}
        floating
        disabled={refreshing}
        onPress={refresh}
        style={styles.button}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button stands beside the pill, above what scrolls.
  button: { position: 'absolute', zIndex: 1, top: -SIZE.touch - SPACE.sm, right: SPACE.sm },
});
