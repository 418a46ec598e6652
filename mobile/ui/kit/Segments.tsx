import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** The spoken name of the group. */
  label: string;
  /** Each value with its visible word. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          haptic
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="label" color={option === value ? 'onButton' : 'body'}>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZE.touch / 2,
    backgroundColor: colors.page,
  },
  segment: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: colors.button },
}));
