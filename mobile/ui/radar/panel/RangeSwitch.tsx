import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FrameRange } from '@/core/radar/api';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/theme/metrics';

import { Text } from '../../kit/Text';
import { themedStyles } from '../../kit/theme';
import { Touchable } from '../../kit/Touchable';
import { MAP_TEXT_SCALE } from '../MapChip';

const CHOICES: { value: FrameRange; label: string; hint: string }[] = [
  { value: '2h', label: '2 h', hint: 'Shows the last and the next two hours' },
  { value: '24h', label: '24 h', hint: "Shows the model's rain for the next day" },
];

/** The pill is lower than its target, to leave the readout's second line free beneath it. */
const AIR = { top: 7, bottom: 10 };

interface RangeSwitchProps {
  range: FrameRange;
  onChange: (range: FrameRange) => void;
  /** On the map, where the panel has no room for it. */
  floating: boolean;
}

export function RangeSwitch({ range, onChange, floating }: RangeSwitchProps): ReactNode {
  const styles = useStyles();
  const pill = [styles.pill, !floating && AIR];
  return (
    <View role="group" aria-label="Time range" style={styles.group}>
      <View style={[pill, floating ? styles.onMap : styles.onPanel]} />
      {CHOICES.map(({ value, label, hint }) => (
        <Touchable
          key={value}
          aria-pressed={value === range}
          accessibilityState={{ selected: value === range }}
          accessibilityHint={hint}
          haptic
          onPress={() => onChange(value)}
          style={[styles.choice, !floating && styles.raised]}
        >
          {value === range && <View style={[pill, styles.chosen]} />}
          <Text
            variant="label"
            color={value === range ? 'onButton' : 'heading'}
            maxScale={MAP_TEXT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row' },
  pill: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, borderRadius: RADIUS.pill },
  onPanel: { backgroundColor: colors.page },
  onMap: { backgroundColor: colors.card, boxShadow: SHADOW.floating },
  choice: {
    minWidth: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm + SPACE.xxs,
  },
  raised: { paddingBottom: AIR.bottom - AIR.top },
  chosen: { backgroundColor: colors.button },
}));
