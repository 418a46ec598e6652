import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { clamp } from '@/core/numbers';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepperProps extends ViewProps {
  label: string;
  /** A position from 0 to `count - 1`. */
  value: number;
  count: number;
  /** What is spoken for the position. */
  valueText: string;
  /** In a list, Down leads to the next position. */
  vertical?: boolean;
  onChange: (value: number) => void;
}

/** Lets a keyboard and a screen reader work something that is otherwise dragged. */
export function Stepper({
  label,
  value,
  count,
  valueText,
  vertical,
  onChange,
  ...props
}: StepperProps): ReactNode {
  const step = (by: number): void => {
    const next = clamp(value + by, 0, count - 1);
    if (next !== value) onChange(next);
  };
  const up = vertical ? -1 : 1;
  const keys: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: up,
    ArrowDown: -up,
    Home: -count,
    End: count,
  };
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      const by = keys[event.key];
      if (by === undefined) return;
      event.preventDefault();
      step(by);
    },
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...(keyboard as object)}
      {...props}
    />
  );
}
