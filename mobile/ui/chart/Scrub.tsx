import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { nearestIndex } from '@/core/lists';
import { lerp } from '@/core/numbers';
import { SPACE } from '@/theme/metrics';

import { tick } from '../kit/haptics';
import { Stepper } from '../kit/Stepper';

import type { Span } from './geometry';

interface ScrubProps {
  label: string;
  /** The times that can be chosen. */
  times: readonly number[];
  /** The times at the two edges, where those aren't the first and the last. */
  span?: Span;
  index: number;
  valueText: string;
  onChange: (index: number) => void;
}

/** Lies over a chart, and picks a time by finger, key or screen reader. */
export function Scrub({ label, times, span, index, valueText, onChange }: ScrubProps): ReactNode {
  const [width, setWidth] = useState(1);

  const pick = ({ x }: { x: number }): void => {
    const [from, to] = span ?? [times[0] ?? 0, times.at(-1) ?? 0];
    const nearest = nearestIndex(times, lerp(from, to, x / width));
    if (nearest === index) return;
    tick();
    onChange(nearest);
  };
  const slide = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .activeOffsetX([-SPACE.xs, SPACE.xs])
    .failOffsetY([-SPACE.lg, SPACE.lg])
    .onUpdate(pick);
  const tap = Gesture.Tap()
    .runOnJS(true)
    // Without a limit, a quick scroll that starts on the chart would count as a tap.
    .maxDistance(SPACE.lg)
    .onEnd((event, tapped) => tapped && pick(event));

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
      <Stepper
        label={label}
        value={index}
        count={times.length}
        valueText={valueText}
        onChange={onChange}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
