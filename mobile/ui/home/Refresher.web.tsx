import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';

import type { RefresherProps } from './Refresher';
import { useRefreshing } from './use-refreshing';

/** A browser has no pull to refresh. */
export function Refresher({ onRefresh, style, children }: RefresherProps): ReactNode {
  const [refreshing, refresh] = useRefreshing(onRefresh);
  return (
    <View style={style}>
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
  button: { position: 'absolute', zIndex: 1, top: SPACE.sm, right: SPACE.sm },
});
