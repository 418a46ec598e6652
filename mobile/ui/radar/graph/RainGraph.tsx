import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrySpell } from '@/core/radar/answer';
import { INTENSITIES, type RainSeries, type Sample } from '@/core/radar/rain';
import { SPACE } from '@/theme/metrics';

import { type Axis, percent } from '../../chart/geometry';
import { themedStyles } from '../../kit/theme';

import { DrySpells } from './DrySpells';
import { GraphText } from './GraphText';
import { RainBars } from './RainBars';
import { rateHeight } from './scales';
import { halfHours } from './ticks';

/** Above the graph's box, for the word "forecast". */
export const HEADROOM = 14;

/** Each word with the stretch of the height that it names. */
const ROWS = INTENSITIES.map(({ from, word }, index) => {
  const bottom = index === 0 ? 0 : rateHeight(from);
  return { word, bottom, top: rateHeight(INTENSITIES[index + 1]?.from ?? Infinity) };
});

/** The graph's scale, to stand beside it at the same height. */
export const RateLabels = memo(function RateLabels(): ReactNode {
  const styles = useStyles();
  return ROWS.map(({ word, bottom, top }) => (
    <View
      key={word}
      aria-hidden
      style={[styles.row, { bottom: percent(bottom), height: percent(top - bottom) }]}
    >
      <GraphText>{word}</GraphText>
    </View>
  ));
});

interface RainGraphProps {
  /** Empty for a timeline without a graph. */
  samples: readonly Sample[];
  basis: RainSeries['basis'];
  drySpells: readonly DrySpell[];
  x: Axis;
  /** Where the forecast begins. Null when there is none. */
  forecastFrom: number | null;
  zone: string | undefined;
}

/** Fills its parent. */
export const RainGraph = memo(function RainGraph({
  samples,
  basis,
  drySpells,
  x,
  forecastFrom,
  zone,
}: RainGraphProps): ReactNode {
  const styles = useStyles();
  const ticks = zone === undefined ? [] : halfHours(x, zone);
  return (
    <View aria-hidden testID="rain-graph" style={StyleSheet.absoluteFill}>
      {forecastFrom !== null && (
        <View
          testID="radar-forecast-part"
          style={[styles.forecast, { left: percent(x(forecastFrom)) }]}
        >
          <GraphText>forecast</GraphText>
        </View>
      )}
      {samples.length > 0 &&
        ROWS.slice(1).map(({ word, bottom }) => (
          <View key={word} style={[styles.level, { bottom: percent(bottom) }]} />
        ))}
      {ticks.map((time) => (
        <View key={time} style={[styles.tick, { left: percent(x(time)) }]} />
      ))}
      <RainBars samples={samples} basis={basis} x={x} ranges />
      <DrySpells spells={drySpells} x={x} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { position: 'absolute', left: 0, right: -SPACE.md, justifyContent: 'center' },
  forecast: {
    position: 'absolute',
    top: -HEADROOM,
    right: -SPACE.xs,
    bottom: 0,
    paddingLeft: SPACE.sm,
    borderTopRightRadius: SPACE.sm,
    backgroundColor: colors.inset,
  },
  level: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  tick: {
    position: 'absolute',
    top: 0,
    bottom: -SPACE.xs,
    width: 1,
    backgroundColor: colors.divider,
  },
}));
