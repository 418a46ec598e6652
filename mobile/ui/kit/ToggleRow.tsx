import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { Row, type RowProps } from './Row';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Pick<RowProps, 'label' | 'caption' | 'glyph'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit and is spoken as one thing. */
export function ToggleRow({ value, onChange, disabled, ...row }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      haptic
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <View style={styles.words}>
        <Row {...row} />
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
  words: { flex: 1, marginRight: -SPACE.md },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.disabled },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onSky,
    boxShadow: SHADOW.floating,
  },
}));
