import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clock } from '@/core/time';

import { type Axis, percent } from '../../chart/geometry';

import { GraphText, useGraphTextScale } from './GraphText';
import { labelledTicks, NOW_LABEL } from './ticks';

/** A time with a little air beside it. */
const LABEL = { width: 35, height: 15 };
const LABEL_BOX = 60;

/** Until it is measured. */
const USUAL_WIDTH = 260;

interface TimeAxisProps {
  x: Axis;
  now: number;
  clock: Clock | null;
}

export const TimeAxis = memo(function TimeAxis({ x, now, clock }: TimeAxisProps): ReactNode {
  const scale = useGraphTextScale();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const ticks = labelledTicks(x, now, clock, (100 * LABEL.width * scale) / width);
  return (
    <View
      aria-hidden
      testID="rain-times"
      style={[styles.axis, { height: LABEL.height * scale }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_WIDTH)}
    >
      {ticks.map(({ at, label }) => (
        <GraphText
          key={at}
          align="center"
          {...(label === NOW_LABEL && { color: 'heading', weight: 'bold' })}
          style={[styles.label, { left: percent(at) }]}
        >
          {label}
        </GraphText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_BOX, marginLeft: -LABEL_BOX / 2 },
});
