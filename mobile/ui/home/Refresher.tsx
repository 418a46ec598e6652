import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '../kit/theme';

import { TOP_PILL_ROOM } from './TopPill';
import { useRefreshing } from './use-refreshing';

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
      tintColor={colors.onSky}
      progressViewOffset={TOP_PILL_ROOM}
      {...scrollView}
    />
  );
}
