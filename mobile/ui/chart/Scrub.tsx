import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { nearestIndex } from '@/core/lists';
import { lerp } from '@/core/numbers';
import { SPACE } from '@/theme/metrics';

import { tick } from '../kit/haptics';
import { Stepper } from '../kit/Stepper';

interface ScrubProps {
  label: string;
  /** The times that can be chosen. They span the whole width. */
  times: readonly number[];
  index: number;
  valueText: string;
  onChange: (index: number) => void;
}

/** Lies over a chart, and picks a time by finger, key or screen reader. */
export function Scrub({ label, times, index, valueText, onChange }: ScrubProps): ReactNode {
  const [width, setWidth] = useState(1);

  const pick = ({ x }: { x: number }): void => {
    const nearest = nearestIndex(times, lerp(times[0] ?? 0, times.at(-1) ?? 0, x / width));
    if (nearest === index) return;
    tick();
    onChange(nearest);
  };
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACE.xs, SPACE.xs])
    .failOffsetY([-SPACE.lg, SPACE.lg])
    .onUpdate(pick);
  const tap = Gesture.Tap().runOnJS(true).onEnd(pick);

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
