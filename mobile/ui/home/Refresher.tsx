import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '../kit/theme';

import { useRefreshing } from './use-refreshing';

/** What the refresh control takes beside the pill. */
export const REFRESHER_ROOM: number = 0;

/** On Android and the web, `ScrollView` passes itself and its style to its refresh control. */
export interface RefresherProps extends Pick<ViewProps, 'style' | 'children'> {
  onRefresh: () => Promise<unknown>;
}

export function Refresher({ onRefresh, ...scrollView }: RefresherProps): ReactNode {
  const { colors } = useTheme();
  const [refreshing, refresh] = useRefreshing(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      // iOS draws a bare spinner on the sky, and Android one on a disc.
      tintColor={colors.onSky}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...scrollView}
    />
  );
}
