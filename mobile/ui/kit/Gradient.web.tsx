import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from './Gradient';

/** Expo's measures itself and renders again at each change of size, which CSS has no need of. */
export function Gradient({ from, to, towards, style, ...view }: GradientProps): ReactNode {
  const paint = { backgroundImage: `linear-gradient(to ${towards}, ${from}, ${to})` };
  return <View style={[style, paint as ViewStyle]} {...view} />;
}
