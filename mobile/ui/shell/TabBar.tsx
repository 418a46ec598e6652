import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { FloatingBar } from '../kit/FloatingBar';
import { Icon } from '../kit/Icon';
import { useTabBarLift } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

export const TABS = [
  { route: 'index', label: 'Home', glyph: HouseIcon },
  { route: 'radar', label: 'Radar', glyph: BroadcastIcon },
  { route: 'places', label: 'Places', glyph: MapPinIcon },
  { route: 'settings', label: 'Settings', glyph: GearSixIcon },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const lift = useTabBarLift();
  return (
    <View role="navigation" style={[styles.dock, { bottom: lift }]}>
      <FloatingBar role="tablist" style={styles.bar}>
        {TABS.map(({ route, label, glyph }) => {
          const open = state.routes[state.index]?.name === route;
          const color = open ? 'link' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={open}
              haptic
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, open && styles.open]}
            >
              <Icon glyph={glyph} size={24} color={color} weight={open ? 'fill' : 'regular'} />
              <Text variant="micro" color={color} maxScale={1.25}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </FloatingBar>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: '100%', maxWidth: 440, height: SIZE.tabBar, padding: 5 },
  tab: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.pill,
  },
  open: { backgroundColor: colors.wash },
}));
