import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Motion } from '@/core/radar/api';
import { describeMotion, isMoving } from '@/core/radar/labels';
import { useMeasures } from '@/state/settings';
import { SPACE } from '@/theme/metrics';

import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';

import { RANGE_OPACITY } from './graph/RainBars';

interface GraphKeyProps {
  motion: Motion | null;
  hasRanges: boolean;
}

/** The line under the graph: how the rain moves, and what the grey bars are. */
export const GraphKey = memo(function GraphKey({ motion, hasRanges }: GraphKeyProps): ReactNode {
  const styles = useStyles();
  const { wind } = useMeasures();
  return (
    <View style={styles.key}>
      {motion && (
        <View style={styles.entry}>
          {isMoving(motion) && (
            <View style={{ transform: [{ rotate: `${motion.toward}deg` }] }}>
              <Icon glyph={ArrowUpIcon} size={13} color="body" weight="bold" />
            </View>
          )}
          <Text variant="caption" color="body" maxScale={1.5} style={styles.words}>
            {describeMotion(motion, wind, 'text')}
          </Text>
        </View>
      )}
      {hasRanges && (
        <View style={styles.entry}>
          <View style={styles.swatch} />
          <Text variant="caption" maxScale={1.5}>
            Top of likely range
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  key: {
    minHeight: SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
  swatch: {
    width: 7,
    height: 13,
    borderRadius: 2,
    backgroundColor: colors.cloud,
    opacity: 1.5 * RANGE_OPACITY,
  },
}));
