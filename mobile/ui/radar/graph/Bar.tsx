import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';

import { percent, type Span } from '../../chart/geometry';
import { themedStyles } from '../../kit/theme';

export type BarKind = 'rain' | 'snow' | 'ice' | 'range' | 'dry';

const ICE_DOT = 3.5;

interface BarProps {
  look: BarKind;
  /** Across and up, in percent of the parent. */
  span: Span;
  height: number;
  /** Rain takes its colour from the map. */
  color?: string;
  testID?: string;
}

/** Snow is hollow and ice is dotted like an "i", so that neither is told by colour alone. */
export function Bar({ look, span: [from, to], height, color, testID }: BarProps): ReactNode {
  const styles = useStyles();
  const place = { left: percent(from), width: percent(to - from), height: percent(height) };
  return (
    <View
      testID={testID}
      style={[styles.bar, place, styles[look], look === 'rain' && { backgroundColor: color }]}
    >
      {look === 'ice' && (
        <>
          <View style={styles.dot} />
          <View style={styles.stem} />
        </>
      )}
    </View>
  );
}

const ROUND_TOP = { borderTopLeftRadius: 2.5, borderTopRightRadius: 2.5 };

const useStyles = themedStyles((colors) => ({
  bar: { position: 'absolute', bottom: 0, ...ROUND_TOP },
  rain: {},
  snow: { borderWidth: 1, borderColor: colors.low, backgroundColor: colors.wash },
  ice: { gap: 1.5, minHeight: 2 * ICE_DOT },
  dot: {
    alignSelf: 'center',
    width: ICE_DOT,
    height: ICE_DOT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.ice,
  },
  stem: { flex: 1, backgroundColor: colors.ice, ...ROUND_TOP },
  range: { backgroundColor: colors.cloud, opacity: 0.24 },
  dry: { height: 2, backgroundColor: colors.disabled },
}));
