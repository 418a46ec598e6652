import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bracket } from '@/core/outlook';
import type { Step } from '@/core/outlook/steps';
import type { RainSeries } from '@/core/radar/rain/series';
import { SPACE } from '@/theme/metrics';

import { type Axis, percent } from '../../chart/geometry';
import { themedStyles } from '../../kit/theme';

import { DrySpells } from './DrySpells';
import { GraphText } from './GraphText';
import { RainBars } from './RainBars';
import { rateScale } from './scales';

/** Above the tallest bar, for the word "forecast". */
const HEADROOM = 14;

/** The graph's scale in words. It fills a column as high as the graph. */
export const RateLabels = memo(function RateLabels({
  steps,
}: {
  steps: readonly Step[];
}): ReactNode {
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <View aria-hidden style={styles.plot}>
      {rateScale(steps).rows.map(({ word, span: [bottom, top] }) => (
        <View
          key={word}
          style={[styles.row, { bottom: percent(bottom), height: percent(top - bottom) }]}
        >
          <GraphText>{word}</GraphText>
        </View>
      ))}
    </View>
  );
});

interface RainGraphProps {
  steps: readonly Step[];
  basis: RainSeries['basis'];
  brackets?: readonly Bracket[];
  x: Axis;
  /** Where the forecast begins, in percent, if there is one. */
  forecastFrom?: number;
}

/** Fills its parent. */
export const RainGraph = memo(function RainGraph({
  steps,
  basis,
  brackets,
  x,
  forecastFrom,
}: RainGraphProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden testID="rain-graph" style={StyleSheet.absoluteFill}>
      {forecastFrom !== undefined && (
        <View
          testID="radar-forecast-part"
          style={[styles.forecast, { left: percent(forecastFrom) }]}
        >
          <GraphText style={styles.forecastWord}>forecast</GraphText>
        </View>
      )}
      <View style={styles.plot}>
        {steps.length > 0 &&
          rateScale(steps).rows.map(({ word, span }) => (
            <View key={word} style={[styles.level, { bottom: percent(span[1]) }]} />
          ))}
        <RainBars steps={steps} basis={basis} x={x} ranges />
        {brackets && <DrySpells brackets={brackets} x={x} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  plot: { flex: 1, marginTop: HEADROOM },
  row: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  forecast: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: SPACE.xs,
    borderTopRightRadius: SPACE.xs,
    backgroundColor: colors.night,
  },
  forecastWord: { position: 'absolute', top: -1, right: SPACE.xs },
  level: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
}));
