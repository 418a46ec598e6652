import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from './Button';
import { layout, useTabBarRoom } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { themedStyles } from './theme';

interface PageProps {
  title: string;
  subtitle?: string;
  /** A tab clears the tab bar. Any other page has a Back button. */
  tab?: boolean;
  /** Stands at the far end of the title's line. */
  action?: ReactNode;
  /** False when the content is a list that scrolls by itself: give it `usePageContentStyle`. */
  scrolls?: boolean;
  children: ReactNode;
}

export function usePageContentStyle(tab = false): object[] {
  const tabBarRoom = useTabBarRoom();
  const { bottom } = useSafeAreaInsets();
  return [layout.column, { paddingBottom: tab ? tabBarRoom : bottom + SPACE.xl }];
}

export function Page({
  title,
  subtitle,
  tab,
  action,
  scrolls = true,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const contentStyle = usePageContentStyle(tab);
  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <View style={[layout.column, styles.header, tab && styles.wraps]}>
        {!tab && <IconButton label="Back" glyph={CaretLeftIcon} floating onPress={goBack} />}
        <View style={[styles.titles, tab ? layout.growsOrWraps : layout.fill]}>
          <Text variant={tab ? 'title' : 'subtitle'} role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {action}
      </View>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: SIZE.touch + 2 * SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.md,
  },
  titles: { paddingHorizontal: SPACE.xs },
  wraps: { flexWrap: 'wrap' },
}));
