import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { SIZE } from '@/theme/metrics';

import { tick } from './haptics';
import { Icon } from './Icon';
import { Stepper } from './Stepper';

interface GripProps {
  /** The name of the row. */
  name: string;
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
}

/** The handle of a row in a reorderable list: dragged, or stepped by keys and screen readers. */
export function Grip({ name, index, count, onMove }: GripProps): ReactNode {
  const drag = useReorderableDrag();
  return (
    <Stepper
      vertical
      label={`Position of ${name}`}
      value={index}
      count={count}
      valueText={`${index + 1} of ${count}`}
      onChange={(to) => onMove(index, to)}
      style={styles.stepper}
    >
      <View
        style={styles.grip}
        // Not a Pressable, which in a browser reports a press 50 ms late.
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => {
          tick();
          drag();
        }}
      >
        <Icon glyph={DotsSixVerticalIcon} weight="bold" />
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'stretch' },
  grip: {
    flex: 1,
    width: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    cursor: 'pointer',
  },
});
