import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';

import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';

/** What an ad network's adapter provides: a banner that reports a failure to load. */
export type Banner = ComponentType<{ onFailure: () => void }>;

function Placeholder(): ReactNode {
  return (
    <View style={useStyles().placeholder}>
      <Text variant="caption">Advertisement</Text>
    </View>
  );
}

/** Stands in the page's flow and clips its banner, so that it can't cover the weather. */
export function AdSlot({ banner: Ad = Placeholder }: { banner?: Banner }): ReactNode {
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  if (failed) return null;
  return (
    <View testID="ad-slot" style={styles.slot}>
      <Ad onFailure={() => setFailed(true)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { overflow: 'hidden', borderRadius: RADIUS.cell },
  placeholder: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
}));
