import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RainAnswer } from '@/core/radar/answer';
import type { Clock } from '@/core/time';
import { SPACE } from '@/theme/metrics';

import { across, timeSpan } from '../../chart/geometry';

import { RainBars } from './RainBars';
import { TimeAxis } from './TimeAxis';

interface SmallGraphProps {
  answer: RainAnswer;
  now: number;
  clock: Clock | null;
}

/** The rain ahead, as bars over a clock. The sentence beside it says the same in words. */
export const SmallGraph = memo(function SmallGraph({
  answer: { ahead: samples, sentence },
  now,
  clock,
}: SmallGraphProps): ReactNode {
  const x = useMemo(() => {
    const [first, last] = timeSpan(samples);
    return across([Math.min(first, now), last]);
  }, [samples, now]);
  return (
    <View aria-hidden testID="small-rain-graph" style={styles.graph}>
      <View style={styles.bars}>
        <RainBars samples={samples} basis={sentence.basis} x={x} />
      </View>
      <TimeAxis x={x} now={now} clock={clock} />
    </View>
  );
});

const styles = StyleSheet.create({
  graph: { gap: SPACE.xs, marginHorizontal: SPACE.md },
  bars: { height: 44 },
});
