import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text } from '../kit/Text';

import { Canvas, Stroke } from './marks';

interface KeyProps {
  color: string;
  width?: number;
  dashed?: boolean;
  children: string;
}

/** Names one of a chart's lines, beside a sample of it. */
export function Key({ children, ...stroke }: KeyProps): ReactNode {
  return (
    <View style={styles.key}>
      <View aria-hidden style={styles.sample}>
        <Canvas>
          <Stroke path="M10 50H90" {...stroke} />
        </Canvas>
      </View>
      <Text variant="caption">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  sample: { width: 24, height: 10 },
});
