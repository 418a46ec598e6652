import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

export interface GradientProps extends ViewProps {
  from: string;
  to: string;
  towards: 'bottom' | 'right';
}

/** A view whose background runs from one colour to another. */
export function Gradient({ from, to, towards, ...view }: GradientProps): ReactNode {
  const end: [number, number] = towards === 'right' ? [1, 0] : [0, 1];
  return <LinearGradient colors={[from, to]} start={[0, 0]} end={end} {...view} />;
}
