import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepsOf } from '@/core/outlook/steps';
import type { RainAnswer } from '@/core/radar/answer';
import type { Clock } from '@/core/time';
import { SPACE } from '@/theme/metrics';

import { RainBars } from './RainBars';
import { timeScale } from './scales';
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
  const { x } = useMemo(() => timeScale(samples, sentence.basis), [samples, sentence.basis]);
  return (
    <View aria-hidden testID="small-rain-graph" style={styles.graph}>
      <View style={styles.bars}>
        <RainBars steps={stepsOf(samples, null)} basis={sentence.basis} x={x} />
      </View>
      <TimeAxis x={x} now={now} clock={clock} />
    </View>
  );
});

const styles = StyleSheet.create({
  graph: { gap: SPACE.xs, marginHorizontal: SPACE.md },
  bars: { height: 44 },
});
